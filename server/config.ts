import path from 'node:path';
import { z } from 'zod';

const count = z.coerce.number().int().min(0);
const flag = z.stringbool().default(false);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65535).default(8080),
  WEB_DIR: z.string().default(path.join(__dirname, '../dist/web')),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
  MAX_TOTAL_MB: count.default(10_240),
  REQUESTS_PER_MINUTE: count.min(1).default(600),
  DEV_ACCEPT_LOCAL_PURCHASES: flag,
  PRO_PRODUCT_ID: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
  APPLE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
  APPLE_ACCEPT_SANDBOX: flag,
  GOOGLE_PACKAGE_NAME: z.string().optional(),
  GOOGLE_KEY_FILE: z.string().optional(),
  GOOGLE_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
});
export type Config = z.infer<typeof environmentSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  // An empty HOST would otherwise listen on every interface.
  const set = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(set));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
}

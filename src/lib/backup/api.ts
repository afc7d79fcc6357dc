import { z } from 'zod';

import { idSchema } from '../voyage/voyage';

/** The bodies that the app and the server exchange. Times travel as ISO 8601 and are epoch milliseconds inside. */
const isoInstant = z.codec(z.iso.datetime(), z.int(), {
  decode: (text) => Date.parse(text),
  encode: (at) => new Date(at).toISOString(),
});

export const storedBackupSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  sizeBytes: z.int(),
  updatedAt: isoInstant,
});
export type StoredBackup = z.infer<typeof storedBackupSchema>;

export const purchaseProofSchema = z.object({
  platform: z.enum(['ios', 'android', 'local']),
  token: z.string().regex(/^[ -~]{1,4096}$/),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const verdictSchema = z.object({ pro: z.boolean(), verifiedAt: isoInstant });
export type Verdict = z.infer<typeof verdictSchema>;

/** The server never unpacks an archive, so the name for the list travels beside it, percent-encoded. */
export const NAME_HEADER = 'x-voyage-name';

/** Why the server turns a request down, with the HTTP status of each. */
export const REJECTIONS = {
  invalid: 400,
  notFound: 404,
  tooManyArchives: 409,
  archiveTooLarge: 413,
  installFull: 413,
  serverFull: 507,
} as const;
export type Rejection = keyof typeof REJECTIONS;

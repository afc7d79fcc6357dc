import { readFileSync } from 'node:fs';

import type { PurchaseProof } from '../../src/lib/backup/api';
import type { Config } from '../config';
import { createAppleCheck } from './apple';
import type { PurchaseCheck } from './askStore';
import { createGoogleCheck } from './google';

export type PurchaseChecks = Record<PurchaseProof['platform'], PurchaseCheck | null>;

/** Null when none of a store's settings is given. Half of them is a mistake, and stops the start. */
function settingsOf<Name extends keyof Config>(config: Config, names: Name[]) {
  if (names.every((name) => config[name] === undefined)) return null;
  const missing = [...names, 'PRO_PRODUCT_ID' as const].filter((name) => config[name] === undefined);
  if (missing.length > 0) throw new Error(`Checking purchases also needs ${missing.join(', ')}.`);
  return config as Config & Record<Name | 'PRO_PRODUCT_ID', string>;
}

/** The cause is left out, because it may quote the key. */
async function withKey(setting: string, file: string, create: (key: string) => Promise<PurchaseCheck>) {
  try {
    return await create(readFileSync(file, 'utf8').trim());
  } catch {
    throw new Error(`${setting} must be the path of a readable key file, as the store issued it.`);
  }
}

async function appleCheckOf(config: Config): Promise<PurchaseCheck | null> {
  const given = settingsOf(config, ['APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE']);
  if (!given) return null;
  return withKey('APPLE_KEY_FILE', given.APPLE_KEY_FILE, (privateKey) =>
    createAppleCheck({
      productId: given.PRO_PRODUCT_ID,
      bundleId: given.APPLE_BUNDLE_ID,
      issuerId: given.APPLE_ISSUER_ID,
      keyId: given.APPLE_KEY_ID,
      privateKey,
      apiUrl: given.APPLE_API_URL,
      sandboxUrl: given.APPLE_ACCEPT_SANDBOX ? given.APPLE_SANDBOX_URL : null,
    }),
  );
}

async function googleCheckOf(config: Config): Promise<PurchaseCheck | null> {
  const given = settingsOf(config, ['GOOGLE_PACKAGE_NAME', 'GOOGLE_KEY_FILE']);
  if (!given) return null;
  return withKey('GOOGLE_KEY_FILE', given.GOOGLE_KEY_FILE, (accountJson) =>
    createGoogleCheck({
      productId: given.PRO_PRODUCT_ID,
      packageName: given.GOOGLE_PACKAGE_NAME,
      accountJson,
      apiUrl: given.GOOGLE_API_URL,
    }),
  );
}

export const createPurchaseChecks = async (config: Config): Promise<PurchaseChecks> => ({
  ios: await appleCheckOf(config),
  android: await googleCheckOf(config),
  local: config.DEV_ACCEPT_LOCAL_PURCHASES ? async () => true : null,
});

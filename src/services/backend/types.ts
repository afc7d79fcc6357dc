import type { PurchaseProof, Rejection, StoredBackup, Verdict } from '../../lib/backup/api';
import { SECOND_MS } from '../../lib/time/spans';

export const CALL_TIMEOUT_MS = 15 * SECOND_MS;

/** `unreachable` is everything that may pass by itself. `refused` is a 401 or 403. */
export type BackendProblem = 'unreachable' | 'refused' | Rejection;
export type Answer<Value> = { ok: true; value: Value } | { ok: false; problem: BackendProblem };

export type Upload = { id: string; name: string; archive: Uint8Array<ArrayBuffer> };

/** No call throws. */
export type Backend = {
  /** False without a usable address. Every call is then `unreachable`. */
  isSetUp: boolean;
  putBackup(installId: string, upload: Upload): Promise<Answer<StoredBackup>>;
  /** Newest first. */
  listBackups(installId: string): Promise<Answer<StoredBackup[]>>;
  getBackup(installId: string, id: string): Promise<Answer<Uint8Array>>;
  deleteBackup(installId: string, id: string): Promise<Answer<null>>;
  verifyPurchase(installId: string, proof: PurchaseProof): Promise<Answer<Verdict>>;
};

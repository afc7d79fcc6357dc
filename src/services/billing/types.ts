import type { PurchaseProof } from '../../lib/backup/api';

/** `none`: cancelled, or nothing to restore. `unavailable`: this build cannot reach a store. */
export type Purchase = PurchaseProof | 'none' | 'unavailable';

export type Billing = {
  buy(): Promise<Purchase>;
  restore(): Promise<Purchase>;
  /** Whether the store knows of a purchase. It never shows a dialog. */
  isPro(): Promise<boolean>;
};

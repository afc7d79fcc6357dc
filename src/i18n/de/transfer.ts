import type { transferEn } from '../en/transfer';

export const transferDe: typeof transferEn = {};

import type { printEn } from '../en/print';

export const printDe: typeof printEn = {};

import type { logbookEn } from '../en/logbook';

export const logbookDe: typeof logbookEn = {};

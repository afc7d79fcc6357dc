import type { backupEn } from '../en/backup';

export const backupDe: typeof backupEn = {};

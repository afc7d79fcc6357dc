export const backupEn = {};

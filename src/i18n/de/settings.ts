import type { settingsEn } from '../en/settings';

export const settingsDe: typeof settingsEn = {};

import type { scheduleEn } from '../en/schedule';

export const scheduleDe: typeof scheduleEn = {};

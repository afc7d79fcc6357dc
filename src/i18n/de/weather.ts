import type { weatherEn } from '../en/weather';

export const weatherDe: typeof weatherEn = {};

import type { mapEn } from '../en/map';

export const mapDe: typeof mapEn = {};

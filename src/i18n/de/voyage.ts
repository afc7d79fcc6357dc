import type { voyageEn } from '../en/voyage';

export const voyageDe: typeof voyageEn = {};

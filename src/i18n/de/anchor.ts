import type { anchorEn } from '../en/anchor';

export const anchorDe: typeof anchorEn = {};

import type { watchEn } from '../en/watch';

export const watchDe: typeof watchEn = {};

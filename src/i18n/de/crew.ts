import type { crewEn } from '../en/crew';

export const crewDe: typeof crewEn = {};

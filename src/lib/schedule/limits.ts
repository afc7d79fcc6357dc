import { DAY_MS } from '../time/spans';
import { aboard, MAX_CREW, MAX_PLANNED_DAYS } from '../voyage/voyage';
import type { Refusal } from './edit';
import type { VoyageRecord } from './plan';

export type LimitPassed = Extract<Refusal, { code: 'tooManyCrew' | 'tooLong' | 'endBeforeStart' }>;

export const TOO_LONG: LimitPassed = { code: 'tooLong', mostDays: MAX_PLANNED_DAYS };

export const isTooLong = (startAt: number, endAt: number): boolean => endAt - startAt > MAX_PLANNED_DAYS * DAY_MS;

export function limitPassed({ voyage, crew }: VoyageRecord): LimitPassed | null {
  if (aboard(crew).length > MAX_CREW) return { code: 'tooManyCrew', most: MAX_CREW };
  if (voyage.endAt === null) return null;
  if (voyage.endAt <= voyage.startAt) return { code: 'endBeforeStart' };
  return isTooLong(voyage.startAt, voyage.endAt) ? TOO_LONG : null;
}

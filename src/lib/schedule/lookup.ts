import { countUpTo } from '../time/search';
import type { DutyDay, WatchSlot } from './plan';

export type Span = { startAt: number; endAt: number };

const startOf = (span: Span) => span.startAt;

/** How many spans have begun by `at`, which is also the index of the first that has not. */
export const countBegun = (spans: readonly Span[], at: number): number => countUpTo(spans, at, startOf);

/** The index of the watch or day in progress at `at`, or -1. */
export function slotIndexAt(spans: readonly Span[], at: number): number {
  const index = countBegun(spans, at) - 1;
  return index >= 0 && at < spans[index]!.endAt ? index : -1;
}

/** The index of the watch or day in progress at `at`, or else of the next. */
export function countOver(spans: readonly Span[], at: number): number {
  const index = slotIndexAt(spans, at);
  return index < 0 ? countBegun(spans, at) : index;
}

export const slotAt = (slots: readonly WatchSlot[], at: number): WatchSlot | undefined => slots[slotIndexAt(slots, at)];

export const firstSlotAfter = (slots: readonly WatchSlot[], at: number): WatchSlot | undefined =>
  slots[countBegun(slots, at)];

export const dayAt = (days: readonly DutyDay[], at: number): DutyDay | undefined => days[slotIndexAt(days, at)];

export const lengthMs = (span: Span): number => span.endAt - span.startAt;

export const overlapMs = (span: Span, from: number, to: number): number =>
  Math.max(0, Math.min(span.endAt, to) - Math.max(span.startAt, from));

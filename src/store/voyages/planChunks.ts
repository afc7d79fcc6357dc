import type { z } from 'zod';

import type { planListsSchema } from '../../lib/schedule/plan';
import { DAY_MS } from '../../lib/time/spans';
import { utcDate, type IsoDate } from '../../lib/time/zone';

/** The watches, duty days and history that begin on one UTC day. */
export type PlanChunk = z.infer<typeof planListsSchema>;

export function splitByDay({ slots, days, history }: PlanChunk): Map<IsoDate, PlanChunk> {
  const chunks = new Map<number, PlanChunk>();
  function chunkAt(at: number): PlanChunk {
    const day = Math.floor(at / DAY_MS);
    let chunk = chunks.get(day);
    if (!chunk) chunks.set(day, (chunk = { slots: [], days: [], history: [] }));
    return chunk;
  }
  for (const slot of slots) chunkAt(slot.startAt).slots.push(slot);
  for (const day of days) chunkAt(day.startAt).days.push(day);
  for (const entry of history) chunkAt(entry.at).history.push(entry);
  return new Map([...chunks].map(([day, chunk]) => [utcDate(day * DAY_MS), chunk]));
}

/** The chunks must be in date order. */
export function joinChunks(chunks: PlanChunk[]): PlanChunk {
  return {
    slots: chunks.flatMap((chunk) => chunk.slots),
    days: chunks.flatMap((chunk) => chunk.days),
    history: chunks.flatMap((chunk) => chunk.history),
  };
}

const sameItems = (a: unknown[], b: unknown[]) => a.length === b.length && a.every((item, index) => item === b[index]);

/** Records are immutable, so what has not changed is the very same object. */
export function sameChunk(a: PlanChunk, b: PlanChunk): boolean {
  return sameItems(a.slots, b.slots) && sameItems(a.days, b.days) && sameItems(a.history, b.history);
}

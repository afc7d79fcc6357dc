import { firstSlotAfter, slotAt } from '../schedule/lookup';
import type { VoyageRecord, WatchSlot } from '../schedule/plan';
import { watchCalls } from './calls';

export type CountdownTarget = {
  kind: 'myWatch' | 'myRest' | 'change' | 'firstWatch' | 'end';
  at: number;
  /** The watch that begins then. */
  slot?: WatchSlot;
};

/** What the dashboard counts down to: "my" next watch or rest, or with nobody marked the next change. */
export function countdownTarget(record: VoyageRecord, now: number): CountdownTarget | null {
  const { slots } = record.plan;
  if (record.voyage.meMemberId !== null) {
    for (const { slot, mine } of watchCalls(record, now)) {
      if (mine && slot.startAt > now) return { kind: mine === 'on' ? 'myWatch' : 'myRest', at: slot.startAt, slot };
    }
  }
  const current = slotAt(slots, now);
  const next = firstSlotAfter(slots, now);
  if (next) return { kind: next === slots[0] ? 'firstWatch' : 'change', at: next.startAt, slot: next };
  return current ? { kind: 'end', at: current.endAt } : null;
}

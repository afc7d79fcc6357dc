import { lengthMs } from './lookup';
import type { Reason, VoyageRecord } from './plan';

export type Explanation = {
  memberId: string;
  /** What decided it when the watch was planned. */
  reason: Reason;
  /** Their hours on deck, and at night, before this watch. */
  deckMs: number;
  nightMs: number;
  /** Since their last watch, or null before their first. */
  restMs: number | null;
  /** They joined or came back under way, and count as level with the crew although they have stood less. */
  levelled: boolean;
  /** In the Swedish system, counted from 1. */
  group: number | null;
};

/** One answer for each person on the watch that starts at `startAt`. */
export function whyMe({ plan }: VoyageRecord, startAt: number): Explanation[] {
  const watch = plan.slots.find((slot) => slot.startAt === startAt);
  if (!watch) return [];
  const answers = watch.memberIds.map((memberId, index): Explanation => ({
    memberId,
    reason: watch.why[index] ?? 'byHand',
    deckMs: 0,
    nightMs: 0,
    restMs: null,
    levelled: false,
    group: null,
  }));
  for (const slot of plan.slots) {
    for (const answer of answers) {
      if (slot.roster) {
        const { memberIds, groups = [] } = slot.roster;
        answer.levelled ||= !memberIds.includes(answer.memberId);
        answer.group = groups.findIndex((group) => group.includes(answer.memberId)) + 1 || null;
      }
      if (slot === watch || !slot.memberIds.includes(answer.memberId)) continue;
      answer.deckMs += lengthMs(slot);
      answer.nightMs += slot.nightMs;
      answer.restMs = startAt - slot.endAt;
    }
    if (slot === watch) break;
  }
  return answers;
}

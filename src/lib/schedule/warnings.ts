import { aboard } from '../voyage/voyage';
import type { LostEdit } from './change';
import { availableAt, bosuns, cooks, watchkeepers } from './eligibility';
import { verdictOn } from './fairness';
import { countBegun, firstSlotAfter } from './lookup';
import type { VoyageRecord } from './plan';
import { doublesByHand, type DoubleWatch } from './stints';

export type PlanWarning =
  /** A draft that cannot be generated. */
  | { code: 'needsTwo'; eligible: number }
  /** The loud one: one person stands every watch. */
  | { code: 'alone'; memberId: string }
  | { code: 'watchSizeDropped'; wanted: number; size: number }
  /** Fewer than two full watches. `offerSize` is the largest watch that gives two. */
  | { code: 'shortRest'; eligible: number; size: number; offerSize: number }
  | { code: 'lostEdit'; edit: LostEdit }
  | ({ code: 'doubleWatch' } & DoubleWatch)
  /** Swedish hours differ by more than 6: offer the rotation. */
  | { code: 'unevenSwedish'; spreadMs: number }
  /** Night hours of a rotation differ by more than one watch: offer to share them, unless already `sharing`. */
  | { code: 'unevenNights'; spreadMs: number; sharing: boolean }
  | { code: 'noBosun' }
  | { code: 'noSkipper' }
  | { code: 'noCook' };

function crewWarnings(record: VoyageRecord, now: number): PlanWarning[] {
  const { status, watchSize } = record.voyage;
  const listed = watchkeepers(record).length;
  if (status === 'draft' && listed < 2) return [{ code: 'needsTwo', eligible: listed }];
  const nextAt = firstSlotAfter(record.plan.slots, now)?.startAt ?? Math.max(now, record.voyage.startAt);
  const hands = availableAt(record, nextAt);
  const eligible = hands.length;
  const size = Math.min(watchSize, eligible);
  const warnings: PlanWarning[] = [];
  if (eligible === 1) warnings.push({ code: 'alone', memberId: hands[0]!.id });
  if (size < watchSize) warnings.push({ code: 'watchSizeDropped', wanted: watchSize, size });
  if (eligible > 1 && eligible < 2 * size) {
    warnings.push({ code: 'shortRest', eligible, size, offerSize: Math.floor(eligible / 2) });
  }
  return warnings;
}

function handEditWarnings({ plan }: VoyageRecord, now: number): PlanWarning[] {
  return [
    ...plan.lostEdits.filter((edit) => edit.endAt > now).map((edit) => ({ code: 'lostEdit' as const, edit })),
    ...doublesByHand(plan.slots, countBegun(plan.slots, now)).map((at) => ({ code: 'doubleWatch' as const, ...at })),
  ];
}

function fairnessWarnings(record: VoyageRecord): PlanWarning[] {
  const { deckSpreadMs, nightSpreadMs, watchMs } = verdictOn(record);
  if (record.voyage.system === 'fixed') {
    return deckSpreadMs > watchMs ? [{ code: 'unevenSwedish', spreadMs: deckSpreadMs }] : [];
  }
  const sharing = record.voyage.shareNights;
  return nightSpreadMs > watchMs ? [{ code: 'unevenNights', spreadMs: nightSpreadMs, sharing }] : [];
}

function dutyWarnings(record: VoyageRecord): PlanWarning[] {
  const { voyage, crew } = record;
  const warnings: PlanWarning[] = [];
  if (voyage.bosunMode && bosuns(record).length === 0) warnings.push({ code: 'noBosun' });
  if (voyage.skipperMode && !aboard(crew).some(({ role }) => role === 'skipper')) warnings.push({ code: 'noSkipper' });
  if (record.plan.generated && cooks(record).length === 0) warnings.push({ code: 'noCook' });
  return warnings;
}

/** What the skipper should know about the schedule, the most urgent first. */
export function planWarnings(record: VoyageRecord, now: number): PlanWarning[] {
  if (record.voyage.status === 'finished') return [];
  return [
    ...crewWarnings(record, now),
    ...handEditWarnings(record, now),
    ...fairnessWarnings(record),
    ...dutyWarnings(record),
  ];
}

// Life on board at random: what can happen, and what must hold after each thing that does.
import assert from 'node:assert/strict';

import fc from 'fast-check';

import { checkRecord } from '../../../src/lib/schedule/checkRecord';
import type { Edit, Outcome } from '../../../src/lib/schedule/edit';
import type { VoyageRecord } from '../../../src/lib/schedule/plan';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time/spans';
import { aboard } from '../../../src/lib/voyage/voyage';
import { setup, ZONES } from './arbitraries';
import { assertComingGalley, assertComingWatches, assertCover, assertFrozen } from './rules';
import { draft, person } from './ship';

const KINDS = [
  ...['join', 'leave', 'standDown', 'standDown', 'return', 'swap', 'swap', 'assign', 'tradeGalley', 'moveClock'],
  ...['undo', 'undo', 'undo', 'restart', 'generate', 'reorder', 'toggle', 'configure'],
] as const;

const waitMs = fc.oneof(
  fc.constant(0),
  fc.nat(12).map((hours) => hours * HOUR_MS),
  fc.nat(8 * 60).map((minutes) => minutes * MINUTE_MS + 123),
  fc.nat(60).map((hours) => hours * HOUR_MS),
);
const pick = fc.nat(1000);
const happening = fc.record({ kind: fc.constantFrom(...KINDS), waitMs, a: pick, b: pick, flag: fc.boolean() });
type Happening = typeof happening extends fc.Arbitrary<infer Value> ? Value : never;

export const happenings = fc.array(happening, { minLength: 4, maxLength: 14, size: 'max' });

export const voyageAtSea = fc
  .tuple(
    fc.integer({ min: 2, max: 13 }),
    setup,
    fc.constantFrom('fixed', 'fixed', 'rotation', 'rotation', 'shared'),
    fc.nat(4),
  )
  .map(([crewCount, { days, ...options }, system, ending]) =>
    draft(crewCount, {
      ...options,
      days: 1 + days / 2,
      ...(ending === 0 && { endAt: null }),
      system: system === 'fixed' ? 'fixed' : 'rotation',
      shareNights: system === 'shared',
      bosunMode: true,
      details: { A: { role: 'skipper' }, B: { role: 'bosun' }, D: { role: 'bosun' } },
    }),
  );

export function editFor(
  { kind, a, b, flag }: Happening,
  { voyage, crew, plan }: VoyageRecord,
  now: number,
): Edit | null {
  const one = <Item>(items: Item[], at: number) => items[at % items.length]!;
  const ids = aboard(crew).map((member) => member.id);
  const coming = plan.slots.filter((slot) => slot.startAt > now).slice(0, 12);
  const days = plan.days.filter((day) => day.endAt > now).slice(0, 5);
  const id = one(ids, a);
  switch (kind) {
    case 'restart':
      return null;
    case 'undo':
    case 'generate':
      return { kind };
    case 'join':
      return { kind, members: [person(crew.length)] };
    case 'leave':
      return { kind, id };
    case 'return':
      return { kind, id: plan.absences[0]?.memberId ?? id };
    case 'standDown': {
      const onDeck = plan.slots.find((slot) => slot.endAt > now)!.memberIds;
      return {
        kind,
        id: b % 2 ? one(onDeck, a) : id,
        until: b % 3 ? now + ((b % 40) + 1) * HOUR_MS : null,
        relieveNow: flag,
      };
    }
    case 'swap':
      return { kind, slots: [one(coming, a).startAt, one(coming, b).startAt] };
    case 'assign':
      return { kind, slotAt: one(coming, b).startAt, outId: one(one(coming, b).memberIds, a), inId: id };
    case 'tradeGalley':
      return { kind, dates: [one(days, a).date, one(days, b).date] };
    case 'moveClock':
      return { kind: 'configure', changes: { timeZone: one(ZONES, a) } };
    case 'reorder':
      return { kind, ids: [id, ...ids.filter((other) => other !== id)] };
    case 'toggle':
      return { kind: 'editMember', id, changes: { [b % 2 ? 'onWatchList' : 'onGalleyList']: flag } };
    case 'configure': {
      const changes = [
        { watchSize: (b % 4) + 1 },
        { watchHours: (b % 5) + 2 },
        { system: voyage.system === 'fixed' ? 'rotation' : 'fixed' } as const,
        { shareNights: !voyage.shareNights },
        { skipperMode: !voyage.skipperMode },
        { endAt: now + ((b % 100) + 1) * HOUR_MS },
      ];
      return { kind, changes: one<object>(changes, a) };
    }
  }
}

export function assertSound(record: VoyageRecord, now: number): void {
  assert.equal(checkRecord(record), null);
  assertCover(record, now);
  assertComingWatches(record, now);
  assertComingGalley(record, now);
}

/** Everyone who was put on a coming watch by hand is still on it, or is named as lost. */
function assertHandEditsKept(before: VoyageRecord, { record, lostEdits }: Outcome & { ok: true }, now: number): void {
  for (const slot of before.plan.slots.filter(({ startAt, isManualEdit }) => isManualEdit && startAt > now)) {
    const kept =
      record.plan.slots.find((other) => other.startAt === slot.startAt && other.isManualEdit)?.memberIds ?? [];
    const lost = lostEdits
      .filter((edit) => edit.duty === 'watch' && edit.startAt === slot.startAt)
      .flatMap((edit) => edit.memberIds);
    slot.memberIds.forEach((id, index) =>
      assert(slot.why[index] !== 'byHand' || kept.includes(id) !== lost.includes(id)),
    );
  }
}

export function assertOutcome(before: VoyageRecord, edit: Edit, outcome: Outcome, now: number): void {
  if (!outcome.ok) return;
  assertSound(outcome.record, now);
  assertFrozen(before, outcome.record, now, edit.kind === 'standDown' && edit.relieveNow);
  if (!['swap', 'assign', 'undo'].includes(edit.kind)) assertHandEditsKept(before, outcome, now);
}

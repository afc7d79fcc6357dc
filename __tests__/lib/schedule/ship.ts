import { finish } from '../../../src/lib/async/work';
import { applyEdit } from '../../../src/lib/schedule/applyEdit';
import type { Edit } from '../../../src/lib/schedule/edit';
import { emptyPlan, type VoyageRecord, type WatchSlot } from '../../../src/lib/schedule/plan';
import { HOUR_MS } from '../../../src/lib/time/spans';
import { newSetup } from '../../../src/lib/voyage/setup';
import type { MemberDetails, VoyageSetup } from '../../../src/lib/voyage/voyage';

export const DEPARTURE = Date.parse('2027-06-01T10:00:00Z');

/** So many hours after the usual departure. */
export const hour = (hours: number) => DEPARTURE + hours * HOUR_MS;

const NAMES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** Ids fall as the list goes on, so that nothing can pass by sorting them. */
export const id = (name: string) => `00000000-0000-4000-8000-${String(999 - name.charCodeAt(0)).padStart(12, '0')}`;
export const nameOf = (memberId: string | null) =>
  memberId ? String.fromCharCode(999 - Number(memberId.slice(-3))) : '-';

export function person(nameOrPlace: string | number, details: Partial<MemberDetails> = {}) {
  const name = typeof nameOrPlace === 'string' ? nameOrPlace : NAMES[nameOrPlace]!;
  return { id: id(name), name, emoji: '⚓', role: 'crew' as const, onWatchList: true, onGalleyList: true, ...details };
}

export type Options = Partial<VoyageSetup> & { days?: number; details?: Record<string, Partial<MemberDetails>> };

/** A voyage without a schedule, whose crew is called A, B, C and so on. */
export function draft(crewCount: number, { days = 4, details = {}, ...setup }: Options = {}): VoyageRecord {
  const startAt = setup.startAt ?? DEPARTURE;
  return {
    voyage: {
      ...newSetup('UTC', startAt),
      id: id('~'),
      name: 'Passage',
      startAt,
      endAt: startAt + Math.round(days * 24 * HOUR_MS),
      status: 'draft',
      startedAt: null,
      endedAt: null,
      meMemberId: null,
      createdAt: 0,
      updatedAt: 0,
      ...setup,
    },
    crew: Array.from({ length: crewCount }, (_, place) => ({ ...person(place, details[NAMES[place]!]), leftAt: null })),
    plan: emptyPlan(),
  };
}

export const outcomeOf = (record: VoyageRecord, edit: Edit, now: number) => finish(applyEdit(record, edit, now));

export function edited(record: VoyageRecord, edit: Edit, now: number): VoyageRecord {
  const outcome = outcomeOf(record, edit, now);
  if (!outcome.ok) throw new Error(`${edit.kind} was refused: ${JSON.stringify(outcome.refusal)}`);
  return outcome.record;
}

export function planned(crewCount: number, options: Options = {}): VoyageRecord {
  const record = draft(crewCount, options);
  return edited(record, { kind: 'generate' }, record.voyage.startAt - HOUR_MS);
}

export function underWay(crewCount: number, options: Options = {}): VoyageRecord {
  const record = planned(crewCount, options);
  return edited(record, { kind: 'start', departNow: false }, record.voyage.startAt);
}

export const onDeck = (slot: WatchSlot) => slot.memberIds.map(nameOf).join('');

/** The watches as a paper list has them: "AB CD EA". */
export const list = ({ plan }: VoyageRecord, from = 0, to?: number) => plan.slots.slice(from, to).map(onDeck).join(' ');

export const hoursOf = (slot: WatchSlot) => (slot.endAt - slot.startAt) / HOUR_MS;

/** Each person's sum over the watches. */
export function totals(slots: WatchSlot[], ids: string[], measure = hoursOf): number[] {
  const sums = new Map(ids.map((memberId) => [memberId, 0]));
  for (const slot of slots) {
    for (const memberId of slot.memberIds)
      if (sums.has(memberId)) sums.set(memberId, sums.get(memberId)! + measure(slot));
  }
  return [...sums.values()];
}

export const spread = (values: number[]) => Math.max(...values) - Math.min(...values);

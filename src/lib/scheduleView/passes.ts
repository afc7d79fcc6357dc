import type { Work } from '../async/work';
import { applyEdit } from '../schedule/applyEdit';
import { effectOf, movedWatches, type Effect, type MemberEffect } from '../schedule/compare';
import type { Edit, Refusal } from '../schedule/edit';
import { idsOf, watchkeepers } from '../schedule/eligibility';
import { fairnessTable, type Fairness } from '../schedule/fairness';
import type { Span } from '../schedule/lookup';
import type { VoyageRecord } from '../schedule/plan';
import { restAdvice, type RestAdvice } from '../schedule/restAdvice';
import type { IsoDate } from '../time/zone';

/** The first piece of advice for each person. */
function adviceFor(record: VoyageRecord, now: number): RestAdvice[] {
  if (record.voyage.status === 'finished') return [];
  return restAdvice(record, now).filter((advice, index, all) => advice.memberId !== all[index - 1]?.memberId);
}

export function* weighUp(record: VoyageRecord, now: number): Work<Fairness & { advice: RestAdvice[] }> {
  const table = fairnessTable(record, now);
  yield;
  return { ...table, advice: adviceFor(record, now) };
}

export type MemberPreview = MemberEffect & { watches: Span[]; galleyDates: IsoDate[] };
export type HandPreview =
  | { ok: false; refusal: Refusal }
  | { ok: true; members: MemberPreview[]; doubles: Effect['doubles']; advice: RestAdvice[] };

/** What a hand edit would give each person, and whom it would leave short of sleep who was not before. */
export function* previewHandEdit(record: VoyageRecord, edit: Edit, now: number): Work<HandPreview> {
  const outcome = yield* applyEdit(record, edit, now);
  if (!outcome.ok) return outcome;
  const after = outcome.record;
  yield;
  const { members, doubles } = effectOf(record, after, now);
  yield;
  const tired = new Set(adviceFor(record, now).map(({ memberId }) => memberId));
  const traded = edit.kind === 'tradeGalley' ? after.plan.days.filter(({ date }) => edit.dates.includes(date)) : [];
  return {
    ok: true,
    doubles,
    advice: adviceFor(after, now).filter(({ memberId }) => !tired.has(memberId)),
    members: members.map((member) => ({
      ...member,
      watches: movedWatches(record, after, member.memberId, now).added,
      galleyDates: traded.filter((day) => day.galleyMemberId === member.memberId).map(({ date }) => date),
    })),
  };
}

export const SHARE_NIGHTS: Edit = { kind: 'configure', changes: { shareNights: true } };

type Pair = { before: number; after: number };
export type NightsPreview =
  { ok: false; refusal: Refusal } | { ok: true; spreadMs: Pair; members: { memberId: string; nightMs: Pair }[] };

/** The watchkeepers' night hours as they are and as they would be if shared, the most burdened first. */
export function* previewSharedNights(record: VoyageRecord, now: number): Work<NightsPreview> {
  const outcome = yield* applyEdit(record, SHARE_NIGHTS, now);
  if (!outcome.ok) return outcome;
  const before = fairnessTable(record, now);
  yield;
  const after = fairnessTable(outcome.record, now);
  const nightMs = ({ rows }: Fairness, id: string) => rows.find(({ memberId }) => memberId === id)?.nightMs ?? 0;
  return {
    ok: true,
    spreadMs: { before: before.verdict.nightSpreadMs, after: after.verdict.nightSpreadMs },
    members: idsOf(watchkeepers(record))
      .map((memberId) => ({
        memberId,
        nightMs: { before: nightMs(before, memberId), after: nightMs(after, memberId) },
      }))
      .sort((a, b) => b.nightMs.before - a.nightMs.before),
  };
}

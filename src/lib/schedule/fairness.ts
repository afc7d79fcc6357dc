import { idsOf, watchkeepers } from './eligibility';
import { ledgerAfter, spreadMs } from './ledger';
import type { VoyageRecord } from './plan';
import { shortestRests } from './stints';

export type FairnessRow = {
  memberId: string;
  /** On deck up to now, and from now on. */
  stoodMs: number;
  plannedMs: number;
  /** An equal share of the watches for which they were available, to hold against stood plus planned. */
  shareMs: number;
  availableMs: number;
  nightMs: number;
  galleyDays: number;
  bosunDays: number;
  /** Null with fewer than two watches. */
  shortestRestMs: number | null;
};

/** The spreads are among those who share the watches at the end, and leave out what anyone missed while away. */
export type Verdict = {
  /** `even` is to the minute, and `fair` within one watch. Uneven hours are named before uneven nights. */
  code: 'even' | 'fair' | 'unevenNights' | 'unevenHours';
  deckSpreadMs: number;
  nightSpreadMs: number;
  /** One full watch: 6 h in the Swedish system. */
  watchMs: number;
};

export type Fairness = { rows: FairnessRow[]; verdict: Verdict };

export function verdictOn({ voyage, plan }: VoyageRecord): Verdict {
  const ledger = ledgerAfter(voyage, plan.slots);
  const deckSpreadMs = spreadMs(ledger.hands, 'deckMs');
  const nightSpreadMs = spreadMs(ledger.hands, 'nightMs');
  const figures = { deckSpreadMs, nightSpreadMs, watchMs: ledger.turnMs };
  if (deckSpreadMs > ledger.turnMs) return { code: 'unevenHours', ...figures };
  if (nightSpreadMs > ledger.turnMs) return { code: 'unevenNights', ...figures };
  return { code: deckSpreadMs === 0 ? 'even' : 'fair', ...figures };
}

const NOTHING = { stoodMs: 0, plannedMs: 0, shareMs: 0, availableMs: 0, nightMs: 0, galleyDays: 0, bosunDays: 0 };

function countWatches({ plan }: VoyageRecord, now: number, rowOf: (id: string) => FairnessRow): void {
  let sharing: string[] = [];
  let spanMs = 0;
  let workMs = 0;
  const shareOut = () => {
    for (const row of sharing.map(rowOf)) {
      row.availableMs += spanMs;
      row.shareMs += Math.round(workMs / sharing.length);
    }
    spanMs = workMs = 0;
  };
  for (const slot of plan.slots) {
    if (slot.roster) {
      shareOut();
      sharing = slot.roster.memberIds;
    }
    const slotMs = slot.endAt - slot.startAt;
    const stoodMs = now >= slot.endAt ? slotMs : Math.max(0, now - slot.startAt);
    spanMs += slotMs;
    workMs += slotMs * slot.memberIds.length;
    for (const id of slot.memberIds) {
      const row = rowOf(id);
      row.stoodMs += stoodMs;
      row.plannedMs += slotMs - stoodMs;
      row.nightMs += slot.nightMs;
    }
  }
  shareOut();
}

/** A row for each watchkeeper and for anyone else who has had a duty, in list order. A draft has stood nothing. */
export function fairnessTable(record: VoyageRecord, now: number): Fairness {
  const { voyage, crew, plan } = record;
  const rests = shortestRests(plan.slots);
  const rows = new Map<string, FairnessRow>();
  const rowOf = (memberId: string) => {
    let row = rows.get(memberId);
    if (!row) rows.set(memberId, (row = { memberId, ...NOTHING, shortestRestMs: rests.get(memberId) ?? null }));
    return row;
  };
  idsOf(watchkeepers(record)).forEach(rowOf);
  countWatches(record, voyage.status === 'draft' ? 0 : now, rowOf);
  for (const day of plan.days) {
    if (day.galleyMemberId) rowOf(day.galleyMemberId).galleyDays++;
    if (day.bosunMemberId) rowOf(day.bosunMemberId).bosunDays++;
  }
  return { rows: crew.flatMap((member) => rows.get(member.id) ?? []), verdict: verdictOn(record) };
}

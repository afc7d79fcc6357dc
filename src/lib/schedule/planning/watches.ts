import type { Work } from '../../async/work';
import type { VoyageSetup } from '../../voyage/voyage';
import type { LostEdit } from '../change';
import { ledgerAfter, spreadMs } from '../ledger';
import type { VoyageRecord, WatchSlot } from '../plan';
import { layOut, type Opening } from './openings';
import { pinHandEdits } from './pins';
import { rotate, turnsOf } from './rotation';
import { shareNights } from './sharing/shareNights';
import { turnGroups } from './swedish';

function* man(voyage: VoyageSetup, kept: WatchSlot[], openings: Opening[], extending: boolean): Work<WatchSlot[]> {
  if (openings.length === 0) return [];
  const ledger = ledgerAfter(voyage, kept);
  if (voyage.system === 'fixed') return yield* turnGroups(ledger, openings, kept, voyage.watchSize);
  const turns = turnsOf(openings, voyage);
  if (!voyage.shareNights) return yield* rotate(ledger, turns, voyage.watchSize);

  const shared = yield* shareNights(ledger, turns, kept, voyage);
  // Each week is already held against the plain rule. Holding a longer extension against it would make
  // the plan depend on when the app was opened.
  if (extending) return shared;
  const plainLedger = ledgerAfter(voyage, kept);
  const plain = yield* rotate(plainLedger, turns, voyage.watchSize);
  return spreadMs(ledger.hands, 'nightMs') < spreadMs(plainLedger.hands, 'nightMs') ? shared : plain;
}

/** Keeps the first `keep` watches and plans on to `until`, round the hand edits among the others. */
export function* planWatches(
  record: VoyageRecord,
  keep: number,
  until: number,
): Work<{ slots: WatchSlot[]; lost: LostEdit[] }> {
  const { voyage, plan } = record;
  const kept = plan.slots.slice(0, keep);
  const coming = plan.slots.slice(keep);
  const editedTo = coming.filter((slot) => slot.isManualEdit).at(-1)?.endAt ?? 0;
  const reach = voyage.endAt === null ? Math.max(until, editedTo) : until;
  const { openings, lost } = pinHandEdits(voyage, yield* layOut(record, kept.at(-1), reach), coming);
  const planned = yield* man(voyage, kept, openings, keep === plan.slots.length && keep > 0);
  return { slots: kept.concat(planned), lost };
}

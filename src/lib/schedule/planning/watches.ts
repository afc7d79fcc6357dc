import type { Work } from '../../async/work';
import type { LostEdit } from '../change';
import { ledgerAfter } from '../ledger';
import type { VoyageRecord, WatchSlot } from '../plan';
import { layOut } from './openings';
import { pinHandEdits } from './pins';
import { rotate, turnsOf } from './rotation';
import { turnGroups } from './swedish';

/** Keeps the first `keep` watches and plans on to `until`, round the hand edits among the others. */
export function* planWatches(
  record: VoyageRecord,
  keep: number,
  until: number,
): Work<{ slots: WatchSlot[]; lost: LostEdit[] }> {
  const { voyage, plan } = record;
  const kept = plan.slots.slice(0, keep);
  const edited = plan.slots.slice(keep).filter((slot) => slot.isManualEdit);
  const reach = voyage.endAt === null ? Math.max(until, edited.at(-1)?.endAt ?? 0) : until;
  const { openings, lost } = pinHandEdits(voyage, yield* layOut(record, kept.at(-1), reach), edited);
  const ledger = ledgerAfter(voyage, kept);
  const planned =
    voyage.system === 'fixed'
      ? yield* turnGroups(ledger, openings, kept, voyage)
      : yield* rotate(ledger, turnsOf(openings, voyage.watchSize), voyage.watchSize);
  return { slots: kept.concat(planned), lost };
}

import { bosuns, cooks, idsOf, watchkeepers } from '../eligibility';
import type { VoyageRecord } from '../plan';
import type { Step } from './step';

/** All that the watches depend on. */
function watchInputs(record: VoyageRecord): string {
  const { startAt, endAt, timeZone, system, watchHours, watchSize, shareNights } = record.voyage;
  const ids = idsOf(watchkeepers(record));
  const absences = record.plan.absences.filter((absence) => ids.includes(absence.memberId));
  const rotation = system === 'rotation' && [watchHours, shareNights];
  return JSON.stringify([startAt, endAt, timeZone, watchSize, rotation, ids, absences]);
}

const dutyInputs = (record: VoyageRecord) =>
  JSON.stringify([idsOf(cooks(record)), idsOf(bosuns(record)), record.plan.absences]);

/** A new name moves nobody's watch, and neither does a change to the galley list. */
export function replansFor(before: VoyageRecord, after: VoyageRecord): Step['replans'] {
  if (watchInputs(before) !== watchInputs(after)) return 'watches';
  return dutyInputs(before) === dutyInputs(after) ? 'nothing' : 'duties';
}

import type { VoyageRecord } from '../schedule/plan';
import { aboard, MAX_TITLE_LENGTH } from '../voyage/voyage';

/**
 * The file's voyage with what belongs to this phone: "That's Me" while that person is aboard, and being under way,
 * which a schedule that was sent before departure must not take back.
 */
export function replacing(ours: VoyageRecord, theirs: VoyageRecord): VoyageRecord {
  const { meMemberId, status, startedAt } = ours.voyage;
  const stillAboard = aboard(theirs.crew).some(({ id }) => id === meMemberId);
  const sailsOn = status === 'active' && theirs.voyage.status === 'draft' && theirs.plan.generated;
  const voyage = { ...theirs.voyage, ...(stillAboard && { meMemberId }), ...(sailsOn && { status, startedAt }) };
  return { ...theirs, voyage };
}

/** The same voyage under a new id, with the first free number after its name: "Baltic (2)". */
export function secondCopy(record: VoyageRecord, id: string, takenNames: readonly string[]): VoyageRecord {
  let { name } = record.voyage;
  for (let number = 2; takenNames.includes(name); number++) {
    const suffix = ` (${number})`;
    name = [...record.voyage.name].slice(0, MAX_TITLE_LENGTH - suffix.length).join('') + suffix;
  }
  return { ...record, voyage: { ...record.voyage, id, name } };
}

import { voyageSetupSchema, type VoyageSetup } from '../../voyage/voyage';
import type { UndoableChange } from '../change';
import { watchkeepers } from '../eligibility';
import { verdictOn } from '../fairness';
import type { VoyageRecord } from '../plan';
import { frozenCount, withPlan } from '../planning/replan';
import { replansFor } from './reach';
import { changedFields, invalid, type Attempt } from './step';

/** A second search for shared nights would move people's watches with no better result, unless there is cause. */
function isSearchedOut(record: VoyageRecord): boolean {
  const { voyage, plan } = record;
  const searched = plan.generated && voyage.system === 'rotation' && voyage.shareNights;
  return searched && !plan.slots.some((slot) => slot.isManualEdit) && verdictOn(record).code !== 'unevenHours';
}

export function generate(record: VoyageRecord): Attempt {
  const eligible = watchkeepers(record).length;
  if (record.voyage.status === 'draft' && eligible < 2) return { code: 'needsTwo', eligible };
  const change = { kind: record.plan.generated ? 'regenerated' : 'generated' } as const;
  return {
    record: withPlan(record, { generated: true }),
    change,
    replans: isSearchedOut(record) ? 'duties' : 'watches',
  };
}

function describe(fields: (keyof VoyageSetup)[], before: VoyageSetup, after: VoyageSetup): UndoableChange {
  const only = fields.length === 1 ? fields[0] : undefined;
  if (only === 'timeZone') return { kind: 'clockMoved', from: before.timeZone, to: after.timeZone };
  if (only === 'shareNights') return { kind: 'nightsShared', on: after.shareNights };
  return { kind: 'configured', fields };
}

export function configure(record: VoyageRecord, changes: Partial<VoyageSetup>, now: number): Attempt {
  const { voyage } = record;
  const wanted = Object.fromEntries(changedFields(voyage, changes).map((field) => [field, changes[field]]));
  const parsed = voyageSetupSchema.safeParse({ ...voyage, ...wanted });
  if (!parsed.success) return invalid(parsed.error);
  const setup = parsed.data;
  const fields = changedFields(voyage, setup);
  if (fields.length === 0) return null;
  if (frozenCount(record, now) > 0) {
    if (fields.includes('startAt')) return { code: 'alreadyDeparted' };
    const endsBeforeNow = setup.endAt !== null && setup.startAt < setup.endAt && setup.endAt <= now;
    if (fields.includes('endAt') && endsBeforeNow) return { code: 'timePassed' };
  }
  const edited = { ...record, voyage: { ...voyage, ...setup } };
  return { record: edited, change: describe(fields, voyage, setup), replans: replansFor(record, edited) };
}

import { aboard, crewMemberSchema, MAX_CREW, memberDetailsSchema, type CrewMember } from '../../voyage/voyage';
import type { UndoableChange } from '../change';
import type { EditOf } from '../edit';
import { idsOf, sameIds } from '../eligibility';
import type { VoyageRecord } from '../plan';
import { withPlan } from '../planning/replan';
import { replansFor } from './reach';
import { relieve } from './relief';
import { changedFields, invalid, type Attempt, type Step } from './step';

const step = (before: VoyageRecord, record: VoyageRecord, change: UndoableChange): Step => ({
  record,
  change,
  replans: replansFor(before, record),
});

const memberAboard = ({ crew }: VoyageRecord, id: string) => aboard(crew).find((member) => member.id === id);

const withMember = (record: VoyageRecord, edited: CrewMember): VoyageRecord => ({
  ...record,
  crew: record.crew.map((member) => (member.id === edited.id ? edited : member)),
});

const othersAbsent = ({ plan }: VoyageRecord, id: string) => plan.absences.filter(({ memberId }) => memberId !== id);

export function join(record: VoyageRecord, { members }: EditOf<'join'>): Attempt {
  if (members.length === 0) return null;
  if (members.length > MAX_CREW) return { code: 'tooManyCrew', most: MAX_CREW };
  const parsed = crewMemberSchema.array().safeParse(members.map((member) => ({ ...member, leftAt: null })));
  if (!parsed.success) return invalid(parsed.error);
  const crew = [...record.crew, ...parsed.data];
  if (new Set(idsOf(crew)).size < crew.length) return { code: 'invalid', field: 'id' };
  return step(record, { ...record, crew }, { kind: 'joined', memberIds: idsOf(parsed.data) });
}

export function editMember(record: VoyageRecord, { id, changes }: EditOf<'editMember'>): Attempt {
  const member = memberAboard(record, id);
  if (!member) return { code: 'unknownMember' };
  const wanted = Object.fromEntries(changedFields(member, changes).map((field) => [field, changes[field]]));
  const parsed = memberDetailsSchema.safeParse({ ...member, ...wanted });
  if (!parsed.success) return invalid(parsed.error);
  const fields = changedFields(member, parsed.data);
  if (fields.length === 0) return null;
  return step(record, withMember(record, { ...member, ...parsed.data }), {
    kind: 'memberEdited',
    memberId: id,
    fields,
  });
}

export function reorder(record: VoyageRecord, { ids }: EditOf<'reorder'>): Attempt {
  const present = aboard(record.crew);
  if (!sameIds([...ids].sort(), idsOf(present).sort())) return { code: 'unknownMember' };
  if (sameIds(ids, idsOf(present))) return null;
  const listed = present.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const crew = [...listed, ...record.crew.filter((member) => member.leftAt !== null)];
  return step(record, { ...record, crew }, { kind: 'reordered' });
}

export function leave(record: VoyageRecord, { id }: EditOf<'leave'>, now: number): Attempt {
  const member = memberAboard(record, id);
  if (!member) return { code: 'unknownMember' };
  const edited = withPlan(withMember(record, { ...member, leftAt: now }), { absences: othersAbsent(record, id) });
  return step(record, edited, { kind: 'left', memberId: id });
}

export function standDown(record: VoyageRecord, { id, until, relieveNow }: EditOf<'standDown'>, now: number): Attempt {
  if (!memberAboard(record, id)) return { code: 'unknownMember' };
  if (until !== null && until <= now) return { code: 'timePassed' };
  const absent = withPlan(record, { absences: [...othersAbsent(record, id), { memberId: id, from: now, until }] });
  const edited = relieveNow ? relieve(absent, id, now) : absent;
  if (!edited) return { code: 'nobodyLeft' };
  const relieved = edited !== absent;
  const change = { kind: 'stoodDown', memberId: id, until, relieved } as const;
  return { record: edited, change, replans: relieved ? 'watches' : replansFor(record, edited) };
}

export function returnToDuty(record: VoyageRecord, { id }: EditOf<'return'>): Attempt {
  if (!memberAboard(record, id)) return { code: 'unknownMember' };
  const absences = othersAbsent(record, id);
  if (absences.length === record.plan.absences.length) return null;
  return step(record, withPlan(record, { absences }), { kind: 'returned', memberId: id });
}

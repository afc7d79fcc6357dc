import type { UndoableChange } from '../change';
import type { Refusal } from '../edit';
import type { VoyageRecord } from '../plan';

/** An edit that is written into the record, before the plan has followed it. */
export type Step = {
  record: VoyageRecord;
  change: UndoableChange;
  /** What must be planned again. A hand edit has changed all that it needs to. */
  replans: 'watches' | 'duties' | 'nothing';
};

/** Null if the edit changes nothing. */
export type Attempt = Step | Refusal | null;

export const isRefusal = (result: object): result is Refusal => 'code' in result;

/** The fields of `changes` that differ from `current`. */
export function changedFields<Fields extends object>(current: NoInfer<Fields>, changes: Partial<Fields>) {
  return (Object.keys(changes) as (keyof Fields)[]).filter(
    (field) => changes[field] !== undefined && changes[field] !== current[field],
  );
}

export const invalid = (error: { issues: { path: PropertyKey[] }[] }): Refusal => ({
  code: 'invalid',
  field: String(error.issues[0]?.path.at(-1)),
});

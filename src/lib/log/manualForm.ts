import type { Position } from '../geo/position';
import { readPosition, type PositionProblem } from '../geo/typedPosition';
import { MINUTE_MS } from '../time/spans';

export const MAX_NOTE_LENGTH = 2000;

export type EntryForm = { at: number; note: string; position: string };
export type EntryProblems = { at?: 'future'; note?: 'noteTooLong'; position?: PositionProblem };

/** Without a typed position, the entry takes the boat's at that time. */
export type ManualDraft = { at: number; note: string; typed: Position | null };

export function checkEntryForm({ at, note, position }: EntryForm, now: number) {
  const problems: EntryProblems = {};
  if (at > now + MINUTE_MS) problems.at = 'future';
  if (note.length > MAX_NOTE_LENGTH) problems.note = 'noteTooLong';
  const reading = position.trim() ? readPosition(position) : { position: null };
  if ('problem' in reading) problems.position = reading.problem;
  const typed = 'position' in reading ? reading.position : null;
  const draft: ManualDraft | null = Object.keys(problems).length === 0 ? { at, note, typed } : null;
  return { problems, draft };
}

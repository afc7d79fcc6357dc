import { handOf, type Ledger } from '../ledger';
import type { Reason } from '../plan';
import { calledAt, tooFewForGroups } from './groups';
import type { LineUp } from './lineUp';
import type { Opening } from './openings';
import { longestRested, restedFirst, sparing } from './ranking';

/** `needsNewGroups`: someone would stand on from the last watch, and nobody can stand in. */
type GroupCall = { memberIds: string[]; why: Reason[]; needsNewGroups: boolean };

/** The group whose turn it is. Next to a watch set by hand, rested people stand in for those who would stand twice. */
export function callGroup(
  ledger: Ledger,
  { groups, turn }: LineUp,
  { pin, startAt, handIds }: Opening,
  next: Opening | undefined,
  watchSize: number,
): GroupCall {
  const fewHands = tooFewForGroups(handIds.length, watchSize);
  const reason: Reason = handIds.length <= watchSize ? 'allHands' : fewHands ? 'roundTheList' : 'groupTurn';
  const due = pin?.memberIds ?? calledAt(groups, turn, watchSize);
  const tired = (id: string) => handOf(ledger, id).offAt === startAt;
  const clashes = (id: string) => tired(id) || !!next?.pin?.memberIds.includes(id);
  if (!pin && (fewHands || !due.some(clashes))) {
    return { memberIds: due, why: due.map(() => reason), needsNewGroups: false };
  }

  const nextIds = next?.pin?.memberIds ?? calledAt(groups, turn + 1, watchSize);
  const spare = ledger.hands
    .filter((hand) => !due.includes(hand.id))
    .sort(restedFirst(longestRested, startAt, sparing(nextIds)))
    .map((hand) => hand.id);
  if (pin) {
    const added = spare.slice(0, Math.max(0, watchSize - due.length));
    const why = [...pin.why, ...added.map((): Reason => 'standIn')];
    return { memberIds: [...due, ...added], why, needsNewGroups: false };
  }
  const rested = spare.filter((id) => !tired(id) && !nextIds.includes(id));
  const standIns = due.map((id) => (clashes(id) ? rested.shift() : undefined));
  const memberIds = due.map((id, index) => standIns[index] ?? id);
  return { memberIds, why: standIns.map((id) => (id ? 'standIn' : reason)), needsNewGroups: memberIds.some(tired) };
}

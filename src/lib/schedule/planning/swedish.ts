import type { Work } from '../../async/work';
import type { VoyageSetup } from '../../voyage/voyage';
import { enterRoster, enterWatch, handOf, type Ledger } from '../ledger';
import type { Reason, Roster, WatchSlot } from '../plan';
import { calledAt, tooFewForGroups } from './groups';
import { formAnew, resumeGroups, type LineUp } from './lineUp';
import { BLOCKS_A_DAY, PAUSE_EVERY, startsBlock, type Opening } from './openings';
import { firstIn, longestRested, restedFirst } from './ranking';
import { filled, holds } from './slots';

/** Enough watches to hold a day, with reliefs and two-hour watches in it. */
const DAY_OF_WATCHES = 24;

/** The group whose turn it is. Next to a watch set by hand, rested people stand in for those who would stand twice. */
function callGroup(
  ledger: Ledger,
  { groups, turn }: LineUp,
  opening: Opening,
  next: Opening | undefined,
  watchSize: number,
) {
  const { pin, startAt, handIds } = opening;
  const due = calledAt(groups, turn, watchSize);
  const fewHands = tooFewForGroups(handIds.length, watchSize);
  const reason: Reason = handIds.length <= watchSize ? 'allHands' : fewHands ? 'roundTheList' : 'groupTurn';
  const clashes = (id: string) => handOf(ledger, id).offAt === startAt || !!next?.pin?.memberIds.includes(id);
  if (!pin && (fewHands || !due.some(clashes))) return { memberIds: due, why: due.map(() => reason) };

  const memberIds = [...(pin?.memberIds ?? due)];
  const why = pin ? [...pin.why] : due.map((): Reason => reason);
  const nextIds = next && (next.pin?.memberIds ?? calledAt(groups, turn + 1, watchSize));
  const others = ledger.hands.filter((hand) => !memberIds.includes(hand.id));
  const spare = firstIn(others, restedFirst(longestRested, startAt, nextIds), others.length).map((hand) => hand.id);
  if (pin) {
    const added = spare.slice(0, Math.max(0, watchSize - memberIds.length));
    return { memberIds: [...memberIds, ...added], why: [...why, ...added.map((): Reason => 'standIn')] };
  }
  const rested = spare.filter((id) => !clashes(id));
  due.forEach((id, index) => {
    if (!clashes(id) || rested.length === 0) return;
    memberIds[index] = rested.shift()!;
    why[index] = 'standIn';
  });
  return { memberIds, why };
}

/** The Swedish system. `before` are the watches that the ledger has counted. */
export function* turnGroups(
  ledger: Ledger,
  openings: Opening[],
  before: WatchSlot[],
  { watchSize, timeZone }: VoyageSetup,
): Work<WatchSlot[]> {
  const slots = before.slice(-DAY_OF_WATCHES);
  const carried = slots.length;
  for (let index = 0; index < openings.length; index++) {
    const opening = openings[index]!;
    const scene = () => ({ ledger, watchSize, stood: slots, coming: openings.slice(index, index + BLOCKS_A_DAY) });
    const groups = holds(ledger.roster, opening, watchSize) ? ledger.roster.groups : undefined;
    let lineUp = groups ? { groups, turn: (slots.at(-1)?.turn ?? -1) + 1 } : formAnew(scene());
    let roster: Roster | undefined;
    if (!groups) enterRoster(ledger, (roster = { memberIds: opening.handIds, watchSize, groups: lineUp.groups }));
    else if (index === 0 && !startsBlock(timeZone, opening.startAt)) lineUp = resumeGroups(lineUp, scene());

    const { memberIds, why } = callGroup(ledger, lineUp, opening, openings[index + 1], watchSize);
    const slot = filled(opening, memberIds, why, roster);
    slot.turn = lineUp.turn;
    enterWatch(ledger, slot);
    if (slots.push(slot) % PAUSE_EVERY === 0) yield index / openings.length;
  }
  return slots.slice(carried);
}

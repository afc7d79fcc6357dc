import type { Work } from '../../async/work';
import { enterRoster, enterWatch, type Ledger } from '../ledger';
import type { Roster, WatchSlot } from '../plan';
import { callGroup } from './callGroup';
import { formAnew, type LineUp } from './lineUp';
import { BLOCKS_A_DAY, DAY_OF_WATCHES, PAUSE_EVERY, type Opening } from './openings';
import { filled, holds } from './slots';

/** The Swedish system. `before` are the watches that the ledger has counted. */
export function* turnGroups(
  ledger: Ledger,
  openings: Opening[],
  before: WatchSlot[],
  watchSize: number,
): Work<WatchSlot[]> {
  const slots = before.slice(-DAY_OF_WATCHES);
  const carried = slots.length;
  for (let index = 0; index < openings.length; index++) {
    const opening = openings[index]!;
    const call = (lineUp: LineUp) => ({
      ...lineUp,
      ...callGroup(ledger, lineUp, opening, openings[index + 1], watchSize),
    });

    const groups = holds(ledger.roster, opening, watchSize) ? ledger.roster.groups : undefined;
    let called = groups && call({ groups, turn: (slots.at(-1)?.turn ?? -1) + 1 });
    let roster: Roster | undefined;
    if (!called || called.needsNewGroups) {
      const lineUp = formAnew({ ledger, watchSize, stood: slots, coming: openings.slice(index, index + BLOCKS_A_DAY) });
      roster = { memberIds: opening.handIds, watchSize, groups: lineUp.groups };
      enterRoster(ledger, roster);
      called = call(lineUp);
    }
    const slot = filled(opening, called.memberIds, called.why, roster);
    slot.turn = called.turn;
    enterWatch(ledger, slot);
    if (slots.push(slot) % PAUSE_EVERY === 0) yield;
  }
  return slots.slice(carried);
}

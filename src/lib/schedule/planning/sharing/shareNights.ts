import type { Work } from '../../../async/work';
import type { VoyageSetup } from '../../../voyage/voyage';
import type { Ledger } from '../../ledger';
import type { Reason, Roster, WatchSlot } from '../../plan';
import { DAY_OF_WATCHES } from '../openings';
import { callInTurn, closeTurn, openTurn, type Turn } from '../rotation';
import type { Deviation } from './drafts';
import { searchStretch } from './search';
import { inStretches, shipDayOf, stretchOf } from './stretch';

function manTurn(
  ledger: Ledger,
  turn: Turn,
  deviation: Deviation | undefined,
  roster: Roster | undefined,
  watchSize: number,
) {
  if (deviation?.split) {
    return deviation.split.halves.map((dog, half) => {
      const call = callInTurn(ledger, dog, watchSize);
      // The second half goes to people who would otherwise have stayed below.
      const why = half === 0 ? call.why : call.why.map((): Reason => 'evenNights');
      return closeTurn(ledger, dog.opening, { ...call, why }, half === 0 ? roster : undefined);
    });
  }
  const plain = callInTurn(ledger, turn, watchSize);
  const memberIds = deviation?.called?.map((hand) => hand.id) ?? plain.memberIds;
  const why = memberIds.map((id) => plain.why[plain.memberIds.indexOf(id)] ?? 'evenNights');
  return [closeTurn(ledger, turn.opening, { memberIds, why }, roster)];
}

/** The rotation, with as few changes of order and dog watches as will even out the nights. */
export function* shareNights(
  ledger: Ledger,
  turns: Turn[],
  before: WatchSlot[],
  voyage: VoyageSetup,
): Work<WatchSlot[]> {
  const { timeZone, watchSize } = voyage;
  const dogs = [...before.slice(-DAY_OF_WATCHES), ...turns.map((turn) => turn.opening)].filter((watch) => watch.dog);
  const dogDays = new Set(dogs.map((dog) => shipDayOf(timeZone, dog)));
  const slots: WatchSlot[] = [];
  for (const week of inStretches(turns, voyage)) {
    const firstRoster = openTurn(ledger, week[0]!, watchSize);
    const deviations = yield* searchStretch(ledger.hands, stretchOf(week, turns.at(-1)!.opening, voyage, dogDays));
    week.forEach((turn, index) => {
      const roster = index === 0 ? firstRoster : openTurn(ledger, turn, watchSize);
      const deviation = deviations.get(index);
      if (deviation?.split) dogDays.add(deviation.split.day);
      slots.push(...manTurn(ledger, turn, deviation, roster, watchSize));
    });
  }
  return slots;
}

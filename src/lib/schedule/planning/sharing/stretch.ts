import { DAY_MS, HOUR_MS } from '../../../time/spans';
import { hourIn, utcOffsetMs } from '../../../time/zone';
import type { VoyageSetup } from '../../../voyage/voyage';
import { sameIds } from '../../eligibility';
import { lengthMs, type Span } from '../../lookup';
import { halves, WEEK_MS, type Opening } from '../openings';
import type { Turn } from '../rotation';

/** A watch that may be split, its day on the ship's clock, and how far it is from the customary time for it. */
export type Split = { halves: [Turn, Turn]; day: number; offCustom: number };

/** About a week of turns with one roster. Nights are made as even as they can be at its end. */
export type Stretch = {
  turns: Turn[];
  splits: (Split | undefined)[];
  watchMs: number;
  /** People on each watch. */
  size: number;
  leastRestMs: number;
  /** The longest that anyone stands under the plain rule: more than a watch only in a small crew. */
  longestStandMs: number;
  /** Each turn has `size` seats. This says when each starts, up to one lap after the end. */
  seatStartAt: number[];
  /** The voyage ends here, or may: no later week is sure to mend what this one leaves uneven. */
  last: boolean;
  /** When the hours since anyone joined must be within a watch. Null if someone is still to return. */
  settlesAt: number | null;
};

const CUSTOMARY_SPLIT_HOUR = 18;

export const shipDayOf = (timeZone: string, { startAt }: Span): number =>
  Math.floor((startAt + utcOffsetMs(timeZone, startAt)) / DAY_MS);

/** Weeks count from the departure. A few days left over at the planned end go with the week before. */
export function inStretches(turns: Turn[], { startAt, endAt }: VoyageSetup): Turn[][] {
  const lastWeek = endAt === null ? Infinity : Math.max(0, Math.round((endAt - startAt) / WEEK_MS) - 1);
  const weekOf = (opening: Opening) => Math.min(lastWeek, Math.floor((opening.startAt - startAt) / WEEK_MS));
  const stretches: Turn[][] = [];
  for (const turn of turns) {
    const current = stretches.at(-1);
    const first = current?.[0]?.opening;
    if (first && weekOf(first) === weekOf(turn.opening) && sameIds(first.handIds, turn.opening.handIds)) {
      current.push(turn);
    } else stretches.push([turn]);
  }
  return stretches;
}

/** `final` is the last watch that is being planned. `dogDays` have their dog watches already. */
export function stretchOf(turns: Turn[], final: Opening, voyage: VoyageSetup, dogDays: ReadonlySet<number>): Stretch {
  const { timeZone } = voyage;
  const watchMs = voyage.watchHours * HOUR_MS;
  const handCount = turns[0]!.opening.handIds.length;
  const size = Math.min(voyage.watchSize, handCount);

  const splits = turns.map((turn): Split | undefined => {
    const { opening } = turn;
    const day = shipDayOf(timeZone, opening);
    if (opening.nightMs > 0 || opening.pin || lengthMs(opening) !== watchMs || dogDays.has(day)) return undefined;
    const offCustom = Math.abs(hourIn(timeZone, opening.startAt + watchMs / 2) - CUSTOMARY_SPLIT_HOUR);
    const [first, second] = halves(timeZone, opening);
    return {
      halves: [
        { ...turn, opening: first, way: undefined },
        { ...turn, opening: second },
      ],
      day,
      offCustom,
    };
  });

  const { endAt, handIds } = turns.at(-1)!.opening;
  const seatStartAt = Array.from({ length: turns.length * size + handCount }, (_, seat) => {
    const index = Math.floor(seat / size);
    return turns[index]?.opening.startAt ?? endAt + (index - turns.length) * watchMs;
  });

  const { leastRestMs } = turns[0]!;
  const longestStandMs = Math.ceil(size / (handCount - size)) * watchMs;
  const last = endAt >= (voyage.endAt ?? 0);
  const settlesAt = last ? endAt : sameIds(handIds, final.handIds) ? final.endAt : null;
  return { turns, splits, watchMs, size, leastRestMs, longestStandMs, seatStartAt, last, settlesAt };
}

import type { Work } from '../../async/work';
import { HOUR_MS } from '../../time/spans';
import type { VoyageSetup } from '../../voyage/voyage';
import { enterRoster, enterWatch, handOf, type Hand, type Ledger } from '../ledger';
import { lengthMs } from '../lookup';
import type { Reason, Roster, WatchSlot } from '../plan';
import { PAUSE_EVERY, type Opening } from './openings';
import { bookAhead, clearTheWay, sparingOn, type Way } from './bending';
import { firstIn, inTurn, restedFirst } from './ranking';
import { filled, holds } from './slots';

/** An opening, with what the watches set by hand after it ask of it. */
export type Turn = {
  opening: Opening;
  /** Hours set by hand that count from here on. */
  booked: { id: string; ms: number }[];
  way: Way | undefined;
  /** The rest that shared nights promise, or 0. */
  leastRestMs: number;
};

const NONE: Turn['booked'] = [];

export function turnsOf(openings: Opening[], { watchSize, watchHours, shareNights }: VoyageSetup): Turn[] {
  const restingWatches = ({ handIds }: Opening) => Math.max(0, Math.floor(handIds.length / watchSize) - 1);
  const lapAt = (index: number) => Math.ceil(openings[index]!.handIds.length / watchSize);
  const bookings = bookAhead(openings.length, (index) => openings[index]!.pin?.memberIds, lapAt);
  const ways = clearTheWay(openings, watchSize);
  return openings.map((opening, at) => ({
    opening,
    booked: bookings.get(at)?.map(({ id, index }) => ({ id, ms: lengthMs(openings[index]!) })) ?? NONE,
    way: ways.get(at),
    leastRestMs: shareNights ? (restingWatches(opening) * watchHours * HOUR_MS) / 2 : 0,
  }));
}

/** Brings the ledger up to the start of a turn, and gives the roster if it changes there. */
export function openTurn(ledger: Ledger, { opening, booked }: Turn, watchSize: number): Roster | undefined {
  const roster =
    holds(ledger.roster, opening, watchSize) && !ledger.roster.groups
      ? undefined
      : { memberIds: opening.handIds, watchSize };
  if (roster) enterRoster(ledger, roster);
  for (const { id, ms } of booked) handOf(ledger, id).deckMs += ms;
  return roster;
}

/** What set someone before the first in line of those who stay below. */
function reasonOver(hand: Hand, below: Hand | undefined): Reason {
  if (!below) return 'allHands';
  if (inTurn(hand, below) > 0) return 'rested';
  if (hand.deckMs < below.deckMs) return 'fewestHours';
  if (hand.offAt < below.offAt) return 'longestRest';
  return hand.baseMs > below.baseMs ? 'fewestHours' : 'listOrder';
}

const unpinned = (hands: Hand[], { pin }: Opening) =>
  pin ? hands.filter((hand) => !pin.memberIds.includes(hand.id)) : hands;

/** Whom the plain rule calls, besides those who are set by hand. */
export function nextInLine(hands: Hand[], { opening, way, leastRestMs }: Turn, watchSize: number): Hand[] {
  const { pin, startAt } = opening;
  const free = unpinned(hands, opening);
  const order = restedFirst(inTurn, startAt, way && sparingOn(way, free, startAt), leastRestMs);
  return firstIn(free, order, watchSize - (pin?.memberIds.length ?? 0));
}

/** The same, and why. */
export function callInTurn(ledger: Ledger, turn: Turn, watchSize: number) {
  const called = nextInLine(ledger.hands, turn, watchSize);
  const free = unpinned(ledger.hands, turn.opening);
  const below = firstIn(free, inTurn, called.length + 1).find((hand) => !called.includes(hand));
  return { memberIds: called.map((hand) => hand.id), why: called.map((hand) => reasonOver(hand, below)) };
}

export type Call = ReturnType<typeof callInTurn>;

export function closeTurn(ledger: Ledger, opening: Opening, call: Call, roster: Roster | undefined): WatchSlot {
  const { pin } = opening;
  const slot = pin
    ? filled(opening, [...pin.memberIds, ...call.memberIds], [...pin.why, ...call.why], roster)
    : filled(opening, call.memberIds, call.why, roster);
  enterWatch(ledger, slot);
  // Their hours were booked ahead.
  if (pin) for (const id of pin.memberIds) handOf(ledger, id).deckMs -= lengthMs(opening);
  return slot;
}

/** The fair rotation. */
export function* rotate(ledger: Ledger, turns: Turn[], watchSize: number): Work<WatchSlot[]> {
  const slots: WatchSlot[] = [];
  for (const turn of turns) {
    const roster = openTurn(ledger, turn, watchSize);
    slots.push(closeTurn(ledger, turn.opening, callInTurn(ledger, turn, watchSize), roster));
    if (slots.length % PAUSE_EVERY === 0) yield;
  }
  return slots;
}

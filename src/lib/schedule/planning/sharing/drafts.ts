import type { Hand } from '../../ledger';
import type { Opening } from '../openings';
import { inTurn } from '../ranking';
import { nextInLine, type Turn } from '../rotation';
import type { Split, Stretch } from './stretch';

/** Where a draft leaves the plain rule: at a turn it calls other people, or splits the watch. */
export type Deviation = { index: number; called?: Hand[]; split?: Split; previous: Deviation | undefined };

/** One way to man a stretch, as far as the search has come. */
export type Draft = {
  /** Everyone, in the order in which the plain rule would call them. */
  queue: Hand[];
  latest: Deviation | undefined;
  changes: number;
  dogDay: number;
  /** Grows with each dog watch, and more with one at an unusual hour. */
  dogCost: number;
  /** By how much it has broken the rules on rest and hours. Only a change of crew or a hand edit can force that. */
  strainMs: number;
  /** If it follows the plain rule from here: its strain, */
  endStrainMs: number;
  /** by how much more than a watch the hours since anyone joined will differ, */
  unequalMs: number;
  /** and the sum of the squares of everyone's night hours. */
  unevenness: number;
};

/** How many of those next in line may be called early. */
const REACH = 6;
const DOG_COST = 24;
/** Hours that are uneven for a while are mended later, but a lost rest is not. */
const EXCESS_WEIGHT = 1 / 64;

function enqueue(queue: Hand[], hand: Hand): void {
  let at = queue.length;
  for (; at > 0 && inTurn(hand, queue[at - 1]!) < 0; at--) queue[at] = queue[at - 1]!;
  queue[at] = hand;
}

export function book(queue: Hand[], { booked }: Turn): Hand[] {
  if (booked.length === 0) return queue;
  const bookedMs = ({ id }: Hand) => booked.reduce((sum, turn) => sum + (turn.id === id ? turn.ms : 0), 0);
  return queue.map((hand) => ({ ...hand, deckMs: hand.deckMs + bookedMs(hand) })).sort(inTurn);
}

function plainCall(queue: Hand[], turn: Turn, size: number): Hand[] {
  const { startAt, pin } = turn.opening;
  const first = queue.slice(0, size);
  const restedAt = startAt - Math.max(1, turn.leastRestMs);
  if (!pin && !turn.way && first.every((hand) => hand.offAt <= restedAt)) return first;
  return [...queue.filter((hand) => pin?.memberIds.includes(hand.id)), ...nextInLine(queue, turn, size)];
}

/** The draft after a watch, as yet without a forecast. */
function stand(draft: Draft, called: Hand[], { startAt, endAt, nightMs, pin }: Opening, stretch: Stretch): Draft {
  const queue = draft.queue.slice();
  let { strainMs } = draft;
  for (let index = 0; index < called.length; index++) queue.splice(queue.indexOf(called[index]!), 1);
  for (let index = 0; index < called.length; index++) {
    const hand = called[index]!;
    const restMs = startAt - hand.offAt;
    const onAt = restMs === 0 ? hand.onAt : startAt;
    if (restMs < stretch.leastRestMs) strainMs += stretch.leastRestMs - restMs;
    if (endAt - onAt > stretch.longestStandMs) strainMs += endAt - onAt - stretch.longestStandMs;
    const deckMs = pin?.memberIds.includes(hand.id) ? hand.deckMs : hand.deckMs + endAt - startAt;
    const { id, place, baseMs } = hand;
    enqueue(queue, { id, place, deckMs, baseMs, nightMs: hand.nightMs + nightMs, onAt, offAt: endAt });
  }
  const excessMs = queue[queue.length - 1]!.deckMs - queue[0]!.deckMs - stretch.watchMs;
  if (excessMs >= stretch.watchMs / 2) strainMs += excessMs * EXCESS_WEIGHT;
  const { latest, changes, dogDay, dogCost } = draft;
  return { queue, latest, changes, dogDay, dogCost, strainMs, endStrainMs: 0, unequalMs: 0, unevenness: 0 };
}

function deviate(draft: Draft, index: number, called?: Hand[], split?: Split): Draft {
  draft.latest = { index, called, split, previous: draft.latest };
  draft.changes++;
  return draft;
}

function splitWatch(draft: Draft, index: number, split: Split, stretch: Stretch): Draft {
  const [first, second] = split.halves;
  const half = stand(draft, plainCall(draft.queue, first, stretch.size), first.opening, stretch);
  const whole = stand(half, plainCall(half.queue, second, stretch.size), second.opening, stretch);
  whole.dogDay = split.day;
  whole.dogCost += DOG_COST + split.offCustom;
  return deviate(whole, index, undefined, split);
}

/** Of those who are called, the ones worth sparing a watch: with the most night hours, and with the fewest. */
function extremes(called: Hand[]): Hand[] {
  if (called.length <= 2) return called;
  const byNights = [...called].sort((a, b) => a.nightMs - b.nightMs);
  return [byNights[0]!, byNights.at(-1)!];
}

/** Other people for a turn: one who is called early, or the whole next watch. */
function otherCalls(queue: Hand[], called: Hand[], { opening, way }: Turn, stretch: Stretch): Hand[][] {
  const { size, leastRestMs, watchMs } = stretch;
  // Only people level on hours change places, or nearly level after a watch that was cut short.
  const level = (early: Hand, spared: Hand) => early.deckMs - spared.deckMs < watchMs / 2;
  const waiting = queue
    .slice(0, size + REACH)
    .filter(
      (hand) => opening.startAt - hand.offAt >= leastRestMs && !called.includes(hand) && !way?.spare.has(hand.id),
    );
  const calls: Hand[][] = [];
  for (const spared of extremes(called)) {
    for (const early of waiting) {
      const alike = size > 1 && early.nightMs === spared.nightMs;
      if (!alike && level(early, spared)) calls.push(called.map((hand) => (hand === spared ? early : hand)));
    }
  }
  if (size > 1 && waiting.length >= size && level(waiting[size - 1]!, called[0]!)) calls.push(waiting.slice(0, size));
  return calls;
}

/** The ways to man one more turn: by the plain rule, as dog watches, or with other people. */
export function continuations(draft: Draft, index: number, stretch: Stretch, dogs: boolean): Draft[] {
  const turn = stretch.turns[index]!;
  const { opening } = turn;
  const called = plainCall(draft.queue, turn, stretch.size);
  const drafts = [stand(draft, called, opening, stretch)];
  if (opening.pin || draft.queue.length === stretch.size) return drafts;

  const split = stretch.splits[index];
  if (dogs && split && split.day !== draft.dogDay) drafts.push(splitWatch(draft, index, split, stretch));
  // A small crew keeps to its turns round the list.
  if (stretch.leastRestMs === 0) return drafts;
  for (const others of otherCalls(draft.queue, called, turn, stretch)) {
    drafts.push(deviate(stand(draft, others, opening, stretch), index, others));
  }
  return drafts;
}

import { HOUR_MS, MINUTE_MS } from '../time/spans';
import type { VoyageSetup } from '../voyage/voyage';
import type { Roster, WatchSlot } from './plan';

/** Someone's account with the crew. Those who join or return are credited with what they missed. */
export type Hand = {
  id: string;
  /** The place in the list. */
  place: number;
  deckMs: number;
  /** Their `deckMs` when someone last joined or returned. What they stand from then on is shared equally too. */
  baseMs: number;
  nightMs: number;
  /** When they last came on deck and went below, or 0. */
  onAt: number;
  offAt: number;
};

/** All that the planner knows of the past. It is read from the watches alone, so no restart can change it. */
export type Ledger = {
  /** The length of a full watch. */
  turnMs: number;
  accounts: Map<string, Hand>;
  roster: Roster | undefined;
  /** The accounts of those on the roster. */
  hands: Hand[];
};

const NIGHT_STEP_MS = 15 * MINUTE_MS;
const LONGEST_BLOCK_HOURS = 6;

export const fullWatchMs = ({ system, watchHours }: VoyageSetup): number =>
  (system === 'fixed' ? LONGEST_BLOCK_HOURS : watchHours) * HOUR_MS;

export function handOf(ledger: Ledger, id: string): Hand {
  let hand = ledger.accounts.get(id);
  if (!hand) {
    hand = { id, place: 0, deckMs: 0, baseMs: 0, nightMs: 0, onAt: 0, offAt: 0 };
    ledger.accounts.set(id, hand);
  }
  return hand;
}

/** Where a newcomer starts: with those who are next in line, but not with one who is more than a turn behind. */
export function levelAmong(totals: number[], turn: number): number {
  const sorted = [...totals].sort((a, b) => a - b);
  return Math.max(sorted[0] ?? 0, (sorted[sorted.length >> 1] ?? 0) - turn);
}

export function enterRoster(ledger: Ledger, roster: Roster): void {
  const before = ledger.hands;
  const after = roster.memberIds.map((id) => handOf(ledger, id));
  const totals = before.map((hand) => hand.deckMs);
  const level = levelAmong(totals, ledger.turnMs);
  // Off the roster, night hours are kept as the distance from the crew's mean.
  const nightsMs = before.reduce((sum, hand) => sum + hand.nightMs, 0);
  const meanNightMs = Math.round(nightsMs / (before.length || 1) / NIGHT_STEP_MS) * NIGHT_STEP_MS;
  for (const hand of before) hand.nightMs -= meanNightMs;
  const newcomers = after.filter((hand) => !before.includes(hand));
  for (const hand of newcomers) hand.deckMs = Math.max(hand.deckMs, level);
  after.forEach((hand, place) => {
    hand.place = place;
    hand.nightMs += meanNightMs;
    if (newcomers.length > 0) hand.baseMs = hand.deckMs;
  });
  ledger.roster = roster;
  ledger.hands = after;
}

/** Counts a watch. Its roster, if it brings one, has been entered before. */
export function enterWatch(ledger: Ledger, slot: WatchSlot): void {
  for (const id of slot.memberIds) {
    const hand = handOf(ledger, id);
    hand.deckMs += slot.endAt - slot.startAt;
    hand.nightMs += slot.nightMs;
    if (hand.offAt !== slot.startAt) hand.onAt = slot.startAt;
    hand.offAt = slot.endAt;
  }
}

export function ledgerAfter(setup: VoyageSetup, slots: readonly WatchSlot[]): Ledger {
  const ledger: Ledger = { turnMs: fullWatchMs(setup), accounts: new Map(), roster: undefined, hands: [] };
  for (const slot of slots) {
    if (slot.roster) enterRoster(ledger, slot.roster);
    enterWatch(ledger, slot);
  }
  return ledger;
}

/** Between the most and the least that any of them has. */
export function spreadMs(hands: readonly Hand[], of: 'deckMs' | 'nightMs'): number {
  const totals = hands.map((hand) => hand[of]);
  return totals.length === 0 ? 0 : Math.max(...totals) - Math.min(...totals);
}

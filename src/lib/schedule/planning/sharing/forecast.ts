// What a draft comes to if it follows the plain rule from here. Each place in the queue has its seat in the coming lap.
import { HOUR_MS } from '../../../time/spans';
import type { Hand } from '../../ledger';
import type { Draft } from './drafts';
import type { Stretch } from './stretch';

/** By seat. `deckMs` is left out where the hours since anyone joined need no watching. */
export type Outlook = { nightHours: number[]; deckMs: number[] | undefined };

/** By seat: the time on deck that its holder has from there to `endAt`, if everyone keeps their order. */
function deckMsAhead({ turns, size, seatStartAt, watchMs }: Stretch, endAt: number): number[] {
  const lap = seatStartAt.length - turns.length * size;
  return seatStartAt.map((startAt, seat) => {
    const turnsLeft = Math.ceil((endAt - startAt) / watchMs);
    const seatsAfter = turnsLeft * size - (seat % size) - 1;
    if (seatsAfter < 0) return 0;
    const cutMs = seatsAfter % lap < size ? startAt + turnsLeft * watchMs - endAt : 0;
    return (Math.floor(seatsAfter / lap) + 1) * watchMs - cutMs;
  });
}

/**
 * By seat: the night hours that its holder can expect from there to the end. With no `drift` everyone keeps their order.
 * With some, a part of each lap's share comes from the seats on either side, so that a step towards the night
 * watches, or away from them, counts for something before it arrives.
 */
function nightHoursAhead({ turns, size, seatStartAt }: Stretch, drift: number): number[] {
  const seatCount = turns.length * size;
  const lap = seatStartAt.length - seatCount;
  const ahead = seatStartAt.map(() => 0);
  for (let seat = seatCount - 1; seat >= 0; seat--) {
    const next = seat + lap;
    const canDrift = next + size < seatCount && lap >= 2 * size;
    const beside = canDrift ? (ahead[next - size]! + ahead[next + size]!) / 2 : ahead[next]!;
    const nightHours = turns[Math.floor(seat / size)]!.opening.nightMs / HOUR_MS;
    ahead[seat] = nightHours + ahead[next]! + drift * (beside - ahead[next]!);
  }
  return ahead;
}

export function outlookOn(stretch: Stretch, hands: Hand[], drift: number): Outlook {
  const { settlesAt } = stretch;
  const watched = settlesAt !== null && hands.some((hand) => hand.baseMs !== hands[0]!.baseMs);
  return { nightHours: nightHoursAhead(stretch, drift), deckMs: watched ? deckMsAhead(stretch, settlesAt) : undefined };
}

function shareSpreadMs(queue: Hand[], firstSeat: number, deckMs: number[]): number {
  let least = Infinity;
  let most = -Infinity;
  for (let place = 0; place < queue.length; place++) {
    const hand = queue[place]!;
    const shareMs = hand.deckMs - hand.baseMs + deckMs[firstSeat + place]!;
    if (shareMs < least) least = shareMs;
    if (shareMs > most) most = shareMs;
  }
  return most - least;
}

export function forecast(draft: Draft, nextIndex: number, stretch: Stretch, outlook: Outlook): Draft {
  const { size, seatStartAt, leastRestMs, watchMs } = stretch;
  const { queue } = draft;
  const firstSeat = nextIndex * size;
  const ahead = outlook.nightHours;
  let endStrainMs = draft.strainMs;
  let unevenness = 0;
  for (let place = 0, seat = firstSeat; place < queue.length; place++, seat++) {
    const hand = queue[place]!;
    const nightHours = hand.nightMs / HOUR_MS + ahead[seat]!;
    const shortMs = hand.offAt + leastRestMs - seatStartAt[seat]!;
    unevenness += nightHours * nightHours;
    if (shortMs > 0) endStrainMs += shortMs;
  }
  draft.endStrainMs = endStrainMs;
  draft.unevenness = unevenness;
  if (outlook.deckMs) draft.unequalMs = Math.max(0, shareSpreadMs(queue, firstSeat, outlook.deckMs) - watchMs);
  return draft;
}

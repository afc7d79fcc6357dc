import { HOUR_MS } from '../../time/spans';
import { instantIn } from '../../time/zone';
import { freeDuring } from '../eligibility';
import { countOver, overlapMs } from '../lookup';
import type { Plan, WatchSlot } from '../plan';
import { firstIn } from './ranking';
import type { Rota } from './rota';
import type { ShipDay } from './shipDays';

const MEAL_HOURS = [7, 12, 18];

function deckMsAtMeals(slots: WatchSlot[], timeZone: string, { date }: ShipDay): Map<string, number> {
  const deckMs = new Map<string, number>();
  for (const hour of MEAL_HOURS) {
    const from = instantIn(timeZone, date, hour);
    const to = from + HOUR_MS;
    for (let index = countOver(slots, from); index < slots.length && slots[index]!.startAt < to; index++) {
      const slot = slots[index]!;
      for (const id of slot.memberIds) deckMs.set(id, (deckMs.get(id) ?? 0) + overlapMs(slot, from, to));
    }
  }
  return deckMs;
}

/** Fewest galley days, then least on deck at mealtimes, then longest since they cooked, then list order. */
export function chooseCook(ids: string[], rota: Rota, slots: WatchSlot[], timeZone: string, day: ShipDay) {
  const atMeals = deckMsAtMeals(slots, timeZone, day);
  const order = (a: string, b: string) =>
    rota.daysOf(a) - rota.daysOf(b) || (atMeals.get(a) ?? 0) - (atMeals.get(b) ?? 0) || rota.lastAt(a) - rota.lastAt(b);
  return firstIn(ids, order, 1)[0] ?? null;
}

/** Each watch from index `from` on names the cook of the day it starts in, unless the cook is on deck or stood down. */
export function withCooks(
  { slots, days, absences }: Pick<Plan, 'slots' | 'days' | 'absences'>,
  from: number,
): WatchSlot[] {
  const named = [...slots];
  let today = countOver(days, slots[from]?.startAt ?? 0);
  for (let index = from; index < slots.length; index++) {
    const slot = slots[index]!;
    while (today < days.length && days[today]!.endAt <= slot.startAt) today++;
    const cook = days[today]?.galleyMemberId ?? null;
    const busy = cook !== null && (slot.memberIds.includes(cook) || freeDuring([cook], absences, slot).length === 0);
    const galleyMemberId = busy ? null : cook;
    if (galleyMemberId !== slot.galleyMemberId) named[index] = { ...slot, galleyMemberId };
  }
  return named;
}

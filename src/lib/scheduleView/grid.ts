import { countOver } from '../schedule/lookup';
import type { WatchSlot } from '../schedule/plan';
import { DAY_MS } from '../time/spans';
import { dateIn, hourIn, instantIn, shiftDate, type IsoDate } from '../time/zone';

/** The part of a watch that lies on one day, placed by what the clock shows. */
export type GridCell = { slot: WatchSlot; fromHour: number; toHour: number };

export const daysBetween = (first: IsoDate, second: IsoDate): number =>
  (Date.parse(second) - Date.parse(first)) / DAY_MS;

/** The days that the watches touch, as the first and a count. */
export function gridDays(slots: readonly WatchSlot[], timeZone: string): { first: IsoDate; count: number } {
  const first = dateIn(timeZone, slots[0]!.startAt);
  return { first, count: daysBetween(first, dateIn(timeZone, slots.at(-1)!.endAt - 1)) + 1 };
}

export function cellsOn(slots: readonly WatchSlot[], date: IsoDate, timeZone: string): GridCell[] {
  const [from, to] = [instantIn(timeZone, date), instantIn(timeZone, shiftDate(date, 1))];
  const cells: GridCell[] = [];
  for (let index = countOver(slots, from); index < slots.length && slots[index]!.startAt < to; index++) {
    const slot = slots[index]!;
    // When clocks go back, a short watch can end before it began.
    const fromHour = Math.max(slot.startAt <= from ? 0 : hourIn(timeZone, slot.startAt), cells.at(-1)?.toHour ?? 0);
    const toHour = Math.max(fromHour, slot.endAt >= to ? 24 : hourIn(timeZone, slot.endAt));
    cells.push({ slot, fromHour, toHour });
  }
  return cells;
}

import type { DutyDay, VoyageRecord, WatchSlot } from '../schedule/plan';
import { dateIn, type IsoDate } from '../time/zone';

export type AgendaDay = { date: IsoDate; duties?: DutyDay; slots: WatchSlot[] };

const DAYS_IN_WEEK = 7;

/** The days on the ship's clock in sevens, counted from departure. A watch belongs to the day on which it starts. */
export function agendaWeeks({ voyage, plan }: VoyageRecord): AgendaDay[][] {
  const byDate = new Map<IsoDate, AgendaDay>(
    plan.days.map((duties) => [duties.date, { date: duties.date, duties, slots: [] }]),
  );
  for (const slot of plan.slots) {
    const date = dateIn(voyage.timeZone, slot.startAt);
    const day = byDate.get(date) ?? { date, slots: [] };
    day.slots.push(slot);
    byDate.set(date, day);
  }
  const days = [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
  return Array.from({ length: Math.ceil(days.length / DAYS_IN_WEEK) }, (_, week) =>
    days.slice(week * DAYS_IN_WEEK, (week + 1) * DAYS_IN_WEEK),
  );
}

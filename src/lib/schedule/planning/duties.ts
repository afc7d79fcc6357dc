import type { Work } from '../../async/work';
import type { LostEdit } from '../change';
import { bosuns, cooks, idsOf } from '../eligibility';
import { countOver, dayAt } from '../lookup';
import type { DutyDay, VoyageRecord } from '../plan';
import { chooseCook } from './galley';
import { PAUSE_EVERY } from './openings';
import { bookAhead } from './bending';
import { firstIn } from './ranking';
import { createRota, type Rota } from './rota';
import { freeForDay, shipDaysAfter, todayOn, type ShipDay } from './shipDays';

function rotasAfter(days: DutyDay[]) {
  const [galley, bosun] = [createRota(), createRota()];
  for (const day of days) {
    galley.share(day.cookIds);
    galley.serve(day.galleyMemberId, day.startAt);
    bosun.share(day.bosunIds);
    bosun.serve(day.bosunMemberId, day.startAt);
  }
  return { galley, bosun };
}

const chooseBosun = (ids: string[], rota: Rota) =>
  firstIn(ids, (a, b) => rota.daysOf(a) - rota.daysOf(b) || rota.lastAt(a) - rota.lastAt(b), 1)[0] ?? null;

const among = (ids: string[], id: string | null | undefined) => (id && ids.includes(id) ? id : undefined);

function lose({ startAt, endAt, galleyMemberId }: DutyDay, cause: LostEdit['cause']): LostEdit {
  return { duty: 'galley', startAt, endAt, memberIds: galleyMemberId ? [galleyMemberId] : [], cause };
}

/**
 * Names a cook and a bosun for every day of the record's watches. Days that are over at `settledAt` stay as they are,
 * and the day in progress keeps its people for as long as they are available.
 */
export function* planDuties(record: VoyageRecord, settledAt: number): Work<{ days: DutyDay[]; lost: LostEdit[] }> {
  const { voyage, plan } = record;
  const over = countOver(plan.days, settledAt);
  const days = plan.days.slice(0, over);
  const today = dayAt(plan.days, settledAt);
  const begun = today ? [todayOn(voyage.timeZone, today, settledAt)] : [];
  const open = [...begun, ...shipDaysAfter(voyage, begun[0] ?? days.at(-1), plan.slots.at(-1)?.endAt ?? 0)];
  const traded = new Map(plan.days.slice(over).flatMap((day) => (day.isManualEdit ? [[day.date, day]] : [])));

  const [cookIds, bosunIds] = [idsOf(cooks(record)), idsOf(bosuns(record))];
  const free = (ids: string[], day: ShipDay) => freeForDay(record, ids, day, settledAt);
  const pins = open.map((day) => among(free(cookIds, day), traded.get(day.date)?.galleyMemberId));
  const pinnedAt = (index: number) => (pins[index] ? [pins[index]] : undefined);
  const bookings = bookAhead(open.length, pinnedAt, () => cookIds.length);
  const { galley, bosun } = rotasAfter(days);

  for (const [index, shipDay] of open.entries()) {
    const current = index === 0 ? today : undefined;
    const [freeCooks, freeBosuns, pin] = [free(cookIds, shipDay), free(bosunIds, shipDay), pins[index]];
    const shared = {
      ...(galley.share(freeCooks) && { cookIds: freeCooks }),
      ...(bosun.share(freeBosuns) && { bosunIds: freeBosuns }),
    };
    for (const { id } of bookings.get(index) ?? []) galley.add(id, 1);
    if (pin) galley.add(pin, -1);
    const galleyMemberId =
      pin ??
      among(freeCooks, current?.galleyMemberId) ??
      chooseCook(freeCooks, galley, plan.slots, voyage.timeZone, shipDay);
    const bosunMemberId = among(freeBosuns, current?.bosunMemberId) ?? chooseBosun(freeBosuns, bosun);
    galley.serve(galleyMemberId, shipDay.startAt);
    bosun.serve(bosunMemberId, shipDay.startAt);
    days.push({ ...shipDay, galleyMemberId, bosunMemberId, isManualEdit: !!pin, ...shared });
    if (pin) traded.delete(shipDay.date);
    if (days.length % PAUSE_EVERY === 0) yield;
  }
  const causeOf = ({ date }: DutyDay) => (open.some((day) => day.date === date) ? 'unavailable' : 'layout');
  return { days, lost: [...traded.values()].map((day) => lose(day, causeOf(day))) };
}

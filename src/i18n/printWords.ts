import { agendaWeeks, type AgendaDay } from '../lib/print/agenda';
import type { Poster, PosterDay } from '../lib/print/poster';
import { fairnessTable } from '../lib/schedule/fairness';
import type { VoyageRecord } from '../lib/schedule/plan';
import { dateIn, instantIn } from '../lib/time/zone';
import { labelCrew, membersOf } from '../lib/voyage/names';
import { factsText, namesText } from './listWords';
import { hoursText } from './scheduleWords';
import { clockText, dateText, spanText, zoneText } from './timeWords';
import { language, t } from './translate';

const NONE = '–';

function clockLine(timeZone: string, from: number, to: number): string {
  const [before, after] = [zoneText(timeZone, from), zoneText(timeZone, to)];
  return t('print.zone', { zone: before === after ? before : t('print.zoneChange', { before, after }) });
}

/** Everyone aboard, and anyone who left after a duty. */
function crewTable(record: VoyageRecord, now: number): Poster['crew'] {
  const { rows, verdict } = fairnessTable(record, now);
  const figures = new Map(rows.map((row) => [row.memberId, row]));
  const withBosun = rows.some(({ bosunDays }) => bosunDays > 0);
  const listed = [...labelCrew(record.crew).values()].filter(({ id, leftAt }) => leftAt === null || figures.has(id));
  const spreads = { deck: hoursText(verdict.deckSpreadMs), night: hoursText(verdict.nightSpreadMs) };
  return {
    heading: t('print.crew'),
    zone: clockLine(record.voyage.timeZone, now, now),
    columns: [
      t('crew.name'),
      t('crew.role'),
      t('schedule.fairness.deck'),
      t('schedule.fairness.night'),
      t('schedule.fairness.rest'),
      t('print.galleyDays'),
      ...(withBosun ? [t('print.bosunDays')] : []),
    ],
    rows: listed.map(({ id, emoji, label, role, leftAt }) => {
      const {
        stoodMs = 0,
        plannedMs = 0,
        nightMs = 0,
        shortestRestMs = null,
        galleyDays = 0,
        bosunDays = 0,
      } = figures.get(id) ?? {};
      return [
        `${emoji} ${label}`,
        leftAt === null ? t(`crew.roles.${role}`) : t('schedule.fairness.left'),
        hoursText(stoodMs + plannedMs),
        hoursText(nightMs),
        shortestRestMs === null ? NONE : hoursText(shortestRestMs),
        String(galleyDays),
        ...(withBosun ? [String(bosunDays)] : []),
      ];
    }),
    note: `${t(`schedule.fairness.${verdict.code}`, spreads)} ${t('schedule.fairness.note')}`,
  };
}

function posterDay({ voyage, crew }: VoyageRecord, { date, duties, slots }: AgendaDay): PosterDay {
  const duty = (key: 'galley' | 'bosun', id?: string | null) =>
    id && t(`print.${key}`, { name: namesText(crew, [id]) });
  return {
    date: dateText(date),
    duties: factsText(duty('galley', duties?.galleyMemberId), duty('bosun', duties?.bosunMemberId)),
    watches: slots.map((slot) => ({
      span: spanText(slot, voyage.timeZone),
      names: membersOf(crew, slot.memberIds).map(({ label }) => label),
    })),
  };
}

/** The crew list and the agenda. A sheet on the bulkhead is for everyone, so its times are on the ship's clock. */
export function posterOf(record: VoyageRecord, now: number): Poster {
  const { name, vessel, startAt, timeZone } = record.voyage;
  const day = (at: number) => dateText(dateIn(timeZone, at), 'date');
  const weeks = agendaWeeks(record);
  const midnight = (agendaDay: AgendaDay | undefined, hour: number) =>
    agendaDay ? instantIn(timeZone, agendaDay.date, hour) : now;
  return {
    language: language(),
    title: name,
    facts: factsText(vessel, `${day(startAt)} – ${day(record.plan.slots.at(-1)?.endAt ?? startAt)}`),
    printed: t('print.printed', { time: `${day(now)} ${clockText(now, timeZone)}` }),
    crew: crewTable(record, now),
    weeks: weeks.map((days, index) => ({
      heading: t('print.week', { number: index + 1, total: weeks.length }),
      zone: clockLine(timeZone, midnight(days[0], 0), midnight(days.at(-1), 24)),
      days: days.map((each) => posterDay(record, each)),
    })),
  };
}

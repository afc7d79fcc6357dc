import type { RestAdvice } from '../lib/schedule/restAdvice';
import type { Explanation } from '../lib/schedule/whyMe';
import { daysBetween } from '../lib/scheduleView/grid';
import type { Galley } from '../lib/scheduleView/timeline';
import type { IsoDate } from '../lib/time/zone';
import type { CrewMember } from '../lib/voyage/voyage';
import { factsText, namesText } from './listWords';
import { hoursText } from './scheduleWords';
import { dateText, momentText } from './timeWords';
import { t } from './translate';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "Today · Tue 1 Jun". */
export function dayTitleText(date: IsoDate, today: IsoDate): string {
  const near = NEAR_DAYS[daysBetween(today, date) + 1];
  return factsText(near && t(`schedule.list.${near}`), dateText(date));
}

export const daysText = (count: number): string => t('schedule.fairness.days', { count });

/** A shortest rest, which takes two watches to have. */
export const restText = (ms: number | null): string => (ms === null ? '–' : hoursText(ms));

export function galleyText(galley: Galley, crew: readonly CrewMember[]): string {
  return t(`schedule.list.${galley.code}`, 'memberId' in galley ? { name: namesText(crew, [galley.memberId]) } : {});
}

/** The figures behind a reason: "Group 2 · 9 h on deck before, 3 h at night · 9 h of rest". */
export function standingText({ group, deckMs, nightMs, restMs }: Explanation): string {
  const groupText = group !== null && t('schedule.why.group', { group });
  if (restMs === null) return factsText(groupText, t('schedule.why.first'));
  return factsText(
    groupText,
    t('schedule.why.before', { deck: hoursText(deckMs), night: hoursText(nightMs) }),
    restMs === 0 ? t('schedule.why.noRest') : t('schedule.why.rest', { rest: hoursText(restMs) }),
  );
}

export function adviceText(advice: RestAdvice, crew: readonly CrewMember[], timeZone: string): string {
  return t(`schedule.rest.${advice.code}`, {
    name: namesText(crew, [advice.memberId]),
    time: momentText(advice.startAt, timeZone),
    ...('restMs' in advice && { rest: hoursText(advice.restMs) }),
  });
}

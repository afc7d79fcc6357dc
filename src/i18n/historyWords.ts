import type { Change } from '../lib/schedule/change';
import type { HistoryEntry, VoyageRecord } from '../lib/schedule/plan';
import { dateIn, type IsoDate } from '../lib/time/zone';
import { membersOf } from '../lib/voyage/names';
import type { CrewMember } from '../lib/voyage/voyage';
import { listText } from './listWords';
import { fewText, fieldText, nearDayText, nearMomentText } from './scheduleWords';
import { clockText, zoneText } from './timeWords';
import { t } from './translate';

const MOST_JOINERS_NAMED = 5;

/** "Anna and Ben swapped Tuesday 02:00 and 05:00". Weekdays are counted from the entry's own day. */
export function changeText({ at, change }: HistoryEntry, crew: readonly CrewMember[], timeZone: string): string {
  const labels = (ids: string[]) => membersOf(crew, ids).map(({ label }) => label);
  const who = (...ids: string[]) => labels(ids).join(' & ');
  const day = (date: IsoDate) => nearDayText(date, dateIn(timeZone, at));
  const moment = (time: number) => nearMomentText(time, at, timeZone);

  function describe(what: Change): string {
    switch (what.kind) {
      case 'configured':
        return t('schedule.history.configured', { fields: listText(what.fields.map(fieldText)) });
      case 'clockMoved':
        return t('schedule.history.clockMoved', { from: zoneText(what.from, at), to: zoneText(what.to, at) });
      case 'nightsShared':
        return t(what.on ? 'schedule.history.nightsOn' : 'schedule.history.nightsOff');
      case 'joined': {
        const names = fewText(labels(what.memberIds), MOST_JOINERS_NAMED, String);
        return t('schedule.history.joined', { names, count: what.memberIds.length });
      }
      case 'memberEdited': {
        const fields = listText(what.fields.map(fieldText));
        return t('schedule.history.memberEdited', { name: who(what.memberId), fields });
      }
      case 'left':
      case 'returned':
        return t(`schedule.history.${what.kind}`, { name: who(what.memberId) });
      case 'stoodDown': {
        const until = what.until === null ? t('schedule.history.furtherNotice') : moment(what.until);
        return t(`schedule.history.${what.relieved ? 'relieved' : 'stoodDown'}`, { name: who(what.memberId), until });
      }
      case 'swapped': {
        const { first, second } = what;
        const sameDay = dateIn(timeZone, first.startAt) === dateIn(timeZone, second.startAt);
        return t('schedule.history.swapped', {
          first: who(...first.memberIds),
          second: who(...second.memberIds),
          firstAt: moment(first.startAt),
          secondAt: sameDay ? clockText(second.startAt, timeZone) : moment(second.startAt),
        });
      }
      case 'assigned':
        return t('schedule.history.assigned', { in: who(what.inId), out: who(what.outId), time: moment(what.slotAt) });
      case 'galleyTraded':
        return t('schedule.history.galleyTraded', {
          first: who(what.first.memberId),
          second: who(what.second.memberId),
          firstAt: day(what.first.date),
          secondAt: day(what.second.date),
        });
      case 'undone':
        return t('schedule.history.undone', { change: describe(what.change) });
      default:
        return t(`schedule.history.${what.kind}`);
    }
  }
  return describe(change);
}

export const newestChangeText = ({ crew, plan }: VoyageRecord, timeZone: string): string =>
  changeText(plan.history.at(-1)!, crew, timeZone);

import type { Standing } from '../lib/backup/standing';
import { dateIn } from '../lib/time/zone';
import { clockText, dateText } from './timeWords';
import { t } from './translate';

/** With the year, since a backup may be many seasons old. */
export const backupTimeText = (at: number, timeZone: string) =>
  `${dateText(dateIn(timeZone, at), 'date')} ${clockText(at, timeZone)}`;

export const lastBackupText = (at: number | null, timeZone: string) =>
  at === null ? t('backup.never') : t('backup.last', { time: backupTimeText(at, timeZone) });

/** What the user has to see to, if anything. */
export function standingProblemText({ state, failure }: Standing): string | undefined {
  if (state === 'kept') return t('backup.problem.kept');
  return state === 'failed' && failure ? t(`backup.problem.${failure}`) : undefined;
}

/** Why a list, a download or a deletion did not work. */
export const requestProblemText = (problem: string) =>
  t(`backup.restore.${problem === 'refused' || problem === 'notFound' ? problem : 'unreachable'}`);

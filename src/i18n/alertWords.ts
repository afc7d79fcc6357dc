import type { WantedAlert } from '../lib/alerts/wantedAlerts';
import type { CrewMember } from '../lib/voyage/voyage';
import { namesText } from './listWords';
import { clockText, spanText } from './timeWords';
import { t } from './translate';

const titles = { on: 'watch.alert.myWatch', off: 'watch.alert.myRest' } as const;

export function alertText({ slot, previous, mine, last }: WantedAlert, crew: CrewMember[], timeZone: string) {
  const names = namesText(crew, slot.memberIds);
  const leaving = previous?.memberIds.filter((id) => !slot.memberIds.includes(id)) ?? [];
  const sentences = [
    t('watch.alert.on', { names, span: spanText(slot, timeZone) }),
    leaving.length > 0 && t('watch.alert.off', { names: namesText(crew, leaving) }),
    last && t('watch.alert.openApp'),
  ];
  return {
    title: t(mine ? titles[mine] : 'watch.alert.change', { names, time: clockText(slot.startAt, timeZone) }),
    body: sentences.filter(Boolean).join(' '),
  };
}

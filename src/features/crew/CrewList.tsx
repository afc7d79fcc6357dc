import { useNow } from '../../hooks/useNow';
import { useVoyage } from '../../hooks/useVoyage';
import { factsText } from '../../i18n/listWords';
import { t } from '../../i18n/translate';
import { absenceAt, idsOf } from '../../lib/schedule/eligibility';
import { MINUTE_MS } from '../../lib/time/spans';
import { membersOf, type NamedMember } from '../../lib/voyage/names';
import { aboard } from '../../lib/voyage/voyage';
import { Banner } from '../../ui/Banner';
import { Caption } from '../../ui/Caption';
import { CardList } from '../../ui/CardList';
import { CrewRow } from './CrewRow';

export function CrewList() {
  const record = useVoyage();
  const now = useNow(MINUTE_MS, record);
  const { voyage, crew } = record;
  const members = membersOf(crew, idsOf(aboard(crew)));
  const hasSkipper = members.some(({ role }) => role === 'skipper');

  const noteOn = ({ id, role }: NamedMember) =>
    factsText(
      t(`crew.roles.${role}`),
      voyage.skipperMode && role === 'skipper' && t('crew.offRotas'),
      absenceAt(record, id, now) && t('crew.stoodDown'),
    );

  return (
    <CardList
      data={members}
      renderItem={({ item }) => <CrewRow voyage={voyage} member={item} note={noteOn(item)} />}
      ListHeaderComponent={
        voyage.skipperMode && !hasSkipper ? <Banner tone="caution" text={t('crew.noSkipper')} /> : undefined
      }
      ListFooterComponent={<Caption>{t('crew.meHint')}</Caption>}
    />
  );
}

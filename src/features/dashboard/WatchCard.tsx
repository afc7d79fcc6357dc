import { StyleSheet } from 'react-native';

import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useVoyage } from '../../hooks/useVoyage';
import { spanText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { lengthMs } from '../../lib/schedule/lookup';
import type { WatchSlot } from '../../lib/schedule/plan';
import { membersOf } from '../../lib/voyage/names';
import { Bar } from '../../ui/Bar';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';
import { MemberLine } from '../crew/MemberLine';

export function WatchCard({ slot, now }: { slot: WatchSlot; now: number }) {
  const { voyage, crew } = useVoyage();
  const timeZone = usePhoneZone();
  const onDeck = slot.startAt <= now;
  return (
    <Card edge={onDeck ? 'good' : 'outline'} testID={onDeck ? 'current-watch' : 'next-watch'}>
      <Row wrap style={styles.heading}>
        <Txt face="overline" color={onDeck ? 'good' : 'quiet'}>
          {t(onDeck ? 'watch.onWatch' : 'watch.next')}
        </Txt>
        <Txt face="figures">{spanText(slot, timeZone)}</Txt>
      </Row>
      {membersOf(crew, slot.memberIds).map((member) => (
        <MemberLine
          key={member.id}
          member={member}
          large={onDeck}
          note={member.id === voyage.meMemberId ? t('watch.you') : undefined}
        />
      ))}
      {onDeck && <Bar parts={[{ share: (now - slot.startAt) / lengthMs(slot), color: 'good' }]} />}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });

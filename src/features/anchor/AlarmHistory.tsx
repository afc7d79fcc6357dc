import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { factsText } from '../../i18n/listWords';
import { momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { Caption } from '../../ui/Caption';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Txt } from '../../ui/Txt';
import { ALARM_ICONS } from './alarmIcons';
import { useLength } from './useAnchorage';

const SHOWN = 10;

export function AlarmHistory() {
  const entries = useStore(useApp().anchor.state, ({ history }) => history);
  const zone = usePhoneZone();
  const length = useLength();
  if (entries.length === 0) return null;
  return (
    <Section title={t('anchor.history.title')}>
      <Card>
        {entries
          .slice(-SHOWN)
          .reverse()
          .map(({ at, kind, distanceM }) => (
            <Row key={`${kind}${at}`} gap="md">
              <Icon name={ALARM_ICONS[kind]} color="danger" />
              <Column gap="none" grow>
                <Txt face="strong">{t(`anchor.alarm.${kind}.title`)}</Txt>
                <Caption>{factsText(momentText(at, zone), distanceM !== null && length(distanceM).text)}</Caption>
              </Column>
            </Row>
          ))}
      </Card>
    </Section>
  );
}

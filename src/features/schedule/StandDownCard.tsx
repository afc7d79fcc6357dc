import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useVoyage } from '../../hooks/useVoyage';
import { newestChangeText } from '../../i18n/historyWords';
import { momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { absenceAt } from '../../lib/schedule/eligibility';
import { standDownOrder } from '../../lib/scheduleView/choices';
import { MINUTE_MS } from '../../lib/time/spans';
import { membersOf, type NamedMember } from '../../lib/voyage/names';
import { space } from '../../theme/metrics';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { presentSheet } from '../../ui/sheets';
import { MemberLine } from '../crew/MemberLine';
import { MemberChip } from './MemberChip';
import { StandDownSheet } from './StandDownSheet';
import { useScheduleEdit } from './useScheduleEdit';

/** More names than this scroll sideways in one row. */
const MOST_WRAPPED = 8;

/** Every name is one tap away, and the second tap says for how long. */
export function StandDownCard() {
  const record = useVoyage();
  const { voyage, crew, plan } = record;
  const timeZone = usePhoneZone();
  const now = useNow(MINUTE_MS, record);
  const change = useScheduleEdit();
  const fit = membersOf(crew, standDownOrder(record, now));
  const absences = plan.absences.filter((absence) => absence === absenceAt(record, absence.memberId, now));

  const chip = (member: NamedMember) => (
    <MemberChip
      key={member.id}
      label={member.label}
      aria-label={t('schedule.standDown.named', { name: member.label })}
      lead={<Avatar member={member} size={26} />}
      onPress={() => presentSheet((close) => <StandDownSheet record={record} member={member} onDone={close} />)}
    />
  );

  return (
    <Section title={t('schedule.standDown.title')} note={t('schedule.standDown.hint')}>
      {fit.length <= MOST_WRAPPED ? (
        <Row wrap>{fit.map(chip)}</Row>
      ) : (
        <List
          horizontal
          data={fit}
          initialNumToRender={MOST_WRAPPED / 2}
          windowSize={3}
          contentContainerStyle={styles.chips}
          renderItem={({ item }) => chip(item)}
        />
      )}
      {absences.map(({ memberId, until }) => {
        const [member] = membersOf(crew, [memberId]);
        const note =
          until === null
            ? t('schedule.standDown.untilNotice')
            : t('schedule.standDown.until', { time: momentText(until, timeZone) });
        return (
          <Card key={memberId} edge="caution" fill="cautionFill" style={styles.absent} testID="stood-down">
            <Column style={styles.who}>
              <MemberLine member={member!} note={note} />
            </Column>
            <Button
              look="secondary"
              label={t('schedule.standDown.back')}
              onPress={() => change(voyage.id, { kind: 'return', id: memberId }, newestChangeText)}
            />
          </Card>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm },
  absent: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, padding: space.md },
  who: { flexGrow: 1, flexBasis: 160 },
});

import { StyleSheet } from 'react-native';

import { useRoutes } from '../../hooks/routes';
import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { factsText } from '../../i18n/listWords';
import { dateText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { dateIn } from '../../lib/time/zone';
import type { VoyageSummary } from '../../lib/voyage/summary';
import { space } from '../../theme/metrics';
import { askYesNo } from '../../ui/ask';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Pill } from '../../ui/Pill';
import { Touchable } from '../../ui/Touchable';
import { Txt } from '../../ui/Txt';

const pills = {
  draft: { tone: 'info', icon: 'edit-calendar' },
  active: { tone: 'good', icon: 'sailing' },
  notJoined: { tone: 'caution', icon: 'notifications-off' },
  finished: { tone: 'quiet', icon: 'flag' },
} as const;

export function VoyageCard({ summary, active }: { summary: VoyageSummary; active: boolean }) {
  const { voyages } = useApp();
  const routes = useRoutes();
  const timeZone = usePhoneZone();
  const { id, name, vessel, startAt, crewCount } = summary;
  const status = summary.status === 'active' && !active ? 'notJoined' : summary.status;
  const endAt = summary.endedAt ?? summary.endAt;
  const day = (at: number) => dateText(dateIn(timeZone, at), 'date');
  const dates = endAt === null ? t('voyage.from', { date: day(startAt) }) : `${day(startAt)} – ${day(endAt)}`;

  async function remove() {
    const text = t(active ? 'voyage.deleteActiveHint' : 'voyage.deleteHint');
    if (await askYesNo({ title: t('voyage.deleteTitle', { name }), text, yes: t('common.delete'), danger: true })) {
      await voyages.remove(id);
    }
  }

  return (
    <Card edge={active ? 'good' : 'outline'} style={styles.card}>
      <Touchable holds onPress={() => routes.navigate('Voyage', { voyageId: id })} style={styles.opener}>
        <Row wrap style={styles.top}>
          <Txt face="heading">{name}</Txt>
          <Pill label={t(`voyage.status.${status}`)} {...pills[status]} />
        </Row>
        <Txt color="quiet">{factsText(vessel, dates, t('voyage.crewCount', { count: crewCount }))}</Txt>
      </Touchable>
      <IconButton icon="delete-outline" color="quiet" label={t('voyage.deleteNamed', { name })} onPress={remove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: space.xs },
  opener: { flex: 1, gap: space.xs, padding: space.lg, paddingRight: space.xs },
  top: { justifyContent: 'space-between' },
});

import { usePhoneZone } from '../../hooks/usePhoneZone';
import { lastBackupText, standingProblemText } from '../../i18n/backupWords';
import { t } from '../../i18n/translate';
import { Caption } from '../../ui/Caption';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Pill } from '../../ui/Pill';
import { Txt } from '../../ui/Txt';
import { ListSheet } from './ListSheet';
import { useStandings } from './useStandings';

/** The most urgent first. */
const looks = {
  failed: { tone: 'danger', icon: 'error' },
  kept: { tone: 'danger', icon: 'pause' },
  pending: { tone: 'caution', icon: 'cloud-queue' },
  removed: { tone: 'quiet', icon: 'cloud-off' },
  saved: { tone: 'good', icon: 'cloud-done' },
} as const;
const URGENCY = Object.keys(looks);

export function StandingsSheet() {
  const timeZone = usePhoneZone();
  const voyages = useStandings().sort((a, b) => URGENCY.indexOf(a.standing.state) - URGENCY.indexOf(b.standing.state));
  return (
    <ListSheet
      title={t('backup.voyages')}
      items={voyages}
      card={({ name, standing }) => {
        const problem = standingProblemText(standing);
        return (
          <Card>
            <Row wrap>
              <Txt face="strong">{name}</Txt>
              <Pill label={t(`backup.state.${standing.state}`)} {...looks[standing.state]} />
            </Row>
            <Caption>{lastBackupText(standing.savedAt, timeZone)}</Caption>
            {problem && <Txt>{problem}</Txt>}
          </Card>
        );
      }}
    />
  );
}

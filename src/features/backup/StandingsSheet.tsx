import { usePhoneZone } from '../../hooks/usePhoneZone';
import { lastBackupText, standingProblemText } from '../../i18n/backupWords';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Pill } from '../../ui/Pill';
import { Txt } from '../../ui/Txt';
import { ListSheet } from './ListSheet';
import { useStandings } from './useStandings';

const looks = {
  saved: { tone: 'good', icon: 'cloud-done' },
  pending: { tone: 'caution', icon: 'cloud-queue' },
  failed: { tone: 'danger', icon: 'error' },
  kept: { tone: 'danger', icon: 'pause' },
  removed: { tone: 'quiet', icon: 'cloud-off' },
} as const;

export function StandingsSheet() {
  const timeZone = usePhoneZone();
  return (
    <ListSheet
      title={t('backup.voyages')}
      items={useStandings()}
      card={({ name, standing }) => {
        const problem = standingProblemText(standing);
        return (
          <Card>
            <Row wrap>
              <Txt face="strong">{name}</Txt>
              <Pill label={t(`backup.state.${standing.state}`)} {...looks[standing.state]} />
            </Row>
            <Txt face="caption" color="quiet">
              {lastBackupText(standing.savedAt, timeZone)}
            </Txt>
            {problem && <Txt>{problem}</Txt>}
          </Card>
        );
      }}
    />
  );
}

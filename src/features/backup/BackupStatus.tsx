import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { usePreference } from '../../hooks/usePreference';
import { lastBackupText, standingProblemText } from '../../i18n/backupWords';
import { t } from '../../i18n/translate';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { MenuRow } from '../../ui/MenuRow';
import { presentSheet } from '../../ui/sheets';
import { StandingsSheet } from './StandingsSheet';
import { useStandings } from './useStandings';

export function BackupStatus() {
  const { backup } = useApp();
  const voyages = useStandings();
  const last = lastBackupText(usePreference('lastBackupAt'), usePhoneZone());
  if (voyages.length === 0) return <Banner tone="quiet" text={t('backup.noVoyages')} />;

  const saved = voyages.filter(({ standing }) => standing.state === 'saved').length;
  const problem = voyages.map(({ standing }) => standingProblemText(standing)).find(Boolean);
  return (
    <>
      {problem && <Banner tone="danger" text={problem} />}
      <Button look="secondary" icon="backup" label={t('backup.now')} onPress={backup.backUpNow} />
      <MenuRow
        icon={saved === voyages.length ? 'cloud-done' : 'cloud-queue'}
        label={t('backup.tally', { saved, all: voyages.length })}
        hint={last}
        onPress={() => presentSheet(() => <StandingsSheet />)}
      />
    </>
  );
}

import { BackupSection } from '../features/backup/BackupSection';
import { TrackingSetting } from '../features/logbook/TrackingSetting';
import { usePro } from '../features/paywall/usePro';
import { AlertSettings } from '../features/settings/AlertSettings';
import { DisplaySettings } from '../features/settings/DisplaySettings';
import { SetAsideRow } from '../features/settings/SetAsideRow';
import { BrowserNote } from '../features/status/BrowserNote';
import type { RouteProps } from '../hooks/routes';
import { t } from '../i18n/translate';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Page } from '../ui/Page';
import { Panes } from '../ui/Panes';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const { pro, unlock } = usePro();
  return (
    <Page title={t('settings.title')} onBack={navigation.goBack}>
      <Panes
        first={
          <>
            <AlertSettings />
            <DisplaySettings />
          </>
        }
        second={
          <>
            <TrackingSetting />
            <BackupSection />
            {pro ? (
              <Banner tone="good" text={t('settings.pro.unlocked')} />
            ) : (
              <Card>
                <MenuRow
                  icon="workspace-premium"
                  label={t('settings.pro.title')}
                  hint={t('settings.pro.pitch')}
                  onPress={unlock}
                />
              </Card>
            )}
            <SetAsideRow />
            <BrowserNote />
          </>
        }
      />
    </Page>
  );
}

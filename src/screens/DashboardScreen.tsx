import { AnchorBadge } from '../features/anchor/AnchorBadge';
import { AfterArrival } from '../features/dashboard/AfterArrival';
import { BeforeDeparture } from '../features/dashboard/BeforeDeparture';
import { Overdue } from '../features/dashboard/Overdue';
import { VoyageMenu } from '../features/dashboard/VoyageMenu';
import { WatchNow } from '../features/dashboard/WatchNow';
import { LoggingFault, LoggingStatus } from '../features/logbook/LoggingStatus';
import { ScheduleNotices } from '../features/schedule/ScheduleNotices';
import { StandDownCard } from '../features/schedule/StandDownCard';
import { AlertBanner } from '../features/status/AlertBanner';
import { PauseBanner } from '../features/status/AlertPause';
import { JoinNowBanner } from '../features/transfer/JoinNowBanner';
import { VoyagePage } from '../features/voyages/VoyagePage';
import { WholeVoyage } from '../features/voyages/WholeVoyage';
import { StormNotice } from '../features/weather/StormNotice';
import { WeatherSummary } from '../features/weather/WeatherSummary';
import { useRoutes } from '../hooks/routes';
import { usePreference } from '../hooks/usePreference';
import { useScreenAwake } from '../hooks/useScreenAwake';
import { useActiveVoyageId, useVoyage } from '../hooks/useVoyage';
import { factsText } from '../i18n/listWords';
import { t } from '../i18n/translate';
import { IconButton } from '../ui/IconButton';
import { Panes } from '../ui/Panes';

export function DashboardScreen() {
  const { id, name, vessel, status } = useVoyage().voyage;
  const routes = useRoutes();
  const followed = useActiveVoyageId() === id;
  const pause = usePreference('alertsPause');
  useScreenAwake(usePreference('keepScreenOn') && status === 'active');

  const notices = (
    <>
      {status === 'active' && <Overdue />}
      <ScheduleNotices />
    </>
  );
  return (
    <VoyagePage
      title={name}
      subtitle={factsText(t(`voyage.status.${status}`), vessel)}
      stage={`${status} ${pause?.until}`}
      actions={<IconButton icon="settings" label={t('settings.title')} onPress={() => routes.navigate('Settings')} />}
    >
      {followed && <AlertBanner />}
      {status === 'active' && !followed && <JoinNowBanner />}
      {followed && <PauseBanner />}
      <AnchorBadge />
      {status !== 'finished' && <StormNotice />}
      {followed && <LoggingFault />}
      <Panes
        first={
          <>
            {status === 'draft' && <BeforeDeparture />}
            {status === 'finished' ? <AfterArrival /> : <WatchNow notices={notices} />}
          </>
        }
        second={
          <>
            {status !== 'finished' && <WeatherSummary />}
            {followed && <LoggingStatus unlessAtFault />}
            {status === 'active' && <StandDownCard />}
            <WholeVoyage>
              <VoyageMenu />
            </WholeVoyage>
          </>
        }
      />
    </VoyagePage>
  );
}

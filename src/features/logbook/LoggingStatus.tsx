import { useRoutes } from '../../hooks/routes';
import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { factsText } from '../../i18n/listWords';
import { provenanceText } from '../../i18n/logbookWords';
import { durationText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { positionOf } from '../../lib/log/bestFix';
import { MINUTE_MS } from '../../lib/time/spans';
import { Banner } from '../../ui/Banner';
import { Notice } from '../../ui/Notice';
import { useLoggingHealth } from './useLoggingHealth';

function lastFixText(ageMs: number | null): string {
  if (ageMs === null) return t('logbook.status.noFix');
  return ageMs < MINUTE_MS ? t('logbook.status.lastFixNow') : t('logbook.status.lastFix', { age: durationText(ageMs) });
}

/** One row for the top of the dashboard, while positions are being lost. The logbook has the button that mends it. */
export function LoggingFault() {
  const routes = useRoutes();
  const logging = useLoggingHealth();
  if (!logging?.atFault) return null;
  return (
    <Notice
      tone="caution"
      icon="gps-off"
      label={t(`logbook.status.${logging.health}`)}
      hint={t('logbook.status.faultHint')}
      onPress={() => routes.navigate('Logbook')}
    />
  );
}

/** Whether the active voyage is logged with the phone locked, and the one button that mends it if not. */
export function LoggingStatus({ unlessAtFault }: { unlessAtFault?: boolean }) {
  const { tracking, settings, services } = useApp();
  const lengthUnit = usePreference('lengthUnit');
  const logging = useLoggingHealth();
  if (!logging || (unlessAtFault && logging.atFault)) return null;

  const { health, atFault, access, lastFix, now } = logging;
  const title = t(`logbook.status.${health}`);
  const age = factsText(
    lastFixText(lastFix && now - lastFix.at),
    lastFix && provenanceText(positionOf(lastFix), lengthUnit),
  );
  if (health === 'working' || health === 'browser') {
    return <Banner tone={lastFix ? 'good' : 'info'} icon="gps-fixed" title={title} text={age} />;
  }

  const text = `${t(`logbook.status.${health}Text`)} ${age}.`;
  // A page cannot open the browser's settings, so a button would do nothing.
  if (!services.locator.worksLocked && access.foreground === 'refused') {
    return <Banner tone="caution" title={title} text={`${text} ${t('logbook.status.notAllowedBrowser')}`} />;
  }
  const mend = {
    switchedOff: () => tracking.allow('foreground'),
    notAllowed: () => tracking.allow('foreground'),
    approximate: () => tracking.allow('precise'),
    whileInUse: () => tracking.allow('always'),
    foregroundOnly: () => settings.patch({ backgroundTracking: true }),
    failed: tracking.restart,
    silent: tracking.restart,
  }[health];
  return (
    <Banner
      tone={atFault ? 'caution' : 'info'}
      title={title}
      text={text}
      actions={[{ label: t(`logbook.status.${health}Action`), onPress: mend }]}
    />
  );
}

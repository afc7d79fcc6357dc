import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { usePreference } from '../../hooks/usePreference';
import { useVoyage } from '../../hooks/useVoyage';
import { factsText } from '../../i18n/listWords';
import { provenanceText } from '../../i18n/logbookWords';
import { durationText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { positionOf } from '../../lib/log/bestFix';
import { loggingHealth } from '../../lib/log/health';
import { MINUTE_MS } from '../../lib/time/spans';
import { Banner } from '../../ui/Banner';

function lastFixText(ageMs: number | null): string {
  if (ageMs === null) return t('logbook.status.noFix');
  return ageMs < MINUTE_MS ? t('logbook.status.lastFixNow') : t('logbook.status.lastFix', { age: durationText(ageMs) });
}

/** Whether the active voyage is logged with the phone locked, and the one button that mends it if not. */
export function LoggingStatus() {
  const { tracking, settings, services } = useApp();
  const { voyage } = useVoyage();
  const { access, task, lastFix } = useStore(tracking.state);
  const backgroundTracking = usePreference('backgroundTracking');
  const lengthUnit = usePreference('lengthUnit');
  const now = useNow(MINUTE_MS, lastFix);
  if (!access) return null;

  const { worksLocked } = services.locator;
  const silentMs = now - Math.max(lastFix?.at ?? 0, voyage.startedAt ?? 0);
  const health = loggingHealth({ access, backgroundTracking, taskFailed: task === 'failed', worksLocked, silentMs });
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
  if (!worksLocked && access.foreground === 'refused') {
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
      tone={health === 'whileInUse' || health === 'foregroundOnly' ? 'info' : 'caution'}
      title={title}
      text={text}
      actions={[{ label: t(`logbook.status.${health}Action`), onPress: mend }]}
    />
  );
}

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { usePreference } from '../../hooks/usePreference';
import { useActiveVoyageId } from '../../hooks/useVoyage';
import { clockText, momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { pausedUntil, pauseEnds } from '../../lib/alerts/pause';
import { ask } from '../../ui/ask';
import { Banner } from '../../ui/Banner';
import { MenuRow } from '../../ui/MenuRow';

function usePause() {
  const voyageId = useActiveVoyageId();
  return { voyageId, until: pausedUntil(usePreference('alertsPause'), voyageId, useNow()) };
}

/** Offers the active voyage a quiet night, or says that it has one. */
export function PauseRow() {
  const { settings, services } = useApp();
  const timeZone = usePhoneZone();
  const { voyageId, until } = usePause();
  if (!voyageId) return null;

  const choose = async () => {
    const chosen = await ask(
      { title: t('watch.pause.title'), text: t('watch.pause.text') },
      pauseEnds(timeZone, services.clock.now()).map((answer) => ({
        answer,
        label: t('watch.pause.until', { time: momentText(answer, timeZone) }),
        look: 'secondary',
      })),
    );
    if (chosen) await settings.patch({ alertsPause: { voyageId, until: chosen } });
  };
  const hint = until ? t('watch.pause.until', { time: momentText(until, timeZone) }) : t('watch.pause.hint');
  return <MenuRow icon="notifications-paused" label={t('watch.pause.title')} hint={hint} onPress={choose} />;
}

export function PauseBanner() {
  const { settings } = useApp();
  const timeZone = usePhoneZone();
  const { until } = usePause();
  if (!until) return null;
  return (
    <Banner
      tone="caution"
      icon="notifications-paused"
      title={t('watch.pause.paused', { time: clockText(until, timeZone) })}
      actions={[{ label: t('watch.pause.resume'), onPress: () => settings.patch({ alertsPause: null }) }]}
    />
  );
}

import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { briefText } from '../../i18n/anchorWords';
import { clockText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { lostAt, quietUntil } from '../../lib/anchor/decide';
import type { Standing } from '../../lib/anchor/standing';
import type { AnchorWatch } from '../../lib/anchor/watch';
import { Banner } from '../../ui/Banner';
import { useStanding } from './useStanding';

export function WatchStatus({ watch }: { watch: AnchorWatch }) {
  const { anchor } = useApp();
  const zone = usePhoneZone();
  const { now, standing, limited, tone } = useStanding(watch);
  const again = (at: number | null) => t('anchor.status.againText', { time: briefText((at ?? now) - now) });
  const texts: Record<Standing, () => string> = {
    dragging: () => again(quietUntil(watch)),
    lost: () => again(lostAt(watch)),
    waiting: () => t('anchor.status.waitingText'),
    doubtful: () => t('anchor.status.doubtfulText'),
    holding: () =>
      t(`anchor.status.${limited ? 'limitedText' : 'holdingText'}`, { time: clockText(watch.startedAt, zone) }),
  };
  const { blind } = watch;
  return (
    <>
      <Banner
        tone={tone}
        icon={standing === 'holding' ? 'anchor' : undefined}
        title={t(`anchor.status.${standing}`)}
        text={texts[standing]()}
      />
      {blind && (
        <Banner
          tone="info"
          icon="visibility-off"
          title={t('anchor.blind.title', { time: briefText(blind.to - blind.from) })}
          text={t('anchor.blind.text', { from: clockText(blind.from, zone), to: clockText(blind.to, zone) })}
          actions={[{ label: t('anchor.blind.ok'), onPress: anchor.acknowledgeBlind }]}
        />
      )}
    </>
  );
}

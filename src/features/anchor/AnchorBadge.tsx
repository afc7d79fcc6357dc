import { useRoutes } from '../../hooks/routes';
import { factsText } from '../../i18n/listWords';
import { t } from '../../i18n/translate';
import type { AnchorWatch } from '../../lib/anchor/watch';
import { metresBetween } from '../../lib/geo/position';
import type { Tone } from '../../theme/palettes';
import { Notice } from '../../ui/Notice';
import { useAnchorage, useLength, useWatch } from './useAnchorage';
import { useStanding } from './useStanding';

function Badge({ tone, hint }: { tone: Tone; hint: string }) {
  const routes = useRoutes();
  return (
    <Notice
      tone={tone}
      icon="anchor"
      label={t('anchor.title')}
      hint={hint}
      onPress={() => routes.navigate('AnchorWatch')}
    />
  );
}

function RunningBadge({ watch }: { watch: AnchorWatch }) {
  const length = useLength();
  const { standing, tone } = useStanding(watch);
  const boat = standing === 'lost' || standing === 'waiting' ? null : watch.evidence.latest;
  const where =
    boat &&
    t('anchor.figures.of', { distance: length(metresBetween(watch, boat)).text, radius: length(watch.radiusM).text });
  return <Badge tone={tone} hint={factsText(t(`anchor.status.${standing}`), where)} />;
}

/** It also shows an anchor that was dropped and never watched, which is easy to mistake for a running watch. */
export function AnchorBadge() {
  const watch = useWatch();
  const anchorage = useAnchorage();
  if (watch) return <RunningBadge watch={watch} />;
  return anchorage && <Badge tone="caution" hint={t('anchor.status.draft')} />;
}

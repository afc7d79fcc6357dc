import { StyleSheet } from 'react-native';

import { useRoutes } from '../../hooks/routes';
import { factsText } from '../../i18n/listWords';
import { t } from '../../i18n/translate';
import type { AnchorWatch } from '../../lib/anchor/watch';
import { metresBetween } from '../../lib/geo/position';
import { space } from '../../theme/metrics';
import { type Tone, tones } from '../../theme/palettes';
import { Card } from '../../ui/Card';
import { MenuRow } from '../../ui/MenuRow';
import { useAnchorage, useLength, useWatch } from './useAnchorage';
import { useStanding } from './useStanding';

function Badge({ tone, hint }: { tone: Tone; hint: string }) {
  const routes = useRoutes();
  const { ink, fill } = tones[tone];
  return (
    <Card edge={ink} fill={fill} style={styles.badge}>
      <MenuRow
        icon="anchor"
        color={ink}
        label={t('anchor.title')}
        hint={hint}
        onPress={() => routes.navigate('AnchorWatch')}
      />
    </Card>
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

const styles = StyleSheet.create({ badge: { paddingVertical: space.xs, paddingHorizontal: space.md } });

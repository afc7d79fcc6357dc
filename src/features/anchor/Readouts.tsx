import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { bearingText, briefText } from '../../i18n/anchorWords';
import { t } from '../../i18n/translate';
import { LOW_BATTERY_PERCENT } from '../../lib/anchor/decide';
import { STALE_AFTER_MS } from '../../lib/anchor/standing';
import { bearingDeg, type Fix, metresBetween } from '../../lib/geo/position';
import { SECOND_MS } from '../../lib/time/spans';
import { Column, Row } from '../../ui/Layout';
import { Pill } from '../../ui/Pill';
import { Tiles } from '../../ui/Tiles';
import { type Anchorage, useLength } from './useAnchorage';

const UNKNOWN = '–';

function FixAge({ boat }: { boat: Fix }) {
  const length = useLength();
  const ageMs = useNow(SECOND_MS, boat) - boat.at;
  const accuracy = boat.accuracyM === null ? '' : ` · ±${length(boat.accuracyM).text}`;
  const label = t('anchor.figures.fix', { age: briefText(ageMs) }) + accuracy;
  return ageMs > STALE_AFTER_MS ? (
    <Pill label={label} tone="caution" icon="gps-off" />
  ) : (
    <Pill label={label} icon="gps-fixed" />
  );
}

function Charge() {
  const battery = useStore(useApp().anchor.checks.state, (checks) => checks.battery);
  if (!battery || battery.percent === null) return null;
  const label = t('anchor.figures.battery', { percent: battery.percent });
  if (battery.charging) return <Pill label={label} icon="battery-charging-full" />;
  return battery.percent > LOW_BATTERY_PERCENT ? (
    <Pill label={label} icon="battery-std" />
  ) : (
    <Pill label={label} tone="danger" icon="battery-alert" />
  );
}

export function Readouts({ circle, boat, maxDriftM }: Anchorage & { maxDriftM?: number }) {
  const length = useLength();
  const distanceM = boat && metresBetween(boat, circle);
  const { unit } = length(0);
  const figures = [
    { label: t('anchor.figures.distance'), value: distanceM === null ? UNKNOWN : length(distanceM).value, unit },
    {
      label: t('anchor.figures.bearing'),
      // Right over the anchor, a bearing is only noise.
      value: boat && distanceM !== null && distanceM >= 1 ? bearingText(bearingDeg(boat, circle)) : UNKNOWN,
      unit: t('anchor.figures.true'),
    },
    ...(maxDriftM === undefined ? [] : [{ label: t('anchor.figures.greatest'), value: length(maxDriftM).value, unit }]),
  ];
  return (
    <Column gap="sm">
      <Tiles figures={figures} />
      <Row wrap style={styles.pills}>
        {boat ? <FixAge boat={boat} /> : <Pill label={t('anchor.figures.noFix')} tone="caution" icon="gps-off" />}
        <Charge />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ pills: { justifyContent: 'center' } });

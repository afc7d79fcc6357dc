import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/translate';
import { isOutside } from '../../lib/anchor/evidence';
import { RADIUS_M } from '../../lib/anchor/radius';
import type { Circle } from '../../lib/anchor/watch';
import { bearingDeg, displaced, type Fix, metresBetween, type Position } from '../../lib/geo/position';
import { useTextScale } from '../../theme/textMetrics';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { Radar } from './Radar';
import { useLengthField, useNumberField } from './useNumberField';

const FIELD_DP = 130;

/** The boat is where it lay when the sheet opened, so that the anchor does not swing with it. */
type Props = { circle: Circle; boat: Fix; onMove: (anchor: Position) => void };

export function MoveAnchorSheet({ circle, boat, onMove }: Props) {
  const bearing = useNumberField(bearingDeg(boat, circle), 360);
  const distance = useLengthField(metresBetween(boat, circle), RADIUS_M.most);
  const field = { flexGrow: 1, flexShrink: 1, flexBasis: FIELD_DP * useTextScale() };
  const moved = useMemo(
    () =>
      bearing.number === null || distance.number === null
        ? null
        : { ...circle, ...displaced(boat, bearing.number, distance.number) },
    [circle, boat, bearing.number, distance.number],
  );

  function pointAt(position: Position) {
    bearing.set(bearingDeg(boat, position));
    distance.set(metresBetween(boat, position));
  }

  return (
    <Sheet
      title={t('anchor.move.title')}
      subtitle={t('anchor.move.text')}
      footer={
        <>
          {moved && isOutside(moved, boat) && <Banner tone="caution" text={t('anchor.move.outside')} />}
          <Button label={t('anchor.move.apply')} disabled={!moved} onPress={() => moved && onMove(moved)} />
        </>
      }
    >
      <Row wrap gap="md" style={styles.fields}>
        <Column style={field}>
          <TextField label={t('anchor.move.bearing')} {...bearing.input} />
        </Column>
        <Column style={field}>
          <TextField label={t('anchor.move.distance', { unit: distance.unit })} {...distance.input} />
        </Column>
      </Row>
      <Radar circle={moved ?? circle} boat={boat} onPress={pointAt} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });

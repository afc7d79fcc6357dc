import { StyleSheet } from 'react-native';

import { corner, space } from '../theme/metrics';
import { Caption } from './Caption';
import { Card } from './Card';
import { Row } from './Layout';
import { Txt } from './Txt';

type Figure = { label: string; value: string; unit?: string };

/** Figures in a row of tiles, which wraps when the text is large. */
export function Tiles({ figures }: { figures: Figure[] }) {
  return (
    <Row wrap style={styles.row}>
      {figures.map(({ label, value, unit }) => (
        <Card key={label} style={styles.tile}>
          <Txt face="overline" color="quiet" center>
            {label}
          </Txt>
          <Txt face="readout" center>
            {value}
          </Txt>
          <Caption center>{unit}</Caption>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', gap: 0, padding: space.sm, borderRadius: corner.control },
});

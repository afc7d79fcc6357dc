import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { dayTitleText } from '../../../i18n/turnWords';
import type { IsoDate } from '../../../lib/time/zone';
import { space } from '../../../theme/metrics';
import { Caption } from '../../../ui/Caption';
import { Column, Row } from '../../../ui/Layout';
import { Section } from '../../../ui/Section';

type Props = { date: IsoDate; today: IsoDate; note?: string; first: boolean; children?: ReactNode };

export function DayHeading({ date, today, note, first, children }: Props) {
  return (
    <Column gap="none" style={!first && styles.apart}>
      <Row wrap style={styles.row}>
        <Column style={styles.title}>
          <Section title={dayTitleText(date, today)} />
        </Column>
        {children}
      </Row>
      <Caption style={styles.note}>{note}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.sm },
  row: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1, paddingVertical: space.sm },
  note: { marginTop: -space.xs, paddingBottom: space.sm },
});

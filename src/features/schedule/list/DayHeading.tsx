import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { dayTitleText } from '../../../i18n/turnWords';
import type { IsoDate } from '../../../lib/time/zone';
import { space } from '../../../theme/metrics';
import { Column, Row } from '../../../ui/Layout';
import { Section } from '../../../ui/Section';

type Props = { date: IsoDate; today: IsoDate; note?: string; first: boolean; children?: ReactNode };

export function DayHeading({ date, today, note, first, children }: Props) {
  return (
    <Row wrap style={[styles.row, !first && styles.apart]}>
      <Column style={styles.title}>
        <Section title={dayTitleText(date, today)} note={note} />
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
  apart: { marginTop: space.sm },

  title: { flexShrink: 1, paddingVertical: space.sm },
});

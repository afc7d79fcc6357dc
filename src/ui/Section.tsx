import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { Caption } from './Caption';
import { Column, Row } from './Layout';
import { Txt } from './Txt';

export function Section({ title, note, children }: { title: string; note?: string; children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Column>
      <Column gap="xs">
        <Row>
          <View style={[styles.bar, { backgroundColor: colors.accent }]} />
          <Txt face="heading" role="heading" aria-level={2}>
            {title}
          </Txt>
        </Row>
        <Caption>{note}</Caption>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { width: 4, height: 20, borderRadius: 2 } });

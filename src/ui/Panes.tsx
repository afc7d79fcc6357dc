import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { widthDp } from '../theme/metrics';
import { Column } from './Layout';

export const useIsWide = () => useWindowDimensions().width >= widthDp.wide;

/** Side by side on a wide screen, one below the other on a phone. */
export function Panes({ first, second }: { first: ReactNode; second: ReactNode }) {
  const wide = useIsWide();
  return (
    <Column gap="lg" style={wide && styles.beside}>
      <Column gap="lg" grow={wide}>
        {first}
      </Column>
      <Column gap="lg" grow={wide}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' } });

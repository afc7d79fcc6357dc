import { StyleSheet, View, type FlatListProps } from 'react-native';

import { space } from '../theme/metrics';
import { List } from './List';
import { useIsWide } from './Panes';

/** A long list of cards, two abreast on a wide screen. */
export function CardList<Item>({ renderItem, ...list }: FlatListProps<Item>) {
  const columns = useIsWide() ? 2 : 1;
  return (
    <List
      key={columns}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.pair : undefined}
      contentContainerStyle={styles.list}
      renderItem={(info) => <View style={columns > 1 && styles.half}>{renderItem?.(info)}</View>}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingBottom: space.lg },
  pair: { justifyContent: 'space-between' },
  half: { width: '49.3%' },
});

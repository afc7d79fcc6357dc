import { memo, useCallback } from 'react';
import { FlatList, type FlatListProps, type ListRenderItem, type ListRenderItemInfo } from 'react-native';

function Cell<Item>({ draw, ...info }: ListRenderItemInfo<Item> & { draw: ListRenderItem<Item> }) {
  return draw(info);
}
// In a browser FlatList draws all its rows again for each one that it adds.
const SteadyCell = memo(Cell) as typeof Cell;

/** A list that draws only the rows near the view, and few at a time, so that a tap never waits for it. */
export function List<Item>({ renderItem, ...list }: FlatListProps<Item> & { renderItem: ListRenderItem<Item> }) {
  const cell = useCallback<ListRenderItem<Item>>((info) => <SteadyCell draw={renderItem} {...info} />, [renderItem]);
  return <FlatList windowSize={5} maxToRenderPerBatch={2} renderItem={cell} {...list} />;
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/metrics';
import { List } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';

type Props<Item> = {
  title: string;
  items: Item[];
  card: (item: Item) => ReactElement;
  /** These two scroll with the cards, which leaves room for them when the text is large. */
  above?: ReactElement;
  below?: ReactElement;
  footer?: ReactNode;
};

export function ListSheet<Item extends { id: string }>({ title, items, card, above, below, footer }: Props<Item>) {
  return (
    <Sheet title={title} footer={footer} scroll={false}>
      <List
        tabIndex={0}
        data={items}
        renderItem={({ item }) => card(item)}
        ListHeaderComponent={above}
        ListFooterComponent={below}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
});

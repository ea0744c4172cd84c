import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Space } from '../../theme';
import type { Query } from '../feedback/Loaded';
import { ListCell } from './ListCell';
import { usePageScroll } from './use-page-scroll';

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** For lists that mix headings and rows. A view is reused only for an item of its own kind. */
  kindOf?: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  refreshes: Query[];
  header?: ReactElement;
  empty?: ReactElement;
  footer?: ReactElement;
  /** Under each item. */
  gap?: Space | 'none';
  ref?: Ref<FlashListRef<Item>>;
}

/** Draws only the rows in view, so a row must keep no state of its own. */
export function List<Item>({
  items,
  keyOf,
  kindOf,
  renderItem,
  refreshes,
  header,
  empty,
  footer,
  gap = 'sm',
  ref,
}: ListProps<Item>): ReactNode {
  return (
    <FlashList
      {...usePageScroll(refreshes)}
      ref={ref}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => (
        <View style={gap !== 'none' && { paddingBottom: space[gap] }}>{renderItem(item)}</View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      // By default the first screenful is laid out two rows at a time.
      overrideProps={{ initialDrawBatchSize: 6 }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
});

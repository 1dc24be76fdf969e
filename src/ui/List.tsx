import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useFocusedFieldInView } from './keyboard';
import { contentColumn, space } from './theme';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'onEndReached' | 'extraData'
> {
  data: readonly Item[];
  keyOf(item: Item): string;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderRow(item: Item, index: number): ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** No gutters or gaps, for rows that draw their own. */
  flush?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** Draws only the rows in view. Use it wherever the number of rows has no small limit. */
export function List<Item>({
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  flush,
  ...list
}: Props<Item>): ReactElement {
  const [atTop, setAtTop] = useState(true);
  const renderItem: ListRenderItem<Item> = useCallback(
    ({ item, index }) => <View style={!flush && styles.row}>{renderRow(item, index)}</View>,
    [flush, renderRow],
  );
  const block = (content: ReactNode): ReactElement | null =>
    content ? <View style={styles.block}>{content}</View> : null;
  return (
    <FlashList
      {...list}
      keyExtractor={keyOf}
      // At the top, where a new screen or filter starts, both margins are drawn below the view.
      drawDistance={atTop ? 100 : 250}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
      renderItem={renderItem}
      ListHeaderComponent={block(header)}
      ListFooterComponent={block(footer)}
      ListEmptyComponent={block(empty)}
      contentContainerStyle={flush ? undefined : styles.content}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top, or a new search's best match, lands above the view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

/** A scrolling column of cards or fields, with gutters. */
export function Scroll({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  return (
    <ScrollView
      {...useFocusedFieldInView()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.lg, paddingBottom: space.xs },
  row: { ...contentColumn, paddingHorizontal: space.lg, paddingBottom: space.md },
  block: { ...contentColumn, gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.md },
  page: { ...contentColumn, flexGrow: 1, gap: space.lg, padding: space.lg },
});

/** A list that draws only the rows near the screen. It is fastest when they are of one height. */

import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRecycledKeys } from '../../hooks/useRecycledKeys';
import { space } from '../../theme';
import { pageStyles } from './pageStyles';

interface LongListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  rowHeight?: number;
  /** The row that the list opens at. It needs `rowHeight`. */
  startAt?: number;
  /** Identifies the active search or filter. When it changes, the list scrolls to the top. */
  filterKey?: string;
  empty?: ReactElement;
  footer?: ReactElement;
}

export function LongList<Item>({
  items,
  keyOf,
  renderRow,
  rowHeight,
  startAt,
  filterKey,
  empty,
  footer,
}: LongListProps<Item>) {
  const length = rowHeight && rowHeight + space.snug;
  const list = useRef<FlatList<Item>>(null);
  const [initialIndex] = useState(startAt);
  const getKey = useRecycledKeys(items, keyOf, filterKey);
  const windowHeight = useWindowDimensions().height;
  // A new search or filter renders the rows in the viewport first, and the rest in the background.
  const isSettled = useDeferredValue(filterKey) === filterKey;
  const data = isSettled || !length ? items : items.slice(0, Math.floor(windowHeight / length));
  const previousFilterKey = useRef(filterKey);
  useEffect(() => {
    if (previousFilterKey.current !== filterKey)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    previousFilterKey.current = filterKey;
  }, [filterKey]);

  return (
    <FlatList
      ref={list}
      data={data}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      getItemLayout={
        length ? (_items, index) => ({ length, offset: length * index, index }) : undefined
      }
      initialScrollIndex={initialIndex}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      windowSize={3}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.column, pageStyles.scrolled]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.snug },
});

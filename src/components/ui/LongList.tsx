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
  /** Names the search or filter in force. When it changes, the list goes back to its top. */
  showing?: string;
  empty?: ReactElement;
  footer?: ReactElement;
}

export function LongList<Item>({
  items,
  keyOf,
  renderRow,
  rowHeight,
  startAt,
  showing,
  empty,
  footer,
}: LongListProps<Item>) {
  const length = rowHeight && rowHeight + space.snug;
  const list = useRef<FlatList<Item>>(null);
  const [openedAt] = useState(startAt);
  const getKey = useRecycledKeys(items, keyOf, showing);
  const windowHeight = useWindowDimensions().height;
  // A new search or filter renders the rows in the viewport first, and the rest in the background.
  const isSettled = useDeferredValue(showing) === showing;
  const data = isSettled || !length ? items : items.slice(0, Math.floor(windowHeight / length));
  const shown = useRef(showing);
  useEffect(() => {
    if (shown.current !== showing) list.current?.scrollToOffset({ offset: 0, animated: false });
    shown.current = showing;
  }, [showing]);

  return (
    <FlatList
      ref={list}
      data={data}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      getItemLayout={
        length ? (_items, index) => ({ length, offset: length * index, index }) : undefined
      }
      initialScrollIndex={openedAt}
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

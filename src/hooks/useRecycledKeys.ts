/** List keys that let a new search or filter reuse the mounted rows instead of replacing them. */

import { useState } from 'react';

// More than a list mounts when it is scrolled to its top.
const RECYCLED_ROW_COUNT = 40;

/**
 * The first rows are keyed by the index that they had when `resetKey` last changed. Until it changes
 * again each item keeps its key, so a live update never hands a pressed row to another item.
 */
export function useRecycledKeys<Item>(
  items: readonly Item[],
  getId: (item: Item) => string,
  resetKey: string | undefined,
): (item: Item) => string {
  const createSnapshot = () => ({ resetKey, ids: items.slice(0, RECYCLED_ROW_COUNT).map(getId) });
  const [snapshot, setSnapshot] = useState(createSnapshot);
  if (snapshot.resetKey !== resetKey) setSnapshot(createSnapshot());

  return (item) => {
    const index = snapshot.ids.indexOf(getId(item));
    return index === -1 ? getId(item) : `recycled-${index}`;
  };
}

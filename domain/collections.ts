/** Small collection helpers that Node 20 and Hermes both lack. */

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function where<Row>(table: ReadonlyMap<string, Row>, test: (row: Row) => boolean): Row[] {
  const rows: Row[] = [];
  table.forEach((row) => {
    if (test(row)) rows.push(row);
  });
  return rows;
}

export function keysOf<Shape extends object>(shape: Shape): (keyof Shape & string)[] {
  return Object.keys(shape) as (keyof Shape & string)[];
}

/** Whether `patch` holds a value that `row` does not. */
export function alters<Row extends object>(row: Row | undefined, patch: Partial<Row>): boolean {
  return !row || keysOf(patch).some((key) => row[key] !== patch[key]);
}

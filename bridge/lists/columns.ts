/** Matches a list's columns by header, never by position. */

import { groupBy } from '../../domain/collections';
import { headerKey, matchKnownHeader, type AssignedColumns, type ColumnUse } from './columnUses';

export interface Column {
  index: number;
  header: string;
  use: ColumnUse;
  /** On a sheet with one row a rider, the 2 of "Class Name 2" and "Class Plate 2". */
  slot?: string;
}

/** What several columns can share, with what goes between their cells. */
export const JOINED_BY: Partial<Record<ColumnUse, string>> = {
  sponsors: ', ',
  bikeBrand: ' ',
  notes: '; ',
};

const PER_CLASS: ColumnUse[] = ['className', 'number', 'transponderId', 'bikeBrand', 'frameNumber'];

export function matchColumns(headers: string[], assigned: AssignedColumns): Column[] {
  const chosen = new Map(
    Object.entries(assigned).map(([header, use]) => [headerKey(header), { use, rank: -1 }]),
  );
  const offers = headers.map((header, index) => {
    const key = headerKey(header);
    const { use = 'ignore', rank = 0 } = chosen.get(key) ?? matchKnownHeader(header) ?? {};
    return { index, header, use, rank, digits: /\d+/.exec(key)?.[0] };
  });

  const slots = offers.filter(({ use }) => use === 'className').map(({ digits }) => digits);
  const columns = offers
    .sort((a, b) => a.rank - b.rank)
    .map(({ rank: _rank, digits, ...column }): Column => {
      const perClass = PER_CLASS.includes(column.use) && slots.includes(digits);
      return { ...column, slot: perClass ? digits : undefined };
    });
  for (const [, ...rivals] of groupBy(columns, ({ use, slot }) => `${use} ${slot}`).values()) {
    for (const rival of rivals) if (!JOINED_BY[rival.use]) rival.use = 'ignore';
  }
  return columns.sort((a, b) => a.index - b.index);
}

/** What a list can't do without, and these columns lack. */
export function missingColumns(columns: Column[]): ('number' | 'name')[] {
  const has = (...uses: ColumnUse[]) => columns.some(({ use }) => uses.includes(use));
  return [
    ...(has('number') ? [] : ['number' as const]),
    ...(has('name', 'lastName') ? [] : ['name' as const]),
  ];
}

export type WrittenEntry = Partial<Record<ColumnUse, string>>;

/** A row's cells by use: once, or once for each class where a row holds several. */
export function writtenEntries(columns: Column[], cells: string[]): WrittenEntry[] {
  const bySlot = new Map<string | undefined, WrittenEntry>();
  for (const { index, use, slot } of columns) {
    if (use === 'ignore') continue;
    const written = bySlot.get(slot) ?? {};
    written[use] = [written[use], cells[index]].filter(Boolean).join(JOINED_BY[use]);
    bySlot.set(slot, written);
  }
  const shared = bySlot.get(undefined) ?? {};
  const filledIn = (own: WrittenEntry) => ({
    ...own,
    ...shared,
    ...Object.fromEntries(Object.entries(own).filter(([, cell]) => cell)),
  });
  const slots = [...bySlot.values()];
  const entered = slots.filter((own) => own.className);
  if (entered.length > 0) return entered.map((own) => (own === shared ? own : filledIn(own)));
  return [filledIn(slots.find((own) => own.number) ?? {})];
}

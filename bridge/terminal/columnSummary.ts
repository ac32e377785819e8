/** How an entry list's columns are mapped to fields, as the operator sees it. */

import type { Column } from '../lists/columns';
import { USE_LABELS } from '../lists/columnUses';
import { findSampleCell, type ListTable } from '../lists/readList';
import { quoted } from '../sheets/plainText';

export const COLUMN_SUMMARY_HEADERS = ['Column', 'Read as', 'Example'];

/** Omits columns that are both ignored and empty. `cells` match `COLUMN_SUMMARY_HEADERS`. */
export function summarizeColumns(table: ListTable): { column: Column; cells: string[] }[] {
  return table.columns.flatMap((column) => {
    const sample = findSampleCell(table, column);
    if (column.use === 'ignore' && !sample) return [];
    const example = sample ? quoted(sample) : '(empty)';
    return { column, cells: [column.header || '(no header)', USE_LABELS[column.use], example] };
  });
}

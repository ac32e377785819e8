/** Rows as a file that a spreadsheet opens with its accents right, and runs nothing in. */

import Papa from 'papaparse';
import { plainText } from './plainText';

export type CsvRows = (string | number | null | undefined)[][];

/** Without it Excel reads UTF-8 in the computer's own code page. */
export const BYTE_ORDER_MARK = Papa.BYTE_ORDER_MARK;

/** Each row is one line. */
export function csvText(rows: CsvRows): string {
  const cells = rows.map((row) => row.map((cell) => plainText(String(cell ?? ''))));
  return `${Papa.unparse(cells, { escapeFormulae: true })}\r\n`;
}

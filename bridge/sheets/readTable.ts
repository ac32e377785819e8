/** Splits a file's text into its header and the rows below, past any titles and blank rows. */

import Papa from 'papaparse';
import { BRIDGE_LIMITS } from '../limits';
import { plainText } from './plainText';
import { Unreadable } from './problems';

export interface SheetRow {
  row: number;
  cells: string[];
  strayQuote: boolean;
}

export interface Table {
  header: SheetRow;
  rows: SheetRow[];
  /** The text stops before its last row has as many cells as the others. */
  endsEarly: boolean;
}

const SEPARATORS = [',', ';', '\t'];
const BLANKS = [...SEPARATORS, ' ', '\n'];

/** Undoes the two ways of telling a spreadsheet that a cell is text: '+30 and ="007". */
function cellText(cell: string): string {
  return cell && plainText(cell).replace(/^'(?=[-=+@])|^="(.*)"$/, '$1');
}

function firstRows(text: string, delimiter: string, most: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let row = 0;
  // A quote opens a cell only straight after the separator, and people type a space there.
  const spacedQuote = new RegExp(`(^|${delimiter}) *("[^"]*"(?:"[^"]*"){0,99})`, 'gm');
  Papa.parse<string[]>(text.replace(spacedQuote, '$1$2'), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      row += 1;
      if (row > BRIDGE_LIMITS.rowsPerFile) {
        throw new Unreadable(`A file can have at most ${BRIDGE_LIMITS.rowsPerFile} rows.`);
      }
      if (data.findLastIndex(Boolean) >= BRIDGE_LIMITS.columnsPerFile) {
        throw new Unreadable(
          `A file can have at most ${BRIDGE_LIMITS.columnsPerFile} columns.`,
          row,
        );
      }
      const cells = data.slice(0, BRIDGE_LIMITS.columnsPerFile).map(cellText);
      if (cells.some(Boolean)) rows.push({ row, cells, strayQuote: errors.length > 0 });
      if (rows.length > most) parser.abort();
    },
  });
  return rows;
}

/** A spreadsheet may save a million rows of bare separators below the last real one. */
function withoutBlankEnd(text: string): string {
  let end = text.length;
  while (end > 0 && BLANKS.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, text.indexOf('\n', end) + 1 || undefined);
}

const widthOf = ({ cells }: SheetRow) => cells.filter(Boolean).length;

/** The separator is the one that gives a header. Failing that, the widest row stands in for one. */
function findHeader(text: string, isHeader: (cells: string[]) => boolean) {
  let widest: { header: SheetRow; separator: string } | undefined;
  for (const separator of SEPARATORS) {
    for (const header of firstRows(text, separator, BRIDGE_LIMITS.rowsAboveHeader)) {
      if (isHeader(header.cells)) return { header, separator };
      if (!widest || widthOf(header) > widthOf(widest.header)) widest = { header, separator };
    }
  }
  if (!widest) throw new Unreadable('The file is empty.');
  return widest;
}

export function readTable(saved: string, isHeader: (cells: string[]) => boolean): Table {
  const text = withoutBlankEnd(saved.replace(/\r\n?/g, '\n'));
  const { header, separator } = findHeader(text, isHeader);
  const all = firstRows(text, separator, Infinity);
  // The rows after a stray quote run together, so none of them can be trusted.
  const broken = all.find((row) => row.strayQuote);
  if (broken) {
    throw new Unreadable(
      'A cell starts with a quote mark (") but does not end with one.',
      broken.row,
    );
  }

  const rows = all.filter(({ row }) => row > header.row);
  const lastWidth = rows.at(-1)?.cells.length ?? Infinity;
  const endsEarly =
    !text.endsWith('\n') &&
    [header, ...rows.slice(0, -1)].every(({ cells }) => cells.length > lastWidth);
  return { header, rows, endsEarly };
}

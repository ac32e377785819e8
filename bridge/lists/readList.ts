/** Reads one entry list into rows of racer fields, naming whatever it can't use. */

import { parse as parsePath } from 'node:path';
import { LIMITS } from '../../domain/limits';
import { listed } from '../../domain/wording';
import { plainText, quoted } from '../sheets/plainText';
import { Unreadable, type Problem } from '../sheets/problems';
import { readTable, type Table } from '../sheets/readTable';
import { readCells, type Reading, type RiderCells } from './cells';
import { matchColumns, missingColumns, writtenEntries, type Column } from './columns';
import type { AssignedColumns } from './columnUses';
import { dateUnder, isInDoubt, orderShownBy, readingsOf, type DateOrder } from './expiryDates';
import { createClubCellReader, type ClubCells } from './orbitsLayout';

/** The operator's answers about how the lists are written. */
export interface ListHabits {
  columns: AssignedColumns;
  dates?: DateOrder;
}

export interface ListedRow {
  file: string;
  row: number;
  className: string;
  cells: RiderCells;
  clubCells: ClubCells;
}

export interface EntryList {
  rows: ListedRow[];
  problems: Problem[];
  /** How many rows gave no rider. */
  leftOut: number;
  /** The headers of the non-empty columns that map to no field. */
  ignoredHeaders: string[];
  endsEarly: boolean;
  /** An expiry that can be read two ways, where neither the column nor the operator says which. */
  doubtfulDate?: string;
}

export type ListTable = Table & { columns: Column[] };
type Report = (row: number, message: string) => void;

function isHeader(cells: string[], assigned: AssignedColumns): boolean {
  return missingColumns(matchColumns([...new Set(cells)], assigned)).length === 0;
}

export function listTable(text: string, assigned: AssignedColumns): ListTable {
  const table = readTable(text, (cells) => isHeader(cells, assigned));
  return { ...table, columns: matchColumns(table.header.cells, assigned) };
}

export function findSampleCell({ rows }: Table, { index }: Column): string | undefined {
  return rows.find(({ cells }) => cells[index])?.cells[index];
}

function requireColumns({ columns, header }: ListTable): void {
  const missing = missingColumns(columns);
  if (missing.length === 0) return;
  const headers = header.cells.filter(Boolean).slice(0, 12).map(quoted).join(', ');
  throw new Unreadable(
    `No column is headed as the rider's ${listed(missing)}, among ${headers}. Change the header, or assign it with --column "HEADER=${missing[0]}".`,
    header.row,
  );
}

/** A header may come again further down, as on each page of a report. */
function writtenRows(table: ListTable, assigned: AssignedColumns, report: Report) {
  let { columns } = table;
  let readClubCells = createClubCellReader(columns);
  let count = 0;
  return table.rows.flatMap(({ row, cells }) => {
    const entries = writtenEntries(columns, cells);
    if (!/\d/.test(entries[0]?.number ?? '') && isHeader(cells, assigned)) {
      columns = matchColumns(cells, assigned);
      readClubCells = createClubCellReader(columns);
      return [];
    }
    count += entries.length;
    if (count > LIMITS.entriesPerEvent) {
      throw new Unreadable(`A list can have at most ${LIMITS.entriesPerEvent} entries.`);
    }
    if (cells.slice(columns.length).some(Boolean)) {
      report(row, 'This row has more cells than the header, so some may be in the wrong column.');
    }
    return entries.map((written) => ({ row, written, clubCells: readClubCells(cells) }));
  });
}

function expiryReader(column: string[], answered: DateOrder | undefined) {
  const dates = new Map([...new Set(column)].map((cell) => [cell, readingsOf(cell)]));
  const order = orderShownBy([...dates.values()]) ?? answered;
  return {
    doubtfulDate: order ? undefined : [...dates].find(([, date]) => isInDoubt(date))?.[0],
    readExpiry(cell: string): Reading {
      const date = dates.get(cell) ?? {};
      const value = dateUnder(order, date);
      if (value) return { value };
      return isInDoubt(date)
        ? { fault: 'It could be day-first or month-first. Say which with --dates.' }
        : { fault: 'It is not a date.' };
    },
  };
}

/** `file` names the list in problems, and is the class of any row that gives none. */
export function readList(file: string, text: string, habits: ListHabits): EntryList {
  const table = listTable(text, habits.columns);
  requireColumns(table);
  const problems: Problem[] = [];
  const report: Report = (row, message) => problems.push({ file, row, message });
  const entries = writtenRows(table, habits.columns, report);
  const lastRow = entries.at(-1)?.row;
  if (!lastRow) throw new Unreadable('There are no riders below the header.');
  if (table.endsEarly) report(lastRow, 'The last row ends early. The file may be cut off.');

  const { readExpiry, doubtfulDate } = expiryReader(
    entries.map(({ written }) => written.memberExpiry ?? ''),
    habits.dates,
  );
  const fileClass = plainText(parsePath(file).name);
  const hasClasses = entries.some(({ written }) => written.className);
  const rows = entries.flatMap(({ row, written, clubCells }) => {
    const { cells, faults } = readCells(written, readExpiry);
    faults.forEach((fault) => report(row, fault));
    if (!cells) return [];
    const className = written.className || fileClass;
    if (className.length > LIMITS.title) {
      report(row, `This row is not entered. A class can have at most ${LIMITS.title} characters.`);
      return [];
    }
    if (hasClasses && !written.className) {
      report(row, `This row has no class, so it is entered in ${quoted(fileClass)}.`);
    }
    return { file, row, className, cells, clubCells };
  });
  const leftOut = entries.length - rows.length;
  const ignoredHeaders = table.columns
    .filter((column) => column.use === 'ignore' && findSampleCell(table, column))
    .map(({ header, index }) => header || `column ${index + 1}`);
  return { rows, problems, leftOut, ignoredHeaders, endsEarly: table.endsEarly, doubtfulDate };
}

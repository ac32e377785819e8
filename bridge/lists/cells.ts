/** Turns a row's written cells into a racer's fields, undoing what spreadsheets do to numbers. */

import { z } from 'zod';
import { keysOf } from '../../domain/collections';
import { racerDetails, text } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { quoted } from '../sheets/plainText';
import type { WrittenEntry } from './columns';
import { USE_LABELS } from './columnUses';
import { nameOf } from './riderNames';

const everyCell = racerDetails.extend({
  registration: text(USE_LABELS.registration, LIMITS.id),
  bikeRegistration: text(USE_LABELS.bikeRegistration, LIMITS.id),
});

/** A field is absent where the list has no such column, or the cell could not be read. */
export const riderCells = everyCell
  .partial()
  .required({ firstName: true, lastName: true, number: true });
export type RiderCells = z.infer<typeof riderCells>;
export type CellField = keyof RiderCells;
export const CELL_FIELDS = keysOf(everyCell.shape);

/** A value, or why there is none. */
export type Reading = { value: string | null } | { fault: string };

const SPREADSHEET_ERROR = /^(#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)|#{3,})$/;
const TOTALS_LABEL = /^(sub)?totals?:?$/i;
const NOTHING = /^(n\/?a|none|null|tb[acd]|[-–—?]+)$/i;

/** "1,234,567", "1234567.0" and "1.234567E+06" are all 1234567. */
function wholeNumber(cell: string): Reading {
  const written = cell
    .normalize('NFKC')
    .replace(/^['#] ?/, '')
    .replace(NOTHING, '');
  const [, lead, decimals = '', power] =
    /^(\d)(?:[.,](\d+))?e(?:\+|(?<=[.,]\d+e))(\d+)$/i.exec(written) ?? [];
  if (power) {
    return decimals.length < Number(power)
      ? { fault: 'The spreadsheet has rounded this number. Format its column as text.' }
      : { value: `${lead}${decimals.slice(0, Number(power))}` };
  }
  const [, digits] = /^(\d+|[1-9]\d{0,2}(?:[,. ']\d{3})+)(?:[.,]00?)?$/.exec(written) ?? [];
  return { value: digits?.replace(/\D/g, '') ?? written };
}

function memberNumber(cell: string): Reading {
  // A word such as "pending" would pass for a membership.
  const isWord = cell !== '' && !/\p{Nd}/u.test(cell) && !NOTHING.test(cell);
  return isWord ? { fault: 'A member number needs a digit.' } : wholeNumber(cell);
}

const typedName = (cell: string): Reading => ({
  value: cell.replace(/[‘’]/g, "'").replace(/\p{Pd}/gu, '-'),
});

type Readers = Partial<Record<CellField, (cell: string) => Reading>>;

const READERS: Readers = {
  firstName: typedName,
  lastName: typedName,
  number: wholeNumber,
  transponderId: wholeNumber,
  memberNumber,
};

function readCell(field: CellField, cell: string, readExpiry: (cell: string) => Reading): Reading {
  if (SPREADSHEET_ERROR.test(cell)) return { fault: 'It is a spreadsheet error.' };
  if (field === 'memberExpiry')
    return cell.replace(NOTHING, '') ? readExpiry(cell) : { value: null };
  const reading = (cell.length <= LIMITS.name && READERS[field]?.(cell)) || { value: cell };
  if ('fault' in reading) return reading;
  const { data, error } = everyCell.shape[field].safeParse(reading.value);
  return error ? { fault: error.issues[0]?.message ?? error.message } : { value: data };
}

function hometownOf({ hometown, state }: WrittenEntry): string | undefined {
  if (!state || hometown?.endsWith(` ${state}`)) return hometown;
  return hometown ? `${hometown}, ${state}` : state;
}

/** There are no `cells` where the name or the number is unusable. */
export function readCells(
  written: WrittenEntry,
  readExpiry: (cell: string) => Reading,
): { cells?: RiderCells; faults: string[] } {
  const named = {
    ...written,
    ...nameOf(written),
    number: written.number ?? '',
    hometown: hometownOf(written),
  };
  if (!named.firstName && TOTALS_LABEL.test(named.lastName)) {
    return { faults: ['This row is a total, so it is not entered.'] };
  }
  const cells: Partial<Record<CellField, string | null>> = { firstName: '' };
  const faults: string[] = [];
  for (const field of CELL_FIELDS) {
    const cell = named[field];
    if (cell === undefined) continue;
    const reading = readCell(field, cell, readExpiry);
    if ('value' in reading) {
      cells[field] = reading.value;
    } else if (field === 'lastName' || field === 'number') {
      const who = [named.number, named.firstName, named.lastName].filter(Boolean).join(' ');
      return { faults: [`${who ? quoted(who) : 'This row'} is not entered. ${reading.fault}`] };
    } else {
      faults.push(`${USE_LABELS[field]} ${quoted(cell)} is left out. ${reading.fault}`);
    }
  }
  return { cells: cells as RiderCells, faults };
}

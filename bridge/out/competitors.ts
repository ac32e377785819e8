/** out/competitors.csv: the list as the phones have it, in the layout that Orbits imports. */

import type { Roster } from '../../domain/desktop/api';
import { formatName } from '../../domain/names';
import type { Program } from '../ledger/program';
import { headerKey, type AssignedColumns, type ColumnUse } from '../lists/columnUses';
import { ADDITIONAL_HEADERS, CLUB_HEADERS } from '../lists/orbitsLayout';
import type { CsvRows } from '../sheets/csvText';
import { listActiveEntries } from './reports';

type ColumnValues = Partial<Record<ColumnUse, string | null>>;

const FIXED_COLUMNS: AssignedColumns = {
  No: 'number',
  Class: 'className',
  FirstName: 'firstName',
  LastName: 'lastName',
  CarRegistration: 'bikeRegistration',
  DriverRegistration: 'registration',
  Transponder1: 'transponderId',
};

const OTHER_FIELDS: ColumnUse[] = [
  'hometown',
  'bikeBrand',
  'sponsors',
  'frameNumber',
  'memberNumber',
  'memberExpiry',
  'notes',
];

/** Assigned club columns keep their use. `OTHER_FIELDS` fill the empty Additional columns in order. */
function assignClubColumns(program: Program, assigned: AssignedColumns): [string, ColumnUse][] {
  const usesByKey = new Map(
    Object.entries(assigned).map(([header, use]) => [headerKey(header), use]),
  );
  const nonEmptyHeaders = new Set(
    [...program.entries.values()].flatMap(({ clubCells }) => Object.keys(clubCells)),
  );
  const uses = CLUB_HEADERS.map((header) => usesByKey.get(headerKey(header)));
  const remainingFields = OTHER_FIELDS.filter((field) => !uses.includes(field));
  return CLUB_HEADERS.map((header, index) => {
    const isFree = ADDITIONAL_HEADERS.includes(header) && !nonEmptyHeaders.has(header);
    const use = uses[index] ?? (isFree ? remainingFields.shift() : undefined);
    return [header, use ?? 'ignore'];
  });
}

export function buildCompetitorRows(
  roster: Roster,
  program: Program,
  assigned: AssignedColumns,
): CsvRows {
  const columns = [...Object.entries(FIXED_COLUMNS), ...assignClubColumns(program, assigned)];
  const rows = listActiveEntries(roster, program).map(({ entry, racer, className }) => {
    const storedEntry = program.entries.get(entry.id);
    const racerValues: ColumnValues = racer;
    const entryValues: ColumnValues = {
      className,
      name: formatName(racer),
      registration: storedEntry?.cells.registration || racer.id,
      bikeRegistration: storedEntry?.cells.bikeRegistration,
    };
    return columns.map(
      ([header, use]) => entryValues[use] ?? racerValues[use] ?? storedEntry?.clubCells[header],
    );
  });
  return [columns.map(([header]) => header), ...rows];
}

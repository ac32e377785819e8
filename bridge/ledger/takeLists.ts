/** Brings the ledger's classes, racers and entries up to a new reading of the lists. */

import { groupBy } from '../../domain/collections';
import { BLANK_DETAILS, RACER_FIELDS, type RacerDetails } from '../../domain/fields';
import type { Racer } from '../../domain/records';
import type { ListedRow } from '../lists/readList';
import { fullKey, type ListedRider } from '../lists/riders';
import { takeChangedCells } from './changedCells';
import { idMaker, type KeptEntry, type KeptList, type KeptRacer, type Ledger } from './ledger';
import { matchClasses } from './matchClasses';
import { matchEntries } from './matchEntries';
import { noteMissing } from './withdrawals';

type Matches = ReadonlyMap<ListedRow, KeptEntry>;

export function detailsOf(source: Partial<RacerDetails>): RacerDetails {
  const fields = RACER_FIELDS.map((field) => [field, source[field] ?? BLANK_DETAILS[field]]);
  return Object.fromEntries(fields);
}

/**
 * Where a racer's rows have parted, those that still read the same keep the racer. Where two
 * racers' rows have come together, the older racer stays.
 */
function matchRacers(ledger: Ledger, riders: ListedRider[], matches: Matches) {
  const claims = new Map<string, ListedRider[]>();
  for (const rider of riders) {
    for (const row of rider.rows) {
      const entry = matches.get(row);
      if (!entry) continue;
      const others = claims.get(entry.racerId) ?? [];
      const same = fullKey(row.cells) === fullKey(entry.cells);
      claims.set(entry.racerId, same ? [rider, ...others] : [...others, rider]);
    }
  }
  const racers = new Map<ListedRider, KeptRacer>();
  for (const racer of ledger.racers) {
    const rider = claims.get(racer.id)?.find((claimant) => !racers.has(claimant));
    if (rider) racers.set(rider, racer);
  }
  return racers;
}

/** `onPhones` has the racers as the server last gave them. */
export function takeLists(
  ledger: Ledger,
  lists: KeptList[],
  riders: ListedRider[],
  onPhones: ReadonlyMap<string, Racer>,
): void {
  const places = new Map(lists.map(({ file }, place) => [file, place]));
  const placeOf = (row: ListedRow) => places.get(row.file) ?? 0;
  const savedAt = (row: ListedRow) => lists[placeOf(row)]?.savedAt ?? 0;
  const rows = riders
    .flatMap((rider) => rider.rows)
    .sort((a, b) => placeOf(a) - placeOf(b) || a.row - b.row);

  const classIds = matchClasses(ledger, rows);
  const matches = matchEntries(ledger.entries, classIds, onPhones);
  const racers = matchRacers(ledger, riders, matches);
  const newRacerId = idMaker('r', ledger.racers);
  const newEntryId = idMaker('e', ledger.entries);
  const formerRows = groupBy(
    [...matches.values()].map((entry) => ({ ...entry })),
    (entry) => entry.racerId,
  );
  noteMissing(ledger, new Set(matches.values()), lists);
  ledger.lists = lists;

  /** A cell that this reading lacks stands as it was. */
  const cellsOf = (row: ListedRow) => ({ ...matches.get(row)?.cells, ...row.cells });

  function takeRacer(rider: ListedRider): KeptRacer {
    let racer = racers.get(rider);
    const formerId = racer?.id ?? rider.rows.map((row) => matches.get(row)?.racerId).find(Boolean);
    if (!racer) {
      // Rows that part from a racer take along what the phones had put right.
      const details = detailsOf(onPhones.get(formerId ?? '') ?? rider.cells);
      racer = { id: newRacerId(fullKey(rider.cells)), details, editedAt: {} };
      ledger.racers.push(racer);
    }
    if (!formerId) return racer;
    const reread = rider.rows.map((row) => {
      const entry = matches.get(row);
      const before = entry?.racerId === formerId ? entry.cells : undefined;
      return { cells: cellsOf(row), before, savedAt: savedAt(row) };
    });
    takeChangedCells(
      racer,
      reread,
      (formerRows.get(formerId) ?? []).map(({ cells }) => cells),
    );
    return racer;
  }

  function takeEntry(row: ListedRow, racerId: string): void {
    const listedIn = classIds.get(row) ?? '';
    const listing = {
      racerId,
      listedIn,
      file: row.file,
      row: row.row,
      cells: cellsOf(row),
      clubCells: row.clubCells,
      standing: 'listed' as const,
    };
    const entry = matches.get(row);
    if (!entry) {
      ledger.entries.push({ id: newEntryId(racerId + listedIn), classId: listedIn, ...listing });
    } else if (listedIn === entry.listedIn || listedIn === entry.classId) {
      Object.assign(entry, listing);
    } else {
      Object.assign(entry, listing, { classId: listedIn, movedAt: savedAt(row) });
    }
  }

  for (const rider of riders) {
    const { id } = takeRacer(rider);
    rider.rows.forEach((row) => takeEntry(row, id));
  }
}

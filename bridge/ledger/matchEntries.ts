/** Finds the stored entry for each row, so that a corrected row makes no second rider. */

import { groupBy } from '../../domain/collections';
import type { Racer } from '../../domain/records';
import type { RiderCells } from '../lists/cells';
import type { ListedRow } from '../lists/readList';
import { fullKey, nameKey, plateKey, riderKey } from '../lists/riders';
import { isRiding, type KeptEntry } from './ledger';

/** Something that a row and its entry share. Nothing means that this one can't tell. */
type Mark = (cells: RiderCells) => string | undefined;

interface Pass {
  mark: Mark;
  /** The entry's mark, where that is not the mark of its last row. */
  storedMark?: (entry: KeptEntry) => string | undefined;
  /** The class in which to look for the entry's row. Null looks in all of them. */
  within?: ((entry: KeptEntry) => string) | null;
  /** Pairs off several that share the mark, where the other passes need one of each. */
  several?: boolean;
  allows?: (row: RiderCells, entry: KeptEntry) => boolean;
}

const NUMBERS = ['registration', 'memberNumber', 'bikeRegistration'] as const;

/** A plate or a name alone is weak evidence: it revives nobody, and yields to differing numbers. */
function mayBeCorrection(row: RiderCells, entry: KeptEntry): boolean {
  const differs = NUMBERS.some(
    (field) => row[field] && entry.cells[field] && row[field] !== entry.cells[field],
  );
  return isRiding(entry) && !differs;
}

function passesFor(entries: KeptEntry[], onPhones: ReadonlyMap<string, Racer>): Pass[] {
  const listed = new Set(
    entries.filter(isRiding).map((entry) => `${entry.racerId} ${entry.listedIn}`),
  );
  const sure: Pass[] = [
    // out/competitors.csv gives our id as the registration of a rider who has none.
    {
      mark: (cells) => cells.registration,
      storedMark: (entry) => entry.cells.registration || entry.racerId,
    },
    { mark: (cells) => cells.memberNumber?.replace(/^0+/, '') },
    { mark: riderKey, several: true },
    {
      mark: riderKey,
      storedMark({ racerId }) {
        const racer = onPhones.get(racerId);
        return racer && riderKey(racer);
      },
    },
  ];
  return [
    // A new row in the class that a phone moved the rider to is that transfer, copied by hand.
    {
      mark: riderKey,
      storedMark: (entry) =>
        listed.has(`${entry.racerId} ${entry.classId}`) ? undefined : riderKey(entry.cells),
      within: (entry) => entry.classId,
      allows: (_row, entry) => entry.classId !== entry.listedIn,
    },
    { mark: fullKey, several: true },
    ...sure,
    ...sure.map((pass) => ({ ...pass, within: null })),
    { mark: (cells) => cells.bikeRegistration, allows: mayBeCorrection },
    { mark: nameKey, allows: (_row, entry) => isRiding(entry) },
    { mark: plateKey, allows: mayBeCorrection },
  ];
}

/** `classIds` holds every row. `onPhones` has the racers as the phones have corrected them. */
export function matchEntries(
  entries: KeptEntry[],
  classIds: ReadonlyMap<ListedRow, string>,
  onPhones: ReadonlyMap<string, Racer>,
): Map<ListedRow, KeptEntry> {
  const matches = new Map<ListedRow, KeptEntry>();
  const looseRows = new Set(classIds.keys());
  const looseEntries = new Set(entries);

  for (const pass of passesFor(entries, onPhones)) {
    const {
      mark,
      storedMark = (entry) => mark(entry.cells),
      within = (entry) => entry.listedIn,
    } = pass;
    const keyOf = (marked?: string, classId?: string) => marked && `${within && classId} ${marked}`;
    const stored = groupBy(looseEntries, (entry) => keyOf(storedMark(entry), within?.(entry)));
    if (stored.size === 0) break;

    for (const [key, rows] of groupBy(looseRows, (row) =>
      keyOf(mark(row.cells), classIds.get(row)),
    )) {
      const alike = (key && stored.get(key)) || [];
      const candidates = alike.some(isRiding) ? alike.filter(isRiding) : alike;
      if (!pass.several && (rows.length > 1 || candidates.length > 1)) continue;
      rows.forEach((row, index) => {
        const entry = candidates[index];
        if (!entry || pass.allows?.(row.cells, entry) === false) return;
        matches.set(row, entry);
        looseRows.delete(row);
        looseEntries.delete(entry);
      });
    }
  }
  return matches;
}

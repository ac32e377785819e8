/** Finds the entry that a row of lineups.csv means, from its plate, its name or both. */

import { groupBy } from '../../domain/collections';
import { hasStarted } from '../../domain/lineups';
import { isRiding, type KeptEntry, type Ledger } from '../ledger/ledger';
import type { Program } from '../ledger/program';
import { nameKey, plateKey, type Plated } from '../lists/riders';

/** Several ids are namesakes with one plate. `elsewhere` is a rider who is not, or no longer, in the class. */
export type Found = string[] | 'elsewhere' | 'unknown' | 'unclear';

// A spreadsheet saves 07 as 7.
const loosePlate = (rider: Plated) => plateKey(rider).replace(/^#?0*(?=.)/, '');
const looseRider = (rider: Plated) => `${loosePlate(rider)} ${nameKey(rider)}`;

export function riderFinder(
  ledger: Ledger,
  program: Program,
): (classId: string, rider: Plated) => Found {
  const raced = ledger.motos
    .filter(hasStarted)
    .flatMap(({ classId, picks }) =>
      picks.flatMap((id) => program.entries.get(id) ?? []).map((entry) => ({ classId, entry })),
    );
  const entered = ledger.entries
    .filter(isRiding)
    .map((entry) => ({ classId: entry.classId, entry }));
  /** As the phones have the rider, and as the list does. */
  const spellings = (entry: KeptEntry) => [program.rider(entry.id), entry.cells];
  const seats = [...entered, ...raced].flatMap(({ classId, entry }) =>
    spellings(entry).map((rider) => ({ classId, rider, id: entry.id })),
  );

  function lookUpBy(keyOf: (rider: Plated) => string) {
    let index: Map<string, typeof seats> | undefined;
    return (classId: string, rider: Plated) => {
      index ??= groupBy(seats, (seat) => seat.classId + keyOf(seat.rider));
      return [...new Set(index.get(classId + keyOf(rider))?.map(({ id }) => id))];
    };
  }
  const byBoth = lookUpBy(looseRider);
  const byName = lookUpBy(nameKey);
  const byPlate = lookUpBy(plateKey);
  let allRiderKeys: Set<string> | undefined;

  return (classId, rider) => {
    const exact = byBoth(classId, rider);
    if (exact.length > 0) return exact;
    allRiderKeys ??= new Set(ledger.entries.flatMap(spellings).map(looseRider));
    if (allRiderKeys.has(looseRider(rider))) return 'elsewhere';
    const partly = [...new Set([...byName(classId, rider), ...byPlate(classId, rider)])];
    if (partly.length === 0) return 'unknown';
    return partly.length === 1 ? partly : 'unclear';
  };
}

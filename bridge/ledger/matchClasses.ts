/** Finds the stored class for each one that the lists name, so that a renamed class keeps its motos. */

import { groupBy } from '../../domain/collections';
import type { ListedRow } from '../lists/readList';
import { riderKey } from '../lists/riders';
import { spellingKey } from '../sheets/plainText';
import { byId, idMaker, type Ledger } from './ledger';

/** The id that a class got if this was its first name. */
export const firstClassId = (name: string) => idMaker('c', [])(spellingKey(name));

/** Adds the classes that are new, and gives each row's class id. */
export function matchClasses(ledger: Ledger, rows: ListedRow[]): Map<ListedRow, string> {
  const named = groupBy(rows, (row) => spellingKey(row.className));
  const stored = new Map(ledger.classes.map((each) => [spellingKey(each.name), each]));
  const gone = byId(ledger.classes.filter((each) => !named.has(spellingKey(each.name))));
  const stranded = ledger.entries.filter(
    (entry) => gone.has(entry.listedIn) && entry.standing !== 'withdrawn',
  );
  const strandedByRider = groupBy(stranded, (entry) => riderKey(entry.cells));
  const strandedByClass = groupBy(stranded, (entry) => entry.listedIn);
  const newId = idMaker('c', ledger.classes);

  /** A class that is no longer named, and had mostly these riders. */
  function formerClass(entered: ListedRow[]) {
    const riders = new Set(entered.map((row) => riderKey(row.cells)));
    const before = [...riders].flatMap((rider) => strandedByRider.get(rider) ?? []);
    const likeness = [...groupBy(before, (entry) => entry.listedIn)].map(([id, shared]) => ({
      id,
      share: shared.length / Math.max(entered.length, strandedByClass.get(id)?.length ?? 0),
    }));
    const [best] = likeness
      .filter(({ id, share }) => gone.has(id) && share > 0.5)
      .sort((a, b) => b.share - a.share);
    return best && gone.get(best.id);
  }

  const classIds = new Map<ListedRow, string>();
  for (const [key, entered] of named) {
    let raceClass = stored.get(key) ?? formerClass(entered);
    if (!raceClass) ledger.classes.push((raceClass = { id: newId(key), name: '' }));
    gone.delete(raceClass.id);
    const spellings = entered.map((row) => row.className);
    if (!spellings.includes(raceClass.name)) raceClass.name = spellings[0] ?? key;
    for (const row of entered) classIds.set(row, raceClass.id);
  }
  return classIds;
}

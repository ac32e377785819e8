/** The check-in desk's list of entries: in plate order, searched and filtered. */

import { groupBy } from './collections';
import { requireRow, type RaceDay } from './raceDay';
import type { Entry, RaceClass, Racer } from './records';
import { remembered } from './remembered';
import { bestFirst, byRaceNumber, foldForSearch, rankRacer, searchTerms } from './search';
import { hasIssue } from './verdicts';

export interface Listing {
  entry: Entry;
  racer: Racer;
}

export function listingOf(day: RaceDay, entryId: string): Listing | undefined {
  const entry = day.entries.get(entryId);
  return entry && { entry, racer: requireRow(day, 'racers', entry.racerId) };
}

export const ENTRY_FILTERS = {
  all: () => true,
  waiting: (entry: Entry) => !entry.checkedIn,
  issues: hasIssue,
};

export type EntryFilter = keyof typeof ENTRY_FILTERS;

export const inPlateOrder = remembered((racers: RaceDay['racers']): readonly Racer[] =>
  [...racers.values()].sort(byRaceNumber),
);

export function classesByName(classes: RaceDay['classes']): RaceClass[] {
  const collator = new Intl.Collator('en', { numeric: true });
  return [...classes.values()]
    .filter((raceClass) => !raceClass.withdrawn)
    .sort((a, b) => collator.compare(a.name, b.name));
}

// Tables come back from the cache in another order, and a racer's rows must not swap.
const byId = (a: Entry, b: Entry) => (a.id < b.id ? -1 : 1);

/** The standing entries, in the order of their racers. */
export function listEntries(racers: readonly Racer[], entries: RaceDay['entries']): Listing[] {
  const byRacer = groupBy(entries.values(), (entry) => entry.racerId);
  const listings: Listing[] = [];
  for (const racer of racers) {
    for (const entry of byRacer.get(racer.id)?.sort(byId) ?? []) {
      if (!entry.withdrawn) listings.push({ entry, racer });
    }
  }
  return listings;
}

export function searchEntries(
  listings: Listing[],
  classes: RaceDay['classes'],
  query: string,
): Listing[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return listings;
  // One number alone is a plate, so "250" does not list all of 250 B. "250 b" does.
  const classNames = /^\s*#?\d+\s*$/.test(query)
    ? undefined
    : new Map([...classes.values()].map(({ id, name }) => [id, foldForSearch(name)]));
  return bestFirst(listings, ({ racer, entry }) =>
    rankRacer(racer, terms, classNames?.get(entry.classId)),
  );
}

export function tally(entries: Iterable<Entry>): Record<EntryFilter, number> {
  const counts = { all: 0, waiting: 0, issues: 0 };
  for (const entry of entries) {
    if (entry.withdrawn) continue;
    counts.all += 1;
    if (ENTRY_FILTERS.waiting(entry)) counts.waiting += 1;
    if (ENTRY_FILTERS.issues(entry)) counts.issues += 1;
  }
  return counts;
}

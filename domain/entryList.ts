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

type EntryTables = Pick<RaceDay, 'racers' | 'entries'>;

function sortListings({ racers, entries }: EntryTables): Listing[] {
  const entriesByRacer = groupBy(entries.values(), (entry) => entry.racerId);
  return inPlateOrder(racers).flatMap((racer) =>
    (entriesByRacer.get(racer.id) ?? []).sort(byId).map((entry) => ({ entry, racer })),
  );
}

/** Puts the current `entries` into `listings`, or returns undefined if the order may differ. */
function updateListings(listings: Listing[], entries: RaceDay['entries']): Listing[] | undefined {
  if (listings.length !== entries.size) return undefined;
  const updated: Listing[] = [];
  for (const listing of listings) {
    const entry = entries.get(listing.entry.id);
    if (entry === listing.entry) updated.push(listing);
    else if (entry?.racerId === listing.racer.id) updated.push({ ...listing, entry });
    else return undefined;
  }
  return updated;
}

// A check-in leaves the racers table as it is, so the last order for that table is reused.
const listingsCache = new WeakMap<RaceDay['racers'], Listing[]>();

/** The entries that are not withdrawn, in plate order. */
export function listEntries({ racers, entries }: EntryTables): Listing[] {
  const listings =
    updateListings(listingsCache.get(racers) ?? [], entries) ?? sortListings({ racers, entries });
  listingsCache.set(racers, listings);
  return listings.filter(({ entry }) => !entry.withdrawn);
}

const foldClassNames = remembered(
  (classes: RaceDay['classes']) =>
    new Map([...classes.values()].map(({ id, name }) => [id, foldForSearch(name)])),
);

export function searchEntries(
  listings: Listing[],
  classes: RaceDay['classes'],
  query: string,
): Listing[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return listings;
  // One number alone is a plate, so "250" does not list all of 250 B. "250 b" does.
  const classNames = /^\s*#?\d+\s*$/.test(query) ? undefined : foldClassNames(classes);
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

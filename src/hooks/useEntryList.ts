/** The Race Entries list under its search and filter. */

import { useCallback, useMemo, useState } from 'react';
import {
  ENTRY_FILTERS,
  listEntries,
  searchEntries,
  tally,
  type EntryFilter,
} from '../../domain/entryList';
import type { Entry, Racer } from '../../domain/records';
import { useCheckIn } from './useCheckIn';
import { useRaceDay } from './useRaceDay';

export function useEntryList() {
  const { racers, entries, classes } = useRaceDay().day;
  const checkIn = useCheckIn();
  // A row that was just checked in stays put, or a double tap would check in the rider below.
  const [{ query, filter, justIn }, setView] = useState({
    query: '',
    filter: 'all' as EntryFilter,
    justIn: [] as string[],
  });

  const all = useMemo(() => listEntries({ racers, entries }), [racers, entries]);
  const found = useMemo(() => searchEntries(all, classes, query), [all, classes, query]);

  return {
    query,
    filter,
    hasEntries: all.length > 0,
    counts: useMemo(() => tally(found.map(({ entry }) => entry)), [found]),
    listings: useMemo(
      () => found.filter(({ entry }) => ENTRY_FILTERS[filter](entry) || justIn.includes(entry.id)),
      [found, filter, justIn],
    ),
    setQuery: (typed: string) => setView({ query: typed, filter, justIn: [] }),
    setFilter: (chosen: EntryFilter) => setView({ query, filter: chosen, justIn: [] }),
    checkInRow: useCallback(
      (racer: Racer, entry: Entry) => {
        setView((view) =>
          view.filter === 'waiting' ? { ...view, justIn: [...view.justIn, entry.id] } : view,
        );
        void checkIn(racer, [entry]);
      },
      [checkIn],
    ),
  };
}

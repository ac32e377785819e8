/** The check-in desk's list. */

import { router } from 'expo-router';
import { Platform } from 'react-native';
import { className } from '../../../domain/labels';
import { useEntryList, useLayout, usePlaces, useRaceDay, useWarmReader } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Guidance, LongList, RoundButton, SearchBox, Segments, Toolbar } from '../ui';
import { EntryRow, entryRowHeight } from './EntryRow';
import { NO_ENTRIES } from './statuses';

const FILTERS = [
  { value: 'all', title: 'All' },
  { value: 'waiting', title: 'Not checked in' },
  { value: 'issues', title: 'Issues' },
] as const;

const NOTHING = {
  all: NO_ENTRIES,
  waiting: {
    icon: 'checkmark-done-outline',
    title: 'Everyone is checked in',
    body: 'Late entries will appear here.',
  },
  issues: {
    icon: 'shield-checkmark-outline',
    title: 'No issues',
    body: 'Expired cards, mismatches and transponders that were not seen will appear here.',
  },
  found: {
    icon: 'search-outline',
    title: 'No rider matches',
    body: 'Try the race number, part of the name, or another filter.',
  },
} as const;

export function RaceEntries() {
  const { day } = useRaceDay();
  const { query, filter, hasEntries, counts, listings, setQuery, setFilter, checkInRow } =
    useEntryList();
  const places = usePlaces();
  // Android fetches its text model in the background. A browser's would crowd one bar of signal.
  useWarmReader(Platform.OS === 'android');
  const { scale, isCramped } = useLayout();
  const rowHeight = entryRowHeight(scale, isCramped);
  const lacking = query.trim() ? 'found' : filter;

  return (
    <EventScreen
      steadyBanner
      title="Race Entries"
      floating={
        <RoundButton
          look="floating"
          icon="qr-code-outline"
          label="Scan a code"
          onPress={() => router.push(places.scanner)}
        />
      }
    >
      <Toolbar>
        <SearchBox label="Search number or name" value={query} onChange={setQuery} />
        <Segments
          label="Filter"
          choices={FILTERS.map((choice) => ({ ...choice, detail: String(counts[choice.value]) }))}
          chosen={filter}
          onChoose={setFilter}
        />
      </Toolbar>
      <LongList
        items={listings}
        filterKey={`${filter} ${query}`}
        keyOf={({ entry }) => entry.id}
        rowHeight={rowHeight}
        empty={<Guidance {...NOTHING[hasEntries ? lacking : 'all']} />}
        renderRow={({ entry, racer }) => (
          <EntryRow
            entry={entry}
            racer={racer}
            className={className(day, entry.classId)}
            height={rowHeight}
            stacked={isCramped}
            onCheckIn={checkInRow}
          />
        )}
      />
    </EventScreen>
  );
}

/** Hands the entry in the address, and its racer, to a screen. */

import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { Listing } from '../../../domain/entryList';
import { requireRow } from '../../../domain/raceDay';
import { useRaceDay } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Guidance } from '../ui';

interface OpenEntryProps {
  screen: ComponentType<Listing>;
}

export function OpenEntry({ screen: Content }: OpenEntryProps) {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { day } = useRaceDay();
  const entry = day.entries.get(entryId);
  if (entry)
    return (
      <Content key={entry.racerId} entry={entry} racer={requireRow(day, 'racers', entry.racerId)} />
    );
  return (
    <EventScreen title="Racer">
      <Guidance
        icon="person-outline"
        title="No such entry"
        body="It is not in this event. Go back and search for the rider."
      />
    </EventScreen>
  );
}

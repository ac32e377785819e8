/** Hands the entry in the address, and its racer, to a screen. */

import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { listingOf, type Listing } from '../../../domain/entryList';
import { useRaceDay } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Guidance } from '../ui';

interface OpenEntryProps {
  screen: ComponentType<Listing>;
}

export function OpenEntry({ screen: Content }: OpenEntryProps) {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const listing = listingOf(useRaceDay().day, entryId);
  if (listing) return <Content key={listing.racer.id} {...listing} />;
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

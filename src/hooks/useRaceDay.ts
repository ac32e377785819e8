/** The open event with the pending writes applied, and the user's role in it. */

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { FeedContext, useProvided } from '../contexts/storeContexts';
import { placesIn } from '../services/places';

export function useRaceDay() {
  const view = useStore(useProvided(FeedContext).store, (state) => state.view);
  if (!view) throw new Error('A screen read the event before it had opened');
  return view;
}

export function usePlaces() {
  const { eventId } = useProvided(FeedContext);
  return useMemo(() => placesIn(eventId), [eventId]);
}

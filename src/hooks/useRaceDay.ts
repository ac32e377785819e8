/** The open event with the pending writes applied, and the user's role in it. */

import { EventViewContext, FeedContext, useProvided } from '../contexts/storeContexts';
import { placesIn } from '../services/places';

export function useRaceDay() {
  return useProvided(EventViewContext);
}

export function usePlaces() {
  return placesIn(useProvided(FeedContext).eventId);
}

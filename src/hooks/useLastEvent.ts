/** Reopens the last event when the app starts on its first screen. */

import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { placesIn } from '../services/places';
import { useSettings } from './useSettings';

export function useLastEvent(): void {
  const { lastEventId, pendingJoinCode } = useSettings();
  const [eventId] = useState(usePathname() === '/' && !pendingJoinCode ? lastEventId : '');
  useEffect(() => {
    if (eventId) router.push(placesIn(eventId).home);
  }, [eventId]);
}

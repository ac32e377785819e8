/** Reopens the last event when the app starts on its first screen. */

import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { placesIn } from '../services/places';
import { useSession } from './useSession';
import { useSettings } from './useSettings';

export function useLastEvent(): void {
  const { lastEventId } = useSettings();
  const { invitation } = useSession();
  const [eventId] = useState(usePathname() === '/' && !invitation ? lastEventId : '');
  useEffect(() => {
    if (eventId) router.push(placesIn(eventId).home);
  }, [eventId]);
}

/** The events that the user works. */

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { eventsReply } from '../../domain/api';
import { useCachedQuery } from './useCachedQuery';
import { useShift } from './useShift';

export function useEvents() {
  const shift = useShift();
  const removedFrom = useStore(shift.store, (state) => state.removedFrom);
  const { data, ...query } = useCachedQuery({
    name: 'events',
    schema: eventsReply.shape.events,
    sendRequest: (api) => api.listEvents(),
  });

  useEffect(() => {
    if (data) void shift.checkUnlisted(data.map((event) => event.id));
  }, [data, shift]);

  return { events: data?.filter((event) => !removedFrom[event.id]), ...query };
}

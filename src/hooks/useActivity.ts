/** The change log, a page at a time from the newest. */

import { useState } from 'react';
import { activityReply } from '../../domain/api';
import { useCachedQuery } from './useCachedQuery';
import { useRaceDay } from './useRaceDay';

export function useActivity() {
  const eventId = useRaceDay().day.event.id;
  const [pageStarts, setPageStarts] = useState<number[]>([]);
  const before = pageStarts.at(-1);
  const { data, error, refetch } = useCachedQuery({
    name: `activity-${before ?? 'latest'}`,
    eventId,
    schema: activityReply,
    sendRequest: (api) => api.readActivity(eventId, before),
  });
  const older = data?.older;
  return {
    changes: data?.changes,
    page: pageStarts.length,
    error,
    refetch,
    showOlder: older ? () => setPageStarts([...pageStarts, older]) : undefined,
    showNewer: before ? () => setPageStarts(pageStarts.slice(0, -1)) : undefined,
  };
}

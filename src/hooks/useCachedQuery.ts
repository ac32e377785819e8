/** A query whose last reply is cached in device storage, and returned until a fresh one arrives. */

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { z } from 'zod';
import { SECOND } from '../../domain/limits';
import type { RaceClient } from '../services/raceClient';
import { useShift } from './useShift';

interface CachedQueryOptions<Reply> {
  name: string;
  /** The cached reply is deleted along with this event's cache. */
  eventId?: string;
  schema: z.ZodType<Reply>;
  sendRequest: (api: RaceClient) => Promise<Reply>;
}

export function useCachedQuery<Reply>({
  name,
  eventId,
  schema,
  sendRequest,
}: CachedQueryOptions<Reply>) {
  const shift = useShift();
  const storageKey = eventId ? `${eventId}/${name}` : name;
  const cached = useQuery({
    queryKey: ['cached', storageKey],
    async queryFn() {
      const stored = await shift.shelves.cache.read([storageKey]);
      return schema.safeParse(stored.get(storageKey)).data ?? null;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  const live = useQuery({
    queryKey: [name, eventId],
    async queryFn() {
      const reply = await shift.call(sendRequest, eventId);
      void shift.keep(storageKey, reply);
      return { reply, fetchedAt: shift.clock.now() };
    },
    refetchInterval: 5 * SECOND,
    refetchOnMount: 'always',
    staleTime: 30 * SECOND,
    subscribed: useIsFocused(),
  });
  return {
    data: live.data?.reply ?? cached.data ?? undefined,
    /** The server's time when `data` arrived. Undefined while `data` is cached or stale. */
    fetchedAt: live.isStale ? undefined : live.data?.fetchedAt,
    error: live.error,
    refetch: live.refetch,
  };
}

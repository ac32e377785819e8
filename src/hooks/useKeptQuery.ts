/** A read whose last reply is kept on the device, and shown until a fresh one comes. */

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { z } from 'zod';
import { SECOND } from '../../domain/limits';
import type { RaceClient } from '../services/raceClient';
import { useShift } from './useShift';

interface KeptQuery<Reply> {
  name: string;
  /** The event that the reply belongs to, and is wiped with. */
  eventId?: string;
  shape: z.ZodType<Reply>;
  ask: (api: RaceClient) => Promise<Reply>;
}

export function useKeptQuery<Reply>({ name, eventId, shape, ask }: KeptQuery<Reply>) {
  const shift = useShift();
  const key = eventId ? `${eventId}/${name}` : name;
  const kept = useQuery({
    queryKey: ['kept', key],
    queryFn: async () =>
      shape.safeParse((await shift.shelves.cache.read([key])).get(key)).data ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });
  const live = useQuery({
    queryKey: [name, eventId],
    async queryFn() {
      const reply = await shift.call(ask, eventId);
      void shift.keep(key, reply);
      return { reply, fetchedAt: shift.clock.now() };
    },
    refetchInterval: 5 * SECOND,
    refetchOnMount: 'always',
    staleTime: 30 * SECOND,
    subscribed: useIsFocused(),
  });
  return {
    data: live.data?.reply ?? kept.data ?? undefined,
    /** The server's time when `data` arrived. Undefined while `data` is cached or stale. */
    fetchedAt: live.isStale ? undefined : live.data?.fetchedAt,
    error: live.error,
    refetch: live.refetch,
  };
}

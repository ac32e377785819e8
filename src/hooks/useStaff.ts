/** The event's staff and join code. Changing them needs the server, so nothing here is queued. */

import { useMutation } from '@tanstack/react-query';
import { staffReply } from '../../domain/api';
import type { JoinRole } from '../../domain/joinCodes';
import type { Role } from '../../domain/records';
import type { RaceClient } from '../services/raceClient';
import { useCachedQuery } from './useCachedQuery';
import { useRaceDay } from './useRaceDay';
import { useShift } from './useShift';
import { useToasts } from './useToasts';

export type StaffTools = ReturnType<typeof useStaff>;

export function useStaff() {
  const shift = useShift();
  const toasts = useToasts();
  const eventId = useRaceDay().day.event.id;
  const query = useCachedQuery({
    name: 'staff',
    eventId,
    schema: staffReply,
    sendRequest: (api) => api.listStaff(eventId),
  });

  const { mutate, isPending } = useMutation({
    mutationFn: (ask: (api: RaceClient) => Promise<unknown>) => shift.call(ask, eventId),
    onSuccess: () => query.refetch(),
    onError: toasts.fail,
  });

  return {
    ...query,
    busy: isPending,
    changeRole: (userId: string, role: Role, onSuccess: () => void) =>
      mutate((api) => api.changeRole(eventId, userId, role), { onSuccess }),
    remove: (userId: string, onSuccess: () => void) =>
      mutate((api) => api.removeMember(eventId, userId), { onSuccess }),
    regenerate: (role: JoinRole, onSuccess: () => void) =>
      mutate((api) => api.regenerateJoinCode(eventId, role), { onSuccess }),
  };
}

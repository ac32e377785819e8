/** What the signed-in user can do with their account. */

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { checked } from '../../domain/checked';
import { displayName } from '../../domain/fields';
import { useSession } from './useSession';
import { useShift } from './useShift';
import { useSyncStatus } from './useSyncStatus';

export function useAccount() {
  const shift = useShift();
  const session = useSession();
  const queries = useQueryClient();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
  });

  return {
    name: session.signedIn?.user.displayName ?? '',
    unsent: useSyncStatus().pending,
    busy: isPending,
    error: error?.message,
    clearError: reset,
    signOut: () => mutate(session.signOut),
    deleteAccount: () => mutate(session.deleteAccount),

    rename: (typed: string, onSuccess: () => void) =>
      mutate(
        async () => {
          const name = checked(displayName, typed);
          await session.keepUser(await shift.call((api) => api.rename(name)));
        },
        { onSuccess },
      ),

    leave: (eventId: string) =>
      mutate(async () => {
        await shift.leave(eventId);
        void queries.invalidateQueries({ queryKey: ['events'] });
      }),
  };
}

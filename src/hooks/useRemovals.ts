/** The events that the user has been removed from, until they have read of it. */

import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isUnsent } from '../stores/queuedWrite';
import { useShift } from './useShift';

export function useRemovals() {
  const shift = useShift();
  const queries = useQueryClient();
  const removedFrom = useStore(shift.store, (state) => state.removedFrom);
  const writes = useStore(shift.outbox.store, (state) => state.writes);
  return {
    removals: Object.entries(removedFrom).map(([eventId, removal]) => ({
      eventId,
      ...removal,
      refused: writes.filter(
        (queued) =>
          queued.eventId === eventId && (isUnsent(queued) || queued.code === 'not_member'),
      ).length,
    })),
    dismiss(eventId: string) {
      shift.clearRemoval(eventId);
      void queries.invalidateQueries({ queryKey: ['events'] });
    },
  };
}

/** What the banner reports of the signal and the queue. */

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { cameBack, isUnsent } from '../stores/queuedWrite';
import { useShift } from './useShift';

export function useSyncStatus() {
  const shift = useShift();
  const offline = useStore(shift.store, (state) => state.offline);
  const queue = useStore(
    shift.outbox.store,
    useShallow(({ writes, unreadable }) => ({
      pending: writes.filter(isUnsent).length,
      returned: writes.filter((queued) => cameBack(queued) || queued.state === 'setAside').length,
      unreadable,
    })),
  );
  return { offline, ...queue };
}

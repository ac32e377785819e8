/** The queue as its owner sees it: what waits, what is stuck and what came back. */

import { useStore } from 'zustand';
import { cameBack, heldBack, type QueuedWrite } from '../stores/queuedWrite';
import { useShift } from './useShift';

export function useChanges() {
  const { outbox, sendNow, reload } = useShift();
  const { writes, unreadable } = useStore(outbox.store);
  const setAside = heldBack(writes);
  return {
    unreadable,
    returned: writes.filter(cameBack),
    setAside,
    waiting: writes.filter((queued) => queued.state === 'waiting' && !setAside.includes(queued)),
    sendNow,
    reload,
    retry: ({ write }: QueuedWrite) =>
      outbox.update(write.id, { state: 'waiting', faults: 0 }).then(sendNow),
    discard: ({ write }: QueuedWrite) => outbox.remove((queued) => queued.write.id === write.id),
    dismissAll: () => outbox.remove(cameBack),
  };
}

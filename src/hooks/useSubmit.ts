/** Makes writes from a tap, and shows why when they could not be made. */

import { useCallback } from 'react';
import type { Intent } from '../../domain/writes';
import { FeedContext, useProvided } from '../contexts/storeContexts';
import { tick } from '../services/haptics';
import { useToasts } from './useToasts';

interface Confirmation {
  message: string;
  /** The writes that take it back. */
  undo?: Intent[];
}

/** The function resolves to the writes made, or to nothing if none were. */
export function useSubmit() {
  const feed = useProvided(FeedContext);
  const toasts = useToasts();

  return useCallback(
    async (intents: Intent[], confirmation?: Confirmation) => {
      const attempt = (some: Intent[]) =>
        feed.submit(some).catch((error) => void toasts.fail(error));
      const writes = await attempt(intents);
      if (writes) tick();
      if (writes && confirmation) {
        const { message, undo } = confirmation;
        toasts.confirm(message, undo && (() => void attempt(undo)));
      }
      return writes;
    },
    [feed, toasts],
  );
}

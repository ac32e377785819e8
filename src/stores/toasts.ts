/** The one passing message at the foot of the screen. */

import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../domain/limits';

const SHOWN_FOR = 6 * SECOND;

export interface Toast {
  message: string;
  failed?: boolean;
  undo?: () => void;
}

export type Toasts = ReturnType<typeof createToasts>;

export function createToasts() {
  const store = createStore<{ toast?: Toast }>(() => ({}));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(toast?: Toast): void {
    clearTimeout(timer);
    store.setState({ toast });
    // A failure stays until it is dismissed, since the user may have looked away.
    if (toast && !toast.failed) timer = setTimeout(() => show(), SHOWN_FOR);
  }

  return {
    store,
    confirm: (message: string, undo?: () => void) => show({ message, undo }),
    fail: (error: unknown) => show({ message: (error as Error).message, failed: true }),
    dismiss: () => show(),
  };
}

/** Shows a passing message, and reads the one on show. */

import { useStore } from 'zustand';
import { DeviceContext, useProvided } from '../contexts/storeContexts';

export function useToasts() {
  return useProvided(DeviceContext).toasts;
}

export function useShownToast() {
  return useStore(useToasts().store, (state) => state.toast);
}

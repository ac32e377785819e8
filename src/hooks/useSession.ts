/** Who is signed in, and the ways to change that. */

import { useStore } from 'zustand';
import { DeviceContext, useProvided } from '../contexts/storeContexts';

export function useSession() {
  const { store, ...actions } = useProvided(DeviceContext).session;
  return { ...useStore(store), ...actions };
}

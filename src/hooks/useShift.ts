/** The signed-in user's calls, queue and events. */

import { ShiftContext, useProvided } from '../contexts/storeContexts';

export function useShift() {
  return useProvided(ShiftContext);
}

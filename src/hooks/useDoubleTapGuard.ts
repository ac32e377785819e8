/** Lets a control reject a finger's tap that was meant for the control previously at that point. */

import { useId } from 'react';
import { recordTap } from '../services/doubleTap';

export { clearPreviousTap } from '../services/doubleTap';

/** The returned function records a tap in window coordinates, and returns whether to act on it. */
export function useDoubleTapGuard(label: string, group?: string) {
  const controlId = useId();
  return (x: number, y: number) => recordTap({ x, y, time: Date.now(), controlId, label, group });
}

/** Turns the camera's stream of repeated readings into one call for each code that is held up. */

import { useCallback, useEffect, useRef } from 'react';
import { SECOND } from '../../domain/limits';
import { tick } from '../services/haptics';

const OUT_OF_SIGHT = 2.5 * SECOND;

/** Without `onScan`, new codes wait. The result never changes, as a browser keeps the first. */
export function useFreshScans(onScan: ((text: string) => void) | undefined) {
  const listener = useRef(onScan);
  const lastSeen = useRef(new Map<string, number>());
  useEffect(() => {
    listener.current = onScan;
  });

  return useCallback(({ data }: { data: string }) => {
    const stillHeldUp = Date.now() - (lastSeen.current.get(data) ?? 0) < OUT_OF_SIGHT;
    if (stillHeldUp || listener.current) lastSeen.current.set(data, Date.now());
    if (stillHeldUp || !listener.current) return;
    tick();
    listener.current(data);
  }, []);
}

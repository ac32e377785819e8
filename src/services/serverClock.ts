/** The server's time as near as this device can tell it, so that a wrong clock wins no conflict. */

import { SECOND } from '../../domain/limits';

// Smaller shifts are network delay, and not worth a write to storage.
const WORTH_KEEPING = 5 * SECOND;

export interface ServerClock {
  now(): number;
  hear(serverTime: number): void;
}

interface ClockParts {
  deviceTime: () => number;
  /** The offset known from before this start. */
  offset: number;
  keepOffset: (offset: number) => void;
}

export function serverClock({ deviceTime, offset, keepOffset }: ClockParts): ServerClock {
  let kept = offset;
  let latestHeard = 0;
  return {
    // A slow reply drags the offset back, but never to before what the server has already said.
    now: () => Math.max(deviceTime() + offset, latestHeard),
    hear(serverTime) {
      offset = serverTime - deviceTime();
      latestHeard = Math.max(latestHeard, serverTime);
      if (Math.abs(offset - kept) < WORTH_KEEPING) return;
      kept = offset;
      keepOffset(offset);
    },
  };
}

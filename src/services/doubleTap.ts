/** Detects the second half of a double tap landing on a control that the first half revealed. */

const MAX_INTERVAL_MS = 450;
const MAX_DISTANCE = 32;

export interface Tap {
  x: number;
  y: number;
  time: number;
  controlId: string;
  /** A control whose label has changed counts as another control. */
  label: string;
  /** Adjacent controls that are meant to be tapped in quick succession share a group. */
  group?: string;
}

let previousTap: Tap | undefined;

export function isStrayTap(previous: Tap, tap: Tap): boolean {
  const distance = Math.hypot(tap.x - previous.x, tap.y - previous.y);
  if (tap.time - previous.time > MAX_INTERVAL_MS || distance > MAX_DISTANCE) return false;
  if (tap.controlId === previous.controlId) return tap.label !== previous.label;
  return tap.group === undefined || tap.group !== previous.group;
}

/** Records `tap`, and returns whether it is intentional. */
export function recordTap(tap: Tap): boolean {
  if (previousTap && isStrayTap(previousTap, tap)) return false;
  previousTap = tap;
  return true;
}

export function clearPreviousTap(): void {
  previousTap = undefined;
}

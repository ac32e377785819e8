/** When a silent desktop counts as not connected. */

import { MINUTE } from './limits';

const SILENCE = 2 * MINUTE;

export function isDesktopAway(lastDesktopSync: string, now: number): boolean {
  return now - Date.parse(lastDesktopSync) > SILENCE;
}

/** Whether the transponder on the bike is the entered one, and the timing loop has seen it. */

import { isBefore } from 'date-fns/isBefore';
import { subHours } from 'date-fns/subHours';
import type { RaceDay } from './raceDay';
import type { Racer, TransponderStatus } from './records';

export const SIGHTING_HOURS = 24;

type Check = Pick<Racer, 'transponderId' | 'transponderRead' | 'transponderReadAt'>;

/** Labels print leading zeros and decoders drop them, so IDs are compared without. */
export function transponderKey(id: string): string {
  return id.replace(/^0+(?=\d)/, '');
}

/** Judged at the time of the check, so a verdict never goes stale by itself. */
export function transponderStatus(
  check: Check,
  sightings: RaceDay['sightings'],
): TransponderStatus {
  if (check.transponderReadAt === null) return 'unverified';
  const sighting = sightings.get(check.transponderRead);
  if (!sighting) return 'notSeen';
  if (transponderKey(check.transponderId) !== check.transponderRead) return 'mismatch';
  const earliest = subHours(check.transponderReadAt, SIGHTING_HOURS);
  return isBefore(sighting.seenAt, earliest) ? 'notSeen' : 'verified';
}

/**
 * The latest reading of each list, kept for the next reader. A reader gets it only when their own
 * glance has just shown the role and revision that it was read at, so it is never stale, whichever
 * server made the last write.
 */

import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../domain/limits';
import type { Caller } from '../database/actors';
import { cursorOf, type Vantage } from './glance';
import { read, type Reading, type Wanted } from './reads';

export type ReadKept = (caller: Caller, glance: Vantage, wanted: Wanted) => Promise<Reading>;

const MOST_CHARACTERS = 12_000_000;
const MOST_READINGS = 2000;

function keyOf({ role }: Vantage, { name, eventId, detail }: Wanted): string {
  return `${role} ${name} ${eventId} ${detail}`;
}

export function keptReadings(maxSize = MOST_CHARACTERS): ReadKept {
  if (maxSize === 0) return (caller, _glance, wanted) => read(caller, wanted);

  const kept = new LRUCache<string, Reading>({
    max: MOST_READINGS,
    maxSize,
    sizeCalculation: ({ json }) => json.length,
    ttl: MINUTE,
    ttlAutopurge: true,
  });
  const underWay = new Map<string, Promise<unknown>>();

  return async (caller, glance, wanted) => {
    const key = keyOf(glance, wanted);
    // A crew that opens an event together waits for one read. Its failure is its own caller's.
    if (underWay.has(key)) await Promise.allSettled([underWay.get(key)]);
    const latest = kept.get(key);
    if (latest && cursorOf(latest) === cursorOf(glance)) return latest;

    const fresh = read(caller, wanted).then((reading) => {
      // Under the role that it was really read as, which may have changed since the glance.
      kept.set(keyOf(reading, wanted), reading);
      return reading;
    });
    underWay.set(key, fresh);
    return fresh.finally(() => underWay.delete(key));
  };
}

/** The poll that keeps a device's copy of an event fresh. */

import type { DayReply } from '../../domain/api';
import type { Caller } from '../database/actors';
import { cursorOf, glanceAt, revisionHeld, type Vantage } from './glance';
import type { ReadKept } from './keptReadings';
import { read, type Reading } from './reads';

/** A `DayReply`: what changed since the cursor, or all of the event. */
export async function readDay(
  readKept: ReadKept,
  caller: Caller,
  eventId: string,
  cursor?: string,
): Promise<string> {
  const glance = await glanceAt(caller, eventId);
  const head = (vantage: Vantage, whole: boolean) =>
    JSON.stringify({
      cursor: cursorOf(vantage),
      revision: vantage.revision,
      role: vantage.role,
      lastDesktopSync: glance.lastDesktopSync,
      whole,
    } satisfies DayReply);
  // Spliced in as text: parsing megabytes of JSON only to write them out again would cost the most.
  const withChanges = (reading: Reading, whole: boolean) =>
    `${head(reading, whole).slice(0, -1)},"changes":${reading.json}}`;

  const held = revisionHeld(cursor, glance);
  if (held === glance.revision) return head(glance, false);
  if (held !== undefined) {
    const changes = await read(caller, { name: 'daySince', eventId, detail: held });
    // The role can change between the two statements, and the cursor is then of no use.
    if (revisionHeld(cursor, changes) === held) return withChanges(changes, false);
  }
  return withChanges(await readKept(caller, glance, { name: 'wholeDay', eventId }), true);
}

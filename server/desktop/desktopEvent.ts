/** Finds a desktop's event by the desktop's own id, and turns its ids into ours. */

import type { IdOf } from '../../domain/desktop/merge';
import {
  applyChanges,
  emptyDay,
  type Changes,
  type RaceDay,
  type Rows,
} from '../../domain/raceDay';
import type { RaceEvent } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { asDesktop, type Caller } from '../database/actors';
import { one, type Transaction } from '../database/database';
import { encodeChanges } from '../database/saveChanges';
import { also, EVENT_COLUMNS } from '../database/selects';
import { derivedId, idsIn } from './derivedIds';

export { derivedId };

export interface DesktopEvent {
  tx: Transaction;
  event: RaceEvent;
  idOf: IdOf;
}

/** Locks the event. Every call from the desktop counts as a heartbeat. */
export async function enterEvent(
  tx: Transaction,
  eventId: string,
  now: Date,
): Promise<DesktopEvent> {
  const [event] = await tx.query<RaceEvent>(
    `update events set last_desktop_sync = $2 where id = $1 returning ${EVENT_COLUMNS}`,
    [eventId, now],
  );
  if (!event) throw new Refusal('not_found', 'This desktop has not published that event.');
  return { tx, event, idOf: idsIn(eventId) };
}

export function inDesktopEvent<Result>(
  caller: Caller,
  ownEventId: string,
  work: (entered: DesktopEvent) => Promise<Result>,
): Promise<Result> {
  return asDesktop(caller, async (tx, desktopId) =>
    work(await enterEvent(tx, derivedId(desktopId, ownEventId), caller.now)),
  );
}

/** `sql` comes from `selectRows`, with the event's id as `$1`. */
export async function loadDay({ tx, event }: DesktopEvent, sql: string, values: unknown[] = []) {
  const { rows } = await one(tx.query<{ rows: Rows }>(sql, [event.id, ...values]));
  return applyChanges(emptyDay(event), rows);
}

export function currentRevision({ tx, event }: DesktopEvent): Promise<{ revision: number }> {
  return one(tx.query('select revision from events where id = $1', [event.id]));
}

export function saveDay(entered: DesktopEvent, before: RaceDay, changes: Changes) {
  const encoded = JSON.stringify(encodeChanges(before, changes));
  entered.tx.send('select save_changes($1, $2)', [entered.event.id, encoded]);
  return currentRevision(entered);
}

/** Looks up the desktop's own id for each of ours. */
export async function ownIds({ tx, event }: DesktopEvent, ids: string[]) {
  const copies = await tx.query<{ id: string; desktop_id: string }>(
    `select id, desktop_id from desktop_copies where id = any ($2) and ${also('event_id = $1')}`,
    [event.id, [...new Set(ids)]],
  );
  const own = new Map(copies.map((copy) => [copy.id, copy.desktop_id]));
  return (id: string) => own.get(id) ?? id;
}

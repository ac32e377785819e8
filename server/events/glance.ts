/** The one statement that every read of an event starts with, and all that an unchanged poll costs. */

import { setImmediate } from 'node:timers';
import DataLoader from 'dataloader';
import type { Role } from '../../domain/records';
import { notMember, Refusal } from '../../domain/refusal';
import { SESSION_ENDED_MESSAGE, type Caller } from '../database/actors';
import { perDatabase } from '../database/database';
import { hashOf } from '../secrets';

/** All that a read of an event depends on, apart from what it asks for. */
export interface Vantage {
  role: Role;
  revision: number;
  /** Changes when the database is restarted or restored, or the event is made anew. */
  lineage: string;
}

export interface Glance extends Vantage {
  lastDesktopSync: string;
}

type Sight = { signedIn: boolean } & (Glance | { role: null });

/** Polls that arrive together share a statement. None is answered by one that began before it. */
const lookout = perDatabase(
  (database) =>
    new DataLoader<{ caller: Caller; eventId: string }, Sight>(
      (polls) =>
        database.query<Sight>('select * from glance_at_events($1, $2, $3)', [
          polls.map(({ caller }) => hashOf(caller.bearer).toString('hex')),
          polls.map(({ eventId }) => eventId),
          polls.at(-1)?.caller.now,
        ]),
      { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
    ),
);

export async function glanceAt(caller: Caller, eventId: string): Promise<Glance> {
  const sight = await lookout(caller.database).load({ caller, eventId });
  if (!sight.signedIn) throw new Refusal('signed_out', SESSION_ENDED_MESSAGE);
  if (sight.role === null) throw notMember();
  return sight;
}

type CursorState = Omit<Vantage, 'role'> & { role: Role | 'desktop' };

/** Names what a reader holds: this history of the event, up to this revision, as this role sees it. */
export function cursorOf({ lineage, role, revision }: CursorState): string {
  return `${lineage}.${role}.${revision}`;
}

/** The revision that a cursor has reached, or nothing when its holder must read everything again. */
export function revisionHeld(cursor: string | undefined, now: CursorState): number | undefined {
  const revision = Number(/\d+$/.exec(cursor ?? '')?.[0]);
  const usable = revision <= now.revision && cursor === cursorOf({ ...now, revision });
  return usable ? revision : undefined;
}

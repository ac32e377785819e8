/** The one statement that every read of an event starts with, and all that an unchanged poll costs. */

import type { Role } from '../../domain/records';
import { notMember } from '../../domain/refusal';
import type { Caller } from '../database/actors';
import { one } from '../database/database';
import { hashOf } from '../secrets';

export interface Glance {
  role: Role;
  revision: number;
  /** Changes when the database is restarted or restored. */
  lineage: string;
  lastDesktopSync: string;
}

export async function glanceAt(caller: Caller, eventId: string): Promise<Glance> {
  const glance = await one(
    caller.database.query<Glance | { role: null }>('select * from glance_at_event($1, $2, $3)', [
      hashOf(caller.bearer),
      caller.now,
      eventId,
    ]),
  );
  if (glance.role === null) throw notMember();
  return glance;
}

/** Names what a reader holds: this history of the event, up to this revision, as this role sees it. */
export function cursorOf({ lineage, role, revision }: Glance): string {
  return `${lineage}.${role}.${revision}`;
}

/** The revision that a cursor has reached, or nothing when its holder must read everything again. */
export function revisionHeld(cursor: string | undefined, glance: Glance): number | undefined {
  const revision = Number(/\d+$/.exec(cursor ?? '')?.[0]);
  const usable = revision <= glance.revision && cursor === cursorOf({ ...glance, revision });
  return usable ? revision : undefined;
}

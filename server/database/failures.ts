/** Sorts database failures into refusals, passing trouble and our own faults. */

import pg from 'pg';
import { Refusal, type RefusalCode } from '../../domain/refusal';

const RAISED_BY_REFUSE = 'GH000';
const INSUFFICIENT_PRIVILEGE = '42501';
const UNIQUE_VIOLATION = '23505';
const NAMED_BY_DEVICES = ['results', 'lost_edits'];
// Connection, login, missing database, rollback, resources, lock, shutdown, I/O, read-only standby.
const PASSING = /^(08|28|3D|40|53|55|57|58|25006|25P03)/;

/** When a migration lacks a privilege, PostgreSQL doesn't say which would do. */
export function explainStartFailure(failure: unknown): never {
  if (!(failure instanceof pg.DatabaseError) || failure.code !== INSUFFICIENT_PRIVILEGE)
    throw failure;
  throw new Error(
    `${failure.message}\nThe user in DATABASE_URL must own the database, and either have CREATEROLE or be granted the roles gatehand_race and gatehand_door.`,
  );
}

export function explainFailure(failure: unknown): never {
  if (failure instanceof pg.DatabaseError && !PASSING.test(failure.code ?? '')) {
    if (failure.code === RAISED_BY_REFUSE) {
      throw new Refusal(failure.detail as RefusalCode, failure.message);
    }
    if (failure.code === INSUFFICIENT_PRIVILEGE) {
      throw new Refusal('forbidden', "Your role can't make that change.");
    }
    // Results and notices take their ids from the write's, which another user may have used.
    if (failure.code === UNIQUE_VIOLATION && NAMED_BY_DEVICES.includes(failure.table ?? '')) {
      throw new Refusal('conflict', 'That Idempotency-Key belongs to another change.');
    }
    throw failure;
  }
  throw new Refusal('unavailable', "The server can't reach its database. Try again shortly.", {
    cause: failure,
  });
}

/** Sorts database failures into refusals, passing trouble and our own faults. */

import pg from 'pg';
import { Refusal, type RefusalCode } from '../../domain/refusal';

const RAISED_BY_REFUSE = 'GH000';
const INSUFFICIENT_PRIVILEGE = '42501';
const UNIQUE_VIOLATION = '23505';
const LOCK_NOT_AVAILABLE = '55P03';
const TABLES_KEYED_BY_WRITE_ID = ['results', 'lost_edits', 'receipts'];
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

/** Whether `failure`, as thrown by `explainFailure`, was caused by `lock_timeout`. */
export function isLockTimeout(failure: unknown): boolean {
  const cause = failure instanceof Refusal ? failure.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === LOCK_NOT_AVAILABLE;
}

export function explainFailure(failure: unknown): never {
  if (failure instanceof pg.DatabaseError && !PASSING.test(failure.code ?? '')) {
    if (failure.code === RAISED_BY_REFUSE) {
      throw new Refusal(failure.detail as RefusalCode, failure.message);
    }
    if (failure.code === INSUFFICIENT_PRIVILEGE) {
      throw new Refusal('forbidden', "Your role can't make that change.");
    }
    // Another user, or a concurrent write to another event, has used the same write id.
    if (
      failure.code === UNIQUE_VIOLATION &&
      TABLES_KEYED_BY_WRITE_ID.includes(failure.table ?? '')
    ) {
      throw new Refusal('conflict', 'That Idempotency-Key belongs to another change.');
    }
    throw failure;
  }
  throw new Refusal('unavailable', "The server can't reach its database. Try again shortly.", {
    cause: failure,
  });
}

/** The three ways that a request enters the database. */

import { hashOf } from '../secrets';
import { one, type Database, type Transaction } from './database';

/** Whoever is calling, at the time of the call. */
export interface Caller {
  database: Database;
  /** A session token or a desktop key. */
  bearer: string;
  now: Date;
}

/** `session_holder` raises the same text. Batches report it per caller, since raising fails them all. */
export const SESSION_ENDED_MESSAGE = 'Your session has ended. Sign in again.';

export function asUser<Result>(caller: Caller, work: (tx: Transaction) => Promise<Result>) {
  return caller.database.transaction((tx) => {
    tx.send('select act_as_user($1, $2)', [hashOf(caller.bearer), caller.now]);
    return work(tx);
  });
}

export function asDesktop<Result>(
  caller: Caller,
  work: (tx: Transaction, desktopId: string) => Promise<Result>,
) {
  return caller.database.transaction(async (tx) => {
    const desktop = tx.query<{ id: string }>('select act_as_desktop($1) as id', [
      hashOf(caller.bearer),
    ]);
    return work(tx, (await one(desktop)).id);
  });
}

/** For accounts and joining, which come before any role in an event. */
export function atDoor<Result>(database: Database, work: (tx: Transaction) => Promise<Result>) {
  return database.transaction((tx) => {
    tx.send('set local role gatehand_door');
    return work(tx);
  });
}

export function atDoorAsUser<Result>(
  caller: Caller,
  work: (tx: Transaction, userId: string) => Promise<Result>,
) {
  return atDoor(caller.database, async (tx) => {
    const holder = tx.query<{ id: string }>('select session_holder($1, $2) as id', [
      hashOf(caller.bearer),
      caller.now,
    ]);
    return work(tx, (await one(holder)).id);
  });
}

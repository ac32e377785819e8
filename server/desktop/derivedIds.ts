/** Our ids for a desktop's. Publishing again, even into a restored database, gives the same ones. */

import type { IdOf } from '../../domain/desktop/merge';
import { hashOf } from '../secrets';

const MARK_LENGTH = 3;
const HASH_LENGTH = 11;

/** The owner of an event is its desktop, and the owner of any other record is its event. */
export function derivedId(ownerId: string, ...names: string[]): string {
  const hash = hashOf(JSON.stringify([ownerId, ...names])).toString('base64url');
  return ownerId.slice(-MARK_LENGTH) + hash.slice(0, HASH_LENGTH);
}

/** The same for all of an event's records, and almost never for two events'. */
export function eventMarkOf(recordId: string): string {
  return recordId.slice(0, MARK_LENGTH);
}

/** Remembers its answers, since a publish names each record several times. */
export function idsIn(eventId: string): IdOf {
  const known = new Map<string, string>();
  return (table, desktopId) => {
    const key = `${table} ${desktopId}`;
    const id = known.get(key) ?? derivedId(eventId, table, desktopId);
    known.set(key, id);
    return id;
  };
}

/** Deletes codes, sessions and throttle counts that have run out. */

import { atDoor } from '../database/actors';
import type { Database } from '../database/database';

export async function sweepExpired(database: Database, now: Date): Promise<void> {
  for (const table of ['sessions', 'sign_in_codes', 'promoter_codes', 'attempts']) {
    await atDoor(database, (tx) => tx.query(`delete from ${table} where expires_at <= $1`, [now]));
  }
}

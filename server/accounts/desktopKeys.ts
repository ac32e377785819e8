/** The keys with which scoring computers publish. Only their hashes are stored. */

import { checked } from '../../domain/checked';
import { requiredText } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { atDoor } from '../database/actors';
import type { Database } from '../database/database';
import { hashOf, newToken } from '../secrets';

const desktopName = requiredText("The desktop's name", LIMITS.name);

export async function createDesktopKey(database: Database, name: string): Promise<string> {
  const key = newToken();
  await atDoor(database, (tx) =>
    tx.query('insert into desktops (name, key_hash) values ($1, $2)', [
      checked(desktopName, name),
      hashOf(key),
    ]),
  );
  return key;
}

/** Ends a lost or leaked key. The desktop keeps its events. */
export function replaceDesktopKey(database: Database, name: string): Promise<string> {
  return atDoor(database, async (tx) => {
    const named = await tx.query('select from desktops where name = $1', [name]);
    if (named.length !== 1) {
      throw new Refusal(
        'conflict',
        `${named.length} desktops are named "${name}"; there must be one.`,
      );
    }
    const key = newToken();
    tx.send('update desktops set key_hash = $2 where name = $1', [name, hashOf(key)]);
    return key;
  });
}

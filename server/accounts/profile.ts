/** What signed-in users do with their own account. */

import type { User } from '../../domain/records';
import { atDoorAsUser, type Caller } from '../database/actors';
import { one } from '../database/database';
import { hashOf } from '../secrets';

export const USER_COLUMNS = 'id, display_name as "displayName"';

export function rename(caller: Caller, displayName: string): Promise<User> {
  return atDoorAsUser(caller, (tx, userId) =>
    one(
      tx.query<User>(`update users set display_name = $2 where id = $1 returning ${USER_COLUMNS}`, [
        userId,
        displayName,
      ]),
    ),
  );
}

export async function closeSession(caller: Caller): Promise<void> {
  await atDoorAsUser(caller, (tx) =>
    tx.query('delete from sessions where token_hash = $1', [hashOf(caller.bearer)]),
  );
}

/** Foreign keys end the user's sessions and roles, and take their name off logs and results. */
export async function deleteAccount(caller: Caller): Promise<void> {
  await atDoorAsUser(caller, (tx, userId) => tx.query('delete from users where id = $1', [userId]));
}

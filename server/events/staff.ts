/** The promoter's hold on who works an event. */

import type { JoinCodeReply, StaffMember, StaffReply } from '../../domain/api';
import type { JoinRole } from '../../domain/joinCodes';
import { requireAbility } from '../../domain/permissions';
import type { Role } from '../../domain/records';
import { notMember, Refusal } from '../../domain/refusal';
import { asUser, type Caller } from '../database/actors';
import { one, type Transaction } from '../database/database';
import { glanceAt } from './glance';
import { unusedCode } from './joining';

const JOIN_CODE_COLUMNS = 'code as "joinCode", role as "joinRole"';

/** The role is read under the lock, so of two promoters demoting each other only the first can. */
async function lockStaff(tx: Transaction, eventId: string) {
  const { role, userId } = await one(
    tx.query<{ role: Role | null; userId: string }>(
      'select lock_event($1) as role, acting_user() as "userId"',
      [eventId],
    ),
  );
  if (!role) throw notMember();
  return { role, userId };
}

function requireFound(members: unknown[]): void {
  if (members.length === 0) throw new Refusal('not_found', 'That person is not on the staff.');
}

async function replaceJoinCode(tx: Transaction, eventId: string, role?: JoinRole) {
  return one(
    tx.query<JoinCodeReply>(
      `update join_codes set code = $2, role = coalesce($3, role)
       where event_id = $1 returning ${JOIN_CODE_COLUMNS}`,
      [eventId, await unusedCode(tx), role],
    ),
  );
}

export async function listStaff(caller: Caller, eventId: string): Promise<StaffReply> {
  requireAbility((await glanceAt(caller, eventId)).role, 'manageStaff');
  return asUser(caller, async (tx) => {
    const [staff, [joinCode]] = await Promise.all([
      tx.query<StaffMember>(
        `select user_id as "userId", display_name_of(user_id) as "displayName", role, iso(added_at) as "addedAt"
         from staff where event_id = $1 order by added_at, user_id`,
        [eventId],
      ),
      tx.query<JoinCodeReply>(`select ${JOIN_CODE_COLUMNS} from join_codes where event_id = $1`, [
        eventId,
      ]),
    ]);
    if (!joinCode) throw new Refusal('forbidden', 'You are no longer a promoter of this event.');
    return { staff, ...joinCode };
  });
}

export function changeRole(caller: Caller, eventId: string, userId: string, role: Role) {
  return asUser(caller, async (tx) => {
    requireAbility((await lockStaff(tx, eventId)).role, 'manageStaff');
    requireFound(
      await tx.query(
        'update staff set role = $3 where event_id = $1 and user_id = $2 returning 1',
        [eventId, userId, role],
      ),
    );
  });
}

/** Anyone may leave. Removing someone else also replaces the join code, which they know. */
export function removeMember(caller: Caller, eventId: string, userId: string) {
  return asUser(caller, async (tx) => {
    const actor = await lockStaff(tx, eventId);
    if (actor.userId !== userId) {
      requireAbility(actor.role, 'manageStaff');
      await replaceJoinCode(tx, eventId);
    }
    requireFound(
      await tx.query('delete from staff where event_id = $1 and user_id = $2 returning 1', [
        eventId,
        userId,
      ]),
    );
  });
}

export function regenerateJoinCode(caller: Caller, eventId: string, role?: JoinRole) {
  return asUser(caller, async (tx) => {
    requireAbility((await lockStaff(tx, eventId)).role, 'manageStaff');
    return replaceJoinCode(tx, eventId, role);
  });
}

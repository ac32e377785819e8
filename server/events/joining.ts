/** The events that a user works, and joining another by its code. */

import type { ListedEvent } from '../../domain/api';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '../../domain/joinCodes';
import type { Role } from '../../domain/records';
import { notMember, Refusal } from '../../domain/refusal';
import { allowance } from '../accounts/throttles';
import { asUser, atDoorAsUser, type Caller } from '../database/actors';
import { one, type Transaction } from '../database/database';
import { EVENT_COLUMNS } from '../database/selects';
import { hashOf, newCode } from '../secrets';

interface Invitation {
  eventId: string;
  role: Role;
}

export function listEvents(caller: Caller): Promise<ListedEvent[]> {
  return asUser(caller, (tx) =>
    tx.query<ListedEvent>(
      `select ${EVENT_COLUMNS}, role, iso(last_desktop_sync) as "lastDesktopSync"
       from staff join events on events.id = staff.event_id
       where staff.user_id = acting_user() order by events.date desc, name`,
    ),
  );
}

/** Staff and promoter codes go into the same box, so neither kind may repeat the other. */
export async function unusedCode(tx: Transaction): Promise<string> {
  const code = newCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);
  const { free } = await one(
    tx.query<{ free: boolean }>('select code_is_free($1) as free', [code]),
  );
  return free ? code : unusedCode(tx);
}

async function redeem(tx: Transaction, code: string, now: Date): Promise<Invitation | undefined> {
  const invitations = await tx.query<Invitation>(
    `with used as (delete from promoter_codes where code_hash = $2 and expires_at > $3 returning event_id)
     select event_id as "eventId", 'promoter' as role from used
     union all select event_id, role from join_codes where code = $1`,
    [code, hashOf(code), now],
  );
  return invitations[0];
}

function unknownCode(): Refusal {
  return new Refusal('not_found', 'No event has that code. Check it with the promoter.');
}

async function admit(
  tx: Transaction,
  userId: string,
  { eventId, role, code }: Invitation & { code: string },
  now: Date,
): Promise<void> {
  // Joining again changes nothing, but the desktop's code can promote a member.
  tx.send(
    `insert into staff (event_id, user_id, role, added_at) values ($1, $2, $3, $4)
     on conflict (user_id, event_id) do update set role = excluded.role where excluded.role = 'promoter'`,
    [eventId, userId, role, now],
  );
  // That may have waited for this very user's removal, which replaced the code.
  const standing = await tx.query('select from join_codes where code = $1', [code]);
  if (role !== 'promoter' && standing.length === 0) throw unknownCode();
}

export async function joinEvent(
  caller: Caller,
  code: string,
  address: string,
): Promise<ListedEvent> {
  const invitation = await atDoorAsUser(caller, async (tx, userId) => {
    const byUser = await allowance(tx, 'joinsByUser', userId, caller.now);
    const fromAddress = await allowance(tx, 'joinsFromAddress', address, caller.now);
    const found = await redeem(tx, code, caller.now);
    if (found) await admit(tx, userId, { ...found, code }, caller.now);
    else await Promise.all([byUser.spend(), fromAddress.spend()]);
    return found;
  });
  if (!invitation) throw unknownCode();
  const event = (await listEvents(caller)).find(({ id }) => id === invitation.eventId);
  if (!event) throw notMember();
  return event;
}

/** The change log as the promoter reads it, newest first. */

import type { ActivityReply, LoggedChange } from '../../domain/api';
import { requireAbility } from '../../domain/permissions';
import { asUser, type Caller } from '../database/actors';
import { glanceAt } from './glance';

const PAGE = 100;

export const CHANGE_COLUMNS = `
  log.id, entity, entity_id as "entityId", field, old_value as "oldValue", new_value as "newValue",
  user_id as "userId", display_name_of(user_id) as "userName", iso(at) as at,
  applied_by_desktop as "appliedByDesktop"`;

export async function readActivity(
  caller: Caller,
  eventId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<ActivityReply> {
  requireAbility((await glanceAt(caller, eventId)).role, 'oversee');
  const rows = await asUser(caller, (tx) =>
    tx.query<LoggedChange & { sequence: string }>(
      `select sequence, ${CHANGE_COLUMNS} from change_log log
       where event_id = $1 and sequence < $2 order by sequence desc limit ${PAGE + 1}`,
      [eventId, before],
    ),
  );
  const page = rows.slice(0, PAGE);
  return {
    changes: page.map(({ sequence: _sequence, ...change }) => change),
    older: rows.length > PAGE ? Number(page.at(-1)?.sequence) : null,
  };
}

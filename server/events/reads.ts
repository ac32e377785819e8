/** An event's records as JSON text. Each read is one statement, so it is of one revision. */

import { notFound, TABLE_NAMES } from '../../domain/raceDay';
import { notMember } from '../../domain/refusal';
import type { Caller } from '../database/actors';
import {
  also,
  EVENT_COLUMNS,
  IN_EVENT,
  jsonObject,
  recordLists,
  type Conditions,
} from '../database/selects';
import { hashOf } from '../secrets';
import type { Vantage } from './glance';

export interface Reading extends Vantage {
  json: string;
}

/**
 * `$2` and `$3` name the actor. The event is looked up only once that has given its row, and were
 * it ever looked up sooner, row security would find no actor and show nothing.
 */
function reading(members: Record<string, string>, known = 'true'): string {
  return `select seen.* from act_as_user($2, $3) actor, lateral (
    select revision, role_in(id) as role, lineage() || edition as lineage,
      ${jsonObject(members)}::text as json, ${known} as known
    from events where id = $1 and actor is not null offset 0) seen`;
}

function list(conditions: Conditions, known?: string): string {
  return reading({ revision: 'revision', ...recordLists(conditions) }, known);
}

function everyTable(condition: string): Conditions {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, condition]));
}

const CHANGED = `${IN_EVENT} and t.revision > $4`;
const STANDING = `${IN_EVENT} and not t.withdrawn`;
const RIDING = 't.entry_id not in (select id from entries where event_id = $1 and withdrawn)';
const EVENT = `(select row_to_json(event) from (select ${EVENT_COLUMNS}) event)`;

const READS = {
  entries: list({
    classes: `${STANDING} order by t.name`,
    racers: `${IN_EVENT} and ${also('t.id in (select racer_id from entries where event_id = $1 and not withdrawn)')}`,
    entries: STANDING,
  }),
  motos: list({
    motos: `${STANDING} order by t."order", t.id`,
    picks: `${IN_EVENT} and ${RIDING}
      and t.moto_id not in (select id from motos where event_id = $1 and withdrawn)
      order by t.moto_id, t.position`,
  }),
  picks: list(
    { picks: `t.moto_id = $4 and ${RIDING} order by t.position` },
    'exists (select from motos where motos.id = $4 and event_id = $1)',
  ),
  sightings: list({ sightings: `${IN_EVENT} order by t.seen_at desc` }),
  wholeDay: reading({ event: EVENT, ...recordLists(everyTable(IN_EVENT)) }),
  daySince: reading({
    event: EVENT,
    ...recordLists({
      ...everyTable(CHANGED),
      racers: `t.id = any (array(
        select id from racers t where ${CHANGED} union select id from member_cards t where ${CHANGED}))`,
    }),
    droppedPicks: `array(select id from dropped_picks t where ${CHANGED})`,
  }),
};

export type ReadName = keyof typeof READS;

export interface Wanted {
  name: ReadName;
  eventId: string;
  /** The moto's id or the revision, where the read takes one. */
  detail?: string | number;
}

export async function read(caller: Caller, { name, eventId, detail }: Wanted): Promise<Reading> {
  const [found] = await caller.database.query<Reading & { known: boolean }>(READS[name], [
    eventId,
    hashOf(caller.bearer),
    caller.now,
    ...(detail === undefined ? [] : [detail]),
  ]);
  if (!found) throw notMember();
  if (!found.known) throw notFound('motos');
  return found;
}

/** An event's records as JSON text. Each read is one statement, so it is of one revision. */

import type { DayReply } from '../../domain/api';
import { notFound, TABLE_NAMES } from '../../domain/raceDay';
import { notMember } from '../../domain/refusal';
import { asUser, type Caller } from '../database/actors';
import {
  EVENT_COLUMNS,
  IN_EVENT,
  jsonObject,
  recordLists,
  type Conditions,
} from '../database/selects';
import { cursorOf, glanceAt, revisionHeld } from './glance';

export interface Reading {
  revision: number;
  json: string;
}

function reading(members: Record<string, string>, known = 'true'): string {
  return `select revision, ${jsonObject(members)}::text as json, ${known} as known from events where id = $1`;
}

function list(conditions: Conditions, known?: string): string {
  return reading({ revision: 'revision', ...recordLists(conditions) }, known);
}

function everyTable(condition: string): Conditions {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, condition]));
}

const CHANGED = `${IN_EVENT} and t.revision > $2`;
const STANDING = `${IN_EVENT} and not t.withdrawn`;
const RIDING = 't.entry_id not in (select id from entries where event_id = $1 and withdrawn)';
const EVENT = `(select row_to_json(event) from (select ${EVENT_COLUMNS}) event)`;

const READS = {
  entries: list({
    classes: `${STANDING} order by t.name`,
    racers: `${IN_EVENT} and t.id in (select racer_id from entries where event_id = $1 and not withdrawn)`,
    entries: STANDING,
  }),
  motos: list({
    motos: `${STANDING} order by t."order", t.id`,
    picks: `${IN_EVENT} and ${RIDING}
      and t.moto_id not in (select id from motos where event_id = $1 and withdrawn)
      order by t.moto_id, t.position`,
  }),
  picks: list(
    { picks: `t.moto_id = $2 and ${RIDING} order by t.position` },
    'exists (select from motos where motos.id = $2 and event_id = $1)',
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

/** `values` is the event's id, then the moto's or the revision where the read takes one. */
export async function read(caller: Caller, name: ReadName, values: unknown[]): Promise<Reading> {
  const [found] = await asUser(caller, (tx) =>
    tx.query<Reading & { known: boolean }>(READS[name], values),
  );
  if (!found) throw notMember();
  if (!found.known) throw notFound('motos');
  return found;
}

/** A `DayReply`: what changed since the cursor, or all of the event. */
export async function readDay(caller: Caller, eventId: string, cursor?: string): Promise<string> {
  const glance = await glanceAt(caller, eventId);
  const held = revisionHeld(cursor, glance);
  const whole = held === undefined;
  const head = (revision: number) =>
    JSON.stringify({
      cursor: cursorOf({ ...glance, revision }),
      revision,
      role: glance.role,
      lastDesktopSync: glance.lastDesktopSync,
      whole,
    } satisfies DayReply);
  if (held === glance.revision) return head(held);

  const changes = await (whole
    ? read(caller, 'wholeDay', [eventId])
    : read(caller, 'daySince', [eventId, held]));
  // Spliced in as text: parsing megabytes of JSON only to write them out again would cost the most.
  return `${head(changes.revision).slice(0, -1)},"changes":${changes.json}}`;
}

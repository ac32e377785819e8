/** SQL that reads records in the API's own shape, so that PostgreSQL's JSON can go out untouched. */

import { isCardField } from '../../domain/permissions';
import type { TableName } from '../../domain/raceDay';
import { fieldsOf, snakeCase } from './tables';

// As JSON, the date reaches us as text that no time zone can move.
export const EVENT_COLUMNS =
  'id, name, to_json(date) as date, track, current_moto_id as "currentMotoId"';

export const IN_EVENT = 't.event_id = $1';

/**
 * A condition that is tested on rows but never used to find them. Without statistics, as just after
 * a first publish, PostgreSQL would otherwise walk the whole event for each row that it wants.
 */
export function also(condition: string): string {
  return `(${condition}) is true`;
}

/** A join that can only be made by looking each id up in the index, for the same reason. */
export function byId(table: string, id: string, eventId: string): string {
  return `${table}.id = any (array[${id}]) and ${also(`${table}.event_id = ${eventId}`)}`;
}

function column(field: string): string {
  const stored = `${isCardField(field) ? 'card' : 't'}."${snakeCase(field)}"`;
  if (field.endsWith('At')) return `iso(${stored})`;
  // Row security hides the card from most roles, who then read it as blank.
  if (isCardField(field) && field !== 'memberExpiry') return `coalesce(${stored}, '')`;
  return stored;
}

/** The table is `t` in `condition`. */
function selectRecords(records: TableName, condition: string, { stamps = false } = {}) {
  const columns = fieldsOf(records, { stamps }).map((field) => `${column(field)} as "${field}"`);
  const card =
    records === 'racers'
      ? `left join member_cards card on ${byId('card', 't.id', 't.event_id')}`
      : '';
  return `select ${columns.join(', ')} from ${snakeCase(records)} t ${card} where ${condition}`;
}

/** A query's rows as one JSON array. Unlike `json_agg`, this puts no spaces between them. */
function jsonArray(query: string): string {
  return `array_to_json(array(select listed from (${query}) listed))`;
}

/** SQL expressions as one JSON object, under their keys. */
export function jsonObject(members: Record<string, string>): string {
  const columns = Object.entries(members).map(([key, value]) => `${value} as "${key}"`);
  return `(select row_to_json(members) from (select ${columns.join(', ')}) members)`;
}

export type Conditions = Partial<Record<TableName, string>>;

/** For `jsonObject`: each named table's rows that meet its condition. */
export function recordLists(conditions: Conditions, options?: { stamps: boolean }) {
  return Object.fromEntries(
    Object.entries(conditions).map(([records, condition]) => [
      records,
      jsonArray(selectRecords(records as TableName, condition, options)),
    ]),
  );
}

/** A statement whose one value, `rows`, holds what the domain's rules need to run. */
export function selectRows(conditions: Conditions, options = { stamps: true }): string {
  return `select ${jsonObject(recordLists(conditions, options))} as rows`;
}

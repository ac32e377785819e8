/** Stores the row changes that a rule of the domain gave. The triggers check and log them. */

import type { Changes, RaceDay } from '../../domain/raceDay';
import { also, byId } from './selects';
import { snakeCase, STORED_TABLES, type StoredTable } from './tables';

type Row = { id: string } & Record<string, unknown>;

interface Step {
  name: string;
  /** `$1` is the event's id, and `given` is SQL for the JSON that `listFor` gave. */
  sql(given: string): string;
  listFor(before: RaceDay, changes: Changes): unknown[] | undefined;
}

function stepsFor({ records, name, fields }: StoredTable): Step[] {
  const pairs = ['id', ...fields].map((field) => [field, snakeCase(field)] as const);
  const columns = fields.map((field) => `"${snakeCase(field)}"`);
  const rowsIn = (given: string) => `jsonb_populate_recordset(null::${name}, ${given}) given`;
  const rowsWhere =
    (test: (was: Row | undefined, row: Row) => unknown): Step['listFor'] =>
    (before, changes) =>
      (changes[records] as Row[] | undefined)
        ?.filter((row) => test(before[records].get(row.id) as Row | undefined, row))
        .map((row) => Object.fromEntries(pairs.map(([field, column]) => [column, row[field]])));

  return [
    {
      name: `add ${name}`,
      sql: (given) =>
        `insert into ${name} (event_id, id, ${columns}) select $1, id, ${columns} from ${rowsIn(given)}`,
      listFor: rowsWhere((was) => !was),
    },
    {
      name: `alter ${name}`,
      sql: (given) => `
        update ${name} t set ${columns.map((column) => `${column} = given.${column}`)}
        from ${rowsIn(given)} where ${byId('t', 'given.id', '$1')}`,
      listFor: rowsWhere((was, row) => was && fields.some((field) => was[field] !== row[field])),
    },
  ];
}

const STEPS: Step[] = [
  ...STORED_TABLES.flatMap(stepsFor),
  {
    name: 'drop picks',
    sql: (given) => `
      delete from picks
      where id = any (array(select jsonb_array_elements_text(${given}))) and ${also('event_id = $1')}`,
    listFor: (_before, { droppedPicks }) => droppedPicks,
  },
  {
    name: 'alter event',
    sql: (given) => `
      update events set name = given.name, date = given.date, track = given.track, current_moto_id = "currentMotoId"
      from jsonb_to_recordset(${given}) given (name text, date date, track text, "currentMotoId" text)
      where id = $1`,
    listFor: (_before, { event }) => event && [event],
  },
];

/** Takes the event's id and `encodeChanges` as JSON. It runs as its caller, under row security. */
export const SAVE_CHANGES = `
  create or replace function save_changes(text, jsonb) returns void language plpgsql as $$ begin
    ${STEPS.map(({ name, sql }) => `if $2 ? '${name}' then ${sql(`$2 -> '${name}'`)}; end if;`).join('\n')}
  end $$`;

/** `before` must hold every stored row that `changes` replaces. */
export function encodeChanges(before: RaceDay, changes: Changes): Record<string, unknown[]> {
  const encoded: Record<string, unknown[]> = {};
  for (const step of STEPS) {
    const list = step.listFor(before, changes);
    if (list?.length) encoded[step.name] = list;
  }
  return encoded;
}

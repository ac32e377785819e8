/** Copies the domain's permissions into the tables that the policies and `guard_row` read. */

import type pg from 'pg';
import { loggedAs } from '../../domain/changeLog';
import { keysOf } from '../../domain/collections';
import { ABILITIES, rolesGranted } from '../../domain/permissions';
import type { TableName } from '../../domain/raceDay';
import { snakeCase, STORED_TABLES } from './tables';

function logRule(records: TableName, action: string) {
  const wholeRow = action === 'insert' || action === 'delete';
  // Picks are the only logged rows that staff add and drop. That shows as a change of position.
  if (wholeRow && records !== 'picks') return undefined;
  const field = wholeRow ? 'position' : action;
  const entity = loggedAs(records, field);
  return entity && { entity, field, logged_column: snakeCase(field) };
}

export async function loadPermissions(client: pg.Client): Promise<void> {
  const abilities = keysOf(ABILITIES).flatMap((ability) =>
    ABILITIES[ability].roles.map((role) => ({ ability, role })),
  );
  const fieldRules = STORED_TABLES.flatMap(({ records, name, fields }) =>
    [...fields, 'insert', 'delete'].map((action) => ({
      table_name: name,
      action: snakeCase(action),
      roles: rolesGranted(records, action),
      ...logRule(records, action),
    })),
  );

  // The lock keeps out another starting server, and lets running ones go on reading.
  await client.query('begin; lock abilities, field_rules in exclusive mode');
  for (const [table, rows] of Object.entries({ abilities, field_rules: fieldRules })) {
    await client.query(`delete from ${table}`);
    await client.query(
      `insert into ${table} select * from jsonb_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  await client.query('commit');
}

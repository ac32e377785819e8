/** Stores the row changes that a rule of the domain gave. The triggers check and log them. */

import type { Changes, RaceDay } from '../../domain/raceDay';
import type { Transaction } from './database';
import { snakeCase, STORED_TABLES } from './tables';

type Row = { id: string } & Record<string, unknown>;

const WRITERS = STORED_TABLES.map((table) => {
  const pairs = ['id', ...table.fields].map((field) => [field, snakeCase(field)] as const);
  const columns = table.fields.map((field) => `"${snakeCase(field)}"`);
  const given = `jsonb_populate_recordset(null::${table.name}, $2)`;
  return {
    ...table,
    encode: (rows: Row[]) =>
      JSON.stringify(
        rows.map((row) => Object.fromEntries(pairs.map(([field, name]) => [name, row[field]]))),
      ),
    insert: `insert into ${table.name} (event_id, id, ${columns}) select $1, id, ${columns} from ${given}`,
    update: `
      update ${table.name} t set ${columns.map((name) => `${name} = given.${name}`)}
      from ${given} given where t.id = given.id and t.id = any ($3) and t.event_id = $1`,
  };
});

/** `before` must hold every stored row that `changes` replaces. */
export function saveChanges(tx: Transaction, before: RaceDay, changes: Changes): void {
  const eventId = before.event.id;

  for (const writer of WRITERS) {
    const stored = before[writer.records] as ReadonlyMap<string, Row>;
    const rows = (changes[writer.records] ?? []) as Row[];
    const added = rows.filter((row) => !stored.has(row.id));
    const altered = rows.filter((row) => {
      const was = stored.get(row.id);
      return was && writer.fields.some((field) => was[field] !== row[field]);
    });
    if (added.length > 0) tx.send(writer.insert, [eventId, writer.encode(added)]);
    if (altered.length > 0) {
      tx.send(writer.update, [eventId, writer.encode(altered), altered.map((row) => row.id)]);
    }
  }

  if (changes.droppedPicks?.length) {
    tx.send('delete from picks where event_id = $1 and id = any ($2)', [
      eventId,
      changes.droppedPicks,
    ]);
  }
  if (changes.event) {
    const { name, date, track, currentMotoId } = changes.event;
    tx.send(
      'update events set name = $2, date = $3, track = $4, current_moto_id = $5 where id = $1',
      [eventId, name, date, track, currentMotoId],
    );
  }
}

/** Where each record of the domain is stored. Columns are the record's fields in snake case. */

import { keysOf } from '../../domain/collections';
import { CARD_FIELDS, isCardField } from '../../domain/permissions';
import { TABLE_NAMES, type TableName } from '../../domain/raceDay';
import { RECORDS } from '../../domain/records';

export interface StoredTable {
  records: TableName;
  name: string;
  /** All but the id. */
  fields: readonly string[];
}

const STAMPED: TableName[] = ['racers', 'entries', 'picks'];

export function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

export function fieldsOf(records: TableName, { stamps }: { stamps: boolean }): string[] {
  const fields: string[] = keysOf(RECORDS[records].shape);
  return stamps && STAMPED.includes(records) ? [...fields, 'stamps'] : fields;
}

export const STORED_TABLES: StoredTable[] = TABLE_NAMES.flatMap((records) => {
  const fields = fieldsOf(records, { stamps: true }).filter(
    (field) => field !== 'id' && !isCardField(field),
  );
  const table = { records, name: snakeCase(records), fields };
  return records === 'racers'
    ? [table, { records, name: 'member_cards', fields: CARD_FIELDS }]
    : [table];
});

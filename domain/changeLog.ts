/** Which changes by staff go into the change log. */

import type { LoggedChange } from './api';
import type { TableName } from './raceDay';

const ENTITIES: Partial<Record<TableName, LoggedChange['entity']>> = {
  racers: 'racer',
  entries: 'entry',
  picks: 'pick',
};

// A log row has its own time and author, so the fields that only repeat those get none.
const BOOKKEEPING = /At$|^updatedBy$|^stamps$/;

/** The entity under which a change of this field is logged, if it is. */
export function loggedAs(table: TableName, field: string): LoggedChange['entity'] | undefined {
  return BOOKKEEPING.test(field) ? undefined : ENTITIES[table];
}

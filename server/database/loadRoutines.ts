/** Installs the SQL functions that are generated from the domain's records and writes. */

import type pg from 'pg';
import { NEEDS_OF } from '../events/writeNeeds';
import { SAVE_CHANGES } from './saveChanges';

export async function loadRoutines(client: pg.Client): Promise<void> {
  // The lock keeps out another starting server.
  await client.query(
    `begin; lock abilities in exclusive mode; ${NEEDS_OF}; ${SAVE_CHANGES}; commit`,
  );
}

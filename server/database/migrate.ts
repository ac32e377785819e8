/** Brings a database up to date. Servers that start together take turns. */

import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../folders';
import { explainStartFailure } from './failures';
import { loadPermissions } from './loadPermissions';
import { loadRoutines } from './loadRoutines';

export async function migrate(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    }).catch(explainStartFailure);
    await loadPermissions(client);
    await loadRoutines(client);
  } finally {
    await client.end();
  }
}

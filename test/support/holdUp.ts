/** Stops the server's transactions at a chosen point, so that a test can act while they wait. */

import pg from 'pg';
import { vi } from 'vitest';

export const PATIENTLY = { timeout: 45_000, interval: 20 };

/** Runs `lock` in a transaction of the test's own, and keeps that open until released. */
export async function holdUp(track, lock, values) {
  const client = new pg.Client({ connectionString: track.databaseUrl }).on('error', () => {});
  await client.connect();
  await client.query('begin');
  await client.query(lock, values);
  return {
    untilWaiting: (count) =>
      vi.waitUntil(async () => {
        const waiting = await track.sql(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        return waiting.length >= count;
      }, PATIENTLY),
    release: () => client.end(),
  };
}

/** Before a writer has read or changed anything of the event. */
export function holdEvent(track, eventId) {
  return holdUp(track, 'select from events where id = $1 for update', [eventId]);
}

/** In the middle of the commit of any transaction that changed the table. */
export async function holdCommits(track, table) {
  await track.sql(`
    create or replace function held_up() returns trigger language plpgsql as $$
    begin perform pg_advisory_xact_lock_shared(tg_relid::bigint); return null; end $$;
    drop trigger if exists held_up on ${table};
    create constraint trigger held_up after insert or update or delete on ${table}
      initially deferred for each row execute function held_up()`);
  return holdUp(track, 'select pg_advisory_xact_lock($1::regclass::bigint)', [table]);
}

/** The real server on a database of its own, with a captured mailbox and a clock that tests move. */

import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { desktopApi } from '../../bridge/desktopApi';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { createDesktopKey } from '../../server/accounts/desktopKeys';
import { buildServer } from '../../server/buildServer';
import { openDatabase } from '../../server/database/database';
import { migrate } from '../../server/database/migrate';
import { derivedId } from '../../server/desktop/desktopEvent';
import { httpClient } from '../../src/services/httpClient';
import { staffing } from './crew';
import { smallEvent } from './smallEvent';

export async function createTestDatabase() {
  const name = `gatehand_test_${randomUUID().slice(0, 8)}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** `options` go to `buildServer`, but for `testDatabase`, which is dropped on close. */
export async function openTrack({ testDatabase, ...options } = {}) {
  const { url, drop } = testDatabase ?? (await createTestDatabase());
  await migrate(url);
  const database = openDatabase(url);
  const owner = new pg.Pool({ connectionString: url, max: 2 }).on('error', () => {});
  const mailbox = [];
  let ahead = 0;
  const now = () => new Date(Date.now() + ahead);

  const server = await buildServer({
    database,
    mailer: { send: async (mail) => void mailbox.push(mail) },
    clock: now,
    ...options,
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  const track = {
    origin,
    server,
    database,
    databaseUrl: url,
    mailbox,
    now,
    connect: httpClient,
    moveClock: (milliseconds) => void (ahead += milliseconds),
    codeSentTo: (email) => /\d{6}/.exec(mailbox.findLast((mail) => mail.to === email).text)[0],
    newDesktopKey: () => createDesktopKey(database, 'Test tower'),

    /** As the database's owner, past row security. */
    sql: async (text, values) => (await owner.query(text, values)).rows,

    async publish(event = smallEvent()) {
      const key = await track.newDesktopKey();
      const desktop = desktopApi({ server: origin, key }, 'event');
      const { eventId, joinCode } = await desktop.publish(event);
      const idOf = (table, ownId) => derivedId(eventId, table, ownId);
      return { eventId, joinCode, key, desktop, idOf, hire: staffing(track, eventId, desktop) };
    },

    async close() {
      server.server.closeAllConnections();
      await server.close();
      await Promise.all([database.close(), owner.end()]);
      await drop();
    },
  };
  return track;
}

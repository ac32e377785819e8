import { execFileSync, spawnSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { desktopApi } from '../../bridge/desktopApi';
import { applyChanges, emptyDay } from '../../domain/raceDay';
import { isAllowed } from '../support/directSql';
import { createTestDatabase, openTrack } from '../support/track';
import { transferOf } from '../support/transferOf';
import { startServer } from './serverProcess';

test('a dump restored into a new database serves the same event, under the same rules', async ({
  skip,
}) => {
  const track = await openTrack();
  onTestFinished(track.close);
  const [{ server_version }] = await track.sql('show server_version');
  const [dumperVersion] = /\d+/.exec(spawnSync('pg_dump', ['--version']).stdout) ?? [0];
  skip(dumperVersion < parseInt(server_version), `Needs pg_dump ${server_version} on the PATH.`);

  const { eventId, hire, idOf, desktop, key } = await track.publish();
  const [desk, announcer] = [await hire('checkin'), await hire('announcer')];
  const outsider = await (await track.publish()).hire('promoter');
  const write = transferOf(idOf, 'open-7', 'vet');
  const receipt = await desk.client.send(write);
  const { cursor } = await desk.client.readDay(eventId);

  const copy = await createTestDatabase();
  onTestFinished(copy.drop);
  const dump = execFileSync('pg_dump', ['--format=custom', track.databaseUrl]);
  execFileSync('pg_restore', ['--single-transaction', '--dbname', copy.url], { input: dump });
  const server = await startServer({ DATABASE_URL: copy.url });

  const { whole, changes } = await server.clientFor(desk).readDay(eventId, cursor);
  expect(whole).toBe(true);
  expect(applyChanges(emptyDay(changes.event), changes)).toEqual(await desk.day(eventId));
  expect(await server.clientFor(desk).send(write)).toEqual(receipt);
  expect(await desktopApi({ server: server.origin, key }, 'event').unappliedChanges()).toEqual(
    await desktop.unappliedChanges(),
  );

  const restored = { databaseUrl: copy.url, now: track.now };
  const whoCan = (sql) =>
    Promise.all([desk, announcer, outsider].map((member) => isAllowed(restored, member, sql)));
  const inEvent = `where event_id = '${eventId}'`;
  expect(await whoCan(`select from racers ${inEvent}`)).toEqual([true, true, false]);
  expect(await whoCan(`select from member_cards ${inEvent}`)).toEqual([true, false, false]);
  expect(await whoCan(`update racers set notes = 'x' ${inEvent}`)).toEqual([true, false, false]);
});

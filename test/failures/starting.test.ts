import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { applyChanges, emptyDay } from '../../domain/raceDay';
import { THROTTLES } from '../../server/accounts/throttles';
import { hashOf } from '../../server/secrets';
import { refused } from '../contract/worlds';
import { uniqueEmail } from '../support/crew';
import { createOwnedDatabase } from '../support/databaseUsers';
import { callRoute } from '../support/everyRoute';
import { createTestDatabase, openTrack } from '../support/track';
import { startTestSmtpServer } from './testSmtpServer';
import { spawnServer, startServer } from './serverProcess';

test('two processes start together on an empty database, and serve as one', async () => {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const smtp = await startTestSmtpServer();
  const settings = { DATABASE_URL: testDatabase.url, SMTP_URL: smtp.url };
  const servers = await Promise.all([startServer(settings), startServer(settings)]);
  const track = await openTrack({ testDatabase });
  onTestFinished(track.close);
  const { eventId, joinCode, desktop } = await track.publish();

  let member;
  const other = () => servers.reverse()[0].clientFor(member);
  const email = uniqueEmail();
  for (let sent = 0; sent < THROTTLES.codesToEmail.most; sent += 1)
    await other().requestCode(email);
  member = await other().openSession({ email, code: smtp.codeSentTo(email), displayName: 'Dee' });
  await refused(other().requestCode(email), 'throttled');
  await other().joinEvent(joinCode);

  let read = await other().readDay(eventId);
  let day = applyChanges(emptyDay(read.changes.event), read.changes);
  for (const targetId of [...day.entries.keys()]) {
    const at = track.now().toISOString();
    const write = { kind: 'checkIn', id: randomUUID(), at, targetId, input: { checkedIn: true } };
    const [first, second] = await Promise.all([other().send(write), other().send(write)]);
    expect(second).toEqual(first);

    read = await other().readDay(eventId, read.cursor);
    expect(read).toMatchObject({ whole: false, revision: first.revision });
    day = applyChanges(day, read.changes);
  }
  expect([...day.entries.values()].filter((entry) => entry.checkedIn)).toHaveLength(55);
  expect(await desktop.unappliedChanges()).toHaveLength(55);

  await other().closeSession();
  await refused(other().readDay(eventId, read.cursor), 'signed_out');
});

test('it refuses to start without its settings, and names each', async () => {
  const server = spawnServer({ DATABASE_URL: '', SMTP_URL: '', MAIL_FROM: '', PORT: '70000' });
  expect(await server.ended).toBe(1);
  expect(server.output).toMatch(/Set DATABASE_URL.*\nSet SMTP_URL.*\nSet MAIL_FROM.*\nPORT must/);
});

test('an owner who may not create roles is told what to ask for', async () => {
  const { url, drop } = await createOwnedDatabase();
  onTestFinished(drop);
  await expect(startServer({ DATABASE_URL: url })).rejects.toThrow('CREATEROLE');
});

test('a blank HOST means loopback, as an unset one does', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const { origin } = await startServer({ DATABASE_URL: url, HOST: '' });
  expect(new URL(origin).hostname).toBe('127.0.0.1');
});

test.each([
  ['', '127.0.0.1'],
  ['127.0.0.1', '203.0.113.1'],
])(
  'with TRUST_PROXY=%j, a forwarded request is throttled as %s',
  async (trustProxy, expectedAddress) => {
    const track = await openTrack();
    onTestFinished(track.close);
    const server = await startServer({ DATABASE_URL: track.databaseUrl, TRUST_PROXY: trustProxy });

    await callRoute({ ...track, origin: server.origin }, 'POST /auth/code', undefined, {
      body: { email: uniqueEmail() },
      headers: { 'x-forwarded-for': '203.0.113.1' },
    });

    const throttleKey = hashOf(`codesFromAddress ${expectedAddress}`);
    expect(await track.sql('select from attempts where key_hash = $1', [throttleKey])).toHaveLength(
      1,
    );
  },
);

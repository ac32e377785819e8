import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { Unreachable } from '../../src/services/raceClient';
import { holdCommits, holdEvent, PATIENTLY } from '../support/holdUp';
import { openTrack } from '../support/track';
import { transferOf } from '../support/transferOf';
import { CONNECTION_NAME, startServer } from './serverProcess';

// The class, two picks dropped and two added.
const WHOLE_TRANSFER = 5;

let track;

beforeAll(async () => void (track = await openTrack()));
afterAll(() => track.close());

/** A server process with a transfer that is stuck in its database. */
async function stuckTransfer(hold) {
  const server = await startServer({ DATABASE_URL: track.databaseUrl });
  const { eventId, hire, idOf, desktop } = await track.publish();
  const desk = await hire('checkin');
  const write = transferOf(idOf, 'open-7', 'vet');
  const sendTo = (process) => process.clientFor(desk).send(write);
  const { untilWaiting, release } = await hold(eventId);
  const answer = sendTo(server).catch((error) => error);
  await untilWaiting(1);
  return { server, answer, release, sendTo, logged: desktop.unappliedChanges };
}

describe.each([
  ['as a write begins', (eventId) => holdEvent(track, eventId)],
  ['as a write commits', () => holdCommits(track, 'entries')],
])('%s', (_when, hold) => {
  test('the server is killed, and the next one applies the write once', async () => {
    const { server, answer, release, sendTo, logged } = await stuckTransfer(hold);
    server.signal('SIGKILL');
    expect(await answer).toBeInstanceOf(Unreachable);
    await release();
    expect([0, WHOLE_TRANSFER]).toContain((await logged()).length);

    await sendTo(await startServer({ DATABASE_URL: track.databaseUrl }));
    expect(await logged()).toHaveLength(WHOLE_TRANSFER);
  });

  test('its database connections drop, and it answers 503 and then carries on', async () => {
    const { server, answer, release, sendTo, logged } = await stuckTransfer(hold);
    expect((await fetch(`${server.origin}/api/health`)).status).toBe(200);
    const dropped = await track.sql(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [CONNECTION_NAME],
    );
    expect(dropped.length).toBeGreaterThan(1);
    expect(await answer).toMatchObject({ status: 503 });
    await release();
    expect(await logged()).toEqual([]);

    await vi.waitFor(() => sendTo(server), PATIENTLY);
    expect(await logged()).toHaveLength(WHOLE_TRANSFER);
  });
});

test('on SIGTERM it takes no new calls, finishes those in hand and exits', async () => {
  const { server, answer, release, logged } = await stuckTransfer((id) => holdEvent(track, id));
  server.signal('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.origin}/api/health`)).rejects.toThrow(), PATIENTLY);
  server.signal('SIGINT');
  await release();

  expect(await answer).toEqual({ revision: expect.any(Number) });
  expect(await logged()).toHaveLength(WHOLE_TRANSFER);
  expect(await server.ended).toBe(0);
});

import { expect, test, vi } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { httpClient } from '../../src/services/httpClient';
import { cameBack } from '../../src/stores/queuedWrite';
import { handset, pass } from './handset';

vi.useFakeTimers();

const done = () => Response.json({ revision: 99 });
const ours = (code) => () =>
  Response.json({ error: { code, message: 'Because.' } }, { status: new Refusal(code, '').status });
const page = (status) => () => new Response('<h1>Track Wi-Fi</h1>', { status });
const noNetwork = () => Promise.reject(new TypeError('Network request failed'));
const silence = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

/** The real queue and HTTP client, on a server whose answers the test gives. */
async function answeredBy(answer) {
  const phone = await handset();
  const server = vi.fn(answer);
  const launch = () =>
    phone.launch({ connect: (link) => httpClient(link, async (...call) => server(...call)) });
  return { ...(await launch()), entry: phone.entry, server, launch };
}

test('a 2xx in our shape is done', async () => {
  const app = await answeredBy(done);
  await app.checkIn('open-23');
  await pass(HOUR);
  expect([app.states(), app.badge('open-23')]).toEqual([['sent'], true]);
  expect(app.server).toHaveBeenCalledOnce();
});

test.each([
  ['no network', noNetwork],
  ['no answer', silence],
  ['our 429', ours('throttled')],
  ['our 503', ours('unavailable')],
  ...[200, 400, 401, 403, 404, 408, 409, 429, 500, 502, 503, 504, 511].map((status) => [
    `someone else's ${status} page`,
    page(status),
  ]),
  ["someone else's JSON", () => Response.json({ status: 'ok' })],
  ["someone else's JSON error", () => Response.json({ error: 'Denied' }, { status: 403 })],
  ['half of a reply', () => new Response('{"revis')],
])('after %s the write is kept, and goes again under the same id', async (_what, answer) => {
  const app = await answeredBy(answer);
  const [write] = await app.checkIn('open-23');
  await app.checkIn('open-7');
  await pass(10 * MINUTE);

  expect([app.states(), app.badge('open-23')]).toEqual([['waiting', 'waiting'], true]);
  expect(app.onSignedOut).not.toHaveBeenCalled();
  const ids = app.server.mock.calls.map(([, { headers }]) => headers['idempotency-key']);
  expect(new Set(ids)).toEqual(new Set([write.id]));

  app.server.mockImplementation(done);
  await pass(MINUTE);
  expect(app.states()).toEqual(['sent', 'sent']);
});

test('a call is given up after 10 s, and the device then counts as offline', async () => {
  const app = await answeredBy(silence);
  await app.checkIn('open-23');
  await pass(10 * SECOND - 1);
  expect(app.shift.store.getState().offline).toBe(false);
  await pass(1);
  expect(app.shift.store.getState().offline).toBe(true);
});

test('tries back off from 1 to 30 s, and start over at once on reconnect', async () => {
  const times = [];
  const app = await answeredBy(() => (times.push(Date.now()), noNetwork()));
  const gaps = () => times.slice(1).map((time, index) => (time - times[index]) / SECOND);
  await app.checkIn('open-23');
  await pass(100 * SECOND);
  expect(gaps()).toEqual([1, 2, 4, 8, 16, 30, 30]);

  app.shift.sendNow();
  await pass(3 * SECOND);
  expect(gaps().slice(7)).toEqual([9, 1, 2]);
});

test('our 401 ends the session and keeps the queue', async () => {
  const app = await answeredBy(ours('signed_out'));
  await app.checkIn('open-23');
  await pass();
  expect(app.onSignedOut).toHaveBeenCalled();
  expect((await app.launch()).states()).toEqual(['waiting']);
});

test.each(['invalid', 'forbidden', 'not_found', 'conflict', 'too_large', 'incomplete'])(
  'our "%s" undoes the write, shows why until dismissed, and lets the next one go',
  async (code) => {
    const app = await answeredBy(done);
    app.server.mockImplementationOnce(ours(code));
    await app.checkIn('open-23');
    await app.checkIn('open-7');
    await pass();
    expect([app.badge('open-23'), app.badge('open-7')]).toEqual([false, true]);

    const reopened = await app.launch();
    await pass(HOUR);
    expect(reopened.queue()).toMatchObject([
      { state: 'refused', label: 'Check in #23 Jo Smith, Open A', reason: 'Because.' },
      { state: 'sent' },
    ]);
    expect(reopened.day()).toBeDefined();
    expect(app.server).toHaveBeenCalledTimes(2);

    await reopened.shift.outbox.remove(cameBack);
    expect((await app.launch()).states()).toEqual(['sent']);
  },
);

async function withOneSetAside() {
  const app = await answeredBy(noNetwork);
  const [{ id }] = await app.checkIn('open-23');
  await app.checkIn('open-23', false);
  await app.checkIn('open-7');
  await pass();
  const fail = vi.fn(ours('fault'));
  app.server.mockImplementation((_url, { headers }) =>
    headers['idempotency-key'] === id ? fail() : done(),
  );
  await pass(HOUR);
  return { app, id, fail };
}

test('our 500, five times, sets a write aside with later ones to its record', async () => {
  const { app, fail } = await withOneSetAside();
  expect(fail).toHaveBeenCalledTimes(5);
  expect(app.states()).toEqual(['setAside', 'waiting', 'sent']);
});

test('Retry sends what was set aside, in order', async () => {
  const { app, id } = await withOneSetAside();
  app.server.mockClear().mockImplementation(done);
  await app.shift.outbox.update(id, { state: 'waiting', faults: 0 });
  await pass();
  const sent = app.server.mock.calls.map(([, { body }]) => JSON.parse(body).checkedIn);
  expect(sent).toEqual([true, false]);
});

test('Discard lets the writes behind it go', async () => {
  const { app, id } = await withOneSetAside();
  await app.shift.outbox.remove(({ write }) => write.id === id);
  await pass();
  expect(app.states()).toEqual(['sent', 'sent']);
});

import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openDatabase, POOL_SIZE } from '../../server/database/database';
import { glanceAt } from '../../server/events/glance';
import { keptReadings } from '../../server/events/keptReadings';
import { performWrite } from '../../server/events/performWrite';
import { openTrack } from '../support/track';

let track;

beforeAll(async () => void (track = await openTrack()));
afterAll(() => track.close());

// Called past HTTP, so that calls made together are sure to be handled together.
const as = ({ token }, database = track.database) => ({
  database,
  bearer: token,
  now: track.now(),
});
const outcomes = (calls) => Promise.all(calls.map((call) => call.catch((error) => error.code)));

function checkIn(caller, event, entry, { checkedIn = true, ...more } = {}) {
  return performWrite(caller, {
    kind: 'checkIn',
    id: randomUUID(),
    at: track.now().toISOString(),
    targetId: event.idOf('entries', entry),
    input: { checkedIn },
    ...more,
  });
}

function logOf({ eventId }) {
  return track.sql(
    'select entity_id, user_id, new_value, iso(at) as at from change_log where event_id = $1 order by sequence',
    [eventId],
  );
}

test('polls that share a statement are each answered as their own user', async () => {
  const [event, other] = [await track.publish(), await track.publish()];
  const callers = [
    await event.hire('promoter'),
    { token: 'ended' },
    await other.hire('promoter'),
    await event.hire('stager'),
  ];
  const polls = callers.map(async (member) => (await glanceAt(as(member), event.eventId)).role);
  expect(await outcomes(polls)).toEqual(['promoter', 'signed_out', 'not_member', 'stager']);
});

test('check-ins that share a transaction keep their own author, time and role', async () => {
  const event = await track.publish();
  const crew = await Promise.all(
    ['promoter', 'checkin', 'announcer', 'checkin'].map((role) => event.hire(role)),
  );
  const taps = crew.map((member, index) => ({
    member,
    entry: `full-20${index}`,
    at: `2025-06-14T08:0${index}:00.000Z`,
  }));

  const [first, second, refused, fourth] = await outcomes(
    taps.map(({ member, entry, at }) => checkIn(as(member), event, entry, { at })),
  );

  expect(refused).toBe('forbidden');
  expect([second.revision, fourth.revision]).toEqual([first.revision + 1, first.revision + 1]);
  expect(await logOf(event)).toMatchObject(
    [taps[0], taps[1], taps[3]].map(({ member, entry, at }) => ({
      entity_id: event.idOf('entries', entry),
      user_id: member.user.id,
      at,
    })),
  );
});

test('writes to one entry, and copies of one write, apply in turn', async () => {
  const event = await track.publish();
  const desk = as(await event.hire('checkin'));
  const id = randomUUID();
  await Promise.all([
    checkIn(desk, event, 'open-7'),
    checkIn(desk, event, 'open-23', { id }),
    checkIn(desk, event, 'open-23', { checkedIn: false }),
    checkIn(desk, event, 'open-23', { id }),
  ]);
  expect((await logOf(event)).map((row) => row.new_value)).toEqual(['true', 'true', 'false']);
});

test('a write that fails takes none down with it, at its event or another', async () => {
  const [event, other] = [await track.publish(), await track.publish()];
  const [desk, otherDesk] = [as(await event.hire('checkin')), as(await other.hire('checkin'))];
  const saved = { revision: expect.any(Number) };
  expect(
    await outcomes([
      checkIn(as({ token: 'ended' }), event, 'open-7'),
      checkIn(otherDesk, other, 'open-7'),
      checkIn(desk, event, 'open-23'),
      checkIn(as({ token: 'ended' }), event, 'open-41'),
      checkIn(desk, event, 'nobody'),
      checkIn(otherDesk, event, 'open-52'),
      checkIn(desk, event, 'open-68'),
    ]),
  ).toEqual(['signed_out', saved, saved, 'signed_out', 'not_found', 'not_member', saved]);
  expect(await logOf(event)).toHaveLength(2);
});

test('writes that wait for a locked event hold up neither polls nor other events', async () => {
  const [event, other] = [await track.publish(), await track.publish()];
  const [desk, otherDesk] = [as(await event.hire('checkin')), as(await other.hire('checkin'))];
  const holder = new pg.Client({ connectionString: track.databaseUrl });
  await holder.connect();
  await holder.query(`begin; select from events where id = '${event.eventId}' for update`);

  const waiting = Array.from({ length: POOL_SIZE * 2 }, (_, index) =>
    checkIn(desk, event, `full-${200 + index}`),
  );
  await checkIn(otherDesk, other, 'open-7');
  await glanceAt(desk, event.eventId);
  expect(await logOf(event)).toEqual([]);

  await holder.end();
  await Promise.all(waiting);
  expect(await logOf(event)).toHaveLength(waiting.length);
});

test("a kept reading serves its own role only, and only until any server's next write", async () => {
  const event = await track.publish();
  const [desk, colleague, stager] = await Promise.all(
    ['checkin', 'checkin', 'stager'].map((role) => event.hire(role)),
  );
  const readKept = keptReadings();
  const listFor = async (member) =>
    readKept(as(member), await glanceAt(as(member), event.eventId), {
      name: 'entries',
      eventId: event.eventId,
    });

  const [first, shared, blanked] = await Promise.all([desk, colleague, stager].map(listFor));
  expect(shared).toBe(first);
  expect(first.json).toContain('4400771');
  expect(blanked.json).not.toContain('4400771');

  const secondServer = openDatabase(track.databaseUrl);
  onTestFinished(() => secondServer.close());
  await checkIn(as(desk, secondServer), event, 'open-7');
  expect((await listFor(colleague)).json).toContain('"checkedIn":true');
});

test('a reading made just after a promotion is not kept for the old role', async () => {
  const { eventId, hire } = await track.publish();
  const [promoter, promoted, stager] = await Promise.all(
    ['promoter', 'stager', 'stager'].map((role) => hire(role)),
  );
  const readKept = keptReadings();
  const wanted = { name: 'wholeDay', eventId };
  const asStager = await glanceAt(as(promoted), eventId);

  await promoter.client.changeRole(eventId, promoted.user.id, 'checkin');

  expect((await readKept(as(promoted), asStager, wanted)).json).toContain('4400771');
  expect((await readKept(as(stager), asStager, wanted)).json).not.toContain('4400771');
});

test.each([
  ['gzip, deflate', 'gzip'],
  ['br, gzip;q=0.5', 'gzip'],
  ['identity', null],
])('a long list asked for as "%s" arrives whole', async (accepted, encoding) => {
  const { eventId, hire } = await track.publish();
  const headers = {
    authorization: `Bearer ${(await hire('promoter')).token}`,
    'accept-encoding': accepted,
  };
  const response = await fetch(`${track.origin}/api/events/${eventId}/entries`, { headers });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect((await response.json()).entries).toHaveLength(55);
});

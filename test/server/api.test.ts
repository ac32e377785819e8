import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { refused } from '../contract/worlds';
import { smallEventWith } from '../support/smallEvent';
import { openTrack } from '../support/track';

let track;

beforeAll(async () => void (track = await openTrack()));
afterAll(() => track.close());

function call(member, path, { headers, ...init } = {}) {
  return fetch(`${track.origin}/api${path}`, {
    ...init,
    headers: { authorization: `Bearer ${member.token}`, ...headers },
  });
}

test('the lists hold the standing rows, and an unchanged one answers 304', async () => {
  const { eventId, hire, idOf, desktop } = await track.publish(
    smallEventWith({ entries: { 'vet-41': { withdrawn: true } } }),
  );
  await desktop.reportSightings([
    { transponderId: '77', seenAt: '2025-06-14T09:00:00Z' },
    { transponderId: '077', seenAt: '2025-06-14T08:00:00Z' },
  ]);
  const desk = await hire('checkin');
  const list = async (name) => (await call(desk, `/events/${eventId}/${name}`)).json();
  const picksPath = `/events/${eventId}/motos/${idOf('motos', 'vet-m1')}/picks`;

  expect((await list('entries')).entries).toHaveLength(54);
  expect((await list('motos')).motos.map((moto) => moto.order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect((await list('sightings')).sightings).toMatchObject([
    { transponderId: '77', seenAt: '2025-06-14T09:00:00.000Z' },
  ]);
  const picks = await call(desk, picksPath);
  expect((await picks.json()).picks.map((pick) => pick.entryId)).toEqual([
    idOf('entries', 'vet-23'),
    idOf('entries', 'vet-52'),
  ]);

  const headers = { 'if-none-match': picks.headers.get('etag') };
  expect((await call(desk, picksPath, { headers })).status).toBe(304);
  await desktop.publish(smallEventWith({}));
  expect((await call(desk, picksPath, { headers })).status).toBe(200);
});

test.each([
  ['no idempotency key', { headers: { 'idempotency-key': '' } }, 400, 'Idempotency-Key'],
  ['broken JSON', { body: '{"at":' }, 400, 'could not be read'],
  ['no time', { body: '{"fields":{"notes":""}}' }, 400, 'ISO'],
  ['an unknown field', { fields: { checkedIn: true } }, 400, 'checkedIn'],
  ['a NUL', { fields: { notes: 'a\0b' } }, 400, "can't be saved"],
  ['half a surrogate pair', { fields: { notes: '\ud83c' } }, 400, "can't be saved"],
  ['a five-character plate', { fields: { number: '12345' } }, 400, 'at most 4'],
  ['a day that does not exist', { fields: { memberExpiry: '2025-02-30' } }, 400, 'real date'],
  ['a body past the limit', { fields: { notes: 'x'.repeat(70_000) } }, 413, '64 KB'],
])(
  'a write with %s is refused and saves nothing',
  async (_what, { fields = { notes: '' }, body, headers }, status, message) => {
    const { eventId, hire, idOf } = await track.publish();
    const desk = await hire('checkin');
    const { cursor } = await desk.client.readDay(eventId);

    const response = await call(desk, `/racers/${idOf('racers', 'r23')}`, {
      method: 'PATCH',
      body: body ?? JSON.stringify({ at: track.now(), fields: { hometown: 'Elko', ...fields } }),
      headers: { 'content-type': 'application/json', 'idempotency-key': randomUUID(), ...headers },
    });

    expect([response.status, (await response.json()).error.message]).toEqual([
      status,
      expect.stringContaining(message),
    ]);
    expect((await desk.client.readDay(eventId, cursor)).changes).toBeUndefined();
  },
);

test('the desktop reads changes in its own ids until it marks them applied', async () => {
  const { hire, idOf, desktop } = await track.publish();
  const desk = await hire('checkin', 'Dee');
  await desk.write('editRacer', idOf('racers', 'r23'), { fields: { hometown: 'Elko' } });
  await desk.write('transferClass', idOf('entries', 'open-7'), { classId: idOf('classes', 'vet') });
  await desktop.publish(smallEventWith({ racers: { r23: { hometown: 'Desktown' } } }));

  const changes = await desktop.unappliedChanges();
  expect(changes.slice(0, 2)).toMatchObject([
    { entity: 'racer', entityId: 'r23', newValue: 'Elko', userName: 'Dee', superseded: true },
    {
      entity: 'entry',
      entityId: 'open-7',
      field: 'classId',
      oldValue: 'open',
      newValue: 'vet',
      superseded: false,
    },
  ]);
  expect(
    changes
      .slice(2)
      .map((row) => [row.motoId, row.entityId, row.oldValue, row.newValue])
      .sort(),
  ).toEqual([
    ['open-m1', 'open-7', '2', ''],
    ['open-m2', 'open-7', '2', ''],
    ['vet-m1', 'open-7', '', '4'],
    ['vet-m2', 'open-7', '', '4'],
  ]);
  expect((await desktop.roster()).entries).toContainEqual(
    expect.objectContaining({ id: 'open-7', classId: 'vet' }),
  );

  await desktop.markApplied(changes.slice(1).map((change) => change.id));
  await desk.client.deleteAccount();
  expect(await desktop.unappliedChanges()).toMatchObject([
    { id: changes[0].id, userId: null, userName: null },
  ]);
});

test("a phone's edit stays superseded when staff then confirm the desktop's value", async () => {
  const { hire, idOf, desktop } = await track.publish();
  const desk = await hire('checkin');
  const type = (memberNumber) =>
    desk.write('editRacer', idOf('racers', 'r23'), { fields: { memberNumber } });
  await type('111');
  await desktop.publish(smallEventWith({ racers: { r23: { memberNumber: '222' } } }));
  await type('222');
  expect(await desktop.unappliedChanges()).toMatchObject([{ newValue: '111', superseded: true }]);
});

test.each([
  [
    { entries: { late: { racerId: 'nobody', classId: 'open' } } },
    '"nobody" is not one of this event\'s racers',
  ],
  [{ motos: { 'vet-m1': { picks: ['vet-23', 'vet-23'] } } }, 'appears twice'],
  [{ motos: { 'vet-m1': { picks: ['open-7'] } } }, 'is not in the class of moto'],
  [{ racers: { r7: { transponderId: '12345678' } } }, 'racers.1.transponderId'],
])('a publish with a mistake is refused whole: %j', async (mistake, message) => {
  const { desktop } = await track.publish();
  const before = await desktop.roster();
  await refused(
    desktop.publish(smallEventWith({ classes: { open: { name: 'Open Pro' } }, ...mistake })),
    'invalid',
    message,
  );
  expect(await desktop.roster()).toEqual(before);
});

test('the OpenAPI document describes both the staff and the desktop calls', async () => {
  const { paths } = await (await fetch(`${track.origin}/api/openapi.json`)).json();
  const bodyOf = (operation) => operation.requestBody.content['application/json'].schema;
  expect(bodyOf(paths['/api/entries/{id}/checkin'].post).required).toEqual(['checkedIn', 'at']);
  expect(bodyOf(paths['/api/desktop/events/{id}'].put).properties.entries.maxItems).toBe(10_000);
});

test("deleting an account keeps that user's change log rows and anonymises them", async () => {
  const { hire, idOf, desktop } = await track.publish();
  const member = await hire('checkin');
  await member.write('checkIn', idOf('entries', 'open-23'), { checkedIn: true });

  await member.client.deleteAccount();

  expect(await desktop.unappliedChanges()).toMatchObject([
    { field: 'checkedIn', newValue: 'true', userId: null, userName: null },
  ]);
});

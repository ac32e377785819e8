import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { desktopApi } from '../../bridge/desktopApi';
import { LIMITS, MINUTE } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { refused } from '../contract/worlds';
import { callRoute, eventForRoutes, ROUTES } from '../support/everyRoute';
import { times } from '../support/outcomes';
import { smallEvent, smallEventWith } from '../support/smallEvent';
import { openTrack } from '../support/track';

let track;

beforeAll(async () => void (track = await openTrack()));
afterAll(() => track.close());

const HEADING = { name: 'National', date: '2025-06-14', track: '' };
const digits = (size) => '7'.repeat(size);
const sighting = (index) => ({ transponderId: `${index}`, seenAt: '2025-06-14T09:00:00Z' });

const racerField =
  (field) =>
  (size, { founder, idOf }) =>
    founder.write('editRacer', idOf('racers', 'r23'), { fields: { [field]: digits(size) } });

async function paddedCall(route, bearer, size, event) {
  const { body, ...parts } = ROUTES[route][1](event);
  const padded = Buffer.alloc(size, ' ');
  padded.write(JSON.stringify(body));
  const { error } = await callRoute(track, route, bearer, { ...parts, body: padded });
  if (error) throw new Refusal(error.code, error.message);
}

/** Each makes a call of the given size. */
const CALLS = {
  raceNumber: racerField('number'),
  transponderDigits: racerField('transponderId'),
  frameNumber: racerField('frameNumber'),
  memberNumber: racerField('memberNumber'),
  name: racerField('lastName'),
  title: racerField('hometown'),
  sponsors: racerField('sponsors'),
  notes: racerField('notes'),
  email: (size, { founder }) => founder.client.requestCode('@example.com'.padStart(size, 'a')),
  id: (size, { key }) =>
    desktopApi({ server: track.origin, key }, 'é/'.repeat(size).slice(0, size)).publish(HEADING),
  gateCapacity: (gateCapacity, { desktop }) =>
    desktop.publish(smallEventWith({ classes: { pit: { gateCapacity } } })),
  async reason(size, event) {
    const { resultId } =
      await ROUTES['POST /desktop/events/:id/results/:resultId/decision'][1](event);
    return event.desktop.decide(resultId, { status: 'rejected', reason: digits(size) });
  },
  picksPerMoto: (size, { desktop }) =>
    desktop.publish({
      ...HEADING,
      entries: times(size, (index) => ({ id: `${index}`, racerId: 'r23', classId: 'pit' })),
      motos: [
        { id: 'pit-m1', classId: 'pit', order: 9, label: 'Moto', picks: times(size, String) },
      ],
    }),
  sightingsPerCall: (size, { desktop }) => desktop.reportSightings(times(size, () => sighting(1))),
  changesPerCall: (size, { desktop }) => desktop.markApplied(times(size, () => randomUUID())),
  staffBodyBytes: (size, event) => paddedCall('PATCH /me', event.founder.token, size, event),
  desktopBodyBytes: (size, event) => paddedCall('PUT /desktop/events/:id', event.key, size, event),
};

/** Row `index` of each table in the largest event: ten riders and five motos to a class. */
const classOf = (index) => `${index % LIMITS.classesPerEvent}`;
const ROWS = {
  classes: (index) => ({ name: `Class ${index}`, gateCapacity: 40 }),
  racers: (index) => ({ lastName: `Rider ${index}`, number: '1' }),
  entries: (index) => ({ racerId: `${index % LIMITS.racersPerEvent}`, classId: classOf(index) }),
  motos: (index) => ({
    classId: classOf(index),
    order: 1,
    label: 'Moto',
    picks: times(10, (gate) => `${gate * LIMITS.classesPerEvent + Number(classOf(index))}`),
  }),
};
const row = (table, index) => ({ id: `${index}`, ...ROWS[table](index) });

test('every limit has a test here', () => {
  const perEvent = [...Object.keys(ROWS), 'picks', 'sightings'].map((table) => `${table}PerEvent`);
  expect([...Object.keys(CALLS), ...perEvent].sort()).toEqual(Object.keys(LIMITS).sort());
});

test.each(Object.keys(CALLS))(
  '%s is taken at its limit, and refused by name past it',
  async (limit) => {
    const event = await eventForRoutes(track);
    const most = LIMITS[limit];
    await CALLS[limit](most, event);
    await expect(CALLS[limit](most + 1, event)).rejects.toMatchObject({
      code: limit.endsWith('Bytes') ? 'too_large' : 'invalid',
      message: expect.stringContaining(
        limit.endsWith('Bytes') ? `${most / 1024} KB` : `most ${most}`,
      ),
    });
  },
);

test('no override or publish makes a line-up too long to be scored', async () => {
  const event = await eventForRoutes(track);
  const transfer = (entry) =>
    event.founder.write('transferClass', event.idOf('entries', entry), {
      classId: event.idOf('classes', 'pit'),
      override: true,
    });
  await CALLS.picksPerMoto(LIMITS.picksPerMoto - 1, event);
  await transfer('open-7');
  await refused(transfer('open-41'), 'too_large', 'at most 200');
  await refused(CALLS.picksPerMoto(LIMITS.picksPerMoto, event), 'too_large', 'at most 200');
});

test('far too many picks are refused before any of them is looked up', async () => {
  const [moto] = smallEvent().motos;
  const picks = times(LIMITS.picksPerMoto, () => 'nobody');
  const motos = times(LIMITS.motosPerEvent, (index) => ({ ...moto, id: `${index}`, picks }));
  await refused(track.publish({ ...HEADING, motos }), 'too_large', 'at most 50000 picks');
});

describe('an event at every limit', () => {
  let event;

  beforeAll(async () => {
    const tables = Object.keys(ROWS).map((table) => [
      table,
      times(LIMITS[`${table}PerEvent`], (index) => row(table, index)),
    ]);
    event = await track.publish({ ...HEADING, ...Object.fromEntries(tables) });
    const sightings = times(LIMITS.sightingsPerEvent, sighting);
    while (sightings.length > 0) {
      await event.desktop.reportSightings(sightings.splice(0, 2500));
    }
  }, 5 * MINUTE);

  test('reaches a phone whole, and takes its writes', async () => {
    const desk = await event.hire('checkin');
    const entryId = event.idOf('entries', '9999');
    await desk.write('checkIn', entryId, { checkedIn: true });
    const { entries, picks, sightings } = await desk.day(event.eventId);
    expect([entries.size, picks.size, sightings.size]).toEqual([10_000, 50_000, 50_000]);
    expect(entries.get(entryId).checkedIn).toBe(true);
  });

  test.each(Object.keys(ROWS))('has no room for more %s', async (table) => {
    const most = LIMITS[`${table}PerEvent`];
    const oneMore = { ...HEADING, [table]: [row(table, most)] };
    await refused(event.desktop.publish(oneMore), 'too_large', `at most ${most} ${table}`);
  });

  test('has no room for more transponders', async () => {
    await refused(event.desktop.reportSightings([sighting(9_999_999)]), 'too_large', '50000');
  });
});

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { errorReply } from '../../domain/api';
import { signIn } from '../support/crew';
import { callRoute, eventForRoutes, ROUTES } from '../support/everyRoute';
import { smallEventWith } from '../support/smallEvent';
import { openTrack } from '../support/track';
import { anyText, MARKUP, oddHeaders, rawBodies, spoilt } from './badInput';

const seed = Number(process.env.SEED ?? 2025);
const numRuns = Number(process.env.RUNS ?? 100);

let track;

beforeAll(async () => void (track = await openTrack()));
afterAll(() => track.close());

function spoiltCalls(route, { body, query, ...parts }) {
  const ways = [
    fc.record({ headers: oddHeaders }),
    ...Object.keys(parts).map((part) => fc.record({ [part]: anyText })),
    query && fc.record({ query: fc.record({ [Object.keys(query)[0]]: anyText }) }),
    !route.startsWith('GET') && fc.record({ body: rawBodies }),
    body && { arbitrary: fc.record({ body: spoilt(body) }), weight: 8 },
  ];
  return fc.oneof(...ways.filter(Boolean));
}

test.each(Object.keys(ROUTES))(
  '%s takes a spoilt call or refuses it in our shape, saving nothing',
  async (route) => {
    const event = await eventForRoutes(track);
    const sound = (await ROUTES[route][1]?.(event, track)) ?? {};
    const bearer = route.includes('/desktop/') ? event.key : (await event.hire('promoter')).token;
    const revision = () => track.sql('select revision from events where id = $1', [event.eventId]);

    const property = fc.asyncProperty(spoiltCalls(route, sound), async (spoiling) => {
      const before = await revision();
      const { status, reply } = await callRoute(track, route, bearer, { ...sound, ...spoiling });
      expect(status).toBeLessThan(500);
      if (status < 300) return;
      expect(errorReply.parse(reply).error.message).toMatch(/^.{5,400}$/s);
      expect(await revision()).toEqual(before);
    });
    await fc.assert(property, { seed, numRuns });

    // Whatever was taken, phones and the desktop can still read the event.
    expect((await event.founder.day(event.eventId)).entries.size).toBeGreaterThanOrEqual(55);
    expect((await event.desktop.roster()).entries.length).toBeGreaterThanOrEqual(55);
  },
);

test.each(MARKUP)('%j stays text from the desktop to a phone and back', async (text) => {
  const { eventId, joinCode, idOf, desktop } = await track.publish(
    smallEventWith({ name: text, racers: { [text]: { lastName: text, number: '1' } } }),
  );
  const desk = await signIn(track, text);
  expect((await desk.client.joinEvent(joinCode)).name).toBe(text);
  await desk.write('editRacer', idOf('racers', text), { fields: { notes: text } });

  const { racers } = await desk.day(eventId);
  expect(racers.get(idOf('racers', text))).toMatchObject({ lastName: text, notes: text });
  expect(await desktop.unappliedChanges()).toMatchObject([
    { entityId: text, newValue: text, userName: text },
  ]);
});

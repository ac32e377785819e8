import { afterAll, beforeAll, expect, test } from 'vitest';
import { callRoute, eventForRoutes, ROUTES } from '../support/everyRoute';
import { smallEventWith } from '../support/smallEvent';
import { openTrack } from '../support/track';

const CACHED_ROUTES = ['day', 'entries', 'motos', 'motos/:motoId/picks', 'sightings'].map(
  (path) => `GET /events/:id/${path}`,
);
const MUTATING_ROUTES = Object.keys(ROUTES).filter((route) => !route.startsWith('GET'));

/** Two servers on one database. Mutations go to the uncached one, so the other is never notified. */
let cachedServer, uncachedServer;

beforeAll(async () => {
  cachedServer = await openTrack();
  const testDatabase = { url: cachedServer.databaseUrl, drop() {} };
  uncachedServer = await openTrack({ testDatabase, keptCharacters: 0 });
});
afterAll(async () => {
  await uncachedServer.close();
  await cachedServer.close();
});

async function sendValidRequest(server, route, bearer, event) {
  const [, createRequest] = ROUTES[route];
  const { reply, error } = await callRoute(
    server,
    route,
    bearer,
    await createRequest?.(event, server),
  );
  expect(error).toBeUndefined();
  return reply;
}

function readAllRoutes(server, event) {
  return Promise.all(
    event.readers.flatMap(({ token }) =>
      CACHED_ROUTES.map((route) => sendValidRequest(server, route, token, event)),
    ),
  );
}

/** `readers` are one role that sees membership cards and one that does not. */
async function createEvent() {
  const event = await eventForRoutes(uncachedServer);
  const readers = [event.founder, await event.hire('stager')];
  return { ...event, readers, writer: await event.hire('promoter') };
}

async function expectFreshReadsAfter(event, mutateEvent) {
  await readAllRoutes(cachedServer, event);
  await mutateEvent();
  expect(await readAllRoutes(cachedServer, event)).toEqual(
    await readAllRoutes(uncachedServer, event),
  );
}

test.each(MUTATING_ROUTES)('no cached response is stale after %s', async (route) => {
  const event = await createEvent();
  const bearer = route.includes('/desktop/') ? event.key : event.writer.token;
  await expectFreshReadsAfter(event, () => sendValidRequest(uncachedServer, route, bearer, event));
});

test('no cached response is stale after a publish that only renames the event', async () => {
  const event = await createEvent();
  await expectFreshReadsAfter(event, () =>
    event.desktop.publish(smallEventWith({ name: 'Renamed' })),
  );
});

test('no cached response is stale after the author of a result deletes their account', async () => {
  const event = await createEvent();
  await sendValidRequest(uncachedServer, 'POST /motos/:id/results', event.writer.token, event);
  await expectFreshReadsAfter(event, () => event.writer.client.deleteAccount());
});

test.each(CACHED_ROUTES)(
  '%s refuses a removed member whose response is still cached',
  async (route) => {
    const event = await createEvent();
    const [, createRequest] = ROUTES[route];
    await sendValidRequest(cachedServer, route, event.writer.token, event);
    await event.founder.client.removeMember(event.eventId, event.writer.user.id);

    const { error } = await callRoute(
      cachedServer,
      route,
      event.writer.token,
      createRequest(event),
    );

    expect(error.code).toBe('not_member');
  },
);

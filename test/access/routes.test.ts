import { subscribe } from 'node:diagnostics_channel';
import { beforeAll, expect, test } from 'vitest';
import { ROLES } from '../../domain/records';
import { signIn } from '../support/crew';
import { asEachDatabaseUser } from '../support/databaseUsers';
import {
  ANY_DESKTOP,
  ANY_USER,
  ANYONE,
  callRoute,
  eventForRoutes,
  OWN_DESKTOP,
  ROUTES,
} from '../support/everyRoute';

const OUTSIDERS = ['a removed member', "another event's promoter"];
const DESKTOPS = ['the desktop', 'another desktop'];

// Fastify announces each new server here, before it has any route.
const served = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') served.add(`${method} ${url.replace('/api', '')}`);
  }),
);

function expectedAnswer(admitted, caller) {
  if (admitted === ANYONE) return 'ok';
  if (admitted === ANY_DESKTOP || admitted === OWN_DESKTOP) {
    if (!DESKTOPS.includes(caller)) return 'signed_out';
    return admitted === ANY_DESKTOP || caller === 'the desktop' ? 'ok' : 'not_found';
  }
  if (![...ROLES, ...OUTSIDERS].includes(caller)) return 'signed_out';
  if (admitted === ANY_USER || admitted.includes(caller)) return 'ok';
  return OUTSIDERS.includes(caller) ? 'not_member' : 'forbidden';
}

asEachDatabaseUser((world) => {
  let event, bearers;

  async function gatherCallers() {
    event = await eventForRoutes(world.track);
    const [removed, gone] = [await event.hire('promoter'), await event.hire('promoter')];
    await event.founder.client.removeMember(event.eventId, removed.user.id);
    await gone.client.closeSession();
    bearers = {
      'no token': undefined,
      'a made-up token': 'f'.repeat(64),
      'a signed-out token': gone.token,
      'a removed member': removed.token,
      "another event's promoter": (await event.elsewhere.hire('promoter')).token,
      'the desktop': event.key,
    };
    for (const role of ROLES) bearers[role] = (await event.hire(role)).token;
  }
  beforeAll(gatherCallers);

  const standing = () =>
    world.track.sql(
      `select revision, code, array(select staff from staff where event_id = id order by user_id)::text
       from events join join_codes on event_id = id where id = $1`,
      [event.eventId],
    );

  test('the table holds every route that is served', () => {
    expect(Object.keys(ROUTES).sort()).toEqual([...served].sort());
  });

  test.each(Object.entries(ROUTES).map(([route, row]) => [route, ...row]))(
    '%s lets in %j, and changes nothing for the rest',
    async (route, admitted, make) => {
      const callers = { ...bearers, 'another desktop': await world.track.newDesktopKey() };
      const [answers, expected] = [{}, {}];
      for (const [caller, bearer] of Object.entries(callers)) {
        const call = await make?.(event, world.track);
        const before = await standing();
        const { status, error } = await callRoute(world.track, route, bearer, call);
        answers[caller] = status < 300 ? 'ok' : error.code;
        expected[caller] = expectedAnswer(admitted, caller);
        if (error) expect(await standing()).toEqual(before);
      }
      expect(answers).toEqual(expected);
      if (admitted === ANY_USER && route.startsWith('DELETE')) await gatherCallers();
    },
  );

  test("a user's list holds only the events that they work", async () => {
    const { client } = await signIn(world.track);
    await client.joinEvent(event.elsewhere.joinCode);
    expect(await client.listEvents()).toMatchObject([{ id: event.elsewhere.eventId }]);
  });

  test.each(ROLES)('what the %s role reads of cards, the join code and addresses', async (role) => {
    const replies = [];
    for (const [route, [, make]] of Object.entries(ROUTES)) {
      if (!route.startsWith('GET /events')) continue;
      replies.push(await callRoute(world.track, route, bearers[role], await make?.(event)));
    }
    const { joinCode } = await event.founder.client.listStaff(event.eventId);
    const reads = (secret) => JSON.stringify(replies).includes(secret);
    const atTheDesk = role === 'promoter' || role === 'checkin';
    expect(['"4400771"', '2025-12-31', `"${joinCode}"`, '@example.com'].map(reads)).toEqual([
      atTheDesk,
      atTheDesk,
      role === 'promoter',
      false,
    ]);
  });
});

/** A sound call to each route of the API, with the callers whom it should let in. */

import { randomUUID } from 'node:crypto';
import { pickId } from '../../domain/lineups';
import { ROLES } from '../../domain/records';
import { uniqueEmail } from './crew';
import { smallEvent } from './smallEvent';

export const ANYONE = 'anyone';
export const ANY_USER = 'any user';
export const ANY_DESKTOP = 'any desktop';
export const OWN_DESKTOP = 'its own desktop';
const PROMOTER = ['promoter'];
const DESK = ['promoter', 'checkin'];

const entry = ({ idOf }) => idOf('entries', 'open-23');
const inEvent = ({ eventId }) => ({ id: eventId });
const fromTower = (body) => () => ({ id: 'event', body });

const womensResult = ({ idOf }) => ({
  rows: [
    { entryId: idOf('entries', 'women-07'), place: 1, flag: 'finished' },
    { entryId: idOf('entries', 'women-118'), place: null, flag: 'dnf' },
  ],
});

async function someMember(event, body) {
  return { id: event.eventId, userId: (await event.hire('announcer')).user.id, body };
}

/** Each maker takes a published event and the track, and gives the path's parts and the body. */
export const ROUTES = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'POST /auth/code': [ANYONE, () => ({ body: { email: uniqueEmail() } })],
  'POST /auth/session': [
    ANYONE,
    async (_event, track) => {
      const email = uniqueEmail();
      await track.connect({ server: track.origin }).requestCode(email);
      return { body: { email, code: track.codeSentTo(email), displayName: 'Dee' } };
    },
  ],

  'PATCH /me': [ANY_USER, () => ({ body: { displayName: 'Robin' } })],
  'GET /events': [ANY_USER],
  'POST /events/join': [ANY_USER, ({ elsewhere }) => ({ body: { code: elsewhere.joinCode } })],
  'DELETE /auth/session': [ANY_USER],
  'DELETE /me': [ANY_USER],

  'GET /events/:id/day': [ROLES, (event) => ({ ...inEvent(event), query: { cursor: 'old' } })],
  'GET /events/:id/entries': [ROLES, inEvent],
  'GET /events/:id/motos': [ROLES, inEvent],
  'GET /events/:id/sightings': [ROLES, inEvent],
  'GET /events/:id/motos/:motoId/picks': [
    ROLES,
    (event) => ({ ...inEvent(event), motoId: event.idOf('motos', 'open-m1') }),
  ],

  'POST /entries/:id/checkin': [DESK, (event) => ({ id: entry(event), body: { checkedIn: true } })],
  'POST /entries/:id/membership': [
    DESK,
    (event) => ({
      id: entry(event),
      body: {
        memberNumber: '1122334',
        memberExpiry: '2025-12-31',
        scannedName: 'Jo Smith',
        seen: { memberNumber: '', memberExpiry: null },
      },
    }),
  ],
  'POST /entries/:id/transponder': [
    DESK,
    (event) => ({ id: entry(event), body: { transponderId: '1234567' } }),
  ],
  'POST /entries/:id/transfer': [
    DESK,
    async ({ idOf, desktop }) => {
      const { classId } = (await desktop.roster()).entries.find(({ id }) => id === 'open-7');
      const to = classId === 'vet' ? 'open' : 'vet';
      return {
        id: idOf('entries', 'open-7'),
        body: { classId: idOf('classes', to), motoId: idOf('motos', `${to}-m1`), override: false },
      };
    },
  ],
  'PATCH /racers/:id': [
    [...DESK, 'stager'],
    ({ idOf }) => ({
      id: idOf('racers', 'r23'),
      body: { fields: { bikeBrand: 'KTM', frameNumber: 'VBK' }, seen: { bikeBrand: 'Honda' } },
    }),
  ],
  'PUT /picks/:id/presence': [
    ['promoter', 'stager'],
    (event) => ({
      id: pickId(event.idOf('motos', 'open-m1'), entry(event)),
      body: { presence: 'present' },
    }),
  ],
  'POST /motos/:id/results': [
    ['promoter', 'scorer'],
    (event) => ({ id: event.idOf('motos', 'women-m1'), body: womensResult(event) }),
  ],

  'GET /events/:id/staff': [PROMOTER, inEvent],
  'GET /events/:id/activity': [PROMOTER, (event) => ({ ...inEvent(event), query: { before: 9 } })],
  'POST /events/:id/join-code': [
    PROMOTER,
    (event) => ({ ...inEvent(event), body: { role: 'stager' } }),
  ],
  'PATCH /events/:id/staff/:userId': [PROMOTER, (event) => someMember(event, { role: 'scorer' })],
  'DELETE /events/:id/staff/:userId': [PROMOTER, (event) => someMember(event)],

  // Under another key, the same id is another event.
  'PUT /desktop/events/:id': [ANY_DESKTOP, fromTower(smallEvent())],
  'POST /desktop/events/:id/promoter-code': [OWN_DESKTOP, fromTower()],
  'POST /desktop/events/:id/heartbeat': [OWN_DESKTOP, fromTower()],
  'GET /desktop/events/:id/roster': [
    OWN_DESKTOP,
    () => ({ id: 'event', query: { cursor: 'old' } }),
  ],
  'GET /desktop/events/:id/changes': [OWN_DESKTOP, fromTower()],
  'GET /desktop/events/:id/results': [OWN_DESKTOP, fromTower()],
  'POST /desktop/events/:id/changes/applied': [OWN_DESKTOP, fromTower({ ids: [randomUUID()] })],
  'PUT /desktop/events/:id/current-moto': [
    OWN_DESKTOP,
    fromTower({ motoId: 'full-m1', statuses: [{ motoId: 'full-m1', status: 'staging' }] }),
  ],
  'POST /desktop/events/:id/sightings': [
    OWN_DESKTOP,
    fromTower({ sightings: [{ transponderId: '42', seenAt: '2025-06-14T09:00:00Z' }] }),
  ],
  'POST /desktop/events/:id/results/:resultId/decision': [
    OWN_DESKTOP,
    async (event) => {
      const id = randomUUID();
      const motoId = event.idOf('motos', 'women-m1');
      await event.founder.write('submitResult', motoId, womensResult(event), { id });
      return { id: 'event', resultId: id, body: { status: 'rejected', reason: 'Check lap 3' } };
    },
  ],
};

/** An event with all that the makers above need. */
export async function eventForRoutes(track) {
  const event = await track.publish();
  return { ...event, founder: await event.hire('promoter'), elsewhere: await track.publish() };
}

/** A `body` that is a Buffer goes as it is. Gives the status, and the reply or its error. */
export async function callRoute(track, route, bearer, { body, query, headers, ...parts } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_part, name) => encodeURIComponent(parts[name]));
  const response = await fetch(`${track.origin}/api${path}?${new URLSearchParams(query)}`, {
    method,
    body: Buffer.isBuffer(body) ? body : body && JSON.stringify({ at: track.now(), ...body }),
    headers: {
      'idempotency-key': randomUUID(),
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const reply = await response.json();
  return { status: response.status, reply, error: reply.error };
}

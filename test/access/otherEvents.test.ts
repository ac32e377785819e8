import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { desktopApi } from '../../bridge/desktopApi';
import { pickId } from '../../domain/lineups';
import { refused } from '../contract/worlds';
import { callRoute, ROUTES } from '../support/everyRoute';
import { smallEventWith } from '../support/smallEvent';
import { openTrack } from '../support/track';

const [, makeResult] = ROUTES['POST /motos/:id/results'];

// One person promotes both events, so row security alone would let their ids mix.
let track, here, there, promoter;

beforeAll(async () => {
  track = await openTrack();
  [here, there] = [await track.publish(), await track.publish()];
  promoter = await here.hire('promoter');
  await promoter.client.joinEvent((await there.desktop.issuePromoterCode()).promoterCode);
});
afterAll(() => track.close());

const rosters = () => Promise.all([here.desktop.roster(), there.desktop.roster()]);
const transfer = (input) => ['transferClass', here.idOf('entries', 'open-7'), input];

test.each([
  ['class', 'not_found', () => transfer({ classId: there.idOf('classes', 'vet') })],
  [
    'moto',
    'conflict',
    () => transfer({ classId: here.idOf('classes', 'vet'), motoId: there.idOf('motos', 'vet-m1') }),
  ],
  ['riders', 'incomplete', () => ['submitResult', makeResult(here).id, makeResult(there).body]],
  [
    'entry',
    'not_found',
    () => [
      'markPresence',
      pickId(here.idOf('motos', 'open-m1'), there.idOf('entries', 'open-7')),
      { presence: 'present' },
    ],
  ],
  [
    'id as a field',
    'invalid',
    () => ['editRacer', here.idOf('racers', 'r7'), { fields: { eventId: there.eventId } }],
  ],
])("a write that names another event's %s is refused", async (_what, code, write) => {
  const before = await rosters();
  await refused(promoter.write(...write()), code);
  expect(await rosters()).toEqual(before);
});

test("another event's moto, member or cursor gets nothing through this event's address", async () => {
  const call = { id: here.eventId, motoId: there.idOf('motos', 'open-m1') };
  const picks = await callRoute(track, 'GET /events/:id/motos/:motoId/picks', promoter.token, call);
  expect(picks.status).toBe(404);

  const stranger = await there.hire('stager');
  await refused(promoter.client.changeRole(here.eventId, stranger.user.id, 'scorer'), 'not_found');
  await refused(promoter.client.removeMember(here.eventId, stranger.user.id), 'not_found');
  const { cursor } = await stranger.client.readDay(there.eventId);
  await refused(stranger.client.readDay(here.eventId, cursor), 'not_member');
});

test("a desktop can't touch another event's rows, log or results, even one of its own", async () => {
  const id = randomUUID();
  await promoter.write('submitResult', makeResult(here).id, makeResult(here).body, { id });
  await promoter.write('checkIn', here.idOf('entries', 'open-7'), { checkedIn: true });
  const [changes, roster] = [await here.desktop.unappliedChanges(), await here.desktop.roster()];
  const nextWeek = desktopApi({ server: track.origin, key: here.key }, 'next week');

  for (const desktop of [there.desktop, nextWeek]) {
    await desktop.publish(smallEventWith({ racers: { r7: { lastName: 'Other' } } }));
    await desktop.markApplied(changes.map((change) => change.id));
    await refused(desktop.decide(id, { status: 'accepted' }), 'not_found');
    await refused(desktop.callMoto({ motoId: here.idOf('motos', 'open-m1') }), 'invalid');
  }
  expect(await here.desktop.unappliedChanges()).toEqual(changes);
  expect(await here.desktop.roster()).toEqual(roster);
});

test("someone else's write id gets neither their answer nor their result", async () => {
  const id = randomUUID();
  const submit = ({ write }) =>
    write('submitResult', makeResult(here).id, makeResult(here).body, { id });
  await submit(promoter);
  await refused(submit(await here.hire('announcer')), 'forbidden');
  await refused(submit(await here.hire('scorer')), 'conflict');
  expect((await promoter.day(here.eventId)).results.get(id).scorerId).toBe(promoter.user.id);
});

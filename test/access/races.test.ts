import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { lineup } from '../../domain/lineups';
import { signIn } from '../support/crew';
import { holdCommits, holdEvent } from '../support/holdUp';
import { outcomes } from '../support/outcomes';
import { smallEventWith } from '../support/smallEvent';
import { openTrack } from '../support/track';
import { transferOf } from '../support/transferOf';

let track;

beforeAll(async () => void (track = await openTrack()));
afterAll(() => track.close());

/** Starts each call once those before it wait in the database, and then lets them all go. */
async function neckAndNeck(hold, calls) {
  const underWay = [];
  for (const call of calls) {
    underWay.push(call());
    underWay.at(-1).catch(() => {});
    await hold.untilWaiting(underWay.length);
  }
  await hold.release();
  return outcomes(underWay);
}

test('transfers for the 40th gate, through two servers, seat exactly one rider', async () => {
  const twin = await openTrack({ testDatabase: { url: track.databaseUrl, drop() {} } });
  onTestFinished(twin.close);
  const { eventId, hire, idOf } = await track.publish(
    smallEventWith({ entries: { 'full-200': { withdrawn: true } } }),
  );
  const [desk, otherDesk] = [await hire('checkin'), await hire('checkin')];
  const transfer =
    ({ origin }, { token }, entry) =>
    () =>
      track.connect({ server: origin, token }).send(transferOf(idOf, entry, 'full'));
  const transfers = [transfer(track, desk, 'open-7'), transfer(twin, otherDesk, 'open-41')];

  const hold = await holdEvent(track, eventId);
  expect(await neckAndNeck(hold, transfers)).toEqual({ ok: 1, gate_full: 1 });
  const day = await desk.day(eventId);
  const riders = (moto) => lineup(day, idOf('motos', moto)).length;
  expect(['full-m1', 'full-m2', 'open-m1'].map(riders)).toEqual([40, 40, 9]);
});

test.each([
  ['demote each other', 'forbidden', (id, me, you) => me.changeRole(id, you, 'stager')],
  ['remove each other', 'not_member', (id, me, you) => me.removeMember(id, you)],
  ['step down', 'last_promoter', (id, me, _you, self) => me.changeRole(id, self, 'stager')],
  ['leave', 'last_promoter', (id, me, _you, self) => me.removeMember(id, self)],
])('two promoters who %s at once leave one', async (_what, code, act) => {
  const { eventId, hire } = await track.publish();
  const pair = [await hire('promoter'), await hire('promoter')];
  const calls = pair.map(
    ({ client, user }, index) =>
      () =>
        act(eventId, client, pair[1 - index].user.id, user.id),
  );

  expect(await neckAndNeck(await holdEvent(track, eventId), calls)).toEqual({ ok: 1, [code]: 1 });
  const promoters = "select from staff where event_id = $1 and role = 'promoter'";
  expect(await track.sql(promoters, [eventId])).toHaveLength(1);
});

test('a member who joins again while being removed stays out', async () => {
  const { eventId, hire } = await track.publish();
  const [promoter, desk] = [await hire('promoter'), await hire('checkin')];
  const { joinCode } = await promoter.client.listStaff(eventId);

  await neckAndNeck(await holdCommits(track, 'staff'), [
    () => promoter.client.removeMember(eventId, desk.user.id),
    () => desk.client.joinEvent(joinCode),
  ]);

  expect(await desk.client.listEvents()).toEqual([]);
});

test("of two who type the desktop's code at once, one becomes promoter", async () => {
  const { promoterCode } = await (await track.publish()).desktop.issuePromoterCode();
  const joins = [await signIn(track), await signIn(track)].map(
    ({ client }) =>
      () =>
        client.joinEvent(promoterCode),
  );
  const hold = await holdCommits(track, 'staff');
  expect(await neckAndNeck(hold, joins)).toEqual({ ok: 1, not_found: 1 });
});

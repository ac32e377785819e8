/** Calls the server's functions directly, so that concurrent calls are certain to share a batch. */

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { glanceAt } from '../../server/events/glance';
import { performTogether } from '../../server/events/performTogether';
import { performWrite } from '../../server/events/performWrite';
import { holdCommits, holdUp } from '../support/holdUp';
import { outcomes } from '../support/outcomes';
import { openTrack } from '../support/track';

let track;

beforeAll(async () => void (track = await openTrack()));
afterAll(() => track.close());

async function createEventWithMember() {
  const { eventId, idOf, hire } = await track.publish();
  const { token, user } = await hire('checkin');
  return { eventId, entryId: idOf('entries', 'open-7'), token, userId: user.id };
}

function createCaller(token, now = track.now()) {
  return { database: track.database, bearer: token, now };
}

function createCheckIn(entryId, writeId = randomUUID()) {
  const at = track.now().toISOString();
  return { kind: 'checkIn', id: writeId, at, targetId: entryId, input: { checkedIn: true } };
}

function sendCheckIn({ token, entryId }) {
  return performWrite(createCaller(token), createCheckIn(entryId));
}

test('a session that expires while its poll waits for a batch is not reported as a removal', async () => {
  const [expiring, other] = [await createEventWithMember(), await createEventWithMember()];
  const expiresAt = track.now();
  await track.sql('update sessions set expires_at = $1 where user_id = $2', [
    expiresAt,
    expiring.userId,
  ]);

  const polls = [
    glanceAt(createCaller(expiring.token, new Date(expiresAt.getTime() - 1)), expiring.eventId),
    glanceAt(createCaller(other.token, expiresAt), other.eventId),
  ];

  expect(await outcomes(polls)).toEqual({ signed_out: 1, ok: 1 });
});

test('a write with an unknown token does not roll back the writes in its batch', async () => {
  const [first, second] = [await createEventWithMember(), await createEventWithMember()];
  const transactionSpy = vi.spyOn(track.database, 'transaction');
  onTestFinished(() => transactionSpy.mockRestore());

  const writes = [sendCheckIn({ ...first, token: 'unknown' }), sendCheckIn(second)];

  expect(await outcomes(writes)).toEqual({ signed_out: 1, ok: 1 });
  expect(transactionSpy).toHaveBeenCalledOnce();
});

test("a write that is blocked on a row lock does not block or fail another event's write", async () => {
  const [blocked, unrelated] = [await createEventWithMember(), await createEventWithMember()];
  // Deleting an account takes this lock, and the receipt's foreign key waits for it.
  const userLock = await holdUp(track, 'select from users where id = $1 for update', [
    blocked.userId,
  ]);
  onTestFinished(userLock.release);

  const blockedOutcome = outcomes([sendCheckIn(blocked)]);
  expect(await outcomes([sendCheckIn(unrelated)])).toEqual({ ok: 1 });

  await userLock.release();
  expect(await blockedOutcome).toEqual({ ok: 1 });
});

test('one idempotency key sent to two events concurrently gets a conflict, not a 500', async () => {
  const first = await createEventWithMember();
  const { joinCode, idOf } = await track.publish();
  await track.connect({ server: track.origin, token: first.token }).joinEvent(joinCode);
  const second = { token: first.token, entryId: idOf('entries', 'open-7') };
  const writeId = randomUUID();
  function runTransaction({ token, entryId }) {
    const delivery = { caller: createCaller(token), write: createCheckIn(entryId, writeId) };
    return outcomes([performTogether(track.database, [delivery], { wait: true })]);
  }
  const commitLock = await holdCommits(track, 'receipts');

  const firstOutcome = runTransaction(first);
  await commitLock.untilWaiting(1);
  const secondOutcome = runTransaction(second);
  await commitLock.untilWaiting(2);
  await commitLock.release();

  expect([await firstOutcome, await secondOutcome]).toEqual([{ ok: 1 }, { conflict: 1 }]);
});

test('a write that fails in the database does not fail the writes in its batch', async () => {
  const [failing, unrelated] = [await createEventWithMember(), await createEventWithMember()];
  await track.sql(`alter table entries add check (id <> '${failing.entryId}' or not checked_in)`);
  const checkViolation = '23514';

  const writes = [sendCheckIn(failing), sendCheckIn(unrelated)];

  expect(await outcomes(writes)).toEqual({ [checkViolation]: 1, ok: 1 });
});

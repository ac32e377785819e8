import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '../../domain/limits';
import { deviceShelf } from '../../src/services/shelf';
import { readVault } from '../../src/services/vault';
import { createDeviceSettings } from '../../src/stores/deviceSettings';
import { createSession } from '../../src/stores/session';
import { handset, pass } from './handset';

vi.useFakeTimers();
vi.mock('../../src/services/newId', () => import('../../src/services/newId.web'));
vi.mock('../../src/services/vault', () => {
  let kept = null;
  return { readVault: async () => kept, writeVault: async (secret) => void (kept = secret) };
});

/** Signed in as check-in staff, who have a write and a draft that wait for a signal. */
async function phoneWithUnsentWork() {
  const phone = await handset();
  const { track, storage, member, eventId, entry } = phone;
  const session = createSession(track.connect, storage, createDeviceSettings(deviceShelf(storage)));
  onTestFinished(session.signOut);
  async function signIn({ token, user }, server = track.origin) {
    await session.signIn({ server, token, user });
    return session.store.getState().signedIn.shift;
  }

  track.offline = true;
  const shift = await signIn(member);
  await shift.feedOf(eventId).restored;
  await shift
    .feedOf(eventId)
    .submit([{ kind: 'checkIn', targetId: entry('open-23'), input: { checkedIn: true } }]);
  await shift.shelves.drafts.write({ sheet: [23] });
  const kept = () => ['cache', 'queue', 'drafts'].map((area) => storage.keysUnder(area).length);
  return { ...phone, session, signIn, kept };
}

test('signing out wipes the token and the cache, and keeps the work for that user', async () => {
  const { session, signIn, kept, track, member, logged } = await phoneWithUnsentWork();
  await session.signOut();
  expect([await readVault(), kept()]).toEqual([null, [0, 1, 1]]);

  track.offline = false;
  await pass(MINUTE);
  expect(logged()).toEqual([]);
  await signIn(member);
  await pass();
  expect(logged()).toMatchObject([{ userId: member.user.id }]);
});

test('an ended session does the same, and says that it expired', async () => {
  const { session, kept, track, member } = await phoneWithUnsentWork();
  track.sessions.delete(member.token);
  track.offline = false;
  await pass(MINUTE);
  expect(session.store.getState()).toMatchObject({ signedIn: undefined, expired: true });
  expect([await readVault(), kept()]).toEqual([null, [0, 1, 1]]);
});

test.each([
  ['another user', ({ signIn, promoter }) => signIn(promoter)],
  [
    'the same id on another server',
    ({ signIn, member }) => signIn(member, 'https://other.example'),
  ],
])("%s sees and sends nothing of the first's", async (_who, signInNext) => {
  const phone = await phoneWithUnsentWork();
  await phone.session.signOut();
  phone.track.offline = false;

  const shift = await signInNext(phone);
  shift.sendNow();
  await pass(MINUTE);

  expect(shift.outbox.store.getState()).toEqual({ writes: [], unreadable: false });
  expect(await shift.shelves.drafts.names()).toEqual([]);
  expect([phone.logged(), phone.kept()]).toEqual([[], [0, 1, 1]]);
});

test('the session and the device settings are stored with the format version', async () => {
  const { storage } = await phoneWithUnsentWork();
  createDeviceSettings(deviceShelf(storage)).change({ theme: 'dark' });
  await pass();

  expect(JSON.parse(await readVault())).toMatchObject({ format: 1 });
  expect(JSON.parse(storage.values.get('gatehand/device/theme'))).toEqual({
    format: 1,
    value: 'dark',
  });
});

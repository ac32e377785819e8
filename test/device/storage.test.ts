import { expect, test, vi } from 'vitest';
import { MINUTE } from '../../domain/limits';
import { StorageFull } from '../../src/services/shelf';
import { handset, pass } from './handset';

vi.useFakeTimers();

test('a save that fails is thrown, and is neither shown nor sent', async () => {
  const { launch, storage, logged } = await handset();
  const app = await launch();
  storage.capacity = 0;
  await expect(app.checkIn('open-23')).rejects.toThrow(StorageFull);
  await pass(MINUTE);
  expect([app.badge('open-23'), app.queue(), logged()]).toEqual([false, [], []]);
});

test('of several writes from one tap, none is kept when only some fit', async () => {
  const { launch, storage, entry, logged } = await handset();
  const { feed } = await launch();
  storage.capacity = 600;
  const intents = ['open-23', 'vet-23', 'open-7'].map((ownId) => ({
    kind: 'checkIn',
    targetId: entry(ownId),
    input: { checkedIn: true },
  }));
  const writesBefore = storage.writes;
  await expect(feed.submit(intents)).rejects.toThrow(StorageFull);
  expect(storage.writes).toBeGreaterThan(writesBefore);

  expect((await launch()).queue()).toEqual([]);
  expect(logged()).toEqual([]);
});

test.each([
  ['damaged', (stored) => stored.slice(0, 40)],
  ['from a later release', (stored) => stored.replace('"format":1', '"format":2')],
  ['of an unknown kind', (stored) => stored.replace('"checkIn"', '"weighIn"')],
])('a queued write that is %s is reported and never overwritten', async (_what, spoil) => {
  const { launch, storage, track, logged, entry } = await handset();
  track.offline = true;
  const before = await launch();
  await before.checkIn('open-23');
  await before.shift.stop();
  const [key] = storage.keysUnder('queue');
  const spoilt = spoil(storage.values.get(key));
  storage.values.set(key, spoilt);

  track.offline = false;
  const app = await launch();
  await app.checkIn('open-7');
  await pass();
  await app.feed.refresh();

  expect(app.shift.outbox.store.getState().unreadable).toBe(true);
  expect(storage.values.get(key)).toBe(spoilt);
  expect(logged()).toMatchObject([{ entityId: entry('open-7') }]);
});

test('a queue that could not be read at the start goes first once it can be', async () => {
  const { launch, storage, track, logged, entry } = await handset();
  track.offline = true;
  const before = await launch();
  await before.checkIn('open-23');
  await before.shift.stop();
  await pass(MINUTE);

  storage.unreadable = true;
  const app = await launch();
  expect(app.shift.outbox.store.getState().unreadable).toBe(true);
  storage.unreadable = track.offline = false;
  await app.feed.refresh();
  await app.checkIn('open-7');
  await pass(MINUTE);

  expect(logged().map(({ entityId }) => entityId)).toEqual([entry('open-7'), entry('open-23')]);
  expect(app.shift.outbox.store.getState().unreadable).toBe(false);
});

test('a full store gives up the cache, says so, and keeps the queue and the drafts', async () => {
  const { launch, storage, track } = await handset();
  const app = await launch();
  track.offline = true;
  await app.checkIn('open-23');
  await app.shift.shelves.drafts.write({ sheet: [23, 7] });
  storage.capacity = storage.size;

  await app.checkIn('open-7');

  const kept = ['cache', 'queue', 'drafts'].map((area) => storage.keysUnder(area).length);
  expect(kept).toEqual([0, 2, 1]);
  storage.capacity = storage.size + 1000;
  track.offline = false;
  await app.feed.refresh();
  expect(app.feed.store.getState().uncached).toBe(true);
  expect(storage.keysUnder('drafts')).toHaveLength(1);
});

test('a cache that was given up comes back with the next poll, changed or not', async () => {
  const { launch, storage } = await handset();
  const app = await launch();
  await storage.multiRemove(storage.keysUnder('cache'));
  await app.feed.refresh();
  expect((await launch()).day()).toEqual(app.day());
});

test.each([
  ['cut short', (stored) => stored.slice(0, 20)],
  ['of another shape', () => '{"format":1,"value":null}'],
])('a cache with a part %s is never shown, and the next poll mends it', async (_what, spoil) => {
  const { launch, storage } = await handset();
  const key = storage.keysUnder('cache').find((each) => !each.endsWith('head'));
  storage.values.set(key, spoil(storage.values.get(key)));

  const app = await launch();
  expect(app.day()).toBeUndefined();
  await app.feed.refresh();
  expect((await launch()).day()?.entries.size).toBe(55);
});

test('everything stored carries the format version', async () => {
  const { launch, storage } = await handset();
  const app = await launch();
  await app.checkIn('open-23');
  await app.shift.shelves.drafts.write({ sheet: [] });
  await app.shift.keep('events', []);
  const formats = [...storage.values.values()].map((stored) => JSON.parse(stored).format);
  expect(new Set(formats)).toEqual(new Set([1]));
});

test('removal wipes the event and brings the unsent writes back refused', async () => {
  const { launch, storage, track, promoter, member, eventId } = await handset();
  await promoter.client.removeMember(eventId, member.user.id);
  track.offline = true;
  const app = await launch();
  await app.checkIn('open-23');
  await app.checkIn('open-7');
  track.offline = false;
  await pass(MINUTE);

  expect(app.queue().map(({ code }) => code)).toEqual(['not_member', 'not_member']);
  expect(app.shift.store.getState().removedFrom).toEqual({ [eventId]: { name: 'Summer Classic' } });
  expect(storage.keysUnder('cache')).toEqual([]);
});

test('a 403 for a role wipes nothing, but the cards leave the device with the next poll', async () => {
  const { launch, storage, promoter, member, eventId } = await handset();
  const stored = () => [...storage.values.values()].join();
  await promoter.client.changeRole(eventId, member.user.id, 'announcer');
  const app = await launch();
  await app.shift.keep(`${eventId}/activity`, [{ field: 'memberNumber', newValue: '4400771' }]);
  await app.checkIn('open-23');
  await pass();
  expect(app.queue()).toMatchObject([{ code: 'forbidden' }]);
  expect(stored()).toContain('"4400772"');

  await app.feed.refresh();
  expect(stored()).toContain('Muñoz');
  expect(stored()).not.toMatch(/"440077\d"/);
});

test('a refusal that could not be stored is fetched from its receipt after a restart', async () => {
  const { launch, storage, track, promoter, member, eventId, logged } = await handset();
  await promoter.client.changeRole(eventId, member.user.id, 'announcer');
  track.offline = true;
  const firstLaunch = await launch();
  await firstLaunch.checkIn('open-23');
  storage.capacity = 0;
  track.offline = false;
  await pass(MINUTE);
  expect(firstLaunch.states()).toEqual(['refused']);
  await firstLaunch.shift.stop();

  await promoter.client.changeRole(eventId, member.user.id, 'checkin');
  storage.capacity = Infinity;
  track.offline = true;
  const secondLaunch = await launch();
  expect(secondLaunch.states()).toEqual(['waiting']);
  track.offline = false;
  await pass(MINUTE);

  expect(secondLaunch.states()).toEqual(['refused']);
  expect(logged()).toEqual([]);
});

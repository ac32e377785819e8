import { beforeEach, describe, expect, test } from 'vitest';
import { StorageFull, userShelves } from '../../src/services/shelf';
import { createDrafts } from '../../src/stores/drafts';
import { MemoryStorage } from '../fakes/MemoryStorage';

const SERVER = 'https://gatehand.example';
const USER_ID = 'user-1';
const MOTO_ID = 'moto-1';

let storage;

beforeEach(() => void (storage = new MemoryStorage()));

/** Each call stands for one app launch, or one browser tab, on the same storage. */
async function loadDrafts(userId = USER_ID) {
  const drafts = createDrafts(userShelves(storage, SERVER, userId).drafts);
  await drafts.load();
  return drafts;
}

function appendFinisher(drafts, entryId, motoId = MOTO_ID) {
  return drafts.change(motoId, (marks = []) => [...marks, { kind: 'finish', id: entryId }]);
}

function listFinishers(drafts, motoId = MOTO_ID) {
  return drafts.store.getState().marks[motoId]?.map(({ id }) => id);
}

test('concurrent marks are stored in order and survive a restart', async () => {
  const drafts = await loadDrafts();
  await Promise.all(['a', 'b', 'c'].map((entryId) => appendFinisher(drafts, entryId)));
  expect(listFinishers(await loadDrafts())).toEqual(['a', 'b', 'c']);
});

test('a failed save throws, and the mark is neither displayed nor stored', async () => {
  const drafts = await loadDrafts();
  await appendFinisher(drafts, 'a');
  storage.capacity = storage.size;

  await expect(appendFinisher(drafts, 'b')).rejects.toThrow(StorageFull);

  expect(listFinishers(drafts)).toEqual(['a']);
  expect(listFinishers(await loadDrafts())).toEqual(['a']);
});

test('a failed save does not block later saves', async () => {
  const drafts = await loadDrafts();
  storage.capacity = 0;
  await expect(appendFinisher(drafts, 'a')).rejects.toThrow(StorageFull);
  storage.capacity = Infinity;

  await appendFinisher(drafts, 'b');

  expect(listFinishers(drafts)).toEqual(['b']);
});

test('full storage evicts the cache to make room for a mark', async () => {
  await userShelves(storage, SERVER, USER_ID).cache.write({ event: 'x'.repeat(1000) });
  storage.capacity = storage.size;

  await appendFinisher(await loadDrafts(), 'a');

  expect(storage.keysUnder('cache')).toEqual([]);
  expect(listFinishers(await loadDrafts())).toEqual(['a']);
});

test('a mark is refused while storage cannot be read, so the stored draft is kept', async () => {
  await appendFinisher(await loadDrafts(), 'a');
  storage.unreadable = true;

  await expect(appendFinisher(await loadDrafts(), 'b')).rejects.toThrow(StorageFull);

  storage.unreadable = false;
  expect(listFinishers(await loadDrafts())).toEqual(['a']);
});

test('after a failed load, the next mark is appended to the stored draft', async () => {
  await appendFinisher(await loadDrafts(), 'a');
  storage.unreadable = true;
  const drafts = await loadDrafts();
  storage.unreadable = false;

  await appendFinisher(drafts, 'b');

  expect(listFinishers(drafts)).toEqual(['a', 'b']);
});

describe.each([
  ['truncated JSON', (value) => value.slice(0, 20)],
  ['a newer format version', (value) => value.replace('"format":1', '"format":2')],
  ['an unknown kind of mark', (value) => value.replace('"finish"', '"penalty"')],
])('a stored draft with %s', (_description, corruptValue) => {
  let key, corruptedValue;

  beforeEach(async () => {
    await appendFinisher(await loadDrafts(), 'a');
    [key] = storage.keysUnder('drafts');
    corruptedValue = corruptValue(storage.values.get(key));
    storage.values.set(key, corruptedValue);
  });

  test('is reported as unreadable', async () => {
    expect((await loadDrafts()).store.getState()).toEqual({ marks: {}, unreadable: [MOTO_ID] });
  });

  test('is not overwritten by a new draft of the same moto', async () => {
    await appendFinisher(await loadDrafts(), 'b');

    expect(storage.values.get(key)).toBe(corruptedValue);
    expect(listFinishers(await loadDrafts())).toEqual(['b']);
  });
});

test("two tabs that alternate on one moto keep each other's marks without reloading", async () => {
  const [firstTab, secondTab] = [await loadDrafts(), await loadDrafts()];
  await appendFinisher(firstTab, 'a');
  await appendFinisher(secondTab, 'b');
  await appendFinisher(firstTab, 'c');

  expect(listFinishers(await loadDrafts())).toEqual(['a', 'b', 'c']);
});

test('two tabs that save different motos concurrently keep both drafts', async () => {
  const [firstTab, secondTab] = [await loadDrafts(), await loadDrafts()];
  await Promise.all([appendFinisher(firstTab, 'a'), appendFinisher(secondTab, 'b', 'moto-2')]);

  const drafts = await loadDrafts();
  expect([listFinishers(drafts), listFinishers(drafts, 'moto-2')]).toEqual([['a'], ['b']]);
});

test("a second user's draft of the same moto is separate", async () => {
  await appendFinisher(await loadDrafts(), 'a');
  await appendFinisher(await loadDrafts('user-2'), 'b');

  expect(listFinishers(await loadDrafts())).toEqual(['a']);
  expect(listFinishers(await loadDrafts('user-2'))).toEqual(['b']);
});

test('a draft is stored with its format version', async () => {
  await appendFinisher(await loadDrafts(), 'a');
  const storedValues = [...storage.values.values()].map((value) => JSON.parse(value));
  expect(storedValues).toEqual([{ format: 1, value: [{ kind: 'finish', id: 'a' }] }]);
});

import { expect, test, vi } from 'vitest';
import { MINUTE } from '../../domain/limits';
import { handset, pass } from './handset';

vi.useFakeTimers();

test("two tabs lose none of each other's writes, and each is applied once", async () => {
  const { launch, track, logged } = await handset();
  track.offline = true;
  const [one, two] = [await launch(), await launch()];
  await Promise.all([one.checkIn('open-23'), two.checkIn('open-7'), one.checkIn('open-41')]);
  await Promise.all([one.shift.reload(), two.shift.reload()]);
  expect([two.badge('open-23'), one.badge('open-7')]).toEqual([true, true]);

  track.offline = false;
  await pass(MINUTE);
  expect(logged()).toHaveLength(3);
});

test('a badge stays on in one tab when the other has polled and tidied the queue', async () => {
  const { launch } = await handset();
  const [one, two] = [await launch(), await launch()];
  await one.checkIn('open-23');
  await pass();
  await two.shift.reload();
  await two.feed.refresh();

  await one.shift.reload();
  expect(one.badge('open-23')).toBe(true);
  await one.feed.refresh();
  expect([one.badge('open-23'), one.queue()]).toEqual([true, []]);
});

test('two tabs that store different polls at once never leave a mix of the two', async () => {
  const { launch, storage, promoter, entry } = await handset();
  const [slow, quick] = [await launch(), await launch()];
  const multiSet = vi.spyOn(storage, 'multiSet').mockResolvedValue();
  const saved = [];
  for (const [tab, checkedIn] of [
    [slow, true],
    [quick, false],
  ]) {
    await promoter.write('checkIn', entry('open-23'), { checkedIn });
    await tab.feed.refresh();
    saved.push(multiSet.mock.calls.splice(0).flatMap(([pairs]) => pairs));
  }
  multiSet.mockRestore();

  const [older, newer] = saved;
  await storage.multiSet([...newer.slice(0, -1), ...older, newer.at(-1)]);

  const reopened = await launch();
  await reopened.feed.refresh();
  expect(reopened.badge('open-23')).toBe(false);
});

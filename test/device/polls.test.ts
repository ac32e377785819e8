import { expect, test, vi } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../domain/limits';
import { serverClock } from '../../src/services/serverClock';
import { handset, pass } from './handset';

vi.useFakeTimers();

test("a slow poll can't flick a badge back", async () => {
  const { launch, track, promoter, entry } = await handset();
  let deliver;
  const delivered = new Promise((resolve) => (deliver = resolve));
  const app = await launch({
    connect(link) {
      const client = track.connect(link);
      return {
        send: (write) => client.send(write),
        readDay: (...asked) => client.readDay(...asked).finally(() => delivered),
      };
    },
  });
  await promoter.write('editRacer', app.day().entries.get(entry('open-23')).racerId, {
    fields: { memberExpiry: '2020-01-01' },
  });
  const slowPoll = app.feed.refresh();
  await pass();
  await app.checkIn('open-23');
  const badges = new Set();
  app.feed.store.subscribe(() => badges.add(app.badge('open-23')));
  await pass();

  deliver();
  await slowPoll;
  expect(app.day().entries.get(entry('open-23')).membershipStatus).toBe('expired');
  expect(app.states()).toEqual(['sent']);
  await app.feed.refresh();

  expect([badges, app.queue()]).toEqual([new Set([true]), []]);
});

test('the part of an edit that stood does not flick back when another part is overruled', async () => {
  const { launch, track, promoter, idOf } = await handset();
  const targetId = idOf('racers', 'r23');
  const app = await launch();
  track.latency = SECOND;
  const input = { fields: { hometown: 'Elko', bikeBrand: 'KTM' } };
  await app.feed.submit([{ kind: 'editRacer', targetId, input }]);
  await pass(1);
  track.latency = 0;
  await promoter.write('editRacer', targetId, { fields: { hometown: 'Reno' } });
  await pass(SECOND);

  expect(app.queue()).toMatchObject([{ reason: 'A later edit of the hometown was kept.' }]);
  expect(app.day().racers.get(targetId).bikeBrand).toBe('KTM');
  await app.feed.refresh();
  expect(app.day().racers.get(targetId)).toMatchObject({ hometown: 'Reno', bikeBrand: 'KTM' });
});

test('a write that a restored database has lost is sent again, while the device still has it', async () => {
  const { launch, track, promoter, eventId, entry } = await handset();
  const app = await launch();
  await promoter.write('checkIn', entry('open-7'), { checkedIn: true });
  await app.feed.refresh();
  await app.checkIn('open-23');
  await pass();

  track.events.get(eventId).history.splice(-2);
  track.receipts.clear();
  await app.feed.refresh();
  await pass();
  await app.feed.refresh();

  expect([app.badge('open-7'), app.badge('open-23'), app.queue()]).toEqual([false, true, []]);
});

function wrongClock(error, offset = 0) {
  const device = { error, offset };
  const keepOffset = (kept) => (device.offset = kept);
  device.clock = serverClock({ deviceTime: () => Date.now() + device.error, offset, keepOffset });
  return device;
}

test.each([HOUR, -HOUR])(
  'a clock %i ms off is corrected, offline after a restart too',
  async (error) => {
    const { launch, track } = await handset();
    const device = wrongClock(error);
    const { feed } = await launch({ clock: device.clock });
    await feed.refresh();
    expect(feed.store.getState().desktopAway).toBe(false);

    track.offline = true;
    await pass(5 * MINUTE);
    const reopened = await launch({ clock: wrongClock(error, device.offset).clock });
    const [write] = await reopened.checkIn('open-23');
    expect(write.at).toBe(track.now().toISOString());
  },
);

test.each([HOUR, -HOUR])('an undo stands when the clock jumps by %i ms before it', async (jump) => {
  const { launch, track, logged } = await handset();
  const device = wrongClock(0);
  const app = await launch({ clock: device.clock });
  track.offline = true;
  await app.checkIn('open-23');
  device.error = jump;
  await app.checkIn('open-23', false);
  track.offline = false;
  await pass(MINUTE);

  expect(logged().map(({ newValue }) => newValue)).toEqual(['false', 'true']);
  expect(logged()[0].at <= track.now().toISOString()).toBe(true);
});

test('the desktop is away after two silent minutes, and a device with no signal blames nobody', async () => {
  const { launch, track, desktop } = await handset();
  const { feed } = await launch();
  const awayAfter = async (wait) => {
    await pass(wait);
    await feed.refresh().catch(() => {});
    return feed.store.getState().desktopAway;
  };
  expect([await awayAfter(2 * MINUTE), await awayAfter(1)]).toEqual([false, true]);
  await desktop.heartbeat();
  expect(await awayAfter(0)).toBe(false);
  track.offline = true;
  expect(await awayAfter(HOUR)).toBe(false);
});

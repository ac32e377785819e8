import { expect, test } from 'vitest';
import { mergeRoster } from '../../bridge/tower/mergeRoster';
import { smallEventWith } from '../support/smallEvent';
import { sharedTrack } from './support/trackside';

const track = sharedTrack();

async function setUpEvent() {
  const { desktop, idOf, hire } = await track.publish();
  const { write } = await hire('promoter');
  return { desktop, idOf, write, initial: await desktop.roster() };
}

function toRowSets({ classes, racers, entries, motos }) {
  return [classes, racers, entries, motos].map((rows) => new Set(rows));
}

const CHANGES = {
  'a check-in': ({ write, idOf }) =>
    write('checkIn', idOf('entries', 'open-7'), { checkedIn: true }),
  'a member number edit': ({ write, idOf }) =>
    write('editRacer', idOf('racers', 'r7'), { fields: { memberNumber: '555' } }),
  'a transfer': ({ write, idOf }) =>
    write('transferClass', idOf('entries', 'open-7'), { classId: idOf('classes', 'vet') }),
  "the removal of a moto's last pick": ({ desktop }) =>
    desktop.publish(smallEventWith({ motos: { 'women-m1': { picks: ['women-07'] } } })),
  'a class rename': ({ desktop }) =>
    desktop.publish(smallEventWith({ classes: { open: { name: 'Open Pro' } } })),
};

test.each(Object.entries(CHANGES))(
  'merging the delta after %s gives the full roster',
  async (_name, applyChange) => {
    const event = await setUpEvent();
    const { desktop, initial } = event;
    await applyChange(event);
    const delta = await desktop.roster(initial.cursor);
    expect(delta.whole).toBe(false);
    expect(toRowSets(mergeRoster(initial, delta))).toEqual(toRowSets(await desktop.roster()));
  },
);

test('a delta holds only the changed rows', async () => {
  const event = await setUpEvent();
  await CHANGES['a check-in'](event);
  expect(await event.desktop.roster(event.initial.cursor)).toMatchObject({
    classes: [],
    racers: [],
    entries: [{ id: 'open-7', racerId: 'r7', classId: 'open', checkedIn: true }],
    motos: [],
  });
});

test('an invalid cursor returns the full roster', async () => {
  const { desktop, initial } = await setUpEvent();
  expect(await desktop.roster('other.desktop.1')).toEqual({ ...initial, whole: true });
});

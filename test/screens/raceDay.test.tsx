import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { smallEventWith } from '../support/smallEvent';
import { pass, tap, workAs } from './phone';

const moto =
  (tool, ownId) =>
  ({ idOf }) =>
    `/${tool}/${idOf('motos', ownId)}`;
const labels = (name) =>
  screen.getAllByRole('button', { name }).map((each) => each.props.accessibilityLabel);

function turnApp(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

test('a gate is polled every 2 s, but not while covered or in the background', async () => {
  AppState.addEventListener.mockClear();
  const { track } = await workAs('stager', moto('staging', 'vet-m1'));
  async function pollsInTenSeconds() {
    await pass(100);
    const before = track.reads;
    await pass(10_000);
    return track.reads - before;
  }
  expect(await pollsInTenSeconds()).toBe(5);

  act(() => router.push('/about'));
  expect(await pollsInTenSeconds()).toBe(0);
  await tap('Back');
  expect(await pollsInTenSeconds()).toBe(5);

  turnApp('background');
  expect(await pollsInTenSeconds()).toBe(0);
  turnApp('active');
  expect(await pollsInTenSeconds()).toBe(5);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test('a shared gate is staged together, with duplicate numbers flagged, and Undo takes a mark back', async () => {
  const shared = smallEventWith({
    motos: { 'women-m1': { order: 2 } },
    racers: { r118: { number: '41' } },
  });
  await workAs('stager', '/staging', shared);
  await tap(/^Race 2: Vet 30\+ \+ Women · Moto 1 · 5 riders/);
  expect(labels(/Duplicate number/)).toHaveLength(2);

  await tap(/^Pick 1: #23/);
  await tap('Mark the rest present');
  expect(labels(/· Present/)).toHaveLength(5);
  await tap('Undo');

  expect(labels(/· Present/)).toEqual([expect.stringContaining('#23')]);
});

test("the announcer's card has the rider's classes and accepted finishes", async () => {
  const { desktop, hire, idOf } = await workAs('announcer', '/announcer');
  const rows = [41, 23, 52].map((plate, index) => ({
    entryId: idOf('entries', `vet-${plate}`),
    place: index + 1,
    flag: 'finished',
  }));
  await (await hire('scorer')).write('submitResult', idOf('motos', 'vet-m1'), { rows });
  await desktop.decide((await desktop.submittedResults())[0].id, { status: 'accepted' });
  await desktop.callMoto({ motoId: 'open-m2' });
  await pass(2000);

  await tap('By number', 'radio');
  expect(
    labels(/^#/)
      .slice(0, 4)
      .map((label) => label.split(' ')[0]),
  ).toEqual(['#7', '#07', '#7X', '#23']);
  await tap(/^#23/);

  expect(screen.getByText('Open A · Vet 30+')).toBeOnTheScreen();
  expect(screen.getByText('2nd in Race 2: Vet 30+, Moto 1')).toBeOnTheScreen();
  await tap('Open racer');
  expect(await screen.findByLabelText('Hometown')).toBeDisabled();
});

test('a scorer names a muddy plate, flags the no-show and submits', async () => {
  const { desktop, hire, idOf } = await workAs('scorer', moto('scoring', 'vet-m1'));
  await (
    await hire('stager')
  ).write('markPresence', `${idOf('motos', 'vet-m1')}.${idOf('entries', 'vet-52')}`, {
    presence: 'noShow',
  });
  await pass(2000);
  await tap(/muddy plate/);
  await tap(/^Plate #23/);
  await tap('Submit');
  expect(
    screen.getByText('Place or flag 2 missing riders. Name or remove 1 muddy plate.'),
  ).toBeOnTheScreen();

  await tap('Flag 1 no-show as DNS');
  await tap(/^1st · Muddy plate/);
  await tap('#41 Sam Okafor');
  await tap('Submit');

  expect((await desktop.submittedResults())[0].rows).toEqual([
    { entryId: idOf('entries', 'vet-41'), place: 1, flag: 'finished' },
    { entryId: idOf('entries', 'vet-23'), place: 2, flag: 'finished' },
    { entryId: idOf('entries', 'vet-52'), place: null, flag: 'dns' },
  ]);
});

test('laps become the order on Finish, where a rider is inserted and a mark undone', async () => {
  await workAs('scorer', moto('scoring', 'vet-m1'));
  await tap('Laps', 'radio');
  for (const plate of [23, 41, 41, 52]) await tap(new RegExp(`^Plate #${plate}`));
  await tap('Undo last');
  await tap('Finish');
  await tap('#52 Kit Larsen');
  await tap('Insert at a place');
  await tap('Insert at place 2');

  expect(labels(/^\d\w\w · /).sort()).toEqual([
    '1st · #41 Sam Okafor',
    '2nd · #52 Kit Larsen',
    '3rd · #23 Jo Smith',
  ]);
});

test('the last promoter is told why they cannot step down', async () => {
  await workAs('promoter', '/staff');
  await tap('promoter crew, Promoter');
  await tap(/^Stager/, 'radio');
  await tap('Change role');

  expect(screen.getAllByText(/An event needs a promoter/)).not.toHaveLength(0);
});

test("the sent-back banner clears once another scorer's result is accepted", async () => {
  const { desktop, member, hire, idOf } = await workAs('scorer', '/scoring');
  const rows = [23, 41, 52].map((plate) => ({
    entryId: idOf('entries', `vet-${plate}`),
    place: null,
    flag: 'dns',
  }));
  async function submitAndDecide(scorer, decision) {
    await scorer.write('submitResult', idOf('motos', 'vet-m1'), { rows });
    await desktop.decide((await desktop.submittedResults())[0].id, decision);
    await pass(2000);
  }

  await submitAndDecide(member, { status: 'rejected', reason: 'Wrong moto' });
  expect(screen.getByText('Race 2 was sent back')).toBeOnTheScreen();

  await submitAndDecide(await hire('scorer'), { status: 'accepted' });
  expect(screen.queryByText('Race 2 was sent back')).toBeNull();
});

import { readdirSync } from 'node:fs';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { everyScreen } from '../support/everyScreen';
import { pass, workAs } from './phone';

async function visit(path) {
  act(() => router.replace(path));
  await pass(10);
}

test('every route renders', async () => {
  const event = await workAs('promoter');
  await event.desktop.callMoto({ motoId: 'open-m1' });
  const screens = everyScreen(event);

  for (const { path, text } of screens) {
    await visit(path);
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  }
  await visit(`/join/${event.joinCode}`);
  expect(await screen.findByText('Race Entries')).toBeOnTheScreen();

  const routes = readdirSync('app', { recursive: true }).flatMap(
    (file) => /^(.*)(?<!_layout)\.tsx$/.exec(file.replaceAll('\\', '/'))?.[1] ?? [],
  );
  expect(routes.sort()).toEqual(
    [
      ...screens.map(({ route }) => route),
      '(crew)/entry/[entryId]',
      'join/[code]',
      'sign-in',
    ].sort(),
  );
});

test('an entry link opens that racer in the last event', async () => {
  const { idOf } = await workAs('checkin');

  await visit(`/entry/${idOf('entries', 'open-905')}`);

  expect(await screen.findByText('Rex Hale')).toBeOnTheScreen();
});

test.each([
  ['checkin', ['Race Entries']],
  ['stager', ['Staging']],
  ['announcer', ['Announcer']],
  ['scorer', ['Manual Scoring']],
  ['promoter', ['Race Entries', 'Staging', 'Announcer', 'Manual Scoring', 'Staff']],
])('Home shows %s the tiles %j', async (role, tiles) => {
  await workAs(role);
  const labels = screen
    .getAllByRole('button', { name: /: / })
    .map((tile) => tile.props.accessibilityLabel);
  expect(labels.map((label) => label.split(':')[0])).toEqual(tiles);
});

test("another role's screen says so", async () => {
  await workAs('announcer', '/entries');
  expect(screen.getByText("The Announcer role can't check racers in.")).toBeOnTheScreen();
});

test.each([
  ['/entries', 'No entries yet'],
  ['/progress', 'No entries yet'],
  ['/staging', 'No motos yet'],
  ['/announcer', 'No motos yet'],
  ['/scoring', 'No motos yet'],
  ['/entry/gone', 'No such entry'],
  ['/scoring/gone', 'No such moto'],
])('%s of an empty event says "%s"', async (path, guidance) => {
  await workAs('promoter', path, { name: 'Practice Day', date: '2025-06-13', track: '' });
  expect(screen.getByText(guidance)).toBeOnTheScreen();
});

import { screen } from 'expo-router/testing-library';
import { MINUTE, SECOND } from '../../domain/limits';
import { smallEventWith } from '../support/smallEvent';
import { pass, tap, type, workAs } from './phone';

const getButtons = (name) => screen.queryAllByRole('button', { name });

test('a covered list shows a check-in once the user returns to it', async () => {
  await workAs('checkin', '/entries');
  await tap(/^#7 José/);
  await tap('Check in: Open A');
  await tap('Back');

  expect(getButtons(/^#7 José Muñoz, Open A\. Checked in/)).toHaveLength(1);
});

test('a row that a search reuses checks in the rider that it now shows', async () => {
  const { stored } = await workAs('checkin', '/entries');
  await type('Search number or name', 'hale');
  await tap(/^Check in #/);

  expect(await stored('entries', 'open-905')).toMatchObject({ checkedIn: true });
});

test('a late entry does not take over the mounted row of another rider', async () => {
  const { desktop } = await workAs('checkin', '/entries');
  const [firstButton] = getButtons(/^Check in #/);
  await desktop.publish(
    smallEventWith({
      racers: { r1: { number: '1', firstName: 'Eli', lastName: 'Late' } },
      entries: { 'open-1': { racerId: 'r1', classId: 'open' } },
    }),
  );
  await pass(2 * SECOND);

  expect(getButtons(/^Check in #1 /)).toHaveLength(1);
  expect(firstButton).toHaveAccessibleName('Check in #7 José Muñoz, Open A');
});

test('a full gate mounts all of its rows', async () => {
  await workAs('stager', '/staging');
  await tap(/^Race 3:/);

  expect(getButtons(/^Pick \d+:/)).toHaveLength(40);
});

test('Event Picker reports a desktop that disconnects while it is open', async () => {
  await workAs('checkin');
  await tap('Back');
  await screen.findByText('In sync');

  await pass(2 * MINUTE + 10 * SECOND);

  expect(screen.getByText('Desktop not connected')).toBeOnTheScreen();
});

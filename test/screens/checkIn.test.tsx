import { screen } from 'expo-router/testing-library';
import { readVault } from '../../src/services/vault';
import { MemoryTrack } from '../fakes/MemoryTrack';
import { launch, pass, tap, type, workAs } from './phone';

const CHECK_IN_JO = 'Check in #23 Jo Smith, Open A';

test('a new user names the server, signs in and joins', async () => {
  const track = new MemoryTrack();
  const { joinCode } = await track.publish();
  await launch(track);

  await type('Server address', 'Track.example/');
  await tap('Use this server');
  await type('Email address', 'dee@example.com');
  await tap('Sign in with email');
  await type('6-digit code', track.codeSentTo('dee@example.com'));
  await tap('Sign in');
  await type('Your name', 'Dee');
  await tap('Continue');
  await type('Join code', joinCode);
  await tap('Join event');

  expect(await screen.findByText('0 of 55 checked in, 2 issues')).toBeOnTheScreen();
  expect(await readVault()).toContain('"server":"https://track.example"');
});

test('a check-in shows at once offline, and is sent when the signal returns', async () => {
  const { track, stored } = await workAs('checkin', '/entries');
  track.offline = true;
  await tap(CHECK_IN_JO);
  expect(screen.getByText('Checked in')).toBeOnTheScreen();
  expect(screen.getByText('Offline – 1 changes pending')).toBeOnTheScreen();

  track.offline = false;
  await pass(2000);

  expect(await stored('entries', 'open-23')).toMatchObject({ checkedIn: true });
  expect(screen.queryByText(/changes pending/)).toBeNull();
});

test('a refused check-in undoes itself and says why until dismissed', async () => {
  const { track } = await workAs('checkin', '/entries');
  Object.assign(track, { forbidWrites: true, latency: 3000 });
  await tap(CHECK_IN_JO);
  expect(screen.getByText('Checked in')).toBeOnTheScreen();

  await pass(3000);

  expect(screen.queryByText('Checked in')).toBeNull();
  await tap('1 change was refused. See why');
  expect(screen.getByText(CHECK_IN_JO)).toBeOnTheScreen();
  expect(screen.getByText("Your role can't make that change.")).toBeOnTheScreen();
  await tap('Dismiss');
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test('a refusal stays in the banner after the signal is lost', async () => {
  const { track } = await workAs('checkin', '/entries');
  track.forbidWrites = true;
  await tap(CHECK_IN_JO);

  track.offline = true;
  await pass(2000);

  expect(screen.getByText('Offline – 0 changes pending, 1 refused')).toBeOnTheScreen();
});

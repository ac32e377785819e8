/** The whole app under a native preset, on the in-memory client. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ClientContext } from '../../src/contexts/ClientContext';
import { seal } from '../../src/services/shelf';
import { writeVault } from '../../src/services/vault';
import { MemoryTrack } from '../fakes/MemoryTrack';
import { lens } from '../fakes/phoneCamera';

beforeEach(async () => {
  await AsyncStorage.clear();
  await writeVault(null);
  lens.allowed = false;
});

/** The router's test library runs on fake timers. */
export const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function launch(track, initialUrl = '/') {
  const wrapper = ({ children }) => <ClientContext value={track.connect}>{children}</ClientContext>;
  renderRouter('app', { initialUrl, wrapper });
  await pass(10);
  await pass(10);
}

/** `path` is under the event, or a function of the event that gives one. */
export async function workAs(role, path = '', published) {
  const track = new MemoryTrack();
  const event = await track.publish(published);
  const member = await event.hire(role);
  await writeVault(seal({ server: track.origin, token: member.token, user: member.user }));
  await launch(track, `/event/${event.eventId}${typeof path === 'string' ? path : path(event)}`);
  const stored = async (table, ownId) =>
    (await member.day(event.eventId))[table].get(event.idOf(table, ownId));
  return { track, member, stored, ...event };
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(10);
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass(10);
}

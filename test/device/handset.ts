/** A phone's stores on the in-memory track, with the event open and storage that outlives restarts. */

import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { serverClock } from '../../src/services/serverClock';
import { startShift } from '../../src/stores/shift';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { MemoryTrack } from '../fakes/MemoryTrack';

export async function handset(role = 'checkin') {
  const track = new MemoryTrack();
  const event = await track.publish();
  const promoter = await event.hire('promoter');
  const member = await event.hire(role);
  const storage = new MemoryStorage();
  const entry = (ownId) => event.idOf('entries', ownId);

  /** One run of the app, or one browser tab. `parts` replace those of `startShift`. */
  async function launch(parts) {
    const onSignedOut = vi.fn();
    const shift = startShift({
      server: track.origin,
      token: member.token,
      userId: member.user.id,
      connect: track.connect,
      clock: serverClock({ deviceTime: Date.now, offset: 0, keepOffset() {} }),
      newId: randomUUID,
      storage,
      onSignedOut,
      ...parts,
    });
    onTestFinished(shift.stop);
    await shift.reload();
    const feed = shift.feedOf(event.eventId);
    await feed.restored;
    const day = () => feed.store.getState().view?.day;
    const queue = () => shift.outbox.store.getState().writes;
    return {
      shift,
      feed,
      day,
      queue,
      onSignedOut,
      states: () => queue().map(({ state }) => state),
      badge: (ownId) => day().entries.get(entry(ownId)).checkedIn,
      checkIn: (ownId, checkedIn = true) =>
        feed.submit([{ kind: 'checkIn', targetId: entry(ownId), input: { checkedIn } }]),
    };
  }

  const first = await launch();
  await first.feed.refresh();
  await first.shift.stop();

  const logged = () => track.events.get(event.eventId).log;
  return { ...event, track, promoter, member, storage, entry, launch, logged };
}

/** Under fake timers: lets all that is under way finish, and that much time pass. */
export function pass(milliseconds = 0) {
  return vi.advanceTimersByTimeAsync(milliseconds);
}

/** Everything that one signed-in user has going on this device: their calls, queue and events. */

import { createStore } from 'zustand/vanilla';
import { isRefusal, Refusal } from '../../domain/refusal';
import { cachedEventIds } from '../services/dayCache';
import type { Connect, RaceClient } from '../services/raceClient';
import type { ServerClock } from '../services/serverClock';
import { userShelves, type DeviceStorage } from '../services/shelf';
import { startCourier } from './courier';
import { createDrafts } from './drafts';
import { createEventFeed, type EventFeed } from './eventFeed';
import { createOutbox } from './outbox';

interface Removal {
  /** The event's name, where this device knew it. */
  name?: string;
  byChoice?: boolean;
}

interface ShiftState {
  /** Whether the last call, or the network itself, says that the server is out of reach. */
  offline: boolean;
  /** The events that the user has left or been removed from, by id. */
  removedFrom: Record<string, Removal>;
}

export interface ShiftParts {
  server: string;
  token: string;
  userId: string;
  connect: Connect;
  storage: DeviceStorage;
  clock: ServerClock;
  newId: () => string;
  onSignedOut: () => void;
}

export type Shift = ReturnType<typeof startShift>;

export function startShift(parts: ShiftParts) {
  const { server, token, userId, clock, newId } = parts;
  const store = createStore<ShiftState>(() => ({ offline: false, removedFrom: {} }));
  const client = parts.connect({ server, token, onServerTime: clock.hear });
  const shelves = userShelves(parts.storage, server, userId);
  const feeds = new Map<string, EventFeed>();
  const outbox = createOutbox(shelves.queue);
  const drafts = createDrafts(shelves.drafts);
  const courier = startCourier(outbox, ({ write, eventId }) =>
    call((api) => api.send(write), eventId),
  );

  let stopped = false;

  function setOffline(offline: boolean): void {
    if (offline === store.getState().offline) return;
    store.setState({ offline });
    if (!offline) courier.wake();
  }

  /** Every call goes through here, so that each one's outcome tells on the signal and the session. */
  async function call<Reply>(
    ask: (api: RaceClient) => Promise<Reply>,
    eventId?: string,
  ): Promise<Reply> {
    try {
      const reply = await ask(client);
      setOffline(false);
      return reply;
    } catch (error) {
      setOffline(!(error instanceof Refusal) || error.code === 'unavailable');
      if (isRefusal(error, 'signed_out')) parts.onSignedOut();
      if (isRefusal(error, 'not_member') && eventId) await noteRemoval(eventId);
      throw error;
    }
  }

  function feedOf(eventId: string): EventFeed {
    const feed =
      feeds.get(eventId) ??
      createEventFeed({
        eventId,
        userId,
        outbox,
        clock,
        newId,
        shelf: shelves.cache,
        read: (cursor) => call((api) => api.readDay(eventId, cursor), eventId),
      });
    feeds.set(eventId, feed);
    return feed;
  }

  /** Wipes what the device holds of an event, apart from the user's own work. */
  async function noteRemoval(eventId: string, how: Removal = {}): Promise<void> {
    const feed = feeds.get(eventId);
    const name = feed?.store.getState().view?.day.event.name;
    store.setState(({ removedFrom }) => ({
      removedFrom: { ...removedFrom, [eventId]: { name, ...removedFrom[eventId], ...how } },
    }));
    feeds.delete(eventId);
    await feed?.close();
    await shelves.cache.clear(`${eventId}/`);
    await outbox.remove((queued) => queued.eventId === eventId && queued.state === 'sent');
  }

  async function leave(eventId: string): Promise<void> {
    await call((api) => api.removeMember(eventId, userId), eventId);
    await noteRemoval(eventId, { byChoice: true });
  }

  /** Asks after each cached event that is not listed, so that one lost while closed is wiped too. */
  async function checkUnlisted(listed: string[]): Promise<void> {
    const cached = await cachedEventIds(shelves.cache).catch(() => []);
    await Promise.allSettled(
      cached.filter((id) => !listed.includes(id)).map((id) => feedOf(id).refresh()),
    );
  }

  function clearRemoval(eventId: string): void {
    store.setState(({ removedFrom: { [eventId]: _cleared, ...removedFrom } }) => ({ removedFrom }));
  }

  /** Caches a reply for use offline, unless it came after signing out wiped the cache. */
  async function keep(name: string, reply: unknown): Promise<void> {
    if (!stopped) await shelves.cache.write({ [name]: reply }).catch(() => {});
  }

  /** Stops all activity. The queue and the drafts stay on the device for this user. */
  async function stop(): Promise<void> {
    stopped = true;
    courier.stop();
    await Promise.all([...feeds.values()].map((feed) => feed.close()));
  }

  return {
    store,
    server,
    userId,
    clock,
    outbox,
    shelves,
    drafts,
    reload: () => Promise.all([outbox.load(), drafts.load()]),
    call,
    keep,
    feedOf,
    setOffline,
    sendNow: courier.wake,
    leave,
    checkUnlisted,
    clearRemoval,
    stop,
  };
}

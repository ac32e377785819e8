/** One event on this device: restored from the cache, kept fresh by polls, and written to by taps. */

import { createStore } from 'zustand/vanilla';
import type { DayReply } from '../../domain/api';
import { checked } from '../../domain/checked';
import { isDesktopAway } from '../../domain/heartbeat';
import { applyChanges, applySteps, changedIds, emptyDay, type RaceDay } from '../../domain/raceDay';
import type { Role } from '../../domain/records';
import { notMember } from '../../domain/refusal';
import {
  definitionOf,
  describeWrite,
  runWrite,
  type Intent,
  type Write,
} from '../../domain/writes';
import { dayCache, type Snapshot } from '../services/dayCache';
import { inTurn } from '../services/inTurn';
import type { ServerClock } from '../services/serverClock';
import type { Shelf } from '../services/shelf';
import type { NewWrite, Outbox } from './outbox';
import { createOverlay } from './overlay';
import { isAheadOf, isUnsent } from './queuedWrite';

/** The event with the pending writes applied, and the user's role in it. */
export interface EventView {
  day: RaceDay;
  role: Role;
}

interface FeedState {
  /** Absent until the cache or the server has given the event. */
  view?: EventView;
  /** As of the last poll that got through. */
  desktopAway: boolean;
  /** The event could not be stored, so it would not survive a restart offline. */
  uncached: boolean;
}

interface FeedParts {
  eventId: string;
  userId: string;
  outbox: Outbox;
  shelf: Shelf;
  clock: ServerClock;
  newId: () => string;
  read: (cursor?: string) => Promise<DayReply>;
}

export type EventFeed = ReturnType<typeof createEventFeed>;

function advance(held: Snapshot | undefined, reply: DayReply): Snapshot | undefined {
  const { changes, whole, role, cursor, revision } = reply;
  const base = whole ? changes?.event && emptyDay(changes.event) : held?.day;
  const isNews = whole || revision > (held?.revision ?? 0);
  return base && changes && isNews
    ? { day: applyChanges(base, changes), role, cursor, revision }
    : held;
}

export function createEventFeed({ eventId, userId, outbox, shelf, clock, newId, read }: FeedParts) {
  const store = createStore<FeedState>(() => ({ desktopAway: false, uncached: false }));
  const cache = dayCache(shelf, eventId);
  const overlay = createOverlay(userId);
  const nextOnShelf = inTurn();
  const nextTap = inTurn();
  let snapshot: Snapshot | undefined;
  let refreshing: Promise<void> | undefined;
  let closed = false;

  function show(): void {
    if (!snapshot) return;
    const day = overlay(snapshot, outbox.store.getState().writes);
    if (day !== store.getState().view?.day) store.setState({ view: { day, role: snapshot.role } });
  }

  const unsubscribe = outbox.store.subscribe(show);
  const restored = nextOnShelf(async () => {
    // A cache that can't be read is only a slower start.
    snapshot = await cache.load().catch(() => undefined);
    show();
  });

  async function keep(latest: Snapshot, held: Snapshot | undefined, reply: DayReply) {
    // A store that was too full is tried again only when there is news.
    if (latest === held && store.getState().uncached) return;
    const step =
      held && !reply.whole ? { from: held.cursor, changes: reply.changes ?? {} } : undefined;
    await nextOnShelf(async () => {
      // The staff list and the activity are kept beside the event, and go with the role.
      if (held && held.role !== latest.role) await cache.wipe();
      await cache.save(latest, step);
    }).then(
      () => store.setState({ uncached: false }),
      () => store.setState({ uncached: true }),
    );
  }

  async function poll(): Promise<void> {
    await restored;
    const held = snapshot;
    const queuedBefore = outbox.store.getState().writes;
    const reply = await read(held?.cursor);
    const latest = advance(held, reply);
    if (closed || !latest) return;

    snapshot = latest;
    store.setState({ desktopAway: isDesktopAway(reply.lastDesktopSync, clock.now()) });
    show();
    await keep(latest, held, reply);

    // A whole read may come from a restored database. Where that still has a write, its receipt answers.
    for (const queued of reply.whole ? queuedBefore : []) {
      const inDoubt = queued.state === 'sent' || isAheadOf(queued, latest.revision);
      if (queued.eventId !== eventId || !inDoubt) continue;
      await outbox.update(queued.write.id, { state: 'waiting', revision: undefined });
    }
    await outbox.remove(
      (queued) =>
        queued.eventId === eventId &&
        queued.state === 'sent' &&
        !isAheadOf(queued, latest.revision),
    );
  }

  /** Runs the rules on each intent in turn, so that a refusal comes before anything is stored. */
  function prepare(intents: Intent[], tappedAt: string): NewWrite[] {
    const { view } = store.getState();
    if (!view || closed) throw notMember();
    // Should the device's clock be put back, a tap must still outrank the taps queued before it.
    const lastAt = outbox.store.getState().writes.findLast(isUnsent)?.write.at ?? '';
    const at = tappedAt > lastAt ? tappedAt : lastAt;

    const made: NewWrite[] = [];
    const steps = intents.map((intent) => (day: RaceDay) => {
      const input = checked(definitionOf(intent.kind).input, intent.input);
      const write = { ...intent, input, id: newId(), at } as Write;
      const { changes } = runWrite(day, write, { userId, role: view.role });
      const touches = [...new Set([write.targetId, ...changedIds(changes)])];
      made.push({ write, eventId, label: describeWrite(day, write), touches });
      return changes;
    });
    applySteps(view.day, steps);
    return made;
  }

  return {
    store,
    eventId,
    restored,
    refresh: () => (refreshing ??= poll().finally(() => (refreshing = undefined))),

    /** Stores the writes, then shows them. Throws a `Refusal` or `StorageFull`, having made none. */
    submit(intents: Intent[]): Promise<Write[]> {
      const tappedAt = new Date(clock.now()).toISOString();
      return nextTap(async () => {
        const made = prepare(intents, tappedAt);
        await outbox.add(made);
        return made.map(({ write }) => write);
      });
    },

    /** Resolves once nothing more will be written to the cache. */
    async close(): Promise<void> {
      closed = true;
      unsubscribe();
      await nextOnShelf(async () => {});
    },
  };
}

/**
 * The durable queue of writes. Each has a storage key of its own, so neither a damaged one nor
 * another browser tab can cost the rest.
 */

import { createStore } from 'zustand/vanilla';
import { inTurn } from '../services/inTurn';
import type { Shelf } from '../services/shelf';
import { queuedWrite, type QueuedWrite } from './queuedWrite';

interface OutboxState {
  /** In the order that they were made. */
  writes: QueuedWrite[];
  /** Whether storage holds writes that could not be read. They are left as they are. */
  unreadable: boolean;
}

export type NewWrite = Pick<QueuedWrite, 'write' | 'eventId' | 'label' | 'touches'>;
export type Outbox = ReturnType<typeof createOutbox>;

export function createOutbox(shelf: Shelf) {
  const store = createStore<OutboxState>(() => ({ writes: [], unreadable: false }));
  const turn = inTurn();
  const current = () => store.getState().writes;
  let readFailed = false;

  async function takeIn(): Promise<void> {
    const stored = await shelf
      .names()
      .then(shelf.read)
      .catch(() => undefined);
    readFailed = !stored;
    if (!stored) return store.setState({ unreadable: true });
    const readable = [...stored.values()].flatMap(
      (value) => queuedWrite.safeParse(value).data ?? [],
    );
    // Another tab tidies a sent write away after its own poll, which this one has yet to make.
    const tidied = current().filter(
      ({ state, write }) => state === 'sent' && !stored.has(write.id),
    );
    store.setState({
      writes: [...readable, ...tidied].sort((a, b) => a.order - b.order),
      unreadable: readable.length < stored.size,
    });
  }

  /** A read that failed is tried again first, so that older writes keep their place in line. */
  function next(task: () => Promise<void>): Promise<void> {
    return turn(() => (readFailed ? takeIn().then(task) : task()));
  }

  /** Takes in what storage holds: at start, and whenever another tab has changed it. */
  function load(): Promise<void> {
    return turn(takeIn);
  }

  /** The writes count as made only once this resolves. */
  function add(made: NewWrite[]): Promise<void> {
    return next(async () => {
      let order = current().at(-1)?.order ?? 0;
      const added = made.map((each): QueuedWrite => {
        order = Math.max(order + 1, Date.parse(each.write.at));
        return { ...each, order, state: 'waiting', faults: 0 };
      });
      try {
        await shelf.write(Object.fromEntries(added.map((queued) => [queued.write.id, queued])));
      } catch (error) {
        // Part of a batch must not be sent later, when the user was told that none was saved.
        await shelf.remove(added.map((queued) => queued.write.id)).catch(() => {});
        throw error;
      }
      store.setState({ writes: [...current(), ...added] });
    });
  }

  // If storing an answer or a removal fails, the write is sent again and its receipt answers it.
  function update(id: string, patch: Partial<QueuedWrite>): Promise<void> {
    return next(async () => {
      const before = current().find((queued) => queued.write.id === id);
      if (!before) return;
      const after = { ...before, ...patch };
      await shelf.write({ [id]: after }).catch(() => {});
      store.setState({ writes: current().map((queued) => (queued === before ? after : queued)) });
    });
  }

  function remove(test: (queued: QueuedWrite) => boolean): Promise<void> {
    return next(async () => {
      const gone = new Set(current().filter(test));
      if (gone.size === 0) return;
      await shelf.remove([...gone].map((queued) => queued.write.id)).catch(() => {});
      store.setState({ writes: current().filter((queued) => !gone.has(queued)) });
    });
  }

  return { store, load, add, update, remove };
}

/** One staff member's phone: the real stores and HTTP client, on a faulty network and storage. */

import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Refusal } from '../../domain/refusal';
import { httpClient } from '../../src/services/httpClient';
import { Unreachable } from '../../src/services/raceClient';
import { serverClock } from '../../src/services/serverClock';
import { StorageFull } from '../../src/services/shelf';
import { isUnsent } from '../../src/stores/queuedWrite';
import { startShift } from '../../src/stores/shift';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { FaultyNetwork, NetworkError } from './FaultyNetwork';
import { generateIntent } from './generateIntent';

/** Ignores the errors that a screen handles. Any other would crash the app, and is rethrown. */
function ignoreHandledError(error) {
  if (![Refusal, StorageFull, Unreachable].some((type) => error instanceof type)) throw error;
}

export class SimulatedDevice {
  /** Faults that last until cleared: `offline`, `storageFull` or `serverError`. */
  activeFaults = new Set();
  isSignedOut = false;
  #storage = new MemoryStorage();
  #storedClockOffset = 0;
  #launchCount = 0;

  constructor({ track, eventId, member, random, recorder, clockSkew }) {
    Object.assign(this, { track, eventId, member, random, recorder, clockSkew });
    this.network = new FaultyNetwork(random.forkGenerator(), recorder);
  }

  get feed() {
    return this.shift.feedOf(this.eventId);
  }

  get view() {
    return this.feed.store.getState().view;
  }

  get unsentWrites() {
    return this.shift.outbox.store.getState().writes.filter(isUnsent);
  }

  get isRemoved() {
    return this.eventId in this.shift.store.getState().removedFrom;
  }

  /** Kills the running app, if any, and starts a new instance from storage. */
  async launchApp() {
    void this.shift?.stop();
    this.#launchCount += 1;
    const launchNumber = this.#launchCount;
    const isKilled = () => this.#launchCount !== launchNumber;

    /** A killed instance starts no more I/O: its calls never settle. */
    async function runUnlessKilled(operation) {
      await yieldToEventLoop();
      return isKilled() ? new Promise(() => {}) : operation();
    }

    this.isSignedOut = false;
    this.shift = startShift({
      server: this.track.origin,
      token: this.member.token,
      userId: this.member.user.id,
      newId: randomUUID,
      connect: (link) =>
        httpClient(link, (url, init) => runUnlessKilled(() => this.#sendRequest(url, init))),
      storage: {
        getAllKeys: () => runUnlessKilled(() => this.#storage.getAllKeys()),
        multiGet: (keys) => runUnlessKilled(() => this.#storage.multiGet(keys)),
        multiRemove: (keys) => runUnlessKilled(() => this.#storage.multiRemove(keys)),
        multiSet: (pairs) => runUnlessKilled(() => this.#writeStorage(pairs)),
      },
      clock: serverClock({
        deviceTime: () => this.track.now().getTime() + this.clockSkew,
        offset: this.#storedClockOffset,
        keepOffset: (offset) => (this.#storedClockOffset = offset),
      }),
      onSignedOut: () => {
        if (!isKilled()) this.isSignedOut = true;
      },
    });
    this.shift.outbox.store.subscribe(({ writes }) => {
      if (!isKilled()) writes.forEach((queuedWrite) => this.recorder.recordOutcome(queuedWrite));
    });
    await this.shift.reload();
    await this.feed.restored;
  }

  async submitRandomWrite(operationId) {
    if (!this.view) await this.pollEvent();
    const intent = this.view && generateIntent(this.view, this.random, operationId);
    if (!intent) return;
    const writes = await this.feed.submit([intent]).catch(ignoreHandledError);
    writes?.forEach((write) => this.recorder.recordSubmission(write, this.member.user.id));
  }

  pollEvent() {
    return this.feed.refresh().catch(ignoreHandledError);
  }

  /** Presses Retry on each set-aside write, and skips the back-off as foregrounding the app does. */
  async retryWrites() {
    for (const { write } of this.unsentWrites.filter(({ state }) => state === 'setAside')) {
      this.recorder.incrementCounter('setAside');
      await this.shift.outbox.update(write.id, { state: 'waiting', faults: 0 });
    }
    this.shift.sendNow();
  }

  /** Drops the client's timeout signal, so that a slow machine adds no faults. */
  async #sendRequest(url, { signal: _signal, ...init }) {
    if (this.activeFaults.has('offline')) throw new NetworkError('offline');
    if (this.activeFaults.has('serverError')) {
      return Response.json({ error: { code: 'fault', message: 'Injected 500.' } }, { status: 500 });
    }
    return this.network.sendRequest(url, init);
  }

  async #writeStorage(pairs) {
    if (this.activeFaults.has('storageFull')) throw new Error('Quota exceeded');
    await this.#storage.multiSet(pairs);
  }
}

/** Sends the outbox one write at a time, in order, and acts on each answer. */

import type { WriteReply } from '../../domain/api';
import { SECOND } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import type { Outbox } from './outbox';
import { heldBack, type QueuedWrite } from './queuedWrite';

const FINAL_STATUSES = [400, 403, 404, 409, 413, 422];
const FAULTS_BEFORE_SETTING_ASIDE = 5;
const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 30 * SECOND;

/** How a failure changes the write, or nothing when it says nothing about this write. */
function afterFailure(queued: QueuedWrite, error: unknown): Partial<QueuedWrite> | undefined {
  if (!(error instanceof Refusal)) return undefined;
  const { status, code, message: reason } = error;
  if (FINAL_STATUSES.includes(status)) return { state: 'refused', code, reason };
  if (code !== 'fault') return undefined;
  const faults = queued.faults + 1;
  return faults < FAULTS_BEFORE_SETTING_ASIDE ? { faults } : { state: 'setAside', faults, reason };
}

export function startCourier(outbox: Outbox, send: (queued: QueuedWrite) => Promise<WriteReply>) {
  let sending = false;
  let stopped = false;
  let wakes = 0;
  let wait = FIRST_WAIT;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function nextToSend(): QueuedWrite | undefined {
    const { writes } = outbox.store.getState();
    const held = heldBack(writes);
    return writes.find((queued) => queued.state === 'waiting' && !held.includes(queued));
  }

  /** Whether the queue can move on. */
  async function deliver(queued: QueuedWrite): Promise<boolean> {
    const patch = await send(queued).then(
      ({ revision, overruled }): Partial<QueuedWrite> =>
        overruled
          ? { state: 'overruled', revision, reason: overruled }
          : { state: 'sent', revision },
      (error: unknown) => afterFailure(queued, error),
    );
    if (patch && !stopped) await outbox.update(queued.write.id, patch);
    return patch?.state !== undefined;
  }

  async function drain(): Promise<void> {
    if (sending || retryTimer !== undefined) return;
    sending = true;
    for (let queued = nextToSend(); queued && !stopped; queued = nextToSend()) {
      const wakesBefore = wakes;
      // A reconnect during a call that then fails still earns its immediate retry.
      if ((await deliver(queued)) || wakes > wakesBefore || stopped) {
        wait = FIRST_WAIT;
        continue;
      }
      retryTimer = setTimeout(resume, wait);
      wait = Math.min(wait * 2, LONGEST_WAIT);
      break;
    }
    sending = false;
  }

  function resume(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void drain();
  }

  const unsubscribe = outbox.store.subscribe(() => void drain());

  return {
    /** Tries now, without waiting out the back-off. */
    wake(): void {
      wakes += 1;
      wait = FIRST_WAIT;
      resume();
    },
    stop(): void {
      stopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}

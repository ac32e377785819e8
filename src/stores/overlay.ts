/** The server's event with this device's pending writes applied on top. Every screen shows this. */

import { applySteps, type Changes, type RaceDay } from '../../domain/raceDay';
import { Refusal } from '../../domain/refusal';
import { runWrite, type Actor, type Write } from '../../domain/writes';
import type { Snapshot } from '../services/dayCache';
import { isAheadOf, isUnsent, type QueuedWrite } from './queuedWrite';

/** An acknowledged write stays on top until a read includes it, so a slow poll can't flick it back. */
function showsOver(snapshot: Snapshot, queued: QueuedWrite): boolean {
  return isUnsent(queued) || isAheadOf(queued, snapshot.revision);
}

function previewOf(write: Write, actor: Actor): (day: RaceDay) => Changes {
  return (day) => {
    try {
      return runWrite(day, write, actor).changes;
    } catch (error) {
      // The event has moved on since the tap. The server will give the reason when it gets there.
      if (error instanceof Refusal) return {};
      throw error;
    }
  };
}

/** Remembers its last answer, so that one more tap costs one write however many are pending. */
export function createOverlay(userId: string) {
  let last: { snapshot: Snapshot; writes: Write[]; day: RaceDay } | undefined;

  return function overlay(snapshot: Snapshot, queue: readonly QueuedWrite[]): RaceDay {
    const writes = queue
      .filter((queued) => queued.eventId === snapshot.day.event.id && showsOver(snapshot, queued))
      .map((queued) => queued.write);
    const start =
      last?.snapshot === snapshot && last.writes.every(({ id }, index) => id === writes[index]?.id)
        ? last
        : { writes: [], day: snapshot.day };
    const steps = writes
      .slice(start.writes.length)
      .map((write) => previewOf(write, { userId, role: snapshot.role }));
    last = { snapshot, writes, day: steps.length > 0 ? applySteps(start.day, steps) : start.day };
    return last.day;
  };
}

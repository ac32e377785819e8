/** A write on its way to the server, as the device stores it. */

import { z } from 'zod';
import { REFUSAL_CODES } from '../../domain/refusal';
import { definitionOf, WRITE_KINDS, type Write } from '../../domain/writes';

const storedWrite = z
  .object({
    kind: z.enum(WRITE_KINDS),
    id: z.string(),
    at: z.string(),
    targetId: z.string(),
    input: z.unknown(),
  })
  .refine(({ kind, input }) => definitionOf(kind).input.safeParse(input).success)
  .transform((write) => write as Write);

export const queuedWrite = z.object({
  write: storedWrite,
  eventId: z.string(),
  /** What the user did, in words. */
  label: z.string(),
  /** The ids of the rows that it changes. */
  touches: z.array(z.string()),
  order: z.number(),
  /**
   * `sent` is acknowledged, but not yet in the cached event. `overruled` lost to a later edit.
   * `setAside` keeps making the server fail.
   */
  state: z.enum(['waiting', 'sent', 'refused', 'overruled', 'setAside']),
  faults: z.int(),
  /** The event's revision once this was applied. */
  revision: z.int().optional(),
  reason: z.string().optional(),
  code: z.enum(REFUSAL_CODES).optional(),
});

export type QueuedWrite = z.infer<typeof queuedWrite>;

export function isUnsent({ state }: QueuedWrite): boolean {
  return state === 'waiting' || state === 'setAside';
}

/** Whether the server applied it after that revision, so that a read of it lacks the write. */
export function isAheadOf(queued: QueuedWrite, revision: number): boolean {
  return (queued.revision ?? 0) > revision;
}

export function cameBack({ state }: QueuedWrite): boolean {
  return state === 'refused' || state === 'overruled';
}

/** The writes that are set aside, with the later ones to the same records, which wait on them. */
export function heldBack(writes: readonly QueuedWrite[]): QueuedWrite[] {
  const held = new Set<string>();
  return writes.filter((queued) => {
    const isHeld =
      queued.state === 'setAside' ||
      (queued.state === 'waiting' && queued.touches.some((id) => held.has(id)));
    if (isHeld) queued.touches.forEach((id) => held.add(id));
    return isHeld;
  });
}

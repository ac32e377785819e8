/** Every write that a device can queue, and the one way to run any of them. */

import type { z } from 'zod';
import { keysOf } from '../collections';
import { requireAbility } from '../permissions';
import { requireRow, type RaceDay, type TableName } from '../raceDay';
import { checkIn } from './checkIn';
import type { Actor, Outcome, WriteDefinition } from './definition';
import { editRacer } from './editRacer';
import { markPresence } from './markPresence';
import { submitResult } from './submitResult';
import { transferClass } from './transferClass';
import { verifyMembership } from './verifyMembership';
import { verifyTransponder } from './verifyTransponder';

export type { Actor, Outcome } from './definition';

export const WRITES = {
  checkIn,
  editRacer,
  verifyMembership,
  verifyTransponder,
  transferClass,
  markPresence,
  submitResult,
};

export type WriteKind = keyof typeof WRITES;
export const WRITE_KINDS = keysOf(WRITES);
export type InputOf<Kind extends WriteKind> = z.infer<(typeof WRITES)[Kind]['input']>;

/** What a tap asks for. */
export type Intent<Kind extends WriteKind = WriteKind> = {
  [Each in Kind]: { kind: Each; targetId: string; input: InputOf<Each> };
}[Kind];

/** An intent with the id that makes it happen once, and the time of the tap. */
export type Write<Kind extends WriteKind = WriteKind> = Intent<Kind> & { id: string; at: string };

export function definitionOf(kind: WriteKind): WriteDefinition<TableName, z.ZodObject> {
  return WRITES[kind];
}

export function runWrite(day: RaceDay, write: Write, actor: Actor): Outcome {
  const definition = definitionOf(write.kind);
  requireAbility(actor.role, definition.ability);
  return definition.apply(requireRow(day, definition.target, write.targetId), write.input, {
    day,
    actor,
    writeId: write.id,
    stamp: { at: write.at, by: 'staff' },
  });
}

export function describeWrite(day: RaceDay, intent: Intent): string {
  const definition = definitionOf(intent.kind);
  return definition.describe(
    requireRow(day, definition.target, intent.targetId),
    intent.input,
    day,
  );
}

/** The shape of a queued write. The app, the server and the in-memory client all run the same one. */

import type { z } from 'zod';
import type { Ability } from '../permissions';
import type { Changes, RaceDay, RowOf, TableName } from '../raceDay';
import type { Role, Stamp } from '../records';

export interface Actor {
  userId: string;
  role: Role;
}

export interface WriteContext {
  day: RaceDay;
  writeId: string;
  actor: Actor;
  stamp: Stamp;
}

export interface Outcome {
  changes: Changes;
  /** Set when a later edit stands in place of some or all of this one. Fit to show. */
  overruled?: string;
}

export interface WriteDefinition<Target extends TableName, Input extends z.ZodObject> {
  method: 'POST' | 'PUT' | 'PATCH';
  /** `:id` names the target row. */
  path: string;
  summary: string;
  target: Target;
  ability: Ability;
  input: Input;
  /** Throws a `Refusal` when the rules say no. */
  apply(target: RowOf[Target], input: z.infer<Input>, context: WriteContext): Outcome;
  /** What the user did, for the list of pending and refused changes. */
  describe(target: RowOf[Target], input: z.infer<Input>, day: RaceDay): string;
}

export function defineWrite<Target extends TableName, Input extends z.ZodObject>(
  definition: WriteDefinition<Target, Input>,
): WriteDefinition<Target, Input> {
  return definition;
}

/** Changes some of a racer's fields. */

import { z } from 'zod';
import { keysOf } from '../collections';
import { RACER_FIELD_LABELS, racerDetails, type RacerDetails, type RacerField } from '../fields';
import { entriesOf } from '../lineups';
import { plateAndName } from '../names';
import { can, canEditField, requireAbility } from '../permissions';
import type { Changes, RaceDay } from '../raceDay';
import { settleRacerEdits } from '../racerEdits';
import type { Racer } from '../records';
import { withVerdicts } from '../verdicts';
import { listed } from '../wording';
import { defineWrite, type Outcome, type WriteContext } from './definition';

type SomeDetails = Partial<RacerDetails>;

function fieldList(fields: RacerField[]): string {
  return listed(
    fields.map((field) => RACER_FIELD_LABELS[field].replace(/^./, (c) => c.toLowerCase())),
  );
}

/** The racer, and those of their entries whose statuses no longer hold. */
export function racerWithVerdicts(day: RaceDay, racer: Racer): Changes {
  const entries = entriesOf(day, racer.id)
    .map((entry) => withVerdicts(day, racer, entry))
    .filter((entry) => entry !== day.entries.get(entry.id));
  return { racers: [racer], entries };
}

export function applyRacerEdit(
  before: Racer,
  { fields, seen }: { fields: SomeDetails; seen?: SomeDetails },
  { day, writeId, actor, stamp }: WriteContext,
): Outcome {
  const edits = keysOf(fields).flatMap((field) => {
    const value = fields[field];
    return value === undefined ? [] : { field, value, seen: seen?.[field], stamp };
  });
  const { racer, lostEdits, overruled } = settleRacerEdits(before, edits, {
    editId: writeId,
    editorId: actor.userId,
  });
  // A role that can't see the card can't judge it, and changes nothing that bears on it.
  const rows = can(actor.role, 'seeCards') ? racerWithVerdicts(day, racer) : { racers: [racer] };
  return {
    changes: { ...rows, lostEdits },
    overruled: overruled.length
      ? `A later edit of the ${fieldList(overruled)} was kept.`
      : undefined,
  };
}

export const editRacer = defineWrite({
  method: 'PATCH',
  path: '/racers/:id',
  summary: "Change some of a racer's fields",
  target: 'racers',
  ability: 'editBike',
  input: z.object({
    fields: racerDetails
      .partial()
      .refine(
        (fields) => Object.values(fields).some((value) => value !== undefined),
        'Name at least one field to change.',
      ),
    seen: racerDetails.partial().optional(),
  }),

  apply(racer, input, context) {
    const { role } = context.actor;
    if (!keysOf(input.fields).every((field) => canEditField(role, field))) {
      requireAbility(role, 'editRacer');
    }
    return applyRacerEdit(racer, input, context);
  },

  describe: (racer, { fields }) =>
    `Edit the ${fieldList(keysOf(fields))} of ${plateAndName(racer)}`,
});

/** Settles edits to a racer field by field, the same way for a phone and for the desktop. */

import type { RacerDetails, RacerField } from './fields';
import type { LostEdit, Racer, Stamp } from './records';
import { prevails, stamped } from './stamps';
import { transponderKey } from './transponder';

type Value = RacerDetails[RacerField];

export interface FieldEdit {
  field: RacerField;
  value: Value;
  /** The value that the editor started from, where that is known. */
  seen: Value | undefined;
  stamp: Stamp;
}

export interface SettledRacer {
  racer: Racer;
  lostEdits: LostEdit[];
  /** The fields on which this edit was the loser. */
  overruled: RacerField[];
}

/** `editId` must be unique to this edit, since the notices take their ids from it. */
export function settleRacerEdits(
  before: Racer,
  edits: FieldEdit[],
  { editId, editorId }: { editId: string; editorId: string },
): SettledRacer {
  let racer = before;
  const lostEdits: LostEdit[] = [];
  const overruled: RacerField[] = [];

  for (const { field, value, seen, stamp } of edits) {
    const standing = before.stamps?.[field];
    const sawCurrent = seen === before[field];
    const wins = sawCurrent || prevails(stamp, standing);
    const differs = value !== before[field];

    if (differs && !sawCurrent && (!wins || seen !== undefined)) {
      const mine = { value, ...stamp };
      const theirs = {
        value: before[field],
        ...(standing ?? { ...stamp, by: 'desktop' as const }),
      };
      const [kept, lost] = wins ? [mine, theirs] : [theirs, mine];
      lostEdits.push({
        id: `${editId}.${before.id}.${field}`,
        racerId: before.id,
        field,
        lostValue: lost.value ?? '',
        lostBy: lost.by,
        keptValue: kept.value ?? '',
        keptBy: kept.by,
        keptAt: kept.at,
      });
      if (!wins) overruled.push(field);
    }
    // Confirming a value leaves it the work of the side that gave it.
    const by = differs ? stamp.by : (standing?.by ?? stamp.by);
    if (wins) racer = stamped(racer, field, { ...stamp, by });
    if (wins && differs) {
      const updatedAt = stamp.at > racer.updatedAt ? stamp.at : racer.updatedAt;
      racer = { ...racer, [field]: value, updatedAt, updatedBy: editorId };
    }
  }

  if (transponderKey(racer.transponderId) !== transponderKey(before.transponderId)) {
    racer = { ...racer, transponderRead: '', transponderReadAt: null };
  }
  return { racer, lostEdits, overruled };
}

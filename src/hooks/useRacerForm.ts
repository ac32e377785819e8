/** Edits to a racer. Only touched fields are held here, so a refresh updates all of the others. */

import { useState } from 'react';
import { keysOf } from '../../domain/collections';
import { RACER_FIELD_LABELS, type RacerDetails, type RacerField } from '../../domain/fields';
import { plateAndName } from '../../domain/names';
import { canEditField } from '../../domain/permissions';
import type { Racer } from '../../domain/records';
import { asTyped, readTyped, type Typed } from '../../domain/typedFields';
import { useRaceDay } from './useRaceDay';
import { useSubmit } from './useSubmit';

interface Edits {
  typed: Typed;
  /** Each touched field's value when the user began on it. */
  seen: Partial<RacerDetails>;
  errors: Typed;
}

const UNTOUCHED: Edits = { typed: {}, seen: {}, errors: {} };

export type RacerForm = ReturnType<typeof useRacerForm>;

function withText(edits: Edits, racer: Racer, field: RacerField, text: string): Edits {
  const { [field]: _typed, ...typed } = edits.typed;
  const { [field]: start = racer[field], ...seen } = edits.seen;
  const { [field]: _error, ...errors } = edits.errors;
  if (text === asTyped(racer[field])) return { typed, seen, errors };
  return { typed: { ...typed, [field]: text }, seen: { ...seen, [field]: start }, errors };
}

export function useRacerForm(racer: Racer) {
  const { role } = useRaceDay();
  const submit = useSubmit();
  const [edits, setEdits] = useState(UNTOUCHED);
  const unsaved = keysOf(edits.typed).length > 0;

  return {
    unsaved,
    firstError: Object.values(edits.errors)[0],
    discard: () => setEdits(UNTOUCHED),

    propsOf: (field: RacerField) => ({
      label: RACER_FIELD_LABELS[field],
      value: edits.typed[field] ?? asTyped(racer[field]),
      error: edits.errors[field],
      disabled: !canEditField(role, field),
      onChangeText: (text: string) => setEdits((current) => withText(current, racer, field, text)),
    }),

    /** Resolves to whether nothing is left unsaved. */
    async save(): Promise<boolean> {
      if (!unsaved) return true;
      const { values, errors } = readTyped(edits.typed);
      setEdits({ ...edits, errors });
      if (keysOf(errors).length > 0) return false;
      const saved = await submit(
        [{ kind: 'editRacer', targetId: racer.id, input: { fields: values, seen: edits.seen } }],
        {
          message: `Saved ${plateAndName({ ...racer, ...values })}`,
        },
      );
      if (saved) setEdits(UNTOUCHED);
      return saved !== undefined;
    },
  };
}

/** A card's number, expiry and name, for the user to confirm or correct. */

import { useState } from 'react';
import type { Card } from '../../domain/cards/card';
import { asTyped, readTyped, type Typed } from '../../domain/typedFields';

/** Fields that the user has not edited follow `defaults`, so a poll updates them. */
export function useCardForm(defaults: Card, onConfirm: (card: Card) => void) {
  const [edits, setEdits] = useState<Partial<Record<keyof Card, string>>>({});
  const [errors, setErrors] = useState<Typed>({});
  const typed = { ...defaults, memberExpiry: asTyped(defaults.memberExpiry), ...edits };

  return {
    typed,
    isEdited: Object.keys(edits).length > 0,
    errors,
    change(field: keyof Card, text: string) {
      setEdits({ ...edits, [field]: text });
      setErrors({ ...errors, [field]: undefined });
    },
    confirm() {
      const parsed = readTyped({
        memberNumber: typed.memberNumber,
        memberExpiry: typed.memberExpiry,
      });
      const { memberNumber, memberExpiry } = parsed.values;
      if (memberNumber && memberExpiry)
        return onConfirm({ memberNumber, memberExpiry, scannedName: typed.scannedName });
      setErrors({
        ...(!memberNumber && { memberNumber: 'Enter the member number.' }),
        ...(!memberExpiry && { memberExpiry: 'Enter the expiry date, or Life.' }),
        ...parsed.errors,
      });
    },
  };
}

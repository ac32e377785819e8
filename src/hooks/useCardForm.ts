/** A card's number, expiry and name, for the user to confirm or correct. */

import { useState } from 'react';
import type { Card } from '../../domain/cards/card';
import { asTyped, readTyped, type Typed } from '../../domain/typedFields';

export function useCardForm(start: Card, onConfirm: (card: Card) => void) {
  const [typed, setTyped] = useState({ ...start, memberExpiry: asTyped(start.memberExpiry) });
  const [errors, setErrors] = useState<Typed>({});
  const [isEdited, setIsEdited] = useState(false);

  return {
    typed,
    isEdited,
    errors,
    change(field: keyof Card, text: string) {
      setTyped({ ...typed, [field]: text });
      setIsEdited(true);
      setErrors({ ...errors, [field]: undefined });
    },
    confirm() {
      const read = readTyped({
        memberNumber: typed.memberNumber,
        memberExpiry: typed.memberExpiry,
      });
      const { memberNumber, memberExpiry } = read.values;
      if (memberNumber && memberExpiry)
        return onConfirm({ memberNumber, memberExpiry, scannedName: typed.scannedName });
      setErrors({
        ...(!memberNumber && { memberNumber: 'Enter the member number.' }),
        ...(!memberExpiry && { memberExpiry: 'Enter the expiry date, or Life.' }),
        ...read.errors,
      });
    },
  };
}

/** The keyboard, and any hint, that suits each of a racer's fields. */

import { dateInWords } from '../../../domain/dates';
import type { RacerField } from '../../../domain/fields';
import { typedExpiry } from '../../../domain/typedFields';
import type { FieldProps } from '../ui';

// Mostly digits, but letters must stay in reach: 23X, A-204518, Life.
const DIGITS_FIRST = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'characters',
} as const;
const NAME = { autoCapitalize: 'words' } as const;

export const KEYBOARDS: Record<RacerField, Partial<FieldProps>> = {
  firstName: NAME,
  lastName: NAME,
  number: DIGITS_FIRST,
  hometown: NAME,
  sponsors: { ...NAME, multiline: true },
  bikeBrand: NAME,
  frameNumber: { autoCapitalize: 'characters' },
  transponderId: { inputMode: 'numeric' },
  memberNumber: DIGITS_FIRST,
  memberExpiry: DIGITS_FIRST,
  notes: { multiline: true, autoCorrect: true, hint: 'Visible to the announcer.' },
};

/** Says in words how a typed expiry is understood, since 03/04 can be read two ways. */
export function expiryHint(typed: string): string {
  const expiry = typedExpiry(typed);
  return expiry ? `Read as ${dateInWords(expiry)}.` : 'Month/day/year, month/year, or Life.';
}

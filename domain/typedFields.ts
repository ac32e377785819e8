/** A racer's fields as the text of a form, and back. */

import { racerDetails, type RacerDetails, type RacerField } from './fields';
import { LIFE_EXPIRY } from './membership';
import { monthFirstOf, readDate } from './writtenDates';

export type Typed = Partial<Record<RacerField, string>>;

export function asTyped(value: string | null): string {
  return value === LIFE_EXPIRY ? 'Life' : (value ?? '');
}

/** Null for an empty field, and nothing for text that is no date. */
export function typedExpiry(text: string): string | null | undefined {
  return text.trim() ? monthFirstOf(readDate(text)) : null;
}

export function readTyped(typed: Typed): { values: Partial<RacerDetails>; errors: Typed } {
  const values = {};
  const errors: Typed = {};
  for (const [field, text] of Object.entries(typed) as [RacerField, string][]) {
    const isExpiry = field === 'memberExpiry';
    const parsed = racerDetails.shape[field].safeParse(isExpiry ? typedExpiry(text) : text);
    if (parsed.success) Object.assign(values, { [field]: parsed.data });
    else
      errors[field] = isExpiry
        ? 'Enter a date such as 12/31/2027, or Life.'
        : parsed.error.issues[0]?.message;
  }
  return { values, errors };
}

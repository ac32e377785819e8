/** What may be typed into each field. Forms, the server and the bridge all check against these. */

import { z } from 'zod';
import { keysOf } from './collections';
import { LIMITS } from './limits';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function text(label: string, max: number) {
  return z
    .string(`${label} must be text.`)
    .trim()
    .max(max, `${label} can have at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), `${label} has a character that can't be saved.`);
}

export function requiredText(label: string, max: number) {
  return text(label, max).min(1, `${label} is required.`);
}

export function calendarDate(label: string) {
  const message = `${label} must be a real date, written YYYY-MM-DD.`;
  return z.iso.date(message).refine((date) => date >= '1900', message);
}

export const instant = z.iso.datetime({ offset: true, error: 'The time must be in ISO format.' });

export const recordId = requiredText('An id', LIMITS.id);

export const displayName = requiredText('Your name', LIMITS.name);

export const emailAddress = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(LIMITS.email, `An email address can have at most ${LIMITS.email} characters.`)
  .pipe(z.email('Enter an email address such as jo@example.com.'));

/** A server's origin. HTTPS is assumed unless the user writes http://. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as gatehand.example.com.' }));

export const transponderId = z
  .string('Transponder ID must be text.')
  .trim()
  .regex(/^\d*$/, 'Transponder ID can hold digits only.')
  .max(
    LIMITS.transponderDigits,
    `Transponder ID can have at most ${LIMITS.transponderDigits} digits.`,
  );

export const typedTransponderId = transponderId.min(1, 'Enter the transponder ID.');

export const racerDetails = z.strictObject({
  firstName: text('First name', LIMITS.name),
  lastName: requiredText('Last name', LIMITS.name),
  number: requiredText('Race number', LIMITS.raceNumber),
  hometown: text('Hometown', LIMITS.title),
  sponsors: text('Sponsors', LIMITS.sponsors),
  bikeBrand: text('Bike brand', LIMITS.title),
  frameNumber: text('Frame number', LIMITS.frameNumber),
  transponderId,
  memberNumber: text('Member number', LIMITS.memberNumber),
  memberExpiry: calendarDate('Membership expiry').nullable(),
  notes: text('Notes', LIMITS.notes),
});

export type RacerDetails = z.infer<typeof racerDetails>;
export type RacerField = keyof RacerDetails;
export const RACER_FIELDS = keysOf(racerDetails.shape);

export const BLANK_DETAILS: RacerDetails = {
  firstName: '',
  lastName: '',
  number: '',
  hometown: '',
  sponsors: '',
  bikeBrand: '',
  frameNumber: '',
  transponderId: '',
  memberNumber: '',
  memberExpiry: null,
  notes: '',
};

export const RACER_FIELD_LABELS: Record<RacerField, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  number: 'Race number',
  hometown: 'Hometown',
  sponsors: 'Sponsors',
  bikeBrand: 'Bike brand',
  frameNumber: 'Frame number',
  transponderId: 'Transponder ID',
  memberNumber: 'Member number',
  memberExpiry: 'Membership expiry',
  notes: 'Notes',
};

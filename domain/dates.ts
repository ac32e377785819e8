/** Dates and times in words. */

import { LIFE_EXPIRY } from './membership';

// A calendar date is read and written as UTC, so it is the same day in every time zone.
const DATE = new Intl.DateTimeFormat('en-US', {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});
const TIME = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY_AND_TIME = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** "Jun 14, 2025", or "Life". */
export function dateInWords(date: string): string {
  return date === LIFE_EXPIRY ? 'Life' : DATE.format(new Date(date));
}

export function clockTime(instant: string): string {
  return TIME.format(new Date(instant));
}

export function dayAndTime(instant: string): string {
  return DAY_AND_TIME.format(new Date(instant));
}

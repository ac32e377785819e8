/** Reads dates as people write them, on cards, in forms and in lists. */

import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { LIFE_EXPIRY } from './membership';

/**
 * What a written date means under each habit, as YYYY-MM-DD. The two are equal where the spelling
 * leaves no doubt, and one is absent where only the other makes a real date.
 */
export interface DateReadings {
  monthFirst?: string;
  dayFirst?: string;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\.?`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = "'?(\\d{4}|\\d{2})";
const BREAK = ' ?[-/.] ?';
const GAP = '[-/., ]{0,2}';

/** A month with no day means its last day. Two-digit years run from 1950 to 2049. */
function calendarDay(year = '', month = '', day?: string): string | undefined {
  const fullYear = Number(year) + (year.length === 4 ? 0 : Number(year) < 50 ? 2000 : 1900);
  const monthIndex = MONTHS.includes(month) ? MONTHS.indexOf(month) : Number(month) - 1;
  const date = day === undefined ? getDaysInMonth(new Date(fullYear, monthIndex)) : Number(day);
  if (fullYear < 1900 || !isExists(fullYear, monthIndex, date)) return undefined;
  return [fullYear, monthIndex + 1, date].map((part) => String(part).padStart(2, '0')).join('-');
}

function certain(date: string | undefined): DateReadings {
  return { monthFirst: date, dayFirst: date };
}

type Parts = (string | undefined)[];

/** The fuller spellings come first, since a shorter one can match inside them. */
const SPELLINGS: [string, (parts: Parts) => DateReadings][] = [
  [`(\\d{4})${BREAK}(\\d{1,2})${BREAK}(\\d{1,2})`, ([y, m, d]) => certain(calendarDay(y, m, d))],
  [`(\\d{4})[-/]${MONTH}[-/]${DAY}`, ([y, m, d]) => certain(calendarDay(y, m, d))],
  [
    `(\\d{1,2})${BREAK}(\\d{1,2})${BREAK}${YEAR}`,
    ([a, b, y]) => ({ monthFirst: calendarDay(y, a, b), dayFirst: calendarDay(y, b, a) }),
  ],
  [`${DAY}${GAP}${MONTH}${GAP}${YEAR}`, ([d, m, y]) => certain(calendarDay(y, m, d))],
  [`${MONTH}${GAP}${DAY}[-/., ]{1,2}${YEAR}`, ([m, d, y]) => certain(calendarDay(y, m, d))],
  [`${MONTH}${GAP}${YEAR}`, ([m, y]) => certain(calendarDay(y, m))],
  [`(\\d{4})[-/](\\d{1,2})`, ([y, m]) => certain(calendarDay(y, m))],
  [`(\\d{1,2})${BREAK}${YEAR}`, ([m, y]) => certain(calendarDay(y, m))],
];

// A date never starts or ends inside a longer number, such as a phone number.
const FINDERS = SPELLINGS.map(([spelling, read]) => ({
  pattern: new RegExp(`(?<!\\d[-/.]?)(?:(?<![a-z])|(?=\\d))${spelling}(?![-/.]?\\d)`, 'gi'),
  read,
}));

export interface FoundDate extends DateReadings {
  start: number;
  end: number;
}

/** Every real date in a text, in the order written. */
export function findDates(text: string): FoundDate[] {
  const found: FoundDate[] = [];
  let rest = text;
  for (const { pattern, read } of FINDERS) {
    for (const match of rest.matchAll(pattern)) {
      const readings = read(match.slice(1).map((part) => part.toLowerCase()));
      found.push({ ...readings, start: match.index, end: match.index + match[0].length });
    }
    rest = rest.replace(pattern, (spelling) => '#'.repeat(spelling.length));
  }
  return found.filter((date) => date.monthFirst ?? date.dayFirst).sort((a, b) => a.start - b.start);
}

const LIFE = /^life ?(time)?( member(ship)?)?$/i;
const TIME_OF_DAY = /[T ]\d{1,2}:\d{2}.*$/;

/** A value that is one expiry date and nothing else, or "Life". Otherwise there is no reading. */
export function readDate(value: string): DateReadings {
  const written = value
    .trim()
    .replace(TIME_OF_DAY, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  if (LIFE.test(written)) return certain(LIFE_EXPIRY);
  const [date] = findDates(written);
  if (date?.start !== 0 || date.end !== written.length) return {};
  return { monthFirst: date.monthFirst, dayFirst: date.dayFirst };
}

/** For a date that stands alone, with no column of others to tell its writer's habit. */
export function monthFirstOf({ monthFirst, dayFirst }: DateReadings): string | undefined {
  return monthFirst ?? dayFirst;
}

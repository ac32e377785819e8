/** Reads a column of expiry dates, whose writer put either the day or the month first. */

import { z } from 'zod';
import { DAY, LIMITS } from '../../domain/limits';
import { readDate, type DateReadings } from '../../domain/writtenDates';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export const dateOrder = z.enum(DATE_ORDERS, 'Dates are month-first or day-first.');
export type DateOrder = z.infer<typeof dateOrder>;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
/** A date cell that has lost its format shows the days since this one. */
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
const SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;

export function readingsOf(cell: string): DateReadings {
  if (cell.length > LIMITS.title) return {};
  if (SERIAL.test(cell))
    return readDate(new Date(SERIAL_ZERO + parseInt(cell) * DAY).toISOString());
  return readDate(cell.replace(WEEKDAY, '').replace(/\p{Pd}/gu, '-'));
}

export function isInDoubt({ monthFirst, dayFirst }: DateReadings): boolean {
  return Boolean(monthFirst && dayFirst && monthFirst !== dayFirst);
}

/** Nothing where no date of the column shows its writer's habit, or where they show both. */
export function orderShownBy(column: DateReadings[]): DateOrder | undefined {
  const monthFirst = column.some((date) => date.monthFirst && !date.dayFirst);
  const dayFirst = column.some((date) => date.dayFirst && !date.monthFirst);
  if (monthFirst === dayFirst) return undefined;
  return monthFirst ? 'month-first' : 'day-first';
}

export function dateUnder(order: DateOrder | undefined, date: DateReadings): string | undefined {
  if (!isInDoubt(date)) return date.monthFirst ?? date.dayFirst;
  return order && (order === 'month-first' ? date.monthFirst : date.dayFirst);
}

import { expect, test } from 'vitest';
import { findDates, readDate } from './writtenDates';

test.each([
  '2025-01-31',
  '2025/1/31',
  '20250131',
  '2025-01-31T00:00:00Z',
  '2025-Jan-31',
  'Jan 31, 2025',
  'JANUARY 31ST 2025',
  '31 Jan 2025',
  '31-Jan-25',
  '31JAN2025',
  'Jan. 2025',
  "Jan '25",
  '01/25',
  '1/2025',
  '2025-01',
])('%s is the last day of January 2025 to anyone', (written) => {
  expect(readDate(written)).toEqual({ monthFirst: '2025-01-31', dayFirst: '2025-01-31' });
});

test.each([
  ['03/04/25', { monthFirst: '2025-03-04', dayFirst: '2025-04-03' }],
  ['12/31/2025 12:00 AM', { monthFirst: '2025-12-31' }],
  ['31.12.2025', { dayFirst: '2025-12-31' }],
  ['02/24', { monthFirst: '2024-02-29', dayFirst: '2024-02-29' }],
  ['Lifetime', { monthFirst: '9999-12-31', dayFirst: '9999-12-31' }],
])('%s reads as %j', (written, readings) => {
  expect(readDate(written)).toEqual(readings);
});

test.each(['', 'soon', '2025', '2/30/2025', '30 Feb 2025', '13/25', 'until 1/31/2025'])(
  '"%s" is no date',
  (written) => {
    expect(readDate(written)).toEqual({});
  },
);

test('phone numbers, ZIP codes and names hold no dates', () => {
  expect(findDates('1-800-262-5646, 614.856.1900, OH 43147-1210, Omar 25')).toEqual([]);
});

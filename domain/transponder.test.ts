import { expect, test } from 'vitest';
import { typedTransponderId } from './fields';
import { HOUR } from './limits';
import { transponderKey, transponderStatus } from './transponder';

const CHECKED_AT = '2025-06-14T09:00:00.000Z';

function judge(transponderId, typed, hoursBefore) {
  const transponderRead = transponderKey(typed);
  const sightings = new Map();
  if (hoursBefore !== 'never') {
    const seenAt = new Date(Date.parse(CHECKED_AT) - hoursBefore * HOUR).toISOString();
    sightings.set(transponderRead, { seenAt });
  }
  const check = { transponderId, transponderRead, transponderReadAt: CHECKED_AT };
  return transponderStatus(check, sightings);
}

test.each([
  ['1234567', '1234567', 1, 'verified'],
  ['1234567', '1234567', 24, 'verified'],
  ['1234567', '1234567', -3, 'verified'],
  ['0001234', '1234', 1, 'verified'],
  ['1234', '001234', 1, 'verified'],
  ['1234567', '1234567', 24.01, 'notSeen'],
  ['1234567', '1234567', 'never', 'notSeen'],
  ['1234567', '7654321', 1, 'mismatch'],
  ['1234567', '7654321', 100, 'mismatch'],
  ['12340', '1234', 1, 'mismatch'],
  ['', '7654321', 1, 'mismatch'],
  ['', '000', 1, 'mismatch'],
  ['1234567', '7654321', 'never', 'notSeen'],
  ['', '7654321', 'never', 'notSeen'],
])('entered %j, typed %j, seen %s hours before the check: %s', (entered, typed, hours, status) => {
  expect(judge(entered, typed, hours)).toBe(status);
});

test('a sighting alone verifies nothing', () => {
  const unchecked = { transponderId: '42', transponderRead: '', transponderReadAt: null };
  const sightings = new Map([['42', { seenAt: CHECKED_AT }]]);
  expect(transponderStatus(unchecked, sightings)).toBe('unverified');
});

test.each(['12345678', 'PL-44599', '12 34', '١٢٣', ''])(
  '%j is refused, never cut down',
  (typed) => {
    expect(typedTransponderId.safeParse(typed).success).toBe(false);
  },
);

import { expect, test } from 'vitest';
import { cappedAt, prevails } from './stamps';

const [NINE, TEN] = ['2025-06-14T09:00:00.000Z', '2025-06-14T10:00:00.000Z'];

test.each([
  ['staff', TEN, 'desktop', NINE, true],
  ['desktop', NINE, 'staff', TEN, false],
  ['desktop', NINE, 'staff', NINE, true],
  ['staff', NINE, 'desktop', NINE, false],
  ['staff', NINE, 'staff', NINE, true],
])('%s at %s prevails over %s at %s: %s', (by, at, standingBy, standingAt, expected) => {
  expect(prevails({ by, at }, { by: standingBy, at: standingAt })).toBe(expected);
});

test.each([
  ['2025-06-14T21:00:00+12:00', NINE],
  ['2025-06-14T11:00:00Z', TEN],
  ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
])('an edit dated %s that arrives at ten counts from %s', (at, expected) => {
  expect(cappedAt(at, new Date(TEN))).toBe(expected);
});

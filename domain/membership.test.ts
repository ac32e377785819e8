import { afterEach, expect, test, vi } from 'vitest';
import { LIFE_EXPIRY, membershipProblems, membershipStatus } from './membership';

const RACE_DAY = '2025-06-14';

const jo = (card) => ({
  firstName: 'Jo',
  lastName: 'Muñoz',
  memberNumber: '4400771',
  memberExpiry: '2025-12-31',
  scannedName: '',
  ...card,
});

afterEach(() => vi.unstubAllEnvs());

test.each([
  [{}, 'valid'],
  [{ memberExpiry: LIFE_EXPIRY }, 'valid'],
  [{ scannedName: ' JO \u00a0 MUÑOZ ' }, 'valid'],
  [{ scannedName: 'Jo Mun\u0303oz' }, 'valid'],
  [{ scannedName: 'MUÑOZ,JO' }, 'valid'],
  [{ memberExpiry: '2025-06-13' }, 'expired'],
  [{ memberExpiry: '2025-06-13', memberNumber: '' }, 'expired'],
  [{ scannedName: 'Joe Muñoz' }, 'mismatch'],
  [{ scannedName: 'Joe Muñoz', memberExpiry: null }, 'mismatch'],
  [{ memberNumber: '' }, 'unverified'],
  [{ memberExpiry: null }, 'unverified'],
])('a card with %j is %s', (card, status) => {
  expect(membershipStatus(jo(card), RACE_DAY)).toBe(status);
});

test("someone else's expired card is expired, with both reasons", () => {
  const racer = jo({ memberExpiry: '2025-01-31', scannedName: 'Ada Berg' });
  expect(membershipStatus(racer, RACE_DAY)).toBe('expired');
  expect(membershipProblems(racer, RACE_DAY)).toEqual(['expired', 'mismatch']);
});

test.each([
  ['Pacific/Honolulu', 600],
  ['Pacific/Auckland', -720],
])('in %s a card that expires on race day is valid, and shows that day', async (zone, offset) => {
  vi.stubEnv('TZ', zone).resetModules();
  const { dateInWords } = await import('./dates');
  expect(new Date(RACE_DAY).getTimezoneOffset()).toBe(offset);

  expect(membershipStatus(jo({ memberExpiry: RACE_DAY }), RACE_DAY)).toBe('valid');
  expect(membershipStatus(jo({ memberExpiry: '2025-06-13' }), RACE_DAY)).toBe('expired');
  expect([RACE_DAY, LIFE_EXPIRY].map(dateInWords)).toEqual(['Jun 14, 2025', 'Life']);
});

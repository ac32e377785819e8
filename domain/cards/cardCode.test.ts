import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCardCode } from './cardCode';

test.each([
  '{"memberNumber":"1234567","expiry":"2025-12-31","name":"Jo Smith"}',
  '{"id":"a1","member":{"member_id":1234567,"first_name":"Jo","last_name":"Smith","expiresAt":"2025-12-31T23:59:59Z"}}',
  'member=1234567;exp=12/25;name=Smith, Jo',
  'Member #: 1234567\r\nName: Jo Smith\r\nValid thru: Dec 31, 2025',
  'no=1234567,name=Smith, Jo,expires=20251231',
  'https://cards.example/verify?id=1234567&exp=2025-12-31&name=Jo+Smith#top',
  'NRA|1234567|Smith, Jo|12/31/2025',
  '1234567,Jo Smith,05/12/2011,2025-12-31',
])('%s', (code) => {
  expect(readCardCode(code)).toEqual({
    memberNumber: '1234567',
    memberExpiry: '2025-12-31',
    scannedName: 'Jo Smith',
  });
});

test.each([
  [
    'member=A-204518;exp=life',
    { memberNumber: 'A-204518', memberExpiry: '9999-12-31', scannedName: '' },
  ],
  ['member=204518', { memberNumber: '204518', memberExpiry: null, scannedName: '' }],
])('%s', (code, card) => {
  expect(readCardCode(code)).toEqual(card);
});

test.each([
  '',
  '1234567',
  'https://cards.example/m/1234567',
  'WIFI:S:Pits;T:WPA;P:12345678;;',
  '{"member":',
  'member=1234567;exp=soon',
  '1234567|55957|12/31/2025',
])('"%s" is of no known shape', (code) => {
  expect(readCardCode(code)).toBeUndefined();
});

test('any code gives nothing, or a card with a number and a real date', () => {
  const scrap = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('member=', 'exp:', '|', ';', ',', '%', 'a://?', '1234567', '12/25'),
  );
  const codes = fc.oneof(
    fc.json(),
    fc.array(scrap, { maxLength: 30 }).map((scraps) => scraps.join('')),
  );
  const property = fc.property(codes, (code) => {
    const card = readCardCode(code);
    expect(card?.memberNumber ?? '0').toMatch(/\d/);
    expect(Date.parse(card?.memberExpiry ?? '2025-01-01')).not.toBeNaN();
  });
  fc.assert(property, {
    seed: 23,
    numRuns: 3000,
    examples: [['{"a":'.repeat(1400)], [', '.repeat(3500)]],
  });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCardText } from './cardText';

const JO = { firstName: 'Jo', lastName: 'Smith' };
const LIFE = '9999-12-31';

// Made-up cards. A slash between spaces stands for a line break.
test.each([
  [
    'Northland Riders Association / JO SMITH / 1234567 / EXP 12/31/2025',
    '1234567',
    '2025-12-31',
    'JO SMITH',
  ],
  ['SMITH, JO / Member # 1234567 / EXP 01/25', '1234567', '2025-01-31', 'JO SMITH'],
  ['SMITH,JO / 88231 / Exp. 2/24', '88231', '2024-02-29', 'JO SMITH'],
  ['Jo Smith / No. 1234567 / Expires January 31, 2025', '1234567', '2025-01-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / Valid thru 31 Dec 2025', '1234567', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / GOOD THROUGH SEPT 2025', '1234567', '2025-09-30', 'Jo Smith'],
  ['Jo Smith / 1234567 / Expiry date: 2025-06-14', '1234567', '2025-06-14', 'Jo Smith'],
  ['Jo Smith / 1234567 / EXP 03/04/2026', '1234567', '2026-03-04', 'Jo Smith'],
  ['Jo Smith / Licence 1234567 / Valid until 31.12.2025', '1234567', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / EXP12/25', '1234567', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / Member since 04/2009 / 12/2025', '1234567', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / Member since 04/01/2025', '1234567', null, 'Jo Smith'],
  ['Jo Smith / 1234567 / DOB 05/12/2011', '1234567', null, 'Jo Smith'],
  ['Jo Smith / 1234567 / Date of birth: 05/12/48 / 01/31/25', '1234567', '2025-01-31', 'Jo Smith'],
  [
    'Jo Smith / 1234567 / Issued 02/01/2025 Expires 01/31/2026',
    '1234567',
    '2026-01-31',
    'Jo Smith',
  ],
  [
    'Jo Smith / 1234567 / EXP 01/31/2025 / Banquet Nov 8, 2025',
    '1234567',
    '2025-01-31',
    'Jo Smith',
  ],
  ['Jo Smith / 1234567 / 01/01/2025 / 12/31/2025', '1234567', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / Valid 01/01/2025 to 12/31/2025', '1234567', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / MEMBER SINCE EXPIRES / 04/09 12/25', '1234567', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / EXPIRES MEMBER SINCE / 12/25 04/09', '1234567', '2025-12-31', 'Jo Smith'],
  ['LIFE MEMBER / Jo Smith / 204518 / Member since 06/1988', '204518', LIFE, 'Jo Smith'],
  ['Jo Smith / 204518 / Expires: Never', '204518', LIFE, 'Jo Smith'],
  ['Jo Smith / 204518 / Lifetime', '204518', LIFE, 'Jo Smith'],
  ['Jo Smith / 204518 / EXP 01/25 / Ask about life membership', '204518', '2025-01-31', 'Jo Smith'],
  ['Ride for life / Jo Smith / 204518 / 01/31/2025', '204518', '2025-01-31', 'Jo Smith'],
  ['Jo Smith / 1234567 / Call (800) 555-0142 / EXP 12/25', '1234567', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / Member 1234567 / 8005550142 / EXP 12/25', '8005550142', '2025-12-31', 'Jo Smith'],
  [
    'Cedar Ridge, MN 55957 / Jo Smith / Member # 48213 / EXP 12/25',
    '48213',
    '2025-12-31',
    'Jo Smith',
  ],
  ['Cedar Ridge, MN 55957-1204 / Jo Smith / 482130 / 12/25', '482130', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / 4111222233334444 / ID 0048213 / 12/25', '0048213', '2025-12-31', 'Jo Smith'],
  ['Jo Smith / #482 / EXP 12/25', '', '2025-12-31', 'Jo Smith'],
  [
    '~~ ii | / | JO SMITH _ / =; 1234567 ,. / EXP: 12 /31/ 2025 |',
    '1234567',
    '2025-12-31',
    'JO SMITH',
  ],
  ['Thunder Valley / Name: Pat Jones / 1234567 / 12/25', '1234567', '2025-12-31', 'Pat Jones'],
  ['Thunder Valley / NAME / PAT JONES / 1234567 / 12/25', '1234567', '2025-12-31', 'PAT JONES'],
  ['Thunder Valley / JOANNA SMITH 1234567 / 12/25', '1234567', '2025-12-31', 'JOANNA SMITH'],
  [
    "COMPETITION CARD / José O'Neal-Muñoz / 1234567 / 12/25",
    '1234567',
    '2025-12-31',
    "José O'Neal-Muñoz",
  ],
  ['DISTRICT RACING CLUB / 1234567 / 12/25', '1234567', '2025-12-31', ''],
])('%s', (text, memberNumber, memberExpiry, scannedName) => {
  expect(readCardText(text.replaceAll(' / ', '\n'), JO)).toMatchObject({
    memberNumber,
    memberExpiry,
    scannedName,
  });
});

test('the runs that lost stay as alternatives', () => {
  expect(readCardText('MN 55957\n8005550142\nMember 1234567', JO).numbers).toEqual([
    '8005550142',
    '1234567',
    '55957',
  ]);
});

test.each(['', '~ | ii .,', 'JO SMITH'])('"%s" is unreadable', (text) => {
  expect(readCardText(text, JO)).toBeUndefined();
});

test('any text gives a real date or none, and only digits that it holds', () => {
  const scrap = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.nat().map(String),
    fc.constantFrom('EXP ', '/', '-', '\n', 'Jan ', '12', '31', 'Name: '),
  );
  const property = fc.property(fc.array(scrap, { maxLength: 200, size: 'max' }), (scraps) => {
    const card = readCardText(scraps.join(''), JO);
    expect(scraps.join('')).toContain(card?.memberNumber ?? '');
    expect(Date.parse(card?.memberExpiry ?? '2025-01-01')).not.toBeNaN();
  });
  fc.assert(property, { seed: 23, numRuns: 1000 });
});

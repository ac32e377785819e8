import { expect, test } from 'vitest';
import { applyChanges, emptyDay } from '../raceDay';
import { readCardCode } from './cardCode';
import { doubtAbout, possibleHolders, recordCard } from './cardHolders';

const JO = { id: 'jo', number: '23', firstName: 'Jo', lastName: 'Smith', memberNumber: '' };
const ADA = { id: 'ada', number: '7', firstName: 'Ada', lastName: 'Berg', memberNumber: '44007' };
const DAY = applyChanges(emptyDay({ id: 'event' }), {
  racers: [JO, ADA],
  entries: [JO, ADA].map(({ id }) => ({ id: `entry-${id}`, racerId: id })),
});

test.each([
  [{ memberNumber: '99999', scannedName: 'Pat Jones' }, []],
  [{ memberNumber: '99999', scannedName: 'JO SMITH' }, ['jo']],
  [{ memberNumber: '44007', scannedName: '' }, ['ada']],
  [{ memberNumber: '44007', scannedName: 'Jo Smith' }, ['jo', 'ada']],
])('the card %j matches the racers %j', (card, expectedIds) => {
  expect(possibleHolders(DAY, card).map(({ id }) => id)).toEqual(expectedIds);
});

test("a card with another racer's member number needs confirmation", () => {
  expect(doubtAbout(DAY, { memberNumber: '44007' }, JO)).toContain('#7 Ada Berg');
});

test('the write for a scanned card holds its parsed fields and none of the raw text', () => {
  const card = readCardCode('member=55001;exp=12/25;name=Jo Smith;address=1 Elm St');
  expect(recordCard(card, { ...JO, memberExpiry: null }, { id: 'entry-jo' }).input).toEqual({
    memberNumber: '55001',
    memberExpiry: '2025-12-31',
    scannedName: 'Jo Smith',
    seen: { memberNumber: '', memberExpiry: null },
  });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entryCode, entryIdIn } from './entryCodes';

test('an entry code is gatehand://entry/<entry id>', () => {
  expect(entryCode('a1-B_2')).toBe('gatehand://entry/a1-B_2');
});

test('any entry id is read back from its code, ignoring surrounding whitespace', () => {
  const property = fc.property(fc.stringMatching(/^[\w-]+$/), (entryId) => {
    expect(entryIdIn(` ${entryCode(entryId)}\r\n`)).toBe(entryId);
  });
  fc.assert(property, { seed: 23, numRuns: 1000 });
});

test('any text without the prefix gives no entry id', () => {
  const property = fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl()), (text) => {
    expect(entryIdIn(text)).toBeUndefined();
  });
  const examples = [['https://cards.example/gatehand://entry/a1']];
  fc.assert(property, { seed: 23, numRuns: 1000, examples });
});

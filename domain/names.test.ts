import { expect, test } from 'vitest';
import { formatName, NAME_FORMATS } from './names';

function formatInEveryStyle(racer) {
  return NAME_FORMATS.map((format) => formatName(racer, format));
}

test('a name has four formats', () => {
  expect(formatInEveryStyle({ firstName: 'Jo', lastName: 'Smith' })).toEqual([
    'Jo Smith',
    'Smith, Jo',
    'Smith',
    'J. Smith',
  ]);
});

test('an empty first name leaves no punctuation in any format', () => {
  expect(formatInEveryStyle({ firstName: '', lastName: 'Smith' })).toEqual(Array(4).fill('Smith'));
});

import { expect, test } from 'vitest';
import { listEntries } from './entryList';

const toTable = (rows) => new Map(rows.map((row) => [row.id, row]));

const INITIAL_ENTRIES = [
  { id: 'entry-23', racerId: 'racer-23' },
  { id: 'entry-7', racerId: 'racer-7' },
];

/** Lists the entries once, to fill the cache, and again with `changedEntry` applied. */
function listAfterChange(changedEntry) {
  const racers = toTable(
    ['23', '7', '99'].map((number) => ({
      id: `racer-${number}`,
      number,
      firstName: '',
      lastName: '',
    })),
  );
  listEntries({ racers, entries: toTable(INITIAL_ENTRIES) });
  return listEntries({ racers, entries: toTable([...INITIAL_ENTRIES, changedEntry]) });
}

const getNumbers = (listings) => listings.map(({ racer }) => racer.number);

test('a changed entry is listed with its new values', () => {
  const [first] = listAfterChange({ id: 'entry-7', racerId: 'racer-7', checkedIn: true });
  expect(first.entry.checkedIn).toBe(true);
});

test('an added entry is sorted into the list', () => {
  const listings = listAfterChange({ id: 'entry-7b', racerId: 'racer-7' });
  expect(getNumbers(listings)).toEqual(['7', '7', '23']);
});

test('an entry that moves to another racer is sorted again', () => {
  const listings = listAfterChange({ id: 'entry-7', racerId: 'racer-99' });
  expect(getNumbers(listings)).toEqual(['23', '99']);
});

test('a withdrawn entry is left out', () => {
  const listings = listAfterChange({ id: 'entry-7', racerId: 'racer-7', withdrawn: true });
  expect(getNumbers(listings)).toEqual(['23']);
});

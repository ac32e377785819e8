import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unscored } from '../results';
import { addMark, rowsOf, sheetOf } from './scoreSheet';

const each = (kind, ids) => [...ids].map((id) => ({ kind, id }));

const rider = fc.constantFrom(...'abcdefgh');
const muddy = fc.nat(12).map((serial) => `?${serial}`);
const anyone = fc.oneof(rider, muddy);
const markOf = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const anyMarks = fc.array(
  fc.oneof(
    markOf('finish', { id: rider }),
    markOf('muddy'),
    markOf('name', { muddyId: muddy, id: rider }),
    markOf('insert', { id: rider, place: fc.integer({ min: -2, max: 15 }) }),
    markOf('remove', { id: anyone }),
    markOf('flag', {
      ids: fc.array(anyone, { maxLength: 3 }),
      flag: fc.constantFrom('dnf', 'dns'),
    }),
    markOf('cross', { id: rider }),
    markOf('chequered'),
    markOf('undo'),
  ),
  { maxLength: 60, size: 'max' },
);

test('after any marks, each entry appears at most once, places run 1..n and flags sort last', () => {
  const property = fc.property(anyMarks, (taps) => {
    const marks = taps.reduce(
      (made, mark) => (mark.kind === 'undo' ? made.slice(0, -1) : addMark(made, mark)),
      [],
    );
    const rows = rowsOf(sheetOf(marks));

    expect(new Set(rows.map((row) => row.entryId)).size).toBe(rows.length);
    expect(rows.map((row) => row.place)).toEqual(
      rows.map((row, index) => (row.flag === 'finished' ? index + 1 : null)),
    );
    expect(rows.map((row) => row.flag).join('')).toMatch(/^(finished)*(dnf)*(dns)*$/);
    expect(rowsOf(sheetOf([{ kind: 'copy', rows }]))).toEqual(rows);
  });
  fc.assert(property, { seed: 23, numRuns: 2000 });
});

test('a second tap on a placed plate is no mark, so Undo still undoes the first', () => {
  const marks = each('finish', 'ab');
  expect(addMark(marks, { kind: 'finish', id: 'a' })).toBe(marks);
});

test('a muddy plate holds its place until it is named', () => {
  const marks = [...each('finish', 'a'), { kind: 'muddy' }, ...each('finish', 'c')];
  const [, muddyId] = sheetOf(marks).order;
  expect(sheetOf([...marks, { kind: 'name', muddyId, id: 'b' }]).order).toEqual(['a', 'b', 'c']);
});

test('by laps, a lapped rider who crosses right behind the winner still comes after the lead lap', () => {
  const laps = each('cross', 'abcd' + 'ba' + 'acb');
  const retired = { kind: 'flag', ids: ['d'], flag: 'dnf' };
  expect(sheetOf([...laps, retired, { kind: 'chequered' }])).toEqual({
    order: ['a', 'b', 'c'],
    flagged: [{ id: 'd', flag: 'dnf' }],
    crossings: [],
  });
});

test('finishing by laps flags nobody, so a rider with no crossing stays unscored', () => {
  const rows = rowsOf(sheetOf([{ kind: 'cross', id: 'starter' }, { kind: 'chequered' }]));
  expect(unscored(['starter', 'absent'], rows)).toEqual(['absent']);
});

import { expect, test } from 'vitest';
import { inFinishingOrder, requireWholeResult } from './results';

const GATE = ['jo', 'ada', 'lee'];

const placed = (entryId, place) => ({ entryId, place, flag: 'finished' });
const flagged = (entryId, flag, place = null) => ({ entryId, place, flag });

test('finishers sort by place, then DNF, then DNS', () => {
  const rows = [flagged('a', 'dns'), placed('b', 2), flagged('c', 'dnf'), placed('d', 1)];
  expect(inFinishingOrder(rows).map(({ entryId }) => entryId)).toEqual(['d', 'b', 'c', 'a']);
});

test('a moto that nobody finished is a whole result', () => {
  const rows = GATE.map((entryId) => flagged(entryId, 'dnf'));
  expect(() => requireWholeResult(GATE, rows)).not.toThrow();
});

test.each([
  ['a rider twice', [placed('jo', 3)], 'more than once'],
  ['a gap', [placed('lee', 4)], 'no gaps'],
  ['a tie', [placed('lee', 2)], 'no gaps'],
  ['a finisher with no place', [placed('lee', null)], 'no gaps'],
  ['a placed DNF', [flagged('lee', 'dnf', 3)], 'DNF and DNS take none'],
  ['a stranger', [placed('lee', 3), placed('rex', 4)], 'not in the moto'],
  ['a rider missing', [], '1 rider must still be placed'],
])('a result with %s is refused', (_what, rest, message) => {
  const rows = [placed('jo', 1), placed('ada', 2), ...rest];
  expect(() => requireWholeResult(GATE, rows)).toThrow(message);
});

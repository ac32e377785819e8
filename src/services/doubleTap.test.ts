import { expect, test } from 'vitest';
import { isStrayTap } from './doubleTap';

const FIRST_TAP = { x: 100, y: 100, time: 0, controlId: 'first', label: 'Finish', group: 'plates' };

test.each([
  ['another control at the same point', { controlId: 'second', group: undefined }, true],
  ['the same control with a new label', { label: 'Submit' }, true],
  ['the same control with the same label', {}, false],
  ['an adjacent control of the same group', { controlId: 'second', x: 110 }, false],
  ['a control elsewhere', { controlId: 'second', group: undefined, y: 160 }, false],
  ['another control after a pause', { controlId: 'second', group: undefined, time: 600 }, false],
])('a second tap on %s', (_description, differences, expected) => {
  expect(isStrayTap(FIRST_TAP, { ...FIRST_TAP, time: 200, ...differences })).toBe(expected);
});

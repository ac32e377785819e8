import { expect, test } from 'vitest';
import { RACER_FIELDS } from './fields';
import { canEditField } from './permissions';

test.each([
  ['promoter', RACER_FIELDS],
  ['checkin', RACER_FIELDS],
  ['stager', ['bikeBrand', 'frameNumber']],
  ['announcer', []],
  ['scorer', []],
])('the %s role can edit exactly its own racer fields', (role, expectedFields) => {
  expect(RACER_FIELDS.filter((field) => canEditField(role, field))).toEqual(expectedFields);
});

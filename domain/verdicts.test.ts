import { expect, test } from 'vitest';
import { RECORDS } from './records';
import { hasIssue } from './verdicts';

test.each([
  ['membershipStatus', ['expired', 'mismatch']],
  ['transponderStatus', ['mismatch', 'notSeen']],
])('a %s is an issue when it is one of %j', (field, expectedStatuses) => {
  const statuses = RECORDS.entries.shape[field].options;
  expect(statuses.filter((status) => hasIssue({ [field]: status }))).toEqual(expectedStatuses);
});

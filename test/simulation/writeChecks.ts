/** Compares the outcomes that devices displayed with the row history. Each check returns violations. */

import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../../domain/collections';
import { transponderKey } from '../../domain/transponder';
import { snakeCase } from '../../server/database/tables';

/** For each kind of write, the row that it changes and the values that the row must then hold. */
const EXPECTED_EFFECTS = {
  checkIn: ({ targetId, input }) => ({ table: 'entries', rowId: targetId, values: input }),
  editRacer: ({ targetId, input }) => ({ table: 'racers', rowId: targetId, values: input.fields }),
  verifyMembership: ({ input }, racerId) => ({
    table: 'member_cards',
    rowId: racerId,
    values: input,
  }),
  verifyTransponder: ({ input }, racerId) => ({
    table: 'racers',
    rowId: racerId,
    values: { transponderRead: transponderKey(input.transponderId) },
  }),
  transferClass: ({ targetId, input }) => ({
    table: 'entries',
    rowId: targetId,
    values: { classId: input.classId },
  }),
  markPresence: ({ targetId, input }) => ({ table: 'picks', rowId: targetId, values: input }),
  submitResult: ({ id, input }) => ({ table: 'results', rowId: id, values: input }),
};

/** These kinds can share a revision, so each accounts only for changes to its own target. */
const SINGLE_ROW_KINDS = ['checkIn', 'markPresence'];
const UNLOGGED_COLUMNS = /_at$|^updated_by$|^revision$/;

function isAppliedAtRevision(write, revision, { findRowAtRevision }) {
  const racerId = findRowAtRevision('entries', write.targetId, revision)?.racer_id;
  const { table, rowId, values } = EXPECTED_EFFECTS[write.kind](write, racerId);
  const row = findRowAtRevision(table, rowId, revision);
  return Object.entries(values).every(([field, value]) =>
    isDeepStrictEqual(row?.[snakeCase(field)], value),
  );
}

/** Every write must have one outcome: applied at its revision, or returned with a reason. */
export function findLostWrites(submissions, history) {
  return submissions.flatMap(({ write, outcomes }) => {
    if (outcomes.length !== 1) return { type: 'wrongOutcomeCount', write, outcomes };
    const [{ state, revision, reason }] = outcomes;
    if (state !== 'sent') return reason ? [] : { type: 'missingReason', write, state };
    return isAppliedAtRevision(write, revision, history)
      ? []
      : { type: 'lostWrite', write, revision };
  });
}

/** A write applied twice, or applied after its refusal, leaves a row version with no matching outcome. */
export function findUnacknowledgedChanges(submissions, history) {
  const submissionsByCommit = groupBy(
    submissions,
    ({ userId, outcomes }) => `${userId} ${outcomes[0]?.revision}`,
  );
  return history.staffVersions.flatMap(({ table, rowId, userId, revision }) => {
    const isAcknowledged = submissionsByCommit
      .get(`${userId} ${revision}`)
      ?.some(({ write }) => write.targetId === rowId || !SINGLE_ROW_KINDS.includes(write.kind));
    return isAcknowledged ? [] : { type: 'unacknowledgedChange', table, rowId, revision };
  });
}

function listLoggedColumns({ table, oldRow, newRow }) {
  if (table === 'results') return [];
  // An inserted or deleted pick is logged as a change of position.
  if (!oldRow || !newRow) return ['position'];
  return Object.keys(oldRow).filter(
    (column) => !UNLOGGED_COLUMNS.test(column) && oldRow[column] !== newRow[column],
  );
}

/** The change log must hold exactly one row for each field that a staff member changed. */
export function findChangeLogMismatches(logRows, history) {
  const actualKeys = logRows.map((row) =>
    [row.user_id, row.entity_id, snakeCase(row.field), row.old_value, row.new_value].join('|'),
  );
  const expectedKeys = history.staffVersions.flatMap((version) => {
    const { userId, rowId, oldRow, newRow } = version;
    return listLoggedColumns(version).map((column) =>
      [userId, rowId, column, oldRow?.[column], newRow?.[column]].join('|'),
    );
  });

  const actualGroups = groupBy(actualKeys, (key) => key);
  const expectedGroups = groupBy(expectedKeys, (key) => key);
  return [...new Set([...actualKeys, ...expectedKeys])].flatMap((key) => {
    const actualCount = actualGroups.get(key)?.length ?? 0;
    const expectedCount = expectedGroups.get(key)?.length ?? 0;
    return actualCount === expectedCount
      ? []
      : { type: 'changeLogMismatch', key, actualCount, expectedCount };
  });
}

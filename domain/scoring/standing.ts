/** Where one scorer's result for a moto stands. */

import type { ManualResult, ResultRow } from '../records';
import { rowsOf, sheetOf, type ScoreMark } from './scoreSheet';

export interface ResultStanding {
  state: 'unscored' | 'draft' | 'waiting' | 'refused' | ManualResult['status'];
  /** Why it was rejected or refused. */
  reason?: string;
  /** The result is another scorer's, since this one has none. */
  anothers?: ManualResult;
}

interface Evidence {
  scorerId: string;
  /** The moto's results, with this device's unsent ones among them. */
  results: readonly ManualResult[];
  /** The draft on this device. */
  marks: readonly ScoreMark[] | undefined;
  unsentIds: readonly string[];
  /** The server's last refusal of this moto's result, until the user dismisses it. */
  refusal?: { at: string; reason?: string };
}

function latestOf(results: readonly ManualResult[]): ManualResult | undefined {
  return [...results].sort((a, b) => a.submittedAt.localeCompare(b.submittedAt)).at(-1);
}

function spelledOut(rows: readonly ResultRow[]): string {
  return rows.map((row) => `${row.entryId} ${row.flag}`).join();
}

/** With no draft on this device, the sheet opens on what the scorer last sent from anywhere. */
export function openingMarks({
  scorerId,
  results,
}: Pick<Evidence, 'scorerId' | 'results'>): ScoreMark[] {
  const mine = latestOf(results.filter((result) => result.scorerId === scorerId));
  return mine ? [{ kind: 'copy', rows: mine.rows }] : [];
}

export function standingOf({
  scorerId,
  results,
  marks = [],
  unsentIds,
  refusal,
}: Evidence): ResultStanding {
  const mine = latestOf(results.filter((result) => result.scorerId === scorerId));
  if (refusal && refusal.at > (mine?.submittedAt ?? ''))
    return { state: 'refused', reason: refusal.reason };
  if (mine?.status === 'rejected') return { state: 'rejected', reason: mine.reason };

  const isAsSent = mine && spelledOut(rowsOf(sheetOf(marks))) === spelledOut(mine.rows);
  if (marks.length > 0 && !isAsSent) return { state: 'draft' };
  if (mine) return { state: unsentIds.includes(mine.id) ? 'waiting' : mine.status };

  const anothers =
    results.find(({ status }) => status === 'accepted') ??
    results.find(({ status }) => status === 'submitted');
  return { state: anothers?.status ?? 'unscored', anothers };
}

/** What becomes of an entry whose row is gone: withdrawn at once, or only on the operator's yes. */

import { groupBy } from '../../domain/collections';
import type { Roster } from '../../domain/desktop/api';
import { byId, type KeptEntry, type KeptList, type Ledger } from './ledger';

const MOST_UNASKED = 5;

/** Whether a loss of rows looks more like an accident than an edit. */
export function looksAccidental(lost: number, fromTheEnd: number): boolean {
  return lost > MOST_UNASKED || fromTheEnd > 1;
}

export function entriesThatAre(standing: KeptEntry['standing'], ledger: Ledger): KeptEntry[] {
  return ledger.entries.filter((entry) => entry.standing === standing);
}

/** Runs while the ledger still holds the last reading. `found` are the entries with a row in `lists`. */
export function noteMissing(
  ledger: Ledger,
  found: ReadonlySet<KeptEntry>,
  lists: KeptList[],
): void {
  const listed = entriesThatAre('listed', ledger);
  const lostInAll = listed.filter((entry) => !found.has(entry)).length;

  for (const [file, entries] of groupBy(listed, (entry) => entry.file)) {
    const lost = entries.filter((entry) => !found.has(entry));
    if (lost.length === 0) continue;
    const lastFound = entries.reduce(
      (last, entry) => (found.has(entry) ? Math.max(last, entry.row) : last),
      0,
    );
    const leftOut = (reading: KeptList[]) =>
      reading.find((list) => list.file === file)?.leftOut ?? 0;
    const doubtful =
      looksAccidental(lostInAll, lost.filter((entry) => entry.row > lastFound).length) ||
      lost.length > entries.length / 2 ||
      // The row may still be there, with a slip in its name or number.
      leftOut(lists) > leftOut(ledger.lists);
    for (const entry of lost) entry.standing = doubtful ? 'queried' : 'missing';
  }
}

/** Withdraws the missing entries that have not checked in, and gives them. */
export function withdrawMissing(ledger: Ledger, roster: Roster | undefined): KeptEntry[] {
  const onServer = byId(roster?.entries ?? []);
  const missing = entriesThatAre('missing', ledger);
  for (const entry of missing) {
    entry.standing = onServer.get(entry.id)?.checkedIn ? 'queried' : 'withdrawn';
  }
  return missing.filter((entry) => entry.standing === 'withdrawn');
}

/** The answer covers only the entries that were asked about, and are still without a row. */
export function answerWithdrawal(ledger: Ledger, asked: KeptEntry[], yes: boolean): void {
  const ids = byId(asked);
  for (const entry of entriesThatAre('queried', ledger)) {
    if (ids.has(entry.id)) entry.standing = yes ? 'withdrawn' : 'spared';
  }
}

/** Carries the phones' transfers into the ledger, seating each rider where the server did. */

import type { Roster, UnappliedChange } from '../../domain/desktop/api';
import { hasStarted } from '../../domain/lineups';
import { byId, type Ledger } from '../ledger/ledger';

export interface Transfers {
  /** Each moved entry's new class. */
  moved: Map<string, string>;
  changeIds: string[];
}

/** The roster shows who is in another class. Only the log shows a rider who went and came back. */
export function newTransfers(
  ledger: Ledger,
  roster: Roster,
  changes: UnappliedChange[],
): Transfers {
  const entries = byId(ledger.entries);
  const logged = changes.filter((change) => change.field === 'classId');
  const unfollowed = new Set(
    logged.filter(({ id }) => !ledger.followedChanges.includes(id)).map(({ entityId }) => entityId),
  );
  const moved = roster.entries.filter(({ id, classId }) => {
    const entry = entries.get(id);
    return (
      entry && entry.movedAt === undefined && (entry.classId !== classId || unfollowed.has(id))
    );
  });
  return {
    moved: new Map(moved.map(({ id, classId }) => [id, classId])),
    changeIds: logged.map(({ id }) => id),
  };
}

export function followTransfers(
  ledger: Ledger,
  roster: Roster,
  { moved, changeIds }: Transfers,
): void {
  ledger.followedChanges = changeIds;
  for (const entry of ledger.entries) entry.classId = moved.get(entry.id) ?? entry.classId;
  const onServer = byId(roster.motos);
  for (const moto of ledger.motos) {
    const seated = (onServer.get(moto.id)?.picks ?? []).map((pick) => pick.entryId);
    const staying = moto.picks.filter(
      (id) => !moved.has(id) || (hasStarted(moto) && seated.includes(id)),
    );
    moto.picks = [...new Set([...staying, ...seated.filter((id) => moved.has(id))])];
  }
}

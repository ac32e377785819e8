/** Applies a reply of GET /roster to the bridge's copy of the server's rows. */

import type { Roster } from '../../domain/desktop/api';
import { byId } from '../ledger/ledger';

function upsertRows<Row extends { id: string }>(rows: Row[], changedRows: Row[]): Row[] {
  return changedRows.length > 0 ? [...byId([...rows, ...changedRows]).values()] : rows;
}

/** Returns `current` itself when no row changed, which keeps the values memoized on it valid. */
export function mergeRoster(current: Roster | undefined, reply: Roster): Roster {
  if (!current || reply.whole) return reply;
  const { classes, racers, entries, motos } = reply;
  if ([classes, racers, entries, motos].every((rows) => rows.length === 0)) return current;
  return {
    ...reply,
    whole: true,
    classes: upsertRows(current.classes, classes),
    racers: upsertRows(current.racers, racers),
    entries: upsertRows(current.entries, entries),
    motos: upsertRows(current.motos, motos),
  };
}

/** What the steps of a publish share. */

import type { RacerDetails } from '../fields';
import type { RaceDay } from '../raceDay';
import type { Stamp } from '../records';
import { Refusal } from '../refusal';

export type PublishedTable = 'classes' | 'racers' | 'entries' | 'motos';

/** Our id for one of the desktop's. It must give the same answer every time. */
export type IdOf = (table: PublishedTable, desktopId: string) => string;

/**
 * A row as the desktop last published it. Only what differs from this counts as a desktop edit,
 * which is why publishing the same data again undoes nothing done on a phone.
 */
export interface DesktopCopy {
  id: string;
  desktopId: string;
  values: Partial<RacerDetails> & { classId?: string; picks?: string[] };
}

export interface Merge {
  idOf: IdOf;
  /** Unique to this publish. */
  publishId: string;
  stampAt(editedAt: string | undefined): Stamp;
  lastPublished(id: string): DesktopCopy['values'];
  remember(copy: DesktopCopy): void;
}

export function requirePublished(
  day: RaceDay,
  idOf: IdOf,
  table: PublishedTable,
  desktopId: string,
): string {
  const id = idOf(table, desktopId);
  if (!day[table].has(id)) {
    throw new Refusal('invalid', `"${desktopId}" is not one of this event's ${table}.`);
  }
  return id;
}

export function requireDistinct(ids: readonly string[], place: string): void {
  const seen = new Set<string>();
  for (const id of ids) {
    if (seen.has(id)) throw new Refusal('invalid', `"${id}" appears twice in ${place}.`);
    seen.add(id);
  }
}

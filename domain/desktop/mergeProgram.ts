/** Merges a publish's classes, motos and gate picks, keeping transfers and presence. */

import { alters, groupBy } from '../collections';
import { byPosition, hasStarted, newPick, pickId } from '../lineups';
import { requireRow, type Changes, type RaceDay } from '../raceDay';
import type { GatePick, Moto } from '../records';
import { Refusal } from '../refusal';
import { requireScorable } from '../results';
import type { Publish } from './api';
import { requireDistinct, requirePublished, type Merge } from './merge';

/** The stored row itself where nothing differs, so that it is not saved again. */
function storedOr<Row extends { id: string }>(table: ReadonlyMap<string, Row>, row: Row): Row {
  const stored = table.get(row.id);
  return stored && !alters(stored, row) ? stored : row;
}

export function mergeClasses(day: RaceDay, publish: Publish, merge: Merge): Changes {
  const classes = publish.classes.map((stated) => {
    const id = merge.idOf('classes', stated.id);
    if (!day.classes.has(id)) merge.remember({ id, desktopId: stated.id, values: {} });
    return storedOr(day.classes, { ...stated, id });
  });
  return { classes };
}

export function mergeMotos(day: RaceDay, publish: Publish, merge: Merge): Changes {
  const motos = publish.motos.map(({ picks: _picks, ...stated }) => {
    const id = merge.idOf('motos', stated.id);
    if (!day.motos.has(id)) merge.remember({ id, desktopId: stated.id, values: {} });
    return storedOr(day.motos, {
      ...stated,
      id,
      classId: requirePublished(day, merge.idOf, 'classes', stated.classId),
      status: stated.status ?? day.motos.get(id)?.status ?? 'scheduled',
    });
  });
  return { motos };
}

function sameOrder(a: readonly string[], b: readonly string[]): boolean {
  return a.length === b.length && a.every((id, index) => id === b[index]);
}

/** The line-ups that differ from what the desktop last published, by moto id. */
function redrawnLineups(day: RaceDay, publish: Publish, merge: Merge): Map<string, string[]> {
  const publishedClasses = new Map(publish.entries.map((entry) => [entry.id, entry.classId]));
  const redrawn = new Map<string, string[]>();
  for (const moto of publish.motos) {
    if (!moto.picks) continue;
    requireDistinct(moto.picks, `the picks of moto "${moto.id}"`);
    const id = merge.idOf('motos', moto.id);
    const picks = moto.picks.map((desktopId) => {
      const entry = requireRow(
        day,
        'entries',
        requirePublished(day, merge.idOf, 'entries', desktopId),
      );
      // An entry that has changed class may linger in an old line-up. Any other is a mistake.
      const strayed = (publishedClasses.get(desktopId) ?? moto.classId) !== moto.classId;
      if (strayed && !entry.stamps?.classId && !hasStarted(requireRow(day, 'motos', id))) {
        throw new Refusal(
          'invalid',
          `Entry "${desktopId}" is not in the class of moto "${moto.id}".`,
        );
      }
      return entry.id;
    });
    if (sameOrder(picks, merge.lastPublished(id).picks ?? [])) continue;
    redrawn.set(id, picks);
    merge.remember({ id, desktopId: moto.id, values: { picks } });
  }
  return redrawn;
}

/** The desktop's order, then the riders whom a phone transferred in and it has yet to hear of. */
function mergedOrder(seated: string[], before: string[], redrawn: string[] | undefined): string[] {
  if (!redrawn) return [...new Set([...seated, ...before])];
  return [...new Set([...redrawn, ...seated.filter((entryId) => !before.includes(entryId))])];
}

/** A rider who has left the class stays only in a moto that they were in when it started. */
function belongs(day: RaceDay, moto: Moto, entryId: string): boolean {
  if (requireRow(day, 'entries', entryId).classId === moto.classId) return true;
  return hasStarted(moto) && day.picks.has(pickId(moto.id, entryId));
}

export function mergePicks(day: RaceDay, publish: Publish, merge: Merge): Changes {
  const redrawn = redrawnLineups(day, publish, merge);
  const picksByMoto = groupBy(day.picks.values(), (pick) => pick.motoId);
  const picks: GatePick[] = [];
  const droppedPicks: string[] = [];

  for (const moto of day.motos.values()) {
    const seated = (picksByMoto.get(moto.id) ?? []).sort(byPosition).map((pick) => pick.entryId);
    const before = merge.lastPublished(moto.id).picks ?? [];
    const order = mergedOrder(seated, before, redrawn.get(moto.id)).filter((entryId) =>
      belongs(day, moto, entryId),
    );
    if (sameOrder(order, seated) && !redrawn.has(moto.id)) continue;
    requireScorable(order.filter((entryId) => !day.entries.get(entryId)?.withdrawn).length);

    for (const entryId of seated) {
      if (!order.includes(entryId)) droppedPicks.push(pickId(moto.id, entryId));
    }
    order.forEach((entryId, index) => {
      const fresh = newPick(moto.id, entryId, index + 1);
      const kept = day.picks.get(fresh.id);
      picks.push(kept ? storedOr(day.picks, { ...kept, position: fresh.position }) : fresh);
    });
  }
  return { picks, droppedPicks };
}

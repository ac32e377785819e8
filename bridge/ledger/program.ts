/** The ledger's races in order, and its riders and motos by name. */

import { groupBy } from '../../domain/collections';
import type { Roster } from '../../domain/desktop/api';
import { BLANK_DETAILS, type RacerDetails } from '../../domain/fields';
import { heatLabel } from '../../domain/labels';
import { hasStarted, raceOrder } from '../../domain/lineups';
import { plateAndName } from '../../domain/names';
import { byId, isRiding, type KeptMoto, type Ledger } from './ledger';

/** A class is open while a rider is in it, or listed in it. */
export function openClassIds(ledger: Ledger): Set<string> {
  const classIds = new Set<string>();
  for (const entry of ledger.entries) {
    if (isRiding(entry)) classIds.add(entry.classId).add(entry.listedIn);
  }
  return classIds;
}

/** The motos of open classes, in race order. */
export function runningOrder(ledger: Ledger): KeptMoto[] {
  const open = openClassIds(ledger);
  return raceOrder({
    motos: byId(ledger.motos.filter((moto) => open.has(moto.classId))),
  }) as KeptMoto[];
}

/** The motos that share each gate drop, by race number. */
export function racesOf(ledger: Ledger): Map<number, KeptMoto[]> {
  return groupBy(runningOrder(ledger), (moto) => moto.order);
}

export type Program = ReturnType<typeof programOf>;

/** Riders are named as the phones have them, where there is a roster to say. */
export function programOf(ledger: Ledger, roster?: Roster) {
  const classes = byId(ledger.classes);
  const entries = byId(ledger.entries);
  const motos = byId(ledger.motos);
  const racers = new Map<string, RacerDetails>(
    ledger.racers.map(({ id, details }) => [id, details]),
  );
  roster?.racers.forEach((racer) => racers.set(racer.id, racer));

  const className = (classId = '') => classes.get(classId)?.name ?? '';
  const racer = (racerId = '') => racers.get(racerId) ?? BLANK_DETAILS;
  const rider = (entryId: string) => racer(entries.get(entryId)?.racerId);
  const motoName = (moto: KeptMoto) => `${className(moto.classId)}, ${heatLabel(moto)}`;

  return {
    entries,
    motos,
    className,
    racer,
    rider,
    /** "#23 Jo Smith, 250 B" */
    entryName: (entryId: string) =>
      `${plateAndName(rider(entryId))}, ${className(entries.get(entryId)?.classId)}`,
    /** "Race 5: 250 B, Moto 1", with every moto that shares the gate. */
    raceName: (gate: KeptMoto[]) => `Race ${gate[0]?.order}: ${gate.map(motoName).join(' + ')}`,
    /** The visible picks. A withdrawn or transferred entry is included only in a started moto. */
    gate: (moto: KeptMoto) =>
      moto.picks.filter((id) => {
        const entry = entries.get(id);
        return hasStarted(moto) || (entry?.classId === moto.classId && isRiding(entry));
      }),
  };
}

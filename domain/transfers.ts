/** Where a rider who changes class would go, or why they can't. */

import { groupBy } from './collections';
import { entriesOf, hasStarted, lineup, raceOrder } from './lineups';
import type { RaceDay } from './raceDay';
import type { Entry, Moto, RaceClass } from './records';

/** One division's motos that have yet to start. A transferred rider joins them all. */
export interface OpenDivision {
  /** The earliest of `motos`. */
  target: Moto;
  motos: Moto[];
  /** The picks on the fullest of them. */
  riders: number;
  full: boolean;
}

export interface TransferChoice {
  raceClass: RaceClass;
  /** Why this class is ruled out, whoever asks. */
  barred?: 'alreadyEntered' | 'allRaced';
  /** Empty, with nothing barred, when the class has no motos yet. */
  divisions: OpenDivision[];
}

export function transferChoice(day: RaceDay, entry: Entry, raceClass: RaceClass): TransferChoice {
  const motos = raceOrder(day).filter((moto) => moto.classId === raceClass.id);
  const waiting = motos.filter((moto) => !hasStarted(moto));
  const divisions = [...groupBy(waiting, (moto) => moto.division).values()].flatMap((division) => {
    const [target] = division;
    const riders = Math.max(...division.map((moto) => lineup(day, moto.id).length));
    return target
      ? { target, motos: division, riders, full: riders >= raceClass.gateCapacity }
      : [];
  });

  if (entriesOf(day, entry.racerId).some(({ classId }) => classId === raceClass.id)) {
    return { raceClass, divisions, barred: 'alreadyEntered' };
  }
  if (motos.length > 0 && waiting.length === 0) return { raceClass, divisions, barred: 'allRaced' };
  return { raceClass, divisions };
}

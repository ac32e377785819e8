/** Keeps the gates in step with who is in each class: late entries, and rows that changed class. */

import { groupBy } from '../../domain/collections';
import { LIMITS } from '../../domain/limits';
import { hasStarted } from '../../domain/lineups';
import { isRiding, type KeptEntry, type KeptMoto, type Ledger } from '../ledger/ledger';
import { programOf, runningOrder } from '../ledger/program';

/** The riders with no pick in their class. One who just came back to it needs a pick still to race. */
export function unseated(ledger: Ledger): KeptEntry[] {
  const seats = (motos: KeptMoto[]) =>
    new Set(motos.flatMap((moto) => moto.picks.map((id) => moto.classId + id)));
  const running = runningOrder(ledger);
  const anywhere = seats(running);
  const toRace = seats(running.filter((moto) => !hasStarted(moto)));
  return ledger.entries.filter(
    (entry) =>
      isRiding(entry) && !(entry.movedAt ? toRace : anywhere).has(entry.classId + entry.id),
  );
}

/** Each joins the end of the emptiest division's motos that have yet to start. */
export function seatLateEntries(ledger: Ledger): void {
  const { entries, gate } = programOf(ledger);
  for (const moto of ledger.motos) {
    if (hasStarted(moto)) continue;
    moto.picks = moto.picks.filter((id) => entries.get(id)?.classId === moto.classId);
  }

  const toRace = groupBy(
    runningOrder(ledger).filter((moto) => !hasStarted(moto)),
    (moto) => moto.classId,
  );
  for (const [classId, late] of groupBy(unseated(ledger), (entry) => entry.classId)) {
    const divisions = [...groupBy(toRace.get(classId) ?? [], (moto) => moto.division).values()].map(
      (motos) => ({ motos, riders: Math.max(...motos.map((moto) => gate(moto).length)) }),
    );
    for (const { id } of late) {
      const [emptiest] = divisions.sort((a, b) => a.riders - b.riders);
      if (!emptiest || emptiest.riders >= LIMITS.picksPerMoto) break;
      emptiest.motos.forEach((moto) => moto.picks.push(id));
      emptiest.riders += 1;
    }
  }
}

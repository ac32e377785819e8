/** Draws two motos for each class that has none, in even divisions where one gate is too small. */

import { hash } from 'node:crypto';
import { groupBy } from '../../domain/collections';
import { isRiding, type Ledger } from '../ledger/ledger';
import { runningOrder } from '../ledger/program';
import { motoOpener } from './motos';

const ROUNDS = ['Moto 1', 'Moto 2'];

/** The new motos go after all the others. Gives the ids of the classes that were drawn. */
export function drawMotos(ledger: Ledger, gateSize: number): string[] {
  const running = runningOrder(ledger);
  const drawn = new Set(running.map((moto) => moto.classId));
  const waiting = groupBy(
    ledger.entries.filter((entry) => isRiding(entry) && !drawn.has(entry.classId)),
    (entry) => entry.classId,
  );

  const gates = ledger.classes.flatMap(({ id: classId }) => {
    // The event's id is random, so the lots are too, and yet drawing again favours nobody.
    const lots = (waiting.get(classId) ?? [])
      .map(({ id }) => ({ id, lot: hash('sha256', ledger.eventId + id) }))
      .sort((a, b) => (a.lot < b.lot ? -1 : 1));
    const divisions = Math.ceil(lots.length / gateSize);
    const start = (division: number) => Math.ceil((division * lots.length) / divisions);
    return Array.from({ length: divisions }, (_, index) => ({
      classId,
      division: divisions > 1 ? String(index + 1) : '',
      picks: lots.slice(start(index), start(index + 1)).map(({ id }) => id),
    }));
  });

  const openMoto = motoOpener(ledger);
  let order = running.at(-1)?.order ?? 0;
  for (const label of ROUNDS) {
    for (const { picks, ...gate } of gates)
      openMoto({ ...gate, label }, (order += 1)).picks = [...picks];
  }
  return [...waiting.keys()];
}

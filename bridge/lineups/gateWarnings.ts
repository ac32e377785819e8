/** What the line-ups leave for the operator to sort out: crowded gates and riders with no pick. */

import { hasStarted } from '../../domain/lineups';
import { FILES } from '../folder/layout';
import type { Ledger } from '../ledger/ledger';
import { runningOrder, type Program } from '../ledger/program';
import type { Problem } from '../sheets/problems';
import { unseated } from './seating';

export function gateWarnings(ledger: Ledger, program: Program, gateSize: number): Problem[] {
  const running = runningOrder(ledger);
  const crowded = running
    .filter((moto) => !hasStarted(moto) && program.gate(moto).length > gateSize)
    .map(
      (moto) =>
        `${program.raceName([moto])} has ${program.gate(moto).length} riders for a gate of ${gateSize}.`,
    );
  const left = running.length > 0 ? unseated(ledger) : [];
  return [...crowded, ...left.map(({ id }) => `${program.entryName(id)} has no moto to join.`)].map(
    (message) => ({ file: FILES.lineups, message }),
  );
}

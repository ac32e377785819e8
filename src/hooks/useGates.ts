/** The race order, and where the day has got to in it. */

import { gatesOf, gateWith, type Gate } from '../../domain/staging';
import { useRaceDay } from './useRaceDay';

export function useGates() {
  const { day } = useRaceDay();
  const gates = gatesOf(day.motos);
  return {
    gates,
    current: gateWith(gates, day.event.currentMotoId),
    around: (gate: Gate) => ({
      previous: gates[gates.indexOf(gate) - 1],
      next: gates[gates.indexOf(gate) + 1],
    }),
  };
}

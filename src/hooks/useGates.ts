/** The race order, and where the day has got to in it. */

import { useMemo } from 'react';
import { gatesOf, gateWith, type Gate } from '../../domain/staging';
import { useRaceDay } from './useRaceDay';

export function useGates() {
  const { motos, event } = useRaceDay().day;
  const gates = useMemo(() => gatesOf({ motos }), [motos]);
  return {
    gates,
    current: gateWith(gates, event.currentMotoId),
    around: (gate: Gate) => ({
      previous: gates[gates.indexOf(gate) - 1],
      next: gates[gates.indexOf(gate) + 1],
    }),
  };
}

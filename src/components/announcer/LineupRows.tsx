/** The rows of one gate's line-up, or its empty state. */

import { className } from '../../../domain/labels';
import { byRaceNumber } from '../../../domain/search';
import { ridersIn, type Gate } from '../../../domain/staging';
import { useDeferredRows, useRaceDay } from '../../hooks';
import { NO_RIDERS } from '../staging/statuses';
import { Guidance } from '../ui';
import { LineupRow } from './LineupRow';

interface LineupRowsProps {
  gate: Gate;
  sortByNumber: boolean;
  onOpen: (entryId: string) => void;
}

export function LineupRows({ gate, sortByNumber, onOpen }: LineupRowsProps) {
  const { day } = useRaceDay();
  const riders = ridersIn(day, gate.motos);
  if (sortByNumber) riders.sort((a, b) => byRaceNumber(a.racer, b.racer));
  const mountedRiders = useDeferredRows(riders);

  if (riders.length === 0) return <Guidance {...NO_RIDERS} />;
  return mountedRiders.map((rider) => (
    <LineupRow
      key={rider.pick.id}
      {...rider}
      className={gate.motos.length > 1 ? className(day, rider.entry.classId) : undefined}
      onOpen={onOpen}
    />
  ));
}

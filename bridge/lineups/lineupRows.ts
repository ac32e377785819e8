/** lineups.csv as the bridge writes it: a row for each gate pick, in race order. */

import { formatName } from '../../domain/names';
import type { Ledger } from '../ledger/ledger';
import { runningOrder, type Program } from '../ledger/program';
import type { CsvRows } from '../sheets/csvText';

export const LINEUP_HEADERS = {
  race: 'Race',
  className: 'Class',
  label: 'Moto',
  division: 'Division',
  pick: 'Pick',
  number: 'No',
  name: 'Rider',
  orderedBy: 'Ordered by',
};

export function lineupRows(ledger: Ledger, { className, gate, rider }: Program): CsvRows {
  const rows = runningOrder(ledger).flatMap((moto) => {
    const heat = [moto.order, className(moto.classId), moto.label, moto.division];
    const picks = gate(moto).map((id, index) => [
      index + 1,
      rider(id).number,
      formatName(rider(id)),
    ]);
    return (picks.length > 0 ? picks : [['', '', '']]).map((pick) => [
      ...heat,
      ...pick,
      moto.orderedBy,
    ]);
  });
  return [Object.values(LINEUP_HEADERS), ...rows];
}

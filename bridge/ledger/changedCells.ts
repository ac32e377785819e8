/** Carries into a racer only the cells that changed since the last reading. */

import { RACER_FIELDS, type RacerField } from '../../domain/fields';
import type { RiderCells } from '../lists/cells';
import { bikesOf } from '../lists/riders';
import { spellingKey } from '../sheets/plainText';
import type { KeptRacer } from './ledger';

export interface RereadRow {
  cells: RiderCells;
  /** The row at the last reading. Absent where it is new to this racer. */
  before?: RiderCells;
  savedAt: number;
}

function hasChanged({ cells, before }: RereadRow, field: RacerField, racer: KeptRacer): boolean {
  const cell = cells[field] ?? '';
  if (before) return cell !== (before[field] ?? '');
  // A new row that leaves a cell empty, or only spells it another way, corrects nothing.
  return cell !== '' && spellingKey(cell) !== spellingKey(racer.details[field] ?? '');
}

function bikesKey(rows: RiderCells[]): string {
  return [...new Set(rows.map((cells) => cells.bikeBrand).filter(Boolean))].sort().join('\n');
}

/** `formerRows` include any that have parted from the racer, and taken their bike along. */
export function takeChangedCells(
  racer: KeptRacer,
  rows: RereadRow[],
  formerRows: RiderCells[],
): void {
  function edit(field: RacerField, value: string | null | undefined, from: RereadRow[]): void {
    if (value === racer.details[field]) return;
    Object.assign(racer.details, { [field]: value });
    racer.editedAt[field] = Math.max(...from.map((row) => row.savedAt));
  }

  for (const field of RACER_FIELDS) {
    const changed = rows.filter((row) => hasChanged(row, field, racer));
    if (field === 'bikeBrand') {
      const same = bikesKey(rows.map((row) => row.cells)) === bikesKey(formerRows);
      if (!same) edit(field, bikesOf(rows), changed.length > 0 ? changed : rows);
    } else if (changed.length > 0) {
      const source = [...changed, ...rows].find(({ cells }) => cells[field]) ?? changed[0];
      edit(field, source?.cells[field], changed);
    }
  }
}

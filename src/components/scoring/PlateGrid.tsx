/** The plates to tap, in number order. None of them moves while the sheet is open. */

import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { finishLabel } from '../../../domain/announcing';
import { lapStandings } from '../../../domain/scoring/scoreSheet';
import { sharingPlates } from '../../../domain/staging';
import { counted } from '../../../domain/wording';
import { useLayout, type Scoring } from '../../hooks';
import { lineOf, space } from '../../theme';
import { Plate, type PlateLook } from './Plate';

interface PlateGridProps {
  scoring: Scoring;
  byLaps: boolean;
}

/** A small field gets larger plates. */
function columnsFor(plates: number, isCramped: boolean): number {
  if (plates <= 15) return 3;
  return plates <= 28 || isCramped ? 4 : 5;
}

export function PlateGrid({ scoring, byLaps }: PlateGridProps) {
  const { grid, openedWith, riders, rows, sheet, blocked, mark } = scoring;
  const { scale, isCramped } = useLayout();
  const tap = useCallback(
    (id: string) => mark({ kind: byLaps ? 'cross' : 'finish', id }),
    [mark, byLaps],
  );
  const standings = lapStandings(sheet.crossings);
  const twins = sharingPlates(grid);
  const columns = columnsFor(openedWith, isCramped);
  const textHeight = (lineOf('plate') + 2 * lineOf('caption')) * scale;
  const cell = {
    width: `${100 / columns}%`,
    height: textHeight + (columns === 3 ? space.broad : space.tight),
  } as const;

  function stateOf(entryId: string): { look: PlateLook; note: string } {
    const row = rows.find((scored) => scored.entryId === entryId);
    if (row?.place === null) return { look: 'out', note: finishLabel(row) };
    if (byLaps) {
      const laps = standings.find(({ id }) => id === entryId)?.laps;
      return {
        look: laps && laps === standings[0]?.laps ? 'scored' : 'open',
        note: laps ? counted(laps, 'lap') : '',
      };
    }
    if (row) return { look: 'scored', note: finishLabel(row) };
    return blocked ? { look: 'missing', note: 'Missing' } : { look: 'open', note: '' };
  }

  return (
    <View style={styles.grid}>
      {grid.map(({ entry, racer }) => (
        <View key={entry.id} style={[styles.cell, cell]}>
          <Plate
            entryId={entry.id}
            racer={racer}
            size={columns === 3 ? 'heading' : 'plate'}
            showSurname={twins.has(racer.id)}
            {...(riders.some((rider) => rider.entry.id === entry.id)
              ? { ...stateOf(entry.id), onTap: tap }
              : { look: 'out', note: 'Removed' })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.tight / 2 },
  cell: { padding: space.tight / 2 },
});

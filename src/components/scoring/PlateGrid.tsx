/** The plates to tap, in number order. None of them moves while the sheet is open. */

import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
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

// From this window width, at the standard text size, half of the window holds six plates.
const SIX_COLUMN_WIDTH = 960;

/** A small field gets larger plates. */
function getColumnCount(plateCount: number, layout: ReturnType<typeof useLayout>): number {
  if (plateCount <= 15) return 3;
  if (plateCount <= 28 || layout.isCramped) return 4;
  return layout.width / layout.scale < SIX_COLUMN_WIDTH ? 5 : 6;
}

export function PlateGrid({ scoring, byLaps }: PlateGridProps) {
  const { grid, openedWith, riders, rows, sheet, blocked, mark } = scoring;
  const layout = useLayout();
  const tap = useCallback(
    (id: string) => mark({ kind: byLaps ? 'cross' : 'finish', id }),
    [mark, byLaps],
  );
  const standings = lapStandings(sheet.crossings);
  const twins = sharingPlates(grid);
  const columns = getColumnCount(openedWith, layout);
  const textHeight = (lineOf('plate') + 2 * lineOf('caption')) * layout.scale;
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
    <GestureHandlerRootView style={styles.grid}>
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
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.tight / 2 },
  cell: { padding: space.tight / 2 },
});

/** One moto's score sheet: marking it, undoing, and submitting it once it is whole. */

import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { where } from '../../domain/collections';
import type { Moto } from '../../domain/records';
import { unscored } from '../../domain/results';
import { addMark, isMuddy, rowsOf, sheetOf, type ScoreMark } from '../../domain/scoring/scoreSheet';
import { openingMarks } from '../../domain/scoring/standing';
import { byRaceNumber } from '../../domain/search';
import { ridersIn } from '../../domain/staging';
import { tick } from '../services/haptics';
import { usePlateGrid } from './usePlateGrid';
import { useRaceDay } from './useRaceDay';
import { useShift } from './useShift';
import { useStandings } from './useStandings';
import { useSubmit } from './useSubmit';
import { useToasts } from './useToasts';

export type Scoring = ReturnType<typeof useScoreSheet>;

export function useScoreSheet(moto: Moto) {
  const { day } = useRaceDay();
  const { drafts, userId } = useShift();
  const toasts = useToasts();
  const send = useSubmit();
  const standing = useStandings()(moto.id);
  const [triedToSubmit, setTriedToSubmit] = useState(false);

  const opening = useMemo(
    () =>
      openingMarks({
        scorerId: userId,
        results: where(day.results, ({ motoId }) => motoId === moto.id),
      }),
    [userId, day.results, moto.id],
  );
  const marks = useStore(drafts.store, (state) => state.marks[moto.id]) ?? opening;
  const sheet = useMemo(() => sheetOf(marks), [marks]);
  const riders = useMemo(
    () => ridersIn(day, [moto]).sort((a, b) => byRaceNumber(a.racer, b.racer)),
    [day, moto],
  );

  const rows = rowsOf(sheet);
  const gate = riders.map(({ entry }) => entry.id);
  const missing = unscored(gate, rows);
  const strays = rows.map((row) => row.entryId).filter((id) => !gate.includes(id));
  const isWhole = missing.length + strays.length === 0;

  const change = useCallback(
    (edit: (marks: ScoreMark[]) => ScoreMark[]) =>
      void drafts.change(moto.id, (stored) => edit(stored ?? opening)).then(tick, toasts.fail),
    [drafts, moto.id, opening, toasts],
  );

  return {
    sheet,
    rows,
    standing,
    /** In plate order. */
    riders,
    ...usePlateGrid(riders),
    missing: riders.filter(({ entry }) => missing.includes(entry.id)),
    muddy: strays.filter(isMuddy),
    /** Scored, but since taken off this moto's line-up. */
    removed: strays.filter((id) => !isMuddy(id)),
    blocked: triedToSubmit && !isWhole,
    unreadable: useStore(drafts.store, (state) => state.unreadable.includes(moto.id)),
    canUndo: marks.length > 0,
    mark: useCallback((mark: ScoreMark) => change((made) => addMark(made, mark)), [change]),
    undo: () => change((made) => made.slice(0, -1)),
    submit() {
      setTriedToSubmit(!isWhole);
      if (isWhole) void send([{ kind: 'submitResult', targetId: moto.id, input: { rows } }]);
    },
  };
}

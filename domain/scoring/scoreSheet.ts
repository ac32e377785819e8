/** A hand-scored sheet. It is the list of the scorer's marks, so undoing is dropping the last. */

import { z } from 'zod';
import { RECORDS, type ResultRow } from '../records';
import { inFinishingOrder } from '../results';

const id = z.string();

export const scoreMark = z.discriminatedUnion('kind', [
  /** Gives the next place, unless the rider has one. */
  z.object({ kind: z.literal('finish'), id }),
  /** Gives the next place to a plate that couldn't be read. */
  z.object({ kind: z.literal('muddy') }),
  z.object({ kind: z.literal('name'), muddyId: id, id }),
  z.object({ kind: z.literal('insert'), id, place: z.int() }),
  z.object({ kind: z.literal('remove'), id }),
  z.object({ kind: z.literal('flag'), ids: z.array(id), flag: z.enum(['dnf', 'dns']) }),
  z.object({ kind: z.literal('cross'), id }),
  /** Turns the laps into the finishing order. */
  z.object({ kind: z.literal('chequered') }),
  z.object({ kind: z.literal('copy'), rows: RECORDS.results.shape.rows }),
]);

export type ScoreMark = z.infer<typeof scoreMark>;

export interface ScoreSheet {
  /** Entry ids, and the ids of muddy plates, from first place on. */
  order: string[];
  flagged: { id: string; flag: 'dnf' | 'dns' }[];
  /** An entry id for each crossing of the line in lap mode. */
  crossings: string[];
}

const BLANK: ScoreSheet = { order: [], flagged: [], crossings: [] };

export function isMuddy(placeId: string): boolean {
  return placeId.startsWith('?');
}

/** Most laps first and, on the same lap, whoever completed it first. */
export function lapStandings(crossings: readonly string[]): { id: string; laps: number }[] {
  const riders = new Map<string, { id: string; laps: number; last: number }>();
  crossings.forEach((id, last) =>
    riders.set(id, { id, last, laps: (riders.get(id)?.laps ?? 0) + 1 }),
  );
  return [...riders.values()].sort((a, b) => b.laps - a.laps || a.last - b.last);
}

function without(sheet: ScoreSheet, ids: readonly string[]): ScoreSheet {
  return {
    ...sheet,
    order: sheet.order.filter((placed) => !ids.includes(placed)),
    flagged: sheet.flagged.filter((flagged) => !ids.includes(flagged.id)),
  };
}

function placedAt(sheet: ScoreSheet, placeId: string, place: number): ScoreSheet {
  const rest = without(sheet, [placeId]);
  rest.order.splice(Math.max(0, place - 1), 0, placeId);
  return rest;
}

function withMark(sheet: ScoreSheet, mark: ScoreMark, serial: number): ScoreSheet {
  switch (mark.kind) {
    case 'finish':
      return sheet.order.includes(mark.id) ? sheet : placedAt(sheet, mark.id, Infinity);
    case 'muddy':
      return placedAt(sheet, `?${serial}`, Infinity);
    case 'name': {
      if (!sheet.order.includes(mark.muddyId)) return sheet;
      const rest = without(sheet, [mark.id]);
      return {
        ...rest,
        order: rest.order.map((placed) => (placed === mark.muddyId ? mark.id : placed)),
      };
    }
    case 'insert':
      return placedAt(sheet, mark.id, mark.place);
    case 'remove':
      return without(sheet, [mark.id]);
    case 'flag': {
      const ids = [...new Set(mark.ids)].filter((each) => !isMuddy(each));
      const rest = without(sheet, ids);
      return {
        ...rest,
        flagged: [...rest.flagged, ...ids.map((each) => ({ id: each, flag: mark.flag }))],
      };
    }
    case 'cross': {
      // Whoever crosses the line did start.
      const flagged = sheet.flagged.filter((each) => each.id !== mark.id || each.flag !== 'dns');
      return { ...sheet, flagged, crossings: [...sheet.crossings, mark.id] };
    }
    case 'chequered': {
      const running = lapStandings(sheet.crossings)
        .map((rider) => rider.id)
        .filter((rider) => !sheet.flagged.some((flagged) => flagged.id === rider));
      return { ...sheet, order: [...new Set([...running, ...sheet.order])], crossings: [] };
    }
    case 'copy':
      return {
        ...BLANK,
        order: mark.rows.filter((row) => row.flag === 'finished').map((row) => row.entryId),
        flagged: mark.rows.flatMap(({ entryId, flag }) =>
          flag === 'finished' ? [] : { id: entryId, flag },
        ),
      };
  }
}

export function sheetOf(marks: readonly ScoreMark[]): ScoreSheet {
  return marks.reduce(withMark, BLANK);
}

/** A mark that changes nothing is left out, so that Undo always undoes something. */
export function addMark(marks: ScoreMark[], mark: ScoreMark): ScoreMark[] {
  const before = sheetOf(marks);
  return JSON.stringify(withMark(before, mark, marks.length)) === JSON.stringify(before)
    ? marks
    : [...marks, mark];
}

export function rowsOf({ order, flagged }: ScoreSheet): ResultRow[] {
  return inFinishingOrder([
    ...order.map((entryId, index): ResultRow => ({ entryId, place: index + 1, flag: 'finished' })),
    ...flagged.map(({ id: entryId, flag }) => ({ entryId, place: null, flag })),
  ]);
}

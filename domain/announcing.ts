/** How a rider has done so far today. */

import { where } from './collections';
import { requireRow, type RaceDay } from './raceDay';
import type { Moto, ResultRow } from './records';

const SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "3rd", "DNF" */
export function finishLabel({ place, flag }: Pick<ResultRow, 'place' | 'flag'>): string {
  if (place === null) return flag.toUpperCase();
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && SUFFIXES[place % 10]) || 'th'}`;
}

/** The racer's finishes in results that the desktop has accepted, in race order. */
export function acceptedFinishes(day: RaceDay, racerId: string): { moto: Moto; row: ResultRow }[] {
  return where(day.results, (result) => result.status === 'accepted')
    .flatMap((result) =>
      result.rows
        .filter((row) => day.entries.get(row.entryId)?.racerId === racerId)
        .map((row) => ({ moto: requireRow(day, 'motos', result.motoId), row })),
    )
    .sort((a, b) => a.moto.order - b.moto.order);
}

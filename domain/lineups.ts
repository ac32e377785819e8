/** Who is on which gate, and in what order the gates drop. */

import { where } from './collections';
import type { RaceDay } from './raceDay';
import type { Entry, GatePick, Moto } from './records';

/** Made of its two ends, so it survives reordering and a device can name a pick that it adds. */
export function pickId(motoId: string, entryId: string): string {
  return `${motoId}.${entryId}`;
}

export function pickEnds(id: string): { motoId: string; entryId: string } {
  const [motoId = '', entryId = ''] = id.split('.');
  return { motoId, entryId };
}

export function newPick(motoId: string, entryId: string, position: number): GatePick {
  return { id: pickId(motoId, entryId), motoId, entryId, position, presence: 'unknown' };
}

export function hasStarted(moto: Moto): boolean {
  return moto.status === 'racing' || moto.status === 'finished';
}

export function byPosition(a: GatePick, b: GatePick): number {
  return a.position - b.position;
}

export function raceOrder({ motos }: Pick<RaceDay, 'motos'>): Moto[] {
  return where(motos, (moto) => !moto.withdrawn).sort(
    (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1),
  );
}

export function entriesOf({ entries }: Pick<RaceDay, 'entries'>, racerId: string): Entry[] {
  return where(entries, (entry) => entry.racerId === racerId && !entry.withdrawn);
}

type Gates = Pick<RaceDay, 'picks' | 'entries'>;

/** Sorts one moto's `picks` by position, and leaves out withdrawn riders. */
export function buildLineup(day: Gates, picks: readonly GatePick[]): GatePick[] {
  return picks.filter((pick) => !day.entries.get(pick.entryId)?.withdrawn).sort(byPosition);
}

/** One moto's picks in order, without withdrawn riders. */
export function lineup(day: Gates, motoId: string): GatePick[] {
  return buildLineup(
    day,
    where(day.picks, (pick) => pick.motoId === motoId),
  );
}

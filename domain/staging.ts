/** The race order as gate drops, and what a stager needs to know of the riders on one. */

import { groupBy, where } from './collections';
import { className, heatLabel } from './labels';
import { buildLineup, hasStarted, pickId, raceOrder } from './lineups';
import { requireRow, type RaceDay } from './raceDay';
import type { Entry, GatePick, Moto, Racer } from './records';
import { remembered } from './remembered';
import { foldForSearch, NO_MATCH, rankRacer, searchTerms } from './search';

/** One drop of the gate. Motos with the same `order` share it. */
export interface Gate {
  order: number;
  /** The first of `motos`, which stands for the gate in addresses. */
  lead: Moto;
  motos: Moto[];
}

export interface GateRider {
  pick: GatePick;
  /** Their turn to pick, from 1, with no gaps where others have left. */
  turn: number;
  entry: Entry;
  racer: Racer;
}

/** The same table always gives the same gates, so gates can be compared by identity. */
export const gatesOf = remembered((table: RaceDay['motos']): Gate[] =>
  [...groupBy(raceOrder({ motos: table }), (moto) => moto.order)].flatMap(([order, motos]) =>
    motos[0] ? { order, lead: motos[0], motos } : [],
  ),
);

export function gateWith(
  gates: readonly Gate[],
  motoId: string | null | undefined,
): Gate | undefined {
  return gates.find((gate) => gate.motos.some((moto) => moto.id === motoId));
}

/** The gates still to drop after the current one, soonest first. */
export function gatesAfter(gates: readonly Gate[], current: Gate | undefined): Gate[] {
  return gates.filter((gate) => gate.order > (current?.order ?? 0) && !hasStarted(gate.lead));
}

/** "250 A + 450 A" */
export function gateClasses(day: RaceDay, gate: Gate): string {
  return gate.motos.map((moto) => className(day, moto.classId)).join(' + ');
}

/** "Moto 1" */
export function gateHeats(gate: Gate): string {
  return [...new Set(gate.motos.map(heatLabel))].join(' + ');
}

const indexPicksByMoto = remembered((picks: RaceDay['picks']) =>
  groupBy(picks.values(), (pick) => pick.motoId),
);

/** `lineup` from an index. Not for use inside `applySteps`, whose tables change between steps. */
function getIndexedLineup(day: RaceDay, motoId: string): GatePick[] {
  return buildLineup(day, indexPicksByMoto(day.picks).get(motoId) ?? []);
}

export function ridersIn(day: RaceDay, motos: readonly Moto[]): GateRider[] {
  return motos.flatMap((moto) =>
    getIndexedLineup(day, moto.id).map((pick, index) => {
      const entry = requireRow(day, 'entries', pick.entryId);
      return { pick, turn: index + 1, entry, racer: requireRow(day, 'racers', entry.racerId) };
    }),
  );
}

/** The ids of the racers who run the same plate as another of these riders. */
export function sharingPlates(riders: readonly { racer: Racer }[]): Set<string> {
  const byPlate = groupBy(new Set(riders.map(({ racer }) => racer)), (racer) =>
    racer.number.toUpperCase(),
  );
  return new Set(
    [...byPlate.values()].flatMap((racers) =>
      racers.length > 1 ? racers.map(({ id }) => id) : [],
    ),
  );
}

/** The motos that an entry is in, in race order, each with its turn to pick. */
export function listEntryMotos(day: RaceDay, entryId: string): { moto: Moto; pick: number }[] {
  return gatesOf(day.motos)
    .flatMap((gate) => gate.motos)
    .filter((moto) => day.picks.has(pickId(moto.id, entryId)))
    .map((moto) => ({
      moto,
      pick: getIndexedLineup(day, moto.id).findIndex((pick) => pick.entryId === entryId) + 1,
    }));
}

export interface FoundGate {
  gate: Gate;
  /** The riders on it who were searched for. */
  racers: Racer[];
}

/** Answers "which moto is 23 in?": the gates of the best-matching riders, else of matching classes. */
export function searchGates(day: RaceDay, gates: readonly Gate[], query: string): FoundGate[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return gates.map((gate) => ({ gate, racers: [] }));

  const byRank = groupBy(day.racers.values(), (racer) => rankRacer(racer, terms));
  byRank.delete(NO_MATCH);
  const sought = new Set(byRank.get(Math.min(...byRank.keys()))?.map(({ id }) => id));
  const entries = new Set(
    where(day.entries, (entry) => sought.has(entry.racerId) && !entry.withdrawn).map(
      ({ id }) => id,
    ),
  );
  const picks = groupBy(
    where(day.picks, (pick) => entries.has(pick.entryId)),
    (pick) => pick.motoId,
  );

  return gates.flatMap((gate) => {
    const racers = gate.motos
      .flatMap((moto) => picks.get(moto.id) ?? [])
      .map((pick) => requireRow(day, 'racers', requireRow(day, 'entries', pick.entryId).racerId));
    const isNamed =
      !byRank.has(0) && ` ${foldForSearch(gateClasses(day, gate))}`.includes(` ${terms.join(' ')}`);
    return racers.length > 0 || isNamed ? { gate, racers: [...new Set(racers)] } : [];
  });
}

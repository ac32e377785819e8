/** Moves the day through the race order, and carries an accepted result into the next moto. */

import type { SubmittedResult } from '../../domain/desktop/api';
import { heatLabel } from '../../domain/labels';
import { hasStarted } from '../../domain/lineups';
import type { MotoStatus } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { inFinishingOrder } from '../../domain/results';
import { foldForSearch } from '../../domain/search';
import { FILES } from '../folder/layout';
import type { KeptMoto, Ledger } from '../ledger/ledger';
import { programOf, racesOf, runningOrder } from '../ledger/program';
import { previousMotos } from './motos';

export function currentRace(ledger: Ledger): number | undefined {
  return ledger.motos.find((moto) => moto.id === ledger.currentMotoId)?.order;
}

/** Nothing after the last race. */
export function nextRace(ledger: Ledger): number | undefined {
  const current = currentRace(ledger) ?? 0;
  return runningOrder(ledger).find((moto) => moto.order > current && !hasStarted(moto))?.order;
}

/** Statuses follow from the race that is called, so calling the right one undoes a wrong call. */
function standAt(ledger: Ledger, race: number): void {
  const running = runningOrder(ledger);
  const staging = running.find((moto) => moto.order > race && !moto.accepted)?.order;
  const statusOf = ({ order, accepted }: KeptMoto): MotoStatus => {
    if (order === race) return 'onGate';
    if (order < race || accepted) return 'finished';
    return order === staging ? 'staging' : 'scheduled';
  };
  for (const moto of running) moto.status = statusOf(moto);
  ledger.currentMotoId = running.find((moto) => moto.order === race)?.id ?? null;
}

export function callRace(ledger: Ledger, race: number): void {
  if (!racesOf(ledger).has(race)) throw new Refusal('not_found', `There is no race ${race}.`);
  standAt(ledger, race);
}

/** After the last race this ends the day. */
export function callNextRace(ledger: Ledger): void {
  standAt(ledger, nextRace(ledger) ?? Infinity);
}

export function dropGate(ledger: Ledger): void {
  const gate = racesOf(ledger).get(currentRace(ledger) ?? 0);
  if (!gate) throw new Refusal('conflict', 'No race is on the gate.');
  for (const moto of gate) moto.status = 'racing';
}

const FILE_NAME_LETTERS = 60;

function resultFile(ledger: Ledger, moto: KeptMoto): string {
  const title = `${programOf(ledger).className(moto.classId)} ${heatLabel(moto)}`;
  const words =
    foldForSearch(title)
      .slice(0, FILE_NAME_LETTERS)
      .match(/[\p{L}\d]+/gu) ?? [];
  const name = `${FILES.results}/${['race', String(moto.order).padStart(2, '0'), ...words].join('-')}`;
  const taken = ledger.motos.some(({ accepted }) => accepted?.file === `${name}.csv`);
  return taken ? `${name}-${moto.id}.csv` : `${name}.csv`;
}

export function takeResult(ledger: Ledger, result: SubmittedResult): void {
  const raced = ledger.motos.find((moto) => moto.id === result.motoId);
  if (!raced) return;
  raced.accepted = { file: raced.accepted?.file ?? resultFile(ledger, raced), result };
  raced.status = 'finished';

  const [next] = [...previousMotos(ledger)].find(([, before]) => before === raced) ?? [];
  if (!next || hasStarted(next) || next.orderedBy === 'operator') return;
  const finishers = inFinishingOrder(result.rows).map((row) => row.entryId);
  next.replaced.push({ orderedBy: next.orderedBy, picks: next.picks });
  next.picks = [...new Set([...finishers.filter((id) => next.picks.includes(id)), ...next.picks])];
  next.orderedBy = 'result';
}

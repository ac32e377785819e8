/** What the desktop does as the day runs: call motos, report crossings and rule on results. */

import { where } from '../collections';
import { LIMITS } from '../limits';
import { applyChanges, requireRow, type Changes, type RaceDay } from '../raceDay';
import type { ManualResult, Sighting } from '../records';
import { Refusal } from '../refusal';
import { cappedAt } from '../stamps';
import { transponderKey } from '../transponder';
import { staleVerdicts } from '../verdicts';
import type { CurrentMotoRequest, Decision, SeenTransponder } from './api';
import { requireDistinct, requirePublished, type IdOf } from './merge';

export function callMoto(day: RaceDay, request: CurrentMotoRequest, idOf: IdOf): Changes {
  requireDistinct(
    request.statuses.map(({ motoId }) => motoId),
    'statuses',
  );
  const currentMotoId = request.motoId && requirePublished(day, idOf, 'motos', request.motoId);
  return {
    event: currentMotoId === day.event.currentMotoId ? undefined : { ...day.event, currentMotoId },
    motos: request.statuses.flatMap(({ motoId, status }) => {
      const moto = requireRow(day, 'motos', requirePublished(day, idOf, 'motos', motoId));
      return moto.status === status ? [] : { ...moto, status };
    }),
  };
}

/** Keeps the latest sighting of each transponder, and settles the checks that waited for one. */
export function recordSightings(day: RaceDay, seen: SeenTransponder[], now: Date): Changes {
  const latest = new Map<string, Sighting>();
  for (const { transponderId, ...crossing } of seen) {
    const id = transponderKey(transponderId);
    const seenAt = cappedAt(crossing.seenAt, now);
    const known = latest.get(id) ?? day.sightings.get(id);
    if (!known || known.seenAt < seenAt) latest.set(id, { id, transponderId, seenAt });
  }
  const sightings = [...latest.values()];
  const sighted = applyChanges(day, { sightings });
  if (sighted.sightings.size > LIMITS.sightingsPerEvent) {
    throw new Refusal(
      'too_large',
      `An event can have at most ${LIMITS.sightingsPerEvent} transponders.`,
    );
  }
  return { sightings, ...staleVerdicts(sighted) };
}

/** Repeating a decision changes nothing, so a desktop that missed the reply can send it again. */
export function decideResult(day: RaceDay, resultId: string, decision: Decision): Changes {
  const result = requireRow(day, 'results', resultId);
  const decided = result.status === 'superseded' ? 'accepted' : result.status;
  if (decided === decision.status) return {};
  if (decided !== 'submitted') throw new Refusal('conflict', `That result was already ${decided}.`);

  const replaced = where(
    day.results,
    (other) =>
      decision.status === 'accepted' &&
      other.motoId === result.motoId &&
      other.status === 'accepted',
  ).map((other): ManualResult => ({ ...other, status: 'superseded' }));
  return { results: [...replaced, { ...result, ...decision }] };
}

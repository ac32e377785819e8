/** Stores the desktop's calls during the day: the current moto, sightings and rulings on results. */

import type { CurrentMotoRequest, Decision, SeenTransponder } from '../../domain/desktop/api';
import { callMoto, decideResult, recordSightings } from '../../domain/desktop/raceControl';
import { transponderKey } from '../../domain/transponder';
import { also, IN_EVENT, selectRows } from '../database/selects';
import { loadDay, saveDay, type DesktopEvent } from './desktopEvent';

const MOTOS = selectRows({ motos: IN_EVENT });

const CHECKED_WITH = `${IN_EVENT} and ${also('t.transponder_read in (select unnest($2::text[]))')}`;
const SIGHTED_ROWS = selectRows({
  sightings: IN_EVENT,
  racers: CHECKED_WITH,
  entries: `t.racer_id = any (array(select id from racers t where ${CHECKED_WITH}))`,
});

const RIVAL_RESULTS = selectRows({
  results: `${IN_EVENT} and t.moto_id = (select moto_id from results where id = $2 and event_id = $1)`,
});

export async function storeCurrentMoto(entered: DesktopEvent, request: CurrentMotoRequest) {
  const day = await loadDay(entered, MOTOS);
  return saveDay(entered, day, callMoto(day, request, entered.idOf));
}

export async function storeSightings(entered: DesktopEvent, seen: SeenTransponder[], now: Date) {
  const keys = seen.map(({ transponderId }) => transponderKey(transponderId));
  const day = await loadDay(entered, SIGHTED_ROWS, [keys]);
  return saveDay(entered, day, recordSightings(day, seen, now));
}

export async function storeDecision(entered: DesktopEvent, resultId: string, decision: Decision) {
  const day = await loadDay(entered, RIVAL_RESULTS, [resultId]);
  return saveDay(entered, day, decideResult(day, resultId, decision));
}

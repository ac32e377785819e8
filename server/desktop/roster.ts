/** An event's current rows in the desktop's own ids: all of them, or those changed since a cursor. */

import { groupBy } from '../../domain/collections';
import type { Roster } from '../../domain/desktop/api';
import { entryCode } from '../../domain/entryCodes';
import type { RaceDay } from '../../domain/raceDay';
import { one } from '../database/database';
import { IN_EVENT, selectRows } from '../database/selects';
import { cursorOf, revisionHeld } from '../events/glance';
import { loadDay, ownIds, type DesktopEvent } from './desktopEvent';

const ALL_ROWS = selectRows(
  {
    classes: IN_EVENT,
    racers: IN_EVENT,
    entries: IN_EVENT,
    motos: `${IN_EVENT} order by t."order"`,
    picks: `${IN_EVENT} order by t.position`,
  },
  { stamps: false },
);

const IS_CHANGED = `${IN_EVENT} and t.revision > $2`;
const CHANGED_RACER_IDS = `array(
  select id from racers t where ${IS_CHANGED}
  union select id from member_cards t where ${IS_CHANGED})`;
// A moto is returned with all of its picks. A pick's id is "<motoId>.<entryId>".
const CHANGED_MOTO_IDS = `array(
  select id from motos t where ${IS_CHANGED}
  union select moto_id from picks t where ${IS_CHANGED}
  union select split_part(id, '.', 1) from dropped_picks t where ${IS_CHANGED})`;

const CHANGED_ROWS = selectRows(
  {
    classes: IS_CHANGED,
    racers: `t.id = any (${CHANGED_RACER_IDS})`,
    entries: IS_CHANGED,
    motos: `t.id = any (${CHANGED_MOTO_IDS}) order by t."order"`,
    picks: `t.moto_id = any (${CHANGED_MOTO_IDS}) order by t.position`,
  },
  { stamps: false },
);

/** Includes foreign keys, because a changed row can refer to an unchanged one. */
function listReferencedIds({ event, classes, racers, entries, motos, picks }: RaceDay): string[] {
  return [
    ...(event.currentMotoId ? [event.currentMotoId] : []),
    ...classes.keys(),
    ...racers.keys(),
    ...[...entries.values()].flatMap((entry) => [entry.id, entry.racerId, entry.classId]),
    ...[...motos.values()].flatMap((moto) => [moto.id, moto.classId]),
    ...[...picks.values()].map((pick) => pick.entryId),
  ];
}

async function getCursorState({ tx, event }: DesktopEvent) {
  const state = await one(
    tx.query<{ revision: number; lineage: string }>(
      'select revision, lineage() || edition as lineage from events where id = $1',
      [event.id],
    ),
  );
  return { ...state, role: 'desktop' as const };
}

export async function readRoster(entered: DesktopEvent, cursor?: string): Promise<Roster> {
  const state = await getCursorState(entered);
  const sinceRevision = revisionHeld(cursor, state);
  const whole = sinceRevision === undefined;
  const day = whole
    ? await loadDay(entered, ALL_ROWS)
    : await loadDay(entered, CHANGED_ROWS, [sinceRevision]);
  const toDesktopId = await ownIds(entered, listReferencedIds(day));
  const picksByMoto = groupBy(day.picks.values(), (pick) => pick.motoId);
  return {
    revision: state.revision,
    cursor: cursorOf(state),
    whole,
    currentMotoId: day.event.currentMotoId && toDesktopId(day.event.currentMotoId),
    classes: [...day.classes.values()].map((raceClass) => ({
      ...raceClass,
      id: toDesktopId(raceClass.id),
    })),
    racers: [...day.racers.values()].map((racer) => ({ ...racer, id: toDesktopId(racer.id) })),
    entries: [...day.entries.values()].map((entry) => ({
      ...entry,
      id: toDesktopId(entry.id),
      racerId: toDesktopId(entry.racerId),
      classId: toDesktopId(entry.classId),
      code: entryCode(entry.id),
    })),
    motos: [...day.motos.values()].map((moto) => ({
      ...moto,
      id: toDesktopId(moto.id),
      classId: toDesktopId(moto.classId),
      picks: (picksByMoto.get(moto.id) ?? []).map(({ entryId, presence }) => ({
        entryId: toDesktopId(entryId),
        presence,
      })),
    })),
  };
}

/** What the phones have done, told to the desktop in its own ids. */

import type { LoggedChange } from '../../domain/api';
import { groupBy } from '../../domain/collections';
import type { Roster, SubmittedResult, UnappliedChange } from '../../domain/desktop/api';
import { entryCode } from '../../domain/entryCodes';
import { LIMITS } from '../../domain/limits';
import { pickEnds } from '../../domain/lineups';
import { IN_EVENT, selectRows } from '../database/selects';
import { CHANGE_COLUMNS } from '../events/activity';
import { currentRevision, loadDay, ownIds, type DesktopEvent } from './desktopEvent';

/** The oldest first, up to one call's worth. Marking them applied brings the next. */
export async function unappliedChanges(entered: DesktopEvent): Promise<UnappliedChange[]> {
  const logged = await entered.tx.query<LoggedChange & { superseded: boolean }>(
    `select ${CHANGE_COLUMNS}, coalesce(
       (select stamps from racers where id = entity_id), (select stamps from entries where id = entity_id)
     ) -> field ->> 'by' is not distinct from 'desktop' as superseded
     from change_log log where event_id = $1 and not applied_by_desktop
     order by sequence limit ${LIMITS.changesPerCall}`,
    [entered.event.id],
  );
  const changes = logged.map((change) => {
    const pick = change.entity === 'pick' ? pickEnds(change.entityId) : undefined;
    return { ...change, entityId: pick?.entryId ?? change.entityId, motoId: pick?.motoId ?? null };
  });
  const own = await ownIds(
    entered,
    changes.flatMap(({ entityId, motoId, field, oldValue, newValue }) => [
      entityId,
      ...(motoId ? [motoId] : []),
      ...(field === 'classId' ? [oldValue, newValue] : []),
    ]),
  );
  return changes.map((change) => ({
    ...change,
    entityId: own(change.entityId),
    motoId: change.motoId && own(change.motoId),
    ...(change.field === 'classId' && {
      oldValue: own(change.oldValue),
      newValue: own(change.newValue),
    }),
  }));
}

export async function markApplied({ tx, event }: DesktopEvent, ids: string[]): Promise<void> {
  await tx.query(
    `update change_log set applied_by_desktop = true
     where event_id = $1 and not applied_by_desktop and id = any ($2)`,
    [event.id, ids],
  );
}

const WAITING_RESULTS = selectRows({
  results: `${IN_EVENT} and t.status = 'submitted' order by t.revision`,
});

export async function submittedResults(entered: DesktopEvent): Promise<SubmittedResult[]> {
  const results = [...(await loadDay(entered, WAITING_RESULTS)).results.values()];
  const [own, scorers] = await Promise.all([
    ownIds(
      entered,
      results.flatMap(({ motoId, rows }) => [motoId, ...rows.map((row) => row.entryId)]),
    ),
    entered.tx.query<{ name: string | null }>(
      'select display_name_of(unnest($1::uuid[])) as name',
      [results.map((result) => result.scorerId)],
    ),
  ]);
  return results.map((result, index) => ({
    ...result,
    motoId: own(result.motoId),
    rows: result.rows.map((row) => ({ ...row, entryId: own(row.entryId) })),
    scorerName: scorers[index]?.name ?? null,
  }));
}

const ROSTER_ROWS = selectRows(
  {
    classes: IN_EVENT,
    racers: IN_EVENT,
    entries: IN_EVENT,
    motos: `${IN_EVENT} order by t."order"`,
    picks: `${IN_EVENT} order by t.position`,
  },
  { stamps: false },
);

export async function readRoster(entered: DesktopEvent): Promise<Roster> {
  const day = await loadDay(entered, ROSTER_ROWS);
  const own = await ownIds(
    entered,
    [day.classes, day.racers, day.entries, day.motos].flatMap((table) => [...table.keys()]),
  );
  const picks = groupBy(day.picks.values(), (pick) => pick.motoId);
  return {
    ...(await currentRevision(entered)),
    currentMotoId: day.event.currentMotoId && own(day.event.currentMotoId),
    classes: [...day.classes.values()].map((raceClass) => ({
      ...raceClass,
      id: own(raceClass.id),
    })),
    racers: [...day.racers.values()].map((racer) => ({ ...racer, id: own(racer.id) })),
    entries: [...day.entries.values()].map((entry) => ({
      ...entry,
      id: own(entry.id),
      racerId: own(entry.racerId),
      classId: own(entry.classId),
      code: entryCode(entry.id),
    })),
    motos: [...day.motos.values()].map((moto) => ({
      ...moto,
      id: own(moto.id),
      classId: own(moto.classId),
      picks: (picks.get(moto.id) ?? []).map(({ entryId, presence }) => ({
        entryId: own(entryId),
        presence,
      })),
    })),
  };
}

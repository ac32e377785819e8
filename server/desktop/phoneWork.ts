/** What the phones have done, told to the desktop in its own ids. */

import type { LoggedChange } from '../../domain/api';
import type { SubmittedResult, UnappliedChange } from '../../domain/desktop/api';
import { LIMITS } from '../../domain/limits';
import { pickEnds } from '../../domain/lineups';
import { IN_EVENT, selectRows } from '../database/selects';
import { CHANGE_COLUMNS } from '../events/activity';
import { loadDay, ownIds, type DesktopEvent } from './desktopEvent';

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

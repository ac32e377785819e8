/** A publish merges into the event. It never replaces it, and leaves alone what it doesn't name. */

import { alters, keysOf, where } from '../collections';
import { LIMITS } from '../limits';
import { applySteps, TABLE_NAMES, type Changes, type RaceDay } from '../raceDay';
import { Refusal } from '../refusal';
import { cappedAt } from '../stamps';
import { staleVerdicts } from '../verdicts';
import type { Publish } from './api';
import { requireDistinct, type DesktopCopy, type IdOf, type Merge } from './merge';
import { mergeClasses, mergeMotos, mergePicks } from './mergeProgram';
import { mergeEntries, mergeRacers } from './mergeRiders';

interface PublishContext {
  idOf: IdOf;
  publishId: string;
  copies: ReadonlyMap<string, DesktopCopy>;
  now: Date;
}

const MOST_ROWS = {
  classes: LIMITS.classesPerEvent,
  racers: LIMITS.racersPerEvent,
  entries: LIMITS.entriesPerEvent,
  motos: LIMITS.motosPerEvent,
  picks: LIMITS.picksPerEvent,
};

function requireRoom(table: keyof typeof MOST_ROWS, rows: number): void {
  if (rows > MOST_ROWS[table]) {
    throw new Refusal('too_large', `An event can have at most ${MOST_ROWS[table]} ${table}.`);
  }
}

function changesBetween(before: RaceDay, after: RaceDay): Changes {
  const rows = TABLE_NAMES.map((name) => [
    name,
    where<{ id: string }>(after[name], (row) => row !== before[name].get(row.id)),
  ]);
  return {
    ...(Object.fromEntries(rows) as Changes),
    event: alters(before.event, after.event) ? after.event : undefined,
    droppedPicks: [...before.picks.keys()].filter((id) => !after.picks.has(id)),
  };
}

/** The rows to save, and the desktop copies that changed. */
export function mergePublish(
  day: RaceDay,
  publish: Publish,
  { idOf, publishId, copies, now }: PublishContext,
): { changes: Changes; copies: DesktopCopy[] } {
  // The schema bounds each moto's picks, but not their sum, and merging a million takes seconds.
  requireRoom(
    'picks',
    publish.motos.reduce((sum, moto) => sum + (moto.picks?.length ?? 0), 0),
  );
  for (const table of ['classes', 'racers', 'entries', 'motos'] as const) {
    requireDistinct(
      publish[table].map((row) => row.id),
      table,
    );
  }

  const remembered = new Map<string, DesktopCopy>();
  const publishedAt = publish.at ? cappedAt(publish.at, now) : now.toISOString();
  const merge: Merge = {
    idOf,
    publishId,
    stampAt: (editedAt) => ({
      at: editedAt ? cappedAt(editedAt, now) : publishedAt,
      by: 'desktop',
    }),
    lastPublished: (id) => copies.get(id)?.values ?? {},
    remember: (copy) => remembered.set(copy.id, copy),
  };

  const { name, date, track } = publish;
  const merged = applySteps(day, [
    () => ({ event: { ...day.event, name, date, track } }),
    ...[mergeClasses, mergeRacers, mergeEntries, mergeMotos, mergePicks].map(
      (step) => (soFar: RaceDay) => step(soFar, publish, merge),
    ),
    staleVerdicts,
  ]);

  for (const table of keysOf(MOST_ROWS)) requireRoom(table, merged[table].size);
  return { changes: changesBetween(day, merged), copies: [...remembered.values()] };
}

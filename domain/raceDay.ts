/** An event held in memory, and the row changes that move it forward. */

import { keysOf } from './collections';
import {
  RECORDS,
  type Entry,
  type GatePick,
  type LostEdit,
  type ManualResult,
  type Moto,
  type RaceClass,
  type RaceEvent,
  type Racer,
  type Sighting,
} from './records';
import { Refusal } from './refusal';

export interface RowOf {
  classes: RaceClass;
  racers: Racer;
  entries: Entry;
  motos: Moto;
  picks: GatePick;
  sightings: Sighting;
  results: ManualResult;
  lostEdits: LostEdit;
}

export type TableName = keyof RowOf;
export const TABLE_NAMES: TableName[] = keysOf(RECORDS);

type Tables = { readonly [Name in TableName]: ReadonlyMap<string, RowOf[Name]> };
export type Rows = { [Name in TableName]?: RowOf[Name][] };

/** A device holds all of the event. The server loads only the rows that one write needs. */
export interface RaceDay extends Tables {
  readonly event: RaceEvent;
}

/** Whole rows to add or replace. Picks are the only rows ever deleted, and go before the rest. */
export interface Changes extends Rows {
  event?: RaceEvent;
  droppedPicks?: string[];
}

export function emptyDay(event: RaceEvent): RaceDay {
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()]));
  return { ...(tables as unknown as Tables), event };
}

/** Applies each step to the outcome of the last. Untouched tables and rows keep their identity. */
export function applySteps(start: RaceDay, steps: ((day: RaceDay) => Changes)[]): RaceDay {
  const day = { ...start };
  function writable(name: TableName) {
    if (day[name] === start[name])
      Object.assign(day, { [name]: new Map<string, unknown>(start[name]) });
    return day[name] as Map<string, unknown>;
  }
  for (const step of steps) {
    const changes = step(day);
    day.event = changes.event ?? day.event;
    for (const id of changes.droppedPicks ?? []) writable('picks').delete(id);
    for (const name of TABLE_NAMES) {
      for (const row of changes[name] ?? []) writable(name).set(row.id, row);
    }
  }
  return day;
}

export function applyChanges(day: RaceDay, changes: Changes): RaceDay {
  return applySteps(day, [() => changes]);
}

export function changedIds(changes: Changes): string[] {
  const ids = TABLE_NAMES.flatMap((name) => changes[name]?.map((row) => row.id) ?? []);
  return [...ids, ...(changes.droppedPicks ?? [])];
}

const NOUNS: Record<TableName, string> = {
  classes: 'class',
  racers: 'racer',
  entries: 'entry',
  motos: 'moto',
  picks: 'gate pick',
  sightings: 'sighting',
  results: 'result',
  lostEdits: 'notice',
};

export function notFound(table: TableName): Refusal {
  return new Refusal('not_found', `That ${NOUNS[table]} is not in this event.`);
}

export function requireRow<Name extends TableName>(
  day: Tables,
  table: Name,
  id: string,
): RowOf[Name] {
  const row = day[table].get(id);
  if (!row) throw notFound(table);
  return row;
}

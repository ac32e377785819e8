/**
 * An event kept on the device. It is split by row id into shards, so that no value nears Android's
 * size limit and one changed row rewrites little.
 */

import { z } from 'zod';
import { keysOf } from '../../domain/collections';
import {
  applySteps,
  changedIds,
  emptyDay,
  TABLE_NAMES,
  type Changes,
  type RaceDay,
  type TableName,
} from '../../domain/raceDay';
import { raceEvent, RECORDS, role, type Role } from '../../domain/records';
import type { Shelf } from './shelf';

/** The event as the server last told it. */
export interface Snapshot {
  day: RaceDay;
  role: Role;
  cursor: string;
  revision: number;
}

const SHARDS = Array.from({ length: 32 }, (_, shard) => shard);

const headShape = z.object({
  event: raceEvent,
  role,
  cursor: z.string(),
  revision: z.int(),
  /** The cursor that each shard must carry, so that parts of two saves are never taken for one. */
  shardCursors: z.array(z.string()).length(SHARDS.length),
});

type Row = { id: string } & Record<string, unknown>;

/** Field names stand once a table, which about halves the size. */
type Shard = Partial<Record<TableName, { fields: string[]; rows: unknown[][] }>>;

type StoredShard = { cursor: string; tables: Shard };

function shardOf(id: string): number {
  return id.charCodeAt(id.length - 1) % SHARDS.length;
}

function pack(day: RaceDay, wanted: number[]): Map<number, Shard> {
  const shards = new Map(wanted.map((shard): [number, Shard] => [shard, {}]));
  for (const name of TABLE_NAMES) {
    const fields: string[] = keysOf(RECORDS[name].shape);
    (day[name] as ReadonlyMap<string, Row>).forEach((row, id) => {
      const shard = shards.get(shardOf(id));
      if (shard)
        (shard[name] ??= { fields, rows: [] }).rows.push(fields.map((field) => row[field]));
    });
  }
  return shards;
}

function unpack(shard: Shard): Changes {
  const tables = Object.entries(shard).map(([name, { fields, rows }]) => [
    name,
    rows.map((values) => {
      const row: Record<string, unknown> = {};
      fields.forEach((field, index) => (row[field] = values[index]));
      return row;
    }),
  ]);
  return Object.fromEntries(tables) as Changes;
}

export async function cachedEventIds(shelf: Shelf): Promise<string[]> {
  return (await shelf.names()).flatMap((name) => /^(.+)\/head$/.exec(name)?.[1] ?? []);
}

export function dayCache(shelf: Shelf, eventId: string) {
  const headName = `${eventId}/head`;
  const shardName = (shard: number) => `${eventId}/${shard}`;
  const wipe = () => shelf.clear(`${eventId}/`);

  /** Nothing unless every part is there and belongs. The event is then downloaded again. */
  async function load(): Promise<Snapshot | undefined> {
    const stored = await shelf.read([headName, ...SHARDS.map(shardName)]);
    const head = headShape.safeParse(stored.get(headName)).data;
    if (!head) return undefined;
    const { event, shardCursors, ...place } = head;
    const steps = shardCursors.flatMap((cursor, shard) => {
      const found = stored.get(shardName(shard)) as StoredShard | undefined;
      return found?.cursor === cursor ? () => unpack(found.tables) : [];
    });
    if (steps.length < SHARDS.length) return undefined;
    return { ...place, day: applySteps(emptyDay(event), steps) };
  }

  /** `step` says which changes led to this snapshot from an earlier cursor. */
  async function save({ day, ...place }: Snapshot, step?: { from: string; changes: Changes }) {
    const { cursor } = place;
    // Another browser tab may have moved the stored copy on, or a full store given it up.
    const stored = step && headShape.safeParse((await shelf.read([headName])).get(headName)).data;
    if (stored?.cursor === cursor) return;
    const shards = pack(
      day,
      step && step.from === stored?.cursor ? changedIds(step.changes).map(shardOf) : SHARDS,
    );
    const shardCursors = SHARDS.map((shard) =>
      shards.has(shard) ? cursor : stored?.shardCursors[shard],
    );
    try {
      await shelf.write({
        ...Object.fromEntries(
          [...shards].map(([shard, tables]) => [shardName(shard), { cursor, tables }]),
        ),
        [headName]: { ...place, event: day.event, shardCursors },
      });
    } catch (error) {
      await wipe();
      throw error;
    }
  }

  return { load, save, wipe };
}

/** Publishes the lists of an event folder, with two drawn motos for each class. */

import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { formatISO } from 'date-fns/formatISO';
import { groupBy } from '../domain/collections';
import type { PublishRequest } from '../domain/desktop/api';
import { LIMITS } from '../domain/limits';
import { desktopApi, type DesktopLink } from './desktopApi';
import { readList, type ListedEntry } from './readList';

type EventDetails = Pick<PublishRequest, 'name' | 'date' | 'track'>;

const idOf = (...parts: string[]) => hash('sha256', parts.join('\n').toLowerCase()).slice(0, 16);
const racerIdOf = (row: ListedEntry) => idOf(row.firstName, row.lastName, row.number);

async function settleEvent(folder: string, given: Partial<EventDetails>) {
  const file = join(folder, 'event.json');
  const event: EventDetails & { id: string } = {
    id: randomUUID(),
    name: basename(resolve(folder)),
    date: formatISO(new Date(), { representation: 'date' }),
    track: '',
    ...(existsSync(file) && JSON.parse(await readFile(file, 'utf8'))),
    ...given,
  };
  await writeFile(file, JSON.stringify(event, null, 2));
  return event;
}

/** The draw is seeded by the event's id, so it comes out the same on every publish. */
function drawMotos(eventId: string, entries: { id: string; classId: string }[]) {
  const gates = [...groupBy(entries, (entry) => entry.classId)].flatMap(([classId, entered]) => {
    const drawn = entered
      .map(({ id }) => id)
      .sort((a, b) => idOf(eventId, a).localeCompare(idOf(eventId, b)));
    const divisions = Math.ceil(drawn.length / LIMITS.gateCapacity);
    return Array.from({ length: divisions }, (_, division) => ({
      classId,
      division: divisions > 1 ? String(division + 1) : '',
      picks: drawn.filter((_id, index) => index % divisions === division),
    }));
  });
  return ['Moto 1', 'Moto 2']
    .flatMap((label) =>
      gates.map((gate) => ({ ...gate, label, id: idOf(gate.classId, gate.division, label) })),
    )
    .map((moto, index) => ({ ...moto, order: index + 1 }));
}

export async function publishFolder(
  link: DesktopLink,
  folder: string,
  given: Partial<EventDetails>,
) {
  const files = (await readdir(join(folder, 'entries')))
    .filter((name) => /\.csv$/i.test(name))
    .sort();
  const rows = (
    await Promise.all(files.map((name) => readList(join(folder, 'entries', name))))
  ).flat();
  const { id, ...details } = await settleEvent(folder, given);

  const distinct = <Row extends { id: string }>(toRow: (row: ListedEntry) => Row) => [
    ...new Map(rows.map(toRow).map((row) => [row.id, row])).values(),
  ];
  const entries = distinct((row) => ({
    id: idOf(racerIdOf(row), row.className),
    racerId: racerIdOf(row),
    classId: idOf(row.className),
  }));

  const api = desktopApi(link, id);
  const { eventId, joinCode } = await api.publish({
    ...details,
    classes: distinct((row) => ({
      id: idOf(row.className),
      name: row.className,
      gateCapacity: LIMITS.gateCapacity,
    })),
    racers: distinct((row) => ({ ...row, id: racerIdOf(row) })),
    entries,
    motos: drawMotos(id, entries),
  });
  const { promoterCode } = await api.issuePromoterCode();
  return { api, codes: { eventId, joinCode, promoterCode } };
}

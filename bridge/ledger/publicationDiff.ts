/** A publish merges on the server, so after the first one only the changed rows are sent. */

import type { PublishRequest } from '../../domain/desktop/api';

/** The serialized rows of a publication, by id. */
export type PublicationSnapshot = ReadonlyMap<string, string>;

interface PublicationDiff {
  request: PublishRequest;
  /** The baseline for the next diff, valid once the server has accepted `request`. */
  snapshot: PublicationSnapshot;
}

/** Returns undefined when `publication` equals `previous`. Without `previous`, every row differs. */
export function diffPublication(
  publication: PublishRequest,
  previous: PublicationSnapshot | undefined,
): PublicationDiff | undefined {
  const snapshot = new Map<string, string>();
  function selectChangedRows<Row extends { id: string }>(rows: Row[] = []): Row[] {
    // A moto's status is excluded because PUT /current-moto sends it.
    for (const row of rows) snapshot.set(row.id, JSON.stringify({ ...row, status: undefined }));
    return rows.filter(({ id }) => snapshot.get(id) !== previous?.get(id));
  }
  const { name, date, track } = publication;
  const event = selectChangedRows([{ id: 'event', name, date, track }]);
  const classes = selectChangedRows(publication.classes);
  const racers = selectChangedRows(publication.racers);
  const entries = selectChangedRows(publication.entries);
  const motos = selectChangedRows(publication.motos);

  if ([event, classes, racers, entries, motos].every((rows) => rows.length === 0)) return undefined;
  return { request: { ...publication, classes, racers, entries, motos }, snapshot };
}

/** The event as the bridge knows it: every id it has given, and the files as it last read them. */

import { hash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { decisionRequest, resultsReply } from '../../domain/desktop/api';
import { RACER_FIELDS, racerDetails } from '../../domain/fields';
import { RECORDS } from '../../domain/records';
import { FOLDER_FORMAT } from '../folder/layout';
import { riderCells } from '../lists/cells';

const id = z.string();
const submittedResult = resultsReply.shape.results.element;
const orderedBy = z.enum(['draw', 'result', 'operator']);

const keptList = z.object({
  file: z.string(),
  text: z.string(),
  /** What followed `text` in an earlier save, where this one only stops sooner. */
  rest: z.string(),
  savedAt: z.number(),
  leftOut: z.int(),
});

const keptRacer = z.object({
  id,
  details: racerDetails,
  /** When each field was last changed in a list, by this computer's clock. */
  editedAt: z.partialRecord(z.enum(RACER_FIELDS), z.number()),
});

const keptEntry = z.object({
  id,
  racerId: id,
  /** The class that it rides in, which a phone's transfer changes. */
  classId: id,
  /** The class that its row names. */
  listedIn: id,
  /** When a list changed its class. Kept until the server has been told. */
  movedAt: z.number().optional(),
  file: z.string(),
  row: z.int(),
  cells: riderCells,
  clubCells: z.record(z.string(), z.string()),
  /**
   * With its row gone an entry is `missing` until the server says whether it has checked in,
   * `queried` while it waits for the operator's yes, and `spared` after a no.
   */
  standing: z.enum(['listed', 'missing', 'queried', 'spared', 'withdrawn']),
});

const keptMoto = RECORDS.motos.extend({
  picks: z.array(id),
  orderedBy,
  /** The orders that results replaced, by which an old copy of the line-ups is known. */
  replaced: z.array(z.object({ orderedBy, picks: z.array(id) })),
  accepted: z.object({ file: z.string(), result: submittedResult }).optional(),
});

export const ledgerShape = z.object({
  format: z.literal(FOLDER_FORMAT),
  eventId: id,
  /** The event's date when racing began. */
  racedOn: z.string().optional(),
  lists: z.array(keptList),
  lineupsText: z.string(),
  classes: z.array(z.object({ id, name: z.string() })),
  racers: z.array(keptRacer),
  entries: z.array(keptEntry),
  motos: z.array(keptMoto),
  currentMotoId: id.nullable(),
  /** The logged transfers that the line-ups already show, among those not yet marked applied. */
  followedChanges: z.array(id),
  /** The operator's decisions that the server has yet to hear. */
  rulings: z.array(z.object({ result: submittedResult, decision: decisionRequest })),
});

export type Ledger = z.infer<typeof ledgerShape>;
export type KeptList = z.infer<typeof keptList>;
export type KeptRacer = z.infer<typeof keptRacer>;
export type KeptEntry = z.infer<typeof keptEntry>;
export type KeptMoto = z.infer<typeof keptMoto>;

export function newLedger(): Ledger {
  return {
    format: FOLDER_FORMAT,
    eventId: randomUUID(),
    lists: [],
    lineupsText: '',
    classes: [],
    racers: [],
    entries: [],
    motos: [],
    currentMotoId: null,
    followedChanges: [],
    rulings: [],
  };
}

export function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

export const isRiding = (entry: KeptEntry) => entry.standing !== 'withdrawn';

/**
 * Gives unused ids. They come from what they name, so that a ledger restored from a copy gives no
 * rider another's. The letter keeps a spreadsheet from taking one for a number.
 */
export function idMaker(letter: string, rows: readonly { id: string }[]): (seed: string) => string {
  const taken = new Set(rows.map((row) => row.id));
  return (seed) => {
    let made = seed;
    do made = letter + hash('sha256', made).slice(0, 7);
    while (taken.has(made));
    taken.add(made);
    return made;
  };
}

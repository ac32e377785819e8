/** The desktop API's bodies and replies. Every class, racer, entry and moto id is the desktop's own. */

import { z } from 'zod';
import { loggedChange } from '../api';
import {
  calendarDate,
  instant,
  RACER_FIELDS,
  racerDetails,
  recordId,
  requiredText,
  text,
  typedTransponderId,
} from '../fields';
import { LIMITS } from '../limits';
import { motoStatus, presence, RECORDS } from '../records';

/** Checks the length first, so that a list far past its limit is refused without being read. */
function listOf<Item extends z.ZodType>(item: Item, max: number, what: string) {
  const tooMany = `At most ${max} ${what} are allowed.`;
  return z.preprocess((list: z.input<Item>[], context) => {
    if (Array.isArray(list) && list.length > max) context.addIssue(tooMany);
    return list;
  }, z.array(item).max(max));
}

const withdrawn = z.boolean().default(false);

const GATE_SIZES = `A gate holds at least 1 rider and at most ${LIMITS.gateCapacity}.`;

const publishedClass = z.object({
  id: recordId,
  name: requiredText('Class name', LIMITS.title),
  gateCapacity: z.int(GATE_SIZES).min(1, GATE_SIZES).max(LIMITS.gateCapacity, GATE_SIZES),
  withdrawn,
});

const publishedRacer = z.object({
  ...racerDetails.partial().required({ lastName: true, number: true }).shape,
  id: recordId,
  /** When a field was edited, where that was earlier than the publish's own `at`. */
  editedAt: z.partialRecord(z.enum(RACER_FIELDS), instant).optional(),
});

const publishedEntry = z.object({
  id: recordId,
  racerId: recordId,
  classId: recordId,
  /** When the class was changed, where that was earlier than the publish's own `at`. */
  editedAt: instant.optional(),
  withdrawn,
});

const publishedMoto = z.object({
  id: recordId,
  classId: recordId,
  order: z.int().min(1).max(LIMITS.motosPerEvent),
  label: requiredText('Moto label', LIMITS.title),
  division: text('Division', LIMITS.name).default(''),
  status: motoStatus.optional(),
  /** Entry ids in gate pick order. Leave it out to keep the line-up as it is. */
  picks: listOf(recordId, LIMITS.picksPerMoto, 'picks in a moto').optional(),
  withdrawn,
});

export const publishRequest = z.object({
  name: requiredText('Event name', LIMITS.title),
  date: calendarDate('The event date'),
  track: text('Track', LIMITS.title),
  at: instant.optional(),
  classes: listOf(publishedClass, LIMITS.classesPerEvent, 'classes').default([]),
  racers: listOf(publishedRacer, LIMITS.racersPerEvent, 'racers').default([]),
  entries: listOf(publishedEntry, LIMITS.entriesPerEvent, 'entries').default([]),
  motos: listOf(publishedMoto, LIMITS.motosPerEvent, 'motos').default([]),
});

export const revisionReply = z.object({ revision: z.int() });
export const publishReply = revisionReply.extend({ eventId: z.string(), joinCode: z.string() });
export const promoterCodeReply = z.object({ promoterCode: z.string(), expiresAt: z.string() });

export const currentMotoRequest = z.object({
  motoId: recordId.nullable(),
  statuses: listOf(
    z.object({ motoId: recordId, status: motoStatus }),
    LIMITS.motosPerEvent,
    'motos',
  ).default([]),
});

export const sightingsRequest = z.object({
  sightings: listOf(
    z.object({ transponderId: typedTransponderId, seenAt: instant }),
    LIMITS.sightingsPerCall,
    'sightings in a call',
  ),
});

/** For a pick, `entityId` is the entry. A transfer adds and drops picks as changes of `position`. */
const unappliedChange = loggedChange.extend({
  motoId: z.string().nullable(),
  /** The desktop has since edited this field itself, and must not take this value. */
  superseded: z.boolean(),
});
export const changesReply = z.object({ changes: z.array(unappliedChange) });
export const appliedRequest = z.object({
  ids: listOf(z.guid('A change id must be a UUID.'), LIMITS.changesPerCall, 'ids in a call'),
});

const submittedResult = RECORDS.results.extend({ scorerName: z.string().nullable() });
export const resultsReply = z.object({ results: z.array(submittedResult) });
export const decisionRequest = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted') }),
  z.object({ status: z.literal('rejected'), reason: requiredText('A reason', LIMITS.reason) }),
]);

/** The event as it stands with every phone's work in it. */
export const rosterReply = revisionReply.extend({
  /** Pass it as the `cursor` query parameter to receive only the rows changed since this reply. */
  cursor: z.string(),
  /** True when the lists are complete: the request had no cursor, or one that is no longer valid. */
  whole: z.boolean(),
  currentMotoId: z.string().nullable(),
  classes: z.array(RECORDS.classes),
  racers: z.array(RECORDS.racers),
  /** `code` is the text of the entry's QR code. */
  entries: z.array(RECORDS.entries.extend({ code: z.string() })),
  motos: z.array(
    RECORDS.motos.extend({ picks: z.array(z.object({ entryId: z.string(), presence })) }),
  ),
});

export type PublishRequest = z.input<typeof publishRequest>;
export type Publish = z.infer<typeof publishRequest>;
export type PublishReply = z.infer<typeof publishReply>;
export type CurrentMotoRequest = z.infer<typeof currentMotoRequest>;
export type SeenTransponder = z.infer<typeof sightingsRequest>['sightings'][number];
export type UnappliedChange = z.infer<typeof unappliedChange>;
export type SubmittedResult = z.infer<typeof submittedResult>;
export type Decision = z.infer<typeof decisionRequest>;
export type Roster = z.infer<typeof rosterReply>;

/** The bodies and replies of the calls that the app makes, apart from the queued writes. */

import { z } from 'zod';
import { displayName, emailAddress } from './fields';
import { joinRole, typedJoinCode } from './joinCodes';
import { raceEvent, RECORDS, role, user } from './records';
import { Refusal, REFUSAL_CODES } from './refusal';

/** On every reply: the server's clock, in milliseconds. Devices correct their own by it. */
export const SERVER_TIME_HEADER = 'gatehand-time';

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const errorReply = z.object({
  error: z.object({ code: z.enum(REFUSAL_CODES), message: z.string() }),
});

/** Throws our server's error as a `Refusal`, and something else for a reply of any other shape. */
export function readReply<Reply extends z.ZodType>(reply: Reply, ok: boolean, json: unknown) {
  if (ok) return reply.parse(json);
  const { code, message } = errorReply.parse(json).error;
  throw new Refusal(code, message);
}

export const okReply = z.object({ ok: z.literal(true) });

const MALFORMED_CODE = `Enter the ${SIGN_IN_CODE_DIGITS} digits from the email.`;

export const codeRequest = z.object({ email: emailAddress });
export const sessionRequest = z.object({
  email: emailAddress,
  code: z
    .string(MALFORMED_CODE)
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`), MALFORMED_CODE),
  displayName: displayName.optional(),
});
export const sessionReply = z.object({ token: z.string(), user });
export const renameRequest = z.object({ displayName });
export const userReply = z.object({ user });

const listedEvent = raceEvent.extend({ role, lastDesktopSync: z.string() });
export const eventsReply = z.object({ events: z.array(listedEvent) });
export const joinRequest = z.object({ code: typedJoinCode });
export const joinReply = z.object({ event: listedEvent });

export const dayChanges = z
  .object({
    event: raceEvent,
    classes: z.array(RECORDS.classes),
    racers: z.array(RECORDS.racers),
    entries: z.array(RECORDS.entries),
    motos: z.array(RECORDS.motos),
    picks: z.array(RECORDS.picks),
    sightings: z.array(RECORDS.sightings),
    results: z.array(RECORDS.results),
    lostEdits: z.array(RECORDS.lostEdits),
    droppedPicks: z.array(z.string()),
  })
  .partial();

export const dayReply = z.object({
  /** Send it back to get only what changed since. */
  cursor: z.string(),
  revision: z.int(),
  role,
  lastDesktopSync: z.string(),
  /** True when `changes` is all of the event, and replaces what the device holds. */
  whole: z.boolean(),
  /** Absent when nothing changed. */
  changes: dayChanges.optional(),
});

export const writeReply = z.object({ revision: z.int(), overruled: z.string().optional() });

const staffMember = z.object({
  userId: z.string(),
  displayName: z.string(),
  role,
  addedAt: z.string(),
});
export const joinCodeRequest = z.object({ role: joinRole.optional() });
export const joinCodeReply = z.object({ joinCode: z.string(), joinRole });
export const staffReply = joinCodeReply.extend({ staff: z.array(staffMember) });
export const roleRequest = z.object({ role });

export const loggedChange = z.object({
  id: z.string(),
  entity: z.enum(['racer', 'entry', 'pick']),
  entityId: z.string(),
  field: z.string(),
  oldValue: z.string(),
  newValue: z.string(),
  /** Null once that account is deleted. */
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  at: z.string(),
  appliedByDesktop: z.boolean(),
});
export const activityReply = z.object({
  changes: z.array(loggedChange),
  /** Pass as `before` for the next, older page. Null on the last page. */
  older: z.int().nullable(),
});

export type SessionRequest = z.infer<typeof sessionRequest>;
export type SessionReply = z.infer<typeof sessionReply>;
export type ListedEvent = z.infer<typeof listedEvent>;
export type DayReply = z.infer<typeof dayReply>;
export type WriteReply = z.infer<typeof writeReply>;
export type StaffMember = z.infer<typeof staffMember>;
export type JoinCodeReply = z.infer<typeof joinCodeReply>;
export type StaffReply = z.infer<typeof staffReply>;
export type LoggedChange = z.infer<typeof loggedChange>;
export type ActivityReply = z.infer<typeof activityReply>;

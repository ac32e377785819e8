/** The records of a race day, as the API sends them and the device keeps them. */

import { z } from 'zod';
import { RACER_FIELDS } from './fields';

export const ROLES = ['promoter', 'checkin', 'stager', 'announcer', 'scorer'] as const;
export const role = z.enum(ROLES, 'Choose one of the five roles.');
export const motoStatus = z.enum(['scheduled', 'staging', 'onGate', 'racing', 'finished']);
export const presence = z.enum(['unknown', 'present', 'noShow']);
export const finishFlag = z.enum(['finished', 'dnf', 'dns']);
const side = z.enum(['desktop', 'staff']);

const id = z.string();
const time = z.string();

export const user = z.object({ id, displayName: z.string() });

export const raceEvent = z.object({
  id,
  name: z.string(),
  date: z.string(),
  track: z.string(),
  currentMotoId: id.nullable(),
});

const raceClass = z.object({
  id,
  name: z.string(),
  gateCapacity: z.int(),
  withdrawn: z.boolean(),
});

const racer = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  number: z.string(),
  hometown: z.string(),
  sponsors: z.string(),
  bikeBrand: z.string(),
  frameNumber: z.string(),
  transponderId: z.string(),
  notes: z.string(),
  memberNumber: z.string(),
  memberExpiry: z.string().nullable(),
  scannedName: z.string(),
  /** The ID found on the bike at the last check, without leading zeros. */
  transponderRead: z.string(),
  transponderReadAt: time.nullable(),
  updatedAt: time,
  updatedBy: z.string(),
});

const entry = z.object({
  id,
  racerId: id,
  classId: id,
  checkedIn: z.boolean(),
  checkedInAt: time.nullable(),
  membershipStatus: z.enum(['unverified', 'valid', 'expired', 'mismatch']),
  transponderStatus: z.enum(['unverified', 'verified', 'mismatch', 'notSeen']),
  withdrawn: z.boolean(),
});

const moto = z.object({
  id,
  classId: id,
  order: z.int(),
  label: z.string(),
  /** Empty unless the class is split across gates. */
  division: z.string(),
  status: motoStatus,
  withdrawn: z.boolean(),
});

const gatePick = z.object({ id, motoId: id, entryId: id, position: z.int(), presence });

/** Its id is the transponder ID without leading zeros. */
const sighting = z.object({ id, transponderId: z.string(), seenAt: time });

const resultRow = z.object({ entryId: id, place: z.int().nullable(), flag: finishFlag });

const manualResult = z.object({
  id,
  motoId: id,
  scorerId: id.nullable(),
  rows: z.array(resultRow),
  status: z.enum(['submitted', 'accepted', 'rejected', 'superseded']),
  reason: z.string(),
  submittedAt: time,
});

const lostEdit = z.object({
  id,
  racerId: id,
  field: z.enum(RACER_FIELDS),
  lostValue: z.string(),
  lostBy: side,
  keptValue: z.string(),
  keptBy: side,
  keptAt: time,
});

/** In an order in which no row comes before one that it refers to. */
export const RECORDS = {
  classes: raceClass,
  racers: racer,
  entries: entry,
  motos: moto,
  picks: gatePick,
  sightings: sighting,
  results: manualResult,
  lostEdits: lostEdit,
};

export type Role = z.infer<typeof role>;
export type Side = z.infer<typeof side>;
export type MotoStatus = z.infer<typeof motoStatus>;
export type Presence = z.infer<typeof presence>;

export interface Stamp {
  at: string;
  by: Side;
}

/** When each field was last set. Only the server holds stamps, since only it settles conflicts. */
export interface Stamped {
  stamps?: Partial<Record<string, Stamp>>;
}

export type User = z.infer<typeof user>;
export type RaceEvent = z.infer<typeof raceEvent>;
export type RaceClass = z.infer<typeof raceClass>;
export type Racer = z.infer<typeof racer> & Stamped;
export type Entry = z.infer<typeof entry> & Stamped;
export type Moto = z.infer<typeof moto>;
export type GatePick = z.infer<typeof gatePick> & Stamped;
export type Sighting = z.infer<typeof sighting>;
export type ResultRow = z.infer<typeof resultRow>;
export type ManualResult = z.infer<typeof manualResult>;
export type LostEdit = z.infer<typeof lostEdit>;
export type MembershipStatus = Entry['membershipStatus'];
export type TransponderStatus = Entry['transponderStatus'];

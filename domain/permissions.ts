/** Who may do what. The app, the server and the database's own rules all read this one table. */

import { keysOf } from './collections';
import { RACER_FIELDS, type RacerField } from './fields';
import type { RowOf, TableName } from './raceDay';
import type { Role } from './records';
import { Refusal } from './refusal';

export type ActingRole = Role | 'desktop';

/** The fields that may change, and whether whole rows may be added or deleted. */
type Grants = { [Name in TableName]?: readonly (keyof RowOf[Name] | 'insert' | 'delete')[] };

interface AbilityRule {
  roles: readonly ActingRole[];
  /** Completes "… can't ". */
  phrase: string;
  grants?: Grants;
}

/** Many racers are children, so these reach only the roles that verify them. */
export const CARD_FIELDS = ['memberNumber', 'memberExpiry', 'scannedName'] as const;

export function isCardField(field: string): boolean {
  return (CARD_FIELDS as readonly string[]).includes(field);
}

const DESK = ['promoter', 'checkin'] as const;
const SIGNATURE = ['updatedAt', 'updatedBy', 'stamps'] as const;
const TRANSPONDER_CHECK = ['transponderRead', 'transponderReadAt'] as const;
const VERDICTS = ['membershipStatus', 'transponderStatus'] as const;

const RULES = {
  checkIn: {
    roles: DESK,
    phrase: 'check racers in',
    grants: { entries: ['checkedIn', 'checkedInAt', 'stamps'] },
  },
  verify: {
    roles: DESK,
    phrase: 'verify memberships or transponders',
    grants: { racers: [...CARD_FIELDS, ...TRANSPONDER_CHECK, ...SIGNATURE], entries: VERDICTS },
  },
  editRacer: {
    roles: [...DESK, 'desktop'],
    phrase: 'edit these racer details',
    grants: {
      racers: [...RACER_FIELDS, ...TRANSPONDER_CHECK, ...SIGNATURE],
      entries: VERDICTS,
    },
  },
  editBike: {
    roles: [...DESK, 'stager', 'desktop'],
    phrase: 'edit racers',
    grants: { racers: ['bikeBrand', 'frameNumber', ...SIGNATURE], lostEdits: ['insert'] },
  },
  transfer: {
    roles: [...DESK, 'desktop'],
    phrase: 'transfer racers',
    grants: { entries: ['classId', 'stamps'], picks: ['insert', 'delete'] },
  },
  overfillGate: { roles: ['promoter', 'desktop'], phrase: 'override a full gate' },
  markPresence: {
    roles: ['promoter', 'stager'],
    phrase: 'mark riders present or no-show',
    grants: { picks: ['presence', 'stamps'] },
  },
  announce: { roles: ['promoter', 'announcer'], phrase: "open the announcer's line-up" },
  submitResult: {
    roles: ['promoter', 'scorer'],
    phrase: 'submit results',
    grants: { results: ['insert'] },
  },
  seeCards: { roles: [...DESK, 'desktop'], phrase: 'see membership details' },
  manageStaff: { roles: ['promoter'], phrase: 'manage staff' },
  oversee: { roles: ['promoter', 'desktop'], phrase: 'see the join code or the activity list' },
  publish: {
    roles: ['desktop'],
    phrase: 'publish the event',
    grants: {
      classes: ['insert', 'name', 'gateCapacity', 'withdrawn'],
      racers: ['insert'],
      entries: ['insert', 'racerId', 'withdrawn'],
      motos: ['insert', 'classId', 'order', 'label', 'division', 'status', 'withdrawn'],
      picks: ['position'],
      sightings: ['insert', 'transponderId', 'seenAt'],
      results: ['status', 'reason'],
    },
  },
} satisfies Record<string, AbilityRule>;

export type Ability = keyof typeof RULES;
export const ABILITIES: Record<Ability, AbilityRule> = RULES;

export const ROLE_LABELS: Record<Role, string> = {
  promoter: 'Promoter',
  checkin: 'Check-in',
  stager: 'Stager',
  announcer: 'Announcer',
  scorer: 'Scorer',
};

export function can(role: ActingRole, ability: Ability): boolean {
  return ABILITIES[ability].roles.includes(role);
}

export function whyNot(role: Role, ability: Ability): string {
  return `The ${ROLE_LABELS[role]} role can't ${ABILITIES[ability].phrase}.`;
}

export function requireAbility(role: Role, ability: Ability): void {
  if (!can(role, ability)) throw new Refusal('forbidden', whyNot(role, ability));
}

export function rolesGranted(table: TableName, action: string): ActingRole[] {
  const granting = keysOf(ABILITIES).filter((ability) =>
    (ABILITIES[ability].grants?.[table] as string[] | undefined)?.includes(action),
  );
  return [...new Set(granting.flatMap((ability) => ABILITIES[ability].roles))];
}

export function canEditField(role: Role, field: RacerField): boolean {
  return rolesGranted('racers', field).includes(role);
}

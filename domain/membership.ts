/** Whether a racer's sanctioning-body membership holds on the day of the event. */

import { formatName } from './names';
import type { MembershipStatus, Racer } from './records';

export const LIFE_EXPIRY = '9999-12-31';

type Member = Pick<
  Racer,
  'firstName' | 'lastName' | 'memberNumber' | 'memberExpiry' | 'scannedName'
>;
export type MembershipProblem = Extract<MembershipStatus, 'expired' | 'mismatch'>;

function foldName(name: string): string {
  return name.normalize().toLowerCase().replace(/,/g, ', ').replace(/\s+/g, ' ').trim();
}

export function isSameName(racer: Pick<Racer, 'firstName' | 'lastName'>, name: string): boolean {
  const folded = foldName(name);
  return [formatName(racer), formatName(racer, 'lastFirst')].map(foldName).includes(folded);
}

/** Every problem, worst first. Dates are compared as text, so no time zone can move them. */
export function membershipProblems(racer: Member, eventDate: string): MembershipProblem[] {
  const problems: MembershipProblem[] = [];
  if (racer.memberExpiry !== null && racer.memberExpiry < eventDate) problems.push('expired');
  if (racer.scannedName && !isSameName(racer, racer.scannedName)) problems.push('mismatch');
  return problems;
}

export function membershipStatus(racer: Member, eventDate: string): MembershipStatus {
  const [worst] = membershipProblems(racer, eventDate);
  return worst ?? (racer.memberNumber && racer.memberExpiry ? 'valid' : 'unverified');
}

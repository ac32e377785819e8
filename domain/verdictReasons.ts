/** Every reason behind a racer's two verification statuses, in words. */

import { where } from './collections';
import { dateInWords, dayAndTime } from './dates';
import { LIFE_EXPIRY, membershipProblems } from './membership';
import { formatName, plateAndName } from './names';
import type { RaceDay } from './raceDay';
import type { Racer } from './records';
import { SIGHTING_HOURS, transponderKey, transponderStatus } from './transponder';
import { listed } from './wording';

function expiryReason(expiry: string | null, expired: boolean): string {
  if (expiry === null) return 'No expiry date on file.';
  if (expiry === LIFE_EXPIRY) return 'Life member.';
  return `${expired ? 'Ran out on' : 'Good through'} ${dateInWords(expiry)}.`;
}

export function membershipReasons(day: RaceDay, racer: Racer): string[] {
  const problems = membershipProblems(racer, day.event.date);
  return [
    racer.memberNumber ? `Member ${racer.memberNumber}.` : 'No member number on file.',
    expiryReason(racer.memberExpiry, problems.includes('expired')),
    ...(problems.includes('mismatch')
      ? [`The card says ${racer.scannedName}, not ${formatName(racer)}.`]
      : []),
  ];
}

export function carriesOtherTransponder(racer: Racer): boolean {
  return (
    racer.transponderReadAt !== null &&
    racer.transponderRead !== transponderKey(racer.transponderId)
  );
}

export function transponderReasons(day: RaceDay, racer: Racer): string[] {
  const entered = racer.transponderId || 'no transponder';
  if (racer.transponderReadAt === null) return [`Entered with ${entered}.`];

  const read = racer.transponderRead;
  const sighting = day.sightings.get(read);
  const seen = sighting
    ? `${read} was last seen ${dayAndTime(sighting.seenAt)}.`
    : `The timing loop has not seen ${read}.`;
  if (carriesOtherTransponder(racer)) {
    const owners = where(day.racers, (other) => transponderKey(other.transponderId) === read);
    return [
      `${read} differs from the entry, which has ${entered}.`,
      ...(owners.length > 0 ? [`It belongs to ${listed(owners.map(plateAndName))}.`] : []),
      seen,
    ];
  }
  if (transponderStatus(racer, day.sightings) === 'verified') return [seen];
  return [
    seen,
    `It needs a crossing within ${SIGHTING_HOURS} hours, and is then verified by itself.`,
  ];
}

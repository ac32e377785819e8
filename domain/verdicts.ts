/** An entry's two verification statuses, which are derived from its racer and never sent. */

import { alters } from './collections';
import { membershipStatus } from './membership';
import { requireRow, type Changes, type RaceDay } from './raceDay';
import type { Entry, Racer } from './records';
import { transponderStatus } from './transponder';

/** The entry itself when its statuses already hold. */
export function withVerdicts(day: RaceDay, racer: Racer, entry: Entry): Entry {
  const verdicts = {
    membershipStatus: membershipStatus(racer, day.event.date),
    transponderStatus: transponderStatus(racer, day.sightings),
  };
  return alters(entry, verdicts) ? { ...entry, ...verdicts } : entry;
}

/** Every entry of the day whose statuses no longer hold, corrected. */
export function staleVerdicts(day: RaceDay): Changes {
  const entries = [...day.entries.values()]
    .map((entry) => withVerdicts(day, requireRow(day, 'racers', entry.racerId), entry))
    .filter((entry) => entry !== day.entries.get(entry.id));
  return { entries };
}

const ISSUES: readonly string[] = ['expired', 'mismatch', 'notSeen'];

export function hasIssue(entry: Entry): boolean {
  return ISSUES.includes(entry.membershipStatus) || ISSUES.includes(entry.transponderStatus);
}

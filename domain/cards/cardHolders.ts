/** Whose card a scanned one is, and what recording it means. */

import { where } from '../collections';
import { entriesOf } from '../lineups';
import { isSameName } from '../membership';
import { plateAndName } from '../names';
import type { RaceDay } from '../raceDay';
import type { Entry, Racer } from '../records';
import type { Intent } from '../writes';
import type { Card } from './card';

/** The entered racers who have the card's number or its name. */
export function possibleHolders(day: RaceDay, card: Card): Racer[] {
  return where(
    day.racers,
    (racer) =>
      racer.memberNumber === card.memberNumber ||
      (card.scannedName !== '' && isSameName(racer, card.scannedName)),
  ).filter((racer) => entriesOf(day, racer.id).length > 0);
}

/** Why the user must be asked before this card goes on this racer, if they must. */
export function doubtAbout(day: RaceDay, card: Card, racer: Racer): string | undefined {
  if (racer.memberNumber === card.memberNumber) return undefined;
  if (racer.memberNumber)
    return `Entered with member number ${racer.memberNumber}, not ${card.memberNumber}.`;
  const [owner] = where(day.racers, (other) => other.memberNumber === card.memberNumber);
  return owner && `${plateAndName(owner)} is entered with this card's number.`;
}

export function recordCard(card: Card, racer: Racer, entry: Entry): Intent {
  const { memberNumber, scannedName } = card;
  // A code that carries no expiry says nothing against the one on file for that number.
  const memberExpiry =
    card.memberExpiry ?? (memberNumber === racer.memberNumber ? racer.memberExpiry : null);
  const seen = { memberNumber: racer.memberNumber, memberExpiry: racer.memberExpiry };
  return {
    kind: 'verifyMembership',
    targetId: entry.id,
    input: { memberNumber, memberExpiry, scannedName, seen },
  };
}

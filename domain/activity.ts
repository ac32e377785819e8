/** A row of the change log as a sentence. */

import type { LoggedChange } from './api';
import { listingOf } from './entryList';
import { RACER_FIELD_LABELS } from './fields';
import { className, PRESENCE_LABELS, quotedValue } from './labels';
import { pickEnds } from './lineups';
import type { RaceDay } from './raceDay';
import type { Presence, Racer } from './records';

const FIELD_LABELS: Partial<Record<string, string>> = {
  ...RACER_FIELD_LABELS,
  scannedName: 'Name on the card',
  transponderRead: 'Transponder on the bike',
  membershipStatus: 'Membership',
  transponderStatus: 'Transponder',
};

function pickDeed(day: RaceDay, motoId: string, { field, newValue }: LoggedChange): string {
  const race = `race ${day.motos.get(motoId)?.order ?? ''}`;
  if (field === 'presence') return `Marked ${PRESENCE_LABELS[newValue as Presence]} in ${race}`;
  return newValue ? `Given the last pick in ${race}` : `Taken out of ${race}`;
}

function entryDeed(day: RaceDay, { entityId, field, oldValue, newValue }: LoggedChange): string {
  if (field === 'classId')
    return `Moved from ${className(day, oldValue)} to ${className(day, newValue)}`;
  const raceClass = className(day, day.entries.get(entityId)?.classId ?? '');
  if (field === 'checkedIn')
    return `${newValue === 'true' ? 'Checked in' : 'Check-in undone'} for ${raceClass}`;
  return `${FIELD_LABELS[field]} ${newValue.replace('notSeen', 'not seen')} for ${raceClass}`;
}

/** The racer is absent when the log is a moment ahead of the device's copy of the event. */
export function describeChange(
  day: RaceDay,
  change: LoggedChange,
): { racer?: Racer; deed: string } {
  const { entity, entityId, field, oldValue, newValue } = change;
  if (entity === 'entry')
    return { racer: listingOf(day, entityId)?.racer, deed: entryDeed(day, change) };
  if (entity === 'pick') {
    const { motoId, entryId } = pickEnds(entityId);
    return { racer: listingOf(day, entryId)?.racer, deed: pickDeed(day, motoId, change) };
  }
  return {
    racer: day.racers.get(entityId),
    deed: `${FIELD_LABELS[field]} changed from ${quotedValue(field, oldValue)} to ${quotedValue(field, newValue)}`,
  };
}

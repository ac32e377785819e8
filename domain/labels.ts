/** How a rider, an entry or a moto is named in a sentence. */

import type { Card } from './cards/card';
import { dateInWords } from './dates';
import { tally } from './entryList';
import { entriesOf } from './lineups';
import { plateAndName } from './names';
import { requireRow, type RaceDay } from './raceDay';
import type { Entry, Moto, Presence } from './records';
import { counted, dotted } from './wording';

/** "#23 Jo Smith" */
export function riderLabel(day: RaceDay, entry: Entry): string {
  return plateAndName(requireRow(day, 'racers', entry.racerId));
}

export function className(day: Pick<RaceDay, 'classes'>, classId: string): string {
  return day.classes.get(classId)?.name ?? '';
}

/** "Moto 1, Division 2" */
export function heatLabel(moto: Moto): string {
  return moto.division ? `${moto.label}, Division ${moto.division}` : moto.label;
}

/** "Race 5: 250 B, Moto 1" */
export function motoLabel(day: RaceDay, moto: Moto): string {
  return `Race ${moto.order}: ${className(day, moto.classId)}, ${heatLabel(moto)}`;
}

export const PRESENCE_LABELS: Record<Presence, string> = {
  unknown: 'not yet seen',
  present: 'present',
  noShow: 'no-show',
};

/** A logged value of a racer's field, as it reads in a sentence. */
export function quotedValue(field: string, value: string): string {
  if (!value) return 'blank';
  return field === 'memberExpiry' ? dateInWords(value) : `“${value}”`;
}

/** "Open A · Vet 30+" */
export function classesLabel(day: RaceDay, racerId: string): string {
  return dotted(
    entriesOf(day, racerId)
      .map(({ classId }) => className(day, classId))
      .sort(),
  );
}

/** "412 of 600 checked in, 7 issues" */
export function checkInLabel(entries: Iterable<Entry>): string {
  const { all, waiting, issues } = tally(entries);
  return `${all - waiting} of ${all} checked in, ${counted(issues, 'issue')}`;
}

export function cardLabel({ scannedName, memberNumber, memberExpiry }: Card): string {
  return dotted([
    scannedName,
    `Member ${memberNumber}`,
    memberExpiry !== null && dateInWords(memberExpiry),
  ]);
}

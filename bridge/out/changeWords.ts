/** A phone's change in the operator's words, for the screen and for out/changes.csv. */

import type { UnappliedChange } from '../../domain/desktop/api';
import { RACER_FIELD_LABELS } from '../../domain/fields';
import { formatName, plateAndName } from '../../domain/names';
import { dotted } from '../../domain/wording';
import type { Program } from '../ledger/program';
import type { CsvRows } from '../sheets/csvText';
import { sheetTime, statusWords } from './reports';

const FIELD_LABELS: Partial<Record<string, string>> = {
  ...RACER_FIELD_LABELS,
  scannedName: 'Name on card',
  transponderRead: 'Transponder found on bike',
  checkedIn: 'Checked in',
  classId: 'Class',
  membershipStatus: 'Membership check',
  transponderStatus: 'Transponder check',
  position: 'Gate pick',
  presence: 'At the gate',
};

const SUPERSEDED = 'a later edit in the list stands instead';

function wordsOf(change: UnappliedChange, program: Program) {
  const { entity, entityId, field } = change;
  const moto = program.motos.get(change.motoId ?? '');
  function inWords(value: string): string {
    if (entity === 'racer') return value;
    if (field === 'classId') return program.className(value);
    return field === 'checkedIn' ? (value === 'true' ? 'yes' : 'no') : statusWords(value);
  }
  return {
    rider: entity === 'racer' ? program.racer(entityId) : program.rider(entityId),
    className: program.className((moto ?? program.entries.get(entityId))?.classId),
    race: moto?.order,
    what: FIELD_LABELS[field] ?? field,
    from: inWords(change.oldValue),
    to: inWords(change.newValue),
    note: change.superseded ? SUPERSEDED : '',
  };
}

export function changeLine(change: UnappliedChange, program: Program): string {
  const { rider, className, race, what, from, to, note } = wordsOf(change, program);
  return dotted([
    plateAndName(rider),
    className,
    race !== undefined && `race ${race}`,
    `${what}: ${from || 'none'} → ${to || 'none'}`,
    change.userName ?? '',
    note,
  ]);
}

/** The id is last, so a row that has it is whole. */
export const CHANGE_HEADERS = [
  'Time',
  'By',
  'No',
  'Rider',
  'Class',
  'Race',
  'Changed',
  'From',
  'To',
  'Note',
  'Change ID',
];

export function changeRow(change: UnappliedChange, program: Program): CsvRows[number] {
  const { rider, className, race, what, from, to, note } = wordsOf(change, program);
  const who = [rider.number, formatName(rider), className, race];
  return [sheetTime(change.at), change.userName, ...who, what, from, to, note, change.id];
}

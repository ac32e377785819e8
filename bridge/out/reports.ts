/** The sheets in out/ that show the event as it stands: check-in and results. */

import { lightFormat } from 'date-fns/lightFormat';
import type { Roster, SubmittedResult } from '../../domain/desktop/api';
import { formatName } from '../../domain/names';
import { byRaceNumber } from '../../domain/search';
import { byId } from '../ledger/ledger';
import type { Program } from '../ledger/program';
import type { CsvRows } from '../sheets/csvText';

/** This computer's local time, as a spreadsheet reads it. */
export const sheetTime = (instant: string) => lightFormat(new Date(instant), 'yyyy-MM-dd HH:mm:ss');

/** "notSeen" as "not seen" */
export const statusWords = (status: string) => status.replace(/[A-Z]/g, ' $&').toLowerCase();

/** By class, then by number. */
export function listActiveEntries(roster: Roster, program: Program) {
  const racers = byId(roster.racers);
  const { compare } = new Intl.Collator('en', { numeric: true });
  return roster.entries
    .flatMap((entry) => {
      const racer = racers.get(entry.racerId);
      return racer && !entry.withdrawn
        ? { entry, racer, className: program.className(entry.classId) }
        : [];
    })
    .sort((a, b) => compare(a.className, b.className) || byRaceNumber(a.racer, b.racer));
}

export function checkInRows(roster: Roster, program: Program): CsvRows {
  const rows = listActiveEntries(roster, program).map(({ entry, racer, className }) => [
    className,
    racer.number,
    formatName(racer),
    entry.checkedIn ? 'yes' : 'no',
    entry.checkedInAt && sheetTime(entry.checkedInAt),
    entry.membershipStatus,
    racer.memberNumber,
    racer.memberExpiry,
    statusWords(entry.transponderStatus),
    racer.transponderId,
    racer.transponderRead,
    entry.code,
  ]);
  return [
    [
      'Class',
      'No',
      'Rider',
      'Checked in',
      'Checked in at',
      'Membership check',
      'Member number',
      'Expires',
      'Transponder check',
      'Transponder',
      'Found on bike',
      'Entry QR code',
    ],
    ...rows,
  ];
}

/** Place (or DNF or DNS), number and name. */
export function finishRows({ rows }: SubmittedResult, { rider }: Program): string[][] {
  return rows.map(({ entryId, place, flag }) => [
    String(place ?? flag.toUpperCase()),
    rider(entryId).number,
    formatName(rider(entryId)),
  ]);
}

export function resultRows(result: SubmittedResult, program: Program): CsvRows {
  const moto = program.motos.get(result.motoId);
  const heat = [program.className(moto?.classId), moto?.label, moto?.division, result.scorerName];
  return [
    ['Pos', 'No', 'Rider', 'Class', 'Moto', 'Division', 'Scored by'],
    ...finishRows(result, program).map((finish) => [...finish, ...heat]),
  ];
}

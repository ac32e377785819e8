/** Reads lineups.csv into motos and their picks, naming each row that it can't place. */

import { groupBy } from '../../domain/collections';
import { LIMITS } from '../../domain/limits';
import { formatName } from '../../domain/names';
import { FILES } from '../folder/layout';
import type { Ledger } from '../ledger/ledger';
import { firstClassId } from '../ledger/matchClasses';
import type { Program } from '../ledger/program';
import { requireWhole } from '../sheets/halfWritten';
import { quoted, spellingKey } from '../sheets/plainText';
import type { Problem } from '../sheets/problems';
import { riderFinder } from './findRider';
import { lineupTable, type LineupRow } from './lineupTable';
import { heatKey, type Heat } from './motos';

export interface StatedMoto extends Heat {
  /** May be a fraction, to put a race between two others. */
  order: number;
  picks: string[];
  orderedBy: string;
}

export interface Lineups {
  motos: StatedMoto[];
  /** Rows for the operator to put right. */
  problems: Problem[];
  /** Rows of riders who are not in that class, as in a copy from before a transfer. */
  passedOver: Problem[];
}

/** Accepts "4", "4.5", "4,5" and "4E+00". Returns NaN for any other text. */
function parseNumber(cell: string): number {
  const text = cell.normalize('NFKC').replace(',', '.');
  return /^\d+(\.\d*)?(e[-+]\d{1,2})?$/i.test(text) ? Number(text) : NaN;
}

/**
 * The rows were written in pick order, so of two with one pick the lower goes first: that puts a
 * rider at the pick typed for them, whether they moved up or down. Rows with no pick go last.
 */
function inPickOrder(rows: LineupRow[]): LineupRow[] {
  const picked = rows.filter(({ pick }) => pick);
  picked.sort((a, b) => parseNumber(a.pick) - parseNumber(b.pick) || b.row - a.row);
  return [...picked, ...rows.filter(({ pick }) => !pick)];
}

function faultOf({ race, label, division, pick }: LineupRow): string | undefined {
  if (!(parseNumber(race) > 0 && parseNumber(race) <= LIMITS.motosPerEvent)) {
    return `Race ${quoted(race)} is not a number from 1 to ${LIMITS.motosPerEvent}.`;
  }
  if (pick && Number.isNaN(parseNumber(pick))) return `Pick ${quoted(pick)} is not a number.`;
  if (!label) return 'This row names no moto.';
  if (Math.max(label.length, division.length) > LIMITS.name) {
    return `A moto or a division can have at most ${LIMITS.name} characters.`;
  }
  return undefined;
}

export function readLineups(text: string, ledger: Ledger, program: Program): Lineups {
  const table = lineupTable(text);
  requireWhole(text, ledger.lineupsText, table.endsEarly);
  const classIds = new Map(ledger.classes.map(({ id, name }) => [spellingKey(name), id]));
  const seated = new Map(ledger.motos.map((moto) => [heatKey(moto), moto.picks]));
  const findRider = riderFinder(ledger, program);
  const problems: Problem[] = [];
  const passedOver: Problem[] = [];
  const report = ({ row }: LineupRow, message: string, to = problems) => {
    to.push({ file: FILES.lineups, row, message });
    return [];
  };

  function picksOf(heat: Heat, rows: LineupRow[]): string[] {
    const picks = new Set<string>();
    const before = seated.get(heatKey(heat)) ?? [];
    for (const row of inPickOrder(rows)) {
      const who = `${row.rider.number} ${formatName(row.rider)}`.trim();
      if (!who) continue;
      const found = findRider(heat.classId, row.rider);
      if (found === 'unclear') {
        report(row, `${quoted(who)} fits more than one rider. Give one rider's number and name.`);
      } else if (typeof found === 'string') {
        const message = `${quoted(who)} is not entered in ${program.className(heat.classId)}, and gets no pick there.`;
        report(row, message, found === 'elsewhere' ? passedOver : problems);
      } else {
        const free = found.filter((id) => !picks.has(id));
        const id = (free.length > 1 && before.find((known) => free.includes(known))) || free[0];
        if (id) picks.add(id);
        else report(row, `${quoted(who)} is in this moto twice.`);
      }
    }
    return [...picks];
  }

  const placed = table.rows.flatMap((row) => {
    if (!row.className) return report(row, 'This row names no class.');
    const classId = classIds.get(spellingKey(row.className)) ?? firstClassId(row.className);
    const fault = program.className(classId)
      ? faultOf(row)
      : `No entry list has the class ${quoted(row.className)}.`;
    if (fault) return report(row, fault);
    return { ...row, classId, label: row.label.replace(/^\d+$/, 'Moto $&') };
  });

  const motos = [...groupBy(placed, heatKey).values()].flatMap((rows) => {
    const [first] = rows;
    if (!first) return [];
    const { classId, label, division, orderedBy } = first;
    const order = parseNumber(first.race);
    const stray = rows.find(({ race }) => parseNumber(race) !== order);
    if (stray) {
      return report(
        stray,
        `This moto is race ${stray.race} here and race ${first.race} in row ${first.row}. Give all of its rows one number.`,
      );
    }
    if (rows.length > LIMITS.picksPerMoto) {
      return report(first, `A moto can have at most ${LIMITS.picksPerMoto} riders.`);
    }
    return { classId, label, division, order, orderedBy, picks: picksOf(first, rows) };
  });
  return { motos, problems, passedOver };
}

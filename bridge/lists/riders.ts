/** Gathers the rows that are one rider: one name and number, on no different transponder or frame. */

import { groupBy } from '../../domain/collections';
import { RACER_FIELD_LABELS, type RacerDetails } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { formatName, plateAndName } from '../../domain/names';
import { transponderKey } from '../../domain/transponder';
import { spellingKey } from '../sheets/plainText';
import type { Problem } from '../sheets/problems';
import { CELL_FIELDS, type RiderCells } from './cells';
import type { ListedRow } from './readList';

export interface ListedRider {
  /** The rows' cells together. */
  cells: RiderCells;
  /** One for each class. */
  rows: ListedRow[];
}

export type Plated = Pick<RacerDetails, 'firstName' | 'lastName' | 'number'>;

export const nameKey = (rider: Omit<Plated, 'number'>) => spellingKey(formatName(rider));
export const plateKey = (rider: Plated) => spellingKey(rider.number);
export const riderKey = (rider: Plated) => `${plateKey(rider)} ${nameKey(rider)}`;

function bikeMarks({ transponderId = '', frameNumber = '' }: RiderCells): string[] {
  return [transponderKey(transponderId), spellingKey(frameNumber)];
}

export const fullKey = (cells: RiderCells) => [riderKey(cells), ...bikeMarks(cells)].join(' ');

const BETWEEN_BIKES = ' / ';

/** Each bike once, as many as the field holds. */
export function bikesOf(rows: { cells: RiderCells }[]): string {
  const bikes = rows.flatMap(({ cells }) => cells.bikeBrand?.split(BETWEEN_BIKES) ?? []);
  return [...groupBy(bikes.filter(Boolean), spellingKey).values()].reduce((soFar, [bike = '']) => {
    const together = soFar ? soFar + BETWEEN_BIKES + bike : bike;
    return together.length > LIMITS.title ? soFar : together;
  }, '');
}

/** Each field from the first row that fills it. */
function together(first: ListedRow, others: ListedRow[]): RiderCells {
  if (others.length === 0) return first.cells;
  const rows = [first, ...others];
  const filled = CELL_FIELDS.flatMap((field) => {
    const stated = rows.map(({ cells }) => cells[field]).filter((cell) => cell !== undefined);
    if (stated.length === 0) return [];
    return [[field, field === 'bikeBrand' ? bikesOf(rows) : (stated.find(Boolean) ?? stated[0])]];
  });
  return Object.fromEntries(filled);
}

function apartByBike(namesakes: ListedRow[]): ListedRow[][] {
  const riders: { marks: string[]; rows: ListedRow[] }[] = [];
  for (const row of namesakes) {
    const marks = bikeMarks(row.cells);
    const rider = riders.find((known) =>
      known.marks.every((mark, index) => !mark || !marks[index] || mark === marks[index]),
    );
    if (rider) {
      rider.marks = rider.marks.map((mark, index) => mark || (marks[index] ?? ''));
      rider.rows.push(row);
    } else {
      riders.push({ marks, rows: [row] });
    }
  }
  return riders.map(({ rows }) => rows);
}

const ONE_TO_A_RIDER = ['hometown', 'sponsors', 'memberNumber', 'memberExpiry', 'notes'] as const;

export function gatherRiders(listed: ListedRow[]): { riders: ListedRider[]; problems: Problem[] } {
  const problems: Problem[] = [];
  const report = ({ file, row }: ListedRow, message: string) =>
    problems.push({ file, row, message });

  function oncePerClass([first, ...repeats]: ListedRow[]): ListedRow[] {
    if (!first) return [];
    for (const repeat of repeats) {
      report(
        repeat,
        `${plateAndName(first.cells)} is already in ${first.className}, and counts once.`,
      );
    }
    return [{ ...first, cells: together(first, repeats) }];
  }

  const namesakes = [...groupBy(listed, ({ cells }) => riderKey(cells)).values()];
  const riders = namesakes.flatMap(apartByBike).flatMap((rows) => {
    const [first, ...others] = rows;
    if (!first) return [];
    const cells = together(first, others);
    for (const other of others) {
      for (const field of ONE_TO_A_RIDER) {
        const own = other.cells[field];
        if (!own || own === cells[field] || spellingKey(own) === spellingKey(cells[field] ?? ''))
          continue;
        report(
          other,
          `${RACER_FIELD_LABELS[field]} differs between the rows of ${plateAndName(cells)}. The first is used, or the one changed last.`,
        );
      }
    }
    const byClass = groupBy(rows, ({ className }) => spellingKey(className));
    return { cells, rows: [...byClass.values()].flatMap(oncePerClass) };
  });
  return { riders, problems };
}

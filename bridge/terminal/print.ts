/** Everything that the bridge prints goes through here, so that no name can steer the terminal. */

import { counted } from '../../domain/wording';
import { withoutControls } from '../sheets/plainText';

export function printable(lines: string[]): string {
  return lines.map(withoutControls).join('\n');
}

export const print = (lines: string[]) => console.log(printable(lines));

/** For what is not a command's result, which a program may be reading. */
export function printAside(lines: string[]): void {
  if (lines.length > 0) console.error(printable(lines));
}

/** JSON leaves some control characters as they are. */
export function printJson(value: unknown): void {
  print([JSON.stringify(value)]);
}

export function inColumns(rows: string[][]): string[] {
  const widths = (rows[0] ?? []).map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  );
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

export function atMost(most: number, lines: string[], noun: string): string[] {
  if (lines.length <= most + 1) return lines;
  return [...lines.slice(0, most), `…and ${counted(lines.length - most, `more ${noun}`)}`];
}

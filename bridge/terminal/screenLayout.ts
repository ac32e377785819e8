/** Fits lines to the terminal, so that a prompt does not scroll its own subject out of view. */

const COLUMN_GAP = 2;
const MIN_COLUMN_WIDTH = 22;

export function getTerminalSize(): { width: number; height: number } {
  return { width: process.stdout.columns || 80, height: process.stdout.rows || 24 };
}

export function truncateLine(line: string, width: number): string {
  return line.length > width ? `${line.slice(0, width - 1)}…` : line;
}

/** Flows `lines` down, then across. Exceeds `height` only when `width` allows no more columns. */
export function flowIntoColumns(lines: string[], width: number, height: number): string[] {
  const maxColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH + COLUMN_GAP));
  const columnCount = Math.min(Math.ceil(lines.length / height), maxColumnCount);
  if (columnCount <= 1) return lines;

  const rowCount = Math.ceil(lines.length / columnCount);
  const columnWidth = Math.floor(width / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    lines
      .filter((_line, index) => index % rowCount === rowIndex)
      .map((line) => truncateLine(line, columnWidth - COLUMN_GAP).padEnd(columnWidth))
      .join('')
      .trimEnd(),
  );
}

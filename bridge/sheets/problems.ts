/** What is wrong in a file, and where. */

export interface Problem {
  file: string;
  /** As a spreadsheet numbers it. Absent when the whole file is meant. */
  row?: number;
  message: string;
  /** Set when nothing of the file could be used. */
  refused?: true;
}

/** Thrown where none of a file can be used. */
export class Unreadable extends Error {
  readonly row?: number;

  constructor(message: string, row?: number) {
    super(message);
    this.row = row;
  }
}

/** Any error but an `Unreadable` is thrown on. */
export function refusalOf(file: string, error: unknown): Problem {
  if (!(error instanceof Unreadable)) throw error;
  return { file, row: error.row, message: error.message, refused: true };
}

export function problemLine({ file, row, message }: Problem): string {
  return `${file}${row ? `, row ${row}` : ''}: ${message}`;
}

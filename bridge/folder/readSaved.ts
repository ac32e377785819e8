/** A file that the operator saved, with the time of saving, or why it can't be had. */

import { statSync } from 'node:fs';
import { Unreadable } from '../sheets/problems';
import { readText } from '../sheets/readText';

export interface SavedText {
  text: string;
  savedAt: number;
}

/** Thrown where a file can't be opened, which trying again may cure. */
export class Unopened extends Unreadable {}

export function readSaved(path: string): SavedText {
  try {
    return { text: readText(path), savedAt: Math.min(Date.now(), statSync(path).mtimeMs) };
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (!syscall) throw new Unreadable('This is not a text file. Save it as CSV.');
    throw new Unopened(
      code === 'ENOENT' ? 'There is no such file.' : `The file can't be opened (${code}).`,
    );
  }
}

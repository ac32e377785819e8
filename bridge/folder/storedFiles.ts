/** Files that are whole after a crash or a power cut, and are never taken for empty when damaged. */

import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type { z } from 'zod';
import { checked } from '../../domain/checked';
import { Unreadable } from '../sheets/problems';
import { FOLDER_FORMAT } from './layout';

/** `mayReplace` is asked at the last moment, and its answer is returned. */
export function replaceFile(path: string, text: string, mayReplace = () => true): boolean {
  const draft = join(dirname(path), `.${basename(path)}.part`);
  mkdirSync(dirname(path), { recursive: true });
  try {
    writeFileSync(draft, text, { flush: true });
    if (!mayReplace()) return false;
    renameSync(draft, path);
    return true;
  } finally {
    rmSync(draft, { force: true });
  }
}

/** Nothing where there is no such file. */
export function readStored<Shape extends z.ZodType>(path: string, shape: Shape) {
  if (!existsSync(path)) return undefined;
  try {
    const stored = JSON.parse(new TextDecoder().decode(readFileSync(path)));
    if (stored?.format > FOLDER_FORMAT)
      throw new Error('A newer Gatehand wrote it. Update this one.');
    return checked(shape, stored);
  } catch (error) {
    throw new Unreadable(
      `Could not read ${path}, which is left as it is. ${(error as Error).message}`,
    );
  }
}

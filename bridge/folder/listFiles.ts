/** Which of the files in entries/ are entry lists. */

import { existsSync, readdirSync } from 'node:fs';
import { join, parse as parsePath } from 'node:path';
import { BRIDGE_LIMITS } from '../limits';
import { Unreadable } from '../sheets/problems';
import { WORKBOOK_NAME } from '../sheets/readText';
import { FILES } from './layout';

const LIST_NAME = /\.(csv|tsv|txt)$/i;
/** The lock and draft files of spreadsheets and editors. */
const SCRATCH_NAME = /^[.~]/;

/** A workbook counts, and so gets its refusal, only until a list of the same name stands beside it. */
export function listFiles(folder: string): string[] {
  const path = join(folder, FILES.entries);
  const names = (existsSync(path) ? readdirSync(path) : []).filter(
    (name) => !SCRATCH_NAME.test(name),
  );
  const lists = names.filter((name) => LIST_NAME.test(name));
  if (lists.length > BRIDGE_LIMITS.listsPerEvent) {
    throw new Unreadable(`An event can have at most ${BRIDGE_LIMITS.listsPerEvent} lists.`);
  }
  const saved = new Set(lists.map((name) => parsePath(name).name));
  const workbooks = names.filter(
    (name) => WORKBOOK_NAME.test(name) && !saved.has(parsePath(name).name),
  );
  return [...lists, ...workbooks]
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((name) => `${FILES.entries}/${name}`);
}

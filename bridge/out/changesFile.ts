/** Adds to out/changes.csv. The file is its own record of what it holds, so a crash doubles nothing. */

import { appendFileSync, existsSync, mkdirSync, readFileSync, truncateSync } from 'node:fs';
import { dirname } from 'node:path';
import type { UnappliedChange } from '../../domain/desktop/api';
import type { Program } from '../ledger/program';
import { BYTE_ORDER_MARK, csvText } from '../sheets/csvText';
import { CHANGE_HEADERS, changeRow } from './changeWords';

const CHANGE_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** The file byte for byte, after taking off a last row that a crash left unfinished. */
function wholeRows(path: string): string {
  const held = existsSync(path) ? readFileSync(path, 'latin1') : '';
  const ended = held.lastIndexOf('\n') + 1;
  if (ended === held.length || held.slice(ended).match(CHANGE_ID)) return held;
  truncateSync(path, ended);
  return held.slice(0, ended);
}

/** They are on the disk when this returns. */
export function appendChanges(path: string, changes: UnappliedChange[], program: Program): void {
  mkdirSync(dirname(path), { recursive: true });
  const held = wholeRows(path);
  const written = new Set(held.match(CHANGE_ID));
  const rows = changes
    .filter(({ id }) => !written.has(id))
    .map((change) => changeRow(change, program));
  const lineEnd = held.endsWith('\n') ? '' : '\r\n';
  const start = held ? lineEnd : BYTE_ORDER_MARK + csvText([CHANGE_HEADERS]);
  appendFileSync(path, start + (rows.length > 0 ? csvText(rows) : ''), { flush: true });
}

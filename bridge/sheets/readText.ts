/** A saved file's text, whatever its encoding. */

import { readFileSync, statSync } from 'node:fs';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { BRIDGE_LIMITS } from '../limits';
import { Unreadable } from './problems';

export const WORKBOOK_NAME = /\.(xls[xmb]?|ods|numbers)$/i;

/** How zipped and older Excel workbooks begin, for one that was only renamed to .csv. */
const WORKBOOK_STARTS = ['504b0304', 'd0cf11e0'];
const SAVE_AS_CSV = 'This is a workbook. Open it in your spreadsheet and save it as CSV.';

export function readText(path: string): string {
  if (WORKBOOK_NAME.test(path)) throw new Unreadable(SAVE_AS_CSV);
  const stats = statSync(path);
  if (!stats.isFile()) throw new Unreadable('This is not a file.');
  if (stats.size > BRIDGE_LIMITS.fileMegabytes * 2 ** 20) {
    throw new Unreadable(`The file is larger than the limit of ${BRIDGE_LIMITS.fileMegabytes} MB.`);
  }
  const bytes = readFileSync(path);
  if (WORKBOOK_STARTS.includes(bytes.toString('hex', 0, 4))) throw new Unreadable(SAVE_AS_CSV);
  return iconv.decode(bytes, chardet.detect(bytes) as string);
}

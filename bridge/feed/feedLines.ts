/** Cuts an RMonitor stream into records, wherever its chunks happen to end. */

import Papa from 'papaparse';
import { BRIDGE_LIMITS } from '../limits';

const MOST = BRIDGE_LIMITS.feedLineLength;

/** Gives a function from each chunk to the records that it completes, as their fields. */
export function recordCutter(warn: (message: string) => void): (chunk: string) => string[][] {
  let unfinished = '';
  return (chunk) => {
    const lines = (unfinished + chunk).split(/[\r\n]+/);
    if (lines.some((line) => line.length > MOST)) {
      warn(`A line is longer than the limit of ${MOST} characters, and is left out.`);
    }
    // Only enough of an endless line is held to know that it is too long.
    unfinished = lines.pop()?.slice(0, MOST + 1) ?? '';
    return lines
      .filter((line) => line.startsWith('$') && line.length <= MOST)
      .flatMap((line) => Papa.parse<string[]>(line, { delimiter: ',', newline: '\n' }).data)
      .map((fields) => fields.map((field) => field.trim()));
  };
}

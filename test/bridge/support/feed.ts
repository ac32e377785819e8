/** RMonitor records, and the bridge's reading of them with no socket in between. */

import { recordCutter } from '../../../bridge/feed/feedLines';
import { scoreboard } from '../../../bridge/feed/scoreboard';
import { MINUTE, SECOND } from '../../../domain/limits';

export const run = (id) => `$B,${id},"Practice ${id}"`;
export const competitor = (registration, transponder) =>
  `$A,"${registration}","23",${transponder},"José","Muñoz, Jr.","",1,"extra"`;
export const crossing = (registration, total = '00:02:03.242') =>
  `$J,"${registration}","00:00:00.000","${total}"`;
export const feedText = (lines) => lines.map((line) => `${line}\r\n`).join('');

/** Among the chunks, a number is a lost connection of that length. */
export const AWAY = 2 * SECOND;
export const LONG_AWAY = 20 * MINUTE;

export function replay(chunks) {
  const warnings = new Set();
  const warn = (message) => warnings.add(message);
  const [board, recordsIn] = [scoreboard(warn), recordCutter(warn)];
  let now = Date.now();
  const sightings = chunks.flatMap((chunk) => {
    if (typeof chunk === 'string')
      return recordsIn(chunk).flatMap((record) => board.take(record, now));
    board.loseFeed();
    now += chunk;
    return [];
  });
  return {
    sightings,
    seen: sightings.map(({ transponderId }) => transponderId),
    warnings: [...warnings],
  };
}

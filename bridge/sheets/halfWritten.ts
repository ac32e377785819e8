/** Tells a file that stops in the middle of a row from one that only lacks its last line end. */

import { Unreadable } from './problems';

const linesOf = (text: string) => text.split(/\r\n?|\n/);

/** `before` is the file as it was when last whole, and `endsEarly` is from the table of `text`. */
export function requireWhole(text: string, before: string, endsEarly: boolean): void {
  const lines = linesOf(text);
  const last = lines.at(-1);
  if (!last) return;
  const earlier = linesOf(before);
  if (earlier.includes(last)) return;
  const cutFrom = earlier.findIndex((line) => line.startsWith(last));
  const wasLast = cutFrom === earlier.length - 1;
  if (cutFrom >= 0 ? endsEarly || !wasLast : endsEarly && lines.length < earlier.length) {
    throw new Unreadable(
      'The file stops in the middle of a row, as if half written. If it is whole, end its last line and save it again.',
    );
  }
}

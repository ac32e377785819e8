/** Text with nothing in it that a terminal or a spreadsheet would act on. */

import { foldForSearch } from '../../domain/search';

const UNSEEN = /\x1b\[[\d;]*m|[\u00ad\u200b\ufeff\p{Bidi_Control}]/gu;
const CONTROLS = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/gu;

export function withoutControls(text: string): string {
  return text.replace(UNSEEN, '').replace(CONTROLS, ' ');
}

/** Anything but printable ASCII, or a leading, trailing or repeated space. */
const NEEDS_NORMALIZING = /[^ -~]|^ | $| {2}/;

/** One line, with single spaces. */
export function plainText(text: string): string {
  if (!NEEDS_NORMALIZING.test(text)) return text;
  return withoutControls(text).replace(/\s+/g, ' ').trim().normalize();
}

/** The same for two spellings that differ only in case, accents, spaces or the kind of dash. */
export function spellingKey(text: string): string {
  return foldForSearch(text)
    .replaceAll(' ', '')
    .replace(/\p{Pd}/gu, '-');
}

const QUOTED_LENGTH = 40;

/** A cell as a message cites it. */
export function quoted(cell: string): string {
  return `"${cell.length > QUOTED_LENGTH ? `${plainText(cell.slice(0, QUOTED_LENGTH))}…` : cell}"`;
}

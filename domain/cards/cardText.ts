/** Picks the number, expiry and name out of the text that OCR read off a card. */

import { isSameName, LIFE_EXPIRY } from '../membership';
import type { Racer } from '../records';
import { foldForSearch } from '../search';
import { findDates, monthFirstOf } from '../writtenDates';
import { givenNameFirst, looksLikeName, type Card } from './card';

export interface CardText extends Card {
  /** Every run that could be the number, best first. A phone number or ZIP code can win. */
  numbers: string[];
}

type Holder = Pick<Racer, 'firstName' | 'lastName'>;

const LABEL_REACH = 32;
const NUMBER_LABEL = /(#|\b(no|nr|num|number|id|member|membership|licen[cs]e))\W*$/i;
const DATE_LABEL =
  /\b(?:(since|dob|d\.o\.b|birth[a-z]*|born|issued?|joined|(?:valid )?from|effective)|exp(?:ir[a-z]*)?|(?:valid )?(?:thru|through|until|to)|valid|ends)(?![a-z])/gi;
const LIFE_MEMBER =
  /\blife ?(time|member)|\b(exp[a-z]*|thru|through|until)\W+(life|never)\b|^ *life *$/im;

/** The text just before a value, where its label would be. It may be on the line above. */
function leadUpTo(text: string, index: number): string {
  return text.slice(Math.max(0, index - LABEL_REACH), index);
}

function numbersIn(text: string): string[] {
  const runs = [...text.matchAll(/\d+/g)]
    .filter(([digits]) => digits.length >= 5 && digits.length <= 10)
    .map((run) => ({ digits: run[0], labelled: NUMBER_LABEL.test(leadUpTo(text, run.index)) }))
    .sort((a, b) => b.digits.length - a.digits.length || Number(b.labelled) - Number(a.labelled));
  return [...new Set(runs.map((run) => run.digits))];
}

function labelsIn(text: string): ('expiry' | 'other')[] {
  return [...text.matchAll(DATE_LABEL)].map(([, other]) => (other ? 'other' : 'expiry'));
}

/** A date's label stands before it on its line, or over it in a line of headings. */
function labelledDates(text: string) {
  return text.split(/\n+/).flatMap((line, row, lines) => {
    const above = lines[row - 1] ?? '';
    const headings = /\d/.test(above) ? [] : labelsIn(above);
    return findDates(line).map((found, column, dates) => ({
      date: monthFirstOf(found),
      label: labelsIn(line.slice(dates[column - 1]?.end, found.start)).at(-1) ?? headings[column],
    }));
  });
}

function expiryIn(text: string): string | null {
  const dates = labelledDates(text).filter(({ label }) => label !== 'other');
  const labelled = dates.filter(({ label }) => label === 'expiry');
  if (labelled.length === 0 && LIFE_MEMBER.test(text)) return LIFE_EXPIRY;
  return (
    (labelled.length > 0 ? labelled : dates)
      .map(({ date }) => date)
      .sort()
      .at(-1) ?? null
  );
}

function nameIn(text: string, holder: Holder): string {
  // A name can share its line with a number, or with specks read as punctuation.
  const phrases = text.split(/[\n\d|:#_~=*<>[\]()]+| {3,}/).map((phrase) => phrase.trim());
  const afterLabel = phrases.map(
    (phrase, index) =>
      /\bname (.+)/i.exec(phrase)?.[1] ?? (/\bname$/i.test(phrases[index - 1] ?? '') ? phrase : ''),
  );
  const candidates = [...afterLabel, ...phrases];
  const names = candidates.filter(looksLikeName);
  const surname = foldForSearch(holder.lastName);
  return givenNameFirst(
    candidates.find((phrase) => isSameName(holder, phrase)) ??
      afterLabel.find(looksLikeName) ??
      names.find((name) => foldForSearch(name).includes(surname)) ??
      names[0] ??
      '',
  );
}

/** `holder` only helps to choose among the lines that the card really has. Nothing if unreadable. */
export function readCardText(text: string, holder: Holder): CardText | undefined {
  const numbers = numbersIn(text);
  const memberExpiry = expiryIn(text);
  if (numbers.length === 0 && !memberExpiry) return undefined;
  return {
    numbers,
    memberNumber: numbers[0] ?? '',
    memberExpiry,
    scannedName: nameIn(text, holder),
  };
}

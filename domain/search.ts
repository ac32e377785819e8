/** Finding riders by what a volunteer types: a plate, part of a name, a class. */

import type { Racer } from './records';
import { remembered } from './remembered';

/** Lower case, with accents and apostrophes dropped. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[øłđß]/g, (letter) => UNCOMPOSED[letter] ?? letter);
}

// Unicode gives these no decomposition, though people type them without the stroke.
const UNCOMPOSED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss' };

export function searchTerms(query: string): string[] {
  return foldForSearch(query)
    .split(/[\s,]+/)
    .map((term) => term.replace(/^#/, ''))
    .filter(Boolean);
}

const searchable = remembered((racer: Racer) => ({
  plate: foldForSearch(racer.number),
  // The plate's digits as a number, so that 7, 07 and 7X stand together.
  digits: Number(/\d+/.exec(racer.number)?.[0] ?? Number.MAX_SAFE_INTEGER),
  name: foldForSearch(`${racer.lastName} ${racer.firstName}`),
}));

function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function byRaceNumber(a: Racer, b: Racer): number {
  const first = searchable(a);
  const second = searchable(b);
  return (
    first.digits - second.digits ||
    first.plate.length - second.plate.length ||
    compareText(first.plate, second.plate) ||
    compareText(first.name, second.name) ||
    compareText(a.id, b.id)
  );
}

export const NO_MATCH = 3;

function rankTerm(racer: Racer, term: string, alsoIn: string): number {
  const { plate, digits, name } = searchable(racer);
  if (plate === term) return 0;
  if (digits === Number(term)) return 1;
  const found =
    plate.startsWith(term) ||
    name.includes(term) ||
    alsoIn.includes(term) ||
    racer.transponderId === term ||
    racer.memberNumber === term;
  return found ? 2 : NO_MATCH;
}

/**
 * 0 for the very plate, 1 for the same digits, 2 for any other match, else `NO_MATCH`. Every term
 * must match. `alsoIn` is more folded text to look through, such as the class.
 */
export function rankRacer(racer: Racer, terms: readonly string[], alsoIn = ''): number {
  let best = 2;
  for (const term of terms) {
    const rank = rankTerm(racer, term, alsoIn);
    if (rank === NO_MATCH) return NO_MATCH;
    best = Math.min(best, rank);
  }
  return best;
}

/** The matches, best rank first and otherwise in their given order. */
export function bestFirst<Item>(items: readonly Item[], rankOf: (item: Item) => number): Item[] {
  const ranks: Item[][] = [[], [], []];
  for (const item of items) ranks[rankOf(item)]?.push(item);
  return ([] as Item[]).concat(...ranks);
}

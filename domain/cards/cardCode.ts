/** Reads a membership card's QR code: JSON, a URL's query, keyed text or delimited fields. */

import { LIMITS } from '../limits';
import { monthFirstOf, readDate } from '../writtenDates';
import { givenNameFirst, looksLikeName, type Card } from './card';

type Pair = [key: string, value: string];

/** The most that a QR code can hold. */
const LONGEST_CODE = 7089;

/** In each list, an earlier key is the surer one. */
const KEYS = {
  number: [
    /^(member(ship)?|card|licen[cs]e|ama)(number|num|no|nr|id)?$/,
    /^(number|num|no)$/,
    /^id$/,
  ],
  expiry: [
    /^(member(ship)?|card|licen[cs]e)?(exp|expiry|expires|expiration)(date|on|at)?$/,
    /^(valid|good)(thru|through|until|to)$/,
  ],
  name: [/^(full|member|rider|holder)?name$/],
  first: [/^(first|given)(name)?$|^fname$/],
  last: [/^(last|family)(name)?$|^(sur|l)name$/],
};

function jsonPairs(value: unknown, key = ''): Pair[] {
  if (typeof value === 'string' || typeof value === 'number') return [[key, String(value)]];
  return Object.entries(value ?? {}).flatMap(([name, inner]) => jsonPairs(inner, name));
}

function pairsIn(code: string): Pair[] {
  if (code.startsWith('{')) {
    try {
      return jsonPairs(JSON.parse(code));
    } catch {
      return [];
    }
  }
  if (/^\w+:\/\//.test(code)) return [...new URLSearchParams(/\?([^#]*)/.exec(code)?.[1])];
  // A comma separates only where a key follows, so "name: Smith, Jo" stays whole.
  return code.split(/[\r\n;|&]|,(?=[\w #]+[:=])/).flatMap((part): Pair[] => {
    const [, key, value] = /^([^:=]+)[:=](.*)$/.exec(part) ?? [];
    return key && value ? [[key, value]] : [];
  });
}

function keyedFields(pairs: Pair[]) {
  const valueOf = (keys: RegExp[]) =>
    keys
      .flatMap((key) =>
        pairs.filter(([name]) => key.test(name.toLowerCase().replace(/[^a-z]/g, ''))),
      )[0]?.[1]
      .trim() ?? '';
  const parts = [valueOf(KEYS.first) || valueOf(KEYS.name), valueOf(KEYS.last)];
  return { number: valueOf(KEYS.number), expiry: valueOf(KEYS.expiry), name: parts.join(' ') };
}

/** Fields with no keys are known only by their shape, so there must be one number and a date. */
function delimitedFields(code: string) {
  const fields = code
    .split(/[|;^\t\r\n]/.test(code) ? /[|;^\t\r\n]/ : ',')
    .map((field) => field.trim());
  const dates = fields.map((field) => monthFirstOf(readDate(field)));
  const numbers = fields.filter((field, index) => /^\d{5,10}$/.test(field) && !dates[index]);
  const expiry = dates.filter(Boolean).sort().at(-1);
  if (numbers.length !== 1 || !expiry) return undefined;
  return { number: numbers[0] ?? '', expiry, name: fields.find(looksLikeName) ?? '' };
}

/** Nothing for a code of any other shape, or with an expiry that can't be read. */
export function readCardCode(scanned: string): Card | undefined {
  const code = scanned.trim();
  if (code.length > LONGEST_CODE) return undefined;
  const keyed = keyedFields(pairsIn(code));
  const fields = keyed.number ? keyed : delimitedFields(code);
  if (!fields || !/\d/.test(fields.number) || fields.number.length > LIMITS.memberNumber)
    return undefined;

  const memberExpiry = fields.expiry ? monthFirstOf(readDate(fields.expiry)) : null;
  if (memberExpiry === undefined) return undefined;
  return { memberNumber: fields.number, memberExpiry, scannedName: givenNameFirst(fields.name) };
}

/** What a list's column can hold, and the headers that people give each. */

import { z } from 'zod';
import { keysOf } from '../../domain/collections';
import { RACER_FIELD_LABELS } from '../../domain/fields';
import { foldForSearch } from '../../domain/search';

export const USE_LABELS = {
  ...RACER_FIELD_LABELS,
  name: 'Whole name',
  className: 'Class',
  state: 'State',
  registration: 'Rider registration',
  bikeRegistration: 'Bike registration',
  ignore: 'Ignored',
};

export type ColumnUse = keyof typeof USE_LABELS;
export const COLUMN_USES = keysOf(USE_LABELS);
export const columnUse = z.enum(COLUMN_USES, `A column is one of ${COLUMN_USES.join(', ')}.`);

/** The operator's own choices, by header. */
export type AssignedColumns = Record<string, ColumnUse>;

/** Letters and digits only, with every word for "number" as #. */
export function headerKey(header: string): string {
  return foldForSearch(header)
    .replace(/n[°º]|№/g, '#')
    .replace(/[^\p{L}\d#]/gu, '')
    .replace(/(number|num|nbr|no|nr)(?=\d{0,2}$)/, '#');
}

const WHOSE = '(riders?|racers?|drivers?|competitors?|participants?|entrants?|athletes?)';
const BIKE = '(bike|motorcycle|machine|vehicle)';
const CARD = '(ama|(ama)?(member|membership|card|licen[cs]e|lic))';
const EXPIRY = '(exp|expiry|expires|expire|expiration|valid(to|until|till|thru|through))';

/** Where two columns offer one thing, the one that fits the earlier pattern is used. */
const HEADERS: Record<Exclude<ColumnUse, 'ignore'>, string[]> = {
  number: [
    `(race|racing|riding|start|bike|comp|car)#|(class|race|number)?plate#?|bib#?`,
    `${WHOSE}#`,
    '#',
  ],
  firstName: [`${WHOSE}?(name)?((first|given|fore|christian|f)name|first|given)`],
  lastName: [`${WHOSE}?(name)?((last|family|sur|l)name|last|family)`],
  name: [`${WHOSE}(full)?name|fullname`, `${WHOSE}|name`],
  className: ['(race)?class(name|entered)?', 'category|cat', 'division'],
  hometown: [
    'hometown|(home)?(city|town)(and)?(state|st)',
    '(home)?(city|town)',
    'location|from|residence',
  ],
  state: ['(home)?(state|province)|stateprovince|st|prov'],
  sponsors: ['(team)?sponsors?|sponsors?team|sponsoredby|sponsorship|team(name)?'],
  bikeBrand: [`${BIKE}?(brand|make|manufacturer|mfg|mfr|model|(make|brand)(and)?model)|${BIKE}`],
  frameNumber: [`${BIKE}?(frame|chassis|vin)#?`],
  transponderId: ['(class|mylaps)?(transponder|tx|tran|trans|chip)(#|id|code)?|mylaps#?'],
  memberNumber: [`${CARD}(#|id)`, CARD],
  memberExpiry: [`${CARD}${EXPIRY}(date|on)?`, `${EXPIRY}(date|on)?`],
  notes: ['(announcers?)?(notes?|comments?|remarks?)'],
  registration: [`${WHOSE}(registration|id)`, 'registration(#|id)?|reg(#|id)'],
  bikeRegistration: ['carregistration'],
};

const PATTERNS = keysOf(HEADERS).flatMap((use) =>
  HEADERS[use].map((words, rank) => ({ use, rank, pattern: new RegExp(`^(${words})$`) })),
);

/** Ignores an index ("Sponsor 2") and, if needed to match, text in parentheses ("(MM/DD/YY)"). */
export function matchKnownHeader(header: string): { use: ColumnUse; rank: number } | undefined {
  for (const candidate of new Set([header, header.replace(/\([^()]*\)/g, '')])) {
    const key = headerKey(candidate).replace(/(?<=\D)\d{1,2}/, '');
    const known = PATTERNS.find(({ pattern }) => pattern.test(key));
    if (known) return known;
  }
  return undefined;
}

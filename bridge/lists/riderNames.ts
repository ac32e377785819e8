/** A first and a last name, from one column or two. */

import type { RacerDetails } from '../../domain/fields';
import type { WrittenEntry } from './columns';

type Name = Pick<RacerDetails, 'firstName' | 'lastName'>;

const SUFFIX = /^(jr|jnr|sr|snr|ii|iii|iv)\.?$/i;
const PARTICLE = /^(van|vande[nr]?|von|de[lnr]?|della|d[aiu]|d[ao]s|l[ae]|te[nr]|mac|mc|st\.?)$/i;
// Two capitals are more often a first name, as in "RJ Hampshire".
const FAMILY_IN_CAPITALS = /^((?:\p{Lu}[\p{Lu}'-]* )*?[\p{Lu}'-]{3,}) (\p{Lu}\p{Ll}.*)$/u;

/** Reads "Jo Smith", "Smith, Jo" and "SMITH Jo". */
export function splitName(whole: string): Name {
  const [beforeComma = '', ...afterComma] = whole.split(/ ?, ?/).filter(Boolean);
  const suffixes = afterComma.filter((part) => SUFFIX.test(part));
  const given = afterComma.filter((part) => !SUFFIX.test(part));
  const rest = [beforeComma, ...suffixes].join(' ');
  if (given.length > 0) return { firstName: given.join(' '), lastName: rest };

  const [, lastName, firstName] = FAMILY_IN_CAPITALS.exec(rest) ?? [];
  if (lastName && firstName && !SUFFIX.test(firstName) && !/^Ma?c\p{Lu}{2}/u.test(firstName)) {
    return { firstName, lastName };
  }

  const words = rest.split(' ');
  const lastWord = Math.max(
    0,
    words.findLastIndex((word) => !SUFFIX.test(word)),
  );
  const particle = words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  const start = particle > 0 ? particle : lastWord;
  return { firstName: words.slice(0, start).join(' '), lastName: words.slice(start).join(' ') };
}

/** Beside a column for one half of the name, a column headed "Name" holds the other half. */
export function nameOf({ name = '', firstName, lastName }: WrittenEntry): Name {
  const first = firstName ?? (lastName === undefined ? '' : name);
  const last = lastName ?? (firstName === undefined ? '' : name);
  if (!last) return splitName(name || first);
  if (first.endsWith(` ${last}`))
    return { firstName: first.slice(0, -last.length - 1), lastName: last };
  if (last.startsWith(`${first} `))
    return { firstName: first, lastName: last.slice(first.length + 1) };
  return { firstName: first, lastName: last };
}

/** How a racer's name is shown. Stored names never change with the format. */

import type { Racer } from './records';

type Named = Pick<Racer, 'firstName' | 'lastName'>;

export const NAME_FORMATS = ['firstLast', 'lastFirst', 'last', 'initialLast'] as const;
export type NameFormat = (typeof NAME_FORMATS)[number];

export function formatName(
  { firstName, lastName }: Named,
  format: NameFormat = 'firstLast',
): string {
  if (!firstName || format === 'last') return lastName;
  if (format === 'lastFirst') return `${lastName}, ${firstName}`;
  if (format === 'initialLast') return `${[...firstName][0]}. ${lastName}`;
  return `${firstName} ${lastName}`;
}

/** "#23 Jo Smith" */
export function plateAndName(racer: Named & Pick<Racer, 'number'>): string {
  return `#${racer.number} ${formatName(racer)}`;
}

/** What there is to say about a rider, large enough to read at arm's length. */

import type { Racer } from '../../../domain/records';
import { dotted } from '../../../domain/wording';
import { Words } from '../ui';

interface RiderFactsProps {
  racer: Racer;
  /** The most lines for the sponsors and for the notes. */
  lines?: number;
}

export function RiderFacts({ racer, lines }: RiderFactsProps) {
  const origin = dotted([racer.hometown, racer.bikeBrand]);
  return (
    <>
      {origin ? (
        <Words size="title" weight="500">
          {origin}
        </Words>
      ) : null}
      {racer.sponsors ? (
        <Words size="title" ink="secondary" numberOfLines={lines}>
          {racer.sponsors}
        </Words>
      ) : null}
      {racer.notes ? (
        <Words size="title" weight="500" ink="indigo" numberOfLines={lines}>
          {racer.notes}
        </Words>
      ) : null}
    </>
  );
}

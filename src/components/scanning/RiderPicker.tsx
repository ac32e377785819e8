/** Finds one rider by typing, starting from any that are already likely. */

import { useState } from 'react';
import { inPlateOrder } from '../../../domain/entryList';
import { classesLabel } from '../../../domain/labels';
import { formatName, plateAndName } from '../../../domain/names';
import type { Racer } from '../../../domain/records';
import { bestFirst, rankRacer, searchTerms } from '../../../domain/search';
import { dotted } from '../../../domain/wording';
import { useRaceDay } from '../../hooks';
import { Column, ListRow, NumberTile, SearchBox, Words } from '../ui';

interface RiderPickerProps {
  likely?: Racer[];
  warningFor?: (racer: Racer) => string | undefined;
  onPick: (racer: Racer) => void;
}

const MOST_SHOWN = 8;

export function RiderPicker({ likely = [], warningFor, onPick }: RiderPickerProps) {
  const { day } = useRaceDay();
  const [query, setQuery] = useState('');
  const terms = searchTerms(query);
  const found =
    terms.length > 0
      ? bestFirst(inPlateOrder(day.racers), (racer) => rankRacer(racer, terms))
      : likely;

  return (
    <Column gap="snug">
      <SearchBox label="Number, name or member number" value={query} onChange={setQuery} />
      {found.slice(0, MOST_SHOWN).map((racer) => {
        const classes = classesLabel(day, racer.id);
        const warning = warningFor?.(racer);
        return (
          <ListRow
            key={racer.id}
            label={dotted([plateAndName(racer), warning])}
            onPress={classes ? () => onPick(racer) : undefined}
          >
            <NumberTile text={racer.number} />
            <Column fill>
              <Words weight="500">{formatName(racer)}</Words>
              <Words size="detail" ink="secondary">
                {classes || 'Withdrawn'}
              </Words>
              {warning ? (
                <Words size="detail" weight="500" ink="amber">
                  {warning}
                </Words>
              ) : null}
            </Column>
          </ListRow>
        );
      })}
      {terms.length > 0 && found.length === 0 && <Words ink="faint">No rider matches.</Words>}
    </Column>
  );
}

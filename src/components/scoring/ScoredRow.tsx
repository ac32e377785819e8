/** One line of the score sheet: a place or a flag, the plate and the name. */

import type { ReactNode } from 'react';
import { listingOf } from '../../../domain/entryList';
import { formatName, plateAndName } from '../../../domain/names';
import { dotted } from '../../../domain/wording';
import { useAppearance, useRaceDay } from '../../hooks';
import { Badge, Column, ListRow, NumberTile, Words, type Status } from '../ui';

interface ScoredRowProps {
  /** An entry's id, or a muddy plate's. */
  id: string;
  standing: string;
  note?: Status;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ScoredRow({ id, standing, note, trailing, onPress }: ScoredRowProps) {
  const { textScale } = useAppearance();
  const racer = listingOf(useRaceDay().day, id)?.racer;
  return (
    <ListRow
      guarded
      label={dotted([standing, racer ? plateAndName(racer) : 'Muddy plate', note?.word])}
      tone={note?.tone === 'faint' ? undefined : note?.tone}
      trailing={trailing}
      onPress={onPress}
    >
      {standing ? (
        <Words weight="700" centred style={{ minWidth: 38 * textScale }}>
          {standing}
        </Words>
      ) : null}
      <NumberTile text={racer?.number ?? '?'} />
      <Column fill>
        <Words weight="500" numberOfLines={2}>
          {racer ? formatName(racer) : 'Muddy plate'}
        </Words>
        {note && <Badge bare {...note} />}
      </Column>
    </ListRow>
  );
}

/** Every correction to one line of the score sheet. */

import { useState } from 'react';
import { finishLabel } from '../../../domain/announcing';
import { listingOf } from '../../../domain/entryList';
import { plateAndName } from '../../../domain/names';
import type { ScoreMark } from '../../../domain/scoring/scoreSheet';
import { dotted } from '../../../domain/wording';
import { useRaceDay, type Scoring } from '../../hooks';
import { Button, Chip, Column, MenuItem, Row, SectionLabel, Sheet, Words } from '../ui';
import { ScoredRow } from './ScoredRow';

interface PlaceMenuProps {
  id: string;
  scoring: Scoring;
  onClose: () => void;
}

export function PlaceMenu({
  id,
  scoring: { sheet, rows, missing, mark },
  onClose,
}: PlaceMenuProps) {
  const racer = listingOf(useRaceDay().day, id)?.racer;
  const [inserting, setInserting] = useState(false);
  const row = rows.find(({ entryId }) => entryId === id);
  const place = row?.place;
  const places = Array.from(
    { length: sheet.order.length + (place ? 0 : 1) },
    (_, index) => index + 1,
  );
  const title = dotted([row && finishLabel(row), racer ? plateAndName(racer) : 'Muddy plate']);

  function finishWith(last: ScoreMark) {
    mark(last);
    onClose();
  }

  if (inserting) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Words ink="secondary">Choose the place. Everyone from there on moves down one.</Words>
        <Row wrap>
          {places.map((to) => (
            <Chip
              key={to}
              title={finishLabel({ place: to, flag: 'finished' })}
              label={`Insert at place ${to}`}
              chosen={to === place}
              onPress={() => finishWith({ kind: 'insert', id, place: to })}
            />
          ))}
        </Row>
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {place ? (
        <Row>
          <Button
            large
            grow
            look="outlined"
            icon="arrow-up"
            title="Move up"
            disabled={place === 1}
            onPress={() => mark({ kind: 'insert', id, place: place - 1 })}
          />
          <Button
            large
            grow
            look="outlined"
            icon="arrow-down"
            title="Move down"
            disabled={place === places.length}
            onPress={() => mark({ kind: 'insert', id, place: place + 1 })}
          />
        </Row>
      ) : null}
      <Column>
        <MenuItem
          icon="enter-outline"
          title="Insert at a place"
          onPress={() => setInserting(true)}
        />
        {racer && (
          <MenuItem
            icon="warning-outline"
            title="Mark DNF"
            onPress={() => finishWith({ kind: 'flag', ids: [id], flag: 'dnf' })}
          />
        )}
        {racer && (
          <MenuItem
            icon="ban-outline"
            title="Mark DNS"
            onPress={() => finishWith({ kind: 'flag', ids: [id], flag: 'dns' })}
          />
        )}
        {row && (
          <MenuItem
            destructive
            icon="trash-outline"
            title="Remove from the order"
            onPress={() => finishWith({ kind: 'remove', id })}
          />
        )}
      </Column>
      {!racer && missing.length > 0 && (
        <Column gap="snug">
          <SectionLabel title="Who was it?" />
          {missing.map(({ entry }) => (
            <ScoredRow
              key={entry.id}
              id={entry.id}
              standing=""
              onPress={() => finishWith({ kind: 'name', muddyId: id, id: entry.id })}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}

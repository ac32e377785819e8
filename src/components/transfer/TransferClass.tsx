/** The event's classes, for moving an entry to one of them. */

import { useMemo, useState } from 'react';
import { classesByName, type Listing } from '../../../domain/entryList';
import { className } from '../../../domain/labels';
import type { RaceClass } from '../../../domain/records';
import { transferChoice } from '../../../domain/transfers';
import { useRaceDay } from '../../hooks';
import { EntryScreen } from '../racer/EntryScreen';
import { LongList, SectionLabel, Toolbar } from '../ui';
import { ClassRow } from './ClassRow';
import { TransferSheet } from './TransferSheet';

export function TransferClass({ entry, racer }: Listing) {
  const { day } = useRaceDay();
  const classes = useMemo(() => classesByName(day.classes), [day.classes]);
  const [chosen, setChosen] = useState<RaceClass>();
  return (
    <EntryScreen title="Transfer Class" entry={entry} racer={racer}>
      <Toolbar>
        <SectionLabel title={`Move from ${className(day, entry.classId)} to`} />
      </Toolbar>
      <LongList
        items={classes}
        keyOf={(raceClass) => raceClass.id}
        renderRow={(raceClass) => (
          <ClassRow
            choice={transferChoice(day, entry, raceClass)}
            onChoose={() => setChosen(raceClass)}
          />
        )}
      />
      {chosen && (
        <TransferSheet
          entry={entry}
          racer={racer}
          choice={transferChoice(day, entry, chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </EntryScreen>
  );
}

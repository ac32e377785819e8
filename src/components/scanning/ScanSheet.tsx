/** What a scan found, over the camera. */

import { router } from 'expo-router';
import type { Card } from '../../../domain/cards/card';
import { doubtAbout, possibleHolders } from '../../../domain/cards/cardHolders';
import { cardLabel, classesLabel } from '../../../domain/labels';
import { requireRow } from '../../../domain/raceDay';
import type { Racer } from '../../../domain/records';
import { hasIssue } from '../../../domain/verdicts';
import { usePlaces, useRaceDay, type Scan } from '../../hooks';
import { CheckInAll } from '../racer/CheckInAll';
import { Checks } from '../racer/Checks';
import { RiderHeading } from '../racer/RiderHeading';
import { Button, Sheet, Words } from '../ui';
import { RawCode } from './RawCode';
import { RiderPicker } from './RiderPicker';

interface ScanSheetProps {
  scan: Scan;
  onCardClaimed: (racer: Racer, card: Card) => void;
  onClose: () => void;
}

const DEAD_ENDS = {
  otherEvent: [
    'That code is from another event',
    'Search for the rider by number or name instead.',
  ],
  withdrawn: ['That entry was withdrawn', 'Only the scoring computer can put it back.'],
} as const;

export function ScanSheet({ scan, onCardClaimed, onClose }: ScanSheetProps) {
  const { day } = useRaceDay();
  const places = usePlaces();

  if (scan.found === 'rider') {
    const entry = requireRow(day, 'entries', scan.entryId);
    const racer = requireRow(day, 'racers', entry.racerId);
    const openRacer = () => {
      onClose();
      router.push(places.entry(entry.id));
    };
    return (
      <Sheet
        title={hasIssue(entry) ? 'This rider has an issue' : 'Ready to check in'}
        onClose={onClose}
      >
        <RiderHeading racer={racer} detail={classesLabel(day, racer.id)} />
        <Checks entry={entry} racer={racer} />
        <CheckInAll racer={racer} onDone={onClose} />
        <Button title="Open racer" look="outlined" onPress={openRacer} />
      </Sheet>
    );
  }

  if (scan.found === 'unclaimedCard') {
    const { card } = scan;
    return (
      <Sheet title="Whose card is this?" onClose={onClose}>
        <Words ink="secondary">
          {cardLabel(card)}. Nothing is filled in until you choose the rider.
        </Words>
        <RiderPicker
          likely={possibleHolders(day, card)}
          warningFor={(racer) => doubtAbout(day, card, racer)}
          onPick={(racer) => onCardClaimed(racer, card)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={scan.found === 'unknown' ? 'Unknown code' : DEAD_ENDS[scan.found][0]}
      onClose={onClose}
    >
      {scan.found === 'unknown' ? (
        <RawCode text={scan.text} />
      ) : (
        <Words ink="secondary">{DEAD_ENDS[scan.found][1]}</Words>
      )}
      <Button title="Scan the next" onPress={onClose} />
    </Sheet>
  );
}

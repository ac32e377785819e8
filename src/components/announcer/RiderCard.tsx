/** The announcer's full card for one rider. */

import { router } from 'expo-router';
import { acceptedFinishes, finishLabel } from '../../../domain/announcing';
import { classesLabel, motoLabel } from '../../../domain/labels';
import { requireRow } from '../../../domain/raceDay';
import { usePlaces, useRaceDay } from '../../hooks';
import { RiderHeading } from '../racer/RiderHeading';
import { Button, Column, SectionLabel, Sheet, Words } from '../ui';
import { RiderFacts } from './RiderFacts';

interface RiderCardProps {
  entryId: string;
  onClose: () => void;
}

export function RiderCard({ entryId, onClose }: RiderCardProps) {
  const { day } = useRaceDay();
  const places = usePlaces();
  const racer = requireRow(day, 'racers', requireRow(day, 'entries', entryId).racerId);
  const finishes = acceptedFinishes(day, racer.id);

  function openRacer() {
    onClose();
    router.push(places.entry(entryId));
  }

  return (
    <Sheet title="Rider card" onClose={onClose}>
      <RiderHeading racer={racer} detail={classesLabel(day, racer.id)} />
      <Column gap="snug">
        <RiderFacts racer={racer} />
        {finishes.length > 0 && <SectionLabel title="Earlier today" />}
        {finishes.map(({ moto, row }) => (
          <Words key={moto.id} size="title">
            {finishLabel(row)} in {motoLabel(day, moto)}
          </Words>
        ))}
      </Column>
      <Button title="Open racer" look="outlined" onPress={openRacer} />
    </Sheet>
  );
}

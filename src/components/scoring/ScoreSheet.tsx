/** The score sheet of the moto in the address. */

import { useLocalSearchParams } from 'expo-router';
import { usePlaces, useRaceDay } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Guidance } from '../ui';
import { MotoSheet } from './MotoSheet';

export function ScoreSheet() {
  const { motoId } = useLocalSearchParams<{ motoId: string }>();
  const moto = useRaceDay().day.motos.get(motoId);
  const places = usePlaces();
  if (moto) return <MotoSheet key={moto.id} moto={moto} />;
  return (
    <EventScreen title="Manual Scoring" parent={places.scoring}>
      <Guidance
        icon="flag-outline"
        title="No such moto"
        body="Go back and choose one from the list."
      />
    </EventScreen>
  );
}

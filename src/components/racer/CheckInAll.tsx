/** The one tap that checks a rider in to every class that they have not yet been. */

import { entriesOf } from '../../../domain/lineups';
import type { Racer } from '../../../domain/records';
import { useCheckIn, useRaceDay } from '../../hooks';
import { Button } from '../ui';

interface CheckInAllProps {
  racer: Racer;
  onDone?: () => void;
}

export function CheckInAll({ racer, onDone }: CheckInAllProps) {
  const entries = entriesOf(useRaceDay().day, racer.id);
  const checkIn = useCheckIn();
  const waiting = entries.filter((entry) => !entry.checkedIn);
  if (entries.length === 0) return null;
  // It stays in place when done, so that a second tap lands on nothing else.
  if (waiting.length === 0)
    return <Button large disabled icon="checkmark-circle" title="Checked in" onPress={() => {}} />;
  return (
    <Button
      large
      icon="log-in-outline"
      title={entries.length > 1 ? 'Check in all classes' : 'Check in'}
      onPress={async () => (await checkIn(racer, waiting)) && onDone?.()}
    />
  );
}

/** Keeps each plate where it was when the sheet opened. A late rider goes last; one who left stays. */

import { useState } from 'react';
import { listingOf, type Listing } from '../../domain/entryList';
import { useRaceDay } from './useRaceDay';

export function usePlateGrid(riders: Listing[]) {
  const { day } = useRaceDay();
  const riding = riders.map(({ entry }) => entry.id);
  const [seats, setSeats] = useState({ ids: riding, openedWith: riding.length });
  const late = riding.filter((id) => !seats.ids.includes(id));
  if (late.length > 0)
    setSeats({ ids: [...seats.ids, ...late], openedWith: seats.openedWith || late.length });
  return {
    grid: seats.ids.flatMap((id) => listingOf(day, id) ?? []),
    openedWith: seats.openedWith,
  };
}

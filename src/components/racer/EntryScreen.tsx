/** A screen about one entry, reached from Racer Detail. */

import type { ReactNode } from 'react';
import type { Listing } from '../../../domain/entryList';
import { plateAndName } from '../../../domain/names';
import { usePlaces } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';

interface EntryScreenProps extends Listing {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function EntryScreen({ entry, racer, ...screen }: EntryScreenProps) {
  return (
    <EventScreen subtitle={plateAndName(racer)} parent={usePlaces().entry(entry.id)} {...screen} />
  );
}

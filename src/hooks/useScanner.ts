/** What the desk's scanner does with an entry code or a membership card. */

import { router } from 'expo-router';
import { useState } from 'react';
import type { Card } from '../../domain/cards/card';
import { readCardCode } from '../../domain/cards/cardCode';
import { doubtAbout, possibleHolders, recordCard } from '../../domain/cards/cardHolders';
import { clockTime } from '../../domain/dates';
import { entryIdIn } from '../../domain/entryCodes';
import { riderLabel } from '../../domain/labels';
import { entriesOf } from '../../domain/lineups';
import type { Entry, Racer } from '../../domain/records';
import { usePlaces, useRaceDay } from './useRaceDay';
import { useSubmit } from './useSubmit';
import { useToasts } from './useToasts';

export type Scan =
  | { found: 'rider'; entryId: string }
  | { found: 'unclaimedCard'; card: Card }
  | { found: 'otherEvent' | 'withdrawn' }
  | { found: 'unknown'; text: string };

export function useScanner() {
  const { day } = useRaceDay();
  const places = usePlaces();
  const submit = useSubmit();
  const toasts = useToasts();
  const [scan, setScan] = useState<Scan>();

  function showRider(entry: Entry) {
    const isAllIn = entriesOf(day, entry.racerId).every(({ checkedIn }) => checkedIn);
    if (!isAllIn || !entry.checkedInAt) return setScan({ found: 'rider', entryId: entry.id });
    setScan(undefined);
    toasts.confirm(
      `${riderLabel(day, entry)} already checked in at ${clockTime(entry.checkedInAt)}`,
    );
    router.push(places.entry(entry.id));
  }

  /** Shows a rider, first recording their card where there is one. */
  async function pick(racer: Racer, card?: Card) {
    const [entry] = entriesOf(day, racer.id);
    if (entry && (!card || (await submit([recordCard(card, racer, entry)])))) showRider(entry);
  }

  function read(text: string) {
    const entryId = entryIdIn(text);
    if (entryId !== undefined) {
      const entry = day.entries.get(entryId);
      return entry && !entry.withdrawn
        ? showRider(entry)
        : setScan({ found: entry ? 'withdrawn' : 'otherEvent' });
    }
    const card = readCardCode(text);
    if (!card) return setScan({ found: 'unknown', text });
    const [holder, rival] = possibleHolders(day, card);
    if (holder && !rival && !doubtAbout(day, card, holder)) void pick(holder, card);
    else setScan({ found: 'unclaimedCard', card });
  }

  return { scan, read, pick, next: () => setScan(undefined) };
}

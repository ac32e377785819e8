/** An entry code opened by the phone's own camera app. It names no event, so the last one is used. */

import { Redirect, useLocalSearchParams } from 'expo-router';
import { useSettings } from '../../../src/hooks';
import { placesIn } from '../../../src/services/places';

export default function EntryLinkRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { lastEventId } = useSettings();
  return <Redirect href={lastEventId ? placesIn(lastEventId).entry(entryId) : '/'} />;
}

/** A screen inside an event: it has the connection banner, and Back leads to Home by default. */

import { useStore } from 'zustand';
import { FeedContext, useProvided } from '../../contexts/storeContexts';
import { usePlaces } from '../../hooks';
import { SyncBanner } from '../sync/SyncBanner';
import { Screen, type ScreenProps } from '../ui';

interface EventScreenProps extends Omit<ScreenProps, 'banner'> {
  /** Always shows exactly one banner, so that nothing under it moves when the signal does. */
  steadyBanner?: boolean;
}

export function EventScreen({ steadyBanner, ...screen }: EventScreenProps) {
  const { store } = useProvided(FeedContext);
  const desktopAway = useStore(store, (state) => state.desktopAway);
  const uncached = useStore(store, (state) => state.uncached);
  return (
    <Screen
      parent={usePlaces().home}
      banner={<SyncBanner steady={steadyBanner} desktopAway={desktopAway} uncached={uncached} />}
      {...screen}
    />
  );
}

/** Renders one of `animatedScreens` once their bundle has loaded. */

import { useEffect, useState } from 'react';
import { SECOND } from '../../../domain/limits';
import { useBundle } from '../../hooks';
import { Awaiting } from '../ui';
import { EventScreen } from './EventScreen';

interface AnimatedScreenProps {
  name: keyof Awaited<ReturnType<typeof importAnimatedScreens>>;
}

const BUNDLE_NAME = 'animatedScreens';
// Lets the first screen render before this bundle is evaluated.
const PRELOAD_DELAY_MS = SECOND;

function importAnimatedScreens() {
  return import('./animatedScreens');
}

/** On a first visit this runs during sign-in, so the screens open offline without a service worker. */
export function usePreloadAnimatedScreens(): void {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setEnabled(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useBundle(BUNDLE_NAME, importAnimatedScreens, enabled);
}

export function AnimatedScreen({ name }: AnimatedScreenProps) {
  const { data: screens, error, retry } = useBundle(BUNDLE_NAME, importAnimatedScreens);
  if (!screens) {
    return (
      <EventScreen title="Gatehand">
        <Awaiting what="this screen" error={error} onRetry={retry} />
      </EventScreen>
    );
  }
  const Content = screens[name];
  return <Content />;
}

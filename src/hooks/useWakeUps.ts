/** Sends and reads at once when the network or the app comes back, or another tab has worked. */

import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onNetworkChange } from '../services/network';
import { onOtherTabWrite } from '../services/otherTabs';
import type { Shift } from '../stores/shift';

export function useWakeUps(shift: Shift, queries: QueryClient): void {
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') shift.sendNow();
    });
    const stopWatchingNetwork = onNetworkChange((connected) => {
      onlineManager.setOnline(connected);
      if (connected) shift.sendNow();
      else shift.setOffline(true);
    });
    const stopWatchingTabs = onOtherTabWrite(() => {
      void shift.reload();
      void queries.invalidateQueries({ queryKey: ['day'] });
    });
    return () => {
      foreground.remove();
      stopWatchingNetwork();
      stopWatchingTabs();
    };
  }, [shift, queries]);
}

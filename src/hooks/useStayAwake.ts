/** Keeps the display on while this screen is in view. */

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';

export function useStayAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // A browser refuses over plain HTTP or on a low battery, and lets go when its tab is hidden.
      const hold = () => activateKeepAwakeAsync(tag).catch(() => {});
      let held = hold();
      const foreground = AppState.addEventListener('change', (state) => {
        if (state === 'active') held = hold();
      });
      return () => {
        foreground.remove();
        held.then(() => deactivateKeepAwake(tag)).catch(() => {});
      };
    }, [tag]),
  );
}

/** Asks for the camera, and says whether it can be used. */

import type { CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { openCamera } from '../services/camera';

interface CameraState {
  /** Absent while starting, and when there is a problem. */
  View?: typeof CameraView;
  problem?: 'denied' | 'unavailable';
}

export type Camera = ReturnType<typeof useCamera>;

export function useCamera() {
  const [state, setState] = useState<CameraState>({});

  useEffect(() => {
    openCamera({ ask: true }).then(
      (View) => setState(View ? { View } : { problem: 'denied' }),
      () => setState({ problem: 'unavailable' }),
    );
    // The user may be coming back from giving permission in the settings.
    const foreground = AppState.addEventListener('change', async (appState) => {
      const View =
        appState === 'active' && (await openCamera({ ask: false }).catch(() => undefined));
      if (View) setState({ View });
    });
    return () => foreground.remove();
  }, []);

  return { ...state, fail: () => setState({ problem: 'unavailable' }) };
}

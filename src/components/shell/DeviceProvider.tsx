/** Starts the device's stores, and dresses everything under it in the chosen theme. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { AppearanceContext } from '../../contexts/AppearanceContext';
import { ClientContext } from '../../contexts/ClientContext';
import { DeviceContext, type Device } from '../../contexts/storeContexts';
import { useReducedMotion } from '../../hooks';
import { prepareOfflineStart } from '../../services/offlineStart';
import type { Connect } from '../../services/raceClient';
import { deviceShelf } from '../../services/shelf';
import { createDeviceSettings } from '../../stores/deviceSettings';
import { createSession } from '../../stores/session';
import { createToasts } from '../../stores/toasts';
import { PALETTES, TEXT_SCALES } from '../../theme';

interface DeviceProviderProps {
  children: ReactNode;
}

function createDevice(connect: Connect): Device {
  const settings = createDeviceSettings(deviceShelf(AsyncStorage));
  return {
    settings,
    session: createSession(connect, AsyncStorage, settings),
    toasts: createToasts(),
  };
}

export function DeviceProvider({ children }: DeviceProviderProps) {
  const connect = useContext(ClientContext);
  const [device] = useState(() => createDevice(connect));
  const restored = useStore(device.session.store, (state) => state.restored);
  const { theme, textSize } = useStore(device.settings.store);
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const reducedMotion = useReducedMotion();
  const appearance = {
    palette: PALETTES[isDark ? 'dark' : 'light'],
    textScale: TEXT_SCALES[textSize],
    reducedMotion,
  };

  useEffect(() => {
    // Offline, this fails and the worker that is already installed carries on.
    prepareOfflineStart().catch(() => {});
    return device.session.start();
  }, [device]);

  return (
    <DeviceContext value={device}>
      <AppearanceContext value={appearance}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {restored && children}
      </AppearanceContext>
    </DeviceContext>
  );
}

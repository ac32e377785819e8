/** The device's settings, and the way to change them. */

import { useStore } from 'zustand';
import { DeviceContext, useProvided } from '../contexts/storeContexts';

export function useSettings() {
  const { settings } = useProvided(DeviceContext);
  return { ...useStore(settings.store), changeSettings: settings.change };
}

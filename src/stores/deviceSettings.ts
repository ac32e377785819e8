/** Choices that belong to the device, whoever is signed in. */

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { keysOf } from '../../domain/collections';
import { NAME_FORMATS } from '../../domain/names';
import type { Shelf } from '../services/shelf';

const settings = z.object({
  theme: z.enum(['light', 'dark', 'system']).catch('system'),
  textSize: z.enum(['standard', 'large', 'largest']).catch('standard'),
  nameFormat: z.enum(NAME_FORMATS).catch('firstLast'),
  showFrameNumber: z.boolean().catch(false),
  lastEventId: z.string().catch(''),
  /** The code from a join link, until someone is signed in to join with it. */
  pendingJoinCode: z.string().catch(''),
  /** The sign-in code that is on its way. The app may restart while the user reads their mail. */
  pendingSignIn: z.object({ email: z.string(), expiresAt: z.number() }).nullable().catch(null),
  /** The server that the user chose in place of the build's own. */
  server: z.string().catch(''),
  /** How far the server's clock was last known to be ahead of this device's, in milliseconds. */
  clockOffset: z.number().catch(0),
});

export type DeviceSettings = z.infer<typeof settings>;
export type SettingsStore = ReturnType<typeof createDeviceSettings>;

export function createDeviceSettings(shelf: Shelf) {
  const store = createStore<DeviceSettings>(() => settings.parse({}));
  // Each setting has its own key, so running on the defaults for a while overwrites none.
  return {
    store,
    async load(): Promise<void> {
      const stored = await shelf.read(keysOf(settings.shape)).catch(() => []);
      store.setState(settings.parse(Object.fromEntries(stored)));
    },
    /** A choice that can't be stored still holds until the app closes. */
    change(patch: Partial<DeviceSettings>): void {
      store.setState(patch);
      shelf.write(patch).catch(() => {});
    },
  };
}

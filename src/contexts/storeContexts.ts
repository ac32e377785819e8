/** The stores that screens reach for: the device's, the signed-in user's and the open event's. */

import { createContext, useContext, type Context } from 'react';
import type { EventFeed, EventView } from '../stores/eventFeed';
import type { SettingsStore } from '../stores/deviceSettings';
import type { Session } from '../stores/session';
import type { Shift } from '../stores/shift';
import type { Toasts } from '../stores/toasts';

export interface Device {
  settings: SettingsStore;
  session: Session;
  toasts: Toasts;
}

export const DeviceContext = createContext<Device | undefined>(undefined);
export const ShiftContext = createContext<Shift | undefined>(undefined);
export const FeedContext = createContext<EventFeed | undefined>(undefined);
export const EventViewContext = createContext<EventView | undefined>(undefined);

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('A screen is outside the provider that it needs');
  return value;
}

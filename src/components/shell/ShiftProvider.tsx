/** Hands a user's shift to their screens, with a query cache that ends when they sign out. */

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ShiftContext } from '../../contexts/storeContexts';
import { useLastEvent, useToasts, useWakeUps } from '../../hooks';
import type { Shift } from '../../stores/shift';

interface ShiftProviderProps {
  shift: Shift;
  children: ReactNode;
}

// Calls are always tried, since a track's own network can reach the server with no internet.
const defaultOptions = {
  queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

export function ShiftProvider({ shift, children }: ShiftProviderProps) {
  const [queries] = useState(() => new QueryClient({ defaultOptions }));
  const { dismiss } = useToasts();
  useWakeUps(shift, queries);
  useLastEvent();
  // The next user must not be offered this one's Undo.
  useEffect(() => dismiss, [dismiss]);

  return (
    <ShiftContext value={shift}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ShiftContext>
  );
}

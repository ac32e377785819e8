/** Loads a module that the web build puts in a separate bundle, and retries until it arrives. */

import { QueryClient, useQuery } from '@tanstack/react-query';
import { SECOND } from '../../domain/limits';
import { Unreachable } from '../services/raceClient';

const RETRY_INTERVAL_MS = 5 * SECOND;

// Code belongs to no user, so this client outlives each session's.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: Infinity,
      gcTime: Infinity,
      structuralSharing: false,
      retry: false,
      refetchInterval: (query) => (query.state.data ? false : RETRY_INTERVAL_MS),
    },
  },
});

export function useBundle<Exports>(
  name: string,
  importBundle: () => Promise<Exports>,
  enabled = true,
) {
  const { data, errorUpdateCount, refetch } = useQuery(
    { queryKey: [name], queryFn: importBundle, enabled },
    queryClient,
  );
  return { data, error: errorUpdateCount > 0 ? new Unreachable() : null, retry: refetch };
}

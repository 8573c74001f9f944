import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isTemporaryError } from '../api/errors';
import { online } from '../api/online';

const FRESH_MS = 30_000;
const RETRIES = 2;

declare module '@tanstack/react-query' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions
  interface Register {
    /** A query is saved on the phone unless `saved` is false. `first` is the last to make room. */
    queryMeta: { saved?: false | 'first' };
  }
}

onlineManager.setEventListener((setOnline) => online.subscribe(() => setOnline(online.get())));

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      gcTime: Infinity,
      retry: (failures, error) => failures < RETRIES && isTemporaryError(error),
      // Returning to the app and reconnecting are handled in refreshing.ts.
      refetchOnWindowFocus: false,
    },
    // A write fails at once when offline. It is never held back to fire later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

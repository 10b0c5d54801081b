import { QueryClient } from '@tanstack/react-query';

export const queryCache = new QueryClient({
  defaultOptions: {
    // Offline, a call fails at once and the screen says so, where a paused one would load for ever.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 60_000 },
    mutations: { networkMode: 'always' },
  },
});

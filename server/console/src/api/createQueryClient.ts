import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Offline, a request fails at once and says so, instead of waiting unseen.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      // A refetch on focus could swap the record that an editor is about to act on.
      queries: {networkMode, retry: false, refetchOnWindowFocus: false},
      mutations: {networkMode},
    },
  });
}

import { QueryClient } from '@tanstack/react-query';

// The log is local: a query needs no network, fails for good, and is stale only after a write.
const LOCAL = { networkMode: 'always', retry: false, staleTime: Infinity } as const;

export function newQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: LOCAL } });
}

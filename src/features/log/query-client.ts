import { notifyManager, QueryClient } from '@tanstack/react-query';

// The log is local: a query needs no network, fails for good, and is stale only after a write.
const LOCAL = { networkMode: 'always', retry: false, staleTime: Infinity } as const;

// Left alone it waits for a timer before it tells the screens, which can cost a frame.
notifyManager.setScheduler(queueMicrotask);

export function newQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: LOCAL } });
}

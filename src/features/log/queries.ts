import {
  infiniteQueryOptions,
  keepPreviousData,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { type Batch, type Stage, STAGES } from '@/domain/batch';
import type { Edit } from '@/domain/edits';
import type { Summary } from '@/domain/summary';
import { buzzSaved } from '@/platform/haptics';
import type { Alongside, ListQuery, Log } from '@/store/types';

import { useLog } from './LogProvider';
import { batchKey, LISTS } from './refresh';

const PAGE_SIZE = 30;

const batchOf = (log: Log, id: string) =>
  queryOptions({
    queryKey: batchKey(id),
    queryFn: () => log.get(id),
    // An edit shares what it leaves alone already, so a long ledger need not be compared for that.
    structuralSharing: false,
  });

/** `data` is null for a batch that does not exist. */
export function useBatch(id: string): UseQueryResult<Batch | null> {
  return useQuery(batchOf(useLog(), id));
}

export function useFetchBatch(): (id: string) => Promise<Batch | null> {
  const log = useLog();
  const client = useQueryClient();
  return (id) => client.fetchQuery(batchOf(log, id));
}

/** The ones that exist, in the order asked for. */
export function useBatches(ids: string[]): UseQueryResult<Batch[]> {
  const log = useLog();
  return useQuery({
    queryKey: [LISTS, 'batches', ids],
    queryFn: async () =>
      (await Promise.all(ids.map((id) => log.get(id)))).filter((batch) => !!batch),
    gcTime: 0,
  });
}

export interface Summaries {
  /** The pages read so far; undefined until the first one is in. */
  summaries: Summary[] | undefined;
  error: Error | null;
  loadMore(): void;
  retry(): void;
}

const topOf = (log: Log, query: ListQuery) =>
  queryOptions({
    queryKey: [LISTS, 'top', query],
    queryFn: () => log.list(query, { offset: 0, limit: PAGE_SIZE }),
  });

const pagesOf = (log: Log, query: ListQuery) =>
  infiniteQueryOptions({
    queryKey: [LISTS, query],
    queryFn({ pageParam: offset, client }) {
      const ahead = client.getQueryState(topOf(log, query).queryKey);
      if (offset === 0 && ahead?.data && !ahead.isInvalidated) return ahead.data;
      return log.list(query, { offset, limit: PAGE_SIZE });
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    // A list that is no longer shown would come back stale, and with all its pages to read again.
    gcTime: 2000,
  });

const countsOf = (log: Log) =>
  queryOptions({
    queryKey: [LISTS, 'counts'],
    async queryFn() {
      const counts = await log.countByStage();
      const all = STAGES.reduce((sum, stage) => sum + counts[stage], 0);
      return { ...counts, all, active: all - counts.archived };
    },
  });

/** Reads what a list's first draw needs. A failure is left for its screen to meet and show. */
export async function readAhead(client: QueryClient, log: Log, query: ListQuery): Promise<void> {
  await Promise.all([
    client.prefetchInfiniteQuery(pagesOf(log, query)),
    client.prefetchQuery(countsOf(log)),
  ]);
}

interface Prefetch {
  batch(id: string): Promise<void>;
  /** A list's first page. The list starts from it, unless the log has changed since. */
  top(query: ListQuery): Promise<void>;
}

export function usePrefetch(): Prefetch {
  const log = useLog();
  const client = useQueryClient();
  return {
    batch: (id) => client.prefetchQuery(batchOf(log, id)),
    top: (query) => client.prefetchQuery(topOf(log, query)),
  };
}

/** While a new query loads, the last one's rows stay, so that a list never blinks. */
export function useSummaries(query: ListQuery): Summaries {
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    ...pagesOf(useLog(), query),
    placeholderData: keepPreviousData,
  });
  return {
    summaries: useMemo(() => data?.pages.flat(), [data]),
    error,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    retry: () => void refetch(),
  };
}

/** How many batches each of a list's filters would give. */
export function useStageCounts(): Record<Stage | 'active' | 'all', number> | undefined {
  return useQuery(countsOf(useLog())).data;
}

interface Writes {
  add(batch: Batch, alongside?: Alongside): Promise<void>;
  edit(id: string, edit: Edit): Promise<void>;
  remove(id: string): Promise<void>;
  undelete(id: string): Promise<void>;
}

/** The brewer's own writes, each of which buzzes once it is committed. */
export function useWrites(): Writes {
  const log = useLog();
  return useMemo(
    () => ({
      add: (batch, alongside) => log.add(batch, alongside).then(buzzSaved),
      edit: (id, edit) => log.update(id, edit).then(buzzSaved),
      remove: (id) => log.delete(id).then(buzzSaved),
      undelete: (id) => log.undelete(id).then(buzzSaved),
    }),
    [log],
  );
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { BoardSort, ListQuery } from '@/store/types';

import { useToday } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { readAhead } from '../log/queries';

import type { Shelf } from './StageChips';
import { rememberSort, SORT_QUERY } from './sort';

export interface BoardView {
  shelf: Shelf;
  search: string;
  sort: BoardSort;
  query: ListQuery;
  queryOn(shelf: Shelf): ListQuery;
  setShelf(shelf: Shelf): void;
  setSearch(search: string): void;
  setSort(sort: BoardSort): void;
}

/** Which batches the board shows, and in what order. */
export function useBoardView(): BoardView {
  const today = useToday();
  const [shelf, setShelf] = useState<Shelf>('active');
  const [search, setSearch] = useState('');
  const client = useQueryClient();
  const sort = useQuery(SORT_QUERY).data ?? 'newest';

  const log = useLog();
  const queryOn = (one: Shelf): ListQuery => ({
    stage: one === 'ready' ? { readyBy: today } : one,
    search,
    sort,
  });
  const wanted = useRef(shelf);
  return {
    shelf,
    search,
    sort,
    query: queryOn(shelf),
    queryOn,
    // With its batches in hand first, the list is drawn only once.
    async setShelf(chosen) {
      wanted.current = chosen;
      await readAhead(client, log, queryOn(chosen));
      setShelf(wanted.current);
    },
    setSearch,
    setSort(chosen) {
      client.setQueryData(SORT_QUERY.queryKey, chosen);
      rememberSort(chosen);
    },
  };
}

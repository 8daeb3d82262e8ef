import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { BoardSort, ListQuery } from '@/store/types';

import { useToday } from '../display/DisplayProvider';

import type { Shelf } from './StageChips';
import { rememberSort, SORT_QUERY } from './sort';

export interface BoardView {
  shelf: Shelf;
  search: string;
  sort: BoardSort;
  query: ListQuery;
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

  const stage = shelf === 'ready' ? { readyBy: today } : shelf;
  return {
    shelf,
    search,
    sort,
    query: { stage, search, sort },
    setShelf,
    setSearch,
    setSort(chosen) {
      client.setQueryData(SORT_QUERY.queryKey, chosen);
      rememberSort(chosen);
    },
  };
}

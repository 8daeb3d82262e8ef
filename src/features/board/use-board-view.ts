import { useEffect, useState } from 'react';

import type { BoardSort, ListQuery } from '@/store/types';

import { useToday } from '../display/DisplayProvider';

import type { Shelf } from './StageChips';
import { rememberedSort, rememberSort } from './sort';

export interface BoardView {
  shelf: Shelf;
  search: string;
  /** Null until the remembered one is read. `query` meanwhile asks for the usual order. */
  sort: BoardSort | null;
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
  const [sort, setSort] = useState<BoardSort | null>(null);
  useEffect(() => void rememberedSort().then((kept) => setSort((chosen) => chosen ?? kept)), []);

  const stage = shelf === 'ready' ? { readyBy: today } : shelf;
  return {
    shelf,
    search,
    sort,
    query: { stage, search, sort: sort ?? 'newest' },
    setShelf,
    setSearch,
    setSort(chosen) {
      setSort(chosen);
      rememberSort(chosen);
    },
  };
}

import { storage } from '@/platform/storage';
import type { BoardSort } from '@/store/types';

const KEY = 'board-sort';

export const SORT_NAMES: Record<BoardSort, string> = {
  newest: 'Newest first',
  name: 'Name',
  stage: 'Stage',
};
export const SORTS = Object.keys(SORT_NAMES) as BoardSort[];

// A preference that cannot be read or kept is not worth an error: the board starts newest first.
async function rememberedSort(): Promise<BoardSort> {
  const stored = await storage.getItem(KEY).catch(() => null);
  return SORTS.find((sort) => sort === stored) ?? 'newest';
}

export const SORT_QUERY = { queryKey: ['board-sort'], queryFn: rememberedSort };

export function rememberSort(sort: BoardSort): void {
  storage.setItem(KEY, sort).catch(() => {});
}

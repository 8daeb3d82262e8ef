import { useEffect, useEffectEvent } from 'react';

import type { Summary } from '@/domain/summary';
import { inTurns } from '@/ui/in-turns';

import { usePrefetch } from '../log/queries';

import { SHELVES } from './StageChips';
import type { BoardView } from './use-board-view';

const TOP_CARDS = 4;
// A longer ledger would hold up a scroll.
const MOST_READINGS = 300;

/** Once the cards show, reads what is one tap away: the batches on top, and the top of each shelf. */
export function useReadAhead(summaries: Summary[] | undefined, view: BoardView): void {
  const prefetch = usePrefetch();
  const read = useEffectEvent((shown: Summary[]) => {
    const batches = shown.slice(0, TOP_CARDS).filter((each) => each.readingCount <= MOST_READINGS);
    const lists = view.search ? [] : SHELVES.map(view.queryOn);
    return inTurns([
      ...batches.map((each) => () => prefetch.batch(each.id)),
      ...lists.map((query) => () => prefetch.top(query)),
    ]);
  });
  useEffect(() => summaries && read(summaries), [summaries]);
}

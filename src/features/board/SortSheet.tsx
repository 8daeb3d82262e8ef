import type { ReactElement } from 'react';

import type { ListQuery } from '@/store/types';
import { MenuSheet } from '@/ui/sheet/MenuSheet';

import { useSummaries } from '../log/queries';

import { SORT_NAMES, SORTS } from './sort';
import type { BoardView } from './use-board-view';

// Each order is read while the brewer chooses, so that the board changes in the frame of the tap.
function ReadAhead({ query }: { query: ListQuery }): null {
  useSummaries(query);
  return null;
}

export function SortSheet({ view }: { view: BoardView }): ReactElement {
  const items = SORTS.map((sort) => ({
    label: SORT_NAMES[sort],
    isSelected: sort === view.sort,
    onPress: () => view.setSort(sort),
  }));
  return (
    <>
      <MenuSheet title="Sort by" items={items} />
      {SORTS.map((sort) => (
        <ReadAhead key={sort} query={{ ...view.query, sort }} />
      ))}
    </>
  );
}

import type { ReactElement, Ref } from 'react';
import { FlatList } from 'react-native';

import { FIRST_ROWS, LIKE_EVERY_LIST, type ListProps } from './types';
import { useAtTop } from './use-at-top';

/**
 * Rows in the page's own flow. A recycling list would lay the page out several times for each
 * change, and would leave its rows out of order for Tab and screen readers.
 */
export function List<Item>({
  ref,
  firstRows = FIRST_ROWS,
  getItemType: _,
  ...props
}: ListProps<Item>): ReactElement {
  const [isAtTop, onScroll] = useAtTop();
  return (
    <FlatList
      ref={ref as Ref<FlatList<Item>>}
      initialNumToRender={firstRows}
      windowSize={isAtTop ? 1.1 : 2}
      updateCellsBatchingPeriod={16}
      scrollEventThrottle={16}
      onScroll={onScroll}
      {...LIKE_EVERY_LIST}
      {...props}
    />
  );
}

import { type ReactElement, useImperativeHandle, useRef } from 'react';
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
  const list = useRef<FlatList<Item>>(null);
  const [isAtTop, onScroll] = useAtTop();
  useImperativeHandle(ref, () => ({
    // Even a scroll that goes nowhere lays the page out.
    scrollToOffset: (to) => void ((to.offset > 0 || !isAtTop) && list.current?.scrollToOffset(to)),
    scrollToEnd: () => list.current?.scrollToEnd(),
  }));
  return (
    <FlatList
      ref={list}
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

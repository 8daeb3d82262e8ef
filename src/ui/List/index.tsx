import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { FIRST_ROWS, LIKE_EVERY_LIST, type ListProps } from './types';
import { useAtTop } from './use-at-top';

export type { ListRef } from './types';

// A new order or a new row belongs at the top, not above whichever row is held in place.
const FREE_TO_JUMP = { disabled: true };

/** A list of any length, which mounts only the rows on and near the screen. */
export function List<Item>({
  ref,
  firstRows = FIRST_ROWS,
  ...props
}: ListProps<Item>): ReactElement {
  const [isAtTop, onScroll] = useAtTop();
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      drawDistance={isAtTop ? 20 : 250}
      onScroll={onScroll}
      onEndReachedThreshold={2}
      // Left alone it draws two rows at a time until the screen is full, and lays out after each pair.
      overrideProps={{ initialDrawBatchSize: firstRows }}
      maintainVisibleContentPosition={FREE_TO_JUMP}
      {...LIKE_EVERY_LIST}
      {...props}
    />
  );
}

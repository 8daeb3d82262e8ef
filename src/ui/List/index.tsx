import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';

import { Cell } from './Cell';

export type ListRef<Item> = FlashListRef<Item>;

// A new order or a new row belongs at the top, not above whichever row is held in place.
const FREE_TO_JUMP = { disabled: true };
// Left alone it draws two rows at a time until the screen is full, and lays out after each pair.
const FIRST_ROWS = { initialDrawBatchSize: 6 };

/** A list of any length, which mounts only the rows on and near the screen. */
export function List<Item>({
  onScroll,
  ...props
}: FlashListProps<Item> & { ref?: Ref<ListRef<Item>> }): ReactElement {
  // At rest at its top, where it opens and where a sort leaves it, it draws no rows in reserve.
  const [isAtTop, setIsAtTop] = useState(true);
  return (
    <FlashList
      CellRendererComponent={Cell}
      drawDistance={isAtTop ? 20 : 250}
      onScroll={(event) => {
        setIsAtTop(event.nativeEvent.contentOffset.y <= 0);
        onScroll?.(event);
      }}
      overrideProps={FIRST_ROWS}
      maintainVisibleContentPosition={FREE_TO_JUMP}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

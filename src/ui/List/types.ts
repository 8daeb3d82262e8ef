import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ListRef {
  scrollToOffset(to: { offset: number; animated?: boolean }): void;
  scrollToEnd(): void;
}

export interface ListProps<Item> extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'tabIndex'
> {
  ref?: Ref<ListRef>;
  data: Item[];
  renderItem(row: { item: Item }): ReactElement;
  keyExtractor?(item: Item, index: number): string;
  /** Rows of one type can take each other's place. */
  getItemType?(item: Item): string;
  /** Whatever else the rows depend on. */
  extraData?: unknown;
  /** About how many rows fill a screen. */
  firstRows?: number;
  onEndReached?(): void;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
}

export const FIRST_ROWS = 6;

export const LIKE_EVERY_LIST = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

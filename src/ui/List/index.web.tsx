import { useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { View } from '../plain';

import { FIRST_ROWS, LIKE_EVERY_LIST, type ListProps } from './types';
import { useAtTop } from './use-at-top';

const ROWS_IN_RESERVE = 5;
const ROWS_BEFORE_THE_END = 12;
const SHARE_OF_WINDOW = 0.8;
const STACKED = { display: 'flex', flexDirection: 'column' } as const;

type RowProps = Pick<ListProps<unknown>, 'renderItem' | 'extraData'> & { item: unknown };

const Row = memo(function Row({ item, renderItem }: RowProps): ReactElement {
  return renderItem({ item });
});

/**
 * Rows in the page's own flow. The phone's recycling list would lay the page out several times for
 * each change, and would leave its rows out of order for Tab and screen readers.
 */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const {
    ref,
    data,
    keyExtractor,
    firstRows = FIRST_ROWS,
    contentContainerStyle,
    tabIndex,
  } = props;
  const scroll = useRef<ScrollView>(null);
  const [isAtTop, onScroll] = useAtTop();
  const [headerHeight, setHeaderHeight] = useState(0);
  const { width, height } = useWindowDimensions();
  const usualHeight = height / firstRows;
  // The row below the fold is there for Tab, and can wait until those in sight have been drawn.
  const isDrawn = useDeferredValue<Item[] | null>(data, null) === data;

  // eslint-disable-next-line react-hooks/incompatible-library -- So the compiler leaves this component alone.
  const rows = useVirtualizer({
    count: data.length,
    getScrollElement: () => scroll.current?.getScrollableNode() as HTMLElement,
    getItemKey: useKeys(data, keyExtractor),
    estimateSize: () => usualHeight,
    // Only the browser's own word on a row's size counts, since asking for it lays the page out.
    measureElement: (row, observed, { measurementsCache, indexFromElement }) =>
      observed?.borderBoxSize[0]?.blockSize ??
      measurementsCache[indexFromElement(row)]?.size ??
      usualHeight,
    initialRect: { width, height: height * SHARE_OF_WINDOW },
    scrollMargin: headerHeight,
    overscan: isAtTop ? Number(isDrawn) : ROWS_IN_RESERVE,
  });
  useImperativeHandle(ref, () => ({
    // Even a scroll that goes nowhere lays the page out.
    scrollToOffset: ({ offset }) => void ((offset > 0 || !isAtTop) && rows.scrollToOffset(offset)),
    scrollToEnd: () => rows.scrollToIndex(data.length - 1),
  }));

  const shown = rows.getVirtualItems();
  const [first, last] = [shown[0], shown.at(-1)];
  const isNearEnd = !!last && last.index >= data.length - ROWS_BEFORE_THE_END;
  const askForMore = useEffectEvent(() => props.onEndReached?.());
  useEffect(() => void (isNearEnd && askForMore()), [isNearEnd, data, last?.index]);

  const paddingTop = first ? first.start - headerHeight : 0;
  const paddingBottom = last ? rows.getTotalSize() + headerHeight - last.end : 0;
  return (
    <ScrollView
      ref={scroll}
      onScroll={onScroll}
      scrollEventThrottle={16}
      {...{ contentContainerStyle, tabIndex }}
      {...LIKE_EVERY_LIST}
    >
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {props.ListHeaderComponent}
      </View>
      {data.length === 0 && props.ListEmptyComponent}
      <div style={{ paddingTop, paddingBottom, overflowAnchor: 'none' }}>
        {shown.map(({ key, index }) => (
          <div key={key} ref={rows.measureElement} data-index={index} style={STACKED}>
            <Row item={data[index]} renderItem={props.renderItem} extraData={props.extraData} />
          </div>
        ))}
      </div>
      {props.ListFooterComponent}
    </ScrollView>
  );
}

/** The virtualizer goes over every row whenever it is given another function. */
function useKeys<Item>(
  data: Item[],
  keyOf: ListProps<Item>['keyExtractor'],
): (index: number) => string | number {
  return useCallback((index) => keyOf?.(data[index]!, index) ?? index, [data, keyOf]);
}

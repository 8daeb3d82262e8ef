import { type ReactElement, type RefObject, useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';

const indexes = new WeakMap<Element, number>();

function putInOrder({ children }: Element): void {
  const cells = [...children].sort((a, b) => indexes.get(a)! - indexes.get(b)!);
  // A cell that is moved loses the focus. Scrolling recycles only those at the ends.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused >= 0 ? focused : cells.length >> 1;
  for (let at = still + 1; at < cells.length; at++) {
    if (cells[at - 1]!.nextSibling !== cells[at]) cells[at - 1]!.after(cells[at]!);
  }
  for (let at = still - 1; at >= 0; at--) {
    if (cells[at + 1]!.previousSibling !== cells[at]) cells[at + 1]!.before(cells[at]!);
  }
}

/** The list recycles its cells in place, but Tab and screen readers go by their order in the page. */
export function Cell({
  index,
  ref,
  ...props
}: ViewProps & { index: number; ref: RefObject<View> }): ReactElement {
  useLayoutEffect(() => {
    const cell = ref.current as unknown as Element;
    const list = cell.parentElement!;
    indexes.set(cell, index);
    // By then every cell of this render has its index.
    queueMicrotask(() => putInOrder(list));
  }, [index, ref]);
  return <View ref={ref} {...props} />;
}

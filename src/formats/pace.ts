import { partOf, type Progress } from '@/domain/progress';

const ITEMS_BETWEEN_REPORTS = 50;

/** Visits each item, and now and then reports progress, which lets the screen draw. */
export async function eachPaced<Item>(
  items: Item[],
  progress: Progress,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index]!, index);
    const drawing = index % ITEMS_BETWEEN_REPORTS === 0 && progress(index / items.length);
    if (drawing) await drawing;
  }
}

/** The progress of one of `count` equal parts. */
export function nthPartOf(progress: Progress, index: number, count: number): Progress {
  return partOf(progress, index / count, (index + 1) / count);
}

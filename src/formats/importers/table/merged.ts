import type { Sheet } from '../../workbook/read';

import type { Field } from './fields';
import type { Heading } from './heading';

/**
 * Gives each row, taken in order, the cells that are merged down over it. That is only for a row
 * with a name or a gravity of its own: any other, such as a second hop, would become a second batch.
 */
export function unmerger(headings: Heading[]): (row: Sheet['rows'][number]) => string[] {
  const holds = (at: number, field: Field): boolean => headings[at]?.fields.has(field) ?? false;
  const spans = new Map<number, { text: string; lastRow: number }>();
  return ({ number, cells, mergedDown }) => {
    if (!mergedDown && spans.size === 0) return cells;
    for (const [at, { lastRow }] of spans) if (lastRow < number) spans.delete(at);
    const covered = [...spans];
    for (const { column, lastRow } of mergedDown ?? []) {
      if (!holds(column, 'notes')) spans.set(column, { text: cells[column] ?? '', lastRow });
    }
    if (covered.length === 0) return cells;

    const hasOwn = (field: Field): boolean =>
      cells.some((cell, at) => cell && holds(at, field)) &&
      !covered.some(([at]) => holds(at, field));
    if (!hasOwn('name') && !hasOwn('sg')) return cells;
    const filled = [...cells];
    for (const [at, { text }] of covered) filled[at] ||= text;
    return Array.from(filled, (cell = '') => cell);
  };
}

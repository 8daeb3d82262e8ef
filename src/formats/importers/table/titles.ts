import type { Sheet } from '../../workbook/read';
import { tidied } from '../draft';
import { quantityIn } from '../values/numbers';

import { headingOf, isRemark } from './heading';

const TITLE_SEARCH_ROWS = 50;

function scoreOf(cells: string[]): number {
  const known = cells.map(headingOf).filter(({ fields }) => fields.size > 0);
  // "OG:, 1.050, FG:, 1.010" is a line of details above the table, not its titles.
  const values = cells.filter((cell) => /^\d/.test(cell)).length;
  if (known.length === 0) return 0;
  return Math.max(0.5, new Set(known.flatMap(({ fields }) => [...fields.keys()][0])).size - values);
}

/** The row among the first that names the most fields. A score of 0 means that none names any. */
export function titleRowOf(rows: Sheet['rows']): { index: number; score: number } {
  const scores = rows.slice(0, TITLE_SEARCH_ROWS).map(({ cells }) => scoreOf(cells));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

const filledIn = (cells: string[]): string[] => cells.filter((cell) => cell.trim() !== '');

/** Whether the row below the titles gives their units. "Porter, planned" is a batch, not that. */
function isRemarkRow(cells: string[], titles: string[]): boolean {
  const filled = cells.flatMap((cell, at) =>
    cell.trim()
      ? { cell: cell.trim().slice(0, 100), fields: headingOf(titles[at] ?? '').fields }
      : [],
  );
  const isValue = ({ cell, fields }: (typeof filled)[number]): boolean =>
    !!quantityIn(cell) ||
    (fields.has('name') && !/^[-–([ ]*(units?|text|einheit|eenheid)?[)\]: ]*$/i.test(cell));
  return !filled.some(isValue) && filled.some(({ cell }) => isRemark(headingOf(cell)));
}

/** Joins each title with its unit below, and with a "Target" or "Actual" that spans it. */
function joinedTitles(above: string[], titles: string[], below: string[]): string[] {
  const remarkIn = (cell = ''): string => (isRemark(headingOf(cell)) ? cell.trim() : '');
  let group = '';
  let title = '';
  return Array.from({ length: Math.max(titles.length, below.length) }, (_cell, at) => {
    const over = above[at]?.trim() ?? '';
    if (over) group = headingOf(over).qualifier && !headingOf(over).fields.size ? over : '';
    const under = remarkIn(below[at]);
    title = tidied(titles[at] ?? '') || (under && title);
    return [title && remarkIn(group), title, under].filter(Boolean).join(' ');
  });
}

/** Where a sheet's titles and rows are. With no known title, the first wide row is taken. */
export function layoutOf({ rows }: Sheet): { titles: string[]; above: number; start: number } {
  const best = titleRowOf(rows);
  const firstWide = rows.findIndex(({ cells }) => filledIn(cells).length > 1);
  const index = best.score >= 1 ? best.index : Math.max(0, firstWide);
  const cellsAt = (at: number): string[] => rows[at]?.cells ?? [];
  if (best.score < 1 && cellsAt(index).some((cell) => quantityIn(cell.trim()))) {
    return { titles: cellsAt(index).map(() => ''), above: index, start: index };
  }
  const below = isRemarkRow(cellsAt(index + 1), cellsAt(index)) ? cellsAt(index + 1) : [];
  const titles = joinedTitles(cellsAt(index - 1), cellsAt(index), below);
  return { titles, above: index, start: index + (below.length > 0 ? 2 : 1) };
}

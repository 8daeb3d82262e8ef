import type { Sheet } from '../../workbook/read';
import { tidied } from '../draft';
import { quantityIn, scaleOf } from '../values/numbers';

import { GRAVITY_FIELDS } from './fields';
import { headingOf, isRemark } from './heading';

const TITLE_SEARCH_ROWS = 50;
const SURE_SCORE = 4;

const startsWithDigit = (cell: string): boolean => cell >= '0' && cell < ':';

const isGravityTitle = (cell: string): boolean =>
  GRAVITY_FIELDS.some((field) => headingOf(cell).fields.has(field));

function scoreOf(cells: string[]): number {
  const words = cells.filter((cell) => cell && !startsWithDigit(cell));
  const known = words.flatMap((cell) => [...headingOf(cell).fields.keys()].slice(0, 1));
  // "OG:, 1.050, FG:, 1.010" is a line of details above the table, not its titles.
  const values = cells.filter(startsWithDigit).length;
  return known.length === 0 ? 0 : Math.max(0.5, new Set(known).size - values);
}

/** The row among the first that names the most fields. A score of 0 means that none names any. */
export function titleRowOf(rows: Sheet['rows']): { index: number; score: number } {
  const best = { index: 0, score: 0 };
  for (const [index, { cells }] of rows.slice(0, TITLE_SEARCH_ROWS).entries()) {
    const score = scoreOf(cells);
    if (score > best.score) Object.assign(best, { index, score });
    // No line of details has so many titles and so few values.
    if (score >= SURE_SCORE * 2 || (score >= SURE_SCORE && score * 2 > cells.length + 1)) break;
  }
  return best;
}

/** Whether gravities stand beside their labels, as on a form, and not below a row of titles. */
export function isSideways(rows: Sheet['rows']): boolean {
  const { index, score } = titleRowOf(rows);
  if (score >= 1 && rows[index]?.cells.some(isGravityTitle)) {
    const titles = filledIn(rows[index].cells);
    if (!titles.some((cell) => quantityIn(cell.trim()))) return false;
  }
  return rows.slice(0, TITLE_SEARCH_ROWS).some(({ cells }) =>
    filledIn(cells).some((label, at, texts) => {
      const value = quantityIn(texts[at + 1]?.trim() ?? '');
      const isLabel = at === 0 || label.trim().endsWith(':');
      return isLabel && value && scaleOf(value) && isGravityTitle(label);
    }),
  );
}

export const filledIn = (cells: string[]): string[] => cells.filter((cell) => cell.trim() !== '');

/** Whether the row below the titles gives their units. "Porter, planned" is a batch, not that. */
export function isRemarkRow(cells: string[], titles: string[]): boolean {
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
export function joinedTitles(above: string[], titles: string[], below: string[]): string[] {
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

/** Tells a further row of titles, which has one of the `first`, and mostly titles that we know. */
export function looksLikeTitles(first: string[]): (cells: string[]) => boolean {
  const keyOf = (cell: string): string => cell.trim().toLowerCase();
  const keys = new Set(filledIn(first).map(keyOf));
  return (cells) => {
    if (cells.some(startsWithDigit) || !cells.some((cell) => keys.has(keyOf(cell)))) return false;
    const filled = filledIn(cells);
    const known = filled.filter((cell) => headingOf(cell).fields.size > 0);
    return known.some(isGravityTitle) && known.length > Math.max(1, filled.length / 2);
  };
}

import { CSV_COLUMNS, unguarded } from '../../csv';
import { columnLetters } from '../../workbook/cells';
import { SHEET_TITLES } from '../../workbook/log-sheets';
import type { Sheet } from '../../workbook/read';
import { tidied } from '../draft';
import type { Problem } from '../types';
import { quantityIn } from '../values/numbers';
import { lookup, wordKey } from '../values/words';

import { type Heading, headingOf, isRemark } from './heading';

export interface Row {
  sheet: string;
  /** "Row 7", or "Readings, row 7" in a workbook of several sheets. */
  place: string;
  cells: string[];
  /** The whole row, where its cells could not be trusted to be in their columns. */
  unread?: string;
}

/** Rows under one set of titles. Sheets with the same titles make one table. */
export interface Table {
  sheets: string[];
  headings: Heading[];
  /** How many columns the titles reach over. */
  width: number;
  rows: Row[];
  /** Written by Export, so that its ids, stages and text are taken as they stand. */
  isOurs: boolean;
  /** From separated text, in which a value can spill into the next cell. */
  isText: boolean;
}

export const TITLE_SEARCH_ROWS = 50;

const isTotal = lookup({
  total:
    'total, totals, grand total, subtotal, sum, average, averages, avg, mean, median, summe, gesamt, gesamtsumme, durchschnitt, mittelwert, totaal, gemiddeld, gemiddelde',
});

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

function isRemarkRow(cells: string[]): boolean {
  const filled = filledIn(cells);
  const numbers = filled.filter((cell) => quantityIn(cell.trim()));
  return numbers.length === 0 && filled.some((cell) => isRemark(headingOf(cell)));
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

function includesAll(titles: string[], ours: string[]): boolean {
  const keys = new Set(titles.map(wordKey));
  return ours.every((title) => keys.has(wordKey(title)));
}

/** Where a sheet's titles and rows are. With no known title, the first wide row is taken. */
function layoutOf({ rows }: Sheet): { titles: string[]; above: number; start: number } {
  const best = titleRowOf(rows);
  const firstWide = rows.findIndex(({ cells }) => filledIn(cells).length > 1);
  const index = best.score >= 1 ? best.index : Math.max(0, firstWide);
  const cellsAt = (at: number): string[] => rows[at]?.cells ?? [];
  if (best.score < 1 && cellsAt(index).some((cell) => quantityIn(cell.trim()))) {
    return { titles: cellsAt(index).map(() => ''), above: index, start: index };
  }
  const below = isRemarkRow(cellsAt(index + 1)) ? cellsAt(index + 1) : [];
  const titles = joinedTitles(cellsAt(index - 1), cellsAt(index), below);
  return { titles, above: index, start: index + (below.length > 0 ? 2 : 1) };
}

/** Finds the table in each sheet, and says which rows are no part of one. */
export function tablesIn(
  sheets: Sheet[],
  isText: boolean,
): { tables: Table[]; problems: Problem[] } {
  const tables = new Map<string, Table>();
  const problems: Problem[] = [];
  for (const sheet of sheets) {
    const placeOf = (number: number): string =>
      sheets.length > 1 ? `${sheet.name}, row ${number}` : `Row ${number}`;
    const { titles, above, start } = layoutOf(sheet);
    for (const { number, cells } of sheet.rows.slice(0, above)) {
      if (!cells.some((cell) => quantityIn(cell.trim()))) continue;
      problems.push({ place: placeOf(number), reason: 'Left out: it is above the column names.' });
    }

    const isOurCsv = includesAll(titles, CSV_COLUMNS);
    const isOurs = isOurCsv || SHEET_TITLES.some((ours) => includesAll(titles, ours));
    const key = titles.join('\n').trimEnd().toLowerCase();
    const table = tables.get(key) ?? {
      sheets: [],
      headings: [],
      width: titles.length,
      rows: [],
      isOurs,
      isText,
    };
    tables.set(key, table);
    table.sheets.push(sheet.name);

    const titleLine = sheet.rows[above]?.cells.join();
    const clean = isOurCsv ? unguarded : isOurs ? String : tidied;
    let width = titles.length;
    for (const row of sheet.rows.slice(start)) {
      const cells = row.cells.map(clean);
      const place = placeOf(row.number);
      if (!isOurs && isTotal(cells.find(Boolean) ?? '')) {
        problems.push({ place, reason: 'Left out: it is a row of totals.' });
      } else if (start === above || cells[0] !== titles[0] || row.cells.join() !== titleLine) {
        table.rows.push({ sheet: sheet.name, place, cells });
        width = Math.max(width, cells.length);
      }
    }
    for (let at = table.headings.length; at < width; at++) {
      table.headings.push({
        ...headingOf(titles[at] ?? ''),
        title: titles[at] || `Column ${columnLetters(at)}`,
      });
    }
  }
  return { tables: [...tables.values()], problems };
}

import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { eachPaced } from '../../pace';
import type { Sheet } from '../../workbook/read';
import { quantityIn } from '../values/numbers';

import { isAboutTable } from './details';
import { headingOf, isRemark } from './heading';
import { filledIn, isRemarkRow, joinedTitles, looksLikeTitles, titleRowOf } from './titles';

/** A run of a sheet's rows under one row of titles. A sheet can have one for each year or beer. */
export interface Block {
  /** The rows that lead up to the titles. */
  above: Sheet['rows'];
  /** The row of titles as it stands, or no cells where there is none. */
  titleCells: string[];
  /** Each with its unit, and its "Target" or "Actual". */
  titles: string[];
  rows: Sheet['rows'];
}

const BLOCK_LIMIT = 10_000;

export const namesItsBatches = ({ titles }: Block): boolean =>
  titles.map(headingOf).some(({ fields }) => fields.has('name') || fields.has('number'));

const isSameRow = (one: string[], other: string[]): boolean =>
  one.length > 0 && one.every((cell, at) => cell === other[at]);

/** With no known title in the sheet, its first wide row is taken, unless that holds numbers. */
function firstTitlesIn(rows: Sheet['rows']): { index: number; isTitled: boolean } {
  const best = titleRowOf(rows);
  if (best.score >= 1) return { index: best.index, isTitled: true };
  const firstWide = rows.findIndex(({ cells }) => filledIn(cells).length > 1);
  const index = Math.max(0, firstWide);
  return { index, isTitled: !rows[index]?.cells.some((cell) => quantityIn(cell.trim())) };
}

/** Takes from the end of a block the rows that introduce the next one. */
function takeLeadIn(block: Block): Sheet['rows'] {
  const isNameless = !namesItsBatches(block);
  const leadsIn = (cells: string[]): boolean =>
    filledIn(cells).every((cell) => isRemark(headingOf(cell))) ||
    (isNameless && isAboutTable(cells));
  let from = block.rows.length;
  while (from > 0 && leadsIn(block.rows[from - 1]?.cells ?? [])) from--;
  return block.rows.splice(from);
}

/** Parts a sheet at each row of titles. Titles that are only repeated, as on a new page, do not. */
export async function blocksOf({ rows }: Sheet, progress: Progress): Promise<Block[]> {
  const cellsAt = (at: number): string[] => rows[at]?.cells ?? [];
  const { index, isTitled } = firstTitlesIn(rows);
  if (!isTitled) {
    const titles = cellsAt(index).map(() => '');
    return [{ above: rows.slice(0, index), titleCells: [], titles, rows: rows.slice(index) }];
  }

  const blocks: Block[] = [];
  const isOtherTitles = looksLikeTitles(cellsAt(index));
  let unitsAt = -1;
  await eachPaced(rows, progress, (row, at) => {
    if (at < index || at === unitsAt) return;
    const block = blocks[blocks.length - 1];
    const { cells } = row;
    const isRepeat = block !== undefined && isSameRow(block.titleCells, cells);
    if (block && !isRepeat && !isOtherTitles(cells)) return void block.rows.push(row);

    const above = block ? takeLeadIn(block) : rows.slice(0, at);
    const units = isRemarkRow(cellsAt(at + 1), cells) ? cellsAt((unitsAt = at + 1)) : undefined;
    const titles =
      isRepeat && !units
        ? block.titles
        : joinedTitles(above.at(-1)?.cells ?? [], cells, units ?? []);
    if (isRepeat && above.length === 0 && isSameRow(titles, block.titles)) return;
    if (blocks.push({ above, titleCells: cells, titles, rows: [] }) > BLOCK_LIMIT)
      throw new Refusal('This sheet has more than 10,000 tables, which is the most that we read.');
  });
  return blocks;
}

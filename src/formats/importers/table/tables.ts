import { max } from 'd3-array';

import { partOf, type Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { nthPartOf } from '../../pace';
import { columnLetters } from '../../workbook/cells';
import type { Sheet } from '../../workbook/read';
import { SIDEWAYS } from '../refusals';
import type { Problem } from '../types';
import { quantityIn } from '../values/numbers';

import { type Block, blocksOf, namesItsBatches } from './blocks';
import { captionIn, type Detail, detailsIn } from './details';
import { type Heading, headingOf } from './heading';
import { type Frame, ownFormatOf, type Row, rowsOf } from './rows';
import { isSideways } from './titles';

/** Rows under one set of titles. Sheets with the same titles make one table. */
export interface Table {
  sheets: string[];
  headings: Heading[];
  rows: Row[];
  /** Written by Export, so that its ids, stages and text are taken as they stand. */
  isOurs: boolean;
}

/** Each detail is a column, which is looked at in every row. */
const DETAIL_LIMIT = 30;

function isOneBatchLog(block: Block): boolean {
  const fields = new Set(block.titles.flatMap((title) => [...headingOf(title).fields.keys()]));
  return fields.has('sg') && !fields.has('og') && !fields.has('fg') && !namesItsBatches(block);
}

/** The details become further columns and a first row, so they are read and mapped like any. */
function addDetails({ headings, rows }: Table, details: Detail[], frame: Frame): void {
  const [first] = details;
  if (!first) return;
  const isNamed = details.some(({ heading }) => heading.fields.has('name'));
  const all = isNamed ? details : [{ heading: headingOf('Name'), value: frame.name }, ...details];
  const cells = [...headings.map(() => ''), ...all.map(({ value }) => value)];
  rows.unshift({ frame: rows[0]?.frame ?? frame, number: first.row, cells, isShifted: false });
  headings.push(...all.map(({ heading }) => heading));
}

async function tableIn(
  block: Block,
  frame: Frame,
  { separator }: Sheet,
  progress: Progress,
): Promise<Table> {
  const details = isOneBatchLog(block) ? detailsIn(block.above).slice(0, DETAIL_LIMIT) : [];
  for (const { number, cells } of block.above) {
    const hasValue = cells.some((cell) => quantityIn(cell.trim()));
    if (hasValue && !details.some(({ row }) => row === number))
      frame.leaveOut(number, 'above the column names');
  }

  const headings = block.titles.map(headingOf);
  const rows = await rowsOf(block, headings, { ...frame, separator }, progress);
  const widest = max(rows, ({ cells, isShifted }) => (isShifted ? 0 : cells.length)) ?? 0;
  for (let at = 0; at < Math.max(widest, block.titles.length); at++) {
    if (!block.titles[at])
      headings[at] = { ...headingOf(''), title: `Column ${columnLetters(at)}` };
  }
  const table: Table = { sheets: [], headings, rows, isOurs: !!ownFormatOf(block) };
  addDetails(table, details, frame);
  return table;
}

/** Where each of several blocks has a caption, the captions name their batches. */
function namesOf(blocks: Block[], sheetName: string): string[] {
  const captions = blocks.flatMap(
    ({ above }) => above.flatMap(({ cells }) => captionIn(cells) ?? []).at(-1) ?? [],
  );
  const areNames = blocks.length > 1 && captions.length === blocks.length;
  return areNames ? captions : blocks.map(() => sheetName);
}

/** Made apart from the sheet, which every row would otherwise keep in memory. */
function placesIn(prefix: string, problems: Problem[]): Pick<Frame, 'placeOf' | 'leaveOut'> {
  const placeOf = (row: number): string => `${prefix} ${row}`;
  return {
    placeOf,
    leaveOut: (row, what) =>
      void problems.push({ place: placeOf(row), reason: `Left out: it is ${what}.` }),
  };
}

/** Finds the tables in each sheet, and says which rows are no part of one. */
export async function tablesIn(
  sheets: Sheet[],
  fileName: string,
  progress: Progress,
): Promise<{ tables: Table[]; problems: Problem[] }> {
  const tables = new Map<string, Table>();
  const problems: Problem[] = [];
  for (const [at, sheet] of sheets.entries()) {
    const places = placesIn(sheets.length > 1 ? `${sheet.name}, row` : 'Row', problems);
    if (isSideways(sheet.rows)) {
      problems.push({ place: sheet.name, reason: SIDEWAYS });
      continue;
    }
    const ofSheet = nthPartOf(progress, at, sheets.length);
    const blocks = await blocksOf(sheet, partOf(ofSheet, 0, 0.1));
    const names = namesOf(blocks, sheet.name);
    for (const [nth, block] of blocks.entries()) {
      const name = names[nth] ?? '';
      const frame = { name, isNameless: name === fileName, ...places };
      const part = nthPartOf(partOf(ofSheet, 0.1, 1), nth, blocks.length);
      const found = await tableIn(block, frame, sheet, part);
      const key = found.headings.map(({ title }) => title.toLowerCase()).join('\n');
      const table = tables.get(key) ?? found;
      tables.set(key, table);
      if (table.sheets.at(-1) !== sheet.name) table.sheets.push(sheet.name);
      if (table !== found) for (const row of found.rows) table.rows.push(row);
    }
  }
  if (tables.size === 0) throw new Refusal(SIDEWAYS);
  return { tables: [...tables.values()], problems };
}

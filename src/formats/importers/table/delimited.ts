import Papa from 'papaparse';

import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { checkRoomFor } from '../../limits';
import { COLUMN_LIMIT, type Sheet, tooWide } from '../../workbook/read';

import { titleRowOf } from './titles';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const SLICE = 100_000;

type Newline = '\n' | '\r';

/** The separator that brings out the most known titles. Counting fails on decimal commas. */
function separatorOf(text: string, newline: Newline): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline, preview: 100 });
    const wide = data.filter((cells) => cells.length > 1 && cells.length <= COLUMN_LIMIT);
    const { score } = titleRowOf(wide.map((cells) => ({ number: 0, cells })));
    return score * SAMPLE_LENGTH + wide.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Reads CSV or TSV. Rows are numbered as a spreadsheet would show them. */
export async function readDelimited(
  text: string,
  progress: Progress,
): Promise<Omit<Sheet, 'name'>> {
  const newline = /\r\n|\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const delimiter = separatorOf(text, newline);
  // Papa takes a quote for text when a space comes between it and the separator.
  const quotedCell = new RegExp(`(^|[${delimiter}${newline}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  const snug = text.includes(`${delimiter} "`) ? text.replace(quotedCell, '$1$2') : text;

  const parser = new Papa.Parser({ delimiter, newline });
  const rows: Sheet['rows'] = [];
  let number = 0;
  for (let at = 0, length = SLICE; at < snug.length;) {
    const isLast = at + length >= snug.length;
    const slice = snug.slice(at, at + length);
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(slice, 0, !isLast);
    const broken = errors.find(({ row = 0 }) => isLast || row < data.length);
    if (broken) {
      throw new Refusal(
        `Row ${number + (broken.row ?? 0) + 1} opens a quotation mark that does not close at the end of its cell, so the rows after it cannot be told apart. Correct it and save the file again.`,
      );
    }
    for (const cells of data) {
      number++;
      if (cells.length > COLUMN_LIMIT) throw tooWide();
      if (cells.at(-1)?.endsWith('\r') && newline === '\n') cells.push(cells.pop()!.slice(0, -1));
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ number, cells });
    }
    checkRoomFor({ readings: rows.length });
    // A row longer than the slice needs a longer one.
    length = data.length > 0 ? SLICE : length * 2;
    at = isLast ? snug.length : at + meta.cursor;
    await progress(at / snug.length);
  }
  return { rows, separator: delimiter };
}

import Papa from 'papaparse';

import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import { remembered } from '@/domain/remembered';

import { type IncomingFile, readText } from '../../incoming-file';
import type { Sheet } from '../../workbook/read';
import { COLUMN_LIMIT, tooWide } from '../../workbook/rows';
import { notUtf8, tooManyRows } from '../refusals';

import { titleRowOf } from './titles';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const LARGE_BYTES = 30e6;
/** A shorter text is a copy of its own already. */
const SHORTEST_SLICE = 13;

// What they take in memory by the time they are imported, and how much of that there is room for.
const [ROW_BYTES, CELL_BYTES, LETTER_BYTES, MOST_BYTES] = [350, 10, 2, 425e6];

type Newline = '\n' | '\r';

/** The separator that brings out the most known titles. Counting fails on decimal commas. */
function separatorOf(text: string, newline: Newline): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((delimiter) => {
    if (!sample.includes(delimiter)) return 0;
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline, preview: 100 });
    const wide = data.filter((cells) => cells.length > 1 && cells.length <= COLUMN_LIMIT);
    const { score } = titleRowOf(wide.map((cells) => ({ number: 0, cells })));
    return score * SAMPLE_LENGTH + wide.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Parses a text piece by piece. Each call gives back the unfinished row that the piece ends in. */
function rowParser(start: string, rows: Sheet['rows'], isLarge: boolean) {
  const newline = /\r\n|\n|\r/.exec(start)?.[0] === '\r' ? '\r' : '\n';
  const delimiter = separatorOf(start, newline);
  const parser = new Papa.Parser({ delimiter, newline });
  const quotedCell = new RegExp(`(^|[${delimiter}${newline}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  // Equal cells share one text, and in a large file none stays a slice, which keeps its whole piece.
  let weight = 0;
  const shared = remembered((cell: string) => {
    weight += 3 * CELL_BYTES;
    return cell;
  });
  const kept = (cell: string): string => {
    if (cell.length < SHORTEST_SLICE) return shared(cell);
    weight += LETTER_BYTES * cell.length;
    return isLarge ? (JSON.parse(JSON.stringify(cell)) as string) : cell;
  };
  let number = 0;
  let above: string[] = [];

  const parse = (piece: string, isLast: boolean): string => {
    // Papa takes a quote for text when a space comes between it and the separator.
    const text = piece.includes(`${delimiter} "`) ? piece.replace(quotedCell, '$1$2') : piece;
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(text, 0, !isLast);
    const broken = errors.find(({ row = 0 }) => isLast || row < data.length);
    if (broken) {
      throw new Refusal(
        `Row ${number + (broken.row ?? 0) + 1} opens a quotation mark that does not close at the end of its cell, so the rows after it cannot be told apart. Correct it and save the file again.`,
      );
    }
    for (const given of data) {
      number++;
      if (given.length > COLUMN_LIMIT) throw tooWide();
      const last = given.length - 1;
      if (newline === '\n' && given[last]!.endsWith('\r')) given[last] = given[last]!.slice(0, -1);
      if (!given.some((cell) => cell.trim() !== '')) continue;
      for (let at = 0; at <= last; at++) {
        const cell = given[at]!;
        given[at] = cell === above[at] ? above[at]! : cell && kept(cell);
      }
      weight += ROW_BYTES + CELL_BYTES * given.length;
      // A list that grew by pushing has room to spare, and a copy has none.
      rows.push({ number, cells: (above = given.slice()) });
    }
    if (weight > MOST_BYTES) throw tooManyRows();
    return text.slice(meta.cursor);
  };
  return { delimiter, parse };
}

/** Reads CSV or TSV. Rows are numbered as a spreadsheet would show them. */
export async function readDelimited(
  file: IncomingFile,
  progress: Progress,
): Promise<Omit<Sheet, 'name'>> {
  const rows: Sheet['rows'] = [];
  let parser: ReturnType<typeof rowParser> | undefined;
  let [pending, enough] = ['', SAMPLE_LENGTH];
  const take = (text: string, fraction: number): ReturnType<Progress> => {
    pending += text;
    if (pending.length < enough) return;
    parser ??= rowParser(pending, rows, file.size > LARGE_BYTES);
    pending = parser.parse(pending, false);
    // A row that is longer than a piece is not parsed again for each further one.
    enough = pending.length * 2;
    return progress(fraction);
  };
  await readText(file, take, () => notUtf8('table'));
  parser ??= rowParser(pending, rows, file.size > LARGE_BYTES);
  parser.parse(pending, true);
  return { rows, separator: parser.delimiter };
}

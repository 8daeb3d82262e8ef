import { greatest } from 'd3-array';

import { quantityIn } from '../values/numbers';
import { parseStage } from '../values/words';

import { cellIn, mostly, type Unmapped } from './column';
import type { Field } from './fields';
import { isWords } from './judge';
import type { Row } from './rows';

// Finds the column that names the batches, where no title says which does.

/** In gravity points. */
const CLEAR_STEP = 6;
/** Each column that is tried as the names takes a pass over the rows. */
const MOST_TRIED = 10;

/** Near enough to tell a rise from a fall, before the unit is settled. */
function roughPoints(text: string): number {
  const value = quantityIn(text)?.value || NaN;
  return value >= 900 ? value - 1000 : value < 1.3 && value > 0.9 ? value * 1000 - 1000 : value * 4;
}

/** How often the gravity turns round, or has two values at once, within each run of rows. */
function tangleOf(
  runs: Row[][],
  points: Map<string, number>,
  sg: Unmapped,
  date?: Unmapped,
): number {
  let [rises, falls, clashes] = [0, 0, 0];
  for (const run of runs) {
    run.forEach((row, at) => {
      const above = run[at - 1] ?? row;
      const step = points.get(cellIn(row, sg))! - points.get(cellIn(above, sg))!;
      if (step && cellIn(row, date) && cellIn(row, date) === cellIn(above, date)) clashes++;
      else if (step > CLEAR_STEP) rises++;
      else if (step < -CLEAR_STEP) falls++;
    });
  }
  return Math.min(rises, falls) + clashes;
}

/** The rows by their text in these columns. A text that is written once holds for the rows below. */
function runsOf(rows: Row[], columns: (Unmapped | undefined)[]): Row[][] {
  const runs = new Map<string, Row[]>();
  let texts: string[] = [];
  for (const row of rows) {
    texts = columns.map((column, at) => cellIn(row, column) || (texts[at] ?? ''));
    const key = `${row.frame.name}\n${texts.join('\n')}`;
    if (!runs.get(key)?.push(row)) runs.set(key, [row]);
  }
  return [...runs.values()];
}

type Holders = Partial<Record<Field, Unmapped>>;

/** Words that tell two readings of one beer apart. */
const OF_A_READING = /^([ap]\.?m\.?|morning|evening|hydro\w*|refrac\w*|manual|tilt)$/i;

const mayLabel = (column: Unmapped): boolean =>
  !column.field &&
  (column.fields.size === 0 || column.fields.has('fermenter')) &&
  mostly(
    column,
    (text) => text.length <= 80 && typeof parseStage(text) !== 'string' && !OF_A_READING.test(text),
  );

/** Whether a column holds a few words over and over, as the names in a ledger would be. */
export const holdsLabels = (column: Unmapped, rows: Row[]): boolean =>
  column.values.length > 1 && column.values.length * 2 <= rows.length && mostly(column, isWords);

/** The column of a few repeating values that parts a tangled ledger into plain ones. */
export function untangler(
  columns: Unmapped[],
  rows: Row[],
  holders: Holders,
): Unmapped | undefined {
  const { sg, name, number, takenAt, timeOfDay } = holders;
  const candidates = columns.filter(
    (column) =>
      mayLabel(column) &&
      column.values.length > 1 &&
      column.values.length * 3 <= rows.length * 2 &&
      mostly(column, (text) => isWords(text) || /^#?\d+$/.test(text)),
  );
  if (!sg || candidates.length === 0) return undefined;
  const points = new Map(sg.values.map((text) => [text, roughPoints(text)]));
  const read = rows.filter((row) => !Number.isNaN(points.get(cellIn(row, sg)) ?? NaN));
  const tangle = (runs: Row[][]): number =>
    tangleOf(runs, points, sg, timeOfDay ? undefined : takenAt);
  const before = tangle(runsOf(read, [name, number]));
  const untangles = (column: Unmapped): boolean => {
    // Words here and there to the right of the gravity are remarks.
    if (column.index > sg.index && !read.every((row) => cellIn(row, column))) return false;
    if (!mostly(column, isWords) && (before < 2 || column.values.length > 20)) return false;
    const runs = runsOf(read, [name, number, column]);
    const lone = runs.filter(({ length }) => length === 1).length;
    return tangle(runs) * 4 < before && lone * 3 <= runs.length;
  };
  const fitting = before > 0 ? candidates.slice(0, MOST_TRIED).filter(untangles) : [];
  return fitting.find(({ fields }) => fields.has('fermenter')) ?? fitting[0];
}

/** In a list, the first column of differing words. In a ledger, the one that goes with the number. */
export function namer(columns: Unmapped[], rows: Row[], holders: Holders): Unmapped | undefined {
  const { sg, og, fg, number } = holders;
  const gravity = sg ?? og ?? fg;
  const candidates = columns.filter(
    (column) =>
      mayLabel(column) &&
      column.fields.size === 0 &&
      (column.index < (gravity?.index ?? 0) || (!!sg && column.values.length > 1)) &&
      mostly(column, isWords),
  );
  if (!sg) return candidates.find(({ values }) => values.length * 2 > rows.length);
  if (!number || candidates.length === 0) return undefined;
  const numbered = runsOf(rows, [number]).length;
  return greatest(
    candidates
      .slice(0, MOST_TRIED)
      .filter((column) => runsOf(rows, [number, column]).length === numbered),
    ({ values }) => values.length,
  );
}

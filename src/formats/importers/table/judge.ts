import { greatest } from 'd3-array';

import { isEpochTime, spellingOf } from '../values/dates';
import { quantityIn, scaleOf } from '../values/numbers';
import { markerNamed, parseStage } from '../values/words';

import { cellIn, mostly, type Unmapped } from './column';
import type { Field } from './fields';
import type { Row } from './rows';

// What a column's values say of it, where its title is not one that we know.

/** A known title always ranks above this. */
const JUDGED_RANK = 1000;
/** Words that make a gravity, a temperature or a date something other than the beer's own. */
const OF_SOMETHING_ELSE =
  /^(pre|post)|^(boil|mash|sparge|strike|runnings?|velocity|rate|change|delta|diff|drop|min|max|recipe|style|kit|ambient|room|fridge|air|outside|ext|set|setpoint|offset|hops?|best|expiry|tasted|updated|modified)$/;
const DAY_COUNT =
  /^(?:gravity)?(?:(?:day|tag|dag|d)(\d{1,3})|(\d{1,3})days?|(?:week|wk|woche)(\d\d?))(?:gravity)?$/;
/** In gravity points. */
const CLEAR_STEP = 6;

const isNumber = (text: string): boolean => quantityIn(text) !== undefined;
const isWords = (text: string): boolean =>
  /\p{L}/u.test(text) && !isNumber(text) && !spellingOf(text);

export const holdsDates = (column: Unmapped): boolean => mostly(column, spellingOf);

export const holdsSg = (column: Unmapped): boolean =>
  mostly(column, (text) => /^(1[.,][01]\d\d|0?[.,]99\d)/.test(text));

/** The days after brewing that a title such as "Day 7" or "Week 2" stands for. */
export function daysIn({ subject }: Unmapped): number | undefined {
  const [, day, days, weeks] = DAY_COUNT.exec(subject) ?? [];
  return (day ?? days ?? weeks) ? Number(day ?? days ?? Number(weeks) * 7) : undefined;
}

function fieldJudged(column: Unmapped): Field | undefined {
  const { title, words, unit, subject } = column;
  const says = (pattern: RegExp): boolean => words.some((word) => pattern.test(word));
  if (says(OF_SOMETHING_ELSE)) return undefined;
  const mayBeDate = (text: string): boolean =>
    !/^[\d.,]+$/.test(text) || /\..*\./.test(text) || isEpochTime(text) || /time|dat/.test(subject);
  if (mostly(column, (text) => mayBeDate(text) && spellingOf(text))) return 'takenAt';
  if (column.values.some((text) => /^[of]g$/i.test(text)) && mostly(column, markerNamed))
    return 'role';
  if (!mostly(column, isNumber)) return undefined;
  if (unit === 'C' || unit === 'F' || says(/^temp/)) return 'temperature';

  const isInSg = mostly(column, (text) => isNumber(text) && scaleOf(quantityIn(text)!) === 'SG');
  const isGravity = unit === 'P' || holdsSg(column) || (isInSg && (unit === 'SG' || says(/^grav/)));
  if (daysIn(column) !== undefined || spellingOf(title))
    return isGravity || isInSg ? 'laterSg' : undefined;
  if (!isGravity) return undefined;
  if (says(/^(og|original|starting|start|initial)$/)) return 'og';
  return says(/^(fg|final|finishing|end)$/) ? 'fg' : 'sg';
}

/** Gives each column of an unknown title the field that it seems to hold, at the lowest rank. */
export function judgeColumns(columns: Unmapped[]): void {
  const judged = columns.map((column) => (column.fields.size ? undefined : fieldJudged(column)));
  const hasAny = (...fields: Field[]): boolean =>
    fields.some((field) => judged.includes(field) || columns.some((one) => one.fields.has(field)));
  // Of two nameless gravities in one unit, neither is known to be the readings.
  const isOnlyLedger = ({ unit }: Unmapped): boolean =>
    !hasAny('og', 'fg', 'laterSg') &&
    hasAny('takenAt') &&
    columns.filter((one, at) => judged[at] === 'sg' && (one.unit === 'P') === (unit === 'P'))
      .length === 1;
  columns.forEach((column, at) => {
    const field = judged[at];
    if (!field || (field === 'sg' && !isOnlyLedger(column))) return;
    column.fields = new Map([[field, JUDGED_RANK]]);
    column.isJudged = true;
  });
}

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
      if (!(Math.abs(step) > CLEAR_STEP)) return;
      if (cellIn(row, date) && cellIn(row, date) === cellIn(above, date)) clashes++;
      else if (step > 0) rises++;
      else falls++;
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

const mayLabel = (column: Unmapped): boolean =>
  !column.field &&
  (column.fields.size === 0 || column.fields.has('fermenter')) &&
  mostly(column, (text) => text.length <= 80 && typeof parseStage(text) !== 'string');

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
  return before > 0 ? candidates.slice(0, 10).find(untangles) : undefined;
}

/** The column of words that names the batches, where no title says which does. */
export function namer(columns: Unmapped[], rows: Row[], holders: Holders): Unmapped | undefined {
  const { sg, og, fg, number } = holders;
  const gravity = sg ?? og ?? fg;
  const candidates = columns.filter(
    (column) =>
      mayLabel(column) &&
      column.fields.size === 0 &&
      column.index < (gravity?.index ?? 0) &&
      mostly(column, isWords),
  );
  if (!sg) return candidates.find(({ values }) => values.length * 2 > rows.length);
  if (!number || candidates.length === 0) return undefined;
  const numbered = runsOf(rows, [number]).length;
  return greatest(
    candidates.slice(0, 10).filter((column) => runsOf(rows, [number, column]).length === numbered),
    ({ values }) => values.length,
  );
}

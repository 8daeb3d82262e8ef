import { least, min, sum } from 'd3-array';

import { RELEASED_TITLES } from '../../released-titles';
import { offsetIn, timeOfDayIn } from '../values/dates';
import { quantityIn } from '../values/numbers';
import { Unreadable } from '../values/parser';
import { parseMethod, parseStage, wordKey } from '../values/words';

import { cellIn, middleOf, mostly, quantitiesOf, type Unmapped } from './column';
import {
  DAY_TITLES,
  type Field,
  OFFERED_FIELDS,
  READING_FIELDS,
  SHARED_FIELDS,
  STEP_FIELDS,
} from './fields';
import type { Heading } from './heading';
import { holdsDates, judgeColumns } from './judge';
import { namer, untangler } from './naming';
import type { Row } from './rows';
import type { Table } from './tables';

/** In a table of readings these number and sort its rows, not its batches. */
const ROW_LABELS = ['number', 'no', 'nr', 'nummer', 'type', 'typ'];
const BATCH_ONLY: Field[] = ['og', 'fg', 'laterSg', 'brewedOn', 'style', 'volume', 'bottledOn'];
const TILT_COLOUR = /^(RED|GREEN|BLACK|PURPLE|ORANGE|BLUE|YELLOW|PINK)\b/;

export const isWorkedOut = ({ title }: Heading): boolean =>
  ['abv', 'attenuation', 'daysintank'].includes(wordKey(title));

/** Tells apart the fields that share a title, such as "Type" or "Time", by what the column holds. */
function suits(column: Unmapped, field: Field): boolean {
  const { subject, values, unit, qualifier, fields } = column;
  if (unit === 'Bx' || (qualifier === 'estimate') !== (field === 'targetOg')) return false;
  const areMethods = (): boolean =>
    mostly(column, (text) => !(parseMethod(text) instanceof Unreadable));
  if (field === 'role') {
    return (
      subject === 'role' ||
      subject === 'marker' ||
      column.isJudged ||
      values.some((text) => /^([of]g$|target|estimate)/i.test(text))
    );
  }
  if (subject === 'type' || subject === 'typ') return (field === 'method') === areMethods();
  if (subject === 'brew' && (field === 'brewedOn') !== holdsDates(column)) return false;
  if (DAY_TITLES.includes(subject)) return holdsDates(column);
  // Two Tilts that log to one file are in two fermenters.
  if (subject === 'color') return values.length > 1 && values.every((v) => TILT_COLOUR.test(v));
  if (field === 'name' && fields.has('number')) return !mostly(column, (v) => /^#?\d+$/.test(v));
  if (field === 'sg' && qualifier && !subject) return mostly(column, quantityIn);
  if (subject === 'reading' || subject === 'meting')
    return mostly(column, (text) => text.length > 2);
  if (field === 'timeOfDay' || field === 'takenAt') {
    return (field === 'timeOfDay') === mostly(column, timeOfDayIn);
  }
  if (field === 'rating') return mostly(column, (text) => /^[\d★*⭐]/.test(text));
  if (field === 'tastingNotes') return !holdsDates(column);
  if (field === 'fermenter') return !unit;
  if (field === 'zone') return values.every(offsetIn);
  if (field === 'primingSugar') return Boolean(unit ?? quantityIn(values[0] ?? '')?.unit);
  return true;
}

const gapsIn = (rows: Row[], column: Unmapped): number =>
  sum(rows, (row) => (cellIn(row, column) ? 0 : 1));

/** An "SG" that never falls to the FG or "Current SG" beside it is the starting gravity. */
function isStartingGravity(rows: Row[], sg?: Unmapped, fg?: Unmapped): boolean {
  if (!sg || !fg || !rows.some((row) => cellIn(row, sg) && cellIn(row, fg))) return false;
  const lowest = min(quantitiesOf(sg), ({ value }) => value) ?? 0;
  return lowest > (middleOf(quantitiesOf(fg)) || Infinity);
}

/** Where each row has an OG of its own, a "Current SG" does not make the rows readings. */
function areBatches(rows: Row[], og: Unmapped, name?: Unmapped, sg?: Unmapped): boolean {
  if (name?.values.length === rows.length) return true;
  const withOg = rows.filter((row) => cellIn(row, og));
  if (withOg.length * 2 <= rows.length) return false;
  const distinct = new Set(withOg.map((row) => `${cellIn(row, name)} ${cellIn(row, og)}`));
  const withSg = withOg.filter((row) => cellIn(row, sg));
  return distinct.size === rows.length || withSg.length * 2 < withOg.length;
}

/** The lower the likelier. A filled column beats an empty one, and a measured one a plain one. */
function rankOf(column: Unmapped, field: Field): number {
  const { title, fields, qualifier, unit, values } = column;
  const refinement = /corrected/i.test(title) ? 200 : qualifier ? 100 : 0;
  const isOfNoUse = values.length === 0 || (field === 'takenAt' && !holdsDates(column));
  // SG is stored as it stands, where Plato is rounded twice.
  return (fields.get(field) ?? 0) - refinement + (unit === 'P' ? 0.5 : 0) + (isOfNoUse ? 2000 : 0);
}

/** In a floating hydrometer's log, "Name" is the device's, and the beer's is beside it. */
function deviceNameIn(columns: Unmapped[]): Unmapped | undefined {
  const names = columns.filter(({ fields, values }) => fields.has('name') && values.length > 0);
  const isDeviceLog = columns.some(({ subject }) => /^(angle|battery|rssi)$/.test(subject));
  return isDeviceLog && names.length > 1
    ? names.find(({ subject }) => subject === 'name')
    : undefined;
}

/** What becomes of a column that holds no field of ours. */
export const restField = ({ fields }: Unmapped, ofReadings: boolean): Field =>
  !ofReadings ? 'notes' : fields.has('notes') ? 'note' : 'skip';

const OUR_TITLES = new Set(Object.values(RELEASED_TITLES).flat().map(wordKey));

/** In our own files, a column that a later version or a brewer added takes no field from ours. */
function settleOwnColumn(column: Unmapped): void {
  const key = wordKey(column.title);
  column.field = [...STEP_FIELDS].find(([, title]) => wordKey(title) === key)?.[0];
  if (isWorkedOut(column)) column.field = 'skip';
  if (!OUR_TITLES.has(key) && !column.fields.has('notes')) column.fields = new Map();
}

/** Gives each field to the likeliest column. */
export function guessFields(columns: Unmapped[], { isOurs, rows }: Table): void {
  const holders: Partial<Record<Field, Unmapped>> = {};
  const give = (field: Field, column?: Unmapped): void => {
    if (column) [column.field, holders[field]] = [field, column];
  };
  const likeliest = (field: Field, titledAs: Field = field): Unmapped | undefined => {
    const fitting = columns.filter(
      (one) => !one.field && one.fields.has(titledAs) && suits(one, field),
    );
    // Of two columns of readings, the one with fewer gaps loses fewer.
    const gaps = (column: Unmapped): number =>
      field === 'sg' && fitting.length > 1 ? gapsIn(rows, column) * 500 : 0;
    // A date that never changes down a ledger is not when each reading was taken.
    const sameness = ({ values }: Unmapped): number =>
      field === 'takenAt' && values.length === 1 ? 1500 : 0;
    return least(fitting, (column) => rankOf(column, titledAs) + gaps(column) + sameness(column));
  };
  const assign = (field: Field, titledAs?: Field): void =>
    give(field, holders[field] ?? likeliest(field, titledAs));

  if (isOurs) columns.forEach(settleOwnColumn);
  else judgeColumns(columns);
  give('skip', deviceNameIn(columns));
  assign('targetOg', 'og');
  assign('og');
  assign('fg');
  assign('brewedOn');
  const date = holders.brewedOn && likeliest('takenAt');
  const datesReadings = date && !date.isJudged;
  const later =
    holders.fg ?? columns.find((one) => one.fields.has('sg') && one.words[0] === 'current');
  if (!datesReadings && isStartingGravity(rows, likeliest('sg'), later)) assign('og', 'sg');

  const [{ og }, label] = [holders, likeliest('name') ?? likeliest('number')];
  if (isOurs || datesReadings || !og || !areBatches(rows, og, label, likeliest('sg'))) assign('sg');
  const describesBatches = columns.some(({ fields }) => BATCH_ONLY.some((one) => fields.has(one)));
  const ofReadings = holders.sg !== undefined;
  // With no gravity yet, the brewer will most likely map a column of readings.
  if (ofReadings || !describesBatches) READING_FIELDS.forEach((field) => assign(field));
  else assign('brewedOn', 'takenAt');

  for (const column of columns.filter(({ field }) => !field)) {
    const { subject, fields, qualifier, unit } = column;
    const isLater = fields.has('laterSg') && qualifier !== 'estimate' && unit !== 'Bx';
    if (!ofReadings && isLater) column.field = 'laterSg';
    if (!ofReadings) continue;
    if (ROW_LABELS.includes(subject)) column.field = 'skip';
    // A count of days is all that says when an undated reading was taken.
    if (DAY_TITLES.includes(subject) && !holders.takenAt) column.field = 'note';
    const isStage = (text: string): boolean => !(parseStage(text) instanceof Unreadable);
    if (fields.has('tastingNotes') || (fields.has('stage') && !mostly(column, isStage)))
      column.field = 'note';
  }

  assign('name');
  assign('number');
  // A "Batch" of numbers is the name after all, where another column numbers the batches.
  if (!holders.name)
    give(
      'name',
      columns.find(({ field, subject }) => !field && subject === 'batch'),
    );
  const judge = (field: Field, column?: Unmapped): void => {
    if (column) column.isJudged = true;
    give(field, column);
  };
  if (!isOurs && !holders.name) judge('name', namer(columns, rows, holders));
  if (!isOurs && !holders.number)
    judge(holders.name ? 'number' : 'name', untangler(columns, rows, holders));

  for (const field of OFFERED_FIELDS) {
    if (![...SHARED_FIELDS, ...READING_FIELDS, 'sg'].includes(field)) assign(field);
  }
  for (const column of columns) {
    const isNote = !describesBatches && column.fields.has('notes');
    column.field ??= isNote ? 'note' : restField(column, ofReadings);
  }
}

import { least, median, min, sum } from 'd3-array';

import { Unreadable } from '../inquiry';
import { offsetIn, timeOfDayIn } from '../values/dates';
import { quantityIn } from '../values/numbers';
import { parseMethod, wordKey } from '../values/words';

import { type Field, OFFERED_FIELDS, SHARED_FIELDS, STEP_FIELDS } from './fields';
import type { Heading } from './heading';
import type { Row } from './rows';
import type { Table } from './tables';

/** A column whose field may still be open. */
export interface Unmapped extends Heading {
  index: number;
  field?: Field;
  /** Its distinct values, from the whole table. */
  values: string[];
}

const READING_FIELDS: Field[] = ['takenAt', 'timeOfDay', 'temperature', 'role'];

/** In a table of readings these count its rows, not its batches. */
const BARE_NUMBERS = ['number', 'no', 'nr', 'nummer'];
const DAY_TITLES = ['day', 'tag', 'dag'];
const TILT_COLOUR = /^(RED|GREEN|BLACK|PURPLE|ORANGE|BLUE|YELLOW|PINK)\b/;

export const isWorkedOut = ({ title }: Heading): boolean =>
  ['abv', 'attenuation', 'daysintank'].includes(wordKey(title));

const mostly = (values: string[], test: (value: string) => unknown): boolean => {
  const sample = values.slice(0, 20);
  return sample.filter(test).length * 2 > sample.length;
};

/** Tells apart the fields that share a title, such as "Type" or "Time", by what the column holds. */
function suits({ subject, values, unit, qualifier, fields }: Unmapped, field: Field): boolean {
  if (unit === 'Bx' || (qualifier === 'estimate') !== (field === 'targetOg')) return false;
  const areDates = (): boolean =>
    mostly(values, (value) => /^\d+[./-]\d+[./-]\d+|^\d{5}/.test(value));
  const areMethods = (): boolean =>
    mostly(values, (text) => !(parseMethod(text) instanceof Unreadable));
  if (field === 'role') {
    return (
      subject === 'role' ||
      subject === 'marker' ||
      values.some((text) => /^([of]g$|target|estimate)/i.test(text))
    );
  }
  if (subject === 'type' || subject === 'typ') return (field === 'method') === areMethods();
  if (subject === 'brew' && (field === 'brewedOn') !== areDates()) return false;
  if (DAY_TITLES.includes(subject)) return areDates();
  // Two Tilts that log to one file are in two fermenters.
  if (subject === 'color') return values.length > 1 && values.every((v) => TILT_COLOUR.test(v));
  if (field === 'name' && fields.has('number')) return !mostly(values, (v) => /^#?\d+$/.test(v));
  if (field === 'sg' && qualifier && !subject) return mostly(values, quantityIn);
  if (subject === 'reading' || subject === 'meting')
    return mostly(values, (text) => text.length > 2);
  if (field === 'timeOfDay' || field === 'takenAt') {
    return (field === 'timeOfDay') === mostly(values, timeOfDayIn);
  }
  if (field === 'zone') return values.every(offsetIn);
  if (field === 'primingSugar') return Boolean(unit ?? quantityIn(values[0] ?? '')?.unit);
  return true;
}

const numbersIn = ({ values }: Unmapped): number[] =>
  values.flatMap((text) => quantityIn(text)?.value ?? []);

const textIn = ({ cells }: Row, column?: Unmapped): string => (column && cells[column.index]) ?? '';

const gapsIn = (rows: Row[], column: Unmapped): number =>
  sum(rows, (row) => (textIn(row, column) ? 0 : 1));

/** An "SG" that never falls to the FG beside it is the starting gravity, not a run of readings. */
function isStartingGravity(rows: Row[], sg?: Unmapped, fg?: Unmapped): boolean {
  if (!sg || !fg || !rows.some((row) => textIn(row, sg) && textIn(row, fg))) return false;
  return (min(numbersIn(sg)) ?? 0) > (median(numbersIn(fg)) ?? Infinity);
}

/** Where each row has an OG of its own, a "Current SG" does not make the rows readings. */
function areBatches(rows: Row[], og: Unmapped, name?: Unmapped, sg?: Unmapped): boolean {
  if (name?.values.length === rows.length) return true;
  const withOg = rows.filter((row) => textIn(row, og));
  if (withOg.length * 2 <= rows.length) return false;
  const distinct = new Set(withOg.map((row) => `${textIn(row, name)} ${textIn(row, og)}`));
  const withSg = withOg.filter((row) => textIn(row, sg));
  return distinct.size === rows.length || withSg.length * 2 < withOg.length;
}

/** The lower the likelier. A filled column beats an empty one, and a measured one a plain one. */
function rankOf({ title, fields, qualifier, unit, values }: Unmapped, field: Field): number {
  const refinement = /corrected/i.test(title) ? 200 : qualifier ? 100 : 0;
  // SG is stored as it stands, where Plato is rounded twice.
  return (
    (fields.get(field) ?? 0) - refinement + (unit === 'P' ? 0.5 : 0) + (values.length ? 0 : 400)
  );
}

/** In a floating hydrometer's log, "Name" is the device's, and the beer's is beside it. */
function deviceNameIn(columns: Unmapped[]): Unmapped | undefined {
  const names = columns.filter(({ fields, values }) => fields.has('name') && values.length > 0);
  const isDeviceLog = columns.some(({ subject }) => /^(angle|battery|rssi)$/.test(subject));
  return isDeviceLog && names.length > 1
    ? names.find(({ subject }) => subject === 'name')
    : undefined;
}

/** Gives each field to the likeliest of the columns that the brewer has not mapped. */
export function guessFields(columns: Unmapped[], { isOurs, rows }: Table): void {
  const holderOf = (field: Field): Unmapped | undefined =>
    columns.find((column) => column.field === field);
  const likeliest = (field: Field, titledAs: Field = field): Unmapped | undefined =>
    least(
      columns.filter((one) => !one.field && one.fields.has(titledAs) && suits(one, field)),
      // Of two columns of readings, the one with fewer gaps loses fewer.
      (column) => rankOf(column, titledAs) + (field === 'sg' ? gapsIn(rows, column) * 1000 : 0),
    );
  const assign = (field: Field, titledAs?: Field): void => {
    const column = holderOf(field) ?? likeliest(field, titledAs);
    if (column) column.field = field;
  };

  const device = deviceNameIn(columns);
  if (device) device.field ??= 'skip';
  assign('targetOg', 'og');
  assign('og');
  assign('fg');
  assign('brewedOn');
  const datesReadings = holderOf('brewedOn') && likeliest('takenAt');
  if (!datesReadings && isStartingGravity(rows, likeliest('sg'), holderOf('fg')))
    assign('og', 'sg');

  const [og, label] = [holderOf('og'), likeliest('name') ?? likeliest('number')];
  if (isOurs || datesReadings || !og || !areBatches(rows, og, label, likeliest('sg'))) assign('sg');

  const ofReadings = holderOf('sg') !== undefined;
  if (ofReadings) {
    READING_FIELDS.forEach((field) => assign(field));
    for (const column of columns) {
      if (BARE_NUMBERS.includes(column.subject)) column.field ??= 'skip';
      // A count of days is all that says when an undated reading was taken.
      if (DAY_TITLES.includes(column.subject) && !holderOf('takenAt')) column.field ??= 'note';
    }
  } else assign('brewedOn', 'takenAt');
  for (const field of OFFERED_FIELDS) {
    if (![...SHARED_FIELDS, ...READING_FIELDS, 'sg'].includes(field)) assign(field);
  }

  // A "Batch" of numbers is the name after all, where another column numbers the batches.
  if (!holderOf('name')) {
    const numeric = columns.find(({ field, subject }) => !field && subject === 'batch');
    if (numeric) numeric.field = 'name';
  }

  for (const column of columns) {
    if (isOurs) {
      const key = wordKey(column.title);
      column.field ??= [...STEP_FIELDS].find(([, title]) => wordKey(title) === key)?.[0];
      if (isWorkedOut(column)) column.field ??= 'skip';
    }
    column.field ??= !ofReadings ? 'notes' : column.fields.has('notes') ? 'note' : 'skip';
  }
}

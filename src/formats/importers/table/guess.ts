import { Unreadable } from '../inquiry';
import { isTimeOfDay, offsetIn } from '../values/dates';
import { quantityIn } from '../values/numbers';
import { parseMethod, wordKey } from '../values/words';

import { type Field, OFFERED_FIELDS, SHARED_FIELDS, STEP_FIELDS } from './fields';
import type { Heading } from './heading';
import type { Table } from './tables';

/** A column whose field may still be open. */
export interface Unmapped extends Heading {
  field?: Field;
  /** Its distinct values, from the whole table. */
  values: string[];
}

const READING_FIELDS: Field[] = ['takenAt', 'timeOfDay', 'temperature', 'role'];

export const isWorkedOut = ({ title }: Heading): boolean =>
  ['abv', 'attenuation', 'daysintank'].includes(wordKey(title));

const mostly = (values: string[], test: (value: string) => boolean): boolean => {
  const sample = values.slice(0, 20);
  return sample.filter(test).length * 2 > sample.length;
};

/** Tells apart the fields that share a title, such as "Type" or "Time", by what the column holds. */
function suits({ subject, values, unit, qualifier }: Unmapped, field: Field): boolean {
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
  if (subject === 'brew') return (field === 'brewedOn') === areDates();
  if (['day', 'tag', 'dag'].includes(subject)) return areDates();
  if (subject === 'reading' || subject === 'meting')
    return mostly(values, (text) => text.length > 2);
  if (field === 'timeOfDay' || field === 'takenAt') {
    return (field === 'timeOfDay') === mostly(values, isTimeOfDay);
  }
  if (field === 'zone') return values.every(offsetIn);
  if (field === 'primingSugar') return Boolean(unit ?? quantityIn(values[0] ?? '')?.unit);
  return true;
}

const numbersIn = (column?: Unmapped): number[] =>
  (column?.values ?? []).flatMap((text) => quantityIn(text)?.value ?? []).sort((a, b) => a - b);

/** An "SG" that never falls to the FG beside it is the starting gravity, not a run of readings. */
function isStartingGravity(sg?: Unmapped, fg?: Unmapped): boolean {
  const [lowest] = numbersIn(sg);
  const finals = numbersIn(fg);
  return lowest !== undefined && lowest > (finals[finals.length >> 1] ?? Infinity);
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
  const likeliest = (field: Field, titledAs: Field = field): Unmapped | undefined => {
    const rankOf = ({ fields, qualifier, values }: Unmapped): number =>
      (fields.get(titledAs) ?? 0) - (qualifier ? 100 : 0) + (values.length ? 0 : 200);
    return columns
      .filter((column) => !column.field && column.fields.has(titledAs) && suits(column, field))
      .sort((a, b) => rankOf(a) - rankOf(b))[0];
  };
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
  if (!datesReadings && isStartingGravity(likeliest('sg'), holderOf('fg'))) assign('og', 'sg');

  // Where each row has an OG of its own, a "Current SG" does not make the rows readings.
  const isPerBatch = [holderOf('og'), likeliest('name')].some(
    (column) => column?.values.length === rows.length,
  );
  if (isOurs || datesReadings || !holderOf('og') || !isPerBatch) assign('sg');

  const ofReadings = holderOf('sg') !== undefined;
  if (ofReadings) READING_FIELDS.forEach((field) => assign(field));
  else assign('brewedOn', 'takenAt');
  for (const field of OFFERED_FIELDS) {
    if (![...SHARED_FIELDS, ...READING_FIELDS, 'sg'].includes(field)) assign(field);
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

import { type Inquiry, Unreadable } from '../inquiry';
import { isTimeOfDay, offsetIn } from '../values/dates';
import { quantityIn } from '../values/numbers';
import { parseMethod, wordKey } from '../values/words';

import { type Field, GRAVITY_FIELDS, OFFERED_FIELDS, STEP_FIELDS } from './fields';
import type { Heading } from './heading';
import type { Table } from './tables';

export interface Column extends Heading {
  key: string;
  index: number;
  field: Field;
  /** Its distinct values, from the whole table. */
  values: string[];
}

type Unmapped = Omit<Column, 'field'> & { field?: Field };

const READING_FIELDS: Field[] = ['takenAt', 'timeOfDay', 'temperature', 'role'];
/** Any number of columns can hold these. */
const SHARED_FIELDS: Field[] = ['notes', 'note', 'skip'];
const WORKED_OUT = ['abv', 'attenuation', 'daysintank'];

const mostly = (values: string[], test: (value: string) => boolean): boolean => {
  const sample = values.slice(0, 20);
  return sample.filter(test).length * 2 > sample.length;
};

/** Tells apart the fields that share a title, such as "Type" or "Time", by what the column holds. */
function suits({ subject, values, unit, qualifier }: Unmapped, field: Field): boolean {
  if (qualifier === 'estimate') return field === 'targetOg';
  if (unit === 'Bx') return false;
  const areDates = (): boolean =>
    mostly(values, (value) => /^\d+[./-]\d+[./-]\d+|^\d{5}/.test(value));
  const areMethods = (): boolean =>
    mostly(values, (text) => !(parseMethod(text) instanceof Unreadable));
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

/** Gives each field to the likeliest of the columns that the brewer has not mapped. */
function guessFields(columns: Unmapped[], { isOurs, rows }: Table): void {
  const has = (field: Field): boolean => columns.some((column) => column.field === field);
  const assign = (field: Field, titledAs: Field = field): void => {
    const rankOf = ({ fields, qualifier, values }: Unmapped): number =>
      (fields.get(titledAs) ?? 0) - (qualifier ? 100 : 0) + (values.length ? 0 : 200);
    const [best] = columns
      .filter((column) => !column.field && column.fields.has(titledAs) && suits(column, field))
      .filter((column) => field !== 'targetOg' || column.qualifier === 'estimate')
      .sort((a, b) => rankOf(a) - rankOf(b));
    if (best && !has(field)) best.field = field;
  };

  assign('targetOg', 'og');
  assign('og');
  assign('fg');
  // Where each row has an FG and a name of its own, "SG" is the starting gravity.
  const label = columns.find(({ fields }) => fields.has('name'));
  const distinct = (label ?? columns.find(({ field }) => field === 'fg'))?.values.length ?? 0;
  if (has('fg') && !isOurs && distinct * 2 > rows.length) assign('og', 'sg');
  assign('sg');
  const ofReadings = has('sg');
  for (const field of OFFERED_FIELDS) {
    if (!SHARED_FIELDS.includes(field) && (ofReadings || !READING_FIELDS.includes(field)))
      assign(field);
  }
  if (!ofReadings) assign('brewedOn', 'takenAt');

  for (const column of columns) {
    const key = wordKey(column.title);
    if (isOurs) {
      column.field ??= [...STEP_FIELDS].find(([, title]) => wordKey(title) === key)?.[0];
      if (WORKED_OUT.includes(key)) column.field ??= 'skip';
    }
    column.field ??= !ofReadings ? 'notes' : column.fields.has('notes') ? 'note' : 'skip';
  }
}

const valuesOfTable = new WeakMap<Table, string[][]>();

function valuesOf(table: Table): string[][] {
  const values =
    valuesOfTable.get(table) ??
    table.headings.map((_heading, at) =>
      [...new Set(table.rows.map(({ cells }) => cells[at] ?? ''))].filter(Boolean),
    );
  valuesOfTable.set(table, values);
  return values;
}

/** An estimate is never offered as a reading. */
export function optionsFor({ qualifier, field }: Pick<Unmapped, 'qualifier' | 'field'>): Field[] {
  const offered = OFFERED_FIELDS.filter(
    (option) => qualifier !== 'estimate' || !GRAVITY_FIELDS.includes(option),
  );
  return field && STEP_FIELDS.has(field) ? [field, ...offered] : offered;
}

/** The table's columns, each with the field that the brewer chose or that we guess. */
export function columnsOf(table: Table, tableIndex: number, { choices }: Inquiry): Column[] {
  const values = valuesOf(table);
  const columns = table.headings.map((heading, index): Unmapped => {
    const key = `${tableIndex}:${index}`;
    const chosen = choices.fields[key];
    const field =
      chosen && optionsFor({ ...heading, field: chosen }).includes(chosen) ? chosen : undefined;
    return { ...heading, key, index, field, values: values[index] ?? [] };
  });
  guessFields(columns, table);
  return columns as Column[];
}

/** Choosing a field that only one column can hold takes it from any other of that table. */
export function withField(
  fields: Record<string, Field>,
  key: string,
  field: Field,
): Record<string, Field> {
  const table = key.slice(0, key.indexOf(':') + 1);
  const kept = Object.entries(fields).filter(
    ([other, held]) => held !== field || SHARED_FIELDS.includes(field) || !other.startsWith(table),
  );
  return { ...Object.fromEntries(kept), [key]: field };
}

import type { Progress } from '@/domain/progress';

import type { Inquiry } from '../inquiry';
import { type FileUnit, unitNamed } from '../values/numbers';

import { type Field, GRAVITY_FIELDS, OFFERED_FIELDS, SHARED_FIELDS, STEP_FIELDS } from './fields';
import { guessFields, type Unmapped } from './guess';
import type { Heading } from './heading';
import type { Table } from './tables';

export interface Column extends Unmapped {
  key: string;
  field: Field;
}

/** Each column's distinct values. A column at a time, so that the screen can draw in between. */
export async function valuesOf({ headings, rows }: Table, progress: Progress): Promise<string[][]> {
  const values: string[][] = [];
  for (const at of headings.keys()) {
    values.push([...new Set(rows.map(({ cells }) => cells[at] ?? ''))].filter(Boolean));
    await progress(values.length / headings.length);
  }
  return values;
}

/** The unit that a "Unit" column gives, on every row, to the column before it. */
function unitGivenBy(heading?: Heading, values: string[] = []): FileUnit | undefined {
  const isUnits = /(units?|einheit|eenheid)$/.test(heading?.subject ?? '') && values.length === 1;
  const unit = isUnits ? unitNamed(values[0] ?? '') : undefined;
  // Loggers write G for specific gravity.
  return unit === 'g' ? undefined : unit;
}

/** An estimate is never offered as a reading. */
export function optionsFor({ qualifier, field }: Pick<Unmapped, 'qualifier' | 'field'>): Field[] {
  const offered = OFFERED_FIELDS.filter(
    (option) => qualifier !== 'estimate' || !GRAVITY_FIELDS.includes(option),
  );
  return field && STEP_FIELDS.has(field) ? [field, ...offered] : offered;
}

/** The table's columns, each with the field that the brewer chose or that we guess. */
export function columnsOf(
  table: Table,
  values: string[][],
  tableIndex: number,
  { choices }: Inquiry,
): Column[] {
  const columns = table.headings.map((heading, index) => {
    const key = `${tableIndex}:${index}`;
    const chosen = choices.fields[key];
    const field =
      chosen && optionsFor({ ...heading, field: chosen }).includes(chosen) ? chosen : undefined;
    const unit = heading.unit ?? unitGivenBy(table.headings[index + 1], values[index + 1]);
    return { ...heading, unit, key, index, field, values: values[index] ?? [] };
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

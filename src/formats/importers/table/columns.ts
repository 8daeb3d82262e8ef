import type { Progress } from '@/domain/progress';

import type { Choices } from '../types';
import { type FileUnit, unitNamed } from '../values/numbers';

import type { Column, Unmapped } from './column';
import { type Field, GRAVITY_FIELDS, OFFERED_FIELDS, SHARED_FIELDS, STEP_FIELDS } from './fields';
import { guessFields, restField } from './guess';
import type { Row } from './rows';
import type { Table } from './tables';

const MANY = 100;

function valuesAt(rows: Row[], index: number): string[] {
  const values = new Set<string>();
  const times: string[] = [];
  let above: string | undefined;
  for (let at = 0; at < rows.length; at++) {
    const cell = rows[at]!.cells[index];
    if (!cell || cell === above) continue;
    above = cell;
    // A logger's times are all different, and slow to look up.
    if (cell.length >= 16 && cell[13] === ':' && values.size > MANY) times.push(cell);
    else values.add(cell);
  }
  return [...values].concat(times);
}

/** The unit that a "Unit" column gives, on every row, to the column before it. */
function unitGivenBy(column?: Unmapped): FileUnit | undefined {
  const isUnits = /(units?|einheit|eenheid)$/.test(column?.subject ?? '');
  const unit = isUnits && column?.values.length === 1 ? unitNamed(column.values[0]!) : undefined;
  // Loggers write G for specific gravity.
  return unit === 'g' ? undefined : unit;
}

/** The table's columns, each with the field that we guess for it. */
export async function columnsOf(table: Table, nth: number, progress: Progress): Promise<Column[]> {
  const columns: (Unmapped & { key: string })[] = [];
  for (const [index, heading] of table.headings.entries()) {
    columns.push({
      ...heading,
      key: `${nth}:${index}`,
      index,
      values: valuesAt(table.rows, index),
    });
    await progress(columns.length / table.headings.length);
  }
  for (const column of columns) column.unit ??= unitGivenBy(columns[column.index + 1]);
  guessFields(columns, table);
  return columns as Column[];
}

/** An estimate is never offered as a reading. */
export function optionsFor({ qualifier, field }: Column): Field[] {
  const offered = OFFERED_FIELDS.filter(
    (option) => qualifier !== 'estimate' || !GRAVITY_FIELDS.includes(option),
  );
  return STEP_FIELDS.has(field) ? [field, ...offered] : offered;
}

/** The columns as the brewer has mapped them. Any other changes only if its field was taken. */
export function asChosen(guessed: Column[], { fields }: Choices): Column[] {
  const chosen = guessed.map((column) =>
    optionsFor(column).find((one) => one === fields[column.key]),
  );
  const ofReadings = guessed.some(({ field }) => field === 'sg');
  return guessed.map((column, at) => {
    const isTaken = !SHARED_FIELDS.includes(column.field) && chosen.includes(column.field);
    const field = chosen[at] ?? (isTaken ? restField(column, ofReadings) : undefined);
    return field ? { ...column, field, isJudged: false } : column;
  });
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

import { sum } from 'd3-array';

import { partOf, type Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { nthPartOf } from '../../pace';
import type { Sheet } from '../../workbook/read';
import type { Inquiry, Source } from '../inquiry';
import { ROW_LIMIT, tooManyRows } from '../refusals';
import { evidenceOf, settleDateOrder } from '../values/date-order';
import type { DateOrder } from '../values/dates';
import { withoutNoise } from '../values/numbers';
import { quoted } from '../values/parser';

import { batchRows } from './batch-rows';
import { Cells } from './cells';
import type { Column } from './column';
import { asChosen, columnsOf, optionsFor } from './columns';
import { draftsOf } from './drafts';
import { type Field, GRAVITY_FIELDS, labelOf, SHARED_FIELDS, STEP_FIELDS } from './fields';
import type { Group } from './groups';
import { isWorkedOut } from './guess';
import { holdsDates, holdsSg, isUncorrected } from './judge';
import { holdsLabels } from './naming';
import { readingRows } from './reading-rows';
import { type Table, tablesIn } from './tables';

const DATE_FIELDS: Field[] = [
  'brewedOn',
  'takenAt',
  'fgTakenOn',
  'packagedAt',
  'bottledOn',
  'keggedOn',
  'readyOn',
];
const BREWING_FIELDS: Field[] = [
  'style',
  'method',
  'volume',
  'packagedAt',
  'bottledOn',
  'keggedOn',
];
/** German and Dutch titles, under which the day comes first. */
const CONTINENTAL = /datum|brautag|gebraut|abgefullt|brouwdag|gebrouwen|gebotteld/;

/** Keeps an address list or a bank statement from arriving as batches. */
function isBrewLog(columns: Column[], { choices }: Inquiry): boolean {
  const has = (fields: Field[]): boolean => columns.some(({ field }) => fields.includes(field));
  const isMappedByHand = columns.some(({ key }) => key in choices.fields);
  const hasBrewDate = columns.some(
    ({ field, fields }) => field === 'brewedOn' && fields.has(field),
  );
  // One in Brix, say, is not read, but its batches are.
  const namesGravity = columns.some(({ fields }) => fields.has('og'));
  const describesBrews = isMappedByHand || hasBrewDate || namesGravity || has(BREWING_FIELDS);
  return has([...GRAVITY_FIELDS, 'targetOg']) || (has(['name', 'number']) && describesBrews);
}

/** Gives each column's order of day and month, settled from every date in the file. */
function dateOrders(columns: Column[], inquiry: Inquiry): (column: Column) => DateOrder {
  const dated = columns.filter(
    ({ field }) => DATE_FIELDS.includes(field) || STEP_FIELDS.has(field) || field === 'laterSg',
  );
  const evidence = dated.map(({ field, title, values }) =>
    evidenceOf(field === 'laterSg' ? [title] : values, inquiry.today),
  );
  const orders = new Map(
    evidence.map((own, at) => {
      const column = dated[at] as Column;
      const likely = column.dateOrder ?? (CONTINENTAL.test(column.subject) ? 'dmy' : undefined);
      return [column, settleDateOrder(own, evidence, inquiry, likely)];
    }),
  );
  return (column) => orders.get(column) ?? 'dmy';
}

/** Says where a column's field is only judged, and where one that is left out seems to matter. */
function remarkOn(
  column: Column,
  columns: Column[],
  { rows, isOurs }: Table,
  inquiry: Inquiry,
): void {
  const { key, title, field, values, unit } = column;
  const place = `Column ${quoted(title)}`;
  const lacks = (wanted: Field): boolean => !columns.some((other) => other.field === wanted);
  const isPlain = field === 'takenAt' || field === 'temperature' || SHARED_FIELDS.includes(field);
  if (column.isJudged && !isPlain)
    inquiry.remark(place, `It is read as “${labelOf(field)}”, going by its values.`);
  if (unit === 'Bx' && !GRAVITY_FIELDS.includes(field)) {
    const reason =
      'Not read as gravity, because alcohol distorts a refractometer’s Brix. If these come from a hydrometer, map the column and choose Plato.';
    inquiry.report(place, reason);
  } else if (isUncorrected(column.title) && holdsSg(column) && !GRAVITY_FIELDS.includes(field)) {
    const reason =
      'Not read as gravity, because alcohol distorts a refractometer’s reading. If these are corrected already, map the column.';
    return inquiry.report(place, reason);
  } else if (!isOurs && values.some((text) => text.length <= 20 && isUncorrected(text))) {
    const reason =
      'It speaks of a refractometer, whose readings alcohol distorts. Gravities are imported as they stand.';
    inquiry.remark(place, reason);
  }
  if (field !== 'skip' || key in inquiry.choices.fields) return;
  const leftOut = `It is left out, but holds values such as ${quoted(values[0] ?? '')}.`;
  if ((lacks('takenAt') && holdsDates(column)) || (holdsSg(column) && !column.qualifier))
    inquiry.remark(place, leftOut);
  else if (lacks('name') && lacks('number') && holdsLabels(column, rows))
    inquiry.remark(place, `${leftOut} If they name batches, map it to “Batch name”.`);
}

function describe(table: Table, columns: Column[], inquiry: Inquiry, isOneOfMany: boolean): void {
  const [first, ...others] = table.sheets;
  const sheets = others.length > 0 ? `${first} and ${others.length} more` : first;
  const sheet = isOneOfMany ? sheets : undefined;
  for (const column of columns) {
    const { key, title, field, values } = column;
    // Our own worked-out figures are worked out again, so there is nothing to choose.
    if (!values[0] || (table.isOurs && isWorkedOut(column))) continue;
    const example = withoutNoise(values[0]);
    inquiry.columns.push({ key, title, field, example, options: optionsFor(column), sheet });
    remarkOn(column, columns, table, inquiry);
  }
}

/** Reads the sheets of a workbook, or the one that a CSV is. A sheet's name can name its batch. */
export async function openTables(
  sheets: Sheet[],
  fileName: string,
  opening: Progress,
): Promise<Source> {
  // A byte-order mark, shown as letters by a program that took UTF-8 for something else.
  if (sheets[0]?.rows[0]?.cells[0]?.startsWith('ï»¿')) {
    throw new Refusal(
      'This file’s text was garbled when a spreadsheet opened it. Import the original CSV, or open that as UTF-8 and save it again.',
    );
  }
  if (sum(sheets, ({ rows }) => rows.length) > ROW_LIMIT) throw tooManyRows();
  const { tables, problems } = await tablesIn(sheets, fileName, partOf(opening, 0, 0.6));
  const guessed: Column[][] = [];
  for (const [at, table] of tables.entries()) {
    guessed.push(await columnsOf(table, at, nthPartOf(partOf(opening, 0.6, 1), at, tables.length)));
  }
  return {
    kind: 'Spreadsheet',
    async read(inquiry, progress) {
      for (const { place, reason } of problems) inquiry.report(place, reason);
      const logs = tables.flatMap((table, at) => {
        const columns = asChosen(guessed[at]!, inquiry.choices);
        describe(table, columns, inquiry, tables.length > 1);
        if (isBrewLog(columns, inquiry)) return { table, columns };
        const reason = 'Left out: no column is known to hold a gravity or a batch.';
        if (tables.length > 1) inquiry.report(table.sheets.join(', '), reason);
        return [];
      });
      const orderOf = dateOrders(
        logs.flatMap(({ columns }) => columns),
        inquiry,
      );
      let groups: Group[] = [];
      for (const [at, { table, columns }] of logs.entries()) {
        const part = nthPartOf(partOf(progress, 0, 0.8), at, logs.length);
        const cells = new Cells(columns, inquiry, orderOf);
        const gather = cells.has('sg') ? readingRows : batchRows;
        groups = groups.concat(await gather(table, cells, inquiry, part));
      }
      return draftsOf(groups, inquiry, partOf(progress, 0.8, 1));
    },
  };
}

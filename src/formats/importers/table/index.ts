import { partOf, type Progress } from '@/domain/progress';
import { dayOf } from '@/domain/time';

import { eachPaced, nthPartOf } from '../../pace';
import type { Sheet } from '../../workbook/read';
import { doubtOfBeerSmith } from '../draft';
import { type Inquiry, quoted } from '../inquiry';
import type { Draft, Source } from '../types';
import { type DateOrder, evidenceOf, settleDateOrder } from '../values/dates';

import { draftOf } from './batch-cells';
import { Cells } from './cells';
import { type Column, columnsOf, optionsFor } from './columns';
import { type Field, GRAVITY_FIELDS, STEP_FIELDS } from './fields';
import { groupsOf, type Group } from './groups';
import { isWorkedOut } from './guess';
import { markGravity } from './readings';
import { type Table, tablesIn } from './tables';

const DATE_FIELDS: Field[] = [
  'brewedOn',
  'takenAt',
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
  const describesBrews = isMappedByHand || hasBrewDate || has(BREWING_FIELDS);
  return has([...GRAVITY_FIELDS, 'targetOg']) || (has(['name']) && describesBrews);
}

/** Gives each column's order of day and month, settled from every date in the file. */
function dateOrders(columns: Column[], inquiry: Inquiry): (column: Column) => DateOrder {
  const dated = columns.filter(
    ({ field }) => DATE_FIELDS.includes(field) || STEP_FIELDS.has(field),
  );
  const evidence = dated.map(({ values }) => evidenceOf(values, inquiry.today));
  const orders = new Map(
    evidence.map((own, at) => {
      const column = dated[at] as Column;
      const likely = column.dateOrder ?? (CONTINENTAL.test(column.subject) ? 'dmy' : undefined);
      return [column, settleDateOrder(own, evidence, inquiry, likely)];
    }),
  );
  return (column) => orders.get(column) ?? 'dmy';
}

function describe(table: Table, columns: Column[], inquiry: Inquiry, isOneOfMany: boolean): void {
  const [first, ...others] = table.sheets;
  const sheet = others.length > 0 ? `${first} and ${others.length} more` : first;
  for (const column of columns) {
    const { key, title, field, values, unit } = column;
    // Our own worked-out figures are worked out again, so there is nothing to choose.
    if (values.length === 0 || (table.isOurs && isWorkedOut(column))) continue;
    const [example = ''] = values;
    const options = optionsFor(column);
    inquiry.columns.push({
      key,
      title,
      field,
      example,
      options,
      sheet: isOneOfMany ? sheet : undefined,
    });
    if (unit === 'Bx' && !GRAVITY_FIELDS.includes(field)) {
      const reason =
        'Not read as gravity, because alcohol distorts a refractometer’s Brix. If these come from a hydrometer, map the column and choose Plato.';
      inquiry.report(`Column ${quoted(title)}`, reason);
    }
  }
}

/** The batch of another sheet that these readings belong to. */
function ownerOf(draft: Draft, namesakes: Draft[] = []): Draft | undefined {
  const first = draft.readings.find(({ takenAt }) => takenAt)?.takenAt;
  if (namesakes.length < 2 || !first) return namesakes[0];
  return namesakes
    .filter(({ brewedOn }) => brewedOn && brewedOn <= dayOf(first))
    .reduce<Draft | undefined>(
      (best, one) => (best && (best.brewedOn ?? '') >= (one.brewedOn ?? '') ? best : one),
      undefined,
    );
}

function addMarkers(draft: Draft, { cells, rows, isOurs }: Group, inquiry: Inquiry): void {
  // Our own file has no OG where the first reading was a late one from a refractometer.
  const lacksOg = isOurs && cells.has('og') && !cells.text('og', rows);
  if (lacksOg && draft.readings[0]?.role === 'none') {
    const reason = 'The file gives no OG, so the first reading will count as it. Add the true OG.';
    inquiry.report(quoted(draft.name), reason);
  }
  const titled = (pattern: RegExp): boolean =>
    cells.columns.some(({ title }) => pattern.test(title));
  const isBeerSmith = titled(/^measured[ _]?[of]g\b/i) && titled(/^meas(?!ured)/i);
  for (const role of ['og', 'fg'] as const) {
    const gravity = cells[role === 'og' && isOurs ? 'anyOg' : role](rows, draft.notes);
    if (gravity)
      markGravity(draft, role, gravity, isBeerSmith ? doubtOfBeerSmith(role, gravity) : undefined);
  }
}

async function draftsOf(groups: Group[], inquiry: Inquiry, progress: Progress): Promise<Draft[]> {
  const found: { draft: Draft; group: Group }[] = [];
  const listed = new Map<string, Draft[]>();
  const ofBatches = groups.filter(({ cells }) => !cells.has('sg'));
  const ofReadings = groups.filter(({ cells }) => cells.has('sg'));

  await eachPaced([...ofBatches, ...ofReadings], progress, (group) => {
    const own = draftOf(group.name, { ...group, inquiry });
    own.readings = group.entries.flatMap(({ reading }) => reading ?? []);
    own.notes = own.notes.concat(group.entries.flatMap(({ note }) => note ?? []));
    const owner = group.cells.has('sg')
      ? ownerOf(own, group.keys.map((key) => listed.get(key)).find(Boolean))
      : undefined;
    if (owner) {
      owner.readings = owner.readings.concat(own.readings);
      owner.notes = [...new Set([...owner.notes, ...own.notes])];
    } else if (!group.cells.has('sg')) {
      for (const key of group.keys) listed.set(key, [...(listed.get(key) ?? []).slice(-100), own]);
    }
    found.push({ draft: owner ?? own, group });
  });
  await eachPaced(
    found,
    () => progress(1),
    ({ draft, group }) => addMarkers(draft, group, inquiry),
  );
  return [...new Set(found.map(({ draft }) => draft))];
}

/** Reads the sheets of a workbook, or the one that a CSV is. A sheet's name can name its batch. */
export async function openTables(sheets: Sheet[], opening: Progress): Promise<Source> {
  const { tables, problems } = await tablesIn(sheets, opening);
  return {
    kind: 'Spreadsheet',
    async read(inquiry, progress) {
      for (const { place, reason } of problems) inquiry.report(place, reason);
      const logs = tables.flatMap((table, at) => {
        const columns = columnsOf(table, at, inquiry);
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
        groups = groups.concat(
          await groupsOf(table, new Cells(columns, inquiry, orderOf), inquiry, part),
        );
      }
      return draftsOf(groups, inquiry, partOf(progress, 0.8, 1));
    },
  };
}

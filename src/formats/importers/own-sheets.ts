import { group } from 'd3-array';

import type { Progress } from '@/domain/progress';
import type { Fields, Kind } from '@/domain/records/kind';
import { hasTime, instantOf } from '@/domain/time';

import { eachPaced, nthPartOf } from '../pace';
import { RELEASED_TITLES } from '../released-titles';
import { readCell } from '../workbook/later-cells';
import { type CellField, titleOf, unitsOf } from '../workbook/later-fields';
import {
  BATCH_ID_TITLE,
  BATCH_TITLE,
  DOCKET_KIND,
  LATER_DOCKET_FIELDS,
  LATER_PLAN_FIELDS,
  LATER_SHEETS,
  type LaterSheet,
  zoneTitleOf,
} from '../workbook/later-sheets';
import type { Sheet } from '../workbook/read';
import type { SheetRow } from '../workbook/rows';

import type { Draft } from './types';
import { wordKey } from './values/words';

// Reads what our workbook has gained since release 1. Its first columns are read like any table.

const LONGEST_TITLE = 60;

type Report = (place: string, reason: string) => void;
type DraftFinder = (id?: string, name?: string) => Draft | undefined;
type Adder = (draftOf: DraftFinder, report: Report, progress: Progress) => Promise<void>;

/** Tells a title in any letter case or spacing. */
function isTitle(title: string | undefined): (cell: string) => boolean {
  const key = title && wordKey(title);
  return (cell) => cell.length <= LONGEST_TITLE && wordKey(cell) === key;
}

/** The brewer may have put a few lines above the titles. */
const titleRowOf = ({ rows }: Sheet): number =>
  rows.slice(0, 10).findIndex(({ cells }) => cells.some(isTitle(BATCH_ID_TITLE)));

const titlesOf = (sheet: Sheet): string[] => sheet.rows[titleRowOf(sheet)]?.cells ?? [];

function hasTitles(sheet: Sheet, wanted: string[]): boolean {
  const titles = titlesOf(sheet);
  return wanted.every((title) => titles.some(isTitle(title)));
}

/** Finds the columns of some fields, each in whichever unit its title names. */
function recordReader(sheet: Sheet, fields: CellField[]) {
  const titles = titlesOf(sheet);
  const columns = fields.flatMap((field) =>
    unitsOf(field).flatMap((unit) => {
      const at = titles.findLastIndex(isTitle(titleOf(field, unit)));
      const zoneAt =
        field.form === 'moment' ? titles.findIndex(isTitle(zoneTitleOf(field, fields))) : -1;
      return at < 0 ? [] : [{ field, unit, at, zoneAt }];
    }),
  );
  return {
    columns,
    read({ number, cells }: SheetRow, report: Report): Fields {
      const record: Fields = {};
      for (const { field, unit, at, zoneAt } of columns) {
        const text = cells[at];
        if (!text || readCell(record, field, { text, unit, zone: cells[zoneAt] ?? '' })) continue;
        report(
          `${sheet.name}, row ${number}, ${titles[at]}`,
          'Left out: it cannot hold that value.',
        );
      }
      return record;
    },
  };
}

/** Whether the record, with its ids, is one that the log can hold. */
function isWhole(kind: Kind, record: Fields): boolean {
  const withIds = { batchId: 'batch', ...record, id: 'record' };
  return kind.schema.allows(withIds) && !kind.faultIn?.(withIds);
}

/** A row is the same as a record to the second, which is all that a cell holds of a time. */
function keyMaker({ fields, foundBy = [] }: LaterSheet): (record: Fields) => string {
  const keyFields = fields.filter(({ key, within }) => !within && foundBy.includes(key));
  return (record) =>
    keyFields.reduce((found, { key, form }) => {
      const value = (record[key] ?? '') as string;
      const isTime = form === 'moment' && hasTime(value);
      return `${found},${isTime ? Math.floor(instantOf(value) / 1000) : value}`;
    }, '');
}

/** Gives what adds a row's record to its draft, and says why not where it cannot. */
function recordAdder(layout: LaterSheet): (draft: Draft, record: Fields) => string | null {
  const { place, kind, fields, foundBy } = layout;
  const keyOf = keyMaker(layout);
  const unclaimed = new Map<Draft, Map<string, Fields[]>>();
  return (draft, record) => {
    const records = draft[place] as Fields[];
    if (!foundBy) {
      for (const { key, within, isRequired, schema } of fields) {
        if (isRequired && !within) record[key] ??= schema.allows(null) ? null : '';
      }
      if (!isWhole(kind, record)) return 'it lacks a value, or its values disagree';
      records.push(record);
      return null;
    }
    if (!unclaimed.has(draft)) unclaimed.set(draft, group(records, keyOf));
    const found = unclaimed.get(draft)!.get(keyOf(record))?.shift();
    if (found) Object.assign(found, { ...record, ...found });
    else if (kind.key && record[kind.key]) records.push(record);
    else return `its batch has no such ${kind.noun}`;
    return null;
  };
}

function laterSheetAdder(sheet: Sheet, layout: LaterSheet): Adder {
  const titles = titlesOf(sheet);
  const { columns, read } = recordReader(sheet, layout.fields);
  const keys = [BATCH_ID_TITLE, BATCH_TITLE, layout.idTitle].map((title) =>
    titles.findIndex(isTitle(title)),
  );
  const [batchIdAt, nameAt, idAt] = keys as [number, number, number];
  const known = [...keys, ...columns.flatMap(({ at, zoneAt }) => [at, zoneAt])];

  return (draftOf, report, progress) => {
    for (const title of titles.filter((one, at) => one && !known.includes(at))) {
      report(`${sheet.name}, column “${title}”`, 'Left out: it is not one that Export writes.');
    }
    const add = recordAdder(layout);
    return eachPaced(sheet.rows.slice(titleRowOf(sheet) + 1), progress, (row) => {
      const { [batchIdAt]: batchId, [nameAt]: name, [idAt]: id } = row.cells;
      const draft = draftOf(batchId, name);
      const fault = draft
        ? add(draft, { ...read(row, report), ...(id && { id }) })
        : 'its batch is not in the workbook';
      if (fault) report(`${sheet.name}, row ${row.number}`, `Left out: ${fault}.`);
    });
  };
}

/** The Batches sheet as release 1 wrote it, and what adds the other columns. */
function partedBatches(sheet: Sheet): { rest: Sheet; add: Adder } {
  const [titles, titleRow] = [titlesOf(sheet), titleRowOf(sheet)];
  const [plan, docket] = [LATER_PLAN_FIELDS, LATER_DOCKET_FIELDS].map((fields) =>
    recordReader(sheet, fields),
  ) as [ReturnType<typeof recordReader>, ReturnType<typeof recordReader>];
  const later = new Set([...plan.columns, ...docket.columns].map(({ at }) => at));
  const rows = sheet.rows.map((row, at) =>
    at < titleRow
      ? row
      : { ...row, cells: row.cells.filter((_cell, column) => !later.has(column)) },
  );
  const idAt = titles.findIndex(isTitle(BATCH_ID_TITLE));
  const nameAt = titles.findIndex(isTitle('Name'));

  const add: Adder = (draftOf, report, progress) =>
    eachPaced(sheet.rows.slice(titleRow + 1), progress, (row) => {
      const [ofPlan, ofDocket] = [plan.read(row, report), docket.read(row, report)];
      const leaveOut = (fields: Fields, what: string): void => {
        if (Object.keys(fields).length === 0) return;
        report(`${sheet.name}, row ${row.number}`, `Left out: ${what}.`);
      };
      const draft = draftOf(row.cells[idAt], row.cells[nameAt]);
      if (draft) Object.assign(draft, ofPlan);
      else leaveOut(ofPlan, 'the columns after Batch ID, since they belong to no one batch');
      const packaging = draft?.packaging && { ...draft.packaging, ...ofDocket };
      if (packaging && isWhole(DOCKET_KIND, packaging)) draft.packaging = packaging;
      else leaveOut(ofDocket, 'its size and sugar, since its packaging is incomplete');
    });
  return { rest: { ...sheet, rows }, add };
}

/** A copied row has its original's id, and one that was typed in has none. */
function finderIn(drafts: Draft[]): DraftFinder {
  const byId = group(drafts, ({ id }) => id);
  const byName = group(drafts, ({ name }) => name);
  return (id, name = '') => {
    const sharing = id ? byId.get(id) : undefined;
    if (sharing) return sharing.find((draft) => draft.name === name) ?? sharing[0];
    const namesakes = id ? undefined : byName.get(name.trim());
    return namesakes?.length === 1 ? namesakes[0] : undefined;
  };
}

function layoutOf(sheet: Sheet): LaterSheet | undefined {
  const titles = titlesOf(sheet);
  const hasColumn = (field: CellField): boolean =>
    unitsOf(field).some((unit) => titles.some(isTitle(titleOf(field, unit))));
  if (titles.length === 0) return undefined;
  return (
    LATER_SHEETS.find(({ name }) => isTitle(name)(sheet.name.replace(/ \d+$/, ''))) ??
    LATER_SHEETS.find(({ fields }) => fields.every(hasColumn))
  );
}

/** Takes the later sheets and columns out of our own workbook. Any other is left as it is. */
export function takeLaterParts(sheets: Sheet[]): {
  sheets: Sheet[];
  addTo(drafts: Draft[], report: Report, progress: Progress): Promise<void>;
} {
  const isBatches = (sheet: Sheet): boolean => hasTitles(sheet, RELEASED_TITLES.batches);
  const isOurs = sheets.some((one) => isBatches(one) || hasTitles(one, RELEASED_TITLES.readings));
  const adders: Adder[] = [];
  const rest = (isOurs ? sheets : []).flatMap((sheet) => {
    if (isBatches(sheet)) {
      const parted = partedBatches(sheet);
      adders.push(parted.add);
      return parted.rest;
    }
    const layout = layoutOf(sheet);
    if (layout) adders.push(laterSheetAdder(sheet, layout));
    return layout ? [] : sheet;
  });
  return {
    sheets: isOurs ? rest : sheets,
    async addTo(drafts, report, progress) {
      const draftOf = finderIn(drafts);
      for (const [at, add] of adders.entries()) {
        await add(draftOf, report, nthPartOf(progress, at, adders.length));
      }
    },
  };
}

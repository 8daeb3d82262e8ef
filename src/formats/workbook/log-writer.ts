import type { Batch } from '@/domain/batch';
import { ledgerOf } from '@/domain/ledger';
import { recordsAt } from '@/domain/records';
import type { Fields } from '@/domain/records/kind';
import type { Settings } from '@/domain/settings';
import type { Day } from '@/domain/time';

import type { LogWriter } from '../pieces';
import { RELEASED_SHEETS } from '../released-titles';

import { columnsOf } from './later-cells';
import {
  BATCH_ID_TITLE,
  BATCH_TITLE,
  LATER_DOCKET_FIELDS,
  LATER_PLAN_FIELDS,
  LATER_SHEETS,
  type LaterSheet,
} from './later-sheets';
import {
  BATCH_COLUMNS,
  type BatchRow,
  batchRowOf,
  column,
  READING_COLUMNS,
  WIDE,
} from './released-columns';
import { newWorkbook, type Workbook } from './write';

type RecordRow = { batch: Batch; record: Fields };

function laterSheetIn(
  workbook: Workbook,
  { name, place, fields, foundBy, idTitle }: LaterSheet,
  settings: Settings,
): (batch: Batch) => void {
  const columns = [
    column<RecordRow>(BATCH_TITLE, 'text', ({ batch }) => batch.name, WIDE),
    ...columnsOf<RecordRow>(fields, ({ record }) => record, settings),
    column<RecordRow>(BATCH_ID_TITLE, 'text', ({ batch }) => batch.id, WIDE),
  ];
  if (idTitle) columns.push(column(idTitle, 'text', ({ record }) => record.id as string, WIDE));
  const addRow = workbook.sheet(name, columns, true);

  // A step or a reading is on release 1's sheets already, and comes again only with more to say.
  const later = fields.filter(({ key, within }) => !within && !foundBy?.includes(key));
  const saysMore = (record: Fields): boolean => {
    for (let at = 0; at < later.length; at++) if (record[later[at]!.key] != null) return true;
    return false;
  };
  return (batch) => {
    const records = recordsAt(batch, place);
    for (const record of foundBy ? records.filter(saysMore) : records) addRow({ batch, record });
  };
}

/** A Batches sheet, a Readings sheet, and a sheet for each other kind of record that the log has. */
export function workbookWriter(today: Day, settings: Settings): LogWriter {
  const workbook = newWorkbook();
  const addBatch = workbook.sheet(RELEASED_SHEETS[0], [
    ...BATCH_COLUMNS,
    ...columnsOf<BatchRow>(LATER_PLAN_FIELDS, ({ batch }) => batch, settings),
    ...columnsOf<BatchRow>(LATER_DOCKET_FIELDS, ({ batch }) => batch.packaging, settings),
  ]);
  const addReading = workbook.sheet(RELEASED_SHEETS[1], READING_COLUMNS);
  const laterSheets = LATER_SHEETS.map((sheet) => laterSheetIn(workbook, sheet, settings));
  return {
    add(batch) {
      addBatch(batchRowOf(batch, today));
      for (const reading of ledgerOf(batch)) addReading({ batch, reading });
      for (const addRecords of laterSheets) addRecords(batch);
    },
    finish: workbook.finish,
  };
}

import { ledgerOf } from '@/domain/ledger';
import type { Settings } from '@/domain/settings';
import type { Day } from '@/domain/time';

import type { LogWriter } from '../pieces';
import { RELEASED_SHEETS } from '../released-titles';

import { BATCH_COLUMNS, batchRowOf, READING_COLUMNS } from './released-columns';
import { newWorkbook } from './write';

/** A Batches sheet with a row for each batch, and a Readings sheet with one for each reading. */
export function workbookWriter(today: Day, _settings: Settings): LogWriter {
  const workbook = newWorkbook();
  const addBatch = workbook.sheet(RELEASED_SHEETS[0], BATCH_COLUMNS);
  const addReading = workbook.sheet(RELEASED_SHEETS[1], READING_COLUMNS);
  return {
    add(batch) {
      addBatch(batchRowOf(batch, today));
      for (const reading of ledgerOf(batch)) addReading({ batch, reading });
    },
    finish: workbook.finish,
  };
}

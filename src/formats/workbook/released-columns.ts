import { type Batch, type Reading, STEP_KINDS, stepOf } from '@/domain/batch';
import { daysInTank, type Figures, figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import { partOf, type Progress } from '@/domain/progress';
import { type Day, hasTime, instantOf, type Moment, offsetOf } from '@/domain/time';
import {
  CONTAINER_NAMES,
  METHOD_NAMES,
  PRIMING_NAMES,
  STAGE_NAMES,
  STEP_NAMES,
} from '@/domain/words';

import { eachPaced } from '../pace';

import { newWorkbook, type SheetColumn } from './write';

interface BatchRow extends Batch {
  figures: Figures;
  days: number | null;
  /** Of the clock on which the row gives its step times. */
  offset: string | undefined;
}
type ReadingRow = { batch: Batch; reading: Reading };

const WIDTHS = { text: 12, gravity: 8, tenths: 8, number: 8, day: 12, clock: 17 };
const WIDE = 28;

function column<Row>(
  title: string,
  style: keyof typeof WIDTHS,
  value: SheetColumn<Row>['value'],
  width = WIDTHS[style],
): SheetColumn<Row> {
  return { title, style, value, width };
}

// A spreadsheet's times have no zone, so each row says which clock it is on.
const offsetName = (offset?: string): string | undefined =>
  offset && (offset === 'Z' ? 'UTC' : `UTC${offset}`);

function clockAt(moment: Moment, offset: string): string {
  const ahead = -instantOf(`1970-01-01T00:00:00${offset}`);
  return new Date(instantOf(moment) + ahead).toISOString().slice(0, 19);
}

const BATCH_COLUMNS: SheetColumn<BatchRow>[] = [
  column('Name', 'text', (row) => row.name, WIDE),
  column('Style', 'text', (row) => row.style, 18),
  column('Method', 'text', ({ method }) => method && METHOD_NAMES[method]),
  column('Stage', 'text', (row) => STAGE_NAMES[row.stage]),
  column('Brew date', 'day', (row) => row.figures.brewDate),
  column('Volume (L)', 'number', (row) => row.volumeL),
  column('Target OG', 'gravity', (row) => row.targetOg),
  column('OG', 'gravity', (row) => row.figures.og?.sg),
  column('FG', 'gravity', (row) => row.figures.fg?.sg),
  column('ABV (%)', 'tenths', (row) => row.figures.abv),
  column('Attenuation (%)', 'number', (row) => row.figures.attenuation),
  column('Days in tank', 'number', (row) => row.days),
  ...STEP_KINDS.map((kind) =>
    column<BatchRow>(STEP_NAMES[kind], 'clock', (row) => {
      const stamp = stepOf(row, kind)?.stampedAt;
      return stamp && row.offset && clockAt(stamp, row.offset);
    }),
  ),
  column('Time zone', 'text', (row) => offsetName(row.offset)),
  column('Packaged', 'day', (row) => row.packaging?.packagedAt),
  column('Container', 'text', ({ packaging }) =>
    packaging?.container ? CONTAINER_NAMES[packaging.container] : packaging && 'Unknown',
  ),
  column('Count', 'number', (row) => row.packaging?.count),
  column(
    'Priming',
    'text',
    ({ packaging }) => packaging?.priming && PRIMING_NAMES[packaging.priming],
  ),
  column('Priming sugar (g)', 'number', (row) => row.packaging?.primingGrams),
  column('Ready', 'day', (row) => row.packaging?.readyOn),
  column('Packaging notes', 'text', (row) => row.packaging?.notes, WIDE),
  column('Notes', 'text', (row) => row.notes, WIDE),
  ...STEP_KINDS.map((kind) =>
    column<BatchRow>(`${STEP_NAMES[kind]} note`, 'text', (row) => stepOf(row, kind)?.note),
  ),
  column('Batch ID', 'text', (row) => row.id, WIDE),
];

const READING_COLUMNS: SheetColumn<ReadingRow>[] = [
  column('Batch', 'text', ({ batch }) => batch.name, WIDE),
  column('Time', 'clock', ({ reading: { takenAt } }) =>
    takenAt && hasTime(takenAt) ? clockAt(takenAt, offsetOf(takenAt)) : takenAt,
  ),
  column('Time zone', 'text', ({ reading: { takenAt } }) =>
    takenAt && hasTime(takenAt) ? offsetName(offsetOf(takenAt)) : null,
  ),
  column('SG', 'gravity', ({ reading }) => reading.sg),
  column('Temperature (°C)', 'tenths', ({ reading }) => reading.tempC),
  column('Marker', 'text', ({ reading: { role } }) =>
    role === 'none' ? null : role.toUpperCase(),
  ),
  column('Note', 'text', ({ reading }) => reading.note, WIDE),
  column('Batch ID', 'text', ({ batch }) => batch.id, WIDE),
];

/** The titles of each sheet's columns, by which Import knows our own workbook. */
export const SHEET_TITLES = [BATCH_COLUMNS, READING_COLUMNS].map((columns) =>
  columns.map(({ title }) => title),
);

/** A Batches sheet with a row for each batch, and a Readings sheet with one for each reading. */
export async function writeWorkbook(
  batches: Batch[],
  today: Day,
  progress: Progress,
): Promise<Uint8Array> {
  const workbook = newWorkbook();
  const addBatch = workbook.sheet('Batches', BATCH_COLUMNS);
  const addReading = workbook.sheet('Readings', READING_COLUMNS);
  await eachPaced(batches, partOf(progress, 0, 0.1), (batch) => {
    const figures = figuresOf(batch);
    // The pitch's clock, because days in tank count from the date on it.
    const stamp =
      stepOf(batch, 'pitch')?.stampedAt ?? batch.steps.find((step) => step.stampedAt)?.stampedAt;
    const offset = stamp ? offsetOf(stamp) : undefined;
    addBatch({ ...batch, figures, offset, days: daysInTank(figures, today).days });
  });
  const readings = batches.flatMap((batch) =>
    ledgerOf(batch).map((reading) => ({ batch, reading })),
  );
  await eachPaced(readings, partOf(progress, 0.1, 1), addReading);
  return workbook.finish();
}

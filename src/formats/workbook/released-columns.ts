import { type Batch, type Reading, STEP_KINDS, stepOf } from '@/domain/batch';
import { daysInTank, type Figures, figuresOf } from '@/domain/figures';
import type { Day } from '@/domain/time';
import {
  CONTAINER_NAMES,
  METHOD_NAMES,
  PRIMING_NAMES,
  STAGE_NAMES,
  STEP_NAMES,
} from '@/domain/words';

import type { CellStyle } from './parts';
import { offsetIn, serialAt, zoneName } from './times';
import type { SheetColumn } from './write';

export interface BatchRow {
  batch: Batch;
  figures: Figures;
  days: number | null;
  /** Of the clock on which the row gives its step times. */
  offset: string | undefined;
}

export function batchRowOf(batch: Batch, today: Day): BatchRow {
  const figures = figuresOf(batch);
  // The pitch's clock, because days in tank count from the date on it.
  const stamp =
    stepOf(batch, 'pitch')?.stampedAt ?? batch.steps.find((step) => step.stampedAt)?.stampedAt;
  return { batch, figures, offset: offsetIn(stamp), days: daysInTank(figures, today).days };
}

export const WIDE = 28;

export function column<Row>(
  title: string,
  style: CellStyle,
  value: SheetColumn<Row>['value'],
  width?: number,
): SheetColumn<Row> {
  return { title, style, value, width };
}

export const BATCH_COLUMNS: SheetColumn<BatchRow>[] = [
  column('Name', 'text', ({ batch }) => batch.name, WIDE),
  column('Style', 'text', ({ batch }) => batch.style, 18),
  column('Method', 'text', ({ batch: { method } }) => method && METHOD_NAMES[method]),
  column('Stage', 'text', ({ batch }) => STAGE_NAMES[batch.stage]),
  column('Brew date', 'day', ({ figures }) => serialAt(figures.brewDate)),
  column('Volume (L)', 'number', ({ batch }) => batch.volumeL),
  column('Target OG', 'gravity', ({ batch }) => batch.targetOg),
  column('OG', 'gravity', ({ figures }) => figures.og?.sg),
  column('FG', 'gravity', ({ figures }) => figures.fg?.sg),
  column('ABV (%)', 'tenths', ({ figures }) => figures.abv),
  column('Attenuation (%)', 'number', ({ figures }) => figures.attenuation),
  column('Days in tank', 'number', ({ days }) => days),
  ...STEP_KINDS.map((kind) =>
    column<BatchRow>(STEP_NAMES[kind], 'clock', ({ batch, offset }) =>
      serialAt(stepOf(batch, kind)?.stampedAt, offset),
    ),
  ),
  column('Time zone', 'text', ({ offset }) => zoneName(offset)),
  column('Packaged', 'day', ({ batch }) => serialAt(batch.packaging?.packagedAt)),
  column('Container', 'text', ({ batch: { packaging } }) =>
    packaging?.container ? CONTAINER_NAMES[packaging.container] : packaging && 'Unknown',
  ),
  column('Count', 'number', ({ batch }) => batch.packaging?.count),
  column(
    'Priming',
    'text',
    ({ batch: { packaging } }) => packaging?.priming && PRIMING_NAMES[packaging.priming],
  ),
  column('Priming sugar (g)', 'number', ({ batch }) => batch.packaging?.primingGrams),
  column('Ready', 'day', ({ batch }) => serialAt(batch.packaging?.readyOn)),
  column('Packaging notes', 'text', ({ batch }) => batch.packaging?.notes, WIDE),
  column('Notes', 'text', ({ batch }) => batch.notes, WIDE),
  ...STEP_KINDS.map((kind) =>
    column<BatchRow>(`${STEP_NAMES[kind]} note`, 'text', ({ batch }) => stepOf(batch, kind)?.note),
  ),
  column('Batch ID', 'text', ({ batch }) => batch.id, WIDE),
];

const MARKERS = { none: null, og: 'OG', fg: 'FG' };

export const READING_COLUMNS: SheetColumn<{ batch: Batch; reading: Reading }>[] = [
  column('Batch', 'text', ({ batch }) => batch.name, WIDE),
  {
    ...column('Time', 'clock', ({ reading }) => serialAt(reading.takenAt)),
    isDay: ({ reading }) => reading.takenAt?.length === 10,
  },
  column('Time zone', 'text', ({ reading }) => zoneName(offsetIn(reading.takenAt))),
  column('SG', 'gravity', ({ reading }) => reading.sg),
  column('Temperature (°C)', 'tenths', ({ reading }) => reading.tempC),
  column('Marker', 'text', ({ reading }) => MARKERS[reading.role]),
  column('Note', 'text', ({ reading }) => reading.note, WIDE),
  column('Batch ID', 'text', ({ batch }) => batch.id, WIDE),
];

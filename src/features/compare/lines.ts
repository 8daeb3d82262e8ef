import { type Batch, STEP_KINDS, stepOf, TOP_RATING } from '@/domain/batch';
import { type Display, duration } from '@/domain/display';
import { figuresOf } from '@/domain/figures';
import { MEASURED, measurementsOf } from '@/domain/measurements';
import { ratingOf } from '@/domain/tastings';
import type { Day } from '@/domain/time';
import { timelineOf } from '@/domain/timeline';
import { METHOD_NAMES, STEP_NAMES } from '@/domain/words';

import { FIGURE_COLUMNS, headOf } from '../figures/columns';

export interface Line {
  name: string;
  isFigure?: boolean;
  /** One for each batch. */
  values: (string | null | undefined)[];
}

function stepLines(batches: Batch[], display: Display): Line[] {
  const timelines = batches.map(timelineOf);
  return STEP_KINDS.flatMap((kind, index) => {
    const measured = batches.map((batch) => measurementsOf(stepOf(batch, kind), display));
    const lengths = timelines.map((rows) => {
      const length = rows.find((row) => row.kind === kind)?.length;
      if (!length) return null;
      const isToNext = length.until === STEP_KINDS[index + 1];
      return duration(length.ms) + (isToNext ? '' : ` to ${length.until}`);
    });
    return [
      // The time from the pitch to the cleaning up says nothing of the beer.
      ...(kind === 'pitch' ? [] : [{ name: `${STEP_NAMES[kind]} length`, values: lengths }]),
      ...Object.entries(MEASURED[kind]).map(([field, name]) => ({
        name,
        values: measured.map((all) => all.find((one) => one.field === field)?.value),
      })),
    ];
  });
}

/** The figures, and then whatever else any of the batches has. */
export function linesOf(batches: Batch[], display: Display, today: Day): Line[] {
  const figures = batches.map(figuresOf);
  const line = (
    name: string,
    valueOf: (batch: Batch, index: number) => Line['values'][number],
  ): Line => ({
    name,
    values: batches.map(valueOf),
  });
  const soFar = (name: string, figure: 'abv' | 'attenuation'): Line =>
    line(`${name} so far`, (_, index) => {
      const value = figures[index]!.soFar?.[figure];
      return value && display.percent(value);
    });
  const others = [
    soFar('ABV', 'abv'),
    soFar('Attenuation', 'attenuation'),
    line('Rating', (batch) => {
      const rating = ratingOf(batch);
      return rating ? `${rating} of ${TOP_RATING}` : null;
    }),
    line('Yeast', ({ yeast }) => yeast),
    line('Brewed', (_, index) => {
      const { brewDate } = figures[index]!;
      return brewDate && display.day(brewDate, today);
    }),
    line('Method', ({ method }) => method && METHOD_NAMES[method]),
    line('Volume', display.volume),
    ...stepLines(batches, display),
  ];
  return [
    ...FIGURE_COLUMNS.map((column) => ({
      ...line(headOf(column.name, column, display), (_, index) =>
        column.show(figures[index]!, display, today),
      ),
      isFigure: true,
    })),
    ...others.filter(({ values }) => values.some(Boolean)),
  ];
}

import { extent, greatest, groups, least, nice, ticks } from 'd3-array';

import { type Batch, type Entry, type Reading, stepOf } from './batch';
import type { Display } from './display';
import { EVENT_NAMES } from './events';
import { gravityIn } from './gravity';
import { entryTitle } from './journal';
import { type Dated, ledgerOf } from './ledger';
import { DAY_MS, instantOf } from './time';
import { inUnit } from './units';

/** A value in the brewer's unit (`y`), some days after the batch's start (`x`). */
export interface Point {
  x: number;
  y: number;
}

export interface Axis {
  min: number;
  max: number;
  ticks: { value: number; label: string }[];
}

// Finer than a phone or the brew sheet can show.
const SLICES = 100;

// More would hide the curve.
const MOST_MARKS = 12;

/** Something that happened, some days after the batch's start. */
export interface Mark {
  x: number;
  label: string;
}

interface Placed<Item> {
  day: number;
  record: Item;
}

/** Days count from the pitch, or from the first reading if that is earlier. */
function startOf(batch: Batch, first: Dated | undefined): number {
  const starts = [first?.takenAt, stepOf(batch, 'pitch')?.stampedAt];
  return Math.min(...starts.map((when) => (when ? instantOf(when) : Infinity)));
}

const daysFrom = (start: number, { takenAt }: Dated): number =>
  (instantOf(takenAt!) - start) / DAY_MS;

/** Keeps the ends, and the lowest and highest of each slice of time, so that no spike is lost. */
function thinned<Item>(all: Placed<Item>[], valueOf: (record: Item) => number): Placed<Item>[] {
  if (all.length <= SLICES * 2) return all;
  const sliceDays = all.at(-1)!.day / SLICES || 1;
  const slices = groups(all, ({ day }) => Math.floor(day / sliceDays));
  const value = ({ record }: Placed<Item>): number => valueOf(record);
  const extremes = slices.flatMap(([, slice]) => [least(slice, value), greatest(slice, value)]);
  const kept = new Set([all[0], ...extremes, all.at(-1)]);
  return all.filter((placed) => kept.has(placed));
}

/** Events and additions come before plain notes where there is no room for all. */
function marksOf(readings: Placed<Reading>[], entries: Placed<Entry>[]): Mark[] {
  const added = readings.filter(
    ({ record }, place) =>
      record.addition &&
      // A logger takes several readings to show one addition.
      !(
        readings[place - 1]?.record.addition && readings[place - 1]!.day > readings[place]!.day - 1
      ),
  );
  const titled = ({ day, record }: Placed<Entry>): Mark => ({ x: day, label: entryTitle(record) });
  return [
    ...added.map(({ day }) => ({ x: day, label: EVENT_NAMES.added })),
    ...entries.filter(({ record }) => record.event).map(titled),
    ...entries.filter(({ record }) => !record.event && (record.note || record.ph)).map(titled),
  ]
    .slice(0, MOST_MARKS)
    .sort((a, b) => a.x - b.x);
}

/**
 * A batch's dated readings and entries, ready to draw. A long ledger is thinned to about 200
 * points. Temperatures and marks can lie past the last gravity.
 */
export function curveOf(
  batch: Batch,
  { settings }: Display,
): { gravity: Point[]; temperature: Point[]; marks: Mark[]; undated: number } {
  const isDated = ({ takenAt }: Dated): boolean => takenAt !== null;
  const dated = ledgerOf(batch).filter(isDated);
  const start = startOf(batch, dated[0]);
  let latest = 0;
  const readings = dated.map((record) => {
    // A reading with only a date keeps its place in the ledger, so the line never doubles back.
    latest = Math.max(latest, daysFrom(start, record));
    return { day: latest, record };
  });
  const entries = (batch.journal ?? [])
    .filter(isDated)
    .map((record) => ({ day: daysFrom(start, record), record }))
    .filter(({ day }) => day >= 0);

  const temperatures: Placed<Reading | Entry>[] = [...readings, ...entries].filter(
    ({ record }) => record.tempC != null,
  );
  if (entries.length > 0) temperatures.sort((a, b) => a.day - b.day);
  return {
    gravity: thinned(readings, ({ sg }) => sg).map(({ day, record }) => ({
      x: day,
      y: Number(gravityIn(record, settings.gravityUnit)),
    })),
    temperature: thinned(temperatures, ({ tempC }) => tempC!).map(({ day, record }) => ({
      x: day,
      y: Number(inUnit(record.tempC!, settings.tempUnit, record.tempTyped)),
    })),
    marks: marksOf(readings, entries),
    undated: batch.readings.length - dated.length,
  };
}

function axisOver(low: number, high: number, label: (value: number) => string): Axis {
  const [min, max] = nice(low, high, 4);
  return { min, max, ticks: ticks(min, max, 4).map((value) => ({ value, label: label(value) })) };
}

/** At least `span` tall, so that a steady value draws as a flat line and not as noise. */
function valueAxis(points: Point[], span: number, label: (value: number) => string): Axis {
  const [low = 0, high = 0] = extent(points, ({ y }) => y);
  const margin = Math.max(0, span - (high - low)) / 2;
  return axisOver(low - margin, high + margin, label);
}

export function dayAxis(points: Pick<Point, 'x'>[]): Axis {
  return axisOver(0, Math.max(4, ...points.map(({ x }) => x)), String);
}

export function gravityAxis(points: Point[], { settings, number }: Display): Axis {
  return settings.gravityUnit === 'SG'
    ? valueAxis(points, 0.008, (value) => number(value.toFixed(3)))
    : valueAxis(points, 4, number);
}

const DEGREE_STEPS = [2, 3, 4, 5, 10, 15, 20, 30, 50, 100, 200];

/** Has as many ticks as the axis that it faces, so that both read off the same ruled lines. */
export function temperatureAxis(points: Point[], facing: Axis, { number }: Display): Axis {
  const [low = 0, high = 0] = extent(points, ({ y }) => y);
  const gaps = facing.ticks.length - 1;
  const bottom = (step: number): number => Math.floor((low - 1) / step) * step;
  const step = DEGREE_STEPS.find((each) => bottom(each) + gaps * each >= high)!;
  const marks = facing.ticks.map((_, index) => bottom(step) + index * step);
  return {
    min: bottom(step),
    max: bottom(step) + gaps * step,
    ticks: marks.map((value) => ({ value, label: `${number(value)}°` })),
  };
}

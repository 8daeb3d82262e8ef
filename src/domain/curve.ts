import { extent, greatest, groups, least, nice, ticks } from 'd3-array';

import { type Batch, type Reading, stepOf } from './batch';
import type { Display } from './display';
import { gravityIn } from './gravity';
import { ledgerOf } from './ledger';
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

interface Dated {
  day: number;
  reading: Reading;
}

/** Days count from the pitch, or from the first reading if that is earlier. */
function datedReadings(batch: Batch): Dated[] {
  const readings = ledgerOf(batch).filter(({ takenAt }) => takenAt !== null);
  const instants = readings.map(({ takenAt }) => instantOf(takenAt!));
  const pitchedAt = stepOf(batch, 'pitch')?.stampedAt;
  const start = Math.min(instants[0] ?? Infinity, pitchedAt ? instantOf(pitchedAt) : Infinity);
  let day = 0;
  return readings.map((reading, index) => {
    // A reading with only a date keeps its place in the ledger, so the line never doubles back.
    day = Math.max(day, (instants[index]! - start) / DAY_MS);
    return { day, reading };
  });
}

/** Keeps the ends, and the lowest and highest of each slice of time, so that no spike is lost. */
function thinned(all: Dated[], valueOf: (dated: Dated) => number): Dated[] {
  if (all.length <= SLICES * 2) return all;
  const sliceDays = all.at(-1)!.day / SLICES || 1;
  const slices = groups(all, ({ day }) => Math.floor(day / sliceDays));
  const extremes = slices.flatMap(([, slice]) => [least(slice, valueOf), greatest(slice, valueOf)]);
  const kept = new Set([all[0], ...extremes, all.at(-1)]);
  return all.filter((dated) => kept.has(dated));
}

/** A batch's dated readings, ready to draw. A long ledger is thinned to about 200 points. */
export function curveOf(
  batch: Batch,
  { settings }: Display,
): { gravity: Point[]; temperature: Point[]; undated: number } {
  const dated = datedReadings(batch);
  const line = (
    all: Dated[],
    field: 'sg' | 'tempC',
    shown: (reading: Reading) => string,
  ): Point[] =>
    thinned(all, ({ reading }) => reading[field]!).map(({ day, reading }) => ({
      x: day,
      y: Number(shown(reading)),
    }));
  const withTemperature = dated.filter(({ reading }) => reading.tempC != null);
  return {
    gravity: line(dated, 'sg', (reading) => gravityIn(reading, settings.gravityUnit)),
    temperature: line(withTemperature, 'tempC', ({ tempC, tempTyped }) =>
      inUnit(tempC!, settings.tempUnit, tempTyped),
    ),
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

export function dayAxis(points: Point[]): Axis {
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

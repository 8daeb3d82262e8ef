import fc from 'fast-check';

import { curveOf, dayAxis, gravityAxis, temperatureAxis } from '@/domain/curve';
import { displayFor } from '@/domain/display';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { aBatch } from '../../support/batches';
import { aLongBatch, fermentation } from '../../support/fermentations';

const displayIn = (units) =>
  displayFor({ ...DEFAULT_SETTINGS, ...units }, { tag: 'en-GB', decimalMark: '.' });
const metric = displayIn({});
const on = (day, fields) => ({ takenAt: `2026-03-0${day}T12:00:00Z`, sg: 1.05, ...fields });
const daysOf = (batch) => curveOf(batch, metric).gravity.map(({ x }) => x);

test('days count from the pitch, or from an earlier first reading', () => {
  const stamps = { pitch: '2026-03-03T00:00:00Z' };
  expect(daysOf(aBatch({ stamps, readings: [on(6), on(4)] }))).toEqual([1.5, 3.5]);
  expect(daysOf(aBatch({ stamps, readings: [on(2), on(4)] }))).toEqual([0, 2]);
});

test('undated readings are left out and counted', () => {
  const batch = aBatch({ readings: [{ takenAt: null, sg: 1.06, role: 'og' }, on(2)] });
  expect(curveOf(batch, metric)).toEqual({
    gravity: [{ x: 0, y: 1.05 }],
    temperature: [],
    marks: [],
    undated: 1,
  });
});

test('an FG with only a date does not turn the line back', () => {
  const fg = { takenAt: '2026-03-04', sg: 1.01, role: 'fg' };
  expect(daysOf(aBatch({ readings: [on(2), on(4), fg] }))).toEqual([0, 2, 2]);
});

test("values are in the brewer's units, as typed", () => {
  const typed = on(2, { sg: 1.048, sgTyped: { text: '12.0', unit: 'P' }, tempC: 0 });
  const batch = aBatch({ readings: [typed, on(3, { sg: 1.04 })] });
  const curve = curveOf(batch, displayIn({ gravityUnit: 'P', tempUnit: 'F' }));
  expect(curve.gravity.map(({ y }) => y)).toEqual([12, 10]);
  expect(curve.temperature).toEqual([{ x: 0, y: 32 }]);
});

test('15,000 readings are thinned, keeping the ends and every spike', () => {
  const readings = fermentation(15_000);
  Object.assign(readings[7001], { sg: 1.09, tempC: -2 });
  const { gravity, temperature } = curveOf(aLongBatch({ readings }), metric);
  expect(gravity.length).toBeLessThanOrEqual(204);
  expect([gravity[0], gravity.at(-1)]).toEqual([
    { x: 0, y: 1.05 },
    { x: 14, y: 1.01 },
  ]);
  expect(gravity.map(({ y }) => y)).toContain(1.09);
  expect(temperature.map(({ y }) => y)).toContain(-2);
});

test('every axis holds its points, and every label says exactly its value', () => {
  const cases = [
    [990, 1200, 1000, (points) => gravityAxis(points, metric)],
    [-26, 441, 10, (points) => gravityAxis(points, displayIn({ gravityUnit: 'P' }))],
    [-50, 1050, 10, (points) => temperatureAxis(points, { ticks: Array(3).fill() }, metric)],
    [230, 2210, 10, (points) => temperatureAxis(points, dayAxis(points), metric)],
    [0, 9000, 10, dayAxis],
  ];
  for (const [min, max, divisor, axisOf] of cases) {
    const property = fc.property(fc.array(fc.integer({ min, max }), { minLength: 1 }), (steps) => {
      const values = steps.map((step) => step / divisor);
      const axis = axisOf(values.map((value) => ({ x: value, y: value })));
      expect(values.every((value) => value >= axis.min && value <= axis.max)).toBe(true);
      expect(axis.ticks.length).toBeGreaterThan(2);
      expect([axis.ticks[0].value, axis.ticks.at(-1).value]).toEqual([axis.min, axis.max]);
      for (const { value, label } of axis.ticks) {
        expect(Number(label.replace('−', '-').replace('°', ''))).toBeCloseTo(value, 9);
      }
    });
    fc.assert(property, { seed: 1 });
  }
});

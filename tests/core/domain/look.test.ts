import fc from 'fast-check';

import { colourName, colourOf, colourOfSrm, inkOn } from '@/domain/colours';
import { sketchOf } from '@/domain/sketch';

import { aBatch } from '../../support/batches';

test.each([
  [0, 'Straw'],
  [4, 'Gold'],
  [13, 'Copper'],
  [25, 'Brown'],
  [500, 'Black'],
])('SRM %d is %s', (srm, name) => {
  expect(colourName(colourOfSrm(srm))).toBe(name);
});

test('a batch without a colour has the usual one for its drink', () => {
  expect(colourName(colourOf({}))).toBe('Amber');
  expect(colourName(colourOf({ drink: 'wine', colour: null }))).toBe('Berry');
  expect(colourOf({ drink: 'wine', colour: '#123456' })).toBe('#123456');
});

test('the ink on any colour has a contrast of 4.5', () => {
  const channel = fc.integer({ min: 0, max: 255 });
  const property = fc.property(fc.tuple(channel, channel, channel), (rgb) => {
    const [r, g, b] = rgb.map((v) => (v <= 10 ? v / 3294.6 : ((v + 14.025) / 269.025) ** 2.4));
    const light = 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
    const hex = `#${rgb.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
    expect(inkOn(hex) === '#000000' ? light / 0.05 : 1.05 / light).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

describe("a card's curve", () => {
  const on = (day, sg) => ({ sg, takenAt: new Date(Date.UTC(2026, 0, day)).toISOString() });

  test('places readings by time, and leaves out undated ones', () => {
    const readings = [on(1, 1.05), on(3, 1.02), on(11, 1.01), { sg: 1.009, takenAt: null }];
    expect(sketchOf(aBatch({ readings }))).toEqual([
      [0, 100],
      [20, 25],
      [100, 0],
    ]);
  });

  test('keeps a long ledger to a few points, with both ends', () => {
    const readings = Array.from({ length: 91 }, (_, day) => on(day + 1, (1100 - day) / 1000));
    const sketch = sketchOf(aBatch({ readings }));
    expect([sketch.length, sketch[0], sketch.at(-1)]).toEqual([16, [0, 100], [100, 0]]);
  });

  test('needs two times and a fermenting batch', () => {
    expect(sketchOf(aBatch({ readings: [on(1, 1.05), on(1, 1.04)] }))).toBeNull();
    expect(
      sketchOf(aBatch({ readings: [on(1, 1.05), on(2, 1.04)], stage: 'archived' })),
    ).toBeNull();
  });
});

import { changeStep, saveRecord } from '@/domain/edits';
import { linesOf } from '@/features/compare/lines';
import { namedApart } from '@/features/compare/names';
import { mainSpanOf } from '@/features/compare/span';

import { aBatch, testEnv } from '../../support/batches';
import { aDisplay } from '../../support/display';

test('namesakes are told apart by date, and by number where the date is no help', () => {
  const batches = [
    aBatch({ brewedOn: '2026-02-01' }),
    aBatch({ brewedOn: '2026-02-01' }),
    aBatch({ name: 'kitchen pale', brewedOn: '2025-11-05' }),
    aBatch({ name: 'Stout' }),
  ];
  expect(namedApart(batches, aDisplay()).map(({ name }) => name)).toEqual([
    'Kitchen Pale (1 Feb 2026) (1)',
    'Kitchen Pale (1 Feb 2026) (2)',
    'kitchen pale (5 Nov 2025)',
    'Stout',
  ]);
});

test.each([
  [[0, 3, 7, 14, 0, 12, 311], 14],
  [[0, 10, 0, 311], 10],
  [[0, 7, 30, 60, 120, 200, 311], 311],
  [[0, 311], 311],
])('with readings on days %j the chart reaches day %i', (days, last) => {
  expect(mainSpanOf(days.map((x) => ({ x, y: 1.01 }))).at(-1).x).toBe(last);
});

test('a line shows for whatever any batch has, and for nothing else', () => {
  const stamps = { mash: '2026-03-01T09:00:00Z', sparge: '2026-03-01T10:02:00Z' };
  let batch = changeStep('mash', { tempC: 66.5 }, testEnv())(aBatch({ yeast: 'US-05', stamps }));
  batch = saveRecord('tastings', { id: 't', batchId: batch.id, tastedOn: '2026-04-01', rating: 4 })(
    batch,
  );
  const lines = linesOf([batch, aBatch()], aDisplay(), '2026-04-02').filter(
    ({ isFigure }) => !isFigure,
  );
  expect(Object.fromEntries(lines.map(({ name, values }) => [name, values[0]]))).toEqual({
    Rating: '4 of 5',
    Yeast: 'US-05',
    Brewed: '1 Mar',
    Method: 'All-grain',
    'Mash length': '1 h 02 min',
    'Mash temperature': '66.5 °C',
  });
});

test('a batch that still ferments is compared by its figures so far', () => {
  const fermenting = aBatch({ readings: [{ sg: 1.05 }, { sg: 1.02 }] });
  const finished = aBatch({ readings: [{ sg: 1.05 }, { sg: 1.01, role: 'fg' }] });
  const lines = linesOf([fermenting, finished], aDisplay(), '2026-04-02');
  expect(Object.fromEntries(lines.map(({ name, values }) => [name, values]))).toMatchObject({
    ABV: ['—', '5.3%'],
    'ABV so far': ['3.9%', undefined],
    'Attenuation so far': ['60%', undefined],
  });
});

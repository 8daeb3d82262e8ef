import { packagingValuesOf, readPackaging } from '@/features/packaging/packaging-form';
import { readPriming } from '@/features/packaging/priming-form';

import { aDisplay } from '../../support/display';

const display = aDisplay();
const docket = { batchId: 'b', container: 'bottles', priming: 'none', packagedAt: '2026-03-16' };
const fill = (typed, original = docket) =>
  readPackaging({ ...packagingValuesOf(original, display), ...typed }, original, display);

test.each([
  [{ readyOn: '2026-03-16' }, []],
  [{ readyOn: '2026-03-15' }, ['readyOn']],
  [{ packagedAt: '' }, ['packagedAt']],
  [{ count: '12.5' }, ['count']],
  [{ count: '1,000' }, ['count']],
  [{ priming: 'sugar' }, ['sugar']],
  [{ priming: 'sugar', sugar: '112,5' }, []],
  [{ priming: 'co2', sugar: 'lots' }, []],
])('%j has errors in %j', (typed, fields) =>
  expect(Object.keys(fill(typed).errors)).toEqual(fields),
);

test('the sugar goes when the priming is no longer sugar', () => {
  const primed = { ...docket, priming: 'sugar', primingGrams: 112.125 };
  expect(fill({ count: '40' }, primed).packaging).toEqual({ ...primed, count: 40 });
  expect(fill({ priming: 'co2' }, primed).packaging).toEqual({ ...docket, priming: 'co2' });
});

test('an imported docket can take a note without its unknown details', () => {
  const imported = { batchId: 'b', container: null, priming: null, packagedAt: null };
  expect(fill({ notes: 'Gone' }, imported)).toEqual({
    errors: {},
    packaging: { ...imported, notes: 'Gone' },
  });
});

test('the priming helper takes the brewer’s units, warns above 3 volumes and refuses over 35 °C', () => {
  const beer = { volume: '5.02', warmest: '68', target: '2.4', sugar: 'table' };
  const helper = (typed) =>
    readPriming({ ...beer, ...typed }, aDisplay({ volumeUnit: 'usGal', tempUnit: 'F' }));
  expect(helper({})).toEqual({ errors: {}, grams: 112, mayBurst: false });
  expect(helper({ target: '3' }).mayBurst).toBe(false);
  expect(helper({ target: '3.1' }).mayBurst).toBe(true);
  expect(helper({ warmest: '96' })).toMatchObject({
    grams: null,
    errors: { warmest: expect.stringContaining('95 °F') },
  });
});

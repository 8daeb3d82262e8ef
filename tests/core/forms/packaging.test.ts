import { PACKAGING } from '@/domain/records/packaging';
import { valueText } from '@/domain/records/wording';
import { containerChange } from '@/features/packaging/package-form';
import {
  blankFurtherValues,
  packagingValuesOf,
  readPackaging,
} from '@/features/packaging/packaging-form';
import { primingValuesOf, readPriming } from '@/features/packaging/priming-form';

import { aDisplay } from '../../support/display';

const display = aDisplay();
const docket = { batchId: 'b', container: 'bottles', priming: 'none', packagedAt: '2026-03-16' };
const primingInputs = { volumeL: 19, tempC: 20, targetVolumes: 2.4 };
const fill = (typed, original = docket) =>
  readPackaging({ ...packagingValuesOf(original, display), ...typed }, original, display);

test.each([
  [{ readyOn: '2026-03-16' }, []],
  [{ readyOn: '2026-03-15' }, ['readyOn']],
  [{ packagedAt: '' }, ['packagedAt']],
  [{ count: '12.5' }, ['count']],
  [{ count: '1,000' }, ['count']],
  [{ size: '330' }, []],
  [{ size: '0.5' }, ['size']],
  [{ size: '19', container: 'keg' }, []],
  [{ further: [{ ...blankFurtherValues('p', 'b', display), count: 'x' }] }, ['further']],
  [{ priming: 'sugar' }, ['sugar']],
  [{ priming: 'sugar', sugar: '112,5' }, []],
  [{ priming: 'co2', sugar: 'lots' }, []],
])('%j has errors in %j', (typed, fields) =>
  expect(Object.keys(fill(typed).errors)).toEqual(fields),
);

test('the sugar goes when the priming is no longer sugar', () => {
  const primed = {
    ...docket,
    priming: 'sugar',
    primingGrams: 112.125,
    sugar: 'corn',
    primingInputs,
  };
  expect(fill({ count: '40' }, primed).packaging).toEqual({ ...primed, count: 40 });
  expect(fill({ priming: 'co2' }, primed).packaging).toEqual({ ...docket, priming: 'co2' });
});

test('an imported docket can take a note without its unknown details', () => {
  const imported = { batchId: 'b', container: null, priming: null, packagedAt: null };
  expect(fill({ notes: 'Gone' }, imported)).toEqual({
    errors: {},
    further: [],
    packaging: { ...imported, notes: 'Gone' },
  });
});

test('a bottle’s size never becomes a keg’s', () => {
  const bottled = { ...docket, sizeL: 0.5 };
  expect(fill(containerChange('bottles', 'cans'), bottled).packaging.sizeL).toBe(0.5);
  expect(fill(containerChange('bottles', 'keg'), bottled).packaging.sizeL).toBeUndefined();
});

test('a further package keeps what was not touched, whatever the units now', () => {
  const american = aDisplay({ volumeUnit: 'usGal', weightUnit: 'oz' });
  const stored = [
    { id: 'p', batchId: 'b', container: 'cans', sizeL: 0.33, priming: 'sugar', primingGrams: 25 },
  ];
  const values = packagingValuesOf(docket, american, stored);
  const further = [
    { ...values.further[0], count: '12' },
    { ...blankFurtherValues('q', 'b', american), size: '22' },
  ];
  const draft = readPackaging({ ...values, further }, docket, american, stored);
  expect(draft.further.map(({ pack }) => pack)).toEqual([
    { ...stored[0], count: 12 },
    { id: 'q', batchId: 'b', container: 'bottles', priming: 'none', sizeL: 0.651 },
  ]);
});

describe('the priming helper', () => {
  const units = { volumeUnit: 'usGal', tempUnit: 'F' };
  const beer = { volume: '5.02', warmest: '68', target: '2.4', sugar: 'table' };
  const helper = (typed, hasCaution = false, more = {}) =>
    readPriming({ ...beer, ...typed }, aDisplay({ ...units, ...more }), hasCaution);

  test('takes the brewer’s units, warns above 3 volumes and refuses over 35 °C', () => {
    expect(helper({})).toMatchObject({ errors: {}, result: { amount: '112' }, mayBurst: false });
    expect(helper({ target: '3' }).mayBurst).toBe(false);
    expect(helper({ target: '3.1' }).mayBurst).toBe(true);
    expect(helper({ warmest: '96' })).toMatchObject({
      result: null,
      errors: { warmest: expect.stringContaining('95 °F') },
    });
  });

  test('rounds ounces once', () => {
    // 129.2 g is 4.56 oz, where 129 g would be 4.55.
    expect(helper({ sugar: 'corn' }, false, { weightUnit: 'oz' }).result.amount).toBe('4.56');
  });

  test('gives no amount until a caution is acknowledged', () => {
    expect(helper({}, true).result).toBeNull();
    expect(helper({ isAcknowledged: true }, true).result.amount).toBe('112');
  });

  test('starts from its last inputs, or from what the containers hold', () => {
    const pack = { ...docket, count: 24, sizeL: 0.33 };
    expect(primingValuesOf(pack, display)).toMatchObject({ volume: '7.92', warmest: '' });
    const { inputs } = helper({ target: '2.8' }).result;
    expect(
      primingValuesOf({ ...pack, sugar: 'corn', primingInputs: inputs }, aDisplay(units)),
    ).toEqual({ ...beer, target: '2.8', sugar: 'corn', isAcknowledged: false });
  });
});

test.each([
  [{ container: 'bottles', sizeL: 0.5 }, '500 mL'],
  [{ container: 'keg', sizeL: 19 }, '19 L'],
])('a merge shows the size of %j in the unit of its form', (pack, size) => {
  expect(valueText(PACKAGING, pack, 'sizeL', aDisplay())).toBe(size);
});

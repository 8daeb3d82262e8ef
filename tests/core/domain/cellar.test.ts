import { cellarOf, cellarText, oneFrom, restOf, stocksOf } from '@/domain/cellar';
import { faultIn } from '@/domain/checks';
import { putBack, recount, removePackaging, savePackaging, take } from '@/domain/edits';
import { mergeBatch } from '@/domain/merge';
import { packagesOf, packageText, primingText } from '@/domain/packages';
import { doseText, excessText, workingText } from '@/domain/priming';
import { lessonsOf, ratingOf } from '@/domain/tastings';

import { aBatch, testEnv } from '../../support/batches';
import { aDisplay } from '../../support/display';

const env = testEnv();
const display = aDisplay();
const american = aDisplay({ volumeUnit: 'usGal', weightUnit: 'oz' });

function packaged(first, ...others) {
  const batch = aBatch({ packaging: { packagedAt: '2026-03-16', ...first } });
  const bottles = { batchId: batch.id, container: 'bottles', priming: 'none' };
  return { ...batch, packages: others.map((pack) => ({ id: env.newId(), ...bottles, ...pack })) };
}
const drink = (batch, times, at = 0) =>
  take(Array.from({ length: times }, () => oneFrom(stocksOf(batch)[at], env)))(batch);
const finish = (batch, at = 0) => take([restOf(stocksOf(batch)[at], env)])(batch);
const words = (batch) => cellarText(cellarOf(batch));

test('the cellar counts what is left, and a keg is not one drink', () => {
  expect(words(drink(packaged({ count: 40 }), 22))).toBe('18 of 40 left');
  expect(words(drink(packaged({ count: 2 }), 3))).toBe('Finished');
  expect(words(packaged({}))).toBeNull();
  expect(words(finish(packaged({})))).toBe('Finished');

  const both = drink(packaged({ container: 'keg' }, { count: 12 }), 6, 1);
  expect(words(both)).toBe('6 of 12 left, and 1 keg');
  expect(words(finish(both))).toBe('6 of 12 left');
  expect(words(finish(both, 1))).toBe('1 keg left');
  expect(words(finish(finish(both), 1))).toBe('Finished');
  expect(faultIn(finish(both))).toBeNull();
});

test.each(['phone', 'file'])('a merge that the %s wins brings no bottle back', (winner) => {
  const full = packaged({ count: 40 });
  const merged = (phone, file) => words(mergeBatch(phone, file, winner).batch);
  const old = drink(full, 2);
  expect(merged(drink(old, 3), old)).toBe('35 of 40 left');
  expect(merged(drink(old, 3), drink(old, 4))).toBe('31 of 40 left');

  const larger = { ...old, packaging: { ...old.packaging, count: 48 } };
  expect(merged(finish(old), larger)).toBe('Finished');
  expect(merged(larger, finish(old))).toBe('Finished');
});

test('Undo puts back only its own bottle', () => {
  const batch = drink(packaged({ count: 40 }), 3);
  expect(putBack([batch.takings[1]])(batch).takings).toEqual([batch.takings[0], batch.takings[2]]);
});

test('a recount reaches any number from any other, Finished included', () => {
  const start = drink(drink(packaged({ count: 5 }, { count: 12 }), 2), 1, 1);
  const counted = (batch, left) => recount(stocksOf(batch)[0], left, env)(batch);
  for (const batch of [start, finish(start), counted(start, 1)]) {
    for (let left = 0; left <= 5; left++) {
      expect(stocksOf(counted(batch, left)).map((stock) => stock.left)).toEqual([left, 11]);
    }
  }
  expect(counted(start, 1).takings).toEqual(expect.arrayContaining(start.takings));
});

test('what was taken goes with its package, and with the docket', () => {
  const batch = drink(drink(packaged({ count: 40 }, { count: 12 }), 2), 5, 1);
  expect(savePackaging(batch.packaging, [])(batch).takings).toHaveLength(2);
  expect(savePackaging(batch.packaging)(batch)).toEqual(batch);
  expect(words(savePackaging(batch.packaging)(removePackaging(batch)))).toBe('40 of 40 left');
});

test('a package is put into the brewer’s units', () => {
  const primed = { count: 48, sizeL: 0.355, priming: 'sugar', primingGrams: 129, sugar: 'corn' };
  const packs = packagesOf(packaged(primed, { container: 'keg', sizeL: 18.927, priming: 'co2' }));
  const lines = (units) =>
    packs.map((pack) => [packageText(pack, units), primingText(pack, units)]);
  expect(lines(display)).toEqual([
    ['Bottles × 48, 355 mL', 'Corn sugar, 129 g'],
    ['Keg, 18.93 L', 'Forced CO₂'],
  ]);
  expect(lines(american)).toEqual([
    ['Bottles × 48, 12 fl oz', 'Corn sugar, 4.55 oz'],
    ['Keg, 5 gal', 'Forced CO₂'],
  ]);
});

const primingInputs = { volumeL: 19, tempC: 20, targetVolumes: 2.4 };
const primed = (fields) => ({
  container: 'bottles',
  priming: 'sugar',
  primingGrams: 112,
  ...fields,
});

test.each([
  [{ count: 40 }, '2.8 g for each bottle'],
  [{ count: 40, sizeL: 0.5, container: 'cans' }, '2.8 g for each 500 mL can'],
  [{ count: 38, primingInputs }, '2.9 g for each 500 mL bottle'],
  // Twelve bottles drawn from 19 L get their own share, and not a twelfth.
  [{ count: 12, sizeL: 0.33, primingInputs }, '1.9 g for each 330 mL bottle'],
  [{ count: 12, sizeL: 0.5, primingInputs, primingGrams: 36 }, '3 g for each 500 mL bottle'],
  [{ count: 12, primingInputs }, null],
  [{ primingInputs }, null],
  [{ count: 1, container: 'keg' }, null],
])('the dose for %j is %s', (fields, dose) => expect(doseText(primed(fields), display)).toBe(dose));

test('the working names the amount for the sugar that is now chosen', () => {
  const working = (sugar) => workingText(primed({ primingInputs, sugar }), display);
  expect(working('table')).toBe('For 19 L at 20 °C, 2.4 volumes takes 112 g');
  expect(working('corn')).toBe('For 19 L at 20 °C, 2.4 volumes takes 129 g');
});

test.each([
  [{ primingGrams: 3175 }, undefined, true],
  [{ primingGrams: 3175 }, 19, true],
  [{ primingGrams: 200 }, 19, false],
  [{ primingGrams: 200 }, undefined, false],
  [{ count: 12, sizeL: 0.33 }, 19, true],
  [{ count: 40, sizeL: 0.5 }, 4, false],
  [{ primingInputs, primingGrams: 1120 }, 100, true],
])('%j in a batch of %s L is far too much: %s', (fields, volumeL, isTooMuch) =>
  expect(!!excessText(primed(fields), aBatch({ volumeL }), display)).toBe(isTooMuch),
);

test('the rating is the latest that was given, and every lesson is kept', () => {
  const tastings = [
    { tastedOn: '2026-05-01', note: 'Fading' },
    { tastedOn: '2026-04-20', rating: 4, nextTime: 'More Citra' },
    { tastedOn: '2026-04-01', rating: 5, nextTime: 'Mash lower' },
  ];
  expect(ratingOf(aBatch({ tastings }))).toBe(4);
  expect(lessonsOf(aBatch({ tastings }))).toEqual(['Mash lower', 'More Citra']);
  expect(ratingOf(aBatch())).toBeNull();
});

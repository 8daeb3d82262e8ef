import fc from 'fast-check';

import { displayFor } from '@/domain/display';
import { BATCH_KIND, KINDS, recordsAt } from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { brewSheets } from '@/formats/brew-sheet';
import { bandsOf } from '@/formats/brew-sheet/layout';
import { PAGE } from '@/formats/brew-sheet/style';

import { fermentation } from '../../support/fermentations';
import { everyField } from '../../support/safety/declared';
import { aSeasonedBatch } from '../../support/seasoned-batch';

const display = displayFor(DEFAULT_SETTINGS, { tag: 'en-GB', decimalMark: '.' });
const TODAY = '2026-04-20';

/** Gives every declared text field of the batch a text of its own, and lists those. */
function fillTexts(batch, textOf) {
  const holders = KINDS.flatMap(([at, kind]) => recordsAt(batch, at).map((one) => [kind, one]));
  return [[BATCH_KIND, batch], ...holders].flatMap(([{ noun, fields }, record]) =>
    Object.keys(fields)
      .filter((key) => fields[key].isText && !fields[key].names && key !== 'name')
      .map((key) => (record[key] = textOf(`${noun} ${key}`))),
  );
}

test('each text that a brewer can enter is on the sheet', () => {
  const batch = everyField('batch');
  batch.reminders[0].about = null;
  const texts = fillTexts(batch, (name) => `The ${name}.`);
  const sheet = brewSheets([batch], display, TODAY);
  expect(texts.length).toBeGreaterThan(10);
  expect(texts.filter((text) => !sheet.includes(text))).toEqual([]);
});

test('any batch fits the page, and is cut only once that is full', () => {
  const lengths = fc.infiniteStream(fc.noBias(fc.nat(100)));
  const sizes = fc.tuple(fc.nat(120), fc.constantFrom(1, 8, 30, 120), lengths);
  fc.assert(
    fc.property(sizes, ([readings, mostWords, length]) => {
      const batch = { ...aSeasonedBatch(), readings: fermentation(readings).slice(0, 3) };
      const words = () => Math.ceil((length.next().value / 100) * mostWords);
      fillTexts(batch, () => 'warm bread '.repeat(words()));
      batch.readings = [...batch.readings, ...fermentation(readings).slice(3)];

      const bands = bandsOf(batch, display, TODAY);
      const spare = bands.reduce((room, { height }) => room - height, PAGE.height - PAGE.footer);
      const isCut = bands.some(({ draw }) => /…|\d of \d+ [^l]/.test(draw().markup));
      expect(spare).toBeGreaterThan(-0.001);
      if (isCut) expect(spare).toBeLessThan(5);
    }),
    { seed: 15, numRuns: 30 },
  );
});

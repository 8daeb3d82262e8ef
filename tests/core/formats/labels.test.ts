import fc from 'fast-check';

import { labelCountOf, labelsFor } from '@/formats/labels';
import { fitted } from '@/formats/labels/lettering';
import { widthOf } from '@/formats/page/measure';

import { aBatch } from '../../support/batches';
import { aDisplay } from '../../support/display';

const readings = [{ sg: 1.05 }, { sg: 1.01, takenAt: '2026-03-15T12:00:00+01:00' }];
const packaged = (packaging, fields) =>
  aBatch({ readings, packaging: { packagedAt: '2026-03-16', ...packaging }, ...fields });
const pageOf = (batches, settings) => [...labelsFor(batches, aDisplay(settings))].join('');
const times = (text, part) => text.split(part).length - 1;

test('each container of each packaged batch gets a label, and each batch its own sheets', () => {
  const page = pageOf(
    [
      packaged({ count: 9, readyOn: '2026-03-30' }, { name: 'Porter', colour: '#24140E' }),
      aBatch({ name: 'Unfinished', readings }),
      packaged({ container: 'keg' }, { name: 'Scrumpy', drink: 'cider', stage: 'archived' }),
    ],
    { brewerName: 'The Shed' },
  );
  const expected = {
    '<svg': 3,
    '>Porter<': 9,
    '#24140E': 9,
    '>30 Mar 2026<': 9,
    '>Scrumpy<': 1,
    '>Cider<': 1,
    '>5.3%<': 10,
    '>The Shed<': 10,
    Unfinished: 0,
  };
  for (const [part, count] of Object.entries(expected)) {
    expect([part, times(page, part)]).toEqual([part, count]);
  }
});

test('a keg has no cap, an uncounted package gets a sheetful, and there is a limit', () => {
  const counts = (batch) => ['bottle', 'cap'].map((shape) => labelCountOf(batch, shape));
  const bottles = { id: 'more', container: 'bottles', count: 12 };
  expect(counts(packaged({ container: 'keg' }, { packages: [bottles] }))).toEqual([13, 12]);
  expect(counts(packaged({}))).toEqual([8, 63]);
  expect(counts(packaged({ count: 2 ** 40 }))).toEqual([1000, 1000]);
});

test('the brewer’s text stays text, and an unknown ABV is left out', () => {
  const markup = '</text><img/src=x>';
  const batch = packaged({ count: 1 }, { name: markup, style: markup, readings: [] });
  const body = pageOf([batch], { brewerName: markup }).split('<body>')[1];
  expect(body).not.toMatch(/<img|ABV|null|undefined/);
  expect(times(body, '&lt;img/src=x&gt;')).toBe(3);
});

test('any text stays within its room, and is whole unless it ends in an ellipsis', () => {
  const word = fc.string({ unit: fc.constantFrom(...'Wil-é梅🍺'), maxLength: 30 });
  const fits = (words, width, height) => {
    const text = words.join(' ');
    const block = fitted(text, { face: 'slab', width, height, sizes: [100, 20] });
    expect(block.height).toBeLessThanOrEqual(Math.max(height, 108));
    for (const line of block.lines) {
      expect(widthOf(line, 'slab') * block.size).toBeLessThanOrEqual(width + 1e-6);
    }
    const [given, set] = [text, block.lines.join('')].map((it) => it.replaceAll(' ', ''));
    if (set.endsWith('…'))
      expect([block.size, given.startsWith(set.slice(0, -1))]).toEqual([20, true]);
    else expect(set).toBe(given);
  };
  const room = [fc.integer({ min: 150, max: 800 }), fc.integer({ min: 0, max: 250 })];
  fc.assert(fc.property(fc.array(word, { maxLength: 6 }), ...room, fits), { seed: 15 });
});

import { readLines } from '@/domain/ingredient-lines';
import { inOrderOfUse, timingText } from '@/domain/ingredients';

const shown = (lines) => lines.map((line) => [line.text, timingText(line)]);

test.each([
  ['25 g Citra at 15 min', '25 g Citra', 'Boil, 15 min left'],
  ['25 g Citra 15 minutes', '25 g Citra', 'Boil, 15 min left'],
  ['25g Citra @15', '25g Citra', 'Boil, 15 min left'],
  ['• 1 oz Cascade (5.5%) @ 60 min.', '1 oz Cascade (5.5%)', 'Boil, 60 min left'],
  ['- 30 g Saaz (boil 10 min)', '30 g Saaz', 'Boil, 10 min left'],
  ['60 min: 20 g Magnum', '20 g Magnum', 'Boil, 60 min left'],
  ['20 g Perle\t70’', '20 g Perle', 'Boil, 70 min left'],
  ['1 kg DME, boil', '1 kg DME', 'Start of the boil'],
  ['5 kg Maris Otter in the mash', '5 kg Maris Otter', 'In the mash'],
  ['50 g Mosaic at flameout', '50 g Mosaic', 'After the boil'],
  ['50 g Mosaic after the boil', '50 g Mosaic', 'After the boil'],
  ['50 g Mosaic, whirlpool 20 min', '50 g Mosaic, whirlpool 20 min', 'After the boil'],
  ['80 g Galaxy dry hop on day 5', '80 g Galaxy dry hop', 'Fermenter, day 5'],
  ['80 g Galaxy, dry hop 3 days', '80 g Galaxy, dry hop 3 days', 'In the fermenter'],
  ['Day 2: 5 g Fermaid O', '5 g Fermaid O', 'Fermenter, day 2'],
])('%j is %j, %s', (line, text, timing) =>
  expect(shown(readLines(line))).toEqual([[text, timing]]),
);

test.each([
  '500 g Crystal 60',
  '300 g Crystal, steep 30 min',
  'Rehydrate yeast for 15 min',
  '25 g Citra after 15 min',
  '25 g Citra 10-15 min',
  '25 g Citra 1 h 15 min',
  '25 g Citra 7.5 min',
  '25 g Citra 7,5 min',
  '25 g Citra 15 min into the boil',
  '2 g gypsum pre-boil',
  '1 l water after the mash',
  'Oak cubes, sour mash',
  '10 g mint',
  'Mash',
])('%j gets no moment, which would be a guess', (text) =>
  expect(readLines(text)).toEqual([{ text }]),
);

test('a pasted list becomes lines, under the moments of its headings', () => {
  const pasted =
    'Mash\r\n5 kg Pale\r\n3 g gypsum 60 min\r\n\r\nBoil:\r\nMagnum 60 min\r\nYeast:\r\nUS-05\r\n';
  expect(shown(readLines(pasted))).toEqual([
    ['5 kg Pale', 'In the mash'],
    ['3 g gypsum 60 min', 'In the mash'],
    ['Magnum', 'Boil, 60 min left'],
    ['US-05', null],
  ]);
});

test('the list runs in the order in which things go in', () => {
  const lines = readLines('g day 7\nf day 2\ne flameout\nd 5 min\nc 60 min\nb, mash\na');
  expect(inOrderOfUse(lines).map(({ text }) => text)).toEqual([...'abcdefg']);
});

test('a heading ends at the next, also one with a length or one that names no moment', () => {
  const list = 'Mash at 66 °C\n5 kg Pale\nBoil (90 min)\n20 g Magnum 60 min\nYeast\nUS-05';
  expect(readLines(list)).toEqual([
    { text: 'Mash at 66 °C' },
    { text: '5 kg Pale', use: 'mash' },
    { text: 'Boil (90 min)' },
    { text: '20 g Magnum', use: 'boil', minutesLeft: 60 },
    { text: 'US-05' },
  ]);
  expect(readLines('Honey\nYeast\nNutrient')).toHaveLength(3);
});

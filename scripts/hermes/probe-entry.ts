import { correctedForTemperature, primingGrams, sgOfBrix } from '@/domain/brewing-maths';
import { colourOfSrm, inkOn } from '@/domain/colours';
import { readLines } from '@/domain/ingredient-lines';
import * as parse from '@/domain/parse';
import { confirmsName, folded } from '@/domain/text';
import { foreignOffsetOf, inUtc, momentAt, wallClockOf, withWallClock } from '@/domain/time';
import { fileName } from '@/formats/file-name';

import { report } from './report';
import { NOW, nthDisplay, TODAY } from './setting';

const NUMBERS = [
  '1,050',
  '1050',
  '.998',
  '1.0505',
  '12',
  '12,35',
  '−2.5',
  ' 5.25 ',
  '1e3',
  '٣',
  '',
];
const NAMES = ['Kölsch’s ÆØÅ', 'İmperial ß ǅ', 'Ｓｔｏｕｔ ﬁve', 'ΟΔΟΣ 冷却 🍺', 'e\u0301 \ud83c'];
const RECIPE =
  '4,5 kg Maris Otter\n30 g Saaz 60 min\n1 1/2 oz Citra dry hop day 4\nUS-05\n½ tsp Irish moss @ 10';
// The nights on which the clocks change in the two zones, and a day before time zones had settled.
const DAYS = ['2026-03-08', '2026-04-05', '2026-10-04', '2026-11-01', '1999-04-04'];

/** What a brewer types, and the clock. */
export async function probeEntry(): Promise<void> {
  const { parseGravity, parseBrix, parsePh, parseTemperature, parseVolume, parseWeight } = parse;
  const parsers = { parseGravity, parseBrix, parsePh, parseTemperature, parseVolume, parseWeight };
  for (const [name, parser] of Object.entries(parsers)) {
    for (const text of NUMBERS) {
      for (const at of [0, 1, 2])
        await report(`${name} "${text}"`, () => parser(text, nthDisplay(at)));
    }
  }
  for (const name of NAMES) {
    await report(`the name ${name}`, () => [
      [parse.parseName(name), folded(name), fileName(name, TODAY, 'csv')],
      confirmsName(name.toUpperCase(), name),
    ]);
  }
  await report('a pasted recipe', () => readLines(RECIPE));

  for (let step = 1; step <= 40; step++) {
    await report(`brewing maths ${step}`, () => [
      correctedForTemperature(1 + step / 400, step * 1.3, '60F'),
      [sgOfBrix(step / 2, 1.04), sgOfBrix(8 + step / 10, 1.04, 1.07)],
      primingGrams({ litres: step, warmestC: step / 2, targetVolumes: 2.4, sugar: 'corn' }),
      [colourOfSrm(step * 1.1), inkOn(colourOfSrm(step * 1.1))],
    ]);
  }

  for (const clock of DAYS.flatMap((day) =>
    ['01:30', '02:30', '03:30'].map((at) => `${day}T${at}`),
  )) {
    await report(`the clock at ${clock}`, () => {
      const moment = withWallClock(null, clock);
      const elsewhere = [foreignOffsetOf(moment), withWallClock(NOW, clock)];
      return [moment, momentAt(Date.parse(moment)), wallClockOf(inUtc(moment)), elsewhere];
    });
  }
}

import { faultIn } from '@/domain/checks';
import { IdRegister } from '@/domain/checks/id-register';
import { savePackaging, saveReading } from '@/domain/edits';
import { figuresOf } from '@/domain/figures';
import {
  beforeSplits,
  brewAgain,
  noteSplit,
  numberedName,
  siblingName,
  splitOff,
  tasksAheadOf,
} from '@/domain/lineage';
import { readSplit } from '@/features/lineage/split-form';

import { aBatch, aReading, testEnv } from '../../support/batches';
import { aDisplay } from '../../support/display';

const env = testEnv();
const THEN = '2026-03-05T12:00:00+01:00';

function fermenting() {
  const batch = aBatch({
    name: 'Saison',
    volumeL: 20,
    yeast: 'Belle',
    fermenter: 'Bucket',
    stamps: { mash: '2026-03-02T09:00:00+01:00', pitch: '2026-03-02T13:00:00+01:00' },
    readings: [
      { sg: 1.05, role: 'og' },
      { sg: 1.012, takenAt: '2026-03-10T12:00:00+01:00' },
    ],
  });
  const records = (...all) => all.map((it) => ({ id: env.newId(), batchId: batch.id, ...it }));
  const ingredients = records(
    { text: '4 kg Pilsner', use: 'mash', addedAt: THEN },
    { text: '30 g Saaz', use: 'fermenter', day: 12 },
  );
  return {
    ...batch,
    ingredients,
    journal: records({ takenAt: THEN, event: undefined, note: 'Lively' }),
    reminders: records(
      { text: 'Raise the heat', day: 3, doneAt: THEN },
      { text: 'Cold crash', day: 14 },
      { text: 'Buy caps', dueOn: '2026-03-14' },
      { text: 'Add 30 g Saaz', about: ingredients[1].id, laterOn: '2026-03-15' },
    ),
    origins: records({ source: 'a file', seen: [] }),
  };
}

const texts = (records) => records?.map(({ text }) => text);

function expectToFitInOneLog(...batches) {
  const ids = new IdRegister();
  expect(batches.map((batch) => faultIn(batch, ids))).toEqual(batches.map(() => null));
}

test.each([
  ['Citra Pale', [], 'Citra Pale #2'],
  ['Citra Pale #3', ['Citra Pale'], 'Citra Pale #4'],
  ['Citra Pale', ['citra pale #3', 'Citra Pale #2', 'Citra Pale Ale #9'], 'Citra Pale #4'],
  ['Kölsch#7', ['Kolsch #8'], 'Kölsch #9'],
  ['Route 66', ['Route #5'], 'Route 66 #2'],
  ['#12', [], '#13'],
  ['x'.repeat(80), [`${'x'.repeat(77)} #9`], `${'x'.repeat(76)} #10`],
])('after %s, with %j, comes %s', (name, others, next) =>
  expect(numberedName(name, others)).toBe(next),
);

test('Brew again takes the plan, the ingredients and the day reminders, all still to do', () => {
  const last = fermenting();
  const next = brewAgain(last, [last.name], env);
  expect(next).toMatchObject({ name: 'Saison #2', stage: 'planned', yeast: 'Belle', readings: [] });
  expect(next.rebrewOf).toBe(last.id);
  expect(texts(next.ingredients)).toEqual(['4 kg Pilsner', '30 g Saaz']);
  expect(texts(next.reminders)).toEqual(['Raise the heat', 'Cold crash']);
  expect(JSON.stringify(next)).not.toMatch(/addedAt|doneAt|stampedAt|journal|origins/);
  expectToFitInOneLog(last, next);
});

test('after a split, each half has its own FG and packaging', () => {
  const first = fermenting();
  const half = splitOff(first, { name: 'Cherry', volumeL: 8.1, takesTasks: false }, env);
  expect(figuresOf(half)).toEqual(figuresOf(first));
  expect(half).toMatchObject({ splitFrom: first.id, volumeL: 8.1, journal: [{ note: 'Lively' }] });
  expect(half.origins).toBeUndefined();

  const docket = { batchId: first.id, container: 'keg', priming: 'co2', packagedAt: '2026-03-12' };
  const kegged = savePackaging(docket)(noteSplit(half)(first));
  const fg = aReading(half, { sg: 1.004, role: 'fg', takenAt: '2026-03-19T12:00:00+01:00' });
  const fruited = saveReading(fg)(half);
  expect(kegged).toMatchObject({ stage: 'packaged', volumeL: 11.9, splitInto: [half.id] });
  expect(fruited.stage).toBe('fermenting');
  expect([kegged, fruited].map((batch) => figuresOf(batch).abv)).toEqual(['5.0', '6.0']);
  expect([first, kegged].map(siblingName)).toEqual(['Saison (split)', 'Saison (split 2)']);
  expectToFitInOneLog(kegged, fruited);
});

test('a split copies what is still to do only when asked, and never the FG marker', () => {
  const first = fermenting();
  first.readings[1].role = 'fg';
  expect(tasksAheadOf(first)).toEqual(['30 g Saaz', 'Cold crash', 'Buy caps']);

  const half = splitOff(first, { name: 'Cherry', takesTasks: false }, env);
  expect([texts(half.ingredients), texts(half.reminders)]).toEqual([
    ['4 kg Pilsner'],
    ['Raise the heat'],
  ]);
  expect(half.readings.map(({ role }) => role)).toEqual(['og', 'none']);
  expect([noteSplit(half)(first).volumeL, half.volumeL]).toEqual([20, undefined]);

  const twin = splitOff(first, { name: 'Cherry', takesTasks: true }, env);
  expect(tasksAheadOf(twin)).toEqual(tasksAheadOf(first));
  expect(twin.reminders[3].about).toBe(twin.ingredients[1].id);
});

test.each([
  [{}, []],
  [{ volume: '19.9' }, []],
  [{ volume: '20' }, ['volume']],
  [{ name: 'SAISON ' }, ['name']],
])('the split sheet with %j has errors in %j', (typed, fields) => {
  const values = { name: 'Cherry', volume: '', takesTasks: false, ...typed };
  expect(Object.keys(readSplit(values, fermenting(), aDisplay()).errors)).toEqual(fields);
});

describe('Brew again after a split', () => {
  async function volumesAgain(volumeL, ...moves) {
    const family = [{ ...fermenting(), volumeL }];
    for (const [from, moved] of moves) {
      const half = splitOff(family[from], { name: 'Half', volumeL: moved }, env);
      family[from] = noteSplit(half)(family[from]);
      family.push(half);
    }
    const get = async (id) => family.find((batch) => batch.id === id) ?? null;
    const wholes = await Promise.all(family.map((batch) => beforeSplits(batch, get)));
    return wholes.map((whole) => brewAgain(whole, [], env).volumeL);
  }

  test('has the volume that was brewed, from any half', async () => {
    expect(await volumesAgain(23, [0, 8.1], [1, 3.3], [0, undefined])).toEqual([23, 23, 23, 23]);
  });

  test('has no volume where only what was moved is known', async () => {
    expect(await volumesAgain(undefined, [0, 8])).toEqual([undefined, undefined]);
  });
});

import { readFileSync } from 'node:fs';

import { figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import { instantOf } from '@/domain/time';
import { RELEASED_TITLES } from '@/formats/released-titles';

import { imported } from '../../support/import/files';
import { aSeasonedBatch } from '../../support/seasoned-batch';
import { cellsOf, csvOf, workbookOf } from '../../support/spreadsheets';

// Release 1 wrote both spreadsheets from this backup, on this day. They are never written again.
const fixture = (name) => new Uint8Array(readFileSync(`tests/fixtures/${name}`));
const { batches } = JSON.parse(readFileSync('tests/fixtures/version-1-backup.json', 'utf8'));
const WRITTEN_ON = '2027-01-06';

test('the CSV is still the one that release 1 wrote, to the letter', () => {
  expect(csvOf(batches)).toBe(readFileSync('tests/fixtures/version-1.csv', 'utf8'));
});

test.each([
  ['metric', {}],
  ['other', { gravityUnit: 'P', tempUnit: 'F', volumeUnit: 'usGal', weightUnit: 'oz' }],
])('each released column keeps its name, place and values in %s units', async (_name, units) => {
  const then = await cellsOf(fixture('version-1.xlsx'));
  const now = await cellsOf(workbookOf(batches, { today: WRITTEN_ON, ...units }));
  expect(Object.keys(now).slice(0, 2)).toEqual(Object.keys(then));
  expect([then.Batches[0], then.Readings[0]]).toEqual([
    RELEASED_TITLES.batches,
    RELEASED_TITLES.readings,
  ]);
  for (const [name, rows] of Object.entries(then)) {
    expect(now[name].map((cells) => cells.slice(0, rows[0].length))).toEqual(rows);
  }
});

function inCsv(batch) {
  const { id, name, style, method, stage } = batch;
  const { og, fg, abv } = figuresOf(batch);
  const readings = ledgerOf(batch).map(({ takenAt, sg, tempC, note }) => [
    takenAt && instantOf(takenAt),
    sg,
    tempC ?? null,
    note ?? null,
  ]);
  return { id, name, style: style ?? null, method, stage, readings, og: og?.sg, fg: fg?.sg, abv };
}

function inWorkbook(batch) {
  const { primingTyped: _typed, ...packaging } = batch.packaging ?? {};
  return {
    ...inCsv(batch),
    plan: [batch.volumeL ?? null, batch.targetOg ?? null, batch.notes ?? null],
    steps: batch.steps.map(({ kind, stampedAt, note }) => [kind, stampedAt ?? null, note ?? null]),
    clocks: ledgerOf(batch).map(({ takenAt }) => takenAt),
    packaging,
  };
}

test.each([
  ['version-1.csv', inCsv],
  ['version-1.xlsx', inWorkbook],
])('%s imports whole, with its ids', async (name, held) => {
  const back = await imported(fixture(name));
  expect([back.said, back.questions]).toEqual([[], []]);
  expect(back.batches.map(held)).toEqual(batches.map(held));
});

// These follow from the declaration, where a new label or a field in the middle would change them.
// prettier-ignore
const VERSION_2_TITLES = {
  Batches: 'Drink|Colour|Yeast|Fermenter|Mash minutes|Boil minutes|Brewed again from|Split from|Split into|Size (mL)|Kind of sugar|Volume primed (L)|Warmest before priming (°C)|Volumes of CO₂',
  Measurements: 'Batch|Step|Added minutes|Temperature (°C)|pH|Gravity (SG)|Volume (L)|Batch ID',
  Additions: 'Batch|Time|Time zone|Gravity (SG)|Addition|Volume before (L)|Volume after (L)|Rise|Batch ID',
  Journal: 'Batch|Time|Time zone|Event|Note|Temperature (°C)|pH|Batch ID',
  Ingredients: 'Batch|Text|When|Minutes left in the boil|Day|Added|Time zone|Batch ID|Ingredient ID',
  Reminders: 'Batch|What|Day|Date|Put off until|Done|Time zone|About|Batch ID',
  'More packages': 'Batch|Container|Count|Size (mL)|Priming|Priming sugar (g)|Kind of sugar|Volume primed (L)|Warmest before priming (°C)|Volumes of CO₂|Batch ID|Package ID',
  Cellar: 'Batch|Package ID|Time|Time zone|Taken|Finished|Batch ID',
  Tastings: 'Batch|Date|Rating|Note|Next time|Batch ID',
};

test('the columns that version 2 added keep their names and places', async () => {
  const sheets = await cellsOf(workbookOf([aSeasonedBatch()]));
  sheets.Batches[0].splice(0, RELEASED_TITLES.batches.length);
  for (const [name, list] of Object.entries(VERSION_2_TITLES)) {
    const titles = list.split('|');
    expect([name, sheets[name][0].slice(0, titles.length)]).toEqual([name, titles]);
  }
});

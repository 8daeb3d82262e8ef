import { expect, test } from '@playwright/test';

import { NOTE_LIMIT, STEP_KINDS } from '@/domain/batch';
import { displayFor } from '@/domain/display';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { brewSheets } from '@/formats/brew-sheet';

import { aBatch } from '../support/batches';
import { aLongBatch, fermentation } from '../support/fermentations';
import { overlapsOn, printAndRead } from '../support/pdf';

const british = displayFor(DEFAULT_SETTINGS, { tag: 'en-GB', decimalMark: '.' });
const american = displayFor(
  { ...DEFAULT_SETTINGS, tempUnit: 'F', volumeUnit: 'usGal', weightUnit: 'oz', clock24: false },
  { tag: 'en-US', decimalMark: '.' },
);
const german = displayFor(
  { ...DEFAULT_SETTINGS, gravityUnit: 'P' },
  { tag: 'de-DE', decimalMark: ',' },
);

const stamps = {
  mash: '2026-03-02T09:00:00+01:00',
  sparge: '2026-03-02T10:15:00+01:00',
  boil: '2026-03-02T11:00:00+01:00',
  chill: '2026-03-02T12:05:00+01:00',
  pitch: '2026-03-02T14:30:00+01:00',
  clean: '2026-03-02T15:10:00+01:00',
};

function brewed(readings, { stepNotes = {}, tastings = [], packagingNotes, ...fields } = {}) {
  const batch = aLongBatch({
    style: 'American pale ale',
    volumeL: 19,
    targetOg: 1.052,
    stamps,
    readings,
    packaging: {
      count: 48,
      priming: 'sugar',
      primingGrams: 112,
      packagedAt: '2026-03-17',
      readyOn: '2026-03-31',
      notes: packagingNotes,
    },
    ...fields,
  });
  const steps = batch.steps.map((step) => ({ ...step, note: stepNotes[step.kind] }));
  return { ...batch, steps, tastings };
}

/** Prints the batch, checks what holds for every sheet, and gives the text that was printed. */
async function printed(page, batch, display = british) {
  const html = brewSheets([batch], display, '2026-04-20');
  const pages = await printAndRead(page, html, test.info().outputPath('sheet.pdf'));
  expect(pages).toHaveLength(1);
  const [sheet] = pages;
  expect([sheet.width, sheet.height]).toEqual([
    expect.closeTo(595, -0.5),
    expect.closeTo(842, -0.5),
  ]);
  expect(overlapsOn(sheet)).toEqual([]);
  const inMargin = ({ left, right, top, bottom }) =>
    Math.min(left, sheet.width - right, bottom, sheet.height - top) < 28;
  expect(sheet.runs.filter(inMargin)).toEqual([]);
  expect(sheet.text).toContain('Batch Log As of');
  return sheet.text;
}

const rowsIn = (text) => text.match(/, \d\d:\d\d \*?1\.\d{3}/g)?.length ?? 0;

test('a batch with no readings prints with its figures unknown', async ({ page }) => {
  const text = await printed(page, aBatch());
  expect(text).toContain('OG — FG — ABV — ATTENUATION — DAYS IN TANK —');
  expect(text).toContain('No readings yet.');
  expect(text).toContain('No packaging recorded.');
});

test('a batch with 12 readings prints whole', async ({ page }) => {
  const readings = fermentation(12);
  Object.assign(readings[0], { role: 'og', hydrometer: { rawSg: 1.047, calibration: '20C' } });
  Object.assign(readings[3], { refractometer: { brix: 8.5, wortFactor: 1.04 } });
  readings[5].note = 'Dry hop, 50 g Citra';
  const batch = brewed(readings, {
    notes: '4 kg pale malt, 300 g crystal\nCascade at 60, 10 and 0 minutes',
    stepNotes: { mash: 'Held 66 °C for an hour', pitch: 'One sachet, rehydrated' },
    packagingNotes: 'Green caps',
    tastings: [{ tastedOn: '2026-04-04', rating: 4, note: 'Grapefruit, a dry finish' }],
  });
  const text = await printed(page, batch);
  for (const expected of [
    'Kitchen Pale American pale ale',
    'BREWED 2 Mar 2026 METHOD All-grain VOLUME 19 L TARGET OG 1.052',
    'OG 1.050 FG 1.010 ABV 5.3% ATTENUATION 80% DAYS IN TANK 15',
    'Mash 2 Mar, 09:00 Held 66 °C for an hour',
    'Sparge 2 Mar, 10:15 after 1 h 15 min',
    '2 Mar, 14:30 1.050 OG — 18 °C corrected from 1.047',
    '1.040 −0.010',
    'corrected from 8.5 °Bx',
    'Dry hop, 50 g Citra',
    'Bottles × 48 PRIMING Sugar, 112 g PACKAGED 17 Mar 2026 READY TO DRINK 31 Mar 2026 Green caps',
    'Cascade at 60, 10 and 0 minutes',
    '4 Apr 2026 ★★★★☆ Grapefruit, a dry finish',
  ]) {
    expect(text).toContain(expected);
  }
  expect(rowsIn(text)).toBe(12);
  expect(text).not.toContain('…');
});

for (const count of [21, 40, 60]) {
  test(`${count} readings go into columns, all of them`, async ({ page }) => {
    const text = await printed(page, brewed(fermentation(count)));
    expect(rowsIn(text)).toBe(count);
    expect(text).toContain(`GRAVITY ${count} readings`);
    expect(text).not.toContain('…');
  });
}

for (const count of [200, 2000]) {
  test(`${count} readings are sampled, and the sheet says so`, async ({ page }) => {
    const readings = fermentation(count);
    Object.assign(readings[0], { sg: 1.071, note: 'Before dilution' });
    Object.assign(readings[1], { sg: 1.062, role: 'og' });
    Object.assign(readings.at(-2), { sg: 1.008, role: 'fg' });
    Object.assign(readings.at(-1), { sg: 1.007, refractometer: { brix: 6, wortFactor: 1.04 } });
    const text = await printed(page, brewed(readings));
    expect(rowsIn(text)).toBe(60);
    expect(text).toContain(`60 of ${count} readings`);
    expect(text).toContain('No room for 1 reading note.');
    for (const kept of ['1.071 —', '1.062 OG', '1.008 FG', '*1.007', '* Corrected']) {
      expect(text).toContain(kept);
    }
  });
}

const LONGEST = {
  prose: (length) => 'The wort smelled of warm bread. '.repeat(length).slice(0, length),
  'one wide word': (length) => 'W'.repeat(length),
  'narrow letters': (length) => 'il '.repeat(length).slice(0, length),
  'many lines': (length) => 'Hop\n'.repeat(length).slice(0, length),
};

for (const [kind, fill] of Object.entries(LONGEST)) {
  for (const count of kind === 'prose' ? [2, 20, 40] : [2]) {
    test(`the longest notes (${kind}, ${count} readings) end in an ellipsis`, async ({ page }) => {
      const note = fill(NOTE_LIMIT);
      const readings = fermentation(count, { og: 1.01, fg: 1.05 }).map((r) => ({ ...r, note }));
      const batch = brewed(readings, {
        name: 'Wee Heavy '.repeat(8),
        style: note,
        notes: note,
        packagingNotes: note,
        stepNotes: Object.fromEntries(STEP_KINDS.map((step) => [step, note])),
        tastings: Array(30).fill({ tastedOn: '2026-04-04', rating: 5, note }),
      });
      const text = await printed(page, batch, american);
      const tastings = Number(/Latest (\d+) of 30 tastings/.exec(text)[1]);
      const styleNotesAndPackaging = 3;
      expect(text.match(/…/g)).toHaveLength(
        styleNotesAndPackaging + STEP_KINDS.length + count + tastings,
      );
      expect(text).toContain(batch.name.trim());
      expect(text).toContain('FG is above OG');
    });
  }
}

test('the widest dates and units are never cut', async ({ page }) => {
  const readings = fermentation(60, { days: 700 }).map((r) => ({ ...r, tempC: 40.5 }));
  expect(await printed(page, brewed(readings), american)).not.toContain('…');
  expect(await printed(page, brewed(readings), german)).not.toContain('…');
  expect(await printed(page, brewed(readings.slice(20)), american)).not.toContain('…');
});

test("the sheet is in the brewer's units", async ({ page }) => {
  const batch = brewed(fermentation(12));
  const inAmerica = await printed(page, batch, american);
  for (const expected of ['5.02 gal', 'Sugar, 3.95 oz', 'Mar 2, 2:30 PM 1.050 OG — 64.4 °F']) {
    expect(inAmerica).toContain(expected);
  }
  expect(await printed(page, batch, german)).toContain('12,4 °P FG 2,6 °P ABV 5,3%');
});

test("a brewer's text stays text", async ({ page }) => {
  const markup = '</title></div><img src=x>&amp;';
  const batch = brewed([{ ...fermentation(1)[0], note: markup }], {
    name: markup,
    style: markup,
    notes: markup,
    packagingNotes: markup,
    stepNotes: { mash: markup },
    tastings: [{ tastedOn: '2026-04-04', note: markup }],
  });
  expect((await printed(page, batch)).split(markup)).toHaveLength(8);
  await expect(page.locator('img')).toHaveCount(0);
});

test('several batches get one page each', async ({ page }) => {
  const batches = [0, 200, 12].map((count) => brewed(fermentation(count), { name: `No ${count}` }));
  const pages = await printAndRead(page, brewSheets(batches, british, '2026-04-20'));
  expect(pages.map(({ text }) => /No \d+/.exec(text)[0])).toEqual(['No 0', 'No 200', 'No 12']);
});

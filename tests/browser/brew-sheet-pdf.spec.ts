import { expect, test } from '@playwright/test';

import { NOTE_LIMIT, STEP_KINDS } from '@/domain/batch';
import { displayFor } from '@/domain/display';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { brewSheets } from '@/formats/brew-sheet';

import { aBatch } from '../support/batches';
import { aLongBatch, fermentation } from '../support/fermentations';
import { overlapsOn, printAndRead } from '../support/pdf';
import { aSeasonedBatch } from '../support/seasoned-batch';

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
  // The page would hide the end of a text that took more lines than were allowed for.
  const hidden = await page.$$eval('.text', (all) =>
    all.filter((one) => one.scrollHeight > one.clientHeight + 4).map((one) => one.textContent),
  );
  expect(hidden).toEqual([]);
  return sheet.text;
}

const rowsIn = (text) => text.match(/, \d\d:\d\d (\d+ )?1\.\d{3}/g)?.length ?? 0;

async function blankMillimetres(page) {
  const { height } = await page.locator('.blank').boundingBox();
  return (height * 25.4) / 96;
}

const prose = (length) => 'The wort smelled of warm bread. '.repeat(length).slice(0, length).trim();

test('a batch with no readings prints with its figures unknown', async ({ page }) => {
  const text = await printed(page, aBatch());
  expect(text).toContain('OG — FG — ABV — ATTENUATION — DAYS IN TANK —');
  expect(text).toContain('No readings yet.');
  expect(text).toContain('No packaging recorded.');
});

test('every kind of record is printed, in the app’s typefaces and the beer’s colour', async ({
  page,
}) => {
  const batch = aSeasonedBatch();
  batch.readings[0].hydrometer = { rawSg: 1.047, calibration: '20C' };
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const text = await printed(page, batch);
  for (const expected of [
    'Kitchen Pale American pale ale',
    'BREWED 2 Mar 2026 METHOD All-grain VOLUME 19 L TARGET OG 1.052 COLOUR Gold',
    'OG 1.050 FG 1.010 ABV 5.7% ATTENUATION 81% DAYS IN TANK 12 ABV includes additions',
    'Yeast US-05 Fermenter Steel conical Lengths Mash 60 min · Boil 70 min',
    'Boil, 15 min left 25 g Citra (added 2 Mar, 11:41) Fermenter, day 5 50 g Mosaic',
    'Mash 2 Mar, 09:00 1 h 02 min 66.5 °C · pH 5.4 Held well under a blanket',
    'Pre-boil 1.040 at 20 °C · 27 L',
    'Day 10 Start the cold crash (done 12 Mar)',
    'Packaged 14 Mar 2026 Ready to drink 18 Mar 2026',
    'Bottles × 12, 500 mL · 10 of 12 left Priming Corn sugar, 41 g',
    'Keg × 1, 12 L · Finished',
    'Green caps',
    '19 Mar 2026 ★★★★☆ Grapefruit, a dry finish Next time: Less honey',
    '2 Mar, 12:30 0 1.050 OG — 19 °C corrected from 1.047',
    '1.024 +0.004 Added, 21 → 21.5 L · Honey 7 Mar, 18:00 5 Dry hop · 50 g Mosaic, loose',
    '21 °C pH 4.3',
  ]) {
    expect(text).toContain(expected);
  }
  expect(await page.getByText('4 g gypsum').innerText()).toBe(batch.notes);
  await expect(page.locator(`header [fill="${batch.colour}"]`)).toBeVisible();
  const faces = await page.evaluate(() =>
    [...document.fonts].map(({ family, status }) => `${family.replaceAll('"', '')} ${status}`),
  );
  expect(faces).toEqual(['IBM Plex Sans loaded', 'IBM Plex Sans loaded', 'Zilla Slab loaded']);
  expect(requests).toEqual([]);
});

for (const count of [12, 30, 60]) {
  test(`nothing is cut beside ${count} readings, while the page has room`, async ({ page }) => {
    const readings = fermentation(count);
    readings[5].note = 'Dry hopped';
    const notes = Array.from({ length: 12 }, (_, at) => `${at + 1}. 10 g of hops`).join('\n');
    const [ofDocket, ofMash] = [`Docket: ${prose(200)}`, `Tun: ${prose(160)}`];
    const batch = brewed(readings, {
      notes,
      packagingNotes: ofDocket,
      stepNotes: { mash: ofMash },
    });
    const text = await printed(page, batch);
    for (const whole of [ofDocket, ofMash, 'Dry hopped', `Gravity ${count} readings`]) {
      expect(text).toContain(whole);
    }
    expect(
      (await page.locator('article').innerText()).match(/^\d+\. 10 g of hops$/gm),
    ).toHaveLength(12);
    expect(rowsIn(text)).toBe(count);
    expect(text).not.toContain('…');
  });
}

test('a ledger that overfills the page is sampled, and the sheet says so', async ({ page }) => {
  const readings = fermentation(2000);
  Object.assign(readings[0], { sg: 1.071 });
  Object.assign(readings[1], { sg: 1.062, role: 'og' });
  Object.assign(readings[777], { note: 'Dry hopped' });
  Object.assign(readings.at(-2), { sg: 1.008, role: 'fg' });
  Object.assign(readings.at(-1), { sg: 1.007, refractometer: { brix: 6, wortFactor: 1.04 } });
  const text = await printed(page, brewed(readings));
  expect(text).toContain(` ${rowsIn(text)} of 2000 readings`);
  for (const kept of ['1.071 —', '1.062 OG', '1.008 FG', '1.007', 'from 6.0 °Bx', 'Dry hopped']) {
    expect(text).toContain(kept);
  }
  expect(await blankMillimetres(page)).toBeLessThan(5);
});

const LONGEST = {
  prose,
  'one wide word': (length) => 'W'.repeat(length),
  'many lines': (length) => 'Hop\n'.repeat(length).slice(0, length),
  'other scripts': (length) =>
    'Пшеничное пиво, ΜΠΥΡΑ, 冷却して発酵。'.repeat(length).slice(0, length),
};

for (const [kind, fill] of Object.entries(LONGEST)) {
  test(`the longest texts (${kind}) share a full page, and end in an ellipsis`, async ({
    page,
  }) => {
    const note = fill(NOTE_LIMIT);
    const readings = fermentation(40, { og: 1.01, fg: 1.05 }).map((r) => ({ ...r, note }));
    const batch = brewed(readings, {
      name: fill(80),
      ...{ style: note, yeast: note, fermenter: note, notes: note, packagingNotes: note },
      stepNotes: Object.fromEntries(STEP_KINDS.map((step) => [step, note])),
      tastings: Array(30).fill({ tastedOn: '2026-04-04', rating: 5, note }),
      ingredients: Array(30).fill({ text: note }),
      reminders: Array(30).fill({ text: note, day: 3 }),
      journal: Array(30).fill({ takenAt: '2026-03-05', note }),
    });
    const text = await printed(page, batch, american);
    const shown = [...text.matchAll(/(\d+) of [34]0 [a-z]+/g)].map(([, count]) => Number(count));
    const ownTexts = 5 + STEP_KINDS.length;
    expect(shown).toHaveLength(5);
    expect(text.match(/…/g)).toHaveLength(shown.reduce((sum, count) => sum + count, ownTexts));
    expect(text).toContain('FG is above OG');
    expect(await blankMillimetres(page)).toBeLessThan(5);
  });
}

test('the widest dates and units are never cut', async ({ page }) => {
  const readings = fermentation(60, { days: 700 }).map((r) => ({ ...r, tempC: 40.5 }));
  expect(await printed(page, brewed(readings), american)).not.toContain('…');
  expect(await printed(page, brewed(readings), german)).not.toContain('…');
});

test("the sheet is in the brewer's units", async ({ page }) => {
  const batch = brewed(fermentation(12));
  const inAmerica = await printed(page, batch, american);
  for (const expected of ['5.02 gal', 'Sugar, 3.95 oz', 'Mar 2, 2:30 PM 0 1.050 OG — 64.4 °F']) {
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
    yeast: markup,
    stepNotes: { mash: markup },
    tastings: [{ tastedOn: '2026-04-04', note: markup }],
    ingredients: [{ text: markup }],
    reminders: [{ text: markup }],
    journal: [{ takenAt: null, note: markup }],
  });
  expect((await printed(page, batch)).split(markup)).toHaveLength(12);
  await expect(page.locator('img')).toHaveCount(0);
});

test('several batches get one page each', async ({ page }) => {
  const batches = [0, 200, 12].map((count) => brewed(fermentation(count), { name: `No ${count}` }));
  const pages = await printAndRead(page, brewSheets(batches, british, '2026-04-20'));
  expect(pages.map(({ text }) => /No \d+/.exec(text)[0])).toEqual(['No 0', 'No 200', 'No 12']);
});

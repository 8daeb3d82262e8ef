// Packs the app's typefaces, whole, into assets/typefaces.json for the pages that it prints.
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';
import { compress } from 'wawoff2';

import { launchOptions } from './chromium';

const FACES = {
  text: ['IBM Plex Sans', 400, 'ibm-plex-sans/400Regular/IBMPlexSans_400Regular'],
  bold: ['IBM Plex Sans', 600, 'ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold'],
  slab: ['Zilla Slab', 600, 'zilla-slab/600SemiBold/ZillaSlab_600SemiBold'],
} as const;

const between = (first: number, last: number): string =>
  String.fromCharCode(...Array.from({ length: last - first + 1 }, (_, at) => first + at));
const MEASURED = `${between(0x20, 0x7e)}${between(0xa0, 0xff)}–—‘’“”„•…−€`;

/** In thousandths of an em. */
async function widthsOf(page: Page, woff2: string): Promise<number[]> {
  await page.setContent(`<style>
    @font-face { font-family: Face; src: url(data:font/woff2;base64,${woff2}) }
    p { font: 1000px Face; font-variant-numeric: lining-nums tabular-nums; white-space: pre; float: left }
  </style>${[...MEASURED].map((letter) => `<p>&#${letter.charCodeAt(0)};</p>`).join('')}`);
  await page.evaluate(() => document.fonts.load('1000px Face'));
  return page.$$eval('p', (all) => all.map((one) => Math.ceil(one.getBoundingClientRect().width)));
}

async function pack(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  const faces: Record<string, object> = {};
  for (const [face, [family, weight, file]] of Object.entries(FACES)) {
    const ttf = readFileSync(`node_modules/@expo-google-fonts/${file}.ttf`);
    const woff2 = Buffer.from(await compress(ttf)).toString('base64');
    faces[face] = { family, weight, widths: await widthsOf(page, woff2), woff2 };
  }
  await browser.close();
  writeFileSync('assets/typefaces.json', `${JSON.stringify({ measured: MEASURED, faces })}\n`);
}

void pack();

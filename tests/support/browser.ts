import { readFile } from 'node:fs/promises';

import { test as base, expect } from '@playwright/test';

export { expect };

/** Collects what must fail any test: a request to another host, or an uncaught error. */
function watch(context, baseURL, faults) {
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`Request to ${url}`);
  });
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to see what is needed.
  faults: async ({}, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },
  context: async ({ context, baseURL, faults }, provide) => {
    watch(context, baseURL, faults);
    await provide(context);
  },
  /** Opens a page in a profile of its own, which stands for another phone. */
  otherPhone: async ({ browser, baseURL, faults }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, baseURL, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });
export const button = byRole('button');
export const textbox = byRole('textbox');
export const radio = byRole('radio');
export const checkbox = byRole('checkbox');
export const tab = byRole('tab');
export const heading = byRole('heading');
export const figure = byRole('group');
export const ledgerRows = (page) => page.getByRole('button', { name: /^Edit reading/ });
export const sheet = (page) => page.getByRole('dialog');

/** Text on the screen in front: the ones behind it stay in the page, hidden. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const card = (page, name) => page.getByRole('link', { name: `${name},` });

export async function saveSheet(page) {
  await button(sheet(page), 'Save').click();
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
}

export async function chooseFromMenu(page, item) {
  await button(page, 'Menu').click();
  await button(sheet(page), item).click();
}

/** Opens a sheet's fold, unless it is open already. */
export async function openFold(page, label = 'More') {
  const fold = button(sheet(page), label);
  if ((await fold.getAttribute('aria-expanded')) === 'false') await fold.click();
}

/** From the board; ends on the new batch. */
export async function createBatch(page, name) {
  await button(page, 'New batch').click();
  await textbox(page, 'Name').fill(name);
  await saveSheet(page);
  await expect(heading(page, name)).toBeVisible();
}

/** From a batch. `time` is as in `2026-03-02T20:40`; `marker` is "Is OG" or "Is FG". */
export async function addReading(page, sg, { time, temperature, note, marker } = {}) {
  await tab(page, 'Gravity').click();
  await button(page, 'Add reading').click();
  await textbox(page, 'SG').fill(sg);
  if (temperature || time || note) await openFold(page);
  if (temperature) await textbox(page, 'Temperature').fill(temperature);
  if (time) await page.getByLabel('Time', { exact: true }).fill(time);
  if (note) await textbox(page, 'Note').fill(note);
  if (marker) await checkbox(page, marker).click();
  await saveSheet(page);
}

/** The name and bytes of the file that `action` downloads. */
export async function downloadOf(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Answers "Choose file" with a path, or with `{ name, content }`. */
export async function chooseFile(page, file, label = 'Choose file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  const mimeType = 'application/octet-stream';
  await chooser.setFiles(
    file.name ? { name: file.name, mimeType, buffer: Buffer.from(file.content) } : file,
  );
}

export const chooseBackup = (page, content, label) =>
  chooseFile(page, { name: 'backup.json', content }, label);

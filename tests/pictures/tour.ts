import {
  button,
  card,
  checkbox,
  chooseBackup,
  chooseFile,
  chooseFromMenu,
  openFold,
  radio,
  tab,
  textbox,
} from '../support/browser';
import { openWithPro } from '../support/pro';
import { currentLog, frozenLog, overwriteLog } from '../support/safety/browser-files';

const OLD_SHEET =
  'Beer;Brewed;OG;FG;Hops\nOld Stout;14.02.2019;1,058;1,014;Fuggle\nWit;03.06.2019;1,047;lost;Saaz';

async function board(page, { saison, pale }, shoot) {
  await card(page, saison.name).waitFor();
  await shoot('board');
  await radio(page, 'Fermenting').click();
  await button(page, `Add reading to ${pale.name}`).click();
  await textbox(page, 'SG').fill('1010');
  await shoot('reading');
  await page.goto('/');
  await radio(page, 'Packaged').click();
  await page.getByRole('button', { name: /^One drunk/ }).click();
  await shoot('cellar');
  await button(page, 'Undo').click();
  await page.goto('/');
  await page.getByLabel('Search', { exact: true }).fill('bitter');
  await shoot('search');
  await button(page, 'New batch').click();
  await shoot('new-batch');
  await openFold(page, 'Colour, yeast and fermenter');
  await textbox(page, 'Yeast').focus();
  await shoot('colour');
}

async function batches(page, { saison, pale, porter, mead, cider }, shoot) {
  const fromMenu = (item) => () => chooseFromMenu(page, item);
  const tap = (name) => () => page.getByRole('button', { name }).click();
  const stops = [
    ['planned', cider],
    ['brew-day', saison],
    ['step', saison, tap('Edit Mash')],
    ['ingredients', saison, tap('Edit ingredients')],
    ['gravity', pale],
    ['additions', mead],
    ['note', pale, tap('Add note')],
    ['reminder', pale, tap('Remind me')],
    ['split', pale, fromMenu('Split')],
    ['packaging-form', pale, () => tab(page, 'Packaging').click()],
    ['packaging', porter],
    ['tasting', porter, tap('Add tasting note')],
    ['batch-menu', porter, tap('Menu')],
    ['delete', porter, fromMenu('Delete')],
    ['labels', porter, fromMenu('Print labels')],
    ['brew-sheet', porter, fromMenu('Print brew sheet')],
    ['export-one', porter, fromMenu('Export this batch')],
  ];
  for (const [name, batch, act] of stops) {
    await page.goto(`/batch/${batch.id}`);
    await tab(page, 'Gravity').waitFor();
    await act?.();
    await shoot(name);
  }
}

async function wholeLog(page, { pale, porter, kolsch }, shoot) {
  for (const route of ['figures', 'export', 'settings', 'snapshots', 'restore']) {
    await page.goto(`/${route}`);
    await shoot(route);
  }
  const changed = [{ ...pale, style: 'Session IPA' }, kolsch];
  await chooseBackup(page, JSON.stringify({ schemaVersion: 2, batches: changed }));
  await shoot('restore-preview');
  await button(page, 'Merge').click();
  await shoot('restore-conflicts');
  await page.goto('/restore');
  await chooseBackup(page, '{"schemaVersion":1,"batches":[');
  await shoot('restore-refused');
  await page.goto('/import');
  await chooseFile(page, { name: 'Brews 2019.csv', content: OLD_SHEET });
  await shoot('import-preview');
  await page.goto('/compare');
  for (const { name } of [pale, porter, kolsch]) await checkbox(page, name).click();
  await shoot('compare-picker');
  await page.getByRole('button', { name: /^Compare/ }).click();
  await shoot('compare');
}

/** Goes through every screen, from a first launch to a damaged log. */
export async function tour(page, log, shoot) {
  for (const route of ['', 'export', 'import', 'figures', 'snapshots']) {
    await page.goto(`/${route}`);
    await shoot(`first-${route || 'board'}`);
  }
  await openWithPro(page, Object.values(log));
  await page.reload();
  for (const part of [board, batches, wholeLog]) await part(page, log, shoot);

  await overwriteLog(page, currentLog("UPDATE summaries SET json = '{}'"));
  await page.goto('/');
  await shoot('crash');
  await overwriteLog(page, frozenLog('DROP TABLE batches'));
  await page.goto('/');
  await shoot('recovery');
}

import { labelSheets } from '@/formats/labels';
import { labelOf } from '@/formats/labels/label';

import { expectAccessible } from '../support/accessibility';
import { aBatch } from '../support/batches';
import {
  button,
  card,
  checkbox,
  chooseFromMenu,
  expect,
  figure as group,
  heading,
  radio,
  saveSheet,
  sheet,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';
import { aDisplay } from '../support/display';
import { printAndRead } from '../support/pdf';
import { openWithPro } from '../support/pro';

const fermented = (name, gravities, fields) =>
  aBatch({
    name,
    readings: gravities.map((sg, at) => ({ sg, takenAt: `2026-03-${10 + at * 4}T12:00:00Z` })),
    ...fields,
  });

test('a stuck kit is primed only after a caution, and its keg and bottles are drunk', async ({
  page,
}) => {
  await openWithPro(page, [fermented('Kit', [1.042, 1.024, 1.024])]);
  await card(page, 'Kit').click();
  await tab(page, 'Packaging').click();
  await radio(page, 'Keg').click();
  await button(page, 'Add another package').click();
  const second = group(page, 'Package 2');
  await textbox(second, 'Count').fill('12');
  await textbox(second, 'Size of each').fill('500');
  await radio(second, 'Sugar').click();
  await textbox(second, 'Priming sugar').fill('1120');
  await expect(second).toContainText('far beyond any target');
  await expectAccessible(page);

  await button(page, 'Work out the sugar').click();
  await textbox(page, 'Warmest temperature').fill('20');
  await radio(page, 'High').click();
  await radio(sheet(page), 'Corn sugar').click();
  await expect(sheet(page)).toContainText('Attenuation is only 43%');
  await expect(button(page, 'Use this amount')).toBeDisabled();
  await checkbox(page, 'Prime it anyway').click();
  await expectAccessible(page);
  await button(page, 'Use 51 g').click();
  await textbox(page, 'Ready to drink').fill(await textbox(page, 'Packaged').inputValue());
  await button(page, 'Save').click();
  await expect(shown(page, 'Corn sugar, 51 g')).toBeVisible();
  await expect(page.getByText('4.3 g for each 500 mL bottle. For 6 L at 20 °C')).toBeVisible();
  await expect(group(page, 'Label')).toContainText('2.4% ABV');

  await button(page, 'Recount').click();
  await textbox(page, 'Left').fill('7');
  await saveSheet(page);
  await button(page, 'One drunk').click();
  await expect(group(page, 'Bottles, 500 mL')).toContainText('6 of 12 left');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await radio(page, 'Ready').click();
  await button(page, 'One drunk: Kit').click();
  await expect(shown(page, 'Kit: 5 of 12 left, and 1 keg')).toBeVisible();
  await button(page, 'Finished: Kit').click();
  await expect(card(page, 'Kit')).toBeHidden();
  await expect(button(page, 'Undo')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(card(page, 'Kit')).toHaveAccessibleName(/5 of 12 left, and 1 keg/);
});

test('one half of a split is packaged, tasted and brewed again', async ({ page }) => {
  await openWithPro(page, [fermented('Saison', [1.05, 1.01], { volumeL: 20 })]);
  await card(page, 'Saison').click();
  await chooseFromMenu(page, 'Split');
  await textbox(page, 'Name').fill('Cherry');
  await textbox(page, 'Volume moved').fill('8');
  await expect(shown(page, 'Leaves 12 L in the first half.')).toBeVisible();
  await expectAccessible(page);
  await saveSheet(page);
  await button(page, 'Split from Saison').click();
  await tab(page, 'Packaging').click();
  await button(page, 'Save').click();

  await button(page, 'Add tasting note').click();
  await radio(page, '4 stars').click();
  await textbox(page, 'Next time').fill('Mash lower');
  await saveSheet(page);
  await chooseFromMenu(page, 'Brew again');
  await expect(textbox(page, 'Volume')).toHaveValue('20');
  await saveSheet(page);
  await expect(heading(page, 'Saison #2')).toBeVisible();
  await expect(shown(page, 'Mash lower')).toBeVisible();
  await expect(
    button(page, 'Open Saison, OG 1.050 · FG 1.010, 5.3% ABV · 80% attenuation, 4 of 5 stars'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Compare').click();
  await expect(page).toHaveURL(/compare\?ids=\w+(,|%2C)\w+$/);
  await expect(shown(page, 'Saison #2').first()).toBeVisible();

  await page.goto('/');
  await expect(card(page, 'Cherry')).toHaveAccessibleName(/Fermenting/);
});

test('labels are free, and print as chosen', async ({ page }) => {
  const packaging = { count: 70, packagedAt: '2026-03-16' };
  await openWithPro(page, [fermented('Porter', [1.05, 1.01], { packaging })]);
  await page.addInitScript(() => localStorage.removeItem('entitlement'));
  await page.reload();
  await card(page, 'Porter').click();
  await button(page, 'Print labels').click();
  await expect(shown(page, '9 sheets, at 8 to a sheet.')).toBeVisible();
  for (const choice of ['Crest', 'Cap', 'US Letter']) await radio(page, choice).click();
  await textbox(page, 'Brewer’s name').fill('The Shed');
  await expectAccessible(page);
  await button(page, 'Print').click();
  const html = await page.getByTitle('Page to print').getAttribute('srcdoc');

  await page.reload();
  await expect(radio(page, 'Cap')).toBeChecked();
  await expect(textbox(page, 'Brewer’s name')).toHaveValue('The Shed');

  const pages = await printAndRead(page, html);
  const caps = ({ text }) => text.split('5.3% Porter 16 Mar 2026 The Shed').length - 1;
  expect(pages.map(caps)).toEqual([63, 7]);
  expect(pages[0]).toMatchObject({ width: 612, height: 792 });
});

test('the longest words stay on their own label, clear of each other', async ({ page }) => {
  const name = 'West Coast Double IPA with Mosaic, Simcoe and far too much Centennial, take two!';
  const packaging = { packagedAt: '2026-09-30', readyOn: '2026-09-30' };
  const batch = fermented(name, [1.12, 1.01], { style: 'Wide '.repeat(2000), packaging });
  const label = labelOf(batch, aDisplay(), 'W'.repeat(80));

  for (const design of ['pour', 'crest', 'ledger']) {
    for (const shape of ['bottle', 'cap']) {
      await page.setContent(labelSheets(label, 1, { design, shape, paper: 'A4' }));
      const { text, strays } = await page.evaluate(async () => {
        await document.fonts.ready;
        const cut = document.querySelector('.cut');
        const lines = [...document.querySelectorAll('text')].map((node) => {
          const { x, width } = node.getBBox();
          const [y, size] = ['y', 'font-size'].map((key) => Number(node.getAttribute(key)));
          return { words: node.textContent, xs: [x, x + width], ys: [y - size * 0.75, y] };
        });
        const meet = (a, b) => a[0] < b[1] && b[0] < a[1];
        const isStray = (line) =>
          line.xs.some((x) => line.ys.some((y) => !cut.isPointInFill(new DOMPoint(x, y)))) ||
          lines.some((it) => it !== line && meet(it.xs, line.xs) && meet(it.ys, line.ys));
        return { text: lines.map(({ words }) => words).join(' '), strays: lines.filter(isStray) };
      });
      expect({ design, shape, strays }).toEqual({ design, shape, strays: [] });
      expect(text).toContain(name);
    }
  }
});

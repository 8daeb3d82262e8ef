import { doubleTextSize, expectAccessible } from '../support/accessibility';
import { aBatch } from '../support/batches';
import {
  addReading,
  button,
  card,
  checkbox,
  chooseFromMenu,
  createBatch,
  expect,
  heading,
  shown,
  tab,
  test,
} from '../support/browser';
import { aLongBatch, fermentation } from '../support/fermentations';
import { openWithPro } from '../support/pro';

const bottled = (name, packagedAt, readings) =>
  aLongBatch({ name, readings, packaging: { packagedAt } });

const cellar = () => [
  bottled('Porter 10', '2026-03-16', fermentation(8)),
  bottled('Porter 2', '2026-04-01', fermentation(15_000, { og: 1.09, fg: 1.03, days: 28 })),
  bottled('Saison', '2026-03-11', fermentation(6, { og: 1.055, fg: 1.002, days: 8 })),
  bottled('Mixed up', '2026-02-01', fermentation(2, { og: 1.01, fg: 1.04 })),
  aLongBatch({ name: 'Lone', stage: 'archived', readings: fermentation(1, { og: 1.04 }) }),
  aBatch({ name: 'Ärger' }),
];

const rows = (page) => page.getByRole('button', { name: /, OG .*, Days in tank / });

const namesOnScreen = (page) =>
  rows(page).evaluateAll((nodes) => nodes.map((node) => node.firstChild.firstChild.textContent));

const sortBy = (page, column) => page.getByRole('button', { name: `Sort by ${column}` }).click();

async function compare(page, names) {
  await chooseFromMenu(page, 'Compare');
  for (const name of names) await checkbox(page, name).click();
  await button(page, `Compare ${names.length} batches`).click();
}

const strokes = (page) => page.getByTestId('plot').filter({ visible: true }).locator('g');

test('the figures board has every batch, sorts by each column and opens a row', async ({
  page,
}) => {
  await openWithPro(page, cellar());
  await chooseFromMenu(page, 'Figures board');
  await expect(
    button(
      page,
      'Porter 10, 2 Mar 2026, OG 1.050, FG 1.010, ABV 5.3%, Attenuation 80%, Days in tank 14,',
    ),
  ).toBeVisible();
  await expect(rows(page).filter({ hasText: 'Mixed up' })).toContainText(
    /FG is above OG.*ends before it starts/,
  );
  await expect
    .poll(() => namesOnScreen(page))
    .toEqual(['Ärger', 'Lone', 'Mixed up', 'Porter 2', 'Porter 10', 'Saison']);
  await expectAccessible(page);

  const highestFirst = {
    OG: ['Porter 2', 'Saison', 'Porter 10', 'Lone', 'Mixed up'],
    FG: ['Mixed up', 'Porter 2', 'Porter 10', 'Saison'],
    ABV: ['Porter 2', 'Saison', 'Porter 10'],
    Attenuation: ['Saison', 'Porter 10', 'Porter 2'],
    'Days in tank': ['Porter 2', 'Porter 10', 'Saison', 'Lone'],
  };
  for (const [column, known] of Object.entries(highestFirst)) {
    for (const order of [known, [...known].reverse()]) {
      await sortBy(page, column);
      await expect
        .poll(async () => (await namesOnScreen(page)).slice(0, known.length))
        .toEqual(order);
    }
  }

  await button(page, 'Year').click();
  await button(page, '2026').click();
  await expect(rows(page)).toHaveCount(5);
  await expect(page.getByLabel('Mean ABV 6.7%')).toBeVisible();

  await rows(page).filter({ hasText: 'Saison' }).click();
  await expect(heading(page, 'Saison')).toBeVisible();
});

test('the figures board pages to its end with few rows mounted, and a sort returns to the top', async ({
  page,
}) => {
  await openWithPro(
    page,
    Array.from({ length: 130 }, (_, index) => aBatch({ name: `Ale ${index + 1}` })),
  );
  await chooseFromMenu(page, 'Figures board');
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect((await namesOnScreen(page)).at(-1)).toBe('Ale 130');
  }).toPass({ intervals: [100] });
  expect(await rows(page).count()).toBeLessThan(50);
  await sortBy(page, 'Name');
  await expect(rows(page).filter({ hasText: 'Ale 91' })).toHaveCount(0);
  await expect(rows(page).filter({ hasText: 'Ale 130' })).toBeInViewport();
});

test('Compare takes two to four batches, whatever their readings', async ({ page }) => {
  await openWithPro(page, cellar());
  await chooseFromMenu(page, 'Compare');
  await checkbox(page, 'Porter 10').click();
  await expect(button(page, 'Compare')).toBeDisabled();
  for (const name of ['Porter 2', 'Lone', 'Ärger']) await checkbox(page, name).click();
  await expect(checkbox(page, 'Saison')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Compare 4 batches').click();

  await expect(
    page.getByLabel('ABV: Porter 10 5.3%, Porter 2 7.9%, Lone —, Ärger —'),
  ).toBeVisible();
  await expect(shown(page, 'Ärger has no dated readings, so no curve.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Gravity over days' })).toHaveAccessibleName(
    /Porter 10: 1\.050 on day 0, .* 1\.010 on day 14\. Porter 2: 1\.090 on day 0, .* 1\.030 on day 28\. Lone: 1\.040 on day 0\.$/,
  );
  await expect(strokes(page)).toHaveCount(3);
  const plot = await page.getByTestId('plot').boundingBox();
  await page.mouse.click(plot.x + 9, plot.y + 50);
  await checkbox(page, 'Porter 2 1.090 on day 0').click();
  await expect
    .poll(() => strokes(page).evaluateAll((all) => all.map((one) => one.getAttribute('opacity'))))
    .toEqual(['0.18', '1', '0.18']);
  await page.getByLabel(/^Method:/).scrollIntoViewIfNeeded();
  await expect(shown(page, 'Ärger')).toBeInViewport();
  await expectAccessible(page);

  await button(page, 'Change batches').click();
  await expect(checkbox(page, 'Lone')).toBeChecked();
  await button(page, 'Compare 4 batches').click();
  await button(page, 'Back').click();
  await expect(checkbox(page, 'Lone')).toBeChecked();
});

test('Compare tells namesakes apart, and says when there is nothing to draw', async ({ page }) => {
  await openWithPro(
    page,
    ['2025-11-05', '2026-02-01'].map((brewedOn) => aBatch({ brewedOn })),
  );
  await chooseFromMenu(page, 'Compare');
  for (const index of [0, 1]) await checkbox(page, 'Kitchen Pale').nth(index).click();
  await button(page, 'Compare 2 batches').click();
  await expect(page.getByText('there are no curves to overlay')).toBeVisible();
  for (const day of ['5 Nov 2025', '1 Feb 2026'])
    await expect(shown(page, `Kitchen Pale (${day})`)).toBeVisible();
});

test("a batch's own curve is free, and needs no network", async ({ page }) => {
  await page.goto('/');
  await createBatch(page, 'Kölsch');
  await page.context().setOffline(true);
  await addReading(page, '1.048', { time: '2026-03-02T12:00', temperature: '16' });
  await addReading(page, '1.020', { time: '2026-03-06T12:00', temperature: '19.5' });
  await expect(
    page.getByRole('img', {
      name: 'Gravity curve: 1.048 on day 0, 1.020 on day 4. Temperature 16 to 19.5 °C.',
    }),
  ).toBeVisible();
  await expect(strokes(page)).toHaveCount(2);
});

test('Print opens the print dialog on the brew sheet', async ({ page }) => {
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.body.textContent);
  });
  await openWithPro(page, cellar());
  await card(page, 'Porter 2').click();
  await chooseFromMenu(page, 'Print brew sheet');
  await expect(page.frameLocator('iframe').getByText(/\d+ of 15000 readings/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Print').click();
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toMatch(/Porter 2.*7\.9%.*\d+ of 15000/s);
});

test('the Pro screens and the curve work at 200% text on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  const [porter, , saison, mixedUp] = cellar();
  await openWithPro(page, [porter, saison, mixedUp]);
  await compare(page, ['Porter 10', 'Saison', 'Mixed up']);
  await expect(page.getByTestId('plot')).toBeAttached();
  await expectAccessible(page);
  await page.goto('/figures');
  await expect(rows(page).first()).toBeVisible();
  await expectAccessible(page);
  await page.goto(`/brew-sheet/${porter.id}`);
  await expect(button(page, 'Print')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`/batch/${porter.id}`);
  await tab(page, 'Gravity').click();
  await page.mouse.move(160, 250);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    expect(await page.getByTestId('plot').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expectAccessible(page);
});

import {
  addReading,
  button,
  chooseFromMenu,
  createBatch,
  expect,
  figure,
  heading,
  ledgerRows,
  radio,
  saveSheet,
  sheet,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';

const step = (page, name) => page.getByRole('button', { name: `Edit ${name}` });

async function setStep(page, name, time) {
  await step(page, name).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await saveSheet(page);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createBatch(page, 'Porter');
});

test('a stamp can be undone, moved, noted and cleared', async ({ page }) => {
  await button(page, 'Stamp Boil').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Planned')).toBeVisible();

  await setStep(page, 'Boil', '2026-03-02T11:00');
  await setStep(page, 'Chill', '2026-03-02T10:00');
  await expect(step(page, 'Chill')).toContainText('Out of order');

  await shown(page, '10:00').click({ delay: 700 });
  await page.getByLabel('Time', { exact: true }).fill('2099-01-01T10:00');
  await expect(sheet(page).getByRole('alert')).toContainText('5 minutes in the future');
  await button(page, 'Clear stamp').click();
  await textbox(page, 'Note').fill('No-chill cube');
  await saveSheet(page);
  await expect(button(page, 'Stamp Chill')).toBeVisible();
  await expect(step(page, 'Chill')).toHaveText('ChillNo-chill cube');
  await expect(shown(page, 'Brewing')).toBeVisible();
});

test('a double tap saves one reading, and a deleted one can be undone', async ({ page }) => {
  await tab(page, 'Gravity').click();
  await button(page, 'Add reading').click();
  await textbox(page, 'SG').fill('1050');
  await button(page, 'Save').dblclick();
  await expect(sheet(page)).toHaveCount(0);
  await page.reload();
  await expect(ledgerRows(page)).toHaveCount(1);

  await ledgerRows(page).click();
  await button(page, 'Delete reading').click();
  await expect(heading(page, 'No readings yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(ledgerRows(page)).toHaveText([/1\.050/]);
});

test('the second tap of a double tap never reaches what the first one opened', async ({ page }) => {
  // A real timer from an earlier tap could not be cleared by the fake clock, and would end the shield.
  await page.clock.install();
  await page.reload();
  await page.setViewportSize({ width: 320, height: 568 });
  await tab(page, 'Gravity').click();
  const { x, y, width, height } = await button(page, 'Add reading').boundingBox();
  const spot = [x + width - 40, y + height / 2];
  // With the clock stopped, the second tap is in time however slow this computer is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(...spot);
  await page.clock.runFor(400);
  const isInSheet = ([left, top]) =>
    !!document.elementFromPoint(left, top).closest('[role=dialog]');
  expect(await page.evaluate(isInSheet, spot)).toBe(false);
  await page.mouse.click(...spot);
  await expect(textbox(page, 'SG')).toBeFocused();

  await page.clock.resume();
  await expect.poll(() => page.evaluate(isInSheet, spot)).toBe(true);
});

test('the next Stamp button stays in sight on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  for (const name of ['Boil', 'Chill', 'Pitch', 'Clean']) {
    await expect(button(page, `Stamp ${name}`)).toBeInViewport({ ratio: 0.95 });
    await button(page, `Stamp ${name}`).click();
  }
});

test('Brew again opens the new batch, and keeps a half-filled docket behind it', async ({
  page,
}) => {
  await tab(page, 'Packaging').click();
  await textbox(page, 'Count').fill('40');
  await chooseFromMenu(page, 'Brew again');
  await textbox(page, 'Name').fill('Porter 2');
  await saveSheet(page);
  await expect(heading(page, 'Porter 2')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(sheet(page), 'Keep editing').click();
  await expect(textbox(page, 'Count')).toHaveValue('40');
});

test('a first reading from before the boil is questioned until the OG is marked', async ({
  page,
}) => {
  await setStep(page, 'Boil', '2026-03-02T11:00');
  await addReading(page, '1.041', { time: '2026-03-02T10:50' });
  await addReading(page, '1.050', { time: '2026-03-02T12:30' });
  await expect(figure(page, 'OG 1.041, first reading')).toBeVisible();
  await button(page, 'Mark the OG').click();
  await button(sheet(page), '1.050').click();
  await expect(figure(page, 'OG 1.050')).toBeVisible();
  await expect(button(page, 'Mark the OG')).toHaveCount(0);
});

test('unsaved input is kept until the brewer agrees to lose it', async ({ page }) => {
  await chooseFromMenu(page, 'Edit');
  await textbox(page, 'Style').fill('Baltic');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Style')).toHaveValue('Baltic');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await tab(page, 'Packaging').click();
  await textbox(page, 'Count').fill('40');
  await tab(page, 'Gravity').click();
  await button(page, 'Back').click();
  await button(sheet(page), 'Close').click();
  await tab(page, 'Packaging').click();
  await expect(textbox(page, 'Count')).toHaveValue('40');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Batch Log')).toBeVisible();
});

test('packaging can be edited and removed, and archiving keeps the FG', async ({ page }) => {
  for (const sg of ['1.062', '1.014']) await addReading(page, sg);
  await tab(page, 'Packaging').click();
  await button(page, 'Save').click();
  await button(page, 'Edit packaging').click();
  await radio(page, 'Keg').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit packaging')).toBeVisible();
  await expect(shown(page, 'Keg').first()).toBeVisible();

  await chooseFromMenu(page, 'Archive');
  await expect(shown(page, 'Archived')).toBeVisible();
  await expect(figure(page, 'ABV 6.3%')).toBeVisible();
  await chooseFromMenu(page, 'Unarchive');
  await button(page, 'Remove packaging').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Fermenting')).toBeVisible();
  await expect(figure(page, 'ABV unknown')).toBeVisible();
});

test('the focused field and Save stay in sight when a keyboard takes half the screen', async ({
  page,
}) => {
  await chooseFromMenu(page, 'Edit');
  await textbox(page, 'Notes').click();
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(textbox(page, 'Notes')).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 0.99 });
});

test('a link to a batch that does not exist says so', async ({ page }) => {
  await page.goto('/batch/nothing');
  await expect(heading(page, 'Batch not found')).toBeVisible();
  await button(page, 'Go to the board').click();
  await expect(page.getByRole('link')).toHaveText([/^Porter/]);
});

test('the browser’s Back closes a sheet, and asks before it loses a docket', async ({ page }) => {
  const devtools = await page.context().newCDPSession(page);
  // Not `goBack`, which waits for a navigation that the app declines.
  const pressBack = async () => {
    const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
    await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  };
  await button(page, 'Menu').click();
  await pressBack();
  await expect(sheet(page)).toHaveCount(0);

  await tab(page, 'Packaging').click();
  await textbox(page, 'Count').fill('40');
  await pressBack();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Batch Log')).toBeVisible();
});

test('a docket left open follows today’s date, and does not hold up a delete', async ({ page }) => {
  await tab(page, 'Packaging').click();
  await textbox(page, 'Count').fill('40');
  await page.clock.setFixedTime('2031-05-04T12:00:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(textbox(page, 'Packaged')).toHaveValue('2031-05-04');
  await expect(textbox(page, 'Count')).toHaveValue('40');

  await chooseFromMenu(page, 'Delete');
  await textbox(page, 'Batch name').fill('porter');
  await button(page, 'Delete').click();
  await expect(heading(page, 'No batches yet')).toBeVisible();
});

test('a keyboard works a sheet, and its focus comes back afterwards', async ({ page }) => {
  await button(page, 'Menu').press('Enter');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Menu')).toBeFocused();
  await tab(page, 'Packaging').press('Space');
  await radio(page, 'Keg').press('Space');
  await expect(radio(page, 'Keg')).toBeChecked();
});

test('a time in the hour that comes twice stays in its own hour when it is edited', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-10-25T01:10:00Z');
  await addReading(page, '1.013');
  await page.clock.setFixedTime('2026-10-25T01:30:00Z');
  await addReading(page, '1.012');
  await ledgerRows(page).first().click();
  await textbox(page, 'Time').fill('2026-10-25T01:31');
  await saveSheet(page);
  await expect(figure(page, 'Current 1.012')).toBeVisible();
});

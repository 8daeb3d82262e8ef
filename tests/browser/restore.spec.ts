import { expectAccessible } from '../support/accessibility';
import {
  addReading,
  button,
  card,
  chooseFromMenu,
  createBatch,
  downloadOf,
  chooseBackup,
  expect,
  heading,
  sheet,
  shown,
  tab,
  test,
} from '../support/browser';
import { givePro, openWithPro } from '../support/pro';
import { FROZEN_BACKUP, snapshotRows, startWithLog } from '../support/safety/browser-files';

// Days in the tank count up to each phone's own today.
const SAME_DATE_IN_BOTH = '2026-03-21T08:00:00Z';

const cards = (page) => page.getByRole('link').filter({ visible: true });

async function openRestore(page) {
  await chooseFromMenu(page, 'Restore');
  await page.getByRole('button', { name: /^Buy/ }).click();
}

async function confirm(page, way) {
  await button(page, way).click();
  await button(sheet(page), 'Confirm').click();
  await expect(heading(page, 'Backup restored')).toBeVisible();
}

async function exportJson(page) {
  await page.goto('/export');
  return (await downloadOf(page, () => button(page, 'JSON').click())).bytes;
}

/** All that a batch's screen says, on each of its tabs. */
async function screensOf(page, name) {
  await page.goto('/');
  await card(page, name).click();
  const texts = [];
  for (const [part, last] of [
    ['Brew day', 'Clean'],
    ['Gravity', 'Add reading'],
  ]) {
    await tab(page, part).click();
    await expect(shown(page, last)).toBeVisible();
    texts.push(await page.getByRole('main').filter({ visible: true }).innerText());
  }
  return texts;
}

test('acceptance 9: a backup shows the same on a new phone in another time zone', async ({
  otherPhone,
}) => {
  const old = await otherPhone({ timezoneId: 'Pacific/Auckland' });
  await old.clock.setFixedTime(SAME_DATE_IN_BOTH);
  await startWithLog(old);
  await createBatch(old, 'Night Stout');
  await addReading(old, '1.050', { time: '2026-03-02T00:30', marker: 'Is OG' });
  await addReading(old, '1.010', { time: '2026-03-12T23:30', marker: 'Is FG' });
  const backup = await exportJson(old);

  const fresh = await otherPhone({ timezoneId: 'America/Los_Angeles', locale: 'en-GB' });
  await fresh.clock.setFixedTime(SAME_DATE_IN_BOTH);
  await fresh.goto('/');
  await openRestore(fresh);
  await chooseBackup(fresh, backup);
  await expect(heading(fresh, '4 batches, 9 readings')).toBeVisible();
  await confirm(fresh, 'Merge');
  await button(fresh, 'Go to the board').click();
  await expect(cards(fresh)).toHaveCount(4);

  const screens = await screensOf(fresh, 'Night Stout');
  expect(screens).toEqual(await screensOf(old, 'Night Stout'));
  expect(screens[1]).toMatch(/5\.3%[^]*00:30/);
  const { batches, settings } = JSON.parse(backup);
  expect(JSON.parse(await exportJson(fresh))).toEqual(
    expect.objectContaining({ batches, settings }),
  );
});

test('acceptance 10: a cut-off or bad file is named as such and changes nothing', async ({
  page,
}) => {
  await page.goto('/');
  await createBatch(page, 'Only here');
  await button(page, 'Back').click();
  await openRestore(page);
  await expectAccessible(page);

  await chooseBackup(page, FROZEN_BACKUP.slice(0, 3000));
  await expect(page.getByRole('alert')).toContainText('is incomplete');
  await chooseBackup(page, FROZEN_BACKUP.replace('1.018', '1.25'));
  await expect(page.getByRole('alert')).toHaveText(
    'batches[1].readings[2].sg in "Porter 3": must be 0.990 to 1.200, is 1.25',
  );
  await page.goto('/');
  await expect(cards(page)).toHaveText([/Only here/]);
});

test('Replace all says what it removes, and can be undone at once or later from Snapshots', async ({
  page,
}) => {
  await page.goto('/');
  await createBatch(page, 'Only here');
  await button(page, 'Back').click();
  await openRestore(page);
  await chooseBackup(page, FROZEN_BACKUP);
  await expect(page.getByLabel('1 batch removed')).toBeVisible();
  await expectAccessible(page);
  await confirm(page, 'Replace all');
  await button(page, 'Undo').click();
  await expect(heading(page, 'Restore a backup')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText([/Only here/]);

  await chooseFromMenu(page, 'Restore');
  await chooseBackup(page, FROZEN_BACKUP);
  await confirm(page, 'Replace all');
  await button(page, 'Go to the board').click();
  await expect(cards(page)).toHaveCount(3);

  await chooseFromMenu(page, 'Settings');
  await button(page, 'Snapshots').click();
  await expect(shown(page, '1 batch · Before a restore')).toHaveCount(1);
  await expectAccessible(page);
  await snapshotRows(page).first().click();
  await expect(sheet(page)).toContainText('Porter 3Removed, with 3 readings');
  await expectAccessible(page);
  await button(page, 'Bring back Only here').click();
  await expect(shown(page, 'Brought back Only here')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/Before going back.*Before a restore/);
  await snapshotRows(page).last().click();
  await button(sheet(page), 'Go back').click();
  await expect(shown(page, 'Went back to 1 batch')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '1 batch · Before going back')).toBeVisible();

  await button(page, 'Clear snapshots').click();
  await button(sheet(page), 'Clear').click();
  await expect(heading(page, 'No snapshots yet')).toBeVisible();
  await page.goto('/');
  await expect(cards(page)).toHaveCount(4);
});

test('Merge shows both values of what differs, and waits for a choice', async ({ page }) => {
  const { batches } = JSON.parse(FROZEN_BACKUP);
  await openWithPro(
    page,
    batches.map((batch) => ({ ...batch, style: 'Mine' })),
  );
  await chooseFromMenu(page, 'Restore');
  await chooseBackup(page, FROZEN_BACKUP);
  await button(page, 'Merge').click();
  await expect(heading(page, '1 difference')).toBeVisible();
  await expect(page.getByText('Kölsch 🍺StyleOn the phoneMineIn the backupKölsch')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Take the backup’s').click();
  await expect(sheet(page)).toContainText('Kölsch 🍺Style replaced');
  await button(sheet(page), 'Confirm').click();
  await expect(heading(page, 'Backup restored')).toBeVisible();
  const styles = JSON.parse(await exportJson(page)).batches.map(({ style }) => style);
  expect(styles).toEqual(['Kölsch', 'Mine', 'Mine']);
});

test('Back during a restore waits for its result and its Undo', async ({ page }) => {
  await givePro(page);
  await page.goto('/');
  await chooseFromMenu(page, 'Restore');
  await chooseBackup(page, FROZEN_BACKUP);
  await button(page, 'Merge').click();
  // The database's worker gets no more work until the test lets it.
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    const isLet = new Promise((resolve) => (window.letThrough = resolve));
    Worker.prototype.postMessage = function (...args) {
      isLet.then(() => post.apply(this, args));
    };
  });
  await button(sheet(page), 'Confirm').click();
  await button(page, 'Back').click();
  await page.evaluate(() => window.letThrough());
  await expect(heading(page, 'Backup restored')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
});

import { expectAccessible } from '../support/accessibility';
import {
  button,
  card,
  chooseFromMenu,
  createBatch,
  downloadOf,
  chooseBackup,
  expect,
  heading,
  saveSheet,
  sheet,
  shown,
  test,
  textbox,
} from '../support/browser';
import {
  currentLog,
  frozenLog,
  overwriteLog,
  snapshotRows,
  startWithLog,
} from '../support/safety/browser-files';

function setAsideFiles(page) {
  return page.evaluate(async () => {
    const texts = [];
    for await (const handle of (await navigator.storage.getDirectory()).values()) {
      if (handle.name.endsWith('.db')) texts.push(await (await handle.getFile()).text());
    }
    return texts;
  });
}

test('a damaged file is set aside, and the idle snapshot brings the log back without Pro', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/');
  await createBatch(page, 'Porter 3');
  await page.clock.fastForward('00:30');
  await button(page, 'Back').click();
  await chooseFromMenu(page, 'Settings');
  await button(page, 'Snapshots').click();
  await expect(shown(page, '1 batch · Daily')).toBeVisible();

  const junk = 'not a database '.repeat(400);
  await overwriteLog(page, Buffer.from(junk));
  await page.goto('/');
  await expect(heading(page, 'Your log is damaged')).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, 'Export').click();
  await expect(page.getByRole('alert')).toContainText('No batch can be read');
  await expectAccessible(page);

  await snapshotRows(page).click();
  await button(sheet(page), 'Go back').click();
  await expect(card(page, 'Porter 3')).toBeVisible();
  expect(await setAsideFiles(page)).toEqual([junk]);
});

test('the recovery screen exports a log that fails in use, and reads that export back', async ({
  page,
}) => {
  await startWithLog(page, currentLog('DROP TABLE summaries'));
  await expect(heading(page, 'Your log is damaged')).toBeVisible();
  const { bytes } = await downloadOf(page, () => button(page, 'Export').click());
  expect(JSON.parse(bytes).batches).toHaveLength(4);

  await chooseBackup(page, bytes);
  await button(sheet(page), 'Confirm').click();
  await expect(card(page, 'Porter 3')).toBeVisible();
});

test('an emptied file or a newer log is never shown as an empty board', async ({ page }) => {
  await startWithLog(page, frozenLog('PRAGMA user_version = 99'));
  await expect(heading(page, 'Update Batch Log')).toBeVisible();
  await expect(button(page, 'Choose file')).toHaveCount(0);

  await overwriteLog(page, []);
  await page.goto('/');
  await expect(heading(page, 'Your log is missing')).toBeVisible();
  await button(page, 'Start an empty log').click();
  await button(sheet(page), 'Start empty').click();
  await expect(heading(page, 'No batches yet')).toBeVisible();
});

test('the first tab asks for lasting storage, and a second is told to wait for it', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto('/');
  await createBatch(page, 'Porter 3');
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Your log is open elsewhere')).toBeVisible();
  await expect(second.getByRole('button')).toHaveText(['Try again']);
  await page.close();
  await button(second, 'Try again').click();
  await expect(card(second, 'Porter 3')).toBeVisible();
});

test('with the storage full a save says so, keeps the input, and works once there is room', async ({
  page,
  baseURL,
}) => {
  await page.goto('/');
  await createBatch(page, 'Porter 3');
  await button(page, 'Back').click();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });

  const notes = '冷'.repeat(10_000);
  await button(page, 'New batch').click();
  await textbox(page, 'Name').fill('Too much');
  await textbox(page, 'Notes').fill(notes);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('free some space');
  await expect(textbox(page, 'Notes')).toHaveValue(notes);

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await saveSheet(page);
  await page.goto('/');
  await expect(page.getByRole('link')).toHaveCount(2);
});

test('a screen that crashes leaves a way on, and the log can still be exported', async ({
  page,
}) => {
  await startWithLog(page, currentLog("UPDATE summaries SET json = '{}'"));
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await expect(button(page, 'Back to the board')).toBeVisible();
  await button(page, 'Export').click();
  const { bytes } = await downloadOf(page, () => button(page, 'JSON').click());
  expect(JSON.parse(bytes).batches).toHaveLength(4);
});

test('the board reminds after 30 days until dismissed, and Settings shows the last export', async ({
  page,
}) => {
  const reminder = shown(page, 'No backup in 30 days');
  await page.clock.setFixedTime('2026-04-20T12:00:00Z');
  await startWithLog(page);
  await expect(reminder).toBeVisible();
  await button(page, 'Dismiss the backup reminder').click();
  await expect(reminder).toHaveCount(0);

  await chooseFromMenu(page, 'Settings');
  await expect(shown(page, 'Never exported')).toBeVisible();
  await button(page, 'Export a backup').click();
  await downloadOf(page, () => button(page, 'JSON').click());
  await button(page, 'It is saved').click();
  await button(page, 'Back').click();
  await expect(page.getByText('Last exported 20 Apr 2026')).toBeVisible();
});

test('a first launch that was cut short while it made its files is finished by the next', async ({
  page,
}) => {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    for (const name of ['first', 'second']) await pool.getFileHandle(name, { create: true });
  });
  await page.goto('/');
  await createBatch(page, 'Porter 3');
  await page.goto('/');
  await expect(card(page, 'Porter 3')).toBeVisible();
});

test('a page that opens while the last one still has the files waits for them', async ({
  page,
}) => {
  await startWithLog(page);
  await expect(card(page, 'Porter 3')).toBeVisible();
  await page.addInitScript(() => {
    // It stands for the worker of a page that was reloaded in the middle of a long write.
    const source = `
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const { value: file } = await pool.values().next();
      while (!(await file.createSyncAccessHandle().catch(() => false)));
      postMessage('held');
      setTimeout(close, 2000);`;
    const url = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
    const held = new Promise(
      (resolve) => (new Worker(url, { type: 'module' }).onmessage = resolve),
    );
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (name, _options, hold) => held.then(() => request(name, hold));
  });
  await page.reload();
  await expect(card(page, 'Porter 3')).toBeVisible();
});

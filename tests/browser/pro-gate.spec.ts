import { doubleTextSize, expectAccessible } from '../support/accessibility';
import {
  button,
  chooseFromMenu,
  createBatch,
  downloadOf,
  expect,
  heading,
  shown,
  test,
} from '../support/browser';
import { setStore } from '../support/pro';

const paywall = (page) => heading(page, 'Batch Log Pro');
const UNREACHABLE = 'Store not reachable, try later';

test('check 8: the figures board meets the paywall, and export stays free', async ({ page }) => {
  await page.goto('/');
  await createBatch(page, 'Porter 3');
  await button(page, 'Back').click();
  await chooseFromMenu(page, 'Figures board');
  await expect(paywall(page)).toBeVisible();
  await expect(shown(page, 'Nothing is charged in a browser.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await chooseFromMenu(page, 'Export');
  for (const format of ['CSV', 'JSON']) {
    const { bytes } = await downloadOf(page, () => button(page, format).click());
    expect(bytes.toString()).toContain('Porter 3');
  }
});

test('every Pro screen meets the paywall, by menu and by link, and opens once Pro is bought', async ({
  page,
}) => {
  await page.goto('/');
  await createBatch(page, 'Porter 3');
  await chooseFromMenu(page, 'Print brew sheet');
  await expect(paywall(page)).toBeVisible();
  const links = {
    'Brew sheet': page.url(),
    'Figures board': '/figures',
    Compare: '/compare',
    Restore: '/restore',
  };

  await page.goto('/');
  for (const item of ['Compare', 'Restore']) {
    await chooseFromMenu(page, item);
    await expect(paywall(page)).toBeVisible();
    await button(page, 'Back').click();
  }
  for (const [title, link] of Object.entries(links)) {
    await page.goto(link);
    await expect(paywall(page)).toBeVisible();
    await expect(heading(page, title)).toHaveCount(0);
  }

  await button(page, 'Buy').click();
  await expect(button(page, 'Choose file')).toBeVisible();
  for (const [title, link] of Object.entries(links)) {
    await page.goto(link);
    await expect(heading(page, title)).toBeVisible();
  }
});

test('a failed, cancelled or pending purchase leaves the tier', async ({ page }) => {
  await page.goto('/figures');
  const notice = page.getByText(/did not go through|is pending/);
  for (const [result, text] of [
    ['failed', [/did not go through/]],
    ['cancelled', []],
    ['pending', [/is pending/]],
  ]) {
    await setStore(page, { result });
    await button(page, 'Buy').click();
    await expect(button(page, 'Buy')).toBeEnabled();
    await expect(notice).toHaveText(text);
  }
  await page.reload();
  await expect(paywall(page)).toBeVisible();
});

test('a slow store spins, times out, and its late purchase still lands', async ({ page }) => {
  await page.clock.install();
  await page.goto('/figures');
  await expect(button(page, 'Buy')).toBeEnabled();
  await setStore(page, { delayMs: 600_000 });
  await button(page, 'Buy').click();
  await expect(button(page, 'Buy')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(31_000);
  await expect(shown(page, UNREACHABLE)).toBeVisible();
  await page.clock.fastForward(600_000);
  await expect(heading(page, 'Figures board')).toBeVisible();
  await expect(heading(page, 'No figures yet')).toBeVisible();
});

test('with no price there is nothing to buy, until the store is tried again', async ({ page }) => {
  await page.clock.install();
  await page.goto('/settings');
  await setStore(page, { delayMs: 600_000 });
  await button(page, 'Buy').click();
  await expect(page.getByLabel('Asking the store')).toBeVisible();
  await expect(button(page, 'Buy')).toBeDisabled();
  await page.clock.fastForward(31_000);
  await expect(shown(page, UNREACHABLE)).toBeVisible();

  await setStore(page, {});
  await button(page, 'Try again').click();
  await button(page, 'Buy').click();
  await button(page, 'Done').click();
  await expect(shown(page, 'Pro is unlocked')).toBeVisible();
});

test('Settings restores a purchase', async ({ page }) => {
  await page.goto('/settings');
  await expect(shown(page, 'Free tier')).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(shown(page, 'This store account has no purchase of Pro.')).toBeVisible();
  await setStore(page, { owned: true });
  await button(page, 'Restore purchase').click();
  await expect(shown(page, 'Pro is unlocked')).toBeVisible();
});

test('the paywall works at 200% text on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await page.goto('/paywall');
  await expect(button(page, 'Buy')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Buy').click();
  await expect(heading(page, 'Pro is unlocked')).toBeVisible();
});

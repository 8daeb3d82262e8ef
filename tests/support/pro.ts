import { button, chooseBackup, expect, heading } from './browser';

/** Starts every page of this profile with Pro already bought. Call it before the page loads. */
export function givePro(page) {
  return page.addInitScript(() =>
    localStorage.setItem('entitlement', '{"pro":true,"source":"purchase"}'),
  );
}

/** Sets what the browser's stand-in store does next: `result`, `delayMs` and `owned`. */
export function setStore(page, options) {
  return page.evaluate(
    (json) => localStorage.setItem('stand-in-store', json),
    JSON.stringify({ delayMs: 0, ...options }),
  );
}

/** Opens the board with Pro and these batches, put there through Restore. */
export async function openWithPro(page, batches) {
  await givePro(page);
  await page.goto('/restore');
  const backup = { schemaVersion: 2, exportedAt: '2026-04-01T12:00:00Z', batches };
  await chooseBackup(page, JSON.stringify(backup));
  await button(page, 'Merge').click();
  await button(page, 'Confirm').click();
  await button(page, 'Go to the board').click();
  await expect(heading(page, 'Batch Log')).toBeVisible();
}

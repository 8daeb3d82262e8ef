import axe from 'axe-core';

import { expect } from './browser';

const CONTROLS =
  'button, a, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox]';

function layoutFaults(selector) {
  const faults = [];
  const nameOf = (node) => node.getAttribute('aria-label') ?? node.textContent;
  const isShown = (node) => node.checkVisibility() && !node.closest('[inert], [aria-hidden=true]');
  const scrollsSideways = (node) =>
    !!node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

  for (const node of [...document.querySelectorAll(selector)].filter(isShown)) {
    const { width, height } = node.getBoundingClientRect();
    if (width < 47.5 || height < 47.5) faults.push(`${nameOf(node)} is ${width} × ${height}`);
  }
  for (const node of [...document.querySelectorAll(`${selector}, [dir=auto]`)].filter(isShown)) {
    const { left, right } = node.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(node)) {
      faults.push(`${nameOf(node)} runs off the screen`);
    }
  }
  return faults;
}

async function axeFaults(options) {
  const isCutOff = (node, around = node.parentElement) => {
    if (!around) return false;
    const [own, room] = [node.getBoundingClientRect(), around.getBoundingClientRect()];
    const scrolls = getComputedStyle(around).overflowY === 'auto';
    if (scrolls && (own.top < room.top || own.bottom > room.bottom)) return true;
    return isCutOff(node, around.parentElement);
  };
  // Of a row that is half scrolled away, axe sees only some words, and misses them in its name.
  const counts = (id, { element }) => id !== 'label-content-name-mismatch' || !isCutOff(element);
  const run = { ...options, resultTypes: ['violations'], elementRef: true };
  const { violations } = await window.axe.run(run);
  return violations.flatMap(({ id, nodes }) =>
    nodes.filter((node) => counts(id, node)).map(({ html }) => `${id}: ${html}`),
  );
}

/** In both themes: no axe violation, every target 48 points, and nothing off the side. */
export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  // A theme changes only colours.
  const rules = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };
  for (const [colorScheme, chosen] of Object.entries(rules)) {
    await page.emulateMedia({ colorScheme });
    // Polled, since a sheet or a toast may still be fading in.
    await expect
      .poll(async () => {
        const broken = await page.evaluate(axeFaults, chosen);
        return [...broken, ...(await page.evaluate(layoutFaults, CONTROLS))];
      })
      .toEqual([]);
  }
}

/** Sets the browser's own font size to 200%. Call it before the page loads. */
export async function doubleTextSize(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32, fixed: 26 } });
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { aBatch } from '../support/batches';
import { fake } from '../support/fake-billing';
import { fermentation } from '../support/fermentations';
import { find, findText, launch, tap, wait } from '../support/native/app';
import { phone } from '../support/native/phone';

const pale = aBatch({
  name: 'Kölsch / 2',
  readings: fermentation(3),
  packaging: { packagedAt: '2026-03-16' },
});
const stout = aBatch({ name: 'Stout', readings: fermentation(2, { og: 1.07, days: 7 }) });

/** Buys Pro at the Restore screen's paywall, restores the two batches, and goes to the path. */
async function openWithPro(path) {
  const backup = { schemaVersion: 1, exportedAt: '2026-04-01T12:00:00Z', batches: [pale, stout] };
  phone.fileToPick = { name: 'backup.json', content: JSON.stringify(backup) };
  await launch('/restore');
  await findText('7,99 €');
  expect(screen.queryByText(/Nothing is charged/)).toBeNull();
  await tap('Buy');
  await act(async () => fake.billing.pay());
  for (const step of ['Choose file', 'Merge', 'Confirm']) await tap(step);
  await find('Go to the board');
  await act(async () => router.push(path));
}

test.each(['/figures', '/compare', '/restore', '/brew-sheet/any'])(
  'a link to %s meets the paywall',
  async (path) => {
    await launch(path);
    await find('Buy');
    expect(screen.getByRole('heading', { name: 'Batch Log Pro' })).toBeVisible();
  },
);

test('Pro and the figures board are there after a restart with no network', async () => {
  await openWithPro('/');
  fake.billing.network = 'offline';
  await launch('/figures');
  await find('ABV 5.3%,');
  await tap('Stout,');
  await find('Gravity');
});

test('Compare draws each batch from corner to corner of its own range', async () => {
  await openWithPro('/compare');
  for (const step of ['Kölsch / 2', 'Stout', 'Compare 2 batches']) await tap(step);
  const chart = await find(/^Gravity over days.*Stout: 1\.070 on day 0, 1\.010 on day 7\.$/);

  const layout = { x: 0, y: 0, width: 316, height: 116 };
  fireEvent(chart.findAll(({ props }) => props.onLayout)[0], 'layout', { nativeEvent: { layout } });
  await wait(100);

  // Inside an inset of 8, the axes run from day 0 to 15 and from 1.080 down to 1.000.
  const lines = chart.findAll(({ props }) => props.strokeLinecap === 'round' && props.d);
  const ends = lines.map(({ props: { d } }) => {
    const numbers = d.match(/[\d.]+/g).map(Number);
    return [...numbers.slice(0, 2), ...numbers.slice(-2)];
  });
  expect(ends).toEqual([
    [8, 20.5, 148, 95.5],
    [8, 45.5, 288, 95.5],
  ]);
});

test('the brew sheet is printed and shared as an A4 PDF', async () => {
  await openWithPro(`/brew-sheet/${pale.id}`);
  const preview = await find('The brew sheet of Kölsch / 2');
  const layout = { x: 0, y: 0, width: 358, height: 506 };
  fireEvent(preview.findAll(({ props }) => props.onLayout)[0], 'layout', {
    nativeEvent: { layout },
  });
  expect(screen.getByTestId('web-view', { includeHiddenElements: true }).props).toMatchObject({
    javaScriptEnabled: false,
    source: { html: expect.stringMatching(/<head><meta name="viewport".*Kölsch \/ 2/s) },
  });

  await tap('Print');
  const [{ name, ...page }] = phone.printed;
  expect(name).toMatch(/^brew-sheet-kolsch-2-\d{4}-\d\d-\d\d\.pdf$/);
  expect(page).toMatchObject({ width: 595, height: 842, textZoom: 100 });
  expect(page.html).toMatch(/Kölsch \/ 2.*5\.3%/s);

  await tap('Share PDF');
  expect(phone.shared).toMatchObject([{ name, mimeType: 'application/pdf' }]);
  expect(new TextDecoder().decode(phone.shared[0].bytes)).toBe(`%PDF ${JSON.stringify(page)}`);

  phone.printing = 'cancelled';
  await tap('Print');
  expect(screen.queryByText(/could not be made/)).toBeNull();
  phone.printing = 'broken';
  await tap('Print');
  await findText(/could not be made. No print service/);
});

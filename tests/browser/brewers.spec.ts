import {
  addReading,
  button,
  card,
  checkbox,
  chooseFromMenu,
  expect,
  figure,
  ledgerRows,
  radio,
  saveSheet,
  sheet,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';

async function takeReading(page, instrument, value) {
  await button(page, 'Add reading').click();
  await button(page, 'More').click();
  await radio(page, instrument).click();
  await textbox(page, instrument === 'Hydrometer' ? 'Plato' : 'Brix').fill(value);
}

test.describe('a US kit brewer', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Denver' });

  test('logs a batch in gallons, °F and ounces, with two taps to a reading', async ({ page }) => {
    await page.clock.setFixedTime('2026-03-01T15:00:00-07:00');
    await page.goto('/');
    await button(page, 'New batch').click();
    await textbox(page, 'Name').fill('Amber Kit');
    await textbox(page, 'Volume').fill('5');
    await saveSheet(page);
    await expect(shown(page, 'Extract · 5 gal')).toBeVisible();
    await expect(shown(page, 'Optional')).toHaveCount(2);

    for (const step of ['Boil', 'Chill', 'Pitch']) await button(page, `Stamp ${step}`).click();
    await expect(shown(page, '3:00 PM')).toHaveCount(3);
    await expect(shown(page, 'Out of order')).toHaveCount(0);
    await addReading(page, '1048', { temperature: '67' });
    await expect(ledgerRows(page)).toHaveText([/Mar 1.*3:00 PM · 67 °F.*1\.048/]);

    for (const day of ['07', '10']) {
      await page.clock.setFixedTime(`2026-03-${day}T19:00:00-07:00`);
      await page.goto('/');
      await button(page, 'Add reading to Amber Kit').click();
      await expect(textbox(page, 'SG')).toBeFocused();
      await page.keyboard.type('1011');
      await expect(page.getByText(/^Reads as 1\.011 · (−0\.037|0\.000) from/)).toBeVisible();
      await saveSheet(page);
    }
    await expect(card(page, 'Amber Kit')).toContainText('Day 9 · Steady at 1.011 for 3 days');

    await card(page, 'Amber Kit').click();
    await tab(page, 'Packaging').click();
    await radio(page, 'Sugar').click();
    await button(page, 'Work out the sugar').click();
    await textbox(page, 'Volume packaged').fill('5.02');
    await textbox(page, 'Warmest temperature').fill('68');
    await radio(sheet(page), 'Corn sugar').click();
    await button(page, 'Use 4.56 oz').click();
    await button(page, 'Ready in 2 weeks').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Corn sugar, 4.56 oz')).toBeVisible();
    await expect(figure(page, 'ABV 4.9%')).toBeVisible();

    await button(page, 'Add tasting note').click();
    await radio(page, '4 stars').click();
    await textbox(page, 'Note').fill('Toffee');
    await saveSheet(page);
    await page.reload();
    await expect(button(page, 'Edit tasting of Mar 10, 2026, Toffee, 4 of 5 stars')).toBeVisible();
    await expect(shown(page, 'Ready in 14 days')).toBeVisible();

    await chooseFromMenu(page, 'Brew again');
    await textbox(page, 'Name').fill('Amber Kit 2');
    await saveSheet(page);
    await expect(shown(page, 'Extract · 5 gal')).toBeVisible();
    await expect(figure(page, 'OG unknown')).toBeVisible();
  });
});

test.describe('a German all-grain brewer', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('logs a batch in °P, with a refractometer and a decimal comma', async ({ page }) => {
    const setClock = (time) => page.clock.setFixedTime(`2026-03-${time}:00+01:00`);
    await setClock('02T09:00');
    await page.goto('/settings');
    await radio(page, '°P').click();
    await expect(radio(page, '°P')).toBeChecked();
    await button(page, 'Back').click();
    await button(page, 'New batch').click();
    await textbox(page, 'Name').fill('Märzen');
    await radio(page, 'All-grain').click();
    await textbox(page, 'Volume').fill('22,5');
    await textbox(page, 'Target OG').fill('12,0');
    await saveSheet(page);
    await expect(shown(page, 'All-grain · 22,5 L · Target 12,0 °P')).toBeVisible();

    const stamps = {
      Mash: '09:00',
      Sparge: '10:15',
      Boil: '11:00',
      Chill: '12:30',
      Pitch: '13:10',
    };
    for (const [step, time] of Object.entries(stamps)) {
      await setClock(`02T${time}`);
      await button(page, `Stamp ${step}`).click();
      await expect(shown(page, time)).toBeVisible();
    }
    await expect(shown(page, '1 h 15 min')).toBeVisible();
    await setClock('02T13:15');
    await expect(page.getByRole('timer')).toHaveText('Since Pitch00:05:00');

    await tab(page, 'Gravity').click();
    await takeReading(page, 'Refractometer', '12,0');
    await saveSheet(page);
    await setClock('08T18:00');
    await takeReading(page, 'Refractometer', '6,5');
    await expect(page.getByText('Reads as 3,1 °P, corrected from 6,5 °Bx')).toBeVisible();
    await saveSheet(page);
    await setClock('14T18:00');
    await takeReading(page, 'Hydrometer', '2,0');
    await textbox(page, 'Temperature').fill('30');
    await checkbox(page, 'Correct to 2,6 °P').click();
    await saveSheet(page);
    await expect(ledgerRows(page)).toHaveText([
      /14\. März.*2,6−0,5corrected from 2,0 °P/,
      /8\. März.*3,1−8,4corrected from 6,5 °Bx/,
      /2\. März.*11,5—corrected from 12,0 °Bx/,
    ]);

    await tab(page, 'Packaging').click();
    await radio(page, 'Keg').click();
    await radio(page, 'Forced CO₂').click();
    await button(page, 'Save').click();
    await expect(figure(page, 'ABV 4,7%')).toBeVisible();
    await page.goto('/');
    await expect(card(page, 'Märzen')).toContainText('2,6 °P4,7% ABV');
  });
});

import { api } from '@hantar/core';
import { fullPackFolder } from '@hantar/geo/testing';
import type { Page } from '@playwright/test';
import { getQuote, pasteList, searchFor, startSampleTrip } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { expectTracking, payByTestCard } from './support/payment.ts';

const fullPack = await fullPackFolder();

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const listOf = (rows: number) =>
  Array.from({ length: rows }, (_, n) => `Aisha, 8123 4501, Singapore ${560101 + n}`);

test('Acceptance 3: the 25th drop-off is refused, and pasted rows wait', async ({
  customer: { page },
}) => {
  await startSampleTrip(page);
  await pasteList(page, listOf(201));
  await expect(page.getByText('That list has over 200 rows.')).toBeVisible();
  await page.getByLabel('Your list').fill('Ring twice. '.repeat(9000));
  await button(page, 'Review the list').click();
  await expect(page.getByText('That list is over 100 KB.')).toBeVisible();
  await button(page, 'Back').click();

  await pasteList(page, listOf(25));
  await expect(page.getByTestId('waiting-row')).toHaveCount(2);
  await button(page, 'Add 23 drop-offs').click();

  await expect(button(page, 'Add (24 of 24)')).toBeDisabled();
  await expect(page.getByText('A booking takes at most 24 drop-offs.')).toBeVisible();
  await expect(page.getByText('2 pasted rows are not in this booking.')).toBeVisible();
  await expectAccessible(page);

  // Held at the foot of the screen, a stop scrolls the page and can be put last.
  await expect(page.getByRole('switch', { name: /Would save/ })).toBeVisible();
  await expect(page.getByText('Distances are approximate')).toBeVisible();
  await button(page, 'Move or remove drop-off 1').first().hover();
  await page.mouse.down();
  await page.mouse.move(350, 800, { steps: 5 });
  await expect(button(page, 'Clear all stops')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await expect(button(page, /^Drop-off 24, Sengkang MRT/)).toBeInViewport();
});

test('doubtful rows of a chat come first, and are fixed in place', async ({
  customer: { page },
}) => {
  await startSampleTrip(page);
  await pasteList(page, [
    '05/01/2027, 21:01 - Aisha: Aisha, 8123 4501, 2 Orchard Turn #B2-15 238801',
    '05/01/2027, 21:02 - Ben: Ben, 8123 4502, 2 Orchard Turn #04-01 238801',
    '05/01/2027, 21:03 - Shop: ok thanks',
    '05/01/2027, 21:04 - +65 8123 4503: Chen, 53 Ang Mo Kio Avenue 3 569933',
    '05/01/2027, 21:05 - Devi: Devi, 8123 4504, the usual place',
    `05/01/2027, 21:06 - Eng: Eng, 8123 4505, 819666, ${'Ring twice. '.repeat(50)}`,
  ]);
  await expect(button(page, 'Add 5 drop-offs')).toBeDisabled();
  await expect(page.getByTestId(/^row-/)).toContainText(['Chen', 'Devi', 'Eng', 'Aisha', 'Ben']);
  await expect(page.getByText('ok thanks')).toBeVisible();
  await expect(page.getByTestId('row-5')).toContainText('500 characters');
  await expectAccessible(page);

  await button(page, 'Merge').click();
  await button(page, 'Use 8123 4503').click();
  await button(page, 'Search for the address').click();
  await searchFor(page, 'Nex');
  await page.getByTestId('row-5').getByLabel('Note for the driver').fill('Ring twice.');
  await button(page, 'Add 4 drop-offs').click();
  await expect(button(page, /^Drop-off 2, .*Aisha.*\+1 more/)).toBeVisible();
  await getQuote(page);
});

test('"Book again" refills the stops, and the picker offers them', async ({ customer }) => {
  const { page } = customer;
  const { id } = await customer.bookPaid({ vehicle: 'van' });
  await customer.call(api.orders.cancel, { params: { id } });
  await page.goto(`/orders/${id}`);
  await page.getByRole('button', { name: 'Book again' }).click();
  await page.getByRole('button', { name: /^Add \(1 of/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^ION Orchard/ })
    .click();
  await expect(page.getByLabel('Contact name')).toHaveValue('Contact 0');
  await page.getByRole('button', { name: 'Done' }).click();
  await getQuote(page);
  await expect(page.getByTestId('quote')).toContainText('Van · Now');

  await page.getByRole('button', { name: /^Continue · / }).click();
  await payByTestCard(page);
  expect((await customer.order(await expectTracking(page))).stops).toHaveLength(3);
});

test.describe('on the full pack (skipped unless GEO_DATA names its folder)', () => {
  test.skip(!fullPack);
  test.use({
    demoOptions: { environment: { GEO_PACK: fullPack ?? undefined } },
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('18 clean stops get from "Paste a list" to a quote in five taps', async ({ customer }) => {
    const { page } = customer;
    const codes = ['238801', '048583', '529510'];
    const list = Array.from({ length: 18 }, (_, n) => `Aisha, 8123 4501, ${codes[n % 3]}`);
    const tap = (name: string) => page.getByRole('button', { name }).click();
    await startSampleTrip(page);
    await tap('Move or remove drop-off 1');
    await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
    await page.evaluate((text) => navigator.clipboard.writeText(text), list.join('\n'));

    await tap('Paste a list');
    await tap('Paste from clipboard');
    await tap('Add 18 drop-offs');
    await tap('Choose a vehicle');
    await tap('Get the quote');
    await expect(page.getByTestId('price-stops')).toContainText('17 × S$3.00');
  });
});

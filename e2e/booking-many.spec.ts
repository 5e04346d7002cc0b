import { api } from '@hantar/core';
import { fullPackFolder } from '@hantar/geo/testing';
import { getQuote } from './support/booking.ts';
import { expect, test } from './support/index.ts';
import { expectTracking, payByTestCard } from './support/payment.ts';

const fullPack = await fullPackFolder();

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

test.describe('on the full pack', () => {
  test.skip(!fullPack, 'The full pack needs GEO_DATA.');
  test.use({
    demoOptions: { environment: { GEO_PACK: fullPack ?? undefined } },
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('18 clean stops get from "Paste a list" to a quote in five taps', async ({ customer }) => {
    const { page } = customer;
    const codes = ['238801', '048583', '529510'];
    const list = Array.from({ length: 18 }, (_, n) => `Aisha, 8123 4501, ${codes[n % 3]}`);
    const tap = (name: string) => page.getByRole('button', { name }).click();
    await tap('Book now');
    await tap('Try a sample trip');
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

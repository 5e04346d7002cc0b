import { api, inSingapore, MINUTE } from '@hantar/core';
import { giveVoucher } from '@hantar/server/testing';
import type { Page } from '@playwright/test';
import { fillStops, getQuote, giveContact, searchFor } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { expectTracking, payByTestCard } from './support/payment.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const total = (page: Page) => page.getByTestId('price-total');

async function startSampleTrip(page: Page) {
  await button(page, 'Book now').click();
  await button(page, 'Try a sample trip').click();
}

async function pasteList(page: Page, lines: string[]) {
  await button(page, 'Paste a list').click();
  await page.getByLabel('Your list').fill(lines.join('\n'));
  await button(page, 'Review the list').click();
}

test('Acceptance 3: the 25th drop-off is refused, and pasted rows wait', async ({
  customer: { page },
}) => {
  await startSampleTrip(page);
  await pasteList(
    page,
    Array.from({ length: 25 }, (_, n) => `Aisha, 8123 4501, Singapore ${560101 + n}`),
  );
  await expect(page.getByTestId('waiting-row')).toHaveCount(2);
  await button(page, 'Check pins').click();
  await button(page, /^Confirm \d+ pins/).click();
  await button(page, 'Add 23 drop-offs').click();

  await expect(button(page, 'Add (24 of 24)')).toBeDisabled();
  await expect(page.getByText('A booking takes at most 24 drop-offs.')).toBeVisible();
  await expect(page.getByText('2 pasted rows are not in this booking.')).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance 4: a time 10 minutes ahead is refused', async ({ customer: { page }, demo }) => {
  await startSampleTrip(page);
  await button(page, 'Choose a vehicle').click();
  await page.getByRole('radio', { name: 'Scheduled' }).click();
  const soon = inSingapore(demo.clock.now().getTime() + 10 * MINUTE);
  await page.getByLabel('Pickup time').fill(soon.format('YYYY-MM-DDTHH:mm'));

  await expect(page.getByText('Choose a time at least 30 minutes ahead.')).toBeVisible();
  await expect(button(page, 'Get the quote')).toBeDisabled();
  await expectAccessible(page);
});

test('Acceptance 5: an emergency motorcycle over 10 km is SGD 16.50', async ({ customer }) => {
  const { page } = customer;
  await button(page, /^Emergency/).click();
  await fillStops(page);
  await page.reload();
  await getQuote(page);
  await expect(total(page)).toContainText('SGD 16.50');
  await expectAccessible(page);

  await button(page, 'Continue · S$16.50').click();
  await payByTestCard(page);
  expect(await customer.order(await expectTracking(page))).toMatchObject({ totalCents: 1650 });
  await page.goto('/book');
  await expect(button(page, 'Try a sample trip')).toBeVisible();
});

test('stops are dragged, moved, optimised, removed and brought back', async ({
  customer: { page },
}) => {
  const expectDrops = (...names: string[]) =>
    expect(page.getByTestId('stop-row')).toContainText(['AMK Hub', ...names]);
  await button(page, 'Book now').click();
  await fillStops(page, ['AMK Hub', 'Jewel', 'Nex', 'Tampines Mall']);

  await page.getByRole('switch', { name: 'Optimise route' }).click();
  await expect(page.getByText(/km shorter than your order/)).toBeVisible();
  await expectDrops('Nex', 'Tampines Mall', 'Jewel');
  await page.getByRole('switch', { name: 'Optimise route' }).click();
  await expectDrops('Jewel', 'Nex', 'Tampines Mall');

  const target = await button(page, 'Move or remove drop-off 3').boundingBox();
  await button(page, 'Move or remove drop-off 1').hover();
  await page.mouse.down();
  await page.mouse.move(target!.x + 20, target!.y + 30, { steps: 20 });
  await page.mouse.up();
  await expectDrops('Nex', 'Tampines Mall', 'Jewel');

  await button(page, 'Move or remove drop-off 2').click();
  await button(page, 'Move up').click();
  await button(page, 'Move or remove drop-off 2').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByTestId('stop-row')).toHaveCount(3);
  await button(page, 'Undo').click();
  await expectDrops('Tampines Mall', 'Nex', 'Jewel');
});

test('doubtful pasted rows are fixed in place', async ({ customer: { page } }) => {
  await startSampleTrip(page);
  await pasteList(page, [
    'Aisha, 8123 4501, 2 Orchard Turn #B2-15 238801',
    'Ben, 8123 4502, 2 Orchard Turn #04-01 238801',
    'Chen, 53 Ang Mo Kio Avenue 3 569933',
    'Devi, 8123 4504, the usual place',
  ]);
  await expect(button(page, 'Add 4 drop-offs')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Merge').click();
  await page.getByTestId('row-3').getByLabel('Contact phone').fill('8123 4503');
  await button(page, 'Search for the address').click();
  await searchFor(page, 'Nex');
  await button(page, 'Add 3 drop-offs').click();
  await expect(button(page, /^Drop-off 2, .*Aisha.*\+1 more/)).toBeVisible();
  await getQuote(page);
});

test('a late quote for an old address is never shown', async ({ customer }) => {
  const { page } = customer;
  await startSampleTrip(page);
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/quotes', (route) => released.then(() => route.continue()), { times: 1 });
  await button(page, 'Choose a vehicle').click();
  const asked = page.waitForRequest('**/quotes');
  await button(page, 'Get the quote').click();
  const first = await asked;

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, /^Drop-off 1,/).click();
  await button(page, /Change$/).click();
  await searchFor(page, 'Jewel');
  await giveContact(page, 'Ben');
  await getQuote(page);
  release();
  await (await first.response())?.finished();

  await button(page, /^Continue · /).click();
  await payByTestCard(page);
  const order = await customer.order(await expectTracking(page));
  expect(order.stops[1]?.line).toContain('Jewel');
  expect(order.totalCents).toBe(500 + Math.round(order.distanceKm * 60));
});

test('a voucher is suggested, and warns of lost value', async ({ customer, demo }) => {
  const { page } = customer;
  await giveVoucher(demo.server.services, customer.user.id, 1000);
  await button(page, 'Book now').click();
  await fillStops(page, ['AMK Hub', 'Nex']);
  await getQuote(page);
  await button(page, 'Apply').click();
  await expect(total(page)).toContainText('SGD 0.00');
  await expect(page.getByText(/of this voucher will be lost/)).toBeVisible();
  expect((await customer.call(api.vouchers.list, { query: {} })).items[0]?.status).toBe('active');
});

test('with location denied, search still works, by keyboard', async ({ customer: { page } }) => {
  await page.context().grantPermissions([]);
  await button(page, 'Book now').press('Enter');
  await button(page, /^Pickup/).press('Enter');
  await button(page, 'Use my current location').press('Enter');
  await expect(page.getByText(/Location is blocked/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').pressSequentially('569933');
  await page.getByTestId('place-result').first().press('Enter');
  await expect(page.getByLabel('Contact name')).toHaveValue('Test Customer');
});

test('a quote waits while offline, and is renewed once expired', async ({ customer, demo }) => {
  const { page } = customer;
  await startSampleTrip(page);
  await getQuote(page);
  await page.context().setOffline(true);
  await expect(button(page, /^Continue · /)).toBeDisabled();
  await expect(page.getByText('Go online to continue.').last()).toBeVisible();

  await demo.advance(11 * MINUTE);
  const renewed = page.waitForResponse('**/quotes');
  await page.context().setOffline(false);
  await renewed;
  await button(page, 'Continue · S$11.00').click();
  await expect(page.getByTestId('pay')).toBeEnabled();
});

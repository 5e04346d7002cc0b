import { api, DAY, formatMoney, HOUR, PAYMENT_WINDOW, sandboxApi } from '@hantar/core';
import { STOPS } from '@hantar/testing';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/index.ts';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const card = (page: Page, title: string) => page.getByRole('button', { name: title });

test('Home greets by Singapore time, and follows orders as they change', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
  await expect(page.getByText('Nothing on the way')).toBeVisible();
  await expect(page.getByText('Demo: no real money')).toBeVisible();

  const unpaid = await customer.book({ vehicle: 'van' });
  await expect(card(page, 'Van')).toContainText(/Awaiting payment.*Pay within \d+:\d\d/);
  await card(page, 'Van').click();
  await expect(page).toHaveURL(`/pay?orderId=${unpaid.id}`);
  await page.goBack();

  const order = await customer.bookPaid({ vehicle: 'car' });
  await expect(card(page, 'Car')).toContainText('Finding a driver');
  await demo.drive(order.id, 'picked_up');
  await expect(card(page, 'Car')).toContainText(/Drop-off 1 in \d+ min/);
  await expectAccessible(page);

  await demo.drive(order.id, 'completed');
  await demo.advance(PAYMENT_WINDOW + 2 * HOUR);
  await expect(page.getByRole('heading', { name: 'Your last order' })).toBeVisible();
  await expect(card(page, 'Van')).toBeHidden();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Good afternoon' })).toBeVisible();
});

test('Orders sorts into tabs live, pages through the past and shows offline', async ({
  customer,
  demo,
  context,
}) => {
  const { page } = customer;
  for (let count = 0; count < 25; count++) {
    const { id } = await customer.book({ vehicle: count === 0 ? 'lorry' : 'mpv' });
    await customer.call(api.orders.cancel, { params: { id } });
  }
  const scheduledAt = new Date(demo.clock.now().getTime() + DAY).toISOString();
  const order = await customer.bookPaid({ type: 'scheduled', vehicle: 'van', scheduledAt });

  await page.goto('/orders');
  await expect(page.getByText('No active orders')).toBeVisible();
  await tab(page, 'Scheduled (1)').click();
  await expect(card(page, 'Van')).toContainText(/Scheduled.*Pickup Thu 7 Jan, 10:\d\d am/);
  await expectAccessible(page);

  await demo.jumpTo(order.matchingStartsAt);
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await tab(page, 'Past').click();
  await card(page, 'MPV').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card(page, 'Lorry')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await tab(page, 'Active (1)').click();
  await card(page, 'Van').click();
  await expect(page.getByTestId('price-total')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book again' })).toBeDisabled();
  await page.goBack();
  await tab(page, 'Home').click();
  for (const name of ['Book now', 'Schedule Up to', 'Emergency']) {
    await expect(page.getByRole('button', { name })).toBeDisabled();
  }
  await expect(page.getByTestId('offline-banner')).toContainText('Booking needs a connection.');
});

test('an order shows its stops, proof, price, payment, points and refund', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  const stops = [STOPS.orchard, STOPS.toaPayoh, STOPS.serangoon];
  const { id, totalCents } = await customer.book({ vehicle: 'car', stops });
  await page.goto(`/orders/${id}`);
  await expect(page.getByRole('button', { name: `Pay ${formatMoney(totalCents)}` })).toBeVisible();

  await customer.pay({ id }, 'paynow');
  await expect(page.getByRole('button', { name: 'Track' })).toBeVisible();
  await demo.drive(id, 'completed');
  await expect(page.getByText(`${Math.floor(totalCents / 100)} points earned`)).toBeVisible();
  await expect(page.getByRole('list', { name: 'Stops' }).locator('img')).toHaveCount(2);
  await expect(page.getByTestId('price-total')).toContainText((totalCents / 100).toFixed(2));
  await expect(page.getByRole('button', { name: /^Receipt ?Paid/ })).toContainText('PayNow');

  await demo.call(sandboxApi.refundOrder, { params: { id }, body: { amountCents: 525 } });
  await expect(page.getByRole('status').getByText('S$5.25')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Book again' }).click();
  await expect(page).toHaveURL('/book');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue your booking' })).toContainText(
    'From ION Orchard · 2 drop-offs',
  );
});

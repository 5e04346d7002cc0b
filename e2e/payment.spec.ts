import { readFile } from 'node:fs/promises';
import { api, formatMoney, formatTotal, MINUTE, sandboxApi } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { STOPS, trip } from '@hantar/testing';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import {
  chooseTestCard,
  expect,
  expectAccessible,
  expectTracking,
  payByTestCard,
  test,
} from './support/index.ts';

async function openPayment(customer, changes?) {
  const quote = await customer.call(api.quotes.create, { body: trip(changes) });
  await customer.page.goto(`/pay?quoteId=${quote.id}`);
  return quote;
}

function decodeQr(picture) {
  const { data, width, height } = PNG.sync.read(picture);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

const button = (scope, name) => scope.getByRole('button', { name });

test('Acceptance 6: paying with a test card starts the search and opens Tracking', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  const { totalCents } = await openPayment(customer);
  await expect(page.getByRole('heading', { name: `Pay ${formatMoney(totalCents)}` })).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('pay').dblclick();
  const sheet = page.getByRole('dialog');
  const number = sheet.getByLabel('Card number');
  await number.pressSequentially('4242424242424241');
  await expect(sheet.getByText('Check the card number.')).toBeVisible();
  await number.fill(TEST_CARDS.succeeds);
  await expect(number).toHaveValue('4242 4242 4242 4242');
  await sheet.getByLabel('Expiry').pressSequentially('331');
  await expect(sheet.getByLabel('Expiry')).toHaveValue('03/31');
  await sheet.getByLabel('Security code').fill('123');
  await expectAccessible(page);
  await button(sheet, /^Pay /).click();

  const order = await customer.order(await expectTracking(page));
  expect(order).toMatchObject({ status: 'searching', payment: { method: 'card' } });
  expect(await demo.call(sandboxApi.books)).toEqual({ chargedCents: totalCents, refundedCents: 0 });
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('Acceptance 11: cancelling an assigned order previews and records a refund', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  const { id, totalCents } = await customer.bookPaid();
  await demo.drive(id, 'assigned');
  await page.goto(`/track/${id}`);
  await button(page, 'Cancel order').click();
  await expect(page.getByRole('dialog')).toContainText(formatMoney(totalCents));
  await expect(page.getByRole('dialog')).toContainText('Visa ending 4242');
  await expectAccessible(page);
  await button(page, 'Yes, cancel order').click();

  await expect(
    page.getByTestId('tracking-screen').getByText(`Refunded: ${formatMoney(totalCents)}`),
  ).toBeVisible();
  expect(await customer.order(id)).toMatchObject({
    status: 'cancelled',
    payment: { status: 'refunded' },
    refunds: [{ status: 'done', amountCents: totalCents }],
  });
  expect((await demo.call(sandboxApi.books)).refundedCents).toBe(totalCents);
});

test('a closed sheet, a decline and a failed check each leave the same order payable', async ({
  customer,
}) => {
  const { page } = customer;
  await openPayment(customer);
  await page.getByTestId('pay').click();
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByTestId('pay')).toHaveText(/^Pay /);
  await expect(page.getByRole('alert')).toBeHidden();

  await payByTestCard(page, 'No funds');
  await expect(page.getByRole('alert')).toContainText('does not have enough funds');
  await page.reload();
  await expect(page.getByTestId('pay')).toHaveText(/^Try again/);
  await payByTestCard(page, '3-D Secure');
  await button(page, 'Reject').click();
  await expect(page.getByRole('alert')).toContainText('could not confirm that it was you');
  await payByTestCard(page, '3-D Secure');
  await button(page, 'Approve').click();

  const id = await expectTracking(page);
  const { items } = await customer.call(api.orders.list, { query: {} });
  expect(items.map((order) => order.id)).toEqual([id]);
});

test('Apple Pay and Google Pay are recorded as such', async ({ customer }) => {
  const { page } = customer;
  for (const [name, method] of [
    ['Apple Pay', 'apple_pay'],
    ['Google Pay', 'google_pay'],
  ]) {
    await openPayment(customer);
    await page.getByRole('radio', { name }).click();
    await page.getByTestId('pay').click();
    await button(page.getByRole('dialog', { name: `${name} (test)` }), /^Confirm/).click();
    expect((await customer.order(await expectTracking(page))).payment.method).toBe(method);
  }
});

test('a PayNow code scans, saves, survives a restart and leads to a receipt', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await page.emulateMedia({ colorScheme: 'dark' });
  const { totalCents } = await openPayment(customer);
  await page.getByRole('radio', { name: 'PayNow' }).click();
  await button(page, 'Show PayNow QR').click();
  await expect(page.getByText(/Waiting for payment · 1[45]:\d\d/)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('img', { name: 'PayNow QR code' })).toBeVisible();
  await expectAccessible(page);

  const payload = decodeQr(await page.screenshot());
  const orderId = new URL(page.url()).searchParams.get('orderId');
  const { attempt } = await customer.call(api.payments.check, { params: { id: orderId } });
  expect(payload).toBe(attempt.qr.payload);
  expect(payload).toContain(`${(totalCents / 100).toFixed(2)}5802SG`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save QR').click(),
  ]);
  expect(decodeQr(await readFile(await download.path()))).toBe(payload);

  await button(page, 'Demo: pay from a test bank app').click();
  expect((await customer.order(await expectTracking(page))).payment.method).toBe('paynow');

  await demo.drive(orderId, 'completed');
  await button(page, 'Get the receipt').click();
  await expect(page.getByText(customer.user.name)).toBeVisible();

  await openPayment(customer);
  await expect(page.getByRole('radio', { name: 'PayNow' })).toBeChecked();
});

test('a card is saved in Profile and at Payment, paid with in one tap, and removed', async ({
  customer,
}) => {
  const { page } = customer;
  await page.goto('/profile/cards');
  await button(page, 'Add a card').click();
  await chooseTestCard(page, 'Declined');
  await button(page, 'Save card').click();
  await expect(page.getByRole('alert')).toContainText('declined');
  await chooseTestCard(page);
  await button(page, 'Save card').click();
  await expect(page.getByText('Visa ending 4242')).toBeVisible();
  await expectAccessible(page);

  await openPayment(customer);
  await page.getByRole('radio', { name: 'Add a card' }).click();
  await page.getByTestId('pay').click();
  await chooseTestCard(page, 'Slow refund');
  await page.getByRole('checkbox', { name: 'Save this card for next time' }).click();
  await button(page.getByRole('dialog'), /^Pay /).click();
  await expectTracking(page);

  await openPayment(customer);
  await page.getByRole('radio', { name: 'Visa ending 4242' }).click();
  await page.getByTestId('pay').click();
  expect((await customer.order(await expectTracking(page))).payment.card.last4).toBe('4242');

  await page.goto('/profile/cards');
  await button(page, 'Remove Visa ending 4242').click();
  await button(page, 'Remove card').click();
  await expect(page.getByText('Visa ending 4242')).toHaveCount(0);
  await expect(page.getByText('Visa ending 7726')).toBeVisible();
});

test('a device that reaches only the demo’s own port can pay', async ({ customer, demo }) => {
  const { page } = customer;
  await page.route(
    (url) => url.origin !== demo.url,
    (route) => route.abort('internetdisconnected'),
  );
  await openPayment(customer);
  await payByTestCard(page);
  await expectTracking(page);
});

test('a charge whose reply is lost is checked, and made once', async ({ customer, demo }) => {
  const { page } = customer;
  const { id, totalCents } = await openPayment(customer);
  await demo.call(sandboxApi.faults, { body: { lostNotice: 1 } });
  await page.route('**/payer/confirm', async (route) => {
    await page.route('**/payment-check', (check) => check.abort('internetdisconnected'));
    await route.fetch();
    await route.abort('internetdisconnected');
  });
  await payByTestCard(page);
  await expect(page.getByRole('heading', { name: 'Checking payment' })).toBeVisible();

  await page.unrouteAll();
  await page.goto(`/pay?quoteId=${id}`);
  await expectTracking(page);
  expect((await demo.call(sandboxApi.books)).chargedCents).toBe(totalCents);
});

test('paying stops offline, and when the order or the quote runs out', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  const order = await customer.book();
  const quote = await customer.call(api.quotes.create, { body: trip() });
  await page.goto(`/pay?orderId=${order.id}`);
  await expect(page.getByTestId('pay')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByTestId('pay')).toBeDisabled();
  await page.context().setOffline(false);

  await demo.advance(15 * MINUTE);
  await expect(page.getByText('The time to pay ran out')).toBeVisible();
  await page.goto(`/pay?quoteId=${quote.id}`);
  await button(page, 'Get a new quote').click();
  await expect(page).toHaveURL(/\/book\/quote$/);
});

test('an earlier unpaid order gives up its voucher, which can cover a whole trip', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  const { id: voucherId } = await demo.giveVoucher(customer, 1000);
  await customer.book({ vehicle: 'van', voucherId });
  await openPayment(customer);
  await button(page, 'Cancel it').click();
  await expect(page.getByText('Your voucher comes back to you.')).toBeVisible();
  await button(page, 'Yes, cancel order').click();
  await expect(page.getByText('An earlier order is unpaid')).toBeHidden();

  await openPayment(customer, { voucherId });
  await button(page, 'Confirm booking').click();
  await expectTracking(page);
  expect((await demo.call(sandboxApi.books)).chargedCents).toBe(0);
});

test.describe('with an operator registered for GST', () => {
  test.use({ demoOptions: { environment: { GST_NUMBER: 'M0-0000000-0' } } });

  test('receipts show and print the route, price, method and refunds', async ({
    customer,
    demo,
  }) => {
    const { page } = customer;
    const line = 'Toa Payoh <b>Central</b>';
    const order = await customer.bookPaid({ stops: [STOPS.orchard, { ...STOPS.toaPayoh, line }] });
    await demo.drive(order.id, 'completed');
    await demo.call(sandboxApi.refundOrder, { params: order, body: { amountCents: 150 } });
    await page.goto(`/orders/${order.id}/receipt`);
    await button(page, 'Print or save as PDF').click();

    const total = formatTotal(order.totalCents);
    for (const text of ['R-000001', line, total, '9% GST', 'Visa ending 4242', '−SGD 1.50']) {
      await expect(page.getByText(text).filter({ visible: true })).not.toHaveCount(0);
      await expect(page.frameLocator('iframe').locator('body')).toContainText(text);
    }
    await page.locator('iframe').evaluate((frame) => frame.remove());
    await expectAccessible(page);
  });
});

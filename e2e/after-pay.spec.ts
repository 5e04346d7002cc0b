import { readFile } from 'node:fs/promises';
import { api, formatMoney, formatTotal, MINUTE, sandboxApi, SECOND } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { STOPS, submitCard, TestDriver } from '@hantar/testing';
import { expect, expectTracking, payByTestCard, test } from './support/index.ts';

const button = (scope, name) => scope.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function startSampleTrip(page) {
  await button(page, 'Book now').click();
  await button(page, /sample trip/i).click();
}

async function goOnToPayment(page) {
  await button(page, 'Choose a vehicle').click();
  await button(page, 'Get the quote').click();
  await button(page, /^Continue · /).click();
}

test('PayNow works without the processor, ends the draft from Home, and a second payment comes back', async ({
  customer,
  demo,
  pageErrors,
}) => {
  const { page } = customer;
  await startSampleTrip(page);
  await goOnToPayment(page);
  await page.getByTestId('pay').click();
  await button(page.getByRole('dialog'), 'Close').click();
  const params = { id: new URL(page.url()).searchParams.get('orderId') };
  const attempt = async () => (await customer.call(api.payments.check, { params })).attempt;
  const card = await attempt();

  pageErrors.allow(/status of 503/);
  await demo.call(sandboxApi.faults, { body: { refusedCall: 1 } });
  await page.getByRole('radio', { name: 'PayNow' }).click();
  await button(page, 'Show PayNow QR').click();
  await expect(page.getByRole('img', { name: 'PayNow QR code' })).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Continue your booking')).toBeVisible();
  await demo.call(sandboxApi.settlePayment, {
    params: await attempt(),
    body: { outcome: 'succeeded' },
  });
  await expect(page.getByTestId('order-status')).toHaveText('Searching');
  await expect(button(page, 'Continue your booking')).toBeHidden();
  await button(page, 'Emergency').click();
  await expect(button(page, /sample trip/i)).toBeVisible();

  await submitCard(card.sheet);
  await demo.call(sandboxApi.faults, { body: {} });
  await page.goto('/notifications');
  await button(page, /We are refunding a payment/).click();
  await expect(shown(page, 'This payment arrived when the order was already paid.')).toBeVisible();
  await expect(shown(page, /^Refund(ed| pending): /)).toContainText(formatMoney(card.amountCents));
});

test('a PIN and a company go from booking to the handover, the receipt and the month’s file', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await startSampleTrip(page);
  await button(page, /^Drop-off 1/).click();
  await page.getByRole('switch', { name: 'Ask for a PIN' }).click();
  await button(page, 'Done').click();
  await goOnToPayment(page);
  await button(page, 'Receipt details').click();
  await page.getByRole('textbox', { name: 'Company name' }).fill(' Kueh & Co. 糕 ');
  await page.getByRole('textbox', { name: 'Your reference' }).fill('PO-77');
  await button(page, 'Save').click();
  await payByTestCard(page);
  const { id, stops, totalCents } = await customer.order(await expectTracking(page));
  const { pin, seq } = stops.find(({ needsPin }) => needsPin);
  const stop = page.getByTestId(`stop-progress-${seq}`);
  await expect(stop).toContainText(`PIN ${pin}`);

  await demo.drive(id, 'assigned');
  await expect(button(page, 'Call the driver')).toBeVisible();
  await demo.drive(id, 'completed');
  await expect(stop).toContainText('Received by');
  await expect(button(page, 'Call the driver')).toBeHidden();
  await button(page, 'Scratch it now').click();
  await expect(page).toHaveURL(/\/rewards\/cards\//);

  await customer.book();
  await page.goto('/orders');
  await page.getByLabel('Search orders', { exact: true }).fill('po-77');
  await expect(page.getByTestId('order-status').filter({ visible: true })).toHaveText([
    'Completed',
  ]);
  await button(page, 'Monthly total').click();
  await expect(page.getByTestId('month-total')).toContainText(formatTotal(totalCents));
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as CSV').click(),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /^\uFEFFDate,[^]*,PO-77,Kueh & Co\. 糕,/,
  );
  await button(page, /^Parcel delivery/).click();
  await expect(shown(page, 'Kueh & Co. 糕')).toBeVisible();
});

test('an order’s card, detail and notifications agree, also offline', async ({
  customer,
  demo,
  context,
}) => {
  const { page } = customer;
  const cancelled = await customer.book({ vehicle: 'van' });
  const body = { orderId: cancelled.id, method: 'card' };
  await submitCard(
    (await customer.call(api.payments.create, { body })).sheet,
    TEST_CARDS.refundsSlowly,
  );
  await customer.call(api.payments.check, { params: cancelled });
  await customer.call(api.orders.cancel, { params: cancelled });

  const { orchard, toaPayoh, serangoon, angMoKio } = STOPS;
  const { id } = await customer.bookPaid({
    stops: [orchard, { ...toaPayoh, note: 'Ring twice' }, serangoon, angMoKio],
  });
  const card = (orderId) => page.getByTestId('order-list').getByTestId(`order-${orderId}`);
  await page.goto('/orders');
  await card(id).click();
  await expect(page.getByTestId('stop-progress-1')).toContainText(/8123 4501.*Ring twice/);
  await page.goBack();

  const driver = new TestDriver(demo);
  await driver.take(id);
  await driver.finish(id, 0);
  await driver.deliver(id, 1);
  await driver.fail(id, 2);
  await driver.deliver(id, 3);
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(card(id)).toContainText('2 of 3 delivered');
  await expect(card(cancelled.id)).toContainText(
    `Refund pending: ${formatMoney(cancelled.totalCents)}`,
  );
  const { items } = await customer.call(api.notifications.list, { query: { limit: 3 } });
  expect(items.map(({ title }) => title)).toEqual([
    '2 of 3 delivered',
    'Drop-off 2 not delivered',
    'On the way',
  ]);

  await context.setOffline(true);
  await card(id).click();
  await expect(page.getByTestId('order-status').filter({ visible: true })).toHaveText([
    '2 of 3 delivered',
  ]);
  await expect(page.getByTestId('no-photo')).toHaveCount(2);
  await context.setOffline(false);
  await expect(page.getByTestId('no-photo')).toHaveCount(0);
});

test('a card sheet that is closed while it confirms is checked until the server knows', async ({
  customer,
}) => {
  const { page } = customer;
  await page.goto(`/pay?orderId=${(await customer.book()).id}`);
  let hold;
  const confirmation = new Promise((resolve) => (hold = resolve));
  await page.route('**/payer/confirm', hold);
  await payByTestCard(page);
  const held = await confirmation;
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('heading', { name: 'Checking payment' })).toBeVisible();

  await held.continue();
  await expectTracking(page);
});

test('Tracking gives up on a silent socket soon enough to say so within 15 seconds', async ({
  customer,
}) => {
  const { page } = customer;
  let isSilent = false;
  let heard = '';
  await page.routeWebSocket(/./, (app) =>
    app.connectToServer().onMessage((message) => {
      if (!isSilent) app.send(message);
      heard += message;
    }),
  );
  await page.clock.install();
  await page.goto(`/track/${(await customer.bookPaid()).id}`);
  await expect(page.getByTestId('tracking-screen')).toBeVisible();

  // A jump of the clock would time out any call that was under way.
  await page.waitForLoadState('networkidle');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE);
  // Coming to the front opens a new socket, whose pings start from the stopped clock.
  heard = '';
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => heard).toContain('ready');
  isSilent = true;
  await page.route(`**${api.meta.get.path}`, () => undefined);
  // The browser itself times the request that follows, and allows it 5 seconds.
  await page.clock.runFor(10 * SECOND);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
});

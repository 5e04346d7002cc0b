import { DAY, formatMoney, MINUTE } from '@hantar/core';
import { STOPS } from '@hantar/testing';
import type { Page } from '@playwright/test';
import { giveContact, searchFor, startSampleTrip } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { loseReply } from './support/network.ts';
import { expectTracking, payAndSaveCard, payByTestCard } from './support/payment.ts';
import { signedInState } from './support/session.ts';
import { countSteps } from './support/steps.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name });
const stops = [STOPS.orchard, STOPS.toaPayoh, STOPS.serangoon];
const idsOf = (order) => order.stops.map(({ id }) => id);

test('a buyer who has moved is changed and paid for in six steps, beside a booking in progress', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  const scheduledAt = new Date(demo.clock.now().getTime() + DAY).toISOString();
  const order = await customer.book({ stops, type: 'scheduled', scheduledAt });
  await payAndSaveCard(customer, order.id);
  await startSampleTrip(page);
  await page.goto(`/track/${order.id}`);

  const { step, taken } = countSteps();
  await step(button(page, 'Change drop-off 2'));
  await step(button(page, /Change$/));
  await step(page.getByRole('searchbox'), 'Jewel');
  await step(page.getByTestId('place-result').filter({ hasText: 'Jewel' }).first());
  await step(button(page, 'Review'));
  await expect(page.getByTestId('difference')).toContainText(/Address: .*Jewel/);
  await expect(page.getByTestId('change-total')).toContainText(formatMoney(order.totalCents));
  await expectAccessible(page);
  await step(page.getByTestId('pay'));
  await expectTracking(page);
  expect(taken()).toBeLessThanOrEqual(6);

  const changed = await customer.order(order.id);
  expect(changed).toMatchObject({ scheduledAt, revision: 2 });
  expect(changed.stops[2].line).toContain('Jewel');
  expect(idsOf(changed)).toEqual(idsOf(order));
  expect(changed.payments[1].amountCents).toBe(changed.totalCents - order.totalCents);
  await page.goto('/book');
  await expect(page.getByTestId('stop-row')).toHaveText([/AMK Hub/, /Sengkang MRT/]);
});

test('a cheaper change is refunded once though its reply is lost, and a new phone is free on the way', async ({
  customer,
  demo,
  pageErrors,
}) => {
  pageErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const { page } = customer;
  // Optimising puts the two buyers in Toa Payoh side by side.
  const order = await customer.bookPaid({ stops: [...stops, STOPS.toaPayoh], optimise: true });
  await page.goto(`/orders/${order.id}`);
  await button(page, /^Change order/).click();
  await expect(button(page, 'Review the change')).toBeDisabled();
  await button(page, 'Move or remove drop-off 3').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByTestId('running-price')).toContainText('back');
  const foreseen = await page.getByTestId('running-price').textContent();
  await button(page, 'Review the change').click();
  await loseReply(page, '**/changes');
  await button(page, /^Confirm · S\$[\d.]+ back/).click();
  await expectTracking(page);
  const { totalCents, refunds } = await customer.order(order.id);
  expect(refunds).toMatchObject([{ amountCents: order.totalCents - totalCents }]);
  expect(foreseen).toContain(`${formatMoney(refunds[0].amountCents)} back`);

  await demo.drive(order.id, 'picked_up');
  await button(page, 'Change drop-off 2').click();
  await expect(page.getByText('This address can no longer change')).toBeVisible();
  await field(page, 'Contact phone').fill('(+65) 9123-4567');
  await button(page, 'Review').click();
  await button(page, 'Confirm the change').click();
  await expectTracking(page);
  expect(await customer.order(order.id)).toMatchObject({
    totalCents,
    stops: [{}, {}, { contactPhone: '+6591234567' }],
  });
});

test('edits on two devices both hold, and either can pay the difference', async ({
  customer,
  demo,
  openDevice,
  pageErrors,
}) => {
  pageErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const { page } = customer;
  const { id } = await customer.bookPaid({ stops });
  await page.goto(`/change/${id}`);
  await button(page, /^Add \(/).click();
  await searchFor(page, 'Jewel');
  await giveContact(page, 'Ben', 'Review');
  await expect(page.getByTestId('difference')).toContainText('New drop-off');

  const other = await openDevice({ storageState: signedInState(demo, customer) });
  await other.goto(`/track/${id}`);
  await button(other, 'Change drop-off 1').click();
  await field(other, /^Note/).fill('Side gate');
  await button(other, 'Review').click();
  await button(other, 'Confirm the change').click();
  await expectTracking(other);

  await page.reload();
  await expect(page.getByTestId('difference')).toHaveText([/New drop-off/]);
  await loseReply(page, '**/changes');
  await page.getByTestId('pay').click();
  await other.getByRole('button', { name: 'Pay', exact: true }).click();
  await payByTestCard(other);
  for (const device of [page, other]) {
    await expectTracking(device);
    await expect(device.getByText(/^Your change is not/)).toBeHidden();
  }
  expect(await customer.order(id)).toMatchObject({
    stops: [{}, { note: 'Side gate' }, {}, { contactName: 'Ben' }],
    changes: [{ status: 'applied' }, { status: 'applied' }],
  });
});

test('an unpaid change lapses, is paid as its order was, is withdrawn, or is partly overtaken', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  const { id } = await customer.book({
    stops,
    type: 'scheduled',
    scheduledAt: new Date(demo.clock.now().getTime() + 45 * MINUTE).toISOString(),
  });
  await customer.pay({ id }, 'paynow');
  async function showCode() {
    await button(page, 'Show PayNow QR').click();
    await expect(page.getByText(/^Reference/)).toBeVisible();
  }
  async function askFor(vehicle: RegExp) {
    await page.goto(`/change/${id}/vehicle`);
    await page.getByRole('radio', { name: vehicle }).click();
    await button(page, 'Review the change').click();
    await showCode();
  }

  await askFor(/^Van/);
  await demo.advance(16 * MINUTE);
  await button(page, 'Review it again').click();
  await showCode();
  await page.reload();
  await button(page, /pay from a test bank/).click();
  await expectTracking(page);

  await askFor(/^Lorry/);
  await button(page, 'Withdraw this change').click();
  await expectTracking(page);
  await expect(page.getByText(/^Your change is not/)).toBeHidden();

  await button(page, 'Undo').click();
  await button(page, 'Change drop-off 1').click();
  await field(page, /^Note/).fill('Side gate');
  await button(page, 'Review').click();
  await showCode();
  await demo.drive(id, 'assigned');
  await expect(page.getByText(/^The vehicle cannot change once a driver.*refunded/)).toBeVisible();
  await expect(page.getByTestId('difference')).toContainText(['Lorry', 'Side gate']);
  await button(page, 'Review the rest').click();
  await button(page, 'Confirm the change').click();
  await expectTracking(page);
  expect(await customer.order(id)).toMatchObject({
    vehicle: 'van',
    stops: [{}, { note: 'Side gate' }, {}],
    changes: ['lapsed', 'applied', 'withdrawn', 'lapsed', 'applied'].map((status) => ({ status })),
  });
});

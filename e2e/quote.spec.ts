import { api, MINUTE } from '@hantar/core';
import { givePoints } from '@hantar/server/testing';
import type { Page } from '@playwright/test';
import { getQuote, startSampleTrip } from './support/booking.ts';
import { expect, expectAccessible, expectTracking, test } from './support/index.ts';
import { testWithRateFile } from './support/rates.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const total = (page: Page) => page.getByTestId('price-total');

test('an invited customer tries each voucher, and a remainder of 28¢ is waived', async ({
  demo,
  openCustomer,
}) => {
  const { referralCode } = (await demo.signUp({ name: 'Aisha Rahman' })).user;
  const customer = await openCustomer({ referralCode });
  const { page } = customer;
  for (const cents of [500, 1072, 1500]) await demo.giveVoucher(customer, cents);
  await startSampleTrip(page);
  await getQuote(page);
  await expect(page.getByText(/^Held for \d+ min$/)).toBeVisible();
  await expect(page.getByTestId('quote')).toContainText(/10\.0 km · \d+ min/);
  await expect(page.getByTestId('referral-promise').last()).toBeVisible();
  await expect(page.getByTestId('referral-promise').last()).toContainText(/300 points.*Aisha/);

  await button(page, 'Apply').click();
  await expect(page.getByText('S$4 of this voucher will be lost')).toBeVisible();
  await button(page, 'Change').click();
  await expect(radio(page, /S\$15 voucher · Best.*S\$4 would be lost/)).toBeChecked();
  await expectAccessible(page);
  await radio(page, 'No voucher').click();
  await expect(total(page)).toContainText('SGD 11.00');

  await button(page, 'Choose another').click();
  await radio(page, 'S$10.72 voucher').click();
  await expect(page.getByTestId('price-waived')).toHaveText('Remainder under 50¢, waived−S$0.28');
  const active = () => customer.call(api.vouchers.list, { query: { status: 'active' } });
  expect((await active()).items).toHaveLength(3);

  await button(page, 'Continue · S$0.00').click();
  await button(page, 'Confirm booking').click();
  expect(await customer.order(await expectTracking(page))).toMatchObject({ totalCents: 0 });
  expect((await active()).items).toHaveLength(2);
});

test('one tap spends points on the quote once, though the reply is lost', async ({
  customer,
  demo,
  pageErrors,
}) => {
  pageErrors.allow(/ERR_FAILED/);
  const { page, user } = customer;
  await givePoints(demo.server.services, user.id, 1134);
  await startSampleTrip(page);
  await getQuote(page);
  await page.route('**/redeem', (route) => route.fetch().then(() => route.abort()));
  await expect(page.getByTestId('voucher')).toContainText('S$10 off for 1,000 points');
  await button(page, 'Use points').click();

  await expect(total(page)).toContainText('SGD 1.00');
  expect(await customer.me()).toMatchObject({ pointsBalance: 134 });
  await expect(page.getByTestId('cover')).toContainText(/Included.+Not included.+stairs/);
});

testWithRateFile(
  'a quote is renewed once expired, and asks before taking the operator’s new rates',
  async ({ customer: { page }, demo, raiseRates }) => {
    await startSampleTrip(page);
    await getQuote(page);
    await page.context().setOffline(true);
    await expect(button(page, /^Continue · /)).toBeDisabled();
    await expect(page.getByText('Go online to continue.').last()).toBeVisible();

    await demo.advance(11 * MINUTE);
    const renewed = page.waitForResponse('**/quotes');
    await page.context().setOffline(false);
    await renewed;
    await expect(button(page, 'Continue · S$11.00')).toBeEnabled();

    await raiseRates();
    await page.reload();
    await expect(button(page, 'Continue · S$11.00')).toBeEnabled();

    await demo.advance(11 * MINUTE);
    await page.reload();
    await expect(page.getByText(/S\$11\.00 expired.*now costs S\$12\.50/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Go back').click();
    await button(page, 'Get the quote').click();
    await button(page, 'Accept S$12.50').click();
    await button(page, 'Continue · S$12.50').click();
    await expect(page.getByRole('heading', { name: 'Pay S$12.50' })).toBeVisible();

    await page.goto('/');
    await expect(button(page, 'Emergency')).toContainText('+80%');
    await page.goto('/calculator?km=10&type=emergency');
    await expect(radio(page, 'Motorcycle, S$22.50')).toBeVisible();
    await button(page, 'How prices work').click();
    for (const text of ['+ S$0.75/km', '+80%', 'Scheduled slotS$1.50', 'Rate card festive']) {
      await expect(page.getByRole('dialog')).toContainText(text);
    }
    await expectAccessible(page);
  },
);

import { api, supportRewardsApi } from '@hantar/core';
import { asSupport, balanceOf, deliver, STOPS } from '@hantar/testing';
import { searchFor } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { loseReply } from './support/network.ts';

/** 15.0 km from Orchard, which makes S$20.00 by car. */
const SENGKANG = { ...STOPS.toaPayoh, line: 'Sengkang MRT', lat: 1.3917, lng: 103.8955 };

test('Acceptance 9: a Silver customer’s SGD 20 order adds 25 points and a scratch card', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await demo.givePoints(customer, 1000);
  await page.getByRole('tab', { name: 'Rewards' }).click();
  const hero = page.getByTestId('points-hero');
  await expect(hero).toContainText('Silver');

  const order = await customer.bookPaid({ vehicle: 'car', stops: [STOPS.orchard, SENGKANG] });
  expect(order.totalCents).toBe(2000);
  await demo.drive(order.id, 'completed');
  await expect(hero).toContainText('1,025 points');
  await expect(page.getByRole('button', { name: /^1 scratch card/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Points history' }).click();
  const entry = page.getByRole('button', { name: /S\$20\.00 paid, at Silver × 1\.25/ });
  await expect(entry).toContainText('+25');
  await expectAccessible(page);
  await entry.click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('Acceptance 10: a balance of 100 is refused a 500-point item', async ({ customer, demo }) => {
  const { page } = customer;
  await demo.givePoints(customer, 100);
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await page.getByRole('tab', { name: 'Merchandise' }).click();
  await page.getByRole('button', { name: 'Redeem Canvas tote bag' }).click();

  await expect(page.getByRole('alert')).toContainText('you need 400 more points');
  await expect(page.getByRole('button', { name: 'Spend 500 points' })).toBeDisabled();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByTestId('points-hero')).toContainText('100 points');
  expect(await balanceOf(customer)).toBe(100);
});

test('points buy a voucher and merchandise once though replies are lost, and the goods can be changed', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await demo.givePoints(customer, 900);
  await page.getByRole('tab', { name: 'Rewards' }).click();

  await loseReply(page, '**/redeem');
  await page.getByRole('button', { name: 'Redeem S$3 off' }).click();
  await page.getByRole('button', { name: 'Spend 300 points' }).click();
  await expect(page.getByRole('dialog')).toContainText('could not be reached');
  await page.getByRole('button', { name: 'Spend 300 points' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('points-hero')).toContainText('600 points');

  await asSupport(demo)(supportRewardsApi.setStock, {
    params: { id: 'umbrella' },
    body: { stock: 0 },
  });
  await page.getByRole('tab', { name: 'Merchandise' }).click();
  await expect(page.getByText('Out of stock')).toBeVisible();
  await page.getByRole('button', { name: 'Redeem Canvas tote bag' }).click();
  await page.getByRole('button', { name: 'Choose an address' }).click();
  await searchFor(page, 'AMK Hub');
  const spend = page.getByRole('button', { name: 'Spend 500 points' });
  const unit = page.getByRole('textbox', { name: /^Unit/ });
  await spend.click();
  await expect(page.getByRole('alert')).toContainText('phone number');
  await page.getByRole('textbox', { name: 'Contact phone' }).fill('8123 4501');
  await loseReply(page, '**/redeem');
  await spend.click();
  await expect(page.getByText('could not be reached')).toBeVisible();
  await unit.fill('03-12');
  await spend.click();

  await page.getByRole('button', { name: /^Your rewards/ }).click();
  const bag = page.getByRole('button', { name: /^Canvas tote bag/ });
  await expect(bag).toContainText(/#03-12.*Being packed/s);
  await bag.click();
  await unit.fill('04-12');
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(bag).toContainText('#04-12');
  const [voucher] = (await customer.call(api.vouchers.list, { query: {} })).items;
  await customer.book({ voucherId: voucher.id });
  await expect(page.getByText(/^Held for order/)).toBeVisible();
  expect(await balanceOf(customer)).toBe(100);

  await bag.click();
  await page.getByRole('button', { name: 'Cancel this reward' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(page.getByText('Your 500 points are back.')).toBeVisible();
  expect(await balanceOf(customer)).toBe(600);
});

test('a card is scratched by hand, and the next is revealed by its button', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await deliver(demo, customer);
  await deliver(demo, customer);
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await page.getByRole('button', { name: /^2 scratch cards/ }).click();

  const foil = page.getByTestId('scratch-foil');
  await foil.hover({ position: { x: 10, y: 20 } });
  await expectAccessible(page);
  const { x, y, width, height } = (await foil.boundingBox())!;
  await page.mouse.down();
  for (let row = 0; row * 40 < height; row++) {
    await page.mouse.move(x + (row % 2 ? 10 : width - 10), y + 20 + row * 40, { steps: 8 });
  }
  await page.mouse.up();
  const outcome = page.getByText(/^(You won|No prize this time)/);
  await expect(outcome).toBeVisible();

  await page.getByRole('button', { name: 'Next card' }).click();
  await page.getByRole('button', { name: 'Reveal' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  expect((await customer.call(api.scratchCards.list, { query: {} })).items).toEqual([]);

  await page.getByRole('button', { name: 'Official rules' }).click();
  await expect(page.getByText(/Apple and Google are not sponsors/)).toBeVisible();
  await expectAccessible(page);
});

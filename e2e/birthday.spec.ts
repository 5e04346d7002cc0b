import { api, SECOND, startOfDate } from '@hantar/core';
import { balanceOf, deliver } from '@hantar/testing';
import { fillStops, getQuote } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { loseReply } from './support/network.ts';

test.use({ customerDetails: { name: 'Mei Ling' } });

test('a leap-day birthday is confirmed in words, and arrives at midnight while Rewards is open', async ({
  customer: { page },
  demo,
}) => {
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await expect(page.getByTestId('points-hero')).toContainText('200 more points toS$2 off');
  await page.getByRole('button', { name: /birthday/i }).click();
  const field = page.getByRole('textbox', { name: 'Birthday' });
  await field.fill('29/2/2001');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('February 2001 has no day 29.');
  await expectAccessible(page);

  await field.fill('29 Feb 2000');
  await page.getByRole('button', { name: 'Save 29 February 2000' }).click();
  await expect(page.getByText('200 points on 28 Feb, in 53 days')).toBeVisible();

  // It is still the 27th where this browser is.
  await demo.jumpTo(startOfDate('2027-02-28').getTime() - 3 * SECOND);
  await page.reload();
  const celebration = page.getByRole('dialog', { name: 'Happy birthday, Mei!' });
  await expect(celebration).toContainText(
    'You now have 200 points: enough for S$2 off after your first delivery.',
  );
  await expect(page.getByTestId('confetti')).toBeAttached();
  await expectAccessible(page);
  await celebration.getByRole('button', { name: 'Later' }).click();
  await expect(page.getByText('200 points added today')).toBeVisible();
  await demo.jumpTo(startOfDate('2027-03-01').getTime() - 3 * SECOND);
  await page.reload();
  await expect(page.getByText(/^200 points on 29 Feb/)).toBeVisible();
  await page.getByRole('button', { name: /^Birthday bonus/ }).click();
  await expect(page.getByText('2027 bonus')).toBeVisible();
  await expect(page.getByText('arrives on 29 February 2028')).toBeVisible();
  await expect(page.getByText(/your bonus arrives on the 28th/)).toBeVisible();
});

test('a bonus paid while the app was closed is celebrated once, and spent once on a delivery', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await page.goto('about:blank');
  await customer.call(api.me.update, { body: { birthday: '1990-01-08' } });
  await deliver(demo, customer);
  await demo.jumpTo(startOfDate('2027-01-10'));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');

  const celebration = page.getByRole('dialog', { name: 'Happy belated birthday, Mei!' });
  await expect(celebration).toContainText('enough for S$2 off a delivery');
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  expect(await customer.call(api.celebrations.next)).toEqual({ celebration: null });

  const spend = celebration.getByRole('button', { name: 'Take S$2 off a delivery' });
  await loseReply(page, '**/redeem');
  await spend.click();
  await expect(celebration).toContainText('could not be reached');
  await spend.click();
  await fillStops(page, ['ION Orchard', 'AMK Hub']);
  await getQuote(page);
  await expect(page.getByText('−S$2.00').first()).toBeVisible();
  expect(await balanceOf(customer)).toBe(20);
});

import { api, startOfDate } from '@hantar/core';
import { expect, expectAccessible, test } from './support/index.ts';

test.use({ customerDetails: { name: 'Mei Ling' } });

test('a leap-day birthday is confirmed in words, and arrives while the app is open', async ({
  customer: { page },
  demo,
}) => {
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await page.getByRole('button', { name: 'Add your birthday' }).click();
  const field = page.getByRole('textbox', { name: 'Birthday' });
  await field.fill('29/2/2001');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('February 2001 has no day 29.');
  await expectAccessible(page);

  await field.fill('29 Feb 2000');
  await page.getByRole('button', { name: 'Save birthday' }).click();
  await expect(page.getByRole('dialog')).toContainText('Born on 29 February 2000?');
  await page.getByRole('button', { name: 'Yes, that’s my birthday' }).click();
  await expect(page.getByRole('heading', { name: '200 points in 53 days' })).toBeVisible();
  await expect(page.getByText(/your bonus arrives on the 28th/)).toBeVisible();

  // It is still the 27th where this browser is.
  await demo.jumpTo(startOfDate('2027-02-28'));
  const celebration = page.getByRole('dialog', { name: 'Happy birthday, Mei!' });
  await expect(celebration).toContainText(
    'You now have 200 points: enough for S$2 off after your first delivery.',
  );
  await expect(page.getByTestId('confetti')).toBeAttached();
  await expectAccessible(page);
  await celebration.getByRole('button', { name: 'Later' }).click();
  await expect(page.getByText('2027 bonus')).toBeVisible();
  await expect(page.getByText('arrives on 29 February 2028')).toBeVisible();
  await expectAccessible(page);
});

test('a bonus paid while the app was closed is celebrated once, without motion if asked', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await page.getByRole('button', { name: 'Dismiss birthday prompt' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: /^Birthday bonus/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add your birthday' })).toBeHidden();

  await page.goto('about:blank');
  await customer.call(api.me.update, { body: { birthday: '1990-01-08' } });
  await demo.givePoints(customer, 400);
  await demo.jumpTo(startOfDate('2027-01-10'));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');

  const celebration = page.getByRole('dialog', { name: 'Happy belated birthday, Mei!' });
  await expect(celebration).toContainText('enough for S$5 off a delivery');
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  expect(await customer.call(api.celebrations.next)).toEqual({ celebration: null });
  await celebration.getByRole('button', { name: 'Spend my points' }).click();
  await expect(page.getByTestId('tier-hero')).toContainText('600 points');
});

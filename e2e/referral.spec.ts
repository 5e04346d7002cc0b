import { formatCode } from '@hantar/core';
import { deliver } from '@hantar/stand-ins/testing';
import { expect, expectAccessible, test } from './support/index.ts';

test.use({ customerDetails: { name: 'Aisha Rahman' } });

test('a referral goes from link to payout, live in both browsers', async ({
  customer: { page },
  openCustomer,
  demo,
}) => {
  await page.goto('/rewards/invite');
  await page.getByRole('button', { name: 'Show QR code' }).click();
  const link = await page.getByRole('dialog').getByText(/^http/).innerText();
  await page.getByRole('button', { name: 'Close' }).click();

  const friend = await openCustomer({ name: 'Daniel Lim' });
  await friend.page.goto(link);
  await friend.page.getByRole('button', { name: 'Use this code' }).click();
  await expect(friend.page.getByText('300 points after your first delivery')).toBeVisible();
  await expect(page.getByTestId('friend')).toContainText(/Daniel.*No delivery yet/);
  await expectAccessible(page);

  await deliver(demo, friend);
  await expect(friend.page.getByRole('dialog')).toContainText('You now have 320 points');
  await expect(page.getByRole('dialog')).toContainText('Daniel sent a first parcel!');
  await page.getByRole('button', { name: 'Later' }).click();
  await expect(page.getByTestId('friend')).toContainText('+300');
});

test('a link tells a visitor who invited them, and the device keeps its code', async ({
  page,
  demo,
}) => {
  const { referralCode } = (await demo.signUp({ name: 'Aisha Rahman' })).user;
  await page.goto(`/invite/${referralCode.toLowerCase()}`);
  await expect(page.getByRole('heading', { name: 'Aisha invited you to Hantar' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'I have an account' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: /Sign in/i })).toBeVisible();
  const kept = await page.evaluate(() => localStorage.getItem('hantar/user/visitor/referral-code'));
  expect(kept).toContain(formatCode(referralCode));
});

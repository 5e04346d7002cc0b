import { api } from '@hantar/core';
import { deliver, TEST_PASSWORD, TestCustomer } from '@hantar/testing';
import { expect, expectAccessible, test } from './support/index.ts';
import { signUpByEmail } from './support/accounts.ts';

test.use({ customerDetails: { name: 'Aisha Rahman' } });

test('a referral goes from link to payout, live in both browsers', async ({
  customer: { page },
  openDevice,
  demo,
}) => {
  await page.goto('/rewards/invite');
  await page.getByRole('button', { name: 'Show QR code' }).click();
  const link = await page.getByRole('dialog').getByText(/^http/).innerText();
  await page.getByRole('button', { name: 'Close' }).click();

  const friendPage = await openDevice();
  const body = { email: 'daniel@example.com', password: TEST_PASSWORD };
  await friendPage.goto(link);
  await friendPage.getByRole('button', { name: 'Create an account' }).click();
  await expect(friendPage.getByText(/Invited by Aisha/)).toBeVisible();
  await signUpByEmail(friendPage, 'Daniel Lim', body.email);
  await expect(friendPage.getByText('300 points after your first delivery')).toBeVisible();
  await expect(page.getByTestId('friend')).toContainText(/Daniel.*No delivery yet/);
  await expectAccessible(page);

  await deliver(demo, new TestCustomer(demo.url, await demo.call(api.auth.signIn, { body })));
  await expect(friendPage.getByRole('dialog')).toContainText('You now have 320 points');
  await expect(page.getByRole('dialog')).toContainText('Daniel sent a first parcel!');
  await page.getByRole('button', { name: 'Later' }).click();
  await expect(page.getByTestId('friend')).toContainText('+300');
});

test('a customer with no delivery yet takes the code from a link', async ({
  customer: { page },
  demo,
}) => {
  const { referralCode } = (await demo.signUp()).user;
  await page.goto(`/invite/${referralCode}`);
  await page.getByRole('button', { name: 'Use this code' }).click();
  await expect(page.getByText('300 points after your first delivery')).toBeVisible();
});

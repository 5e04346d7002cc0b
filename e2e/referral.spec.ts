import { api } from '@hantar/core';
import { deliver, TEST_PASSWORD, TestCustomer } from '@hantar/testing';
import { expect, expectAccessible, test } from './support/index.ts';
import { signUpByEmail } from './support/accounts.ts';
import { fillStops, getQuote, searchFor } from './support/booking.ts';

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
  await friendPage.getByRole('button', { name: 'From where?' }).click();
  await searchFor(friendPage, 'ION Orchard');
  await friendPage.getByRole('button', { name: 'To where?' }).click();
  await searchFor(friendPage, 'AMK Hub');
  await expect(friendPage.getByTestId('invitation-price')).toContainText(/Motorcycle.*S\$\d/);
  await friendPage.goto('/invite/AAAAAAAA');
  await expect(friendPage.getByText('This invitation is not valid')).toBeVisible();
  await friendPage.getByRole('button', { name: 'Create an account' }).click();
  await expect(friendPage.getByText(/Invited by Aisha/)).toBeVisible();
  await signUpByEmail(friendPage, 'Daniel Lim', body.email);
  await expect(friendPage.getByText('300 points after your first delivery')).toBeVisible();
  await expect(page.getByTestId('friend')).toContainText(/Daniel.*No delivery yet/);
  await expectAccessible(page);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'Nudge Daniel' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Hi Daniel, your S\$3/);

  const order = await deliver(
    demo,
    new TestCustomer(demo.url, await demo.call(api.auth.signIn, { body })),
  );
  await expect(friendPage.getByRole('dialog')).toContainText('You now have 320 points');
  await expect(page.getByRole('dialog')).toContainText('Daniel sent a first parcel!');
  await page.getByRole('button', { name: 'Later' }).click();
  await expect(page.getByTestId('friend')).toContainText('+S$3');

  await friendPage.goto(`/track/${order.id}`);
  await expect(friendPage.getByText('Invite a friend: S$3 each')).toBeVisible();
});

test('a customer takes the code from a link, and is told why a second or their own earns nothing', async ({
  customer: { page, user },
  demo,
}) => {
  const { referralCode } = (await demo.signUp()).user;
  await page.goto(`/invite/${referralCode}`);
  await page.getByRole('button', { name: 'Use this code' }).click();
  await expect(page).toHaveURL('/');
  await expect(page.getByText('S$3 is waiting for you')).toBeVisible();
  await page.goto('/book');
  await fillStops(page, ['ION Orchard', 'AMK Hub']);
  await getQuote(page);
  await expect(page.getByTestId('referral-promise').filter({ visible: true })).toBeVisible();

  await page.goto(`/invite/${(await demo.signUp()).user.referralCode}`);
  await expect(page.getByText('You have already used a referral code')).toBeVisible();
  await page.goto(`/invite/${user.referralCode}`);
  await expect(page.getByText('This is your own link')).toBeVisible();
  await expect(page.getByText('invited you')).toBeHidden();
});

import { latestProofToken, requestResetToken, TEST_PASSWORD } from '@hantar/testing';
import { signInByEmail } from './support/accounts.ts';
import { button, enter, field, heading } from './support/forms.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { loseReply } from './support/network.ts';

const NEW_PASSWORD = 'durians after midnight';

test.use({ customerDetails: { email: 'mie@example.com' } });

test('a mistyped email is noticed on Home, corrected, and confirmed on another device', async ({
  customer,
  demo,
  openDevice,
}) => {
  const { page } = customer;
  await button(page, /^Is this your email\?.*mie@example.com/).click();
  await button(page, 'Change your email').click();
  await field(page, 'Email').fill('Mei@Example.com ');
  await enter(page, 'Password', 'not the password');
  await expect(page.getByText('That is not your password.')).toBeVisible();
  await expectAccessible(page);
  await enter(page, 'Password', TEST_PASSWORD);
  await expect(page.getByText('mei@example.com', { exact: true })).toBeVisible();

  const laptop = await openDevice();
  await laptop.goto(`/confirm-email?token=${await latestProofToken(demo, 'mei@example.com')}`);
  await button(laptop, 'Sign in to confirm').click();
  await signInByEmail(laptop, 'mei@example.com');
  await button(laptop, 'Confirm my email').click();
  await expect(heading(laptop, 'Email confirmed')).toBeVisible();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();

  await page.goto('/profile');
  await page.getByRole('switch', { name: 'Reward emails' }).click();
  await expect.poll(async () => (await customer.me()).wantsRewardMail).toBe(false);
});

test('the owner of a mistyped address cannot get in, and takes it off the account', async ({
  customer,
  demo,
  openDevice,
}) => {
  await customer.bookPaid();
  const page = await openDevice();
  await page.goto(`/reset-password?token=${await requestResetToken(demo, 'mie@example.com')}`);
  await field(page, 'A contact number').fill('9000 0009');
  await enter(page, 'New password', NEW_PASSWORD);
  await expect(page.getByRole('alert')).toContainText('That number is not on any');
  await button(page, 'This is not my account').click();
  await button(page, 'Take it off').click();
  await button(page, 'Create an account').click();
  await expect(field(page, 'Email')).toHaveValue('mie@example.com');
  await expect(button(customer.page, /^Add your email/)).toBeVisible();
});

test('a reset is confirmed although its reply is lost, signed in or not', async ({
  customer,
  demo,
  openDevice,
}) => {
  const { stops } = await customer.bookPaid();
  for (const page of [customer.page, await openDevice()]) {
    await page.goto(`/reset-password?token=${await requestResetToken(demo, 'mie@example.com')}`);
    if (page === customer.page) await field(page, 'A contact number').fill(stops[1].contactPhone);
    await loseReply(page, '**/auth/reset');
    await enter(page, 'New password', NEW_PASSWORD);
    await expect(page.getByText('Password changed')).toBeVisible();
  }
});

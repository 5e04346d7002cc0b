import { api, formatCode, MINUTE } from '@hantar/core';
import {
  latestCode,
  proveEmail,
  requestCode,
  requestResetToken,
  signUpByPhone,
  STOPS,
  TEST_PASSWORD,
} from '@hantar/testing';
import type { Route } from '@playwright/test';
import { fillStops } from './support/booking.ts';
import { button, enter, field, heading } from './support/forms.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { signOut, signUpByEmail } from './support/accounts.ts';

const NEW_PASSWORD = 'durians after midnight';

test('Acceptance 1: signing up by email leads to Home, at Bronze with 0 points', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Create an account')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await field(page, 'Name').fill('Test Customer');
  await field(page, 'Email').fill(' Customer@Example.com ');
  await enter(page, 'Password', 'password123');
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await expectAccessible(page);
  await enter(page, 'Password', TEST_PASSWORD);
  await expect(page.getByTestId('points-card')).toContainText(/^0 points.*Bronze$/);

  await signOut(page);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toBeEmpty();
  await field(page, 'Email').fill('customer@example.com');
  await enter(page, 'Password', 'not the password');
  await expect(page.getByRole('alert')).toHaveText('That email and password do not match.');
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await expectAccessible(page);
  await enter(page, 'Password', TEST_PASSWORD);
  await expect(page.getByTestId('points-card')).toContainText(/^0 points.*Bronze$/);
});

test('a referral code is not lost on the way through Sign in, a restart and a switch to phone', async ({
  demo,
  page,
}) => {
  const { referralCode } = (await demo.signUp({ name: 'Aisha Rahman' })).user;
  await page.goto(`/invite/${referralCode.toLowerCase()}`);
  await expect(heading(page, 'Aisha invited you to Hantar')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'I have an account').click();
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await button(page, 'New here? Create an account').click();
  await field(page, 'Name').fill('Daniel Lim');
  await field(page, 'Birthday (optional)').fill('29/2/2000');
  await page.getByRole('tab', { name: 'Phone' }).click();
  await expect(field(page, 'Referral code (optional)')).toHaveValue(formatCode(referralCode));
  await expect(page.getByText(/Invited by Aisha/)).toBeVisible();
  await enter(page, 'Mobile number', '(65) 8123 4501');
  await expect(page.getByText('Born on 29 February 2000?')).toBeVisible();
  await button(page, 'Yes, that’s my birthday').click();

  await expect(page).toHaveURL('/enter-code');
  await page.goto('/');
  await expect(page.getByText('We sent it by text to 8123 4501.')).toBeVisible();
  const code = await latestCode(demo, '81234501');
  await field(page, '6-digit code').pressSequentially(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText(
    'That code is not right. You have 4 tries left.',
  );
  await expectAccessible(page);
  await button(page, 'Fill in the code').click();

  await expect(page.getByText('300 points after your first delivery').first()).toBeVisible();
  await demo.advance(MINUTE);
  const { user } = await signUpByPhone(demo, '81234501');
  expect(user).toMatchObject({ name: 'Daniel Lim', birthday: '2000-02-29' });
});

test('"Book this" outlasts a restart and a first code, and the number then signs in however it is typed', async ({
  demo,
  page,
}) => {
  const place = ({ lat, lng, line }) => `${lat},${lng},,${line}`;
  await page.goto(
    `/calculator?${new URLSearchParams({ from: place(STOPS.orchard), to: place(STOPS.tampines) })}`,
  );
  await button(page, /^Book this motorcycle · /).click();
  await expect(page).toHaveURL('/sign-up');
  await page.reload();
  await button(page, 'Have an account? Sign in').click();
  await page.getByRole('tab', { name: 'Phone' }).click();
  await enter(page, 'Mobile number', '8123 4501');
  await button(page, 'Fill in the code').click();
  await expect(page.getByText('This number has no account yet.')).toBeVisible();
  await field(page, 'Name').fill('Mei Lin');
  await button(page, 'Create account').click();
  await expect(page).toHaveURL('/book');
  await expect(button(page, new RegExp(`^Drop-off 1, ${STOPS.tampines.line}`))).toBeVisible();

  await button(page, 'Back').click();
  await signOut(page);
  await demo.advance(MINUTE);
  await page.goto('/profile');
  await page.getByRole('tab', { name: 'Phone' }).click();
  await enter(page, 'Mobile number', '65-8123-4501');
  await expect(page.getByText('You can ask for a new code in')).toBeVisible();
  await demo.advance(MINUTE);
  await page.reload();
  await button(page, 'Send a new code').click();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await field(page, '6-digit code').fill(
    `${await latestCode(demo, '81234501')} is your Hantar code.`,
  );
  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('Mei Lin').first()).toBeVisible();
});

test('signing up with a number that has an account says what was not sent, and what was not applied', async ({
  demo,
  page,
}) => {
  await signUpByPhone(demo, '81234501', { name: 'Mei Lin' });
  await page.goto('/sign-up');
  await page.getByRole('tab', { name: 'Phone' }).click();
  await field(page, 'Name').fill('Daniel Lim');
  await field(page, 'Birthday (optional)').fill('29/2/2000');
  await field(page, 'Referral code (optional)').fill((await demo.signUp()).user.referralCode);
  await enter(page, 'Mobile number', '8123 4501');
  await button(page, 'Yes, that’s my birthday').click();
  await expect(page.getByText('No new code was sent')).toBeVisible();
  await expect(page.getByText('You can ask for a new code in')).toBeVisible();
  await expect(page.getByText('We sent it')).toBeHidden();

  await demo.advance(MINUTE);
  await page.reload();
  await button(page, 'Send a new code').click();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await button(page, 'Fill in the code').click();
  await expect(page.getByRole('dialog', { name: 'You already have an account' })).toContainText(
    /Not applied.*Daniel Lim.*keeps Mei Lin.*29 February 2000.*referral code/,
  );
});

test('a code screen that was left by choice does not come back after a restart', async ({
  page,
}) => {
  await page.goto('/sign-in');
  await page.getByRole('tab', { name: 'Phone' }).click();
  await enter(page, 'Mobile number', '8123 4501');
  await button(page, 'Use another number').click();
  await page.goto('/');
  await button(page, 'Check a price').click();
  await expect(page).toHaveURL(/calculator/);
});

test('a forgotten password is reset by mail, which signs other devices out', async ({
  customer,
  demo,
  openDevice,
}) => {
  const email = await proveEmail(demo, customer);
  const phone = '+6581237788';
  await customer.call(api.auth.changePhone, {
    body: { phone, code: await requestCode(demo, phone) },
  });
  const earlier = await requestResetToken(demo, email);
  const page = await openDevice();
  await page.goto('/sign-in');
  await field(page, 'Email').fill(email);
  await button(page, 'Forgot your password?').click();
  await expect(heading(page, 'Forgot your password?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send the link').click();
  await button(page, 'Open the link').click();

  await expect(page.getByText(`For ${email}`)).toBeVisible();
  await page.reload();
  await enter(page, 'New password', 'iloveyou');
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await expect(page.getByRole('switch', { name: 'Keep the number ending 7788' })).toBeChecked();
  await expectAccessible(page);
  await enter(page, 'New password', NEW_PASSWORD);
  await expect(heading(page, 'Password changed')).toBeVisible();
  await expect(customer.page.getByText('Sign in with the new password')).toBeVisible();

  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toHaveValue(email);
  await enter(page, 'Password', NEW_PASSWORD);
  await expect(page.getByTestId('points-card')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('8123 7788')).toBeVisible();

  await customer.page.goto(`/reset-password?token=${earlier}`);
  await expect(heading(customer.page, 'This link no longer works')).toBeVisible();
});

test('the next account sees nothing of the last, whose token is revoked although it left offline', async ({
  customer,
  context,
}) => {
  const { page } = customer;
  const order = await customer.bookPaid();
  await page.goto('/book');
  await fillStops(page, ['AMK Hub']);

  // One request of the first account's is answered only after the second has signed up.
  const held: Route[] = [];
  await page.route('**/orders?tab=past*', (route) => held.push(route), { times: 1 });
  await page.goto('/orders');
  await expect(page.getByText(order.stops[0].line).first()).toBeVisible();
  await expect.poll(() => held.length).toBe(1);

  await page.route('**/auth/logout', (route) => route.abort('internetdisconnected'));
  await signOut(page);
  await button(page, 'Create an account').click();
  await signUpByEmail(page, 'Ben Tan');
  await page.getByTestId('tab-orders').click();
  await page.getByRole('tab', { name: /Past/ }).click();
  await held[0].fulfill({ json: { items: [order], nextCursor: null } });

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  const traces = new RegExp(
    [customer.user.id, customer.user.email, order.id, order.stops[0].line, 'Contact 0'].join('|'),
  );
  await expect(page.locator('body')).not.toContainText(traces);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(traces);
  await context.setOffline(false);

  expect((await customer.me()).id).toBe(customer.user.id);
  await page.unroute('**/auth/logout');
  await page.goto('/book');
  await expect(heading(page, 'Stops')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(traces);
  await expect.poll(() => customer.me().catch((error) => error.code)).toBe('signed_out');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(customer.token);
});

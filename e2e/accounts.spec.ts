import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/index.ts';

const PASSWORD = 'parcels on the move';
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function fillSignUp(page: Page) {
  await field(page, 'Name').fill('Test Customer');
  await field(page, 'Email').fill(' Customer@Example.com ');
  await field(page, 'Password').fill(PASSWORD);
}

test('Acceptance 1: signing up by email leads to Home, at Bronze with 0 points', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Create an account')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await fillSignUp(page);
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await expect(page.getByTestId('points-card')).toContainText(/^0 points.*Bronze$/);

  await page.goto('/profile');
  await expect(page.getByText('customer@example.com')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Stay')).toBeVisible();
  await button(page, 'Sign out').last().click();
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill('customer@example.com');
  await field(page, 'Password').fill('not the password');
  await field(page, 'Password').press('Enter');
  await expect(page.getByText('That email and password do not match.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');
  await expect(page.getByTestId('points-card')).toContainText(/^0 points.*Bronze$/);
});

test('an invitation fills in its code at sign-up, and a birthday is confirmed in words', async ({
  demo,
  page,
}) => {
  const { referralCode } = (await demo.signUp({ name: 'Test Referrer' })).user;
  await page.goto(`/invite/${referralCode}`);
  await expect(page.getByText(/Test/).first()).toBeVisible();
  await page.goto('/sign-up');
  await expect(page.getByText(/Invited by Test/)).toBeVisible();
  await fillSignUp(page);
  await field(page, 'Birthday (optional)').fill('29/2/2000');
  await button(page, 'Create account').click();
  await expect(page.getByText('Born on 29 February 2000?')).toBeVisible();
  await button(page, 'Yes, that’s my birthday').click();
  await expect(page.getByText('300 points after your first delivery').first()).toBeVisible();
});

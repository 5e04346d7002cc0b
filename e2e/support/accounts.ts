import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '@hantar/testing';
import { expect, type Page } from '@playwright/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Completes the open Sign in screen, for an account that has the test password. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
}

/** Completes the open Sign up screen. */
export async function signUpByEmail(
  page: Page,
  name: string,
  email = `${randomUUID()}@example.com`,
): Promise<void> {
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** From any tab to Welcome. */
export async function signOut(page: Page): Promise<void> {
  await page.getByTestId('tab-profile').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
}

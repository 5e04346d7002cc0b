import { TEST_PASSWORD } from '@hantar/stand-ins/testing';
import type { Page } from '@playwright/test';

/** Completes the open Sign in screen, for an account that has the test password. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
}

/** Completes the open Sign up screen. */
export async function signUpByEmail(page: Page): Promise<void> {
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  await field('Name').fill('Test Customer');
  await field('Email').fill('customer@example.com');
  await field('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}

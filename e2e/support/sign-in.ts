import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '@hantar/stand-ins/testing';
import { expect, type Page } from '@playwright/test';

/** Completes the open Sign up screen by email. */
export async function submitSignUp(
  page: Page,
  name: string,
  email = `${randomUUID()}@example.com`,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** From any tab to Welcome. */
export async function signOut(page: Page): Promise<void> {
  await page.getByTestId('tab-profile').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
}

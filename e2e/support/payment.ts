import assert from 'node:assert';
import { api } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { submitCard, type TestCustomer } from '@hantar/testing';
import { expect, type Page } from '@playwright/test';

/** Fills the open card sheet with one of the demo's test cards. */
export async function chooseTestCard(page: Page, name = 'Succeeds'): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** From the Payment screen, with a new card chosen, to the moment that the sheet is submitted. */
export async function payByTestCard(page: Page, name?: string): Promise<void> {
  await page.getByTestId('pay').click();
  await chooseTestCard(page, name);
  await page.getByRole('dialog').getByRole('button', { name: /^Pay / }).click();
}

/** Pays an order without the app, and leaves the customer with a saved card. */
export async function payAndSaveCard({ call }: TestCustomer, orderId: string): Promise<void> {
  const { sheet } = await call(api.payments.create, { body: { orderId, method: 'card' } });
  assert(sheet);
  await submitCard(sheet, TEST_CARDS.succeeds, true);
  await call(api.payments.check, { params: { id: orderId } });
}

/** Waits for Tracking to open, and gives its order's id. */
export async function expectTracking(page: Page): Promise<string> {
  await expect(page).toHaveURL(/\/track\/[\w-]+$/);
  return page.url().split('/').at(-1) ?? '';
}

import { api } from '@hantar/core';
import type { TestCustomer } from '@hantar/testing';
import type { Locator, Page } from '@playwright/test';

export function composer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export function messages(page: Page, sender: 'You' | 'Driver' | 'Support'): Locator {
  return page.getByRole('article', { name: sender });
}

export async function write(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** What the server holds of a thread, oldest first. */
export async function bodiesIn(customer: TestCustomer, id: string): Promise<string[]> {
  const { items } = await customer.call(api.chat.messages, { params: { id }, query: {} });
  return items.map(({ body }) => body).reverse();
}

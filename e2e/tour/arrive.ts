import { expect, type Page } from '@playwright/test';
import type { Visit } from './visits.ts';

export async function arrive(
  page: Page,
  { path, fill = {}, press = [], shows }: Visit,
): Promise<void> {
  if (path) await page.goto(path);
  for (const [name, text] of Object.entries(fill))
    await page.getByRole('textbox', { name }).fill(text);
  for (const name of press) {
    await page
      .getByRole('button', { name })
      .or(page.getByRole('tab', { name }))
      .or(page.getByRole('radio', { name }))
      .last()
      .click();
  }
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
}

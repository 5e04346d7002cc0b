import { expect, expectAccessible, test } from './support/index.ts';

test('the app loads for a visitor', async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveTitle(/Hantar/);
  await expect(page.locator('#root')).toContainText(/\w/);
  await expectAccessible(page);
});

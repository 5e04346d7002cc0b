import { expect, expectAccessible, test } from './support/index.ts';

test('the app loads for a visitor', async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveTitle(/Hantar/);
  await expect(page.locator('#root')).toContainText(/\w/);
  await expectAccessible(page);
});

test('a customer is still signed in after a reload', async ({ customer: { page } }) => {
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();
  await expectAccessible(page);
});

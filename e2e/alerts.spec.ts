import type { Page } from '@playwright/test';
import { launchOptions } from '../scripts/lib/chromium.ts';
import { expect, test } from './support/index.ts';

test.use({ launchOptions: launchOptions('whole') });

/** Headless pages are always visible, so the page is only told that it is not. */
async function setVisibility(page: Page, value: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test('a hidden tab raises an alert for an order, which opens it and goes at sign-out', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  const shown = () =>
    page.evaluate(async () => {
      const alerts = await (await navigator.serviceWorker.ready).getNotifications();
      return alerts.map(({ title }) => title);
    });
  const unread = (count: number) => page.getByRole('button', { name: `${count} unread` });
  await page.context().grantPermissions(['notifications']);

  const { id } = await customer.bookPaid();
  await expect(unread(1)).toBeVisible();
  expect(await shown()).toEqual([]);

  await setVisibility(page, 'hidden');
  await demo.givePoints(customer, 1000);
  await demo.drive(id, 'assigned');
  await expect(unread(3)).toBeVisible();
  await expect.poll(shown).toEqual(['Driver on the way']);

  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
  });
  await expect(page).toHaveURL(`/track/${id}`);

  await demo.drive(id, 'picked_up');
  await expect.poll(shown).toEqual(['Picked up']);

  await page.goto('/profile');
  await expect(page.getByRole('button', { name: 'Alerts' })).toContainText('On');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(shown).toEqual([]);
});

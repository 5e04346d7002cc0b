import { TestDriver } from '@hantar/testing';
import { holdBanners } from './support/banners.ts';
import { expect, expectAccessible, test } from './support/index.ts';

test('notifications raise a banner, are counted, and open their order or reward', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const banner = page.getByTestId('notification-banner');
  await holdBanners(page);
  await button('Notifications').click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  const { id } = await customer.bookPaid();
  await expect(button(/^Unread. Booking confirmed/)).toBeVisible();
  await expect(banner).toBeHidden();
  await button('Back').click();
  await expect(button('Notifications, 1 unread')).toBeVisible();

  const driver = new TestDriver(demo);
  await driver.take(id);
  await expect(banner).toContainText('Driver on the way');
  const { x, y, width, height } = await banner.boundingBox();
  expect(x + width).toBeLessThan((await button('Notifications, 2 unread').boundingBox()).x);
  expect(y + height).toBeLessThan((await button('Check a price').boundingBox()).y);
  await banner.click();
  await expect(page).toHaveURL(`/track/${id}`);

  await driver.arrive(id, 0);
  await driver.finish(id, 0);
  await expect(page.getByTestId('tracking-phase')).toHaveText('Picked up');
  await expect(banner).toBeHidden();

  await demo.givePoints(customer, 1000);
  await page.goto('/notifications');
  await expect(page.getByText('4 unread', { exact: true })).toBeVisible();
  await expect(button(/^Driver on the way/)).toBeVisible();
  await expectAccessible(page);
  await button('Welcome to Silver').click();
  await expect(page).toHaveURL('/rewards');

  await page.getByRole('tab', { name: 'Home' }).click();
  await button('Notifications, 3 unread').click();
  await button('Mark all as read').click();
  await expect(button(/^Unread/)).toHaveCount(0);
  await button(/^Picked up/).click();
  await expect(page).toHaveURL(`/track/${id}`);
});

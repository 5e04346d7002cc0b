import { api, MAX_MESSAGE_LENGTH } from '@hantar/core';
import { TestDriver } from '@hantar/testing';
import { holdBanners } from './support/banners.ts';
import { bodiesIn, composer, messages, write } from './support/chat.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { signedInState } from './support/session.ts';

test('Acceptance 8: the driver receives a message from Tracking, and the reply shows live', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  const { id } = await customer.bookPaid();
  await demo.drive(id, 'assigned');
  await page.goto(`/track/${id}`);
  await page.getByRole('button', { name: 'Chat' }).click();
  await expect(page.getByRole('heading', { name: /Demo driver \d+/ })).toBeVisible();
  await expect(page.getByText('No messages yet')).toBeVisible();

  await holdBanners(page);
  await write(page, 'Gate B <b>please</b>');
  await expect(messages(page, 'You')).toHaveText([/Gate B <b>please<\/b>10:\d\d am · Read/]);
  await expect(messages(page, 'Driver')).toHaveText([/to the pickup.*stand-in driver/]);
  await expect(page.getByTestId('notification-banner')).toBeHidden();
  await expectAccessible(page);

  await composer(page).fill('😀'.repeat(MAX_MESSAGE_LENGTH + 1));
  await expect(page.getByText('1,001 of 1,000 characters. Shorten it to send.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await composer(page).fill('Half a thought');

  await page.getByRole('button', { name: 'Report to support' }).click();
  await expect(page.getByText(/Reporting order \w{4} \w{4}/)).toBeVisible();
  await composer(page).fill('He is going the wrong way');
  await composer(page).press('Enter');
  await expect(messages(page, 'Support')).toHaveText([/order attached.*stand-in for support/]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(composer(page)).toHaveValue('Half a thought');

  await demo.drive(id, 'completed');
  await expect(page.getByText('This chat closed when the order ended.')).toBeVisible();
  await expect(composer(page)).toBeHidden();
});

test('unread messages show on every device until one reads them, with their history', async ({
  demo,
  customer,
  openDevice,
}) => {
  const { page } = customer;
  const { id } = await customer.bookPaid();
  const driver = new TestDriver(demo);
  await driver.take(id);
  for (let count = 1; count <= 35; count++) await driver.say(id, `Message ${count}.`);
  const tablet = await openDevice({ storageState: signedInState(demo, customer) });
  await tablet.goto(`/track/${id}`);
  await expect(tablet.getByRole('button', { name: 'Chat, 35 unread' })).toBeVisible();

  await holdBanners(page);
  await driver.say(id, 'I am outside');
  await page.getByRole('button', { name: 'Message from your driver I am outside' }).click();
  await expect(messages(page, 'Driver').filter({ hasText: 'I am outside' })).toBeInViewport();
  await expect(tablet.getByRole('button', { name: 'Chat', exact: true })).toBeVisible();
  await driver.say(id, 'Blue helmet');
  await expect(messages(page, 'Driver').filter({ hasText: 'Blue helmet' })).toBeInViewport();

  async function scrollUpTo(target) {
    await expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, -1500);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  }
  const earlier = page.getByRole('button', { name: 'Show earlier messages' });
  await scrollUpTo(earlier);
  await earlier.click();
  await scrollUpTo(page.getByText('Message 1.'));
});

test('a message that waited until the order ended says that it was not sent', async ({
  demo,
  customer,
  context,
}) => {
  const { page } = customer;
  const { id } = await customer.bookPaid();
  await new TestDriver(demo).take(id);
  await page.goto(`/chat/${id}`);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await context.setOffline(true);
  await write(page, 'Too late');
  await customer.call(api.orders.cancel, { params: { id } });
  await context.setOffline(false);
  await expect(page.getByText('Your message was not sent.')).toBeVisible();
  await page.goto(`/orders/${id}`);
  await expect(page.getByText('1 message to the driver could not be sent.')).toBeVisible();
  await page.getByRole('button', { name: 'View' }).click();
  await expect(messages(page, 'You')).toContainText(['Not sent. This order has ended.']);

  await page.getByRole('button', { name: 'Ask support' }).click();
  await write(page, 'This one is not held up');
  await expect.poll(() => bodiesIn(customer, 'support')).toContain('This one is not held up');
  await page.goBack();
  await page.getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
});

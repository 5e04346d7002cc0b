import { api, driverChatApi } from '@hantar/core';
import { createClient } from '@hantar/server';
import { TestDriver } from '@hantar/testing';
import type { Page } from '@playwright/test';
import { signInByEmail, signOut } from './support/accounts.ts';
import { bodiesIn, composer, messages, write } from './support/chat.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { pageKept } from './support/offline.ts';

const banner = (page: Page) => page.getByTestId('offline-banner');
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('Acceptance 12: offline, Orders shows its saved list under a banner, and Book is disabled', async ({
  demo,
  customer,
  context,
  pageErrors,
}) => {
  const { page } = customer;
  const { id } = await customer.bookPaid();
  const card = page.getByTestId('order-list').getByTestId(`order-${id}`);
  await expect.poll(() => stored(page)).toContain('searching');
  async function expectOffline() {
    await expect(banner(page)).toContainText('Booking needs a connection.');
    await expect(card).toContainText('ION Orchard');
    await expect(button(page, 'Book')).toBeDisabled();
  }

  await expect(page.getByTestId(`order-${id}`)).toContainText('Searching');
  await pageKept(page);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expectOffline();
  await expectAccessible(page);

  await demo.drive(id, 'assigned');
  await context.setOffline(false);
  await expect(card).toContainText('Assigned');
  await expect(button(page, 'Book')).toBeEnabled();

  pageErrors.allowServerOutage();
  await demo.restart(async () => {
    await page.reload();
    await expectOffline();
  });
  await expect(banner(page)).toBeHidden();
  await expect(button(page, 'Book')).toBeEnabled();
});

test('offline messages arrive once and in order, through restarts and a lost acknowledgement', async ({
  demo,
  customer,
  context,
}) => {
  const { page } = customer;
  const { id } = await customer.bookPaid();
  const driver = new TestDriver(demo);
  await driver.take(id);
  let losesAnswers = true;
  await page.routeWebSocket('**/socket', (socket) => {
    const isLossy = losesAnswers;
    socket.connectToServer().onMessage((event) => {
      if (!isLossy || !event.includes('chat:message')) socket.send(event);
    });
  });
  // As on a phone that opens the demo by its LAN address.
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await page.goto(`/chat/${id}`);
  await expect.poll(() => stored(page)).toContain('/threads/:id/messages');
  await pageKept(page);

  const bodies = ['Gate B', 'ok', 'ok'];
  await context.setOffline(true);
  for (const body of bodies) await write(page, body);
  await page.reload();
  await expect(messages(page, 'You')).toHaveText(bodies.map((body) => `${body}Waiting to send`));

  await context.setOffline(false);
  await expect.poll(() => bodiesIn(customer, id)).toEqual(['Gate B']);
  losesAnswers = false;
  await page.reload();

  await expect(messages(page, 'You')).toHaveText(bodies.map((body) => RegExp(`^${body}.*Sent$`)));
  const { items } = await driver.call(driverChatApi.messages, { params: { id }, query: {} });
  expect(items.map(({ body }) => body).reverse()).toEqual(bodies);
});

test('a queued message waits out a 401 for its writer, and is never sent for another account', async ({
  demo,
  customer,
  context,
}) => {
  const { page } = customer;
  const other = await demo.signUp();
  async function queueThenLoseSession(body: string) {
    await context.setOffline(true);
    await write(page, body);
    await composer(page).fill('A draft');
    const token = await page.evaluate(() => localStorage['hantar.token']);
    await createClient(demo.url, token)(api.auth.signOut);
    await context.setOffline(false);
    await expect(page).toHaveURL('/sign-in');
  }

  await page.goto('/chat/support');
  await queueThenLoseSession('Kept for me');
  await signInByEmail(page, customer.user.email);
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await page.goto('/chat/support');
  await expect(messages(page, 'You')).toHaveText([/Kept for me/]);
  await expect(composer(page)).toHaveValue('A draft');

  await queueThenLoseSession('Not for others');
  await signInByEmail(page, other.user.email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await stored(page)).not.toMatch(/Kept for me|Not for others|A draft/);
  await page.goto('/chat/support');
  await write(page, 'My own');
  await expect(messages(page, 'You')).toHaveText([/My own.*(Sent|Read)/]);
  expect((await bodiesIn(other, 'support'))[0]).toBe('My own');
});

test('two tabs lose none of each other’s messages, and sign out and in together', async ({
  demo,
  customer,
  context,
}) => {
  const [first, second] = [await context.newPage(), await context.newPage()];
  for (const tab of [first, second]) {
    await tab.goto('/chat/support');
    await expect(composer(tab)).toBeVisible();
  }
  await customer.page.close();
  await context.setOffline(true);
  await write(first, 'One');
  await write(second, 'Two');
  await expect(messages(first, 'You')).toHaveText([/^One/, /^Two/]);
  await write(first, 'Three');
  await first.close();
  await second.close();

  await context.setOffline(false);
  const [home, chat] = [await context.newPage(), await context.newPage()];
  await Promise.all([home.goto('/'), chat.goto('/chat/support')]);
  await expect(messages(chat, 'You')).toHaveText([/^One/, /^Two/, /^Three.*(Sent|Read)$/]);

  await expect(home.getByTestId('tab-profile')).toBeVisible();
  await context.setOffline(true);
  await write(chat, 'Not for others');
  await signOut(home);
  await expect(chat.getByRole('button', { name: 'Create an account' })).toBeVisible();
  expect(await stored(chat)).not.toContain(customer.user.id);

  await context.setOffline(false);
  const other = await demo.signUp({ name: 'Ben Tan' });
  await home.goto('/sign-in');
  await signInByEmail(home, other.user.email);
  await chat.getByTestId('tab-profile').click();
  await expect(button(chat, 'Name Ben Tan')).toBeVisible();
  expect(await bodiesIn(other, 'support')).toEqual([]);
});

import { api } from '@hantar/core';
import { STOPS, TEST_PASSWORD, TestCustomer } from '@hantar/testing';
import type { Page } from '@playwright/test';
import { signInByEmail } from './support/accounts.ts';
import { fillStops, searchFor } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { loseReply } from './support/network.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test.use({ customerDetails: { name: 'Aisha Rahman', email: 'aisha@example.com' } });

test('Acceptance 2: a favourite address appears in the stop picker', async ({ customer }) => {
  const { page } = customer;
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Addresses').click();
  await expect(page.getByText('No saved addresses')).toBeVisible();
  await button(page, 'Add an address').click();
  await searchFor(page, 'AMK Hub');
  await page.getByLabel('Contact phone').fill('123');
  await button(page, 'Save address').click();
  await expect(page.getByText('Enter a label.')).toBeVisible();
  await expect(page.getByText('Enter one Singapore phone number')).toBeVisible();
  await page.getByLabel('Label').fill('Shop');
  await page.getByLabel('Contact name').fill('Wei Ling');
  await page.getByLabel('Contact phone').fill('+65 6123-4567');
  await page.getByLabel('Unit').fill('b2 15');
  await expectAccessible(page);
  await button(page, 'Save address').click();
  const star = page.getByRole('checkbox', { name: 'Favourite: Shop' });
  await expect(star).toBeChecked();
  await expectAccessible(page);

  await page.goto('/book');
  await button(page, /^Pickup/).click();
  await expect(heading(page, 'Favourites')).toBeVisible();
  await button(page, /^Shop/).click();
  await expect(page.getByLabel('Contact name')).toHaveValue('Wei Ling');
  await expect(page.getByLabel('Contact phone')).toHaveValue('6123 4567');
  await expect(page.getByLabel('Unit')).toHaveValue('#B2-15');

  await page.goto('/profile/addresses');
  await star.click();
  await expect(star).not.toBeChecked();
  await button(page, /^Shop/).click();
  await page.getByLabel('Unit').clear();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save address').click();
  await expect(heading(page, 'Addresses')).toBeVisible();
  expect((await customer.call(api.addresses.list)).items).toMatchObject([
    { unit: null, contactPhone: '+6561234567', isFavourite: false },
  ]);

  await button(page, /^Shop/).click();
  await page.getByLabel('Label').fill('Old shop');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, /^Shop/).click();
  await button(page, 'Delete this address').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No saved addresses')).toBeVisible();
});

test('Profile changes the name and number, and leads to support', async ({ customer }) => {
  const { page } = customer;
  await page.goto('/profile');
  await button(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  Aisha  binte Omar ');
  await button(page, 'Save').click();
  await expect(button(page, /^Name/)).toContainText('Aisha binte Omar');

  await button(page, 'Mobile number').click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('9123 4567');
  await button(page, 'Send code').click();
  await button(page, 'Fill in the code').click();
  await expect(button(page, 'Mobile number')).toContainText('9123 4567');
  expect(await customer.me()).toMatchObject({ name: 'Aisha binte Omar', phone: '+6591234567' });
  await expectAccessible(page);

  await button(page, 'Support chat').click();
  await expect(page).toHaveURL('/chat/support');
});

test('deleting an account waits for its order, is confirmed though the reply is lost, and leaves nothing', async ({
  customer,
  demo,
}) => {
  const { page } = customer;
  await customer.call(api.addresses.create, { body: { ...STOPS.orchard, label: 'Office' } });
  const order = await customer.bookPaid();
  await page.goto('/profile');
  await button(page, 'Delete account').click();
  await expect(page.getByText('An order is still open')).toBeVisible();
  await expect(page.getByText('for 24 months')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'View order').click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await page.goBack();

  await demo.drive(order.id, 'completed');
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await page.getByLabel('Type DELETE').fill('delete');
  await loseReply(page, '**/me');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page).toHaveURL('/welcome');

  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [customer.token, customer.user.id, 'Aisha', 'Orchard']) {
    expect(stored).not.toContain(trace);
  }
  const body = { email: 'aisha@example.com', password: TEST_PASSWORD };
  await expect(demo.call(api.auth.signIn, { body })).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
});

test('a deleted account’s draft goes from other devices, even one whose session had ended', async ({
  customer,
  demo,
  openDevice,
}) => {
  const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
  const tablet = await openDevice();
  await tablet.goto('/book');
  await signInByEmail(tablet, customer.user.email);
  await customer.page.goto('/book');
  for (const page of [customer.page, tablet]) await fillStops(page, ['AMK Hub']);
  const token = await tablet.evaluate(() => localStorage.getItem('hantar.token'));
  await new TestCustomer(demo.url, { token, user: customer.user }).call(api.auth.signOut);
  await expect(tablet.getByText('Your session has ended')).toBeVisible();
  expect(await stored(tablet)).toContain('AMK Hub');

  await customer.call(api.me.remove);
  await tablet.goto('/');
  for (const page of [customer.page, tablet]) {
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    expect(await stored(page)).not.toContain('AMK Hub');
  }
});

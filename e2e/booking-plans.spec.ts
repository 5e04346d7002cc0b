import { formatWeekday } from '@hantar/core';
import { TEST_PASSWORD } from '@hantar/testing';
import type { Locator, Page } from '@playwright/test';
import { giveContact, pasteList, searchFor, startSampleTrip } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { expectTracking, payByTestCard } from './support/payment.ts';
import { countSteps } from './support/steps.ts';

const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const field = (scope: Page | Locator, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

test('a first booking takes 18 taps and fields with sign-up, and a repeat takes 3', async ({
  page,
}) => {
  const { step, taken } = countSteps();
  const sheet = page.getByRole('dialog');
  const stop = (name: string) => page.getByRole('group', { name });

  await page.goto('/');
  await step(button(page, 'Create an account'));
  await step(field(page, 'Name'), 'Nora');
  await step(field(page, 'Email'), `${crypto.randomUUID()}@example.com`);
  await step(field(page, 'Password'), TEST_PASSWORD);
  await step(button(page, 'Create account'));
  await step(button(page, 'Enter the delivery address'));
  for (const place of ['Sengkang MRT', 'AMK Hub']) {
    await step(page.getByRole('searchbox'), place);
    await step(page.getByTestId('place-result').filter({ hasText: place }).first());
  }
  await step(field(stop('Pickup'), 'Contact phone'), '81234500');
  await step(field(stop('Drop-off 1'), 'Contact name'), 'Ben');
  await step(field(stop('Drop-off 1'), 'Contact phone'), '+65 8123-4501');
  await expectAccessible(page);
  await step(button(page, 'Get the quote'));
  await step(button(page, 'Continue · S$11.00'));
  await step(page.getByTestId('pay'));
  await step(button(sheet, 'Succeeds'));
  await step(button(sheet, /^Pay /));
  const first = await expectTracking(page);
  const firstSteps = taken();
  expect(firstSteps).toBeLessThanOrEqual(18);

  await page.goto('/profile/cards');
  await button(page, 'Add a card').click();
  await button(sheet, 'Succeeds').click();
  await button(sheet, 'Save card').click();
  await expect(page.getByText('Visa ending 4242')).toBeVisible();
  await page.goto('/');
  await step(button(page, /^Book again/));
  await step(button(page, 'Continue · S$11.00'));
  await expect(radio(page, /Visa ending/)).toBeChecked();
  await step(page.getByTestId('pay'));
  expect(await expectTracking(page)).not.toBe(first);
  expect(taken() - firstSteps).toBeLessThanOrEqual(4);
});

test('stops that are added in two tabs are all kept, with their windows', async ({
  customer: { page },
}) => {
  await startSampleTrip(page);
  const other = await page.context().newPage();
  await other.goto('/book');
  for (const [tab, place] of [
    [other, 'Jewel'],
    [page, 'Nex'],
  ] as const) {
    await button(tab, /^Add \(/).click();
    await searchFor(tab, place);
    await tab.getByLabel('Delivery window').fill('2 to 4');
    await giveContact(tab, 'Ben');
  }
  await page.reload();
  for (const tab of [page, other]) {
    await expect(tab.getByTestId('stop-row')).toContainText([
      /Sengkang/,
      /Jewel.*2\spm\s–\s4\spm/,
      /Nex.*2\spm\s–\s4\spm/,
    ]);
  }
});

test('18 cake orders with windows become a paid Saturday booking, each with its time', async ({
  customer,
}) => {
  const { page } = customer;
  const windows = ['10-12', '2pm to 4pm', 'before 11.30', 'any time'];
  const rows = Array.from({ length: 18 }, (_, n) =>
    [
      `A-${n}`,
      'Aisha',
      81234501 + n,
      `Singapore ${560101 + n}`,
      'Pandan cake',
      windows[n % 4],
    ].join('\t'),
  );
  await button(page, 'Book now').click();
  await button(page, /^Pickup/).click();
  await searchFor(page, 'AMK Hub');
  await giveContact(page, 'Siti');
  await pasteList(page, ['Order\tName\tPhone\tAddress\tItem\tDeliver between', ...rows]);
  await button(page, 'Add 18 drop-offs').click();
  await button(page, 'Return to pickup').click();
  await button(page, 'Choose a vehicle').click();
  for (const choice of ['Scheduled', /^Sat/, '10 am']) await radio(page, choice).click();
  await page.getByTestId('window-advice').getByRole('button').click();
  await button(page, 'Get the quote').click();
  await button(page, /^Show all 20/).click();
  await expect(page.getByTestId('quote').getByText(/^\d+:\d\d [ap]m$/)).toHaveCount(20);
  await button(page, /^Continue · /).click();
  await payByTestCard(page);

  const order = await customer.order(await expectTracking(page));
  expect(order).toMatchObject({ vehicle: 'mpv', parcels: [{ name: 'Cake', count: 18 }] });
  expect(formatWeekday(order.scheduledAt)).toMatch(/^Sat/);
  expect(order.stops.filter(({ window, isLate }) => window && !isLate)).toHaveLength(14);
  expect(order.stops.at(-1).line).toContain('AMK Hub');
});

import { api, formatWeekday, MINUTE, timeOfDay } from '@hantar/core';
import type { Locator, Page } from '@playwright/test';
import { signInByEmail } from './support/accounts.ts';
import { fillStops, getQuote, giveContact, searchFor, startSampleTrip } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { expectTracking, payByTestCard } from './support/payment.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const total = (page: Page) => page.getByTestId('price-total');

/** Presses Tab until the control has the focus, and then a key on it. */
async function tabTo(control: Locator, key = 'Enter') {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  await expect(async () => {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await keyboard.press('Tab');
    throw new Error('The control does not have the focus.');
  }).toPass({ intervals: [0], timeout: 30_000 });
  await keyboard.press(key);
}

test('Acceptance 4: a time 10 minutes ahead is refused', async ({ customer: { page }, demo }) => {
  await startSampleTrip(page);
  await button(page, 'Choose a vehicle').click();
  await page.getByRole('radio', { name: 'Scheduled' }).click();
  const soon = demo.clock.now().getTime() + 10 * MINUTE;
  await page.getByRole('combobox', { name: 'Date' }).selectOption(formatWeekday(soon));
  await page.getByLabel('Pickup time').fill(timeOfDay(soon));

  await expect(page.getByText('Choose a time at least 30 minutes ahead.')).toBeVisible();
  await expect(button(page, 'Get the quote')).toBeDisabled();
  await expectAccessible(page);
});

test('Acceptance 5: an emergency motorcycle over 10 km is SGD 16.50', async ({ customer }) => {
  const { page } = customer;
  await button(page, /^Emergency/).click();
  await fillStops(page);
  await page.reload();
  await getQuote(page);
  await expect(total(page)).toContainText('SGD 16.50');
  await expectAccessible(page);

  await button(page, 'Continue · S$16.50').click();
  await payByTestCard(page);
  expect(await customer.order(await expectTracking(page))).toMatchObject({ totalCents: 1650 });
  await page.goto('/book');
  await expect(button(page, 'Try a sample trip')).toBeVisible();
});

test('stops are dragged, moved, optimised, removed and brought back', async ({
  customer: { page },
}) => {
  const expectDrops = (...names: string[]) =>
    expect(page.getByTestId('stop-row')).toContainText(['AMK Hub', ...names]);
  await button(page, 'Book now').click();
  await fillStops(page, ['AMK Hub', 'Jewel', 'Nex', 'Tampines Mall']);

  await page.getByRole('switch', { name: /Would save [\d.]+ km and S\$/ }).click();
  await expectDrops('Nex', 'Tampines Mall', 'Jewel');
  await page.getByRole('switch', { name: 'Optimise route' }).click();
  await expectDrops('Jewel', 'Nex', 'Tampines Mall');

  const target = await button(page, 'Move or remove drop-off 3').boundingBox();
  await button(page, 'Move or remove drop-off 1').hover();
  await page.mouse.down();
  await page.mouse.move(target!.x + 20, target!.y + 30, { steps: 20 });
  await page.mouse.up();
  await expectDrops('Nex', 'Tampines Mall', 'Jewel');

  // A short drag ends on the handle that it began on, which a browser also reports as a click.
  await button(page, 'Move or remove drop-off 1').hover({ position: { x: 22, y: 14 } });
  const held = await button(page, 'Move or remove drop-off 1').boundingBox();
  await page.mouse.down();
  await page.mouse.move(held!.x + 22, held!.y + 28, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Move or remove drop-off 2').click();
  await button(page, 'Move up').click();
  await button(page, 'Move or remove drop-off 2').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByTestId('stop-row')).toHaveCount(3);
  await button(page, 'Undo').click();
  await expectDrops('Tampines Mall', 'Nex', 'Jewel');
});

test('a late quote for an old address is never shown', async ({ customer }) => {
  const { page } = customer;
  await startSampleTrip(page);
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/quotes', (route) => released.then(() => route.continue()), { times: 1 });
  await button(page, 'Choose a vehicle').click();
  const asked = page.waitForRequest('**/quotes');
  await button(page, 'Get the quote').click();
  const first = await asked;

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, /^Drop-off 1,/).click();
  await button(page, /Change$/).click();
  await searchFor(page, 'Jewel');
  await giveContact(page, 'Ben');
  await getQuote(page);
  release();
  await (await first.response())?.finished();

  await button(page, /^Continue · /).click();
  await payByTestCard(page);
  const order = await customer.order(await expectTracking(page));
  expect(order.stops[1]?.line).toContain('Jewel');
  expect(order.totalCents).toBe(500 + Math.round(order.distanceKm * 60));
});

test('a whole booking is made by keyboard alone, with location denied', async ({ customer }) => {
  const { page } = customer;
  const { keyboard } = page;
  async function enterStop(search: string, name: string) {
    await keyboard.type(search);
    await tabTo(page.getByTestId('place-result').filter({ hasText: name }).first());
    await tabTo(page.getByLabel('Contact name'), 'ControlOrMeta+a');
    await keyboard.type(`At ${name}`);
    await keyboard.press('Tab');
    await keyboard.type('81234501\n');
  }
  await page.context().grantPermissions([]);
  await tabTo(button(page, 'Book now'));
  await tabTo(button(page, /^Pickup/));
  await tabTo(button(page, 'Use my current location'));
  await expect(page.getByText(/Location is blocked/)).toBeVisible();
  await expectAccessible(page);
  await tabTo(page.getByRole('searchbox'), 'End');
  await enterStop('569933', 'AMK Hub');
  await tabTo(button(page, /^Drop-off 1/));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await enterStop('sengkang mrt', 'Sengkang MRT');

  await tabTo(button(page, 'Choose a vehicle'));
  await tabTo(page.getByRole('radio', { name: /^Motorcycle/ }), 'ArrowDown');
  await tabTo(button(page, 'Get the quote'));
  await tabTo(button(page, 'Continue · S$16.00'));
  await tabTo(page.getByTestId('pay'));
  await tabTo(page.getByRole('dialog').getByRole('button', { name: 'Succeeds', exact: true }));
  await tabTo(page.getByRole('dialog').getByRole('button', { name: /^Pay / }));
  expect(await customer.order(await expectTracking(page))).toMatchObject({
    vehicle: 'car',
    stops: [{ contactName: 'At AMK Hub' }, { contactName: 'At Sengkang MRT' }],
  });
});

test('the draft outlasts a failed payment and an expired session', async ({ customer, demo }) => {
  const { page, user } = customer;
  await demo.giveVoucher(customer, 500);
  await startSampleTrip(page);
  await getQuote(page);
  await button(page, 'Apply').click();
  await button(page, 'Continue · S$6.00').click();
  await payByTestCard(page, 'No funds');
  await expect(page.getByRole('alert')).toContainText('does not have enough funds');

  await button(page, 'Back').click();
  await expect(total(page)).toContainText('SGD 6.00');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: /^Van/ }).click();
  await button(page, 'Get the quote').click();
  await button(page, 'Quote without it').click();
  await button(page, 'Cancel it').click();
  await button(page, 'Yes, cancel order').click();
  await expect(page.getByText('Use your S$5 voucher')).toBeVisible();

  await customer.call(api.auth.signOut);
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await signInByEmail(page, user.email);
  await button(page, /^Continue your booking/).click();
  await getQuote(page);
  await expect(page.getByTestId('quote')).toContainText(/Van · Now.*AMK Hub.*Sengkang MRT/);
});

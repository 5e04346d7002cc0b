import { api, formatKm, formatMoney } from '@hantar/core';
import { givePoints, giveVoucher } from '@hantar/server/testing';
import { STOPS } from '@hantar/testing';
import type { Page } from '@playwright/test';
import { signUpByEmail } from './support/accounts.ts';
import { fillStops, getQuote, giveContact } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';

const { orchard, toaPayoh, serangoon, tampines } = STOPS;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

function linkTo([pickup, ...drops], extra = {}) {
  const write = ({ lat, lng, line }) => `${lat},${lng},,${line}`;
  const query = { from: write(pickup), to: drops.map(write).join('|'), ...extra };
  return `/calculator?${new URLSearchParams(query)}`;
}

/** One tap, once the picker is open. */
async function pick(page: Page, name: string) {
  await page.getByPlaceholder('Address, place or postal code').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

async function expectPrices(page: Page, cents: number[]) {
  await expect(page.getByRole('radiogroup', { name: 'Vehicle' }).getByRole('radio')).toHaveText(
    cents.map((amount) => new RegExp(`(?<!from)${formatMoney(amount).replace('$', '\\$')}$`)),
  );
}

async function estimateFor(demo, stops, optimise = false) {
  const estimate = await demo.call(api.estimates.create, {
    body: { type: 'now', stops, optimise },
  });
  return { km: estimate.distanceKm, cents: estimate.items.map(({ totalCents }) => totalCents) };
}

test('a visitor gets five prices within four taps of opening the app', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Check a price').click();
  await button(page, 'Pick up from').click();
  await pick(page, 'AMK Hub');
  await expect(page.getByRole('heading', { name: 'Drop-off 1' })).toBeVisible();
  await pick(page, 'Sengkang MRT');

  await expectPrices(page, [1100, 1600, 2400, 4000, 7000]);
  await expect(page.getByTestId('route-summary')).toContainText('10.0 km');
  await expect(page.getByTestId('route-map').getByTestId('stop-marker-1')).toBeVisible();
  await expect(page.getByTestId('route-map')).toBeInViewport({ ratio: 1 });
  await expect(radio(page, /^Car,/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('arrival')).toHaveText([/\d:\d\d [ap]m/, /\d:\d\d [ap]m/]);
  await expectAccessible(page);

  await radio(page, /^Car/).click();
  await expect(page.getByTestId(/^price-/)).toHaveText([
    'BaseS$8.00',
    'Distance, 10.0 km × S$0.80S$8.00',
  ]);
});

test('by distance, prices follow each keystroke with no request, offline too', async ({
  page,
  context,
}) => {
  await page.goto('/calculator');
  await radio(page, 'By distance').click();
  const requests: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && requests.push(request.url()));

  const distance = field(page, 'Distance');
  await distance.pressSequentially('5');
  await expectPrices(page, [800, 1200, 1900, 3250, 5750]);
  await distance.pressSequentially('.2');
  await expect(radio(page, 'Motorcycle, S$8.12')).toBeChecked();

  await distance.fill('7,3');
  await radio(page, 'Emergency').click();
  await radio(page, 'Lorry, S$94.88').click();
  await expect(page.getByTestId(/^price-/)).toHaveText([
    'BaseS$45.00',
    'Distance, 7.3 km × S$2.50S$18.25',
    'Emergency surcharge, +50%S$31.63',
  ]);
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner')).toContainText('rate card saved on this device');
  await distance.fill('23.5');
  await radio(page, 'Scheduled').click();
  await button(page, 'Increase drop-offs').dblclick();
  await radio(page, 'Car, S$32.80').click();
  await expect(page.getByTestId('price-slot')).toContainText('Free');
  await expect(button(page, 'Book this car')).toBeDisabled();
  expect(requests).toEqual([]);

  await radio(page, 'By route').click();
  await button(page, 'Enter a distance').click();
  await distance.fill('far');
  await distance.blur();
  await expect(page.getByRole('alert')).toHaveText('Type one distance, such as 12.5.');
  await expect(page.getByRole('radiogroup', { name: 'Vehicle' })).not.toContainText('S$');
});

test('a parcel marks the cheapest vehicle that fits, and says why others do not', async ({
  page,
}) => {
  await page.goto('/calculator?km=10');
  await button(page, 'Enter measures').click();
  await field(page, 'Parcel size').fill('200x100');
  await expect(button(page, 'Check the measures')).toBeDisabled();
  await field(page, 'Parcel size').fill('sofa');
  await button(page, 'Sofa: use its typical size').click();
  await expect(page.getByTestId(/^vehicle-/).first()).toContainText('LorryCheapest fit');

  await field(page, 'Parcel size').fill('');
  await field(page, 'Weight').fill('12kg');
  await expect(radio(page, 'Car, S$16.00, Cheapest fit')).toBeChecked();
  await expect(radio(page, /Motorcycle.*Too heavy: takes 8 kg/)).toBeDisabled();

  await field(page, 'Weight').fill('800g');
  await field(page, 'Parcel size').fill('25cm x 1m x 250mm');
  await expect(page.getByText('Read as 0.8 kg.')).toBeVisible();
  await expect(radio(page, /MPV.*Cheapest fit/)).toBeChecked();
  await expect(radio(page, /Car.*Too big: takes 70 × 50 × 50 cm/)).toBeVisible();

  await field(page, 'Parcel size').fill('1.2 x 0.8 x 0.5');
  await expect(page.getByText('Is that in metres or centimetres?')).toBeVisible();
  await expect(page.getByText('Cheapest fit')).toBeHidden();

  await field(page, 'Weight').fill('1,201 kg');
  await expect(page.getByText('No vehicle takes all of this')).toBeVisible();
  await expectAccessible(page);
});

test('optimising shows its saving, and a link reopens the calculation', async ({
  page,
  demo,
  context,
  openDevice,
}) => {
  const stops = [orchard, tampines, toaPayoh, serangoon];
  const entered = await estimateFor(demo, stops);
  const shortest = await estimateFor(demo, stops, true);
  const saving = `${formatKm(entered.km - shortest.km)} and ${formatMoney(entered.cents[3] - shortest.cents[3])} by van`;

  await page.goto(linkTo(stops, { type: 'teleport' }));
  await expect(page.getByText('Please check the kind of delivery.')).toBeVisible();
  await expectPrices(page, entered.cents);
  await radio(page, /^Van/).click();
  await page.getByRole('switch', { name: `Would save ${saving}` }).click();
  await expectPrices(page, shortest.cents);
  await expect(button(page, 'Drop-off 3: Tampines Mall')).toBeVisible();

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share this calculation').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page).toHaveURL(/vehicle=van/);

  const friend = await openDevice();
  await friend.goto(link);
  await expect(friend.getByRole('switch', { name: `Saves ${saving}` })).toBeChecked();
  await expect(radio(friend, /^Van/)).toBeChecked();
  await expectPrices(friend, shortest.cents);
  await expectAccessible(friend);

  await button(friend, 'Remove Tampines Mall').click();
  await expectPrices(friend, (await estimateFor(demo, [orchard, toaPayoh, serangoon], true)).cents);
});

test('a route that cannot be priced says why, and a 25th drop-off is refused', async ({ page }) => {
  await page.goto(linkTo([orchard, orchard]));
  await expect(page.getByRole('alert')).toContainText('at the same place as the stop before it');

  await page.goto(linkTo([orchard, { line: 'Buoy', lat: 1.26, lng: 103.95 }]));
  await expect(page.getByRole('alert')).toContainText('Drop-off 1 is in the sea');

  await page.goto(linkTo(Array.from({ length: 25 }, (_, seq) => (seq % 2 ? toaPayoh : orchard))));
  await expect(radio(page, /^Motorcycle, S/)).toBeInViewport();
  await radio(page, /^Van/).click();
  await expect(page.getByTestId('price-stops')).toContainText('23 × S$3.00');
  await button(page, 'Show 23 more drop-offs').click();
  await expect(button(page, /^Drop-off \d+:/)).toHaveCount(24);
  await expect(button(page, 'Add a drop-off')).toBeDisabled();
  await expect(page.getByText('at most 24 drop-offs')).toBeVisible();
});

test('a late reply never overwrites a newer one', async ({ page, demo }) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/estimates', (route) => released.then(() => route.continue()), { times: 1 });
  const slow = page.waitForRequest('**/estimates');
  const [hub] = (await demo.call(api.places.search, { query: { q: 'AMK Hub' } })).items;
  await page.goto(linkTo([hub, tampines]));
  await expect(page.getByText('Finding the route…')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Vehicle' })).not.toContainText('S$');

  await button(page, 'Drop-off 1: Tampines Mall').click();
  await pick(page, 'Sengkang MRT');
  await expectPrices(page, [1100, 1600, 2400, 4000, 7000]);

  release();
  await (await (await slow).response()).finished();
  await radio(page, 'Emergency').click();
  await expectPrices(page, [1650, 2400, 3600, 6000, 10_500]);
});

test('a customer sees their points and best voucher, and books with it by distance', async ({
  customer,
  demo,
}) => {
  const { page, user } = customer;
  await givePoints(demo.server.services, user.id, 1000);
  await button(page, 'Check a price').click();
  await radio(page, 'By distance').click();
  await field(page, 'Distance').fill('25');
  await expect(page.getByTestId('points-to-earn')).toHaveText(/Silver × 1.25.*25 points/);

  for (const cents of [300, 1000, 500]) await giveVoucher(demo.server.services, user.id, cents);
  await expect(page.getByTestId('with-voucher')).toHaveText(/S\$10 voucher.*S\$10\.00/);
  await expect(page.getByTestId('points-to-earn')).toContainText('12 points');

  await field(page, 'Distance').fill('5');
  await expect(page.getByText('S$2.00 of the voucher would be lost.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Increase drop-offs').click();
  await button(page, 'Book this motorcycle').click();
  await fillStops(page);
  await button(page, /^Drop-off 2, .*You priced 2 drop-offs: 1 to go/).click();
  await pick(page, 'Jewel');
  await giveContact(page, 'Ben');
  await getQuote(page);
  await expect(page.getByTestId('price-voucher')).toContainText('−S$10.00');
});

test('"Book this" carries a whole calculation through sign-up and a reload', async ({
  page,
  demo,
}) => {
  const stops = [orchard, tampines, toaPayoh];
  const total = formatMoney((await estimateFor(demo, stops, true)).cents[3] * 1.5);
  await page.goto(linkTo(stops, { type: 'emergency', optimise: 'yes', weight: '60' }));
  await button(page, `Book this van · ${total}`).click();
  await expect(page).toHaveURL('/sign-up');
  await page.reload();
  await signUpByEmail(page, 'Mei Lin');

  await expect(page).toHaveURL('/book');
  await expect(page.getByRole('switch', { name: 'Optimise route' })).toBeChecked();
  for (const { line, contactName } of stops) {
    await button(page, new RegExp(`^(Pickup|Drop-off \\d), ${line}`)).click();
    await giveContact(page, contactName);
  }
  await button(page, 'Choose a vehicle').click();
  await expect(radio(page, 'Emergency')).toBeChecked();
  await expect(radio(page, `Van, ${total}, Cheapest fit`)).toBeChecked();
  await expect(radio(page, /^MPV.*Too heavy/)).toBeDisabled();
  await button(page, 'Change Parcel, 60 kg').click();
  await field(page, 'Parcel size').fill('200x100');
  await expect(button(page, 'Get the quote')).toBeDisabled();
  await field(page, 'Parcel size').fill('');
  await button(page, 'Get the quote').click();
  await expect(page.getByTestId('price-total')).toContainText(total.replace('S$', 'SGD '));
});

test('"Book this" keeps the drop-offs that were priced by distance through a reload', async ({
  page,
}) => {
  await page.goto('/calculator');
  await radio(page, 'By distance').click();
  await field(page, 'Distance').fill('5');
  await button(page, 'Increase drop-offs').click();
  await button(page, 'Book this motorcycle').click();
  await expect(page).toHaveURL('/sign-up');
  await page.reload();
  await signUpByEmail(page, 'Mei Lin');

  await fillStops(page);
  await expect(button(page, /^Drop-off 2, .*You priced 2 drop-offs: 1 to go/)).toBeVisible();
});

import { sandboxApi, SECOND } from '@hantar/core';
import { STOPS, TestDriver, type TestDemo } from '@hantar/testing';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test, type Customer } from './support/index.ts';

const THREE_DROPS = [STOPS.orchard, STOPS.toaPayoh, STOPS.serangoon, STOPS.angMoKio];

async function track(customer: Customer, changes = {}) {
  const { id } = await customer.bookPaid(changes);
  await customer.page.goto(`/track/${id}`);
  await expect(customer.page.getByTestId('tracking-phase')).toBeVisible();
  return id;
}

const headline = (page: Page) => page.getByRole('heading', { level: 1 });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const moveDriver = (demo: TestDemo, id: string, share: number) =>
  demo.call(sandboxApi.moveDriver, { params: { id }, body: { share } });

/** How far the driver is from the first drop-off, in lengths of the first leg, whatever the camera does. */
async function shareLeft(page: Page) {
  const [driver, pickup, drop] = await Promise.all(
    ['driver-marker', 'stop-marker-0', 'stop-marker-1'].map(async (id) => {
      const box = await page.getByTestId(id).boundingBox();
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    }),
  );
  const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
  return gap(driver, drop) / gap(pickup, drop);
}

test('Acceptance 7: the marker moves when the driver reports a position', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  const id = await track(customer);
  await expect(headline(page)).toHaveText('Finding a driver');
  await expect(page.getByText(/\d:\d\d left/)).toBeVisible();
  await expectAccessible(page);

  await demo.drive(id, 'assigned');
  await expect(headline(page)).toHaveText(/Pickup in \d+ min/);
  await expect(page.getByTestId('driver-card')).toContainText(/Demo driver \d+.*FBR \d{4} T/);
  await expectAccessible(page);

  const { lat, lng } = STOPS.toaPayoh;
  await expect.poll(() => shareLeft(page)).toBeGreaterThan(0.4);
  await demo.call(sandboxApi.moveDriver, { params: { id }, body: { lat, lng } });
  await expect.poll(() => shareLeft(page)).toBeLessThan(0.05);
});

test('each stop gets an arrival time, then its outcome and photo', async ({ demo, customer }) => {
  const { page } = customer;
  const id = await track(customer, { stops: THREE_DROPS });
  const stop = (seq: number) => page.getByTestId(`stop-progress-${seq}`);
  const driver = new TestDriver(demo);

  await driver.take(id);
  await driver.arrive(id, 0);
  await expect(headline(page)).toHaveText('Your driver is here');
  await driver.finish(id, 0);
  await driver.report(id, STOPS.orchard);
  await expect(headline(page)).toHaveText(/Drop-off 1 in ([3-9]|\d\d) min/);
  await expect(stop(3)).toContainText(/about 10:\d\d am/);
  await driver.report(id, STOPS.toaPayoh);
  await expect(headline(page)).toHaveText('Drop-off 1 in 1 min');

  await driver.deliver(id, 1);
  await driver.fail(id, 2, 'Gate locked');
  await expect(stop(1)).toContainText(/Delivered 10:\d\d am/);
  await expect(stop(2)).toContainText(/Not delivered .* Gate locked/);
  await driver.deliver(id, 3);
  await expect(headline(page)).toHaveText('2 of 3 delivered');
  await expect(page.getByTestId('driver-marker')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Show more details').click();
  await button(page, 'Photo of drop-off 1').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('a position renders the map and the arrival times, and nothing else', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  const id = await track(customer, { stops: THREE_DROPS });
  await demo.drive(id, 'picked_up');
  await expect(headline(page)).toHaveText(/Drop-off 1 in ([3-9]|\d\d) min/);
  await expect(page.getByTestId('demo-controls')).toBeAttached();

  // React keeps each element's props on it, and replaces them whenever it renders that element.
  const renderedSince = await page.getByTestId('tracking-screen').evaluateHandle((screen) => {
    const propsOf = (node) => node[Object.keys(node).find((key) => key.startsWith('__reactProps'))];
    const nodes = [screen, ...screen.querySelectorAll('*')].filter(
      (node) => !node.closest('[data-testid=route-map]'),
    );
    let before = nodes.map(propsOf);
    return () => {
      const rendered = nodes.filter((node, index) => propsOf(node) !== before[index]);
      before = nodes.map(propsOf);
      return rendered.map((node) => node.textContent);
    };
  });

  // A reply that is still on its way would render more, so the screen gets time to settle.
  let atStop = false;
  await expect(async () => {
    atStop = !atStop;
    await renderedSince.evaluate((read) => read());
    await moveDriver(demo, id, atStop ? 1 : 0);
    await expect(headline(page)).toHaveText(atStop ? / 1 min/ : /in ([3-9]|\d\d) min/);
    const time = expect.stringMatching(/^about \d+:\d\d am$/);
    expect(await renderedSince.evaluate((read) => read())).toEqual([
      '',
      expect.stringMatching(/^Arrives \d+:\d\d am$/),
      expect.stringMatching(/^Drop-off 1 in \d+ min$/),
      ...[time, time, time],
    ]);
  }).toPass({ timeout: 30_000 });
});

test('a frozen map says so, and catches up when the network returns', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  let silent = false;
  await page.routeWebSocket('**/socket', (socket) => {
    // A socket that has once been silent stays dead, as after a change of network.
    let dead = false;
    socket.connectToServer().onMessage((message) => {
      dead ||= silent;
      if (!dead) socket.send(message);
    });
  });
  await page.route(/\/orders/, (route) =>
    silent ? route.abort('internetdisconnected') : route.continue(),
  );
  await page.clock.install();
  const id = await track(customer);
  await demo.drive(id, 'assigned');
  await expect(headline(page)).toHaveText(/Pickup in/);
  await expect(button(page, 'Cancel order')).toBeEnabled();

  silent = true;
  await demo.drive(id, 'picked_up');
  await demo.advance(90 * SECOND);
  await moveDriver(demo, id, 0.9);
  await page.clock.fastForward(90 * SECOND);
  await expect(page.getByText(/Last updated 10:\d\d am/)).toBeVisible();
  await expect(headline(page)).toHaveText(/Pickup was due/);

  silent = false;
  await expect(async () => {
    await page.clock.fastForward(5 * SECOND);
    await expect(page.getByTestId('tracking-phase')).toHaveText('Picked up', { timeout: 500 });
  }).toPass();
  await expect(page.getByText('Last updated')).toBeHidden();
  await expect.poll(() => shareLeft(page)).toBeLessThan(0.3);
  await expect(button(page, 'Cancel order')).toBeDisabled();
});

test('the last snapshot shows on a start with no server, and no map', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  const id = await track(customer);
  await demo.drive(id, 'picked_up');
  await moveDriver(demo, id, 1);
  await expect(headline(page)).toHaveText('Drop-off 1 in 1 min');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/status\W+picked_up/);

  await page.routeWebSocket('**/socket', (socket) => socket.close());
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.abort('internetdisconnected')
      : route.continue(),
  );
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  const banner = await page.getByTestId('offline-banner').boundingBox();
  expect(banner.y, 'in the sheet, clear of the map').toBeGreaterThan(
    (await headline(page).boundingBox()).y,
  );
  await expect(headline(page)).toHaveText('Drop-off 1 in 1 min');
  await expect(page.getByTestId('driver-card')).toBeVisible();
  await expect(page.getByTestId('stop-progress-1')).toContainText('Toa Payoh Central');
});

test('a scheduled order waits, loses its driver, finds none, and is retried in one tap', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  const scheduledAt = '2027-01-06T14:00:00+08:00';
  const id = await track(customer, { type: 'scheduled', scheduledAt });
  await expect(headline(page)).toHaveText('Pickup Wed 6 Jan, 2:00 pm');
  await button(page, 'Skip to the search').click();
  await expect(headline(page)).toHaveText('Finding a driver');

  await demo.drive(id, 'assigned');
  await button(page, 'Driver drops out').click();
  await expect(headline(page)).toHaveText('Finding another driver');
  await expect(page.getByTestId('driver-marker')).toBeHidden();

  await button(page, /^No driver/).click();
  await expect(headline(page)).toHaveText('No driver found');
  await expect(
    page
      .getByTestId('tracking-screen')
      .getByText(/refund/i)
      .first(),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(page).toHaveURL(/\/book\/quote$/);
  await expect(page.getByText(/^SGD \d/).first()).toBeVisible();
});

test('recipients are told one by one, and each follows their own stop without an account', async ({
  demo,
  customer,
  openDevice,
}) => {
  const { page } = customer;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const id = await track(customer, { stops: THREE_DROPS });
  await button(page, 'Share with recipients').click();
  await page.evaluate(() => (window.open = (url) => void (document.body.dataset.opened = url)));
  const expectOpened = (url) => expect(page.locator('body')).toHaveAttribute('data-opened', url);
  await button(page, 'Send next').click();
  await expectOpened(/^https:\/\/wa\.me\/6581234501\?text=From%20Test%3A%20today%2C%20about%2010/);
  await expect(page.getByText('1 of 3 shared')).toBeVisible();
  await page.getByRole('radio', { name: 'SMS' }).click();
  await button(page, 'Send next').click();
  await expectOpened(/^sms:\+6581234502\?&body=From/);
  await expect(page.getByText('2 of 3 shared')).toBeVisible();
  await page.reload();
  await expect(button(page, /^Shared with/)).toHaveCount(2);
  await button(page, 'Copy all').click();
  await expect(page.getByText('3 messages copied')).toBeVisible();
  const [url] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);

  const recipient = await openDevice();
  await recipient.goto(url);
  await expect(headline(recipient)).toHaveText('A parcel is booked for you');
  await demo.drive(id, 'picked_up');
  await moveDriver(demo, id, 0.5);
  await expect(recipient.getByRole('img', { name: 'Driver', exact: true })).toBeVisible();
  await expect(recipient.getByText(/Arriving in \d+ min/)).toBeVisible();
  await expectAccessible(recipient);

  await demo.drive(id, 'completed');
  await expect(headline(recipient)).toHaveText('Delivered');
  await expect(recipient.getByAltText(/photo/)).toHaveJSProperty('naturalWidth', 320);
});

test('several active orders update live on Home', async ({ demo, customer }) => {
  const { page } = customer;
  const [first, second] = [await customer.bookPaid(), await customer.bookPaid()];
  const card = ({ id }) => page.getByTestId(`order-${id}`);
  await demo.drive(first.id, 'assigned');
  await demo.drive(second.id, 'picked_up');
  await expect(card(first)).toContainText(/Pickup in \d+ min/);
  await expect(card(second)).toContainText(/Drop-off 1 in ([3-9]|\d\d) min/);
  await moveDriver(demo, second.id, 1);
  await expect(card(second)).toContainText('Drop-off 1 in 1 min');
});

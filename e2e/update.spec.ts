// What browsers go through when the operator installs a new release.
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WEB_ROOT } from '../scripts/lib/web-build.ts';
import { composer } from './support/chat.ts';
import { test as demoTest, expect } from './support/index.ts';
import { pageKept } from './support/offline.ts';

const NEW = 'new-';

const test = demoTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  demoOptions: async ({}, use, { outputDir }) => {
    const webRoot = path.join(outputDir, 'web');
    cpSync(WEB_ROOT, webRoot, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await use({ webRoot });
    rmSync(webRoot, { recursive: true });
  },
});

/** Gives every script and style a new name, so that the server has none of the old ones. */
function installRelease({ webRoot }) {
  const assets = readdirSync(path.join(webRoot, 'assets'));
  const renamed = (text) => text.replace(RegExp(assets.join('|'), 'g'), `${NEW}$&`);
  for (const file of ['index.html', 'service-worker.js', ...assets.map((it) => `assets/${it}`)]) {
    const text = renamed(readFileSync(path.join(webRoot, file), 'utf8'));
    rmSync(path.join(webRoot, file));
    // The worker knows the page by a hash of it.
    writeFileSync(
      path.join(webRoot, renamed(file)),
      text.replace(/(?<=revision:.)[\da-f]{64}/g, NEW),
    );
  }
}

const scriptOf = (page) => page.locator('script[src]').first().getAttribute('src');

function keptFiles(page) {
  return page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });
}

/** Goes to a screen without loading the page again. */
function follow(page, to) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, to);
}

test('after an update, screens open offline in a new tab and in one that was open throughout', async ({
  demo,
  demoOptions,
  customer,
  context,
  pageErrors,
}) => {
  const { id } = await customer.bookPaid();
  await demo.drive(id, 'assigned');
  const heading = (name) => (page) => page.getByRole('heading', { name, exact: true });
  const offlineScreens = {
    '/orders': (page) => page.getByTestId('order-list').getByTestId(`order-${id}`),
    [`/track/${id}`]: (page) => page.getByLabel('Map of the route'),
    '/chat/support': composer,
    '/notifications': heading('Notifications'),
    '/book': (page) => page.getByText('Booking needs a connection.').filter({ visible: true }),
    '/rewards': heading('Rewards'),
    '/profile': (page) => page.getByRole('button', { name: 'Sign out', exact: true }),
  };
  const oldTab = customer.page;
  await pageKept(oldTab);
  const oldScript = await scriptOf(oldTab);
  expect(await keptFiles(oldTab)).toContain(oldScript);

  installRelease(demoOptions);
  const newTab = await context.newPage();
  await newTab.goto('/');
  expect(await scriptOf(newTab)).toContain(NEW);
  await expect(newTab.getByTestId(`order-${id}`)).toBeVisible();
  await expect.poll(() => keptFiles(newTab)).not.toContain(oldScript);

  pageErrors.allowServerOutage();
  await demo.restart(async () => {
    for (const [url, contentOf] of Object.entries(offlineScreens)) {
      await follow(oldTab, url);
      await expect(contentOf(oldTab)).toBeVisible();
      await newTab.goto(url);
      await expect(contentOf(newTab)).toBeVisible();
    }
    expect(await scriptOf(oldTab)).toBe(oldScript);
    expect(await scriptOf(newTab)).toContain(NEW);
  });
});

test('a visitor’s tab takes the new release when it needs a screen that the update removed', async ({
  demoOptions,
  page,
  pageErrors,
}) => {
  pageErrors.allow(/^(404 for|Refused to apply style from) .*\/assets\//);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
  installRelease(demoOptions);
  await follow(page, '/calculator');
  await expect(page.getByRole('heading', { name: 'Price calculator' })).toBeVisible();
  expect(await scriptOf(page)).toContain(NEW);
});

test('a screen whose code does not come reloads the page only once, and can be tried again', async ({
  page,
}) => {
  let loads = 0;
  page.on('request', (request) => (loads += Number(request.isNavigationRequest())));
  await page.route('**/assets/booking-*', (route) => route.abort('internetdisconnected'));
  await page.goto('/calculator', { waitUntil: 'commit' });
  await expect(page.getByText('This did not load')).toBeVisible();
  await expect.poll(() => loads).toBe(2);
  await expect(page.getByText('This did not load')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'Price calculator' })).toBeVisible();
  expect(loads).toBe(3);
});

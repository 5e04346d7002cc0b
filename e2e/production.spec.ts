// The app as an operator runs it: in production mode, with the stand-ins as outside parties.
import { api, formatTotal, LEGAL_PAGES, sandboxApi } from '@hantar/core';
import { payerApi, TEST_CARDS } from '@hantar/core/test-payer';
import { signUpAt, startTestProduction, submitCard, trip } from '@hantar/testing';
import { WEB_ROOT } from '../scripts/lib/web-build.ts';
import { giveContact, searchFor } from './support/booking.ts';
import { test as demoTest, expect, expectTracking } from './support/index.ts';
import { screensLoaded } from './support/offline.ts';
import { signedInState } from './support/session.ts';

const test = demoTest.extend({
  settings: [{}, { option: true }],
  baseURL: async ({ settings }, use) => {
    const production = await startTestProduction(settings, WEB_ROOT);
    await use(production.url);
    await production.close();
  },
});

const TEST_SHEET_TRACES = [TEST_CARDS.succeeds, payerApi.confirm.path, 'Security code'];
const CONTROLS_TRACES = ['Demo controls', sandboxApi.clock.path];
const OUTBOX_TRACE = 'Demo outbox';
const DEMO_TRACES = [...TEST_SHEET_TRACES, ...CONTROLS_TRACES, OUTBOX_TRACE];

/** Gives a way to ask which traces of the demo are in the scripts that the page has loaded. */
function watchScripts(page) {
  const urls = new Set<string>();
  // The context also sees what the service worker fetches.
  page
    .context()
    .on('request', (request) => request.url().endsWith('.js') && urls.add(request.url()));
  return async () => {
    const scripts = await Promise.all([...urls].map(async (url) => (await fetch(url)).text()));
    expect(scripts).not.toEqual([]);
    return DEMO_TRACES.filter((trace) => scripts.some((script) => script.includes(trace)));
  };
}

async function signUp(page, url) {
  const customer = await signUpAt(url);
  await page.context().setStorageState(signedInState({ url }, customer));
  return customer;
}

async function openPayment(page, customer) {
  const quote = await customer.call(api.quotes.create, { body: trip() });
  await page.goto(`/pay?quoteId=${quote.id}`);
  return quote;
}

const button = (page, name) => page.getByRole('button', { name });

test('a card is taken and saved on the processor’s page, with none of the demo’s code loaded', async ({
  page,
  baseURL,
}) => {
  const tracesLoaded = watchScripts(page);
  const sentToUs = [];
  page.on('request', (request) => {
    if (request.url().startsWith(baseURL)) sentToUs.push(request.url(), request.postData());
  });
  const customer = await signUp(page, baseURL);
  const { totalCents } = await openPayment(page, customer);
  await page.getByTestId('pay').click();
  await expect(page.getByRole('heading', { name: `Pay ${formatTotal(totalCents)}` })).toBeVisible();
  expect(new URL(page.url()).origin).not.toBe(baseURL);

  await page.getByLabel('Card number').fill(TEST_CARDS.declined);
  await button(page, /^Pay$/).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('link', { name: 'Cancel and go back' }).click();
  await expect(page.getByText('Payment failed')).toBeVisible();
  await expect(page.getByText(/no real money/i)).toHaveCount(0);

  await button(page, /^Try again/).click();
  await page.getByLabel('Card number').fill(TEST_CARDS.succeeds);
  await page.getByLabel('Save this card').check();
  await button(page, /^Pay$/).click();
  const id = await expectTracking(page);
  expect((await customer.call(api.orders.list)).items).toMatchObject([
    { id, status: 'searching', payment: { method: 'card', amountCents: totalCents } },
  ]);

  for (const [choice, method] of [
    ['Visa ending 4242', 'card'],
    ['Google Pay', 'google_pay'],
  ]) {
    await openPayment(page, customer);
    await page.getByRole('radio', { name: choice }).click();
    await page.getByTestId('pay').click();
    await button(page, `Pay with ${choice}`).click();
    expect(await customer.order(await expectTracking(page))).toMatchObject({ payment: { method } });
  }

  expect(sentToUs.join()).not.toContain(TEST_CARDS.succeeds);
  await page.goto('/profile/email');
  await screensLoaded(page.context());
  expect(await tracesLoaded()).toEqual([]);
});

test('a change to a paid order outlasts leaving for the processor’s page', async ({
  page,
  baseURL,
}) => {
  const customer = await signUp(page, baseURL);
  const { id } = await customer.book();
  const { sheet } = await customer.call(api.payments.create, {
    body: { orderId: id, method: 'card' },
  });
  await submitCard(sheet);
  await expect.poll(() => customer.order(id)).toMatchObject({ status: 'searching' });

  await page.goto(`/change/${id}`);
  await button(page, /^Add \(/).click();
  await searchFor(page, 'Jewel');
  await giveContact(page, 'Ben', 'Review');
  await page.getByTestId('pay').click();
  await page.getByRole('link', { name: 'Cancel and go back' }).click();
  await expect(page.getByTestId('difference')).toContainText('New drop-off');

  await page.getByTestId('pay').click();
  await page.getByLabel('Card number').fill(TEST_CARDS.succeeds);
  await button(page, /^Pay$/).click();
  await expectTracking(page);
  expect(await customer.order(id)).toMatchObject({ revision: 2, payments: [{}, {}] });
});

demoTest(
  'the demo loads its test sheet, controls and outbox as each is shown',
  async ({ customer }) => {
    const { page } = customer;
    const tracesLoaded = watchScripts(page);
    await openPayment(page, customer);
    await page.getByTestId('pay').click();
    await expect(page.getByLabel('Security code')).toBeVisible();
    expect(await tracesLoaded()).toEqual(expect.arrayContaining(TEST_SHEET_TRACES));

    await page.goto(`/track/${(await customer.bookPaid()).id}`);
    await expect(page.getByTestId('demo-controls')).toBeVisible();
    await page.goto('/profile/email');
    await expect(page.getByText(OUTBOX_TRACE)).toBeVisible();
    expect(await tracesLoaded()).toEqual(DEMO_TRACES);
  },
);

test.describe('with only PayNow and mail', () => {
  test.use({ settings: { PROCESSOR_URL: '', SMS_WEBHOOK_URL: '' } });

  test('nothing else is offered, and the legal pages open from sign-up and Profile', async ({
    page,
    context,
    baseURL,
  }) => {
    async function expectOpens(name, { title }) {
      const [opened] = await Promise.all([
        context.waitForEvent('page'),
        button(page, name).click(),
      ]);
      await expect(opened.getByRole('heading', { level: 1 })).toHaveText(title);
      await opened.close();
    }

    await page.goto('/sign-up');
    for (const legal of Object.values(LEGAL_PAGES)) await expectOpens(legal.title, legal);
    await expect(page.getByRole('tab', { name: 'Phone' })).toHaveCount(0);

    await openPayment(page, await signUp(page, baseURL));
    await expect(page.getByRole('radio')).toHaveText([/PayNow/]);
    await button(page, 'Show PayNow QR').click();
    await expect(button(page, /^Save/)).toBeVisible();

    await page.goto('/profile');
    await expectOpens(LEGAL_PAGES.privacy.title, LEGAL_PAGES.privacy);
    await expect(button(page, /^Birthday/)).toBeVisible();
    await expect(button(page, /^(Payment methods|Mobile number)/)).toHaveCount(0);
  });
});

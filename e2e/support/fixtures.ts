import {
  startTestDemo,
  type TestCustomer,
  type TestDemo,
  type TestDemoOptions,
} from '@hantar/testing';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { WEB_ROOT } from '../../scripts/lib/web-build.ts';
import { PageErrors } from './page-errors.ts';
import { signedInState } from './session.ts';

type SignUpDetails = Parameters<TestDemo['signUp']>[0];

/** An account, and the page on which it is signed in. */
export type Customer = TestCustomer & { page: Page };

interface Fixtures {
  /** For `test.use`: how to start the demo. */
  demoOptions: TestDemoOptions;
  /** For `test.use`: what `customer` signs up with. */
  customerDetails: SignUpDetails;
  /** This test's own server, stand-ins, database and clock. */
  demo: TestDemo;
  /** A new account, with `page` open on Home. */
  customer: Customer;
  /** Opens a blank page on another device, with nothing stored. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Signs up another account and opens Home on another device. */
  openCustomer: (details?: SignUpDetails) => Promise<Customer>;
  /** Fails the test on any console error or uncaught exception, on any device. */
  pageErrors: PageErrors;
}

/** Stores the session once, so that Sign out still works. */
async function openSignedIn(page: Page, demo: TestDemo, account: TestCustomer): Promise<Customer> {
  await page.context().setStorageState(signedInState(demo, account));
  await page.goto('/');
  return Object.assign(account, { page });
}

export const test = base.extend<Fixtures>({
  demoOptions: [{}, { option: true }],
  customerDetails: [{}, { option: true }],

  demo: async ({ demoOptions }, use) => {
    const demo = await startTestDemo({ webRoot: WEB_ROOT, ...demoOptions });
    await use(demo);
    await demo.close();
  },

  baseURL: ({ demo }, use) => use(demo.url),

  pageErrors: [
    async ({ context }, use) => {
      const errors = new PageErrors();
      errors.watch(context);
      await use(errors);
      expect(errors.unexpected(), 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],

  customer: async ({ page, demo, customerDetails }, use) => {
    await use(await openSignedIn(page, demo, await demo.signUp(customerDetails)));
  },

  openDevice: async ({ browser, pageErrors }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      pageErrors.watch(context);
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  openCustomer: ({ demo, openDevice }, use) =>
    use(async (details) => openSignedIn(await openDevice(), demo, await demo.signUp(details))),
});

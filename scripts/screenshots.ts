// Renews docs/screenshots. The demo runs on the starter pack, whose map is ours to publish.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { api, sandboxApi } from '@hantar/core';
import { deliver, startTestDemo, STOPS, type TestDemo } from '@hantar/testing';
import { chromium, type Browser, type Page } from '@playwright/test';
import UPNG from 'upng-js';
import { signedInState } from '../e2e/support/session.ts';
import { ensureChromium, launchOptions } from './lib/chromium.ts';
import { ROOT } from './lib/run.ts';
import { exportWeb, WEB_ROOT } from './lib/web-build.ts';

const PHONE = { width: 390, height: 844 };
const SHARPNESS = 1.5;
const PALETTE_SIZE = 128;
/** Long enough for the map to draw its tiles and for the driver's marker to glide into place. */
const SETTLE_MS = 2500;

const SHEETS = {
  overview: ['home', 'quote', 'tracking', 'rewards'],
  booking: ['stops', 'vehicle', 'quote'],
  calculator: ['calculator'],
  tracking: ['tracking', 'delivered'],
  rewards: ['rewards', 'invite', 'birthday'],
};

const TRIP = {
  vehicle: 'car' as const,
  stops: [
    { ...STOPS.orchard, unit: '#B2-15', contactName: 'Shop counter' },
    { ...STOPS.toaPayoh, unit: '#08-112', contactName: 'Reception' },
    { ...STOPS.serangoon, unit: '#03-21', contactName: 'Front desk' },
    { ...STOPS.angMoKio, unit: '#01-05', contactName: 'Store room' },
  ],
};

/** Walks a customer through the app, and gives a picture of each screen by its name. */
async function photograph(demo: TestDemo, browser: Browser): Promise<Map<string, Buffer>> {
  const customer = await demo.signUp({ name: 'Mei Ling Tan', birthday: '2000-02-29' });
  const { referralCode } = customer.user;
  await demo.givePoints(customer, 900);
  await deliver(demo, await demo.signUp({ name: 'Daniel Lim', referralCode }));
  await demo.signUp({ name: 'Aisha Rahman', referralCode });
  const delivered = await customer.bookPaid(TRIP);
  await demo.drive(delivered.id, 'completed');
  await customer.call(api.rewards.redeem, { params: { id: 'voucher-300' }, body: {} });
  const { id } = await customer.bookPaid(TRIP);
  await demo.drive(id, 'picked_up');

  const page = await browser.newPage({
    baseURL: demo.url,
    storageState: signedInState(demo, customer),
    viewport: PHONE,
    deviceScaleFactor: SHARPNESS,
  });
  const pictures = new Map<string, Buffer>();
  const press = (name: string): Promise<void> => page.getByRole('button', { name }).click();
  async function keep(name: string, address?: string): Promise<void> {
    if (address) await page.goto(address);
    await page.waitForTimeout(SETTLE_MS);
    pictures.set(name, await page.screenshot());
  }

  await page.goto('/');
  await press('Later');
  await demo.call(sandboxApi.moveDriver, { params: { id }, body: { share: 0.45 } });
  await keep('home');
  await keep('tracking', `/track/${id}`);
  await keep('delivered', `/track/${delivered.id}`);
  await keep('rewards', '/rewards');
  await keep('invite', '/rewards/invite');
  await keep('birthday', '/rewards/birthday');
  await keep('calculator', '/calculator?km=10&type=emergency');

  await page.goto(`/orders/${delivered.id}`);
  await press('Book again');
  await keep('stops');
  await press('Choose a vehicle');
  await keep('vehicle');
  await press('Get the quote');
  await press('Apply');
  await keep('quote');
  return pictures;
}

/** Lays pictures side by side, in few enough colours to keep the repository small. */
async function contactSheet(page: Page, pictures: (Buffer | undefined)[]): Promise<Buffer> {
  const images = pictures.map(
    (picture) =>
      `<img width="${PHONE.width}" style="border-radius: 24px" src="data:image/png;base64,${picture?.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; gap: 20px; padding: 20px; background: #e5e7eb">${images.join('')}</main>`,
  );
  const sheet = UPNG.decode(new Uint8Array(await page.locator('main').screenshot()).buffer);
  return Buffer.from(UPNG.encode(UPNG.toRGBA8(sheet), sheet.width, sheet.height, PALETTE_SIZE));
}

await ensureChromium();
await exportWeb();
const demo = await startTestDemo({ webRoot: WEB_ROOT });
const browser = await chromium.launch(launchOptions());
try {
  const pictures = await photograph(demo, browser);
  const page = await browser.newPage({
    viewport: { width: 1920, height: 1080 },
    deviceScaleFactor: SHARPNESS,
  });
  for (const [name, screens] of Object.entries(SHEETS)) {
    const sheet = await contactSheet(
      page,
      screens.map((screen) => pictures.get(screen)),
    );
    await writeFile(path.join(ROOT, 'docs/screenshots', `${name}.png`), sheet);
  }
} finally {
  await browser.close();
  await demo.close();
}

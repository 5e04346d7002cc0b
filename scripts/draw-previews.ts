/** Draws the pictures that chat apps show for our links. Some crop to a square, so each is centred. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PREVIEW_SIZE, previewPath, REFERRAL_WORTH, type PreviewPicture } from '@hantar/core';
import { chromium } from '@playwright/test';
import { ensureChromium, launchOptions } from './lib/chromium.ts';
import { APP } from './lib/run.ts';

const PUBLIC = path.join(APP, 'public');
const MARK = readFileSync(path.join(PUBLIC, 'icon.svg'), 'utf8');

const STYLE = `
  body { display: grid; place-content: center; justify-items: center; gap: 40px; height: 100vh; margin: 0;
    background: radial-gradient(circle, #2c2c2e, #111 60%); color: #fff;
    font: 700 50px/1.1 'Helvetica Neue', Arial, sans-serif; letter-spacing: -1px; text-align: center }
  header, figure { display: flex; align-items: center; margin: 0 }
  header { gap: 16px; font-size: 40px }
  header svg { width: 60px }
  figure { height: 240px }
  .ticket { display: grid; place-content: center; width: 300px; height: 196px; margin: -8px; border-radius: 28px;
    background: #d62828; font-size: 104px; rotate: -7deg;
    mask: radial-gradient(circle at 20px, transparent 20px, #000 21px) -20px }
  .ticket + .ticket { background: #fff; color: #111; rotate: 6deg }
  .ticket small { font-size: 24px; letter-spacing: 3px; text-transform: uppercase }
  .stop { width: 44px; height: 44px; border: 10px solid #fff; border-radius: 50%; background: #15803d }
  .stop ~ .stop { background: #d62828 }
  .road { width: 116px; margin: 8px; border-top: 12px solid #d62828 }
  .road ~ .road { border-top: 12px dotted #71717a }
  figure svg { width: 168px }`;

const ticket = (label: string, figure: string): string =>
  `<div class="ticket"><small>${label}</small>${figure}</div>`;
const route = (middle: string): string =>
  `<i class="stop"></i><i class="road"></i>${middle}<i class="road"></i><i class="stop"></i>`;

const PICTURES: [PreviewPicture, art: string, words: string][] = [
  [
    'invitation',
    ticket('You', REFERRAL_WORTH) + ticket('Your friend', REFERRAL_WORTH),
    'Send one parcel.<br>You both get a gift.',
  ],
  [
    'calculator',
    route('<div class="ticket" style="margin: 8px"><small>All-in</small>S$?</div>'),
    'See the price<br>before you book',
  ],
  ['delivery', route(MARK), 'Follow your parcel<br>to your door'],
];

await ensureChromium();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: PREVIEW_SIZE });
for (const [name, art, words] of PICTURES) {
  await page.setContent(
    `<!doctype html><style>${STYLE}</style><header>${MARK}Hantar</header><figure>${art}</figure><div>${words}</div>`,
  );
  await page.screenshot({ path: path.join(PUBLIC, previewPath(name)) });
}
await browser.close();

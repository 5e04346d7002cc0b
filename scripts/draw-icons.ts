/** Draws the phone app's icon, adaptive icon and splash from the mark in the web app's icon. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { ensureChromium, launchOptions } from './lib/chromium.ts';
import { APP } from './lib/run.ts';

const SIZE = 1024;

/** Each restyles the icon's tile (`rect`) and its mark (`path`). */
const PICTURES = {
  // The stores round the corners themselves.
  icon: 'rect { rx: 0 }',
  // Android may crop all but the middle 61% of an adaptive icon.
  mark: 'rect { fill: none } path { scale: 0.68 }',
  splash: 'rect { rx: 50%; fill: white } path { stroke: var(--brand); scale: 0.9 }',
};

const source = readFileSync(path.join(APP, 'public/icon.svg'), 'utf8');

await ensureChromium();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, style] of Object.entries(PICTURES)) {
  await page.setContent(source);
  const brand = await page.getAttribute('rect', 'fill');
  const base = `body { margin: 0; --brand: ${brand} } svg { display: block } path { transform-origin: center }`;
  await page.addStyleTag({ content: `${base} ${style}` });
  await page.screenshot({ path: path.join(APP, `assets/${name}.png`), omitBackground: true });
}
await browser.close();

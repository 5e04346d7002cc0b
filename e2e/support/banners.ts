import type { Page } from '@playwright/test';

/** Stops the open page's banners from leaving after their six seconds, which a slow run could miss. */
export async function holdBanners(page: Page): Promise<void> {
  await page.evaluate(() => {
    const start = window.setTimeout;
    window.setTimeout = (run, delay, ...rest) => (delay === 6000 ? 0 : start(run, delay, ...rest));
  });
}

import type { BrowserContext, Page } from '@playwright/test';

/** Waits until each signed-in page has the code of every screen, as it does soon after it opens. */
export async function screensLoaded(context: BrowserContext): Promise<void> {
  for (const page of context.pages()) {
    await page.evaluate(async () => {
      if (!document.getElementById('root') || !localStorage['hantar.token']) return;
      await new Promise<void>((resolve) => {
        new PerformanceObserver((marks) => {
          if (marks.getEntriesByName('screens-loaded').length > 0) resolve();
        }).observe({ type: 'mark', buffered: true });
      });
    });
  }
}

/** Waits until the browser can load the page without the server. */
export async function pageKept(page: Page): Promise<void> {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
}

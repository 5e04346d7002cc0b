import type { Page } from '@playwright/test';

/** The next change that is sent to this address reaches the server, and its reply is lost. */
export async function loseReply(page: Page, url: string): Promise<void> {
  let isLost = false;
  await page.route(url, async (route, request) => {
    if (isLost || request.method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort('internetdisconnected');
  });
}

import { api } from '@hantar/core';
import type { Page } from '@playwright/test';
import { expect, test } from './support/index.ts';
import { signedInState } from './support/session.ts';
import { tellStory } from './tour/story.ts';

const REFUSAL = { code: 'unavailable', message: 'Hantar is briefly unavailable.' };

/** Leaves the app's calls unanswered until `refuse`, and refuses them until `end`. */
async function startOutage(page: Page) {
  const stillFailed = new Set<string>();
  let isOver = false;
  let refuse;
  const refusing = new Promise((resolve) => (refuse = resolve));
  await page.route('**/*', async (route, request) => {
    if (request.resourceType() !== 'xhr') return route.fallback();
    await refusing;
    if (isOver) {
      stillFailed.delete(request.url());
      return route.fallback();
    }
    stillFailed.add(request.url());
    return route.fulfill({ status: 503, json: REFUSAL });
  });
  return { refuse, end: () => (isOver = true), stillFailed };
}

async function expectStates(page: Page, path: string): Promise<void> {
  const failure = page.getByText(REFUSAL.message).filter({ visible: true });
  const outage = await startOutage(page);
  await page.goto(path);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  outage.refuse();
  await expect(failure).toBeVisible();

  outage.end();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => [...outage.stillFailed], 'calls not made again').toEqual([]);
  await expect(failure).toBeHidden();

  await page.context().setOffline(true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await page.context().close();
}

test('each screen shows that it is loading, has failed or is offline, and one tap reloads it all', async ({
  demo,
  openDevice,
  pageErrors,
}) => {
  pageErrors.allow(/status of 503/);
  const customer = await demo.signUp();
  const story = await tellStory(demo, customer);
  const [address] = (await customer.call(api.addresses.list)).items;
  const customersPaths = [
    '/',
    '/notifications',
    '/orders',
    `/orders/${story.delivered}`,
    `/orders/${story.delivered}/receipt`,
    '/statement',
    `/payments/${story.refundedPayment}`,
    `/pay?quoteId=${story.quote}`,
    `/track/${story.underWay}`,
    `/change/${story.underWay}`,
    `/track/${story.underWay}/recipients`,
    `/chat/${story.underWay}`,
    '/rewards',
    '/rewards/invite',
    '/rewards/birthday',
    '/rewards/history',
    '/rewards/redeemed',
    `/rewards/cards/${story.scratchCard}`,
    '/profile',
    '/profile/addresses',
    `/profile/addresses/${address.id}`,
    '/profile/cards',
    '/profile/email',
    '/profile/delete',
  ];
  const visitorsPaths = [
    '/calculator',
    `/invite/${story.referralCode}`,
    `/confirm-email?token=${story.proofToken}`,
    `/reset-password?token=${story.resetToken}`,
  ];

  const storageState = signedInState(demo, customer);
  for (const path of customersPaths) {
    await test.step(path, async () => expectStates(await openDevice({ storageState }), path));
  }
  for (const path of visitorsPaths) {
    await test.step(path, async () => expectStates(await openDevice(), path));
  }
});

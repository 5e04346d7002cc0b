import { api, MINUTE } from '@hantar/core';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test, type Customer } from './support/index.ts';
import { signedInState } from './support/session.ts';
import { arrive } from './tour/arrive.ts';
import { layoutFaults, LOOKS, saveWholeScreen, wear } from './tour/layout.ts';
import { routeNames } from './tour/routes.ts';
import { LONG_DETAILS, tellStory, type Story } from './tour/story.ts';
import { customersTour, visitorsTour, type Visit } from './tour/visits.ts';

const { TOUR_PICTURES } = process.env;
/** The colour of text in the light scheme. */
const LIGHT_INK = 'rgb(17, 17, 17)';
/** The visits at which the customer's tour is cut, so that its legs can run side by side. */
const LEGS = ['Home birthday', 'OrderDetail', 'Tracking', 'Rewards'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function headingColours(page: Page): Promise<string[]> {
  return page
    .getByRole('heading')
    .evaluateAll((headings) => headings.map((heading) => getComputedStyle(heading).color));
}

async function keepPicture(page: Page, look: string, { name }: Visit): Promise<void> {
  if (TOUR_PICTURES) await saveWholeScreen(page, `${TOUR_PICTURES}/${look}/${name}.png`);
}

async function inspect(page: Page, visit: Visit): Promise<void> {
  await arrive(page, visit);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => headingColours(page), `${visit.name}, dark`).not.toContain(LIGHT_INK);
  await expectAccessible(page, ['color-contrast']);
  await keepPicture(page, 'dark', visit);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectAccessible(page);

  for (const [look, size] of Object.entries(LOOKS)) {
    await wear(page, size);
    await expect.poll(() => layoutFaults(page), `${visit.name}, ${look}`).toEqual([]);
    await keepPicture(page, look, visit);
  }
  await wear(page, LOOKS.phone);
}

async function inspectAll(page: Page, visits: Visit[]): Promise<void> {
  test.setTimeout(10 * MINUTE);
  for (const visit of visits) await test.step(visit.name, () => inspect(page, visit));
}

async function celebrateElsewhere({ call }: Pick<Customer, 'call'>): Promise<void> {
  const { celebration } = await call(api.celebrations.next);
  if (!celebration) return;
  await call(api.celebrations.claim, {
    params: { id: celebration.id },
    body: { key: crypto.randomUUID() },
  });
  await celebrateElsewhere({ call });
}

function legsOf(story: Story): Visit[][] {
  const visits = customersTour(story);
  const starts = LEGS.map((first) => visits.findIndex(({ name }) => name === first));
  return starts.map((start, leg) => visits.slice(start, starts[leg + 1]));
}

test('the tour visits every route', () => {
  const story = {} as Story;
  const toured = [...legsOf(story).flat(), ...visitorsTour(story)];
  expect(new Set(toured.map(({ name }) => name.split(' ')[0]))).toEqual(new Set(routeNames()));
});

test.describe('screens are accessible and fit, at each width and text size, light and dark', () => {
  for (const [leg, first] of LEGS.entries()) {
    test(`from ${first}`, async ({ demo, page }) => {
      const customer = await demo.signUp(LONG_DETAILS);
      const story = await tellStory(demo, customer);
      if (leg > 0) await celebrateElsewhere(customer);
      await page.context().setStorageState(signedInState(demo, customer));
      if (leg === 0) await page.goto('/');
      await inspectAll(page, legsOf(story)[leg]);
    });
  }

  test('for a visitor', async ({ demo, page }) => {
    await inspectAll(page, visitorsTour(await tellStory(demo, await demo.signUp(LONG_DETAILS))));
  });
});

import { MINUTE } from '@hantar/core';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/index.ts';
import { arrive } from './tour/arrive.ts';
import { layoutFaults, LOOKS, saveWholeScreen, wear } from './tour/layout.ts';
import { routeNames } from './tour/routes.ts';
import { LONG_DETAILS, tellStory } from './tour/story.ts';
import { customersTour, visitorsTour, type Visit } from './tour/visits.ts';

const { TOUR_PICTURES } = process.env;
/** The colour of text in the light scheme. */
const LIGHT_INK = 'rgb(17, 17, 17)';

test.use({ customerDetails: LONG_DETAILS, contextOptions: { reducedMotion: 'reduce' } });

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

test('every screen is accessible and fits, at each width and text size, light and dark', async ({
  customer,
  demo,
  openDevice,
}) => {
  test.setTimeout(10 * MINUTE);
  const story = await tellStory(demo, customer);
  const tours = [
    { page: customer.page, visits: customersTour(story) },
    { page: await openDevice(), visits: visitorsTour(story) },
  ];

  const toured = tours.flatMap(({ visits }) => visits.map(({ name }) => name.split(' ')[0]));
  expect(new Set(toured), 'the routes in tour/visits.ts').toEqual(new Set(routeNames()));

  for (const { page, visits } of tours) {
    for (const visit of visits) await test.step(visit.name, () => inspect(page, visit));
  }
});

import { expect, type Page } from '@playwright/test';

/** Chooses the result named `place` in the open place picker. */
export async function searchFor(page: Page, place: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search for an address' }).fill(place);
  await page.getByTestId('place-result').filter({ hasText: place }).first().click();
}

/** Completes the open stop's form. */
export async function giveContact(page: Page, name: string, way = 'Done'): Promise<void> {
  await page.getByLabel('Contact name').fill(name);
  await page.getByLabel('Contact phone').fill('8123 4501');
  await page.getByRole('button', { name: way }).click();
}

/** On an empty Stops screen, enters a pickup and its drop-offs by search. */
export async function fillStops(page: Page, places = ['AMK Hub', 'Sengkang MRT']): Promise<void> {
  for (const [seq, place] of places.entries()) {
    await page.getByRole('button', { name: seq === 0 ? /^Pickup/ : /^Add \(/ }).click();
    await searchFor(page, place);
    await giveContact(page, `Contact ${seq}`);
  }
}

/** From a complete Stops screen to its quote. */
export async function getQuote(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Choose a vehicle' }).click();
  await page.getByRole('button', { name: 'Get the quote' }).click();
  await expect(page.getByTestId('quote')).toBeVisible();
}

/** From Home to a complete Stops screen: AMK Hub to Sengkang MRT, which is 10.0 km. */
export async function startSampleTrip(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Book now' }).click();
  await page.getByRole('button', { name: 'Try a sample trip' }).click();
}

/** From Stops, has these lines read as a list. */
export async function pasteList(page: Page, lines: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Paste a list' }).click();
  await page.getByLabel('Your list').fill(lines.join('\n'));
  await page.getByRole('button', { name: 'Review the list' }).click();
}

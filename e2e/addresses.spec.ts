import { api } from '@hantar/core';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/index.ts';
import { loseReply } from './support/network.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Search for an address' });

test('an address that the map lacks needs only its postal code, and is saved once', async ({
  customer,
}) => {
  const { page } = customer;
  const saved = async () => (await customer.call(api.addresses.list)).items;
  await page.goto('/profile/addresses');
  await button(page, 'Add an address').click();
  await searchBox(page).fill('Fernleigh Court Tower 2 Level 3');
  await expect(page.getByText('The map has no place of that name.')).toBeVisible();
  await button(page, 'Use what I typed').click();
  await expect(page.getByLabel('Postal code')).toBeFocused();
  await page.getByLabel('Postal code').fill('999999');
  await button(page, 'Use this address').click();
  await expect(page.getByText('Postal code 999999 was not found.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Postal code').fill('109 684');
  await expect(page.getByText('was not found')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Unit')).toHaveValue('Tower 2 Level 3');

  await page.getByLabel('Label').fill('Hme');
  await loseReply(page, '**/addresses');
  await button(page, 'Save address').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByLabel('Label').fill('Home');
  await button(page, 'Save address').click();
  await button(page, /^Home Fernleigh/).click();
  const [home] = await saved();
  await customer.call(api.addresses.update, { params: home, body: { contactName: 'Mei' } });

  await button(page, 'Edit the wording').click();
  await page.getByLabel('Block, street or building').fill('201 Tampines St 21');
  await button(page, 'Use this address').click();
  await expect(page.getByText('far from Tampines Street 21')).toBeVisible();
  await page.getByLabel('Block, street or building').fill('Fernleigh Court, side gate');
  await button(page, 'Use this address').click();
  await button(page, 'Save address').click();
  await expect(button(page, /^Home Fernleigh Court, side gate/)).toBeVisible();
  expect(await saved()).toEqual([
    { ...home, line: 'Fernleigh Court, side gate', contactName: 'Mei' },
  ]);
  expect(home).toMatchObject({ postalCode: '109684', unit: 'Tower 2 Level 3' });

  await button(page, 'Add an address').click();
  await searchBox(page).fill('hom');
  await expect(
    page.getByRole('dialog').getByRole('button', { name: /^Home Fernleigh/ }),
  ).toBeVisible();
});

test('a pin keeps its address only nearby, keeps typed words, and cannot be on Ubin', async ({
  customer,
}) => {
  const { page } = customer;
  const locateAt = (latitude: number, longitude: number, accuracy: number) =>
    page.context().setGeolocation({ latitude, longitude, accuracy });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.context().grantPermissions(['geolocation']);
  await locateAt(1.41, 103.96, 900);
  await page.goto('/profile/addresses');
  await button(page, 'Add an address').click();
  await button(page, 'Use my current location').click();
  await expect(page.getByRole('alert')).toContainText('on an island that no road reaches');
  await expect(button(page, 'Confirm this pin')).toBeDisabled();

  // A reload also makes the browser forget the last position.
  await locateAt(1.3693, 103.8484, 10);
  await page.reload();
  await button(page, 'Use my current location').click();
  await expect(button(page, /^53 Ang Mo Kio Avenue 3 Singapore 569933/)).toBeVisible();
  await button(page, 'Adjust the pin').click();
  await button(page, 'Zoom out').click();
  await button(page, 'Zoom out').click();
  await page.getByTestId('pin-map').click({ position: { x: 195, y: 40 } });
  await expect(page.getByText('so the address changes too')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm this pin').click();
  await page.getByLabel('Block, street or building').fill('Site office');
  await button(page, 'Use this address').click();
  await button(page, 'Site office Change').click();

  await searchBox(page).fill('Fernleigh Court');
  await button(page, 'Choose on the map').click();
  await page.getByTestId('pin-map').click({ position: { x: 230, y: 330 } });
  await button(page, 'Confirm this pin').click();
  await expect(button(page, /^Fernleigh Court, near .*Change$/)).toBeVisible();
});

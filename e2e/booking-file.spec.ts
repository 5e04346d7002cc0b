import { TestDriver } from '@hantar/testing';
import type { Locator, Page } from '@playwright/test';
import { fillStops, getQuote } from './support/booking.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { expectTracking, payByTestCard } from './support/payment.ts';

const EXPORT = [
  'Name,Financial Status,Lineitem quantity,Lineitem name,Billing Name,Billing Street,Billing Zip,Billing Phone,Shipping Name,Shipping Street,Shipping Zip,Shipping Phone,Extra',
  '#3001,paid,1,Tarts,Ann Lee,68 Orchard Road #03-04,238839,91110001,Ann Lee,68 Orchard Road #03-04,238839,91110001,',
  '#3001,,2,Lapis,,,,,,,,,',
  '#3002,paid,1,Hamper,Ben Ong,68 Orchard Road #09-09,238839,91110002,Devi,1 HarbourFront Walk Level 3,98585,,Atrium',
  '#3003,refunded,1,Tarts,Cy Tan,78 Airport Blvd,819666,91110003,Cy Tan,78 Airport Blvd,819666,91110003,',
].join('\r\n');

const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name });

test('a shop’s export is reviewed, paid and delivered, each parcel to its own door', async ({
  demo,
  customer,
}) => {
  const { page } = customer;
  await button(page, 'Book now').click();
  await fillStops(page, ['AMK Hub']);
  await button(page, 'Paste a list').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose a file/).click();
  await (
    await chooser
  ).setFiles({ name: 'orders.csv', mimeType: 'text/csv', buffer: Buffer.from(EXPORT) });
  await expect(page.getByText('#3003 Cy Tan: refunded')).toBeVisible();
  await expect(button(page, 'Add 2 drop-offs')).toBeDisabled();
  await button(page, 'Use 9111 0002').click();
  await expectAccessible(page);

  const sheet = page.getByRole('dialog');
  await button(page, /^Columns/).click();
  await button(sheet, /^Extra/).click();
  await sheet.getByRole('radio', { name: 'Note' }).click();
  await button(sheet, 'Done').click();
  await expect(page.getByTestId('row-2')).toContainText(/Hamper\s+Atrium/);
  await button(page, 'Add 2 drop-offs').click();
  await getQuote(page);
  await button(page, /^Continue · /).click();
  await payByTestCard(page);
  const id = await expectTracking(page);

  const driver = new TestDriver(demo, (await customer.order(id)).vehicle);
  const { stops } = await driver.take(id);
  expect(stops.slice(1).map(({ details }) => details)).toMatchObject([
    {
      contactName: 'Ann Lee',
      contactPhone: '+6591110001',
      postalCode: '238839',
      unit: '#03-04',
      reference: '#3001',
      item: 'Tarts, 2 x Lapis',
    },
    {
      contactName: 'Devi',
      contactPhone: '+6591110002',
      postalCode: '098585',
      unit: 'Level 3',
      reference: '#3002',
      note: 'Atrium',
    },
  ]);
  await driver.arrive(id, 0);
  await driver.finish(id, 0);
  for (const seq of [1, 2]) await driver.deliver(id, seq);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/Delivered/);
});

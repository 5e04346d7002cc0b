import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../scripts/lib/run.ts';
import { composer, messages } from './support/chat.ts';
import { expect, test } from './support/index.ts';

const savedData = path.join(ROOT, 'packages/testing/releases/0.2.0');
const read = (name: string) => JSON.parse(readFileSync(path.join(savedData, name), 'utf8'));

test.use({ demoOptions: { savedData } });

test('what 0.2.0 left on a device opens whole: orders, chat, a draft and a pasted list', async ({
  demo,
  page,
  pageErrors,
}) => {
  const { orders } = read('replies.json');
  const localStorage = Object.entries<string>(read('device.json')).map(([name, value]) => ({
    name,
    value,
  }));
  await page
    .context()
    .setStorageState({ cookies: [], origins: [{ origin: demo.url, localStorage }] });

  // The new app loads, but has only the device's own data until the server answers.
  let answers = false;
  pageErrors.allowServerOutage();
  pageErrors.allow(/ERR_FAILED/);
  await page.route('**/*', (route, request) =>
    answers || request.resourceType() !== 'xhr' ? route.fallback() : route.abort(),
  );
  await page.routeWebSocket('**/socket', (socket) => answers && socket.connectToServer());

  await page.goto('/orders');
  await expect(
    page.getByTestId('order-list').getByTestId(`order-${orders.underWay}`),
  ).toBeVisible();
  await page.goto(`/track/${orders.underWay}`);
  await expect(page.getByText('Toa Payoh Central').filter({ visible: true }).first()).toBeVisible();
  await page.goto('/chat/support');
  await expect(messages(page, 'Support')).toContainText(['Your receipt is on the order.']);
  await expect(messages(page, 'You').last()).toHaveText('Typed with no signalWaiting to send');
  await expect(composer(page)).toHaveValue('Half a sentence');

  answers = true;
  await page.reload();
  await expect(messages(page, 'You').last()).toHaveText(/^Typed with no signal.*Sent$/);
  await page.goto('/book/paste');
  await expect(page.getByTestId(/^row-/)).toContainText(['Devi', 'Eng']);
  await page.goto('/book');
  await expect(page.getByRole('button', { name: /^Pickup, AMK Hub.*#01-05/ })).toBeVisible();
  await page.goto('/book/vehicle');
  await expect(page.getByRole('radio', { name: /^Van/ })).toBeChecked();
  await expect(page.getByText(/60 [x×] 40 [x×] 30/).first()).toBeVisible();
});

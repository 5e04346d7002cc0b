import { subscriptions } from './subscriptions.ts';

test('nothing is sold, so a purchase grants nothing', async () => {
  expect(await subscriptions.purchase('plus')).toBe('not_for_sale');
  expect(await subscriptions.entitlements()).toEqual([]);
});

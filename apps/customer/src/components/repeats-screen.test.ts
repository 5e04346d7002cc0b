import { repeatsScreen } from './repeats-screen.ts';

const NEWS = {
  status: { link: '/track/a', orderId: 'a' },
  refund: { link: '/orders/a', orderId: 'a' },
  driver: { link: '/chat/a', orderId: 'a' },
  support: { link: '/chat/support', orderId: null },
};

test.each([
  ['/', ['status', 'refund', 'driver', 'support']],
  ['/track/b', ['status', 'refund', 'driver', 'support']],
  ['/track/a', ['driver', 'support']],
  ['/orders/a/receipt', ['driver', 'support']],
  ['/chat/a', ['status', 'refund', 'support']],
  ['/chat/support?orderId=a', ['status', 'refund', 'driver']],
  ['/pay?quoteId=q', []],
  ['/notifications', []],
])('on %s, banners show for %j', (address, shown) => {
  expect(Object.keys(NEWS).filter((name) => !repeatsScreen(NEWS[name], address))).toEqual(shown);
});

import { takeDestination } from '../services/session/after-sign-in.ts';
import { stackFor } from './links.ts';

const namesFor = (path, signedIn) => stackFor(path, signedIn).routes.map(({ name }) => name);

afterEach(() => void takeDestination());

test('a link opens its screen, with its params, over the tabs', () => {
  expect(stackFor('/orders/42/receipt', true).routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Receipt', params: { orderId: '42' } },
  ]);
});

test.each(['/track/42', '/orders'])('%s asks a visitor to sign in, then continues', (path) => {
  expect(namesFor(path, false)).toEqual(['Welcome', 'SignIn']);
  expect(takeDestination()).toBe(path);
});

test.each([
  ['/', false, ['Welcome']],
  ['/nowhere', false, ['Welcome']],
  ['/invite/K7M2', false, ['Welcome', 'InviteLanding']],
  ['/calculator', true, ['Tabs', 'Calculator']],
  ['/sign-in', true, ['Tabs']],
  ['/track/%E0%A4%A', true, ['Tabs']],
])('%s, with signed in %s, opens %j', (path, signedIn, names) => {
  expect(namesFor(path, signedIn)).toEqual(names);
  expect(takeDestination()).toBeUndefined();
});

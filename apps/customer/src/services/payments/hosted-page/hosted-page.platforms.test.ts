import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { linkingFor } from '../../../app/links.ts';
import { hostedPage } from './index.ts';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const session = { url: '', secret: '', pageUrl: 'https://pay.example/p/1?card={cardId}' };

test.each([
  [{ kind: 'saved_card', cardId: 'a&b' }, 'a%26b', 'success', 'finished'],
  [{ kind: 'new_card' }, '', 'cancel', 'dismissed'],
])('the page for %j opens over the app', async (source, card, type, ending) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await hostedPage.present({ session, source, amountCents: 812 })).toBe(ending);
  expect(openAuthSessionAsync.mock.lastCall.slice(0, 2)).toEqual([
    `https://pay.example/p/1?card=${card}`,
    'hantar://payment-return',
  ]);
});

test('the link that leads back leaves the app on the screen where it was', () => {
  const { filter } = linkingFor(true);
  expect(['hantar://payment-return', 'hantar://orders'].filter(filter)).toEqual([
    'hantar://orders',
  ]);
});

test('a phone is offered its own wallet only', () => {
  expect(hostedPage.wallets).toEqual([Platform.OS === 'ios' ? 'apple_pay' : 'google_pay']);
});

test('a processor with no page is refused', async () => {
  const request = { session: { url: '', secret: '' }, source: { kind: 'new_card' } };
  await expect(hostedPage.present(request)).rejects.toMatchObject({ code: 'unavailable' });
});

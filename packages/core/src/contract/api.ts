import { authApi } from './accounts.ts';
import { addressesApi } from './addresses.ts';
import { birthdayApi } from './birthday.ts';
import { bookkeepingApi } from './bookkeeping.ts';
import { chatApi } from './chat.ts';
import { estimatesApi } from './estimates.ts';
import { mapApi } from './map.ts';
import { metaApi } from './meta.ts';
import { notificationsApi } from './notifications.ts';
import { ordersApi } from './orders.ts';
import { cardsApi, paymentsApi } from './payments.ts';
import { placesApi } from './places.ts';
import { meApi } from './profile.ts';
import { quotesApi } from './quotes.ts';
import { referralsApi } from './referrals.ts';
import { celebrationsApi, pointsApi, rewardsApi, scratchCardsApi } from './rewards.ts';
import { stopListsApi } from './stop-lists.ts';
import { trackingApi } from './tracking.ts';
import { vouchersApi } from './vouchers.ts';

/** Every call that the customer's app makes, by subject. */
export const api = {
  addresses: addressesApi,
  auth: authApi,
  birthday: birthdayApi,
  bookkeeping: bookkeepingApi,
  cards: cardsApi,
  celebrations: celebrationsApi,
  chat: chatApi,
  estimates: estimatesApi,
  map: mapApi,
  me: meApi,
  meta: metaApi,
  notifications: notificationsApi,
  orders: ordersApi,
  payments: paymentsApi,
  places: placesApi,
  points: pointsApi,
  quotes: quotesApi,
  referrals: referralsApi,
  rewards: rewardsApi,
  scratchCards: scratchCardsApi,
  stopLists: stopListsApi,
  tracking: trackingApi,
  vouchers: vouchersApi,
};

import { authApi, meApi } from './accounts.ts';
import { estimatesApi } from './estimates.ts';
import { mapApi } from './map.ts';
import { metaApi } from './meta.ts';
import { ordersApi } from './orders.ts';
import { placesApi } from './places.ts';
import { quotesApi } from './quotes.ts';
import { stopListsApi } from './stop-lists.ts';
import { vouchersApi } from './vouchers.ts';

/** Every call that the customer's app makes, by subject. */
export const api = {
  auth: authApi,
  estimates: estimatesApi,
  map: mapApi,
  me: meApi,
  meta: metaApi,
  orders: ordersApi,
  places: placesApi,
  quotes: quotesApi,
  stopLists: stopListsApi,
  vouchers: vouchersApi,
};

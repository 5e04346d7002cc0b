import { accountsSubject } from './accounts/index.ts';
import { addressesSubject } from './addresses/index.ts';
import { appLinksSubject } from './app-links/index.ts';
import { birthdaysSubject } from './birthdays/index.ts';
import { chatSubject } from './chat/index.ts';
import { identitiesSubject } from './identities/index.ts';
import { mapSubject } from './map/index.ts';
import { dispatchSubject } from './dispatch/index.ts';
import { metaSubject } from './meta/index.ts';
import { notificationsSubject } from './notifications/index.ts';
import { ordersSubject } from './orders/index.ts';
import { paymentsSubject } from './payments/index.ts';
import { placesSubject } from './places/index.ts';
import type { Subject } from './platform/services.ts';
import { profileSubject } from './profile/index.ts';
import { quotesSubject } from './quotes/index.ts';
import { referralsSubject } from './referrals/index.ts';
import { rewardsSubject } from './rewards/index.ts';
import { trackingSubject } from './tracking/index.ts';
import { stopListsSubject } from './stop-lists/index.ts';

/** Reactions to an event run in this order. */
export const SUBJECTS: readonly Subject[] = [
  metaSubject,
  appLinksSubject,
  placesSubject,
  stopListsSubject,
  mapSubject,
  accountsSubject,
  profileSubject,
  addressesSubject,
  quotesSubject,
  ordersSubject,
  paymentsSubject,
  dispatchSubject,
  trackingSubject,
  identitiesSubject,
  rewardsSubject,
  referralsSubject,
  birthdaysSubject,
  chatSubject,
  // Last, so that it also erases what the others raise about a deletion.
  notificationsSubject,
];

import { accountsSubject } from './customers/accounts/index.ts';
import { addressesSubject } from './customers/addresses/index.ts';
import { appLinksSubject } from './views/app-links/index.ts';
import { birthdaysSubject } from './loyalty/birthdays/index.ts';
import { bookkeepingSubject } from './views/bookkeeping/index.ts';
import { chatSubject } from './delivery/chat/index.ts';
import { identitiesSubject } from './customers/identities/index.ts';
import { legalSubject } from './views/legal/index.ts';
import { mailSubject } from './customers/mail/index.ts';
import { mailboxesSubject } from './customers/mailboxes/index.ts';
import { mapSubject } from './places/map/index.ts';
import { dispatchSubject } from './delivery/dispatch/index.ts';
import { metaSubject } from './views/meta/index.ts';
import { notificationsSubject } from './customers/notifications/index.ts';
import { orderMailSubject } from './ordering/orders/mail.ts';
import { ordersSubject } from './ordering/orders/index.ts';
import { paymentsSubject } from './money/payments/index.ts';
import { checkoutSubject } from './ordering/checkout/index.ts';
import { restoreSubject } from './ordering/restore/index.ts';
import { retentionSubject } from './views/retention/index.ts';
import { placesSubject } from './places/search/index.ts';
import type { Subject } from './platform/services.ts';
import { previewsSubject } from './views/previews/index.ts';
import { profileSubject } from './views/profile/index.ts';
import { recipientSubject } from './views/recipient/routes.ts';
import { quotesSubject } from './ordering/quotes/index.ts';
import { quotingSubject } from './views/quoting/index.ts';
import { recoverySubject } from './views/recovery/index.ts';
import { referralsSubject } from './loyalty/referrals/index.ts';
import { rewardsSubject } from './loyalty/rewards/index.ts';
import { supportSubject } from './views/support/index.ts';
import { trackingSubject } from './delivery/tracking/index.ts';
import { stopListsSubject } from './places/stop-lists/index.ts';

/** Reactions to an event run in this order. */
export const SUBJECTS: readonly Subject[] = [
  metaSubject,
  appLinksSubject,
  legalSubject,
  previewsSubject,
  placesSubject,
  stopListsSubject,
  mapSubject,
  accountsSubject,
  mailSubject,
  mailboxesSubject,
  recoverySubject,
  profileSubject,
  addressesSubject,
  paymentsSubject,
  quotesSubject,
  quotingSubject,
  ordersSubject,
  orderMailSubject,
  checkoutSubject,
  restoreSubject,
  dispatchSubject,
  trackingSubject,
  recipientSubject,
  supportSubject,
  bookkeepingSubject,
  identitiesSubject,
  rewardsSubject,
  referralsSubject,
  birthdaysSubject,
  chatSubject,
  retentionSubject,
  // Last, so that it also erases what the others raise about a deletion.
  notificationsSubject,
];

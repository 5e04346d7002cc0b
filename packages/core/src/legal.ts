/** The server's pages that need no account and no script. */
export const LEGAL_PAGES = {
  terms: { path: '/terms', title: 'Terms of service' },
  privacy: { path: '/privacy', title: 'Privacy notice' },
  deletion: { path: '/delete-account', title: 'Deleting your account' },
} as const;

/** What outlasts a deleted account. */
export const KEPT_AFTER_DELETION = [
  {
    topic: 'Amounts and dates',
    text: 'The sums and dates of orders, payments, refunds and points stay for accounting, without your name or stops.',
  },
  {
    topic: 'A coded form of your email and phone, for 24 months',
    text: 'It is kept with your bonus history. If you rejoin, you earn no second referral reward, and no birthday bonus within 365 days of the last.',
  },
] as const;

/** `points` reads as in "Your 634 points, vouchers and scratch cards". */
export function lostOnDeletion(points: string): string[] {
  return [
    'Your name, email, phone number and birthday',
    'Your addresses, and the stops and photos of past orders',
    'Your saved cards, chats and notifications',
    'Your name, wherever a friend saw it',
    `Your ${points}, vouchers and scratch cards, and any merchandise not yet sent`,
  ];
}

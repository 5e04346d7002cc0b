import type { Story } from './story.ts';

export interface Visit {
  /** The name of a route, followed for a sheet or a second look by a space and what it is. */
  name: string;
  /** Without it, the visit carries on from the one before. */
  path?: string;
  /** What to type first, by each field's name. */
  fill?: Record<string, string>;
  /** The buttons, tabs and choices that lead from there to what is toured. */
  press?: (string | RegExp)[];
  /** Text that is there once everything has loaded. */
  shows: string | RegExp;
}

export function visitorsTour({ referralCode, proofToken, resetToken }: Story): Visit[] {
  return [
    { name: 'Welcome', path: '/', shows: 'Check a price' },
    { name: 'SignIn', path: '/sign-in', shows: 'Password' },
    { name: 'InviteLanding', path: `/invite/${referralCode}`, shows: /invited you/ },
    { name: 'SignUp', press: ['Create an account'], shows: /^Invited by/ },
    { name: 'ForgotPassword', path: '/forgot-password', shows: 'Send the link' },
    { name: 'ResetPassword', path: `/reset-password?token=${resetToken}`, shows: 'Save password' },
    {
      name: 'ConfirmEmail',
      path: `/confirm-email?token=${proofToken}`,
      shows: 'Sign in to confirm',
    },
    { name: 'SignIn by phone', path: '/sign-in', press: ['Phone'], shows: 'Send code' },
    {
      name: 'EnterCode',
      fill: { 'Mobile number': '8123 4501' },
      press: ['Send code'],
      shows: 'Fill in the code',
    },
    { name: 'Calculator', path: '/calculator?km=10&drops=3', shows: 'S$22.00' },
  ];
}

export function customersTour({
  delivered,
  underWay,
  refundedPayment,
  quote,
  scratchCard,
}: Story): Visit[] {
  return [
    { name: 'Home birthday', shows: /^Happy birthday/ },
    { name: 'Home referral', press: ['Later'], shows: /sent a first parcel/ },
    { name: 'Home', press: ['Later'], shows: 'Lorry, 3 drop-offs' },
    { name: 'Notifications', path: '/notifications', shows: 'Driver on the way' },

    { name: 'Orders', path: '/orders', press: [/^Past/], shows: 'Cancelled' },
    { name: 'Statement', path: '/statement', shows: /R-\d+/ },
    { name: 'PaymentDetail', path: `/payments/${refundedPayment}`, shows: 'Received' },
    { name: 'Receipt', path: `/orders/${delivered}/receipt`, shows: /^R-\d+/ },
    { name: 'OrderDetail', path: `/orders/${delivered}`, shows: 'Timeline' },

    { name: 'Stops', press: ['Book again'], shows: /km · \d+ min/ },
    { name: 'StopDetails', press: [/^Pickup/], shows: 'Contact name' },
    { name: 'PasteList', path: '/book/paste', shows: 'Paste from clipboard' },
    {
      name: 'PasteList review',
      fill: { 'Your list': 'Name,Phone,Address\nAnn,91110001,68 Orchard Road\nBen,,VivoCity' },
      press: ['Review the list'],
      shows: /^Remove row 2/,
    },
    { name: 'PasteList columns', press: [/^Columns/], shows: /^Choose a column/ },
    { name: 'Vehicle', path: '/book/vehicle', shows: /km · \d+ min/ },
    { name: 'Quote', press: ['Get the quote'], shows: /^Held for/ },

    { name: 'Payment', path: `/pay?quoteId=${quote}`, shows: 'Visa ending 4242' },
    { name: 'Payment card', press: ['Add a card', /^Pay S/], shows: 'Card number' },
    { name: 'Payment PayNow', press: ['Close', 'PayNow', 'Show PayNow QR'], shows: /^Reference/ },

    { name: 'Tracking', path: `/track/${underWay}`, shows: /^Demo driver/ },
    { name: 'Tracking cancel', press: ['Cancel order'], shows: 'Goes back to' },
    { name: 'ChangeOrder', path: `/change/${underWay}`, shows: /the same price/ },
    { name: 'ChangeOrder stop', press: [/^Pickup/], shows: 'Change more' },
    {
      name: 'ChangeOrder review',
      fill: { 'Contact name': 'Muhammad Shahrizal bin Abdul Rahman' },
      press: ['Review'],
      shows: 'This change is free.',
    },
    { name: 'Recipients', path: `/track/${underWay}/recipients`, shows: /^From .*Follow/ },
    { name: 'Chat', path: `/chat/${underWay}`, shows: /stand-in driver/ },
    { name: 'Chat report', press: ['Report to support'], shows: /^Reporting order/ },

    { name: 'Rewards', path: '/rewards', shows: 'S$10 off' },
    { name: 'RedeemGoods', press: ['Merchandise', /^Redeem Canvas/], shows: /address/ },
    { name: 'Invite', path: '/rewards/invite', shows: 'No delivery yet' },
    { name: 'Birthday', path: '/rewards/birthday', shows: 'Past bonuses' },
    { name: 'PointsHistory', path: '/rewards/history', shows: 'Birthday bonus' },
    { name: 'Redeemed', path: '/rewards/redeemed', shows: 'Being packed' },
    { name: 'Shipment', press: [/^Canvas tote bag/], shows: 'Cancel this reward' },
    { name: 'ScratchCard', path: `/rewards/cards/${scratchCard}`, shows: 'Reveal' },
    { name: 'RewardRules', press: ['Official rules'], shows: 'Tiers' },

    { name: 'Profile', path: '/profile', shows: 'Sign out' },
    { name: 'DeleteAccount', press: ['Delete account'], shows: 'An order is still open' },
    { name: 'Email', path: '/profile/email', shows: 'Not confirmed' },
    { name: 'Addresses', path: '/profile/addresses', shows: /^Starred addresses/ },
    { name: 'EditAddress', press: [/^Head office/], shows: 'Delete this address' },
    { name: 'NewAddress', path: '/profile/addresses/new', shows: 'Favourites' },
    { name: 'PaymentMethods', path: '/profile/cards', shows: 'Visa ending 4242' },
  ];
}

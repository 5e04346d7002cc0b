import type { ComponentType } from 'react';
import { WelcomeScreen } from '../features/auth/WelcomeScreen.tsx';
import { InviteLandingScreen } from '../features/invitation/InviteLandingScreen.tsx';
import { account, booking, orders, signingIn } from './parts/index.ts';
import type { Routes, ScreenProps } from './routes.ts';
import { Tabs } from './Tabs.tsx';

export type Audience = 'signedIn' | 'signedOut' | 'anyone';

interface Screen<Props> {
  audience: Audience;
  path: string;
  /** For the browser's tab and history. */
  title: string;
  component: ComponentType<Props>;
}

type Declare = <Props>(
  path: string,
  title: string,
  component: ComponentType<Props>,
) => Screen<Props>;

function screenFor(audience: Audience): Declare {
  return (path, title, component) => ({ audience, path, title, component });
}

const signedIn = screenFor('signedIn');
const signedOut = screenFor('signedOut');
const anyone = screenFor('anyone');

/** An audience starts on the first of its screens. */
export const screens: { [Name in keyof Routes]: Screen<ScreenProps<Name>> } = {
  Tabs: signedIn('', 'Home', Tabs),

  // Auth
  Welcome: signedOut('welcome', 'Welcome', WelcomeScreen),
  SignIn: signedOut('sign-in', 'Sign in', signingIn.component('SignInScreen')),
  SignUp: signedOut('sign-up', 'Create an account', signingIn.component('SignUpScreen')),
  EnterCode: signedOut('enter-code', 'Enter your code', signingIn.component('EnterCodeScreen')),
  ForgotPassword: anyone(
    'forgot-password',
    'Forgot your password?',
    signingIn.component('ForgotPasswordScreen'),
  ),
  ResetPassword: anyone(
    'reset-password',
    'Reset password',
    signingIn.component('ResetPasswordScreen'),
  ),
  ConfirmEmail: anyone(
    'confirm-email',
    'Confirm your email',
    signingIn.component('ConfirmEmailScreen'),
  ),

  // Calculator
  Calculator: anyone('calculator', 'Price calculator', booking.component('CalculatorScreen')),

  // Booking
  Stops: signedIn('book', 'Stops', booking.component('StopsScreen')),
  StopDetails: signedIn(
    'book/stops/:stopId',
    'Stop details',
    booking.component('StopDetailsScreen'),
  ),
  PasteList: signedIn('book/paste', 'Paste a list', booking.component('PasteListScreen')),
  Vehicle: signedIn('book/vehicle', 'Vehicle and time', booking.component('VehicleScreen')),
  Quote: signedIn('book/quote', 'Your quote', booking.component('QuoteScreen')),

  // Change
  ChangeOrder: signedIn('change/:orderId', 'Change order', booking.component('ChangeOrderScreen')),

  // Payment
  Payment: signedIn('pay', 'Payment', orders.component('PaymentScreen')),
  PaymentDetail: signedIn(
    'payments/:paymentId',
    'Your payment',
    orders.component('PaymentDetailScreen'),
  ),
  PaymentMethods: signedIn(
    'profile/cards',
    'Payment methods',
    orders.component('PaymentMethodsScreen'),
  ),

  // Tracking
  Tracking: signedIn('track/:orderId', 'Tracking', orders.component('TrackingScreen')),
  Recipients: signedIn(
    'track/:orderId/recipients',
    'Tell recipients',
    orders.component('RecipientsScreen'),
  ),

  // Chat
  Chat: signedIn('chat/:threadId', 'Chat', orders.component('ChatScreen')),

  // Orders
  OrderDetail: signedIn('orders/:orderId', 'Order', orders.component('OrderDetailScreen')),
  Receipt: signedIn('orders/:orderId/receipt', 'Receipt', orders.component('ReceiptScreen')),
  Statement: signedIn('statement', 'Monthly total', orders.component('StatementScreen')),

  // Notifications
  Notifications: signedIn(
    'notifications',
    'Notifications',
    orders.component('NotificationsScreen'),
  ),

  // Rewards
  Invite: signedIn('rewards/invite', 'Invite friends', account.component('InviteScreen')),
  InviteLanding: anyone('invite/:code', 'Invitation', InviteLandingScreen),
  Birthday: signedIn('rewards/birthday', 'Birthday bonus', account.component('BirthdayScreen')),
  PointsHistory: signedIn(
    'rewards/history',
    'Points history',
    account.component('PointsHistoryScreen'),
  ),
  Redeemed: signedIn('rewards/redeemed', 'Your rewards', account.component('RedeemedScreen')),
  RedeemGoods: signedIn(
    'rewards/goods/:rewardId',
    'Merchandise',
    account.component('RedeemGoodsScreen'),
  ),
  Shipment: signedIn(
    'rewards/redeemed/:shipmentId',
    'Your merchandise',
    account.component('ShipmentScreen'),
  ),
  RewardRules: anyone('rewards/rules', 'How rewards work', account.component('RewardRulesScreen')),
  ScratchCard: signedIn(
    'rewards/cards/:cardId',
    'Scratch card',
    account.component('ScratchCardScreen'),
  ),

  // Profile
  Email: signedIn('profile/email', 'Email', account.component('EmailScreen')),
  Addresses: signedIn('profile/addresses', 'Addresses', account.component('AddressesScreen')),
  NewAddress: signedIn(
    'profile/addresses/new',
    'New address',
    account.component('NewAddressScreen'),
  ),
  EditAddress: signedIn(
    'profile/addresses/:addressId',
    'Edit address',
    account.component('EditAddressScreen'),
  ),
  DeleteAccount: signedIn(
    'profile/delete',
    'Delete account',
    account.component('DeleteAccountScreen'),
  ),
};

export const screenNames = Object.keys(screens) as (keyof Routes)[];

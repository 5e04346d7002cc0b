import type { ComponentType } from 'react';
import { ConfirmEmailScreen } from '../features/auth/ConfirmEmailScreen.tsx';
import { EnterCodeScreen } from '../features/auth/EnterCodeScreen.tsx';
import { ForgotPasswordScreen } from '../features/auth/ForgotPasswordScreen.tsx';
import { ResetPasswordScreen } from '../features/auth/ResetPasswordScreen.tsx';
import { SignInScreen } from '../features/auth/SignInScreen.tsx';
import { SignUpScreen } from '../features/auth/SignUpScreen.tsx';
import { WelcomeScreen } from '../features/auth/WelcomeScreen.tsx';
import { PasteListScreen } from '../features/booking/PasteListScreen.tsx';
import { QuoteScreen } from '../features/booking/QuoteScreen.tsx';
import { StopDetailsScreen } from '../features/booking/StopDetailsScreen.tsx';
import { StopsScreen } from '../features/booking/StopsScreen.tsx';
import { VehicleScreen } from '../features/booking/VehicleScreen.tsx';
import { CalculatorScreen } from '../features/calculator/CalculatorScreen.tsx';
import { ChangeOrderScreen } from '../features/change/ChangeOrderScreen.tsx';
import { ChatScreen } from '../features/chat/ChatScreen.tsx';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen.tsx';
import { OrderDetailScreen } from '../features/orders/OrderDetailScreen.tsx';
import { StatementScreen } from '../features/orders/StatementScreen.tsx';
import { PaymentDetailScreen } from '../features/payment/PaymentDetailScreen.tsx';
import { ReceiptScreen } from '../features/payment/receipt/ReceiptScreen.tsx';
import { PaymentMethodsScreen } from '../features/payment/PaymentMethodsScreen.tsx';
import { PaymentScreen } from '../features/payment/PaymentScreen.tsx';
import { AddressesScreen } from '../features/profile/addresses/AddressesScreen.tsx';
import { EditAddressScreen } from '../features/profile/addresses/EditAddressScreen.tsx';
import { NewAddressScreen } from '../features/profile/addresses/NewAddressScreen.tsx';
import { DeleteAccountScreen } from '../features/profile/DeleteAccountScreen.tsx';
import { EmailScreen } from '../features/profile/EmailScreen.tsx';
import { BirthdayScreen } from '../features/birthday/BirthdayScreen.tsx';
import { RecipientsScreen } from '../features/recipients/RecipientsScreen.tsx';
import { InviteLandingScreen } from '../features/invitation/InviteLandingScreen.tsx';
import { InviteScreen } from '../features/referral/InviteScreen.tsx';
import { RedeemGoodsScreen } from '../features/rewards/goods/RedeemGoodsScreen.tsx';
import { ShipmentScreen } from '../features/rewards/goods/ShipmentScreen.tsx';
import { PointsHistoryScreen } from '../features/rewards/PointsHistoryScreen.tsx';
import { RedeemedScreen } from '../features/rewards/RedeemedScreen.tsx';
import { RewardRulesScreen } from '../features/rewards/RewardRulesScreen.tsx';
import { ScratchCardScreen } from '../features/rewards/scratch/ScratchCardScreen.tsx';
import { TrackingScreen } from '../features/tracking/TrackingScreen.tsx';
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
  SignIn: signedOut('sign-in', 'Sign in', SignInScreen),
  SignUp: signedOut('sign-up', 'Create an account', SignUpScreen),
  EnterCode: signedOut('enter-code', 'Enter your code', EnterCodeScreen),
  ForgotPassword: anyone('forgot-password', 'Forgot your password?', ForgotPasswordScreen),
  ResetPassword: anyone('reset-password', 'Reset password', ResetPasswordScreen),
  ConfirmEmail: anyone('confirm-email', 'Confirm your email', ConfirmEmailScreen),

  // Calculator
  Calculator: anyone('calculator', 'Price calculator', CalculatorScreen),

  // Booking
  Stops: signedIn('book', 'Stops', StopsScreen),
  StopDetails: signedIn('book/stops/:stopId', 'Stop details', StopDetailsScreen),
  PasteList: signedIn('book/paste', 'Paste a list', PasteListScreen),
  Vehicle: signedIn('book/vehicle', 'Vehicle and time', VehicleScreen),
  Quote: signedIn('book/quote', 'Your quote', QuoteScreen),

  // Change
  ChangeOrder: signedIn('change/:orderId', 'Change order', ChangeOrderScreen),

  // Payment
  Payment: signedIn('pay', 'Payment', PaymentScreen),
  PaymentDetail: signedIn('payments/:paymentId', 'Your payment', PaymentDetailScreen),
  PaymentMethods: signedIn('profile/cards', 'Payment methods', PaymentMethodsScreen),

  // Tracking
  Tracking: signedIn('track/:orderId', 'Tracking', TrackingScreen),
  Recipients: signedIn('track/:orderId/recipients', 'Tell recipients', RecipientsScreen),

  // Chat
  Chat: signedIn('chat/:threadId', 'Chat', ChatScreen),

  // Orders
  OrderDetail: signedIn('orders/:orderId', 'Order', OrderDetailScreen),
  Receipt: signedIn('orders/:orderId/receipt', 'Receipt', ReceiptScreen),
  Statement: signedIn('statement', 'Monthly total', StatementScreen),

  // Notifications
  Notifications: signedIn('notifications', 'Notifications', NotificationsScreen),

  // Rewards
  Invite: signedIn('rewards/invite', 'Invite friends', InviteScreen),
  InviteLanding: anyone('invite/:code', 'Invitation', InviteLandingScreen),
  Birthday: signedIn('rewards/birthday', 'Birthday bonus', BirthdayScreen),
  PointsHistory: signedIn('rewards/history', 'Points history', PointsHistoryScreen),
  Redeemed: signedIn('rewards/redeemed', 'Your rewards', RedeemedScreen),
  RedeemGoods: signedIn('rewards/goods/:rewardId', 'Merchandise', RedeemGoodsScreen),
  Shipment: signedIn('rewards/redeemed/:shipmentId', 'Your merchandise', ShipmentScreen),
  RewardRules: anyone('rewards/rules', 'How rewards work', RewardRulesScreen),
  ScratchCard: signedIn('rewards/cards/:cardId', 'Scratch card', ScratchCardScreen),

  // Profile
  Email: signedIn('profile/email', 'Email', EmailScreen),
  Addresses: signedIn('profile/addresses', 'Addresses', AddressesScreen),
  NewAddress: signedIn('profile/addresses/new', 'New address', NewAddressScreen),
  EditAddress: signedIn('profile/addresses/:addressId', 'Edit address', EditAddressScreen),
  DeleteAccount: signedIn('profile/delete', 'Delete account', DeleteAccountScreen),
};

export const screenNames = Object.keys(screens) as (keyof Routes)[];

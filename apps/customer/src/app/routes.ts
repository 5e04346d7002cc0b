import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Orders: undefined;
  Rewards: undefined;
  Profile: undefined;
};

/** Changing a paid order has a stack of its own, whose steps are named as the booking's are. */
export type ChangeSteps = {
  Stops: undefined;
  StopDetails: { stopId: string };
  Vehicle: undefined;
  Review: { changeId?: string } | undefined;
};

/** Every screen of the stack, with its params. Params travel in links, so they are strings. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Auth
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  EnterCode: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token?: string } | undefined;
  ConfirmEmail: { token?: string } | undefined;

  // Calculator
  /** A calculation, as `features/calculator/link.ts` writes and checks it. */
  Calculator: Record<string, string> | undefined;

  // Booking
  Stops: undefined;
  StopDetails: { stopId: string };
  PasteList: undefined;
  Vehicle: undefined;
  Quote: undefined;

  // Change
  ChangeOrder: { orderId: string } & NavigatorScreenParams<ChangeSteps>;

  // Payment
  Payment: { quoteId?: string; orderId?: string };
  PaymentDetail: { paymentId: string };
  PaymentMethods: undefined;

  // Tracking
  Tracking: { orderId: string };
  Recipients: { orderId: string };

  // Chat
  /** The support thread's id is `support`, and with an `orderId` it reports that order. */
  Chat: { threadId: string; orderId?: string };

  // Orders
  OrderDetail: { orderId: string };
  /** All of an order's receipts, or the one with this number. */
  Receipt: { orderId: string; number?: string };
  Statement: undefined;

  // Notifications
  Notifications: undefined;

  // Rewards
  Invite: undefined;
  InviteLanding: { code: string };
  Birthday: undefined;
  PointsHistory: undefined;
  Redeemed: undefined;
  RedeemGoods: { rewardId: string };
  Shipment: { shipmentId: string };
  RewardRules: undefined;
  ScratchCard: { cardId: string };

  // Profile
  Email: undefined;
  Addresses: undefined;
  NewAddress: undefined;
  EditAddress: { addressId: string };
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type ChangeStepProps<Name extends keyof ChangeSteps> = NativeStackScreenProps<
  ChangeSteps,
  Name
>;

// Types `useNavigation()` everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

import { z } from 'zod';

/** Every reason for which a payment fails, with what the customer should do next. */
export const DECLINE_ADVICE = {
  declined: 'Your bank declined the payment. Try another card, or pay with PayNow.',
  insufficient_funds: 'This card does not have enough funds. Try another card, or pay with PayNow.',
  expired_card: 'This card has expired. Check its date, or try another card.',
  not_verified: 'Your bank could not confirm that it was you. Try again, or use another card.',
  not_a_test_card: 'This demo takes only its test cards. Choose one from the card sheet.',
} as const;

export type Decline = keyof typeof DECLINE_ADVICE;
export const declineSchema = z.enum(Object.keys(DECLINE_ADVICE) as Decline[]);

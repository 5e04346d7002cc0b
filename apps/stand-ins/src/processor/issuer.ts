import { inSingapore, type Decline, type SavedCard } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { newId } from '../gateway/ids.ts';
import type { Charge } from '../gateway/payouts.ts';

/** A card as the processor holds it: how its bank answers, and never its number. */
export interface HeldCard extends SavedCard, Pick<Charge, 'refunds'> {
  decline?: Decline;
  isChallenged?: boolean;
}

const VISA = { brand: 'Visa' };

const BY_NUMBER = new Map<string, Omit<HeldCard, Exclude<keyof SavedCard, 'brand'>>>([
  [TEST_CARDS.succeeds, VISA],
  [TEST_CARDS.mastercard, { brand: 'Mastercard' }],
  [TEST_CARDS.amex, { brand: 'American Express' }],
  [TEST_CARDS.declined, { ...VISA, decline: 'declined' }],
  [TEST_CARDS.insufficientFunds, { ...VISA, decline: 'insufficient_funds' }],
  [TEST_CARDS.expired, { ...VISA, decline: 'expired_card' }],
  [TEST_CARDS.challenged, { ...VISA, isChallenged: true }],
  [TEST_CARDS.refundsSlowly, { ...VISA, refunds: 'slow' }],
  [TEST_CARDS.refundFails, { ...VISA, refunds: 'bounce' }],
]);

type Expiry = Pick<SavedCard, 'expiryMonth' | 'expiryYear'>;

export function holdCard(number: string, { expiryMonth, expiryYear }: Expiry): HeldCard {
  const behaviour = BY_NUMBER.get(number) ?? { brand: 'Card', decline: 'not_a_test_card' };
  return { ...behaviour, id: newId('card'), last4: number.slice(-4), expiryMonth, expiryYear };
}

/** What a wallet holds, and what `/sandbox` pays with. */
export const GOOD_CARD = holdCard(TEST_CARDS.succeeds, { expiryMonth: 12, expiryYear: 9999 });

export function declineOf(card: HeldCard, now: Date): Decline | undefined {
  const today = inSingapore(now);
  const hasExpired = card.expiryYear * 12 + card.expiryMonth <= today.year() * 12 + today.month();
  return card.decline ?? (hasExpired ? 'expired_card' : undefined);
}

import { CHOSEN_CARD, Refusal } from '@hantar/core';
import type { PaymentSheet } from '../sheet.ts';
import { DEVICE_WALLETS, visitPage } from './visit';

/** The processor's own payment page, at the address that its bridge gives. */
export const hostedPage: PaymentSheet = {
  wallets: DEVICE_WALLETS,
  async present({ session: { pageUrl }, source }) {
    if (!pageUrl) {
      throw new Refusal('unavailable', 'Cards cannot be taken just now. Nothing was charged.');
    }
    const cardId = source.kind === 'saved_card' ? source.cardId : '';
    return visitPage(pageUrl.replace(CHOSEN_CARD, encodeURIComponent(cardId)));
  },
  element: null,
};

import type { CardMethod, SheetSession } from '@hantar/core';
import type { ReactNode } from 'react';

export type Wallet = Exclude<CardMethod, 'card'>;

export type SheetSource =
  | { kind: 'new_card' }
  | { kind: 'saved_card'; cardId: string }
  | { kind: 'wallet'; wallet: Wallet };

export interface SheetRequest {
  session: SheetSession;
  source: SheetSource;
  /** Null to save a card without charging it. */
  amountCents: number | null;
}

/** `dismissed` can hide a payment that went through, and `finished` a decline. Ask the server. */
export type SheetEnding = 'finished' | 'dismissed';

/** The processor's own screens. Card numbers go from them to the processor and nowhere else. */
export interface PaymentSheet {
  /** The wallets that this device can pay with. */
  wallets: readonly Wallet[];
  /** Rejects, with a `Refusal`, only when the processor says that nothing was charged. */
  present(request: SheetRequest): Promise<SheetEnding>;
  /** For the screen to render. A sheet that the system draws has none. */
  element: ReactNode;
}

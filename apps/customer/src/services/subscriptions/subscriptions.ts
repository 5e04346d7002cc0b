export type PurchaseOutcome = 'purchased' | 'cancelled' | 'not_for_sale';

/** What a billing library would have to provide. */
export interface Subscriptions {
  /** The ids of what the signed-in customer has paid for. */
  entitlements(): Promise<string[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
}

/** The local version. Hantar sells no subscription, so nobody has one or can buy one. */
export const subscriptions: Subscriptions = {
  entitlements: () => Promise.resolve([]),
  purchase: () => Promise.resolve('not_for_sale'),
};

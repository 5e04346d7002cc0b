import type { OrderMove } from '@hantar/core';
import type { UserRow } from './customers/accounts/tables.ts';
import type { OrderRow } from './ordering/orders/tables.ts';

/**
 * What one subject tells the others. Reactions run inside the transaction that raised the event, so
 * they commit with it, and one that throws a refusal undoes it.
 */
export interface DomainEvents {
  'account.created': { user: UserRow; referralCode: string | undefined };
  /** The name, phone number or birthday changed, or the customer gave a referral code. */
  'account.changed': { user: UserRow; before: UserRow; referralCode?: string };
  /** Each subject erases what it holds of the person. `user` is still whole. */
  'account.deleting': { user: UserRow };
  'order.created': { order: OrderRow };
  /** `order` is as the move left it. */
  'order.moved': { order: OrderRow; move: OrderMove };
  /** An unpaid order has reached its deadline. */
  'order.deleting': { order: OrderRow };
  /** Money that paid for the order is being returned. `refundedCents` is the total so far. */
  'order.refunded': { order: OrderRow; refundedCents: number };
}

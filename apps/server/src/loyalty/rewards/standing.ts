import type { Spender } from '@hantar/core';
import { and, eq, not } from 'drizzle-orm';
import type { UserRow } from '../../customers/accounts/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import { scratchCards } from './tables.ts';

/**
 * Whether the customer has a completed order that was not refunded in full. Each completed order has
 * a scratch card, which records a full refund even of an order that cost nothing.
 */
export async function hasDelivered(db: Db, userId: string): Promise<boolean> {
  const cards = await db
    .select({ id: scratchCards.id })
    .from(scratchCards)
    .where(and(eq(scratchCards.userId, userId), not(scratchCards.isVoid)))
    .limit(1);
  return cards.length > 0;
}

export async function standingOf(db: Db, { id, pointsBalance }: UserRow): Promise<Spender> {
  return { pointsBalance, hasDelivered: await hasDelivered(db, id) };
}

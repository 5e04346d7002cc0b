import { randomInt } from 'node:crypto';
import {
  DAY,
  prizeFor,
  Refusal,
  SCRATCH_CARD_DAYS,
  type Page,
  type PageQuery,
  type ScratchCard,
} from '@hantar/core';
import { and, eq, gt, isNull, not, type SQL } from 'drizzle-orm';
import { getUser } from '../../customers/accounts/users.ts';
import type { OrderRow } from '../../ordering/orders/tables.ts';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { postPoints } from './ledger.ts';
import { scratchCards, type ScratchCardRow } from './tables.ts';
import { issueVoucher } from '../../money/vouchers/vouchers.ts';

export function presentCard(row: ScratchCardRow, now: Date): ScratchCard {
  const { id, userId, orderId, rewardType, rewardValue } = row;
  const card = { id, userId, orderId, expiresAt: row.expiresAt.toISOString() };
  if (row.revealedAt) return { ...card, status: 'revealed', rewardType, rewardValue };
  const status = row.isVoid || row.expiresAt <= now ? 'expired' : 'unscratched';
  return { ...card, status, rewardType: null, rewardValue: null };
}

function isUnscratched(now: Date): SQL | undefined {
  return and(
    isNull(scratchCards.revealedAt),
    not(scratchCards.isVoid),
    gt(scratchCards.expiresAt, now),
  );
}

export async function listUnscratchedCards(
  { db, clock }: Services,
  userId: string,
  page: PageQuery,
): Promise<Page<ScratchCard>> {
  const now = clock.now();
  const where = and(eq(scratchCards.userId, userId), isUnscratched(now));
  const { items, nextCursor } = await newestFirst(db, scratchCards, where, page);
  return { items: items.map((row) => presentCard(row, now)), nextCursor };
}

export async function getCard(db: Db, userId: string, id: string): Promise<ScratchCardRow> {
  const [card] = await db
    .select()
    .from(scratchCards)
    .where(and(eq(scratchCards.id, id), eq(scratchCards.userId, userId)));
  if (!card) throw new Refusal('not_found', 'There is no such scratch card.');
  return card;
}

export async function issueCard(work: Work, { id: orderId, userId }: OrderRow): Promise<void> {
  const expiresAt = after(work.now, SCRATCH_CARD_DAYS * DAY);
  await work.db
    .insert(scratchCards)
    .values({ userId, orderId, ...prizeFor(randomInt(100)), expiresAt })
    .onConflictDoNothing();
  work.markStale(userId, 'rewards');
}

export async function voidCard(work: Work, order: OrderRow): Promise<void> {
  await work.db
    .update(scratchCards)
    .set({ isVoid: true })
    .where(eq(scratchCards.orderId, order.id));
  work.markStale(order.userId, 'rewards');
}

/** Revealing twice is the same as revealing once. */
export async function revealCard(work: Work, userId: string, id: string): Promise<ScratchCard> {
  const { db, now } = work;
  await getUser(db, userId, 'lock');
  const card = await getCard(db, userId, id);
  if (card.revealedAt) return presentCard(card, now);
  if (card.isVoid) throw new Refusal('card_expired', 'This card’s delivery was refunded.');
  if (card.expiresAt <= now) throw new Refusal('card_expired', 'This card has expired.');

  await db.update(scratchCards).set({ revealedAt: now }).where(eq(scratchCards.id, id));
  if (card.rewardType === 'points') {
    await postPoints(work, userId, {
      delta: card.rewardValue,
      cause: { kind: 'scratch', cardId: id },
    });
  } else if (card.rewardType === 'voucher') {
    await issueVoucher(work, { userId, valueCents: card.rewardValue, rewardId: null });
  }
  work.markStale(userId, 'rewards');
  return presentCard({ ...card, revealedAt: now }, now);
}

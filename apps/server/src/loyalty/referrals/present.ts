import {
  REFERRAL_POINTS,
  type Friend,
  type Page,
  type PageQuery,
  type ReferralStatus,
} from '@hantar/core';
import { and, count, eq, inArray, isNull, ne } from 'drizzle-orm';
import { orders } from '../../ordering/orders/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import { firstNamesOf } from '../rewards/members.ts';
import { findReferral } from './store.ts';
import { referrals, type ReferralRow } from './tables.ts';
import { hasCompletedOrder } from './terms.ts';

export async function referralStatus(db: Db, userId: string): Promise<ReferralStatus> {
  const own = await findReferral(db, userId);
  const nameOf = await firstNamesOf(db, [own?.referrerId]);
  const totals = await db
    .select({ status: referrals.status, friends: count() })
    .from(referrals)
    .where(eq(referrals.referrerId, userId))
    .groupBy(referrals.status);
  const pointsOf = (wanted: ReferralRow['status']): number =>
    (totals.find(({ status }) => status === wanted)?.friends ?? 0) * REFERRAL_POINTS;

  return {
    invitation: own ? { inviterName: nameOf(own.referrerId), status: own.status } : null,
    canAddCode: !own && !(await hasCompletedOrder(db, userId)),
    friendsJoined: totals.reduce((sum, { friends }) => sum + friends, 0),
    pointsWaiting: pointsOf('waiting'),
    pointsEarned: pointsOf('rewarded'),
  };
}

/** Those of the customers who have a paid order that has not ended. */
async function withDeliveryBooked(db: Db, userIds: string[]): Promise<Set<string>> {
  const isUnderWay = and(isNull(orders.endedAt), ne(orders.status, 'pending_payment'));
  const rows = await db
    .selectDistinct({ userId: orders.userId })
    .from(orders)
    .where(and(inArray(orders.userId, userIds), isUnderWay));
  return new Set(rows.map(({ userId }) => userId));
}

export async function listFriends(db: Db, userId: string, page: PageQuery): Promise<Page<Friend>> {
  const where = eq(referrals.referrerId, userId);
  const { items, nextCursor } = await newestFirst(db, referrals, where, page);
  const friendIds = items.map(({ refereeId }) => refereeId);
  const nameOf = await firstNamesOf(db, friendIds);
  const booked = await withDeliveryBooked(db, friendIds);

  function present({ id, refereeId, status, joinedAt, rewardedAt }: ReferralRow): Friend {
    const unpaid = booked.has(refereeId) ? 'booked' : 'joined';
    return {
      id,
      firstName: nameOf(refereeId),
      progress: status === 'waiting' ? unpaid : status,
      joinedAt: joinedAt.toISOString(),
      rewardedAt: rewardedAt?.toISOString() ?? null,
    };
  }
  return { items: items.map(present), nextCursor };
}

import type { Page, PageQuery, Voucher } from '@hantar/core';
import { and, eq, gt, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import { vouchers } from '../../money/vouchers/tables.ts';
import { presentVoucher } from '../../money/vouchers/vouchers.ts';
import { orders } from '../../ordering/orders/tables.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Services } from '../../platform/services.ts';

function hasStatus(status: Voucher['status'], now: Date): SQL | undefined {
  if (status === 'used') return isNotNull(vouchers.orderId);
  return and(isNull(vouchers.orderId), (status === 'active' ? gt : lte)(vouchers.expiresAt, now));
}

export async function listVouchers(
  { db, clock }: Services,
  userId: string,
  { status, ...page }: PageQuery & { status?: Voucher['status'] },
): Promise<Page<Voucher>> {
  const now = clock.now();
  const where = and(eq(vouchers.userId, userId), status && hasStatus(status, now));
  const { items, nextCursor } = await newestFirst(db, vouchers, where, page);
  const unpaid = items.some(({ orderId }) => orderId !== null)
    ? await db
        .select({ orderId: orders.id, reference: orders.reference })
        .from(orders)
        .where(
          and(
            eq(orders.userId, userId),
            isNull(orders.endedAt),
            eq(orders.status, 'pending_payment'),
          ),
        )
    : [];
  return {
    items: items.map((row) => ({
      ...presentVoucher(row, now),
      heldFor: unpaid.find(({ orderId }) => orderId === row.orderId),
    })),
    nextCursor,
  };
}

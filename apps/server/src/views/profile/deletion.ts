import { formatCode, Refusal, type DeletionBlock } from '@hantar/core';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { users } from '../../customers/accounts/tables.ts';
import { getUser } from '../../customers/accounts/users.ts';
import { orders } from '../../ordering/orders/tables.ts';
import { payments, refunds } from '../../money/payments/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Work } from '../../platform/work.ts';

const NOBODY = {
  name: '',
  email: null,
  isEmailProved: false,
  pendingEmail: null,
  phone: null,
  passwordHash: null,
  birthday: null,
};

async function unfinishedOrder(db: Db, userId: string): Promise<DeletionBlock | undefined> {
  const [order] = await db
    .select({ id: orders.id, reference: orders.reference })
    .from(orders)
    .where(and(eq(orders.userId, userId), isNull(orders.endedAt)))
    .orderBy(orders.position)
    .limit(1);
  if (!order) return undefined;
  return {
    code: 'order_unfinished',
    message: `Order ${formatCode(order.reference)} is not finished. You can delete your account once it has ended or been cancelled.`,
    orderId: order.id,
  };
}

/** A refund that failed counts too: support has still to arrange it. */
async function pendingRefund(db: Db, userId: string): Promise<DeletionBlock | undefined> {
  const [refund] = await db
    .select({ orderId: orders.id, reference: payments.orderReference })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .leftJoin(orders, eq(orders.id, payments.orderId))
    .where(and(eq(payments.userId, userId), ne(refunds.status, 'done')))
    .limit(1);
  if (!refund) return undefined;
  return {
    code: 'refund_pending',
    message: `A refund for order ${formatCode(refund.reference)} is still on its way to you. You can delete your account once it is sent.`,
    orderId: refund.orderId,
  };
}

export async function findDeletionBlock(db: Db, userId: string): Promise<DeletionBlock | null> {
  return (await unfinishedOrder(db, userId)) ?? (await pendingRefund(db, userId)) ?? null;
}

/**
 * Holds everything that could start a refund. Those who do take an order, then its payment, then
 * the customer, so the same sequence here cannot deadlock with them.
 */
async function lockOrdersAndPayments(db: Db, userId: string): Promise<void> {
  for (const table of [orders, payments]) {
    await db
      .select({ id: table.id })
      .from(table)
      .where(eq(table.userId, userId))
      .orderBy(table.position)
      .for('no key update');
  }
}

/** The row stays, emptied of the person, since the accounting records point at it. */
export async function deleteAccount(work: Work, userId: string): Promise<void> {
  const { db, now } = work;
  await lockOrdersAndPayments(db, userId);
  // A new order needs this lock, so it is either seen below or finds the account gone.
  const user = await getUser(db, userId, 'lock');
  const block = await findDeletionBlock(db, userId);
  if (block) throw new Refusal(block.code, block.message);

  await work.raise('account.deleting', { user });
  await db
    .update(users)
    .set({ ...NOBODY, deletedAt: now })
    .where(eq(users.id, userId));
}

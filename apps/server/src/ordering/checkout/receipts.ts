import { divideHalfUp, Refusal, type Receipt } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { OrderRow } from '../orders/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import { inserter } from '../../platform/database/prepared.ts';
import type { Work } from '../../platform/work.ts';
import { receipts } from '../../money/payments/tables.ts';

const insertReceipt = inserter(receipts);

/** Copies the operator's details, so that a later change of settings alters no receipt. */
export async function issueReceipt({ db, now, config }: Work, order: OrderRow): Promise<void> {
  const { GST_NUMBER, GST_PERCENT: percent } = config.payments;
  const cents = divideHalfUp(order.price.totalCents * percent, 100 + percent);
  const gst = GST_NUMBER ? { registration: GST_NUMBER, percent, cents } : null;
  await insertReceipt(db, {
    orderId: order.id,
    operatorName: config.operator.legalName,
    gst,
    issuedAt: now,
  });
}

export async function getReceipt(db: Db, order: OrderRow): Promise<Receipt> {
  const [receipt] = await db.select().from(receipts).where(eq(receipts.orderId, order.id));
  if (!receipt) throw new Refusal('not_found', 'This order was not paid, so it has no receipt.');
  const { position, operatorName, gst, issuedAt } = receipt;
  const number = `R-${String(position).padStart(6, '0')}`;
  return { number, operatorName, gst, issuedAt: issuedAt.toISOString() };
}

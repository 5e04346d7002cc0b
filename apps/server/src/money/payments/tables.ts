import type { Card, Decline, IssuedReceipt, Payment, Receipt, Refund } from '@hantar/core';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../customers/accounts/tables.ts';
import { instant, position, primaryId } from '../../platform/database/columns.ts';

export const payments = pgTable(
  'payments',
  {
    /** Also the idempotency key of its intent. */
    id: primaryId(),
    position: position(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Not a foreign key: a payment outlives an order that was deleted unpaid. */
    orderId: uuid().notNull(),
    orderReference: text().notNull(),
    /** The change whose difference it is for, if it is not for the booking. */
    changeId: uuid(),
    method: text().$type<Payment['method']>().notNull(),
    status: text().$type<Payment['status']>().notNull(),
    /** What was asked for, until money arrives. Then it is what arrived. */
    amountCents: integer().notNull(),
    /** The processor's intent or the bank's credit. */
    chargeId: text().unique('payments_charge_id_unique'),
    qrReference: text().unique('payments_qr_reference_unique'),
    card: jsonb().$type<Card>(),
    decline: text().$type<Decline>(),
    createdAt: instant().notNull(),
    /** When we ceased to want an intent that the processor has yet to cancel. */
    givenUpAt: instant(),
    /** When money arrived or we gave up on it. A declined intent stays open until it is cancelled. */
    closedAt: instant(),
  },
  (table) => [index().on(table.orderId), index().on(table.userId)],
);
export type PaymentRow = Omit<typeof payments.$inferSelect, 'position'>;

export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    position: position(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    status: text().$type<Refund['status']>().notNull(),
    reason: text().$type<Refund['reason']>().notNull(),
    amountCents: integer().notNull(),
    /** Support's idempotency key. */
    requestKey: text(),
    /** How many payouts have failed. With the id, it makes the next one's idempotency key. */
    failures: integer().notNull().default(0),
    /** The payout under way or done. */
    payoutId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('refunds_payment_id_request_key_unique').on(table.paymentId, table.requestKey),
    index('refunds_failed_index')
      .on(table.position)
      .where(sql`${table.status} = 'failed'`),
  ],
);
export type RefundRow = Omit<typeof refunds.$inferSelect, 'position'>;

/** Rows are only ever added, but deleting an account takes the person out of them. */
export const issuedReceipts = pgTable(
  'issued_receipts',
  {
    /** The receipt's number. */
    position: position().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid().notNull(),
    orderReference: text().notNull(),
    refundId: uuid(),
    reason: text().$type<IssuedReceipt['reason']>().notNull(),
    /** Negative for a refund. */
    amountCents: integer().notNull(),
    gst: jsonb().$type<Receipt['gst']>(),
    operatorName: text().notNull(),
    customerName: text().notNull(),
    billing: jsonb().$type<IssuedReceipt['billing']>().notNull(),
    paidWith: jsonb().$type<IssuedReceipt['paidWith']>(),
    trip: jsonb().$type<IssuedReceipt['trip']>(),
    issuedAt: instant().notNull(),
  },
  (table) => [index().on(table.orderId), index().on(table.userId, table.issuedAt)],
);
export type ReceiptRow = typeof issuedReceipts.$inferSelect;

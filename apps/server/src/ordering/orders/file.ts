/** An order's file is all that is stored about it, read in one query. */
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users, type UserRow } from '../../customers/accounts/tables.ts';
import { payments, refunds, type PaymentRow, type RefundRow } from '../../money/payments/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import { nestedRows, wholeRow } from '../../platform/database/nested.ts';
import { isAnyOf, prepared } from '../../platform/database/prepared.ts';
import { noSuchOrder, type OrderKey } from './store.ts';
import {
  drivers,
  orderChanges,
  orders,
  stops,
  type ChangeRow,
  type DriverRow,
  type OrderRow,
  type StopRow,
} from './tables.ts';

export const CUSTOMER = {
  id: users.id,
  name: users.name,
  email: users.email,
  isEmailProved: users.isEmailProved,
  referralCode: users.referralCode,
  referredBy: users.referredBy,
  deletedAt: users.deletedAt,
};
export type Customer = Pick<UserRow, keyof typeof CUSTOMER>;

/** Payments outlive an order that is deleted unpaid, so their file may have none. */
export interface PaymentFile {
  order: OrderRow | null;
  customer: Customer;
  driver: DriverRow | null;
  /** In driving order. */
  stops: StopRow[];
  /** These three are oldest first. */
  changes: ChangeRow[];
  payments: PaymentRow[];
  refunds: RefundRow[];
}

export interface OrderFile extends PaymentFile {
  order: OrderRow;
}

export function hasOrder(file: PaymentFile): file is OrderFile {
  return file.order !== null;
}

export type PaymentKey = { paymentId: string } | { qrReference: string } | { refundId: string };
export type FileKey = OrderKey | PaymentKey;

function orderIdOf(db: Db, key: PaymentKey): SQL {
  const ofRefund = (id: string): SQL =>
    inArray(
      payments.id,
      db.select({ id: refunds.paymentId }).from(refunds).where(eq(refunds.id, id)),
    );
  const where =
    'refundId' in key
      ? ofRefund(key.refundId)
      : 'paymentId' in key
        ? eq(payments.id, key.paymentId)
        : eq(payments.qrReference, key.qrReference);
  return sql`${db.select({ id: payments.orderId }).from(payments).where(where)}`;
}

function matching(db: Db, key: FileKey): SQL | undefined {
  if (!('id' in key)) return eq(orders.id, orderIdOf(db, key));
  const { id, userId } = key;
  return and(eq(orders.id, id), userId === undefined ? undefined : eq(orders.userId, userId));
}

function moneyOf(db: Db, ofOrder: SQL): { payments: SQL<PaymentRow[]>; refunds: SQL<RefundRow[]> } {
  const paymentIds = db.select({ id: payments.id }).from(payments).where(ofOrder);
  return {
    payments: nestedRows(payments, ofOrder, payments.position),
    refunds: nestedRows(
      refunds,
      sql`${refunds.paymentId} = any(array${paymentIds})`,
      refunds.position,
    ),
  };
}

const seen = alias(orders, 'seen');

/** The roads' lines are most of a file's size, and no list draws them. */
const LISTED_STOP = sql`jsonb_set(to_jsonb(${stops}.*), '{leg,line}', '""')`;

type Wanted = (FileKey & { lock?: true }) | { ids: string[] };

const selectFiles = prepared((db, wanted: Wanted) => {
  const isList = 'ids' in wanted;
  const query = db
    .select({
      order: wholeRow(orders),
      customer: CUSTOMER,
      driver: wholeRow(drivers) as SQL<DriverRow | null>,
      stops: nestedRows(
        stops,
        eq(stops.orderId, orders.id),
        stops.seq,
        isList ? LISTED_STOP : undefined,
      ),
      changes: nestedRows(orderChanges, eq(orderChanges.orderId, orders.id), orderChanges.position),
      ...moneyOf(db, eq(payments.orderId, orders.id)),
      seenVersion: sql<number>`${db.select({ version: seen.version }).from(seen).where(eq(seen.id, orders.id))}`,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.userId))
    .leftJoin(drivers, eq(drivers.id, orders.driverId))
    .where(isList ? isAnyOf(orders.id, wanted.ids) : matching(db, wanted));
  return 'lock' in wanted ? query.for('no key update', { of: orders }) : query;
});

export async function readFile(db: Db, { id, userId }: OrderKey): Promise<OrderFile> {
  const [file] = await selectFiles(db, { id, userId });
  if (!file) throw noSuchOrder();
  return file;
}

/** The files of these orders, in the same order and without the roads' lines. */
export async function readFiles(db: Db, ids: string[]): Promise<OrderFile[]> {
  const files = ids.length === 0 ? [] : await selectFiles(db, { ids });
  return ids.flatMap((id) => files.find(({ order }) => order.id === id) ?? []);
}

/** With no order to lock, the payments themselves are held. */
async function lockOrphans(db: Db, key: PaymentKey): Promise<PaymentFile | undefined> {
  const [first] = await db
    .select({ orderId: payments.orderId, userId: payments.userId })
    .from(payments)
    .where(eq(payments.orderId, orderIdOf(db, key)))
    .orderBy(payments.position)
    .for('no key update');
  if (!first) return undefined;
  const [found] = await db
    .select({ customer: CUSTOMER, ...moneyOf(db, eq(payments.orderId, first.orderId)) })
    .from(users)
    .where(eq(users.id, first.userId));
  return found && { ...found, order: null, driver: null, stops: [], changes: [] };
}

/** Holds a file to the end of the transaction, which is what decides every race. */
export async function lockFile(db: Db, key: FileKey): Promise<PaymentFile | undefined> {
  const [file] = await selectFiles(db, { lock: true, ...key });
  if (!file) return 'id' in key ? undefined : lockOrphans(db, key);
  // A query that waits for a lock gets the newest order, but the rest as it was when the wait began.
  return file.seenVersion === file.order.version ? file : lockFile(db, key);
}

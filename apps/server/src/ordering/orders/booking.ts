import type { Billing } from '@hantar/core';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { users } from '../../customers/accounts/tables.ts';
import { accountDeleted } from '../../customers/accounts/users.ts';
import { wholeRow } from '../../platform/database/nested.ts';
import { prepared } from '../../platform/database/prepared.ts';
import { violates } from '../../platform/database/violation.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { noSuchQuote } from '../quotes/quotes.ts';
import { quotes, type QuoteRow } from '../quotes/tables.ts';
import { editOrder, saveNewFile } from './edit.ts';
import { CUSTOMER, type OrderFile } from './file.ts';
import { openOrder } from './life.ts';
import { orders } from './tables.ts';

interface Booking {
  userId: string;
  quoteId: string;
  billing?: Billing;
}

/** The customer's lock keeps the account from being deleted, and a voucher from being taken twice. */
const lockCustomer = prepared((db, { userId, quoteId }: Booking) =>
  db
    .select({
      customer: CUSTOMER,
      quote: wholeRow(quotes) as SQL<QuoteRow | null>,
      booked: { id: orders.id, userId: orders.userId },
    })
    .from(users)
    .leftJoin(quotes, eq(quotes.id, quoteId))
    .leftJoin(orders, eq(orders.quoteId, quoteId))
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update', { of: users }),
);

/** Gives the new order's file, or the id of the order that the quote has already booked. */
async function bookOnce(
  work: Work,
  { userId, quoteId, billing = {} }: Booking,
): Promise<OrderFile | string> {
  const [found] = await lockCustomer(work.db, { userId, quoteId });
  if (!found) throw accountDeleted();
  if (found.booked?.userId === userId) return found.booked.id;
  if (found.quote?.userId !== userId) throw noSuchQuote();
  const file = openOrder(work, found.customer, found.quote, billing);
  await saveNewFile(work, file);
  return file;
}

/** Books a quote. A repeat gives the same order, and until it is paid may put its billing right. */
export async function book(services: Services, booking: Booking): Promise<OrderFile> {
  const attempt = (): Promise<OrderFile | string> =>
    services.transact((work) => bookOnce(work, booking));
  const booked = await attempt().catch((error: unknown) => {
    // A second tap that waited for the lock does not see the order that the first made meanwhile.
    if (violates(error, 'unique')) return attempt();
    throw error;
  });
  if (typeof booked !== 'string') return booked;

  const { file } = await editOrder(services, { id: booked }, (_, { order }) => {
    if (booking.billing && order.status === 'pending_payment') order.billing = booking.billing;
  });
  return file;
}

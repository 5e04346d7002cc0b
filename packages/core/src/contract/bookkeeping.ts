import { z } from 'zod';
import { lineField } from '../fields/text.ts';
import { pageOf, pageQuery, type Endpoints } from './endpoint.ts';
import { orderSchema } from './orders.ts';
import { issuedReceiptSchema } from './payments.ts';

export const MAX_ORDER_SEARCH = 100;

const monthParams = z.object({
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Give the month as in 2027-01.'),
});

/** The sums of the receipts that were issued in a month, by Singapore's calendar. */
const statementSchema = z.object({
  receipts: z.int(),
  paidCents: z.int(),
  refundedCents: z.int(),
  /** What was paid, less what was refunded. */
  totalCents: z.int(),
  /** The tax within the total. */
  gstCents: z.int(),
});
export type Statement = z.infer<typeof statementSchema>;

const ofMonth = { method: 'GET', access: 'customer', params: monthParams } as const;

export const bookkeepingApi = {
  search: {
    method: 'GET',
    path: '/orders/search',
    access: 'customer',
    summary: 'The orders with this reference, name, phone number or address, newest first',
    query: pageQuery.extend({ q: lineField('something to search for', MAX_ORDER_SEARCH) }),
    reply: pageOf(orderSchema),
  },
  statement: {
    ...ofMonth,
    path: '/statements/:month',
    summary: 'A month’s totals',
    reply: statementSchema,
  },
  receipts: {
    ...ofMonth,
    path: '/statements/:month/receipts',
    summary: 'A month’s receipts, newest first',
    query: pageQuery,
    reply: pageOf(issuedReceiptSchema),
  },
  csv: {
    ...ofMonth,
    path: '/statements/:month/csv',
    summary: 'A month’s receipts as the text of a CSV file, oldest first',
    reply: z.object({ text: z.string() }),
  },
} as const satisfies Endpoints;

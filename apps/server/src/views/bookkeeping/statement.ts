import { inSingapore, type Statement } from '@hantar/core';
import { and, count, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { issuedReceipts } from '../../money/payments/tables.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';

const startOf = (month: string): Date => new Date(`${month}-01T00:00:00+08:00`);

/** The one definition of a month's receipts, which its total, list and file share. */
export function issuedIn(month: string, userId: string): SQL | undefined {
  const next = inSingapore(startOf(month)).add(1, 'month').format('YYYY-MM');
  return and(
    eq(issuedReceipts.userId, userId),
    gte(issuedReceipts.issuedAt, startOf(month)),
    lt(issuedReceipts.issuedAt, startOf(next)),
  );
}

const sumOf = (cents: SQL): SQL<number> => sql`coalesce(sum(${cents}), 0)`.mapWith(Number);

export async function statementOf(db: Db, month: string, userId: string): Promise<Statement> {
  const { amountCents, gst } = issuedReceipts;
  const sums = {
    receipts: count(),
    paidCents: sumOf(sql`greatest(${amountCents}, 0)`),
    refundedCents: sumOf(sql`greatest(-${amountCents}, 0)`),
    totalCents: sumOf(sql`${amountCents}`),
    gstCents: sumOf(sql`(${gst}->>'cents')::int`),
  };
  return onlyRow(await db.select(sums).from(issuedReceipts).where(issuedIn(month, userId)));
}

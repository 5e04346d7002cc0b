import { join } from 'node:path';
import type { Credit, Intent, Payout } from '@hantar/core';
import type { Db } from '@hantar/server';
import { z } from 'zod';
import { Journal } from '@hantar/stand-ins';

export interface Audit {
  chargedCents: number;
  refundedCents: number;
  /** Summed charge by charge, so that two errors cannot cancel out. */
  differenceCents: number;
  /** Bookings and changes that the processor charged more than once. Only a payer can add a PayNow transfer. */
  ordersChargedTwice: number;
  /** How many changes were applied with a payment or with a refund, and how many lapsed. */
  changes: Record<'dearer' | 'cheaper' | 'lapsed', number>;
  /** Orders whose receipts do not add up to the money that was kept. */
  wrongReceipts: number;
  /** Orders whose money was neither refunded nor exactly the total of an order that stands. */
  ordersStranded: number;
  /** Customers whose balance is not the sum of their ledger. */
  wrongBalances: number;
  /** Timers that are overdue or dead, and work that a lost timer would have left undone. */
  timersMissed: number;
}

/** Our record of each charge, and the booking or change that it was for. */
const OUR_BOOKS = `
  select p.charge_id as "chargeId", p.order_id, p.method, coalesce(p.change_id, p.order_id) as "billId",
    p.amount_cents as "chargedCents",
    (select coalesce(sum(amount_cents), 0)::int from refunds
      where payment_id = p.id and status = 'done') as "refundedCents"
  from payments p where p.status in ('succeeded', 'refunded')`;

/** The orders whose money kept differs from their `cents` in `expected`. */
function keptOtherThan(expected: string): string {
  return `select from (${expected}) expected full join (
      select order_id, sum("chargedCents" - "refundedCents") as cents from (${OUR_BOOKS}) books group by 1
    ) kept using (order_id) where coalesce(kept.cents, 0) <> coalesce(expected.cents, 0)`;
}

const STRANDED = keptOtherThan(`select id as order_id, (price->>'totalCents')::int as cents
  from orders where status in ('searching', 'completed')`);

const WRONG_RECEIPTS = keptOtherThan(
  'select order_id, sum(amount_cents) as cents from issued_receipts group by 1',
);

/** Each row is a fault. Only the scheduled orders, which are days away, have anything left to wait for. */
const UNFINISHED = `
  select from orders where ended_at is null and not (
    type = 'scheduled' and status = 'searching' and
    (select count(*) from timers where key = id::text and kind like 'search%') = 2)
  union all select from payments where closed_at is null
  union all select from order_changes where status = 'pending'
  union all select from refunds where status = 'pending'
  union all select from timers where due_at is null or due_at < (select max(ended_at) from orders)`;

const WRONG_BALANCES = `select from users
  where points_balance <> (select coalesce(sum(delta), 0) from points_entries where user_id = users.id)`;

async function countRows(db: Db, query: string): Promise<number> {
  return z.object({ rows: z.array(z.unknown()) }).parse(await db.execute(query)).rows.length;
}

const ourBooksSchema = z.object({
  rows: z.array(
    z.object({
      chargeId: z.string(),
      billId: z.string(),
      method: z.string(),
      chargedCents: z.int(),
      refundedCents: z.int(),
    }),
  ),
});

type PayoutRecord = Payout & { request: { chargeId: string; amountCents: number } };

function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Compares a stopped demo's database with the gateways' own files, once every search has ended. */
export async function audit(db: Db, dataDir: string): Promise<Audit> {
  function read<T>(book: string): T[] {
    const journal = new Journal<T>(join(dataDir, 'stand-ins', `${book}.jsonl`));
    journal.close();
    return journal.values();
  }
  const charges = [
    ...read<Intent>('processor/intents').filter(({ status }) => status === 'succeeded'),
    ...read<Credit>('bank/credits'),
  ];
  const payouts = ['processor', 'bank']
    .flatMap((gateway) => read<PayoutRecord>(`${gateway}/payouts`))
    .flatMap(({ status, request }) => (status === 'succeeded' ? request : []));

  const ours = ourBooksSchema.parse(await db.execute(OUR_BOOKS)).rows;

  const chargeIds = new Set([...charges.map(({ id }) => id), ...ours.map((row) => row.chargeId)]);
  const differences = [...chargeIds].map((id) => {
    const our = ours.find(({ chargeId }) => chargeId === id);
    const charged = charges.find((charge) => charge.id === id)?.amountCents ?? 0;
    const refunded = sum(payouts.filter((it) => it.chargeId === id).map((it) => it.amountCents));
    return (
      Math.abs(charged - (our?.chargedCents ?? 0)) + Math.abs(refunded - (our?.refundedCents ?? 0))
    );
  });

  const chargedBills = ours.flatMap(({ method, billId }) => (method === 'paynow' ? [] : billId));
  const countChanges = (where: string): Promise<number> =>
    countRows(db, `select from order_changes where ${where}`);

  return {
    chargedCents: sum(charges.map(({ amountCents }) => amountCents)),
    refundedCents: sum(payouts.map(({ amountCents }) => amountCents)),
    differenceCents: sum(differences),
    ordersChargedTwice: chargedBills.length - new Set(chargedBills).size,
    ordersStranded: await countRows(db, STRANDED),
    changes: {
      dearer: await countChanges("status = 'applied' and difference_cents > 0"),
      cheaper: await countChanges('difference_cents < 0'),
      lapsed: await countChanges("status = 'lapsed'"),
    },
    wrongReceipts: await countRows(db, WRONG_RECEIPTS),
    wrongBalances: await countRows(db, WRONG_BALANCES),
    timersMissed: await countRows(db, UNFINISHED),
  };
}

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
  ordersChargedTwice: number;
  /** Orders whose money was neither refunded nor exactly the total of an order that stands. */
  ordersStranded: number;
  /** Customers whose balance is not the sum of their ledger. */
  wrongBalances: number;
  /** Timers that are overdue or dead, and work that a lost timer would have left undone. */
  timersMissed: number;
}

/** Our record of each charge, and the cents that its order should keep. */
const OUR_BOOKS = `
  select p.charge_id as "chargeId", p.order_id as "orderId", p.amount_cents as "chargedCents",
    (select coalesce(sum(amount_cents), 0)::int from refunds
      where payment_id = p.id and status = 'done') as "refundedCents",
    case when o.payment_id = p.id and o.status in ('searching', 'completed')
      then (o.price->>'totalCents')::int else 0 end as "dueCents"
  from payments p left join orders o on o.id = p.order_id
  where p.status in ('succeeded', 'refunded')`;

/** Each row is a fault. Only the scheduled orders, which are days away, have anything left to wait for. */
const UNFINISHED = `
  select from orders where ended_at is null and not (
    type = 'scheduled' and status = 'searching' and
    (select count(*) from timers where key = id::text and kind like 'search%') = 2)
  union all select from payments where closed_at is null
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
      orderId: z.string(),
      chargedCents: z.int(),
      refundedCents: z.int(),
      dueCents: z.int(),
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

  return {
    chargedCents: sum(charges.map(({ amountCents }) => amountCents)),
    refundedCents: sum(payouts.map(({ amountCents }) => amountCents)),
    differenceCents: sum(differences),
    ordersChargedTwice: ours.length - new Set(ours.map(({ orderId }) => orderId)).size,
    ordersStranded: ours.filter((it) => it.chargedCents - it.refundedCents !== it.dueCents).length,
    wrongBalances: await countRows(db, WRONG_BALANCES),
    timersMissed: await countRows(db, UNFINISHED),
  };
}

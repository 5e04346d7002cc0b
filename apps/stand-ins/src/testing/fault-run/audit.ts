import { join } from 'node:path';
import type { Credit, Intent, Payout } from '@hantar/core';
import { openDatabase, readConfig } from '@hantar/server';
import { z } from 'zod';
import { Journal } from '../../gateway/journal.ts';

export interface Audit {
  orders: number;
  chargedCents: number;
  refundedCents: number;
  /** Summed charge by charge, so that two errors cannot cancel out. */
  differenceCents: number;
  ordersChargedTwice: number;
  /** Orders whose money was neither refunded nor exactly the total of an order that is searching. */
  ordersStranded: number;
}

/** Our record of each charge, and the cents that its order should keep. */
const OUR_BOOKS = `
  select p.charge_id as "chargeId", p.order_id as "orderId", p.amount_cents as "chargedCents",
    (select coalesce(sum(amount_cents), 0)::int from refunds
      where payment_id = p.id and status = 'done') as "refundedCents",
    case when o.payment_id = p.id and o.status = 'searching' and o.type = 'scheduled'
      then (o.price->>'totalCents')::int else 0 end as "dueCents"
  from payments p left join orders o on o.id = p.order_id
  where p.status in ('succeeded', 'refunded')`;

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
export async function audit(dataDir: string, orders: number): Promise<Audit> {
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

  const database = await openDatabase(readConfig({ DATA_DIR: dataDir }));
  const ours = ourBooksSchema.parse(await database.db.execute(OUR_BOOKS)).rows;
  await database.close();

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
    orders,
    chargedCents: sum(charges.map(({ amountCents }) => amountCents)),
    refundedCents: sum(payouts.map(({ amountCents }) => amountCents)),
    differenceCents: sum(differences),
    ordersChargedTwice: ours.length - new Set(ours.map(({ orderId }) => orderId)).size,
    ordersStranded: ours.filter((it) => it.chargedCents - it.refundedCents !== it.dueCents).length,
  };
}

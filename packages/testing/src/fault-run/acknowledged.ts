import type { Message, Order, Payment } from '@hantar/core';
import type { Db } from '@hantar/server';
import { z } from 'zod';

type Kind = 'orders' | 'payments' | 'messages' | 'points';

export type Tally = Record<Kind, { acknowledged: number; lost: number }>;

/** Every fact that the database still holds, worded as `Acknowledged` words it. */
const FACTS: Record<Kind, string> = {
  orders: `select id::text as fact from orders union all
    select id::text from order_changes union all
    select id || ' applied' from order_changes where status = 'applied' union all
    select id || ' ' || (entry->>'move') from orders, jsonb_array_elements(timeline) entry`,
  payments: `select id::text as fact from payments union all
    select id || ' paid ' || amount_cents from payments where status in ('succeeded', 'refunded')`,
  messages: `select min(id::text) as fact from messages group by client_id having count(*) = 1`,
  points: `select ref_id || ' ' || sum(delta) as fact from points_entries group by ref_id`,
};

const factsSchema = z.object({ rows: z.array(z.object({ fact: z.string() })) });

/** What the server has told customers and drivers, and so must never forget. */
export class Acknowledged {
  readonly #facts: Record<Kind, Set<string>> = {
    orders: new Set(),
    payments: new Set(),
    messages: new Set(),
    points: new Set(),
  };

  order({ id, status, timeline, changes, payments, pointsEarned }: Order): void {
    this.#facts.orders.add(id);
    for (const { move } of timeline) this.#facts.orders.add(`${id} ${move}`);
    for (const change of changes) {
      this.#facts.orders.add(change.status === 'applied' ? `${change.id} applied` : change.id);
    }
    for (const payment of payments) this.payment(payment);
    if (status === 'completed') this.#facts.points.add(`${id} ${pointsEarned}`);
  }

  payment({ id, status, amountCents }: Payment): void {
    this.#facts.payments.add(id);
    if (status === 'succeeded') this.#facts.payments.add(`${id} paid ${amountCents}`);
  }

  /** A message that is stored twice counts as lost. */
  message({ id }: Message): void {
    this.#facts.messages.add(id);
  }

  /** An unpaid order is rightly deleted after 15 minutes, so this must come sooner. */
  async tally(db: Db): Promise<Tally> {
    const count = async (kind: Kind): Promise<Tally[Kind]> => {
      const { rows } = factsSchema.parse(await db.execute(FACTS[kind]));
      const kept = new Set(rows.map(({ fact }) => fact));
      const told = [...this.#facts[kind]];
      return { acknowledged: told.length, lost: told.filter((fact) => !kept.has(fact)).length };
    };
    return {
      orders: await count('orders'),
      payments: await count('payments'),
      messages: await count('messages'),
      points: await count('points'),
    };
  }
}

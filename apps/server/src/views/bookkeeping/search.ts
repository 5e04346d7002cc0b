import type { Order, Page, PageQuery } from '@hantar/core';
import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import { presentOrders } from '../../ordering/orders/present.ts';
import { orders, stops } from '../../ordering/orders/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import { newestFirst } from '../../platform/database/paging.ts';

/** With fewer characters, most codes and numbers would match. */
const SHORTEST_CODE = 4;

const { details } = stops;
const WORDS = sql`concat_ws(' ',
  ${details}->>'line', ${details}->>'unit', ${details}->>'postalCode', ${details}->>'reference',
  ${details}->>'contactName', jsonb_path_query_array(${details}, '$.mergedContacts[*].contactName'),
  ${orders.billing}->>'companyName', ${orders.billing}->>'reference')`;
const CODES = sql`concat_ws(' ', ${orders.reference},
  ${details}->>'contactPhone', jsonb_path_query_array(${details}, '$.mergedContacts[*].contactPhone'))`;

function holds(text: SQL, part: string): SQL {
  return sql`strpos(lower(${text}), lower(${part})) > 0`;
}

/** A stop has every word, in any order, or else a code or number however that was spaced. */
function matches(query: string): SQL | undefined {
  const typed = query.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  // Keyboards differ in their apostrophes, so those only divide words.
  const words = typed.match(/[^\s,'’]+/g) ?? [typed];
  const code = typed.replace(/[\s\p{P}+]/gu, '');
  return or(
    and(...words.map((word) => holds(WORDS, word))),
    code.length >= SHORTEST_CODE ? holds(CODES, code) : undefined,
  );
}

export async function searchOrders(
  db: Db,
  userId: string,
  { q, ...page }: PageQuery & { q: string },
): Promise<Page<Order>> {
  const hasStop = exists(
    db
      .select({ id: stops.id })
      .from(stops)
      .where(and(eq(stops.orderId, orders.id), matches(q))),
  );
  const found = await newestFirst(db, orders, and(eq(orders.userId, userId), hasStop), page);
  return { ...found, items: await presentOrders(db, found.items) };
}

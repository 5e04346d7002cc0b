import type { Question } from '@hantar/core';
import { eq, sql } from 'drizzle-orm';
import type { UserRow } from '../../customers/accounts/tables.ts';
import { addresses } from '../../customers/addresses/tables.ts';
import { shipments } from '../../loyalty/rewards/tables.ts';
import { orders, stops } from '../../ordering/orders/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Services } from '../../platform/services.ts';

/** What an account's user has, and the owner of a mistyped address does not. */
export interface Secrets {
  /** Null where no code can reach it. */
  phone: string | null;
  contactPhones: string[];
  cardEndings: string[];
}

/** The contact numbers of all the places that an account holds. A saved address may have none. */
async function contactsOf(db: Db, userId: string): Promise<(string | null)[]> {
  const anyContact = sql`jsonb_path_query(${stops.details}, 'strict $.**.contactPhone')`;
  const rows = await db
    .select({ phone: addresses.contactPhone })
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .union(
      db
        .select({ phone: sql<string | null>`${anyContact} #>> '{}'` })
        .from(stops)
        .innerJoin(orders, eq(orders.id, stops.orderId))
        .where(eq(orders.userId, userId)),
    )
    .union(
      db
        .select({ phone: sql<string | null>`${shipments.address} ->> 'contactPhone'` })
        .from(shipments)
        .where(eq(shipments.userId, userId)),
    );
  return rows.map(({ phone }) => phone);
}

/**
 * Null if the mailbox is enough for a reset: it is proved, or the account has nothing to guard. A
 * phone that can sign in counts, since it would be lost, or stay as a way into a stranger's account.
 */
export async function secretsOf(services: Services, user: UserRow): Promise<Secrets | null> {
  if (user.isEmailProved) return null;
  const contacts = await contactsOf(services.db, user.id);
  const cards = (await services.gateways.processor?.listCards(user.id)) ?? [];
  const phone = services.config.outbound.SMS_WEBHOOK_URL ? user.phone : null;
  if (contacts.length === 0 && cards.length === 0 && phone === null) return null;
  return {
    phone,
    contactPhones: contacts.filter((phone) => phone !== null),
    cardEndings: cards.map(({ last4 }) => last4),
  };
}

export function questionsAbout({ phone, contactPhones, cardEndings }: Secrets): Question[] {
  const questions: (Question | false)[] = [
    phone !== null && 'code',
    contactPhones.length > 0 && 'contactPhone',
    cardEndings.length > 0 && 'cardEnding',
  ];
  return questions.filter((question) => question !== false);
}

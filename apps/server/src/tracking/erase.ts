import { eq, inArray } from 'drizzle-orm';
import { orders, stops } from '../orders/tables.ts';
import type { Db } from '../platform/database/database.ts';
import { proofs, recipientLinks } from './tables.ts';

/** Removes the photos and links of every order that a customer made. */
export async function erasePhotosAndLinks(db: Db, userId: string): Promise<void> {
  const ownStops = db
    .select({ id: stops.id })
    .from(stops)
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .where(eq(orders.userId, userId));
  await db.delete(proofs).where(inArray(proofs.stopId, ownStops));
  await db.delete(recipientLinks).where(inArray(recipientLinks.stopId, ownStops));
}

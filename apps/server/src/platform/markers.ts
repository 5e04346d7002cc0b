import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from './database/database.ts';
import { markers } from './tables.ts';

/** A marker's value, which is `initial` for the first caller ever and stays so. */
export async function ensureMarker(db: Db, name: string, initial: string): Promise<string> {
  await db.insert(markers).values({ name, value: initial }).onConflictDoNothing();
  return onlyRow(await db.select().from(markers).where(eq(markers.name, name))).value;
}

export async function setMarker(db: Db, name: string, value: string): Promise<void> {
  await db
    .insert(markers)
    .values({ name, value })
    .onConflictDoUpdate({ target: markers.name, set: { value } });
}

import { eq } from 'drizzle-orm';
import type { Db } from './database/database.ts';
import { markers } from './tables.ts';

export async function readMarker(db: Db, name: string): Promise<string | undefined> {
  const [marker] = await db.select().from(markers).where(eq(markers.name, name));
  return marker?.value;
}

/** A marker's value, which is `initial` for the first caller ever and stays so. */
export async function ensureMarker(db: Db, name: string, initial: string): Promise<string> {
  const value = await readMarker(db, name);
  if (value !== undefined) return value;
  await db.insert(markers).values({ name, value: initial }).onConflictDoNothing();
  return ensureMarker(db, name, initial);
}

export async function setMarker(db: Db, name: string, value: string): Promise<void> {
  await db
    .insert(markers)
    .values({ name, value })
    .onConflictDoUpdate({ target: markers.name, set: { value } });
}

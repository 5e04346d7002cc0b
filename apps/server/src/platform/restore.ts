import { and, eq, ne } from 'drizzle-orm';
import type { Database, Db } from './database/database.ts';
import { ensureMarker, readMarker, setMarker } from './markers.ts';
import type { Services } from './services.ts';
import { markers } from './tables.ts';

declare module './work.ts' {
  interface Events {
    /** The data is a backup's, so whatever happened after that backup is missing from it. */
    'database.restored': object;
  }
}

const HOME = 'home';
const RESTORED_AT = 'restored_at';

/**
 * The data names the database that it lives in, so a copy of it names the wrong one. Whichever
 * process first sees that raises `database.restored`, once.
 */
export async function noticeRestore(
  database: Database,
  { log, transact }: Pick<Services, 'log' | 'transact'>,
): Promise<void> {
  const home = await database.identify();
  if ((await ensureMarker(database.db, HOME, home)) === home) return;
  await transact(async (work) => {
    const [moved] = await work.db
      .update(markers)
      .set({ value: home })
      .where(and(eq(markers.name, HOME), ne(markers.value, home)))
      .returning();
    if (!moved) return;
    await setMarker(work.db, RESTORED_AT, work.now.toISOString());
    await work.raise('database.restored', {});
  });
  log.warn('This database was restored or moved, so the orders that were open in it are paused');
}

export async function wasEverRestored(db: Db): Promise<boolean> {
  return (await readMarker(db, RESTORED_AT)) !== undefined;
}

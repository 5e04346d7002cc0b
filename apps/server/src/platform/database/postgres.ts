import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { StartupError } from '../startup-error.ts';
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database } from './database.ts';

/** Servers that start together take turns, and all but the first find nothing to do. */
async function migrateOnce(url: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect().catch((error: Error) => {
    throw new StartupError(`Cannot open the database at DATABASE_URL: ${error.message}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('hantar.migrations'))");
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string): Promise<Database> {
  await migrateOnce(url);
  const pool = new pg.Pool({ connectionString: url, max: 10 });
  // The pool replaces a broken connection, and the query that was using it fails by itself.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  return { db, transaction: (run) => db.transaction(run), close: () => pool.end() };
}

import { fileURLToPath } from 'node:url';
import { sql, type SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** A database or a transaction, on either engine. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Sends a statement that later ones see and the commit waits for, though its sender does not. */
export type Unawaited = (send: () => Promise<unknown>) => void;

export interface Database {
  db: Db;
  transaction<T>(run: (tx: Db, unawaited: Unawaited) => Promise<T>): Promise<T>;
  /** Names this very database. A restored copy of it gives another name. */
  identify(): Promise<string>;
  whyUnwritable(): Promise<string | undefined>;
  close(): Promise<void>;
}

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL('../../../migrations', import.meta.url)),
};

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** The row of a query that always returns one, such as an insert. */
export function onlyRow<T>([row]: T[]): T {
  if (row === undefined) throw new Error('The query returned no row.');
  return row;
}

/** The value of an expression that needs no table, as text. */
export async function valueOf(db: Db, expression: SQL): Promise<string> {
  const rows = await db
    .select({ value: sql<string>`(${expression})::text` })
    .from(sql`(select) as one`);
  return onlyRow(rows).value;
}

import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database/database.ts';

async function rowsOf<Row>(db: Db, query: ReturnType<typeof sql>): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** Every row of every table, as JSON. It asks the database for its tables, so none is missed. */
export async function everyRow(db: Db): Promise<{ table: string; text: string }[]> {
  const tables = await rowsOf<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const selects = tables.map(
    ({ name }) =>
      sql`select ${name}::text as "table", to_jsonb(t)::text as text from ${sql.identifier(name)} t`,
  );
  return rowsOf(db, sql`${sql.join(selects, sql` union all `)} order by 1, 2`);
}

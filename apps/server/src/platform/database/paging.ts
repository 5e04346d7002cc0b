import { Refusal, type Page, type PageQuery } from '@hantar/core';
import { and, desc, lt, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database.ts';

type PagedTable = PgTable & { position: PgColumn; $inferSelect: { position: number } };

/**
 * One page of rows, newest first. With an index that ends in `position`, its cost does not grow
 * with the table or with how far the reader has gone.
 */
export async function newestFirst<T extends PagedTable>(
  db: Db,
  table: T,
  where: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<T['$inferSelect']>> {
  if (cursor !== undefined && !/^\d{1,15}$/.test(cursor)) {
    throw new Refusal('invalid', 'Pass the `nextCursor` of the page before.', 'cursor');
  }
  const rows = (await db
    .select()
    .from<PgTable>(table)
    .where(and(where, cursor === undefined ? undefined : lt(table.position, Number(cursor))))
    .orderBy(desc(table.position))
    .limit(limit + 1)) as T['$inferSelect'][];
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.position) : null };
}

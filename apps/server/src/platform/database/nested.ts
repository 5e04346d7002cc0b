import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** A field of a query that holds the matching rows of another table, so that one query reads both. */
export function nestedRows<T extends PgTable>(
  table: T,
  where: SQL,
  orderBy: PgColumn,
  overrides: Partial<Record<keyof T['$inferSelect'], SQLWrapper>> = {},
): SQL<T['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns(table));
  const fields = columns.map(([name, column]) => overrides[name] ?? column);
  const row = sql`json_build_array(${sql.join(fields, sql`, `)})`;
  const read = (values: unknown[]): T['$inferSelect'] =>
    Object.fromEntries(
      columns.map(([name, column], index) => {
        const value = values[index];
        return [name, value === null ? null : column.mapFromDriverValue(value)];
      }),
    );
  return sql`(select coalesce(json_agg(${row} order by ${orderBy}), '[]') from ${table} where ${where})`.mapWith(
    (rows: unknown[][]) => rows.map(read),
  );
}

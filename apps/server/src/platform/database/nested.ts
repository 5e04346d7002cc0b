/** Fields of a query that hold whole rows, as JSON. */
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

type Json = Record<string, unknown>;

function readerOf<T extends PgTable>(table: T): (json: Json) => T['$inferSelect'] {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    column,
    name: toSnakeCase(field),
  }));
  // V8 turns an object that is grown field by field into a slow hash table.
  const blank: Json = Object.fromEntries(columns.map(({ field }) => [field, null]));
  return (json) => {
    const row = { ...blank };
    for (const { field, column, name } of columns) {
      const value = json[name];
      if (value !== null) row[field] = column.mapFromDriverValue(value);
    }
    return row;
  };
}

/** A table's row as one column, which costs the driver far less than a column for each field. */
export function wholeRow<T extends PgTable>(table: T): SQL<T['$inferSelect']> {
  return sql`row_to_json(${table}.*)`.mapWith(readerOf(table));
}

/** The matching rows of another table, so that one query reads both. `row` is each one's JSON. */
export function nestedRows<T extends PgTable>(
  table: T,
  where: SQL,
  orderBy: PgColumn,
  row: SQL = wholeRow(table),
): SQL<T['$inferSelect'][]> {
  const read = readerOf(table);
  return sql`array_to_json(array(select ${row} from ${table} where ${where} order by ${orderBy}))`.mapWith(
    (rows: Json[]) => rows.map(read),
  );
}

import { sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { onlyRow, type Db } from './database.ts';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

interface Query<Result> {
  prepare(name: string): Statement<Result>;
}

let statementCount = 0;

/**
 * A query that is built and planned once for each connection, which halves its cost.
 *
 * `build` is given a placeholder for each value that is neither null nor undefined, and runs again
 * for each new pattern of those. So it may ask whether a value is there, and pass it whole to
 * Drizzle, but never look inside it. What a partial index depends on belongs in the SQL itself.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, values: Values) => Query<Result>,
): (db: Db, values: Values) => Promise<Result> {
  const bySession = new WeakMap<object, Map<string, Statement<Result>>>();

  return (db, typed) => {
    const values = typed as Record<string, unknown>;
    const statements = bySession.get(db._.session) ?? new Map<string, Statement<Result>>();
    const given = Object.keys(values).filter((name) => values[name] !== undefined);
    const pattern = given.map((name) => (values[name] === null ? `!${name}` : name)).join();

    let statement = statements.get(pattern);
    if (!statement) {
      const slots = given.map((name) => [
        name,
        values[name] === null ? null : sql.placeholder(name),
      ]);
      statement = build(db, Object.fromEntries(slots) as Values).prepare(`s${++statementCount}`);
      bySession.set(db._.session, statements.set(pattern, statement));
    }
    return statement.execute(values);
  };
}

/**
 * `inArray` for a prepared query, whose text cannot depend on the length of a list. The subquery
 * hides that length from the planner too, which would otherwise plan each short list afresh.
 */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  const list = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.param(values)}::${list})::${list})`;
}

/** Adds one row to `table`, and gives it as stored. */
export function inserter<T extends PgTable>(
  table: T,
): (db: Db, row: T['$inferInsert']) => Promise<T['$inferSelect']> {
  const insert = prepared((db, row: object) => db.insert<PgTable>(table).values(row).returning());
  return async (db, row) => onlyRow(await insert(db, row));
}

import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db, Unawaited } from './database.ts';

type Verb = 'insert' | 'upsert' | 'update' | 'delete';
type Fields<T extends PgTable> = Partial<T['$inferSelect']>;

interface Write {
  verb: Verb;
  table: PgTable;
  /** What the row is found by. */
  key: Record<string, unknown>;
  values: Record<string, unknown>;
}

/** Writes that differ only in their values. */
type Group = [Write, ...Write[]];

/** Bounds what each connection keeps planned. The common statements are among the first to be met. */
const MAX_PREPARED = 200;
const statements = new Map<string, { name: string; text: string }>();

function shapeOf({ verb, table, key, values }: Write): string {
  return `${verb} ${getTableName(table)} ${Object.keys(key).join()} ${Object.keys(values).join()}`;
}

function encode(table: PgTable, field: string, value: unknown = null): unknown {
  return value === null ? null : getTableColumns(table)[field]?.mapToDriverValue(value);
}

/** A parameter for each field, keys first: its value or, for several rows, a list of them. */
function paramsOf(groups: Group[]): unknown[] {
  const params: unknown[] = [];
  for (const group of groups) {
    const [first] = group;
    for (const part of ['key', 'values'] as const) {
      for (const field in first[part]) {
        const list = group.map((write) => encode(write.table, field, write[part][field]));
        params.push(list.length === 1 ? list[0] : list);
      }
    }
  }
  return params;
}

function sqlOf(group: Group, nextParam: () => string): string {
  const [{ verb, table, key, values }] = group;
  const [keys, others] = [Object.keys(key), Object.keys(values)];
  const all = [...keys, ...others];
  const column = (field: string): string => `"${toSnakeCase(field)}"`;
  const params = all.map(
    (field) => `${nextParam()}::${getTableColumns(table)[field]?.getSQLType()}`,
  );
  // The limit tells the planner how few rows there are, or it might scan the table to match them.
  const rows =
    group.length === 1
      ? params.join()
      : `${params.map((param) => `unnest(${param}[])`).join()} limit ${group.length}`;
  const given = `(select ${rows}) as given(${all.map((field) => `"${field}"`).join()})`;
  const target = `"${getTableName(table)}" as target`;
  const insert = `insert into ${target} (${all.map(column).join()}) select * from ${given}`;
  const match = keys.map((field) => `target.${column(field)} = given."${field}"`).join(' and ');
  const set = (source: (field: string) => string): string =>
    others.map((field) => `${column(field)} = ${source(field)}`).join();

  switch (verb) {
    case 'insert':
      return insert;
    case 'upsert':
      return `${insert} on conflict (${keys.map(column).join()}) do update set ${set((field) => `excluded.${column(field)}`)}`;
    case 'update':
      return `update ${target} set ${set((field) => `given."${field}"`)} from ${given} where ${match}`;
    case 'delete':
      return `delete from ${target} using ${given} where ${match}`;
  }
}

function textOf(groups: Group[]): string {
  let count = 0;
  const parts = groups.map((group, index) => `w${index} as (${sqlOf(group, () => `$${++count}`)})`);
  return `with ${parts.join(', ')} select`;
}

/**
 * Writes to any tables that wait to be sent together, as one statement. None of them sees another's
 * effect, so of two with the same key only the later is made.
 */
export class Writes {
  readonly #db: Db;
  readonly #unawaited: Unawaited;
  readonly #waiting = new Map<string | symbol, Write>();

  constructor(db: Db, unawaited: Unawaited) {
    this.#db = db;
    this.#unawaited = unawaited;
  }

  /** Rows of one table that name the same fields are stored in the order given. */
  insert<T extends PgTable>(table: T, values: T['$inferInsert']): void {
    this.#waiting.set(Symbol(), { verb: 'insert', table, key: {}, values });
  }

  upsert<T extends PgTable>(table: T, key: Fields<T>, values: Fields<T>): void {
    this.#add({ verb: 'upsert', table, key, values });
  }

  update<T extends PgTable>(table: T, key: Fields<T>, values: Fields<T>): void {
    this.#add({ verb: 'update', table, key, values });
  }

  delete<T extends PgTable>(table: T, key: Fields<T>): void {
    this.#add({ verb: 'delete', table, key, values: {} });
  }

  send(): void {
    if (this.#waiting.size === 0) return;
    const groups = new Map<string, Group>();
    for (const write of this.#waiting.values()) {
      const shape = shapeOf(write);
      const group = groups.get(shape);
      if (group) group.push(write);
      else groups.set(shape, [write]);
    }
    this.#waiting.clear();

    const pattern = [...groups].map(([shape, { length }]) => `${length} ${shape}`).join(';');
    if (!statements.has(pattern) && statements.size < MAX_PREPARED) {
      statements.set(pattern, { name: `w${statements.size}`, text: textOf([...groups.values()]) });
    }
    const { name, text = textOf([...groups.values()]) } = statements.get(pattern) ?? {};
    const params = paramsOf([...groups.values()]);
    const query = this.#db._.session.prepareQuery({ sql: text, params }, undefined, name, false);
    this.#unawaited(() => query.execute());
  }

  #add(write: Write): void {
    this.#waiting.set(getTableName(write.table) + JSON.stringify(write.key), write);
  }
}

import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { payments, refunds } from '../../money/payments/tables.ts';
import type { Work } from '../../platform/work.ts';
import type { OrderFile, PaymentFile } from './file.ts';
import { orderChanges, orders, stops } from './tables.ts';

type Fields = Record<string, unknown>;
type Row = { id: string } & Fields;

function tablesByRow(file: PaymentFile): Map<Row, PgTable> {
  const tables = new Map<Row, PgTable>();
  if (file.order) tables.set(file.order, orders);
  for (const row of file.stops) tables.set(row, stops);
  for (const row of file.changes) tables.set(row, orderChanges);
  for (const row of file.payments) tables.set(row, payments);
  for (const row of file.refunds) tables.set(row, refunds);
  return tables;
}

function changesTo(row: Row, was: Row): Fields | undefined {
  let changes: Fields | undefined;
  for (const name in row) {
    const value = row[name];
    if (value !== was[name] && !isDeepStrictEqual(value, was[name])) (changes ??= {})[name] = value;
  }
  return changes;
}

/** What the database holds of a file, with the writes that have been queued for it. */
export class StoredFile {
  /** A copy of each row, by the row itself. */
  readonly #copies = new Map<Row, { table: PgTable; fields: Row }>();

  /** A new file has nothing stored. */
  constructor(file?: PaymentFile) {
    if (file) tablesByRow(file).forEach((table, row) => this.#remember(table, row));
  }

  differsFrom(file: PaymentFile): boolean {
    const rows = [...tablesByRow(file).keys()];
    const differs = (row: Row): boolean => {
      const was = this.#copies.get(row)?.fields;
      return !was || changesTo(row, was) !== undefined;
    };
    return rows.length !== this.#copies.size || rows.some(differs);
  }

  /** Queues the writes that bring it up to `file`, and gives the tables that they touch. */
  catchUp({ writes }: Work, file: PaymentFile): Set<PgTable> {
    const tables = tablesByRow(file);
    const touched = new Set<PgTable>();
    tables.forEach((table, row) => {
      const was = this.#copies.get(row)?.fields;
      const changes = was && changesTo(row, was);
      if (was && !changes) return;
      const fields = this.#remember(table, row);
      if (changes) writes.update(table, { id: row.id }, changes);
      else writes.insert(table, fields);
      touched.add(table);
    });
    this.#copies.forEach(({ table }, row) => {
      if (tables.has(row)) return;
      this.#copies.delete(row);
      writes.delete(table, { id: row.id });
      touched.add(table);
    });
    return touched;
  }

  /** Clears the way for a new route. Two stops cannot share a number, even halfway through a statement. */
  async vacateRoute({ db }: Work, { order, stops: route }: OrderFile): Promise<void> {
    const old = [...this.#copies.values()].filter(({ table }) => table === stops);
    if (old.every(({ fields }, seq) => route[seq]?.id === fields.id)) return;

    await db
      .update(stops)
      .set({ seq: sql`-1 - ${stops.seq}` })
      .where(eq(stops.orderId, order.id));
    for (const [seq, { fields }] of old.entries()) fields.seq = -1 - seq;
  }

  #remember(table: PgTable, row: Row): Row {
    const fields = { ...row };
    this.#copies.set(row, { table, fields });
    return fields;
  }
}

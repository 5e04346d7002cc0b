/**
 * The one way to change an order or its money: its file is locked and read, a decision changes it in
 * memory, and the difference is written in one statement, with its timers and notifications.
 */
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@hantar/core';
import { eq, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { payments, refunds } from '../../money/payments/tables.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { hasOrder, lockFile, type FileKey, type OrderFile, type PaymentFile } from './file.ts';
import { presentOrder } from './present.ts';
import { noSuchOrder, type OrderKey } from './store.ts';
import { orderChanges, orders, stops } from './tables.ts';
import { waitsOf, type Wait } from './waits.ts';

/** It assigns to the fields of the file's rows. It never changes a field's own contents in place. */
export type Decision<File, Result> = (work: Work, file: File) => Result | Promise<Result>;

type Row = { id: string } & Record<string, unknown>;

/** A copy of each row of a file as the database has it, by the row itself. */
type Stored = Map<Row, { table: PgTable; fields: Row }>;

function copyOf(file: PaymentFile): Stored {
  const tables: [PgTable, Row[]][] = [
    [orders, file.order ? [file.order] : []],
    [stops, file.stops],
    [orderChanges, file.changes],
    [payments, file.payments],
    [refunds, file.refunds],
  ];
  return new Map(
    tables.flatMap(([table, rows]) => rows.map((row) => [row, { table, fields: { ...row } }])),
  );
}

/** Queues the writes that turn `before` into `after`, and gives the tables that they touch. */
function queueDifference({ writes }: Work, before: Stored, after: Stored): Set<PgTable> {
  const touched = new Set<PgTable>();
  for (const [row, { table, fields }] of after) {
    const was = before.get(row)?.fields;
    const changed = Object.entries(fields).filter(
      ([name, value]) => !isDeepStrictEqual(value, was?.[name]),
    );
    if (changed.length === 0) continue;
    if (was) writes.update(table, { id: row.id }, Object.fromEntries(changed));
    else writes.insert(table, fields);
    touched.add(table);
  }
  for (const [row, { table }] of before) {
    if (after.has(row)) continue;
    writes.delete(table, { id: row.id });
    touched.add(table);
  }
  return touched;
}

function queueTimers(work: Work, before: Wait[], after: Wait[]): void {
  const notIn = (others: Wait[]) => (wait: Wait) =>
    !others.some((other) => isDeepStrictEqual(other, wait));
  for (const wait of before.filter(notIn(after))) work.unschedule(wait, wait.key);
  for (const wait of after.filter(notIn(before))) work.schedule(wait, wait.key, wait.dueAt);
}

/** Clears the way for a new route. Two stops cannot share a number, even halfway through a statement. */
async function vacateRoute(
  work: Work,
  { order, stops: route }: OrderFile,
  before: Stored,
): Promise<void> {
  const old = [...before.values()].flatMap(({ table, fields }) => (table === stops ? fields : []));
  if (old.every(({ id }, seq) => route[seq]?.id === id)) return;

  await work.db
    .update(stops)
    .set({ seq: sql`-1 - ${stops.seq}` })
    .where(eq(stops.orderId, order.id));
  for (const [seq, fields] of old.entries()) fields.seq = -1 - seq;
}

async function save(work: Work, file: PaymentFile, before: Stored, waits: Wait[]): Promise<void> {
  if (isDeepStrictEqual(copyOf(file), before)) return;
  if (hasOrder(file)) {
    file.order.version++;
    await vacateRoute(work, file, before);
  }
  const written = copyOf(file);
  const touched = queueDifference(work, before, written);
  queueTimers(work, waits, [...waitsOf(file, work.now)]);
  await work.flush();
  // The reactions have run, and may have noted the points that the order earned.
  queueDifference(work, written, copyOf(file));

  // An attempt to pay is no part of the order that its customer sees.
  touched.delete(payments);
  if (hasOrder(file) && touched.size > 0) {
    work.tell(file.customer.id, { type: 'order:status', order: presentOrder(file) });
  }
}

export function saveNewFile(work: Work, file: OrderFile): Promise<void> {
  return save(work, file, new Map(), []);
}

/** Gives what `decide` gives, or nothing if there is no such file. */
export function editFile<T>(
  { transact }: Services,
  key: FileKey,
  decide: Decision<PaymentFile, T>,
): Promise<T | undefined> {
  return transact(async (work) => {
    const file = await lockFile(work.db, key);
    if (!file) return undefined;
    const [before, waits] = [copyOf(file), [...waitsOf(file, work.now)]];
    const [revision, route] = [file.order?.revision, file.stops.map((stop) => ({ ...stop }))];
    const result = await decide(work, file);
    if (file.order && file.order.revision !== revision) {
      await work.raise('order.changing', { before: route, after: file.stops });
    }
    await save(work, file, before, waits);
    return result;
  });
}

/**
 * Gives the file as it was saved, and what `decide` gave. It refuses if there is no such order, and
 * refuses the customer if the order is paused.
 */
export async function editOrder<T>(
  services: Services,
  { id, userId }: OrderKey,
  decide: Decision<OrderFile, T>,
): Promise<{ file: OrderFile; result: T }> {
  const edited = await editFile(services, { id, userId }, async (work, file) => {
    if (!hasOrder(file)) return undefined;
    if (userId && file.order.isPaused) {
      throw new Refusal(
        'wrong_status',
        'This order is paused while we check it after a fault on our side. Support can help.',
      );
    }
    return { file, result: await decide(work, file) };
  });
  if (!edited) throw noSuchOrder();
  return edited;
}

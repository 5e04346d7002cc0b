/**
 * The one way to change an order or its money: its file is locked and read, a decision changes it in
 * memory, and the difference is written in one statement, with its timers and notifications.
 */
import { Refusal } from '@hantar/core';
import { payments } from '../../money/payments/tables.ts';
import type { Services } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { hasOrder, lockFile, type FileKey, type OrderFile, type PaymentFile } from './file.ts';
import { presentOrder } from './present.ts';
import { noSuchOrder, type OrderKey } from './store.ts';
import { StoredFile } from './stored.ts';
import { isSameWait, waitsOf, type Wait } from './waits.ts';

/** It assigns to the fields of the file's rows. It never changes a field's own contents in place. */
export type Decision<File, Result> = (work: Work, file: File) => Result | Promise<Result>;

function queueTimers(work: Work, before: Wait[], after: Wait[]): void {
  const notIn = (others: Wait[]) => (wait: Wait) =>
    !others.some((other) => isSameWait(other, wait));
  for (const wait of before.filter(notIn(after))) work.unschedule(wait, wait.key);
  for (const wait of after.filter(notIn(before))) work.schedule(wait, wait.key, wait.dueAt);
}

async function save(
  work: Work,
  file: PaymentFile,
  stored: StoredFile,
  waits: Wait[],
): Promise<void> {
  if (!stored.differsFrom(file)) return;
  if (hasOrder(file)) {
    file.order.version++;
    await stored.vacateRoute(work, file);
  }
  const touched = stored.catchUp(work, file);
  queueTimers(work, waits, [...waitsOf(file, work.now)]);
  await work.flush();
  // The reactions have run, and may have noted the points that the order earned.
  stored.catchUp(work, file);

  // An attempt to pay is no part of the order that its customer sees.
  touched.delete(payments);
  if (hasOrder(file) && touched.size > 0) {
    work.tell(file.customer.id, { type: 'order:status', order: presentOrder(file) });
  }
}

export function saveNewFile(work: Work, file: OrderFile): Promise<void> {
  return save(work, file, new StoredFile(), []);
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
    const [stored, waits] = [new StoredFile(file), [...waitsOf(file, work.now)]];
    const [revision, route] = [file.order?.revision, file.stops.map((stop) => ({ ...stop }))];
    const result = await decide(work, file);
    if (file.order && file.order.revision !== revision) {
      await work.raise('order.changing', { before: route, after: file.stops });
    }
    await save(work, file, stored, waits);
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

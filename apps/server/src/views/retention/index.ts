import { DAY, HOUR } from '@hantar/core';
import { eq, inArray, lt, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { notifications } from '../../customers/notifications/tables.ts';
import { messages } from '../../delivery/chat/tables.ts';
import { proofs } from '../../delivery/tracking/tables.ts';
import { orders, stops } from '../../ordering/orders/tables.ts';
import { after } from '../../platform/clock.ts';
import type { Db } from '../../platform/database/database.ts';
import type { Operator } from '../../platform/operator/operator.ts';
import type { Subject, Timer } from '../../platform/services.ts';

/** Years may fall due at once when a period is first set, so each transaction takes this many. */
const BATCH_SIZE = 500;

/** Deletes one batch of what is older than `limit`, and gives its rows. */
type Erase = (db: Db, limit: Date) => Promise<unknown[]>;

function rowsBy(id: PgColumn, time: PgColumn): Erase {
  return (db, limit) => {
    const old = db.select({ id }).from(id.table).where(lt(time, limit)).limit(BATCH_SIZE);
    return db.delete(id.table).where(inArray(id, old)).returning({ id });
  };
}

/** A photo's period runs from the end of its order. */
const erasePhotos: Erase = async (db, limit) => {
  const old = await db
    .select({ stopId: stops.id, orderId: orders.id })
    .from(proofs)
    .innerJoin(stops, eq(stops.id, proofs.stopId))
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .where(lt(orders.endedAt, limit))
    .limit(BATCH_SIZE);
  const [stopIds, orderIds] = [old.map((row) => row.stopId), old.map((row) => row.orderId)];
  await db
    .update(orders)
    .set({ version: sql`${orders.version} + 1` })
    .where(inArray(orders.id, orderIds));
  await db.update(stops).set({ proofPhotoUrl: null }).where(inArray(stops.id, stopIds));
  await db.delete(proofs).where(inArray(proofs.stopId, stopIds));
  return old;
};

function sweep(what: keyof Operator['retentionDays'], erase: Erase): Timer {
  const kind = `retention.${what}`;
  return {
    kind,
    every: HOUR,
    async run({ config, transact }, key) {
      const days = config.operator.retentionDays[what];
      if (days === undefined) return;
      await transact(async (work) => {
        const erased = await erase(work.db, after(work.now, -days * DAY));
        if (erased.length === BATCH_SIZE) work.schedule({ kind }, key);
      });
    },
  };
}

/** Deletes what has outlived the operator's period for it. With no period, nothing is deleted. */
export const retentionSubject: Subject = {
  timers: [
    sweep('photos', erasePhotos),
    sweep('chats', rowsBy(messages.id, messages.sentAt)),
    sweep('notifications', rowsBy(notifications.id, notifications.createdAt)),
  ],
};

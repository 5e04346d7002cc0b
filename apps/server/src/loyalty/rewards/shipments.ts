import { countOf, Refusal, type Page, type PageQuery, type Shipment } from '@hantar/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { notify } from '../../customers/notifications/notify.ts';
import { onlyRow, type Db } from '../../platform/database/database.ts';
import { newestFirst } from '../../platform/database/paging.ts';
import type { Work } from '../../platform/work.ts';
import { REDEEMED_PATH } from './causes.ts';
import { postPoints } from './ledger.ts';
import { lockMember } from './members.ts';
import { returnStock } from './stock.ts';
import { shipments, type ShipmentRow } from './tables.ts';

type Outcome = Exclude<Shipment['status'], 'pending'>;

export function presentShipment({ position, ...row }: ShipmentRow): Shipment {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function listShipments(db: Db, where: SQL, page: PageQuery): Promise<Page<Shipment>> {
  const { items, nextCursor } = await newestFirst(db, shipments, where, page);
  return { items: items.map(presentShipment), nextCursor };
}

export async function getShipment(db: Db, id: string): Promise<ShipmentRow> {
  const [shipment] = await db.select().from(shipments).where(eq(shipments.id, id));
  if (!shipment) throw new Refusal('not_found', 'There is no such shipment.');
  return shipment;
}

async function close(work: Work, shipment: ShipmentRow, status: Outcome): Promise<ShipmentRow> {
  const { id, userId, rewardId, title, costPoints } = shipment;
  if (status === 'cancelled') {
    await returnStock(work.db, rewardId);
    await postPoints(work, userId, {
      delta: costPoints,
      cause: { kind: 'redeem_cancelled', redemptionId: id, title },
    });
  }
  return onlyRow(
    await work.db.update(shipments).set({ status }).where(eq(shipments.id, id)).returning(),
  );
}

/** Settling twice in the same way is the same as settling once. */
export async function settleShipment(work: Work, id: string, status: Outcome): Promise<Shipment> {
  const { userId } = await getShipment(work.db, id);
  await lockMember(work, userId);
  const shipment = await getShipment(work.db, id);
  if (shipment.status === status) return presentShipment(shipment);
  if (shipment.status !== 'pending') {
    throw new Refusal('wrong_status', `This shipment is already ${shipment.status}.`);
  }

  const { title, costPoints } = shipment;
  const news =
    status === 'sent'
      ? { title: 'Your reward is on its way', body: `${title} has been sent.` }
      : {
          title: 'Reward cancelled',
          body: `${title} will not be sent. Your ${countOf(costPoints, 'point')} are back.`,
        };
  await notify(work, userId, { ...news, link: REDEEMED_PATH });
  work.markStale(userId, 'rewards');
  return presentShipment(await close(work, shipment, status));
}

/** What has not been sent has nowhere to go once the address is erased, so it is cancelled. */
export async function eraseShipments(work: Work, userId: string): Promise<void> {
  const isTheirs = eq(shipments.userId, userId);
  const pending = await work.db
    .select()
    .from(shipments)
    .where(and(isTheirs, eq(shipments.status, 'pending')))
    .orderBy(shipments.rewardId);
  for (const shipment of pending) await close(work, shipment, 'cancelled');
  await work.db.update(shipments).set({ address: null }).where(isTheirs);
}

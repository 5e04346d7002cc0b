import {
  countOf,
  Refusal,
  shippingFields,
  type Page,
  type PageQuery,
  type Shipment,
  type Shipping,
} from '@hantar/core';
import type { Geo } from '@hantar/geo';
import { and, eq, type SQL } from 'drizzle-orm';
import { notify } from '../../customers/notifications/notify.ts';
import { requireServed } from '../../places/search/served.ts';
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

export async function getShipment(db: Db, id: string, ownerId?: string): Promise<ShipmentRow> {
  const isOwned = ownerId === undefined ? undefined : eq(shipments.userId, ownerId);
  const [shipment] = await db
    .select()
    .from(shipments)
    .where(and(eq(shipments.id, id), isOwned));
  if (!shipment) throw new Refusal('not_found', 'There is no such shipment.');
  return shipment;
}

/** Refuses an address that is not a place in Singapore which a driver can reach. */
export function requireDeliverable(geo: Geo, { line, postalCode = '', lat, lng }: Shipping): void {
  if (lat !== undefined && lng !== undefined) {
    requireServed(geo, { lat, lng }, 'That address', 'address');
  } else if (geo.locate(`${line} ${postalCode}`).outcome !== 'found') {
    const message = 'We cannot find that address in Singapore. Check it, and give its postal code.';
    throw new Refusal('unserved_stop', message, 'address');
  }
}

async function lockOwnShipment(work: Work, userId: string, id: string): Promise<ShipmentRow> {
  await lockMember(work, userId);
  return getShipment(work.db, id, userId);
}

function requirePending({ status, title, address }: ShipmentRow): void {
  if (status === 'pending') return;
  const fate = status === 'sent' && address ? `sent to ${address.line}` : status;
  throw new Refusal('wrong_status', `${title} has already been ${fate}.`);
}

/** Giving the address that it has is always allowed, so that a call is safe to repeat. */
export async function readdressShipment(
  work: Work,
  { userId, id }: { userId: string; id: string },
  address: Shipping,
): Promise<Shipment> {
  const shipment = await lockOwnShipment(work, userId, id);
  const { options: fields } = shippingFields.keyof();
  if (fields.some((field) => shipment.address?.[field] !== address[field])) {
    requirePending(shipment);
    await work.db.update(shipments).set({ address }).where(eq(shipments.id, id));
    work.markStale(userId, 'rewards');
  }
  return presentShipment({ ...shipment, address });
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

export async function cancelShipment(work: Work, userId: string, id: string): Promise<Shipment> {
  const shipment = await lockOwnShipment(work, userId, id);
  if (shipment.status === 'cancelled') return presentShipment(shipment);
  requirePending(shipment);
  return presentShipment(await close(work, shipment, 'cancelled'));
}

/** Settling twice in the same way is the same as settling once. */
export async function settleShipment(work: Work, id: string, status: Outcome): Promise<Shipment> {
  const { userId } = await getShipment(work.db, id);
  await lockMember(work, userId);
  const shipment = await getShipment(work.db, id);
  if (shipment.status === status) return presentShipment(shipment);
  requirePending(shipment);

  const { title, costPoints } = shipment;
  const news =
    status === 'sent'
      ? { title: 'Your reward is on its way', body: `${title} has been sent.` }
      : {
          title: 'Reward cancelled',
          body: `${title} will not be sent. Your ${countOf(costPoints, 'point')} are back.`,
        };
  notify(work, userId, { ...news, link: REDEEMED_PATH });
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

import { EventEmitter, once } from 'node:events';
import {
  epochOf,
  MINUTE,
  type dispatchApi,
  type DriverLocation,
  type PositionReport,
  type ReplyOf,
} from '@hantar/core';
import { and } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { IS_HELD } from '../../ordering/orders/store.ts';
import { orders, type OrderRow } from '../../ordering/orders/tables.ts';
import { isAnyOf, prepared } from '../../platform/database/prepared.ts';
import type { Services } from '../../platform/services.ts';

declare module '../../platform/bus.ts' {
  interface Signals {
    /** A driver's fix, for the sockets of the order's owner and every process's memory. */
    position: Fix;
    /** A process has no fix for an order, so any that has one repeats it. */
    position_wanted: { orderId: string };
    /** An order's driver no longer holds it. */
    released: { orderId: string };
    /** An order that a driver holds has a new revision. */
    revised: { orderId: string };
  }
}

/** Far more orders than are ever under way. It bounds memory if the bus loses their endings. */
const MAX_ORDERS = 50_000;
/** How long a holder is believed without word of a change. */
const HOLDER_LIFE = MINUTE;
/** How long to wait, in milliseconds, for another process to repeat a fix. */
const PEER_WAIT = 250;

type Holder = Pick<OrderRow, 'userId' | 'driverId' | 'revision'>;

interface Fix {
  userId: string;
  location: DriverLocation;
}

/** What has happened since a lookup began, which it may have missed. */
interface Lookup {
  released: Set<string>;
  isOutdated: boolean;
}

const selectHolders = prepared((db, { orderIds }: { orderIds: string[] }) =>
  db
    .select({
      id: orders.id,
      userId: orders.userId,
      driverId: orders.driverId,
      revision: orders.revision,
    })
    .from(orders)
    .where(and(isAnyOf(orders.id, orderIds), IS_HELD)),
);

/**
 * Carries drivers' fixes to their orders' owners. Every process hears every fix over the bus and
 * remembers each order's last. The database is asked only who holds an order, about once a minute.
 */
export class Positions {
  readonly #services: Services;
  readonly #holders = new LRUCache<string, Holder>({ max: MAX_ORDERS, ttl: HOLDER_LIFE });
  readonly #fixes = new LRUCache<string, Fix>({ max: MAX_ORDERS });
  /** Emits an order's id when it gets a fix. */
  readonly #heard = new EventEmitter().setMaxListeners(0);
  readonly #lookups = new Set<Lookup>();

  constructor(services: Services) {
    this.#services = services;
    const { bus } = services;
    bus.subscribe('position', (fix) => this.#receive(fix));
    bus.subscribe('position_wanted', ({ orderId }) => {
      const fix = this.#fixes.get(orderId);
      if (fix) bus.publish({ kind: 'position', ...fix });
    });
    bus.subscribe('released', ({ orderId }) => {
      this.#holders.delete(orderId);
      this.#fixes.delete(orderId);
      for (const { released } of this.#lookups) released.add(orderId);
    });
    bus.subscribe('revised', ({ orderId }) => {
      this.#holders.delete(orderId);
      for (const lookup of this.#lookups) lookup.isOutdated = true;
    });
    bus.subscribe('gap', () => {
      this.#holders.clear();
      this.#fixes.clear();
      for (const lookup of this.#lookups) lookup.isOutdated = true;
    });
  }

  /** Publishes each fix whose driver holds its order, and says which jobs were lost or changed. */
  async report(reports: PositionReport[]): Promise<ReplyOf<typeof dispatchApi.reportPositions>> {
    const { bus, clock } = this.#services;
    const now = clock.now().getTime();
    const changedJobs: { id: string; revision: number }[] = [];
    const publish = (report: PositionReport, holder: Holder | undefined): boolean => {
      if (holder?.driverId !== report.driverId) return false;
      const updatedAt = new Date(Math.min(epochOf(report.updatedAt ?? now), now)).toISOString();
      const location = Object.assign({}, report, { updatedAt });
      bus.publish({ kind: 'position', userId: holder.userId, location });
      if (holder.revision > 1) changedJobs.push({ id: report.orderId, revision: holder.revision });
      return true;
    };

    // A process that cannot hear of releases cannot trust its memory.
    const unknown = bus.isListening()
      ? reports.filter((report) => !publish(report, this.#holders.get(report.orderId)))
      : reports;
    if (unknown.length === 0) return { lostJobs: [], changedJobs };
    const found = await this.#lookUp(unknown.map(({ orderId }) => orderId));
    const lostJobs = unknown
      .filter((report) => !publish(report, found.get(report.orderId)))
      .map(({ orderId }) => orderId);
    return { lostJobs, changedJobs };
  }

  /** The last fix of an order's present driver. A process that has just started asks the others. */
  async lastOf({ id, driverId, endedAt }: OrderRow): Promise<DriverLocation | null> {
    if (driverId === null || endedAt !== null) return null;
    if (!this.#fixes.has(id)) {
      const answer = once(this.#heard, id, { signal: AbortSignal.timeout(PEER_WAIT) });
      this.#services.bus.publish({ kind: 'position_wanted', orderId: id });
      // Silence means that the driver has not reported yet.
      await answer.catch(() => undefined);
    }
    const location = this.#fixes.get(id)?.location;
    return location?.driverId === driverId ? location : null;
  }

  #receive(fix: Fix): void {
    const { userId, location } = fix;
    const last = this.#fixes.get(location.orderId)?.location;
    if (last?.driverId === location.driverId && last.updatedAt > location.updatedAt) return;
    this.#fixes.set(location.orderId, fix);
    this.#heard.emit(location.orderId);
    this.#services.sockets.send(userId, { type: 'driver:location', ...location });
  }

  async #lookUp(orderIds: string[]): Promise<Map<string, Holder>> {
    const lookup: Lookup = { released: new Set(), isOutdated: false };
    this.#lookups.add(lookup);
    const rows = await selectHolders(this.#services.db, { orderIds }).finally(() =>
      this.#lookups.delete(lookup),
    );
    if (lookup.isOutdated) return this.#lookUp(orderIds);

    const held = rows.filter(({ id }) => !lookup.released.has(id));
    for (const row of held) this.#holders.set(row.id, row);
    return new Map(held.map((row) => [row.id, row]));
  }
}

const byServer = new WeakMap<Services, Positions>();

/** A server has one memory of positions, which the subjects that show them share. */
export function positionsOf(services: Services): Positions {
  const positions = byServer.get(services) ?? new Positions(services);
  byServer.set(services, positions);
  return positions;
}

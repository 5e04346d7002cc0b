import { api, type Topic } from '@hantar/core';
import { refresh, refreshEverything, refreshIdle, refreshPaths } from './cache.ts';
import { noteServerTime } from '../server/clock.ts';
import { noteDriverLocation } from './driver-locations.ts';
import { releaseReads } from './first-reads.ts';
import { storeOrder } from './orders.ts';
import { onEvent } from '../server/socket.ts';

/** The paths, with all that lies under them, to fetch again when the server calls a topic stale. */
const TOPIC_PATHS: Record<Topic, string[]> = {
  me: ['/me', '/addresses'],
  orders: ['/orders'],
  payments: ['/payments', '/statements'],
  rewards: ['/me', '/rewards', '/points', '/vouchers'],
  notifications: ['/notifications'],
  chat: ['/threads'],
};

/** Keeps the cache and the clock in step with what the socket reports. */
export function applyLiveUpdates(): () => void {
  const stops = [
    onEvent('ready', ({ now }) => {
      noteServerTime(now);
      // Events sent while there was no socket are not replayed.
      if (releaseReads()) refreshIdle();
      else refreshEverything();
    }),
    onEvent('pong', ({ now }) => noteServerTime(now)),
    onEvent('order:status', ({ order }) => {
      storeOrder(order);
      // A new driver comes by a new road.
      if (order.status === 'assigned') refresh(api.tracking.snapshot);
    }),
    onEvent('driver:location', noteDriverLocation),
    onEvent('notification', () => refreshPaths(TOPIC_PATHS.notifications)),
    onEvent('stale', ({ topics }) => refreshPaths(topics.flatMap((topic) => TOPIC_PATHS[topic]))),
  ];
  return () => stops.forEach((stop) => stop());
}

import { api, type Endpoint } from '@hantar/core';
import type { Query } from '@tanstack/react-query';
import { z } from 'zod';
import { endpointKey, isKeyOf, PAGED, queryClient } from './cache.ts';
import { onUserChange, userKey, useSession } from '../session/session.ts';
import { readStored, removeStored, writeStored } from '../device/storage.ts';
import { restoreBareReceipt } from './stored-receipts.ts';

/** The endpoints whose replies are kept on the device, to show on a start without a network. */
const KEPT_OFFLINE: Endpoint[] = [
  api.addresses.list,
  api.birthday.status,
  api.chat.messages,
  api.chat.unread,
  api.me.get,
  api.meta.get,
  api.notifications.list,
  api.notifications.unread,
  api.orders.get,
  api.orders.list,
  api.orders.route,
  api.payments.receipts,
  api.referrals.status,
  api.rewards.list,
  api.tracking.snapshot,
];

const NAME = 'cache';
/** Android refuses a stored entry of over about 2 MB. */
const MAX_CHARACTERS = 900_000;
const SAVE_DELAY_MS = 100;

const entrySchema = z.object({
  key: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});
type Entry = z.infer<typeof entrySchema>;

function keptEndpointOf(key: readonly unknown[]): Endpoint | undefined {
  return KEPT_OFFLINE.find((endpoint) => isKeyOf(endpoint, key));
}

/** Of a paged list, only the first page is kept. */
function entryOf({ queryKey, state }: Query): Entry {
  const firstPage = z.object({ pages: z.array(z.unknown()) }).safeParse(state.data).data?.pages[0];
  return { key: [...queryKey], data: firstPage ?? state.data, updatedAt: state.dataUpdatedAt };
}

/** Saves the most recently fetched replies that fit. */
function save(): void {
  let room = MAX_CHARACTERS;
  const entries = queryClient
    .getQueryCache()
    .getAll()
    .filter((query) => query.state.data !== undefined && keptEndpointOf(query.queryKey))
    .map(entryOf)
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .filter((entry) => {
      const size = JSON.stringify(entry).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  writeStored(userKey(NAME), entries);
}

/** Reading a reply through its schema brings what an earlier release saved up to date. */
function restore(): void {
  const entries = readStored(userKey(NAME), z.array(entrySchema)) ?? [];
  for (const { key, data, updatedAt } of entries) {
    const reply = keptEndpointOf(key)?.reply.safeParse(data);
    if (!reply?.success) continue;
    const paged = key.at(-1) === PAGED;
    const value = paged ? { pages: [reply.data], pageParams: [null] } : reply.data;
    queryClient.setQueryData(key, value, { updatedAt });
  }
  for (const { key, data } of entries) restoreBareReceipt(key, data);
  void queryClient.invalidateQueries();
}

/** Gives each user a cache of their own, saved as it changes and erased when they leave. */
export function keepCachePerUser(): () => void {
  for (const endpoint of KEPT_OFFLINE) {
    const key = endpointKey(endpoint);
    queryClient.setQueryDefaults(key, { ...queryClient.getQueryDefaults(key), gcTime: Infinity });
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!keptEndpointOf(event.query.queryKey)) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      save();
    }, SAVE_DELAY_MS);
  });

  const stopFollowing = onUserChange((previousUserId) => {
    if (previousUserId !== useSession.getState().userId) {
      removeStored((key) => key === userKey(NAME, previousUserId));
    }
    queryClient.clear();
    restore();
  });

  return () => {
    stopSaving();
    stopFollowing();
    clearTimeout(timer);
    queryClient.clear();
  };
}

import { isRefusal, type Endpoint, type InputOf, type Page, type ReplyOf } from '@hantar/core';
import { QueryClient, type InfiniteData, type QueryFilters } from '@tanstack/react-query';
import { ConnectionFailure } from '../server/failures.ts';

export type ListEndpoint = Endpoint & { reply: { _zod: { output: Page<unknown> } } };
export type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

export type CachedList<Item> = Page<Item> | InfiniteData<Page<Item>>;

/** Ends the key of a list that is held as several pages. */
export const PAGED = 'paged';

const FRESH_MS = 10_000;
const RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      // Retrying a connection failure pauses the query until the server is back.
      retry: (failures, error) =>
        failures < RETRIES && (error instanceof ConnectionFailure || isRefusal(error, 'fault')),
    },
    // Offline, a payment or a cancellation must fail at once rather than wait in a queue.
    mutations: { networkMode: 'always' },
  },
});

// A POST read as a query may create something, such as a quote, so it is not repeated unasked.
queryClient.setQueryDefaults(['POST'], { refetchOnWindowFocus: false, refetchOnReconnect: false });

/** The start of the key of every query of an endpoint. */
export function endpointKey(endpoint: Endpoint): string[] {
  return [endpoint.method, endpoint.path];
}

export function keyOf(endpoint: Endpoint, input: object): unknown[] {
  return [...endpointKey(endpoint), input];
}

export function isKeyOf(endpoint: Endpoint, [method, path]: readonly unknown[]): boolean {
  return endpoint.method === method && endpoint.path === path;
}

export function getCached<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
): ReplyOf<E> | undefined {
  return queryClient.getQueryData(keyOf(endpoint, input));
}

/** Stores a reply as if `useApi(endpoint, input)` had fetched it. With no input, pass `{}`. */
export function setCached<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  reply: ReplyOf<E>,
): void {
  queryClient.setQueryData<unknown>(keyOf(endpoint, input), reply);
}

export function itemsIn<Item>(list: CachedList<Item>): Item[] {
  return 'pages' in list ? list.pages.flatMap((page) => page.items) : list.items;
}

/** The items of every cached list of an endpoint, whatever its filters. */
export function cachedItems<E extends ListEndpoint>(endpoint: E): ItemOf<E>[] {
  return queryClient
    .getQueriesData<CachedList<ItemOf<E>>>({ queryKey: endpointKey(endpoint) })
    .flatMap(([, list]) => (list ? itemsIn(list) : []));
}

/** Changes items in place, in every cached list of an endpoint. */
export function updateCachedItems<E extends ListEndpoint>(
  endpoint: E,
  change: (item: ItemOf<E>) => ItemOf<E>,
): void {
  const changePage = (page: Page<ItemOf<E>>): Page<ItemOf<E>> => ({
    ...page,
    items: page.items.map(change),
  });
  queryClient.setQueriesData<CachedList<ItemOf<E>>>({ queryKey: endpointKey(endpoint) }, (list) => {
    if (!list) return undefined;
    return 'pages' in list ? { ...list, pages: list.pages.map(changePage) } : changePage(list);
  });
}

/**
 * Shows a new item at the head of a `usePagedApi` list at once. The list is then fetched again,
 * since a reply that is already on its way may lack the item.
 */
export function prependCached<E extends ListEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  item: ItemOf<E> & { id: string },
): void {
  const queryKey = [...keyOf(endpoint, input), PAGED];
  queryClient.setQueryData<InfiniteData<Page<{ id: string }>>>(queryKey, (list) => {
    const [first, ...rest] = list?.pages ?? [];
    if (!list || !first || first.items.some(({ id }) => id === item.id)) return undefined;
    return { ...list, pages: [{ ...first, items: [item, ...first.items] }, ...rest] };
  });
  void refreshMatching({ queryKey });
}

/** Fetches these endpoints' queries again: at once if on screen, otherwise when next shown. */
export function refresh(...endpoints: Endpoint[]): void {
  for (const endpoint of endpoints) void refreshMatching({ queryKey: endpointKey(endpoint) });
}

/** Refreshes every GET whose path is one of these, or lies under one. */
export function refreshPaths(prefixes: readonly string[]): void {
  void refreshMatching({
    queryKey: ['GET'],
    predicate: ({ queryKey: [, path] }) =>
      prefixes.some((prefix) => `${String(path)}/`.startsWith(`${prefix}/`)),
  });
}

export function refreshEverything(): void {
  void refreshMatching({ queryKey: ['GET'] });
}

/** Refreshes every GET but those under way, for a caller that knows them to be recent enough. */
export function refreshIdle(): void {
  void queryClient.invalidateQueries({ queryKey: ['GET'] }, { cancelRefetch: false });
}

/** Fetches again every query on screen that failed, since most have no "Try again" of their own. */
export function retryFailed(): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}

async function refreshMatching(filters: QueryFilters): Promise<void> {
  // Invalidating alone would settle for a first fetch that began before the change.
  await queryClient.cancelQueries({
    ...filters,
    predicate: (query) => !query.isStatic() && (filters.predicate?.(query) ?? true),
  });
  await queryClient.invalidateQueries(filters);
}

import type { ArgumentsOf, Endpoint, InputOf, Page, ReplyOf } from '@hantar/core';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request, type AnyInput } from '../server/api.ts';
import { itemsIn, keyOf, PAGED, refresh, type ItemOf, type ListEndpoint } from './cache.ts';
import { readsReleased } from './first-reads.ts';
import { useSignedIn } from '../session/session.ts';

type QueryOptions<E extends Endpoint> = Omit<
  UseQueryOptions<ReplyOf<E>>,
  'queryKey' | 'queryFn' | 'enabled'
>;

type QueryArguments<E extends Endpoint> =
  ArgumentsOf<E> extends []
    ? [input?: Record<string, never> | null, options?: QueryOptions<E>]
    : [input: InputOf<E> | null, options?: QueryOptions<E>];

type MutationInput<E extends Endpoint> = ArgumentsOf<E> extends [] ? undefined : InputOf<E>;

interface MutationOptions<E extends Endpoint> extends Omit<
  UseMutationOptions<ReplyOf<E>, Error, MutationInput<E>>,
  'mutationFn'
> {
  /** The endpoints whose cached replies a success puts out of date. */
  refreshes?: Endpoint[];
}

function useMayCall(endpoint: Endpoint): boolean {
  return useSignedIn() || endpoint.access === 'public';
}

async function read<E extends Endpoint>(endpoint: E, input: AnyInput): Promise<ReplyOf<E>> {
  if (endpoint.method === 'GET') await readsReleased();
  return request(endpoint, input);
}

/** An endpoint's reply, cached. It waits while the input is null or a needed sign-in is missing. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  ...args: QueryArguments<E>
): UseQueryResult<ReplyOf<E>>;
export function useApi<E extends Endpoint>(
  endpoint: E,
  input: AnyInput | null = {},
  options?: QueryOptions<E>,
): UseQueryResult<ReplyOf<E>> {
  return useQuery({
    ...options,
    queryKey: keyOf(endpoint, input ?? {}),
    queryFn: () => read(endpoint, input ?? {}),
    enabled: useMayCall(endpoint) && input !== null,
  });
}

export type PagedResult<Item> = UseInfiniteQueryResult<Item[]> & {
  /** Fetches the next page if there is one. Safe to give to a list's `onEndReached`. */
  loadMore: () => void;
};

/** A list that is fetched page by page. Its `data` is all the items so far. */
export function usePagedApi<E extends ListEndpoint>(
  endpoint: E,
  input: InputOf<E>,
): PagedResult<ItemOf<E>>;
export function usePagedApi(
  endpoint: ListEndpoint,
  input: { query?: object },
): PagedResult<unknown> {
  const result = useInfiniteQuery({
    queryKey: [...keyOf(endpoint, input), PAGED],
    queryFn: ({ pageParam: cursor }) =>
      read(endpoint, { ...input, query: { ...input.query, cursor } }),
    initialPageParam: null,
    getNextPageParam: (page: Page<unknown>) => page.nextCursor,
    select: itemsIn<unknown>,
    enabled: useMayCall(endpoint),
  });
  const loadMore = (): void => {
    if (result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false });
  };
  return { ...result, loadMore };
}

/** A call that changes something. It is never retried or queued. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], ...options }: MutationOptions<E> = {},
): UseMutationResult<ReplyOf<E>, Error, MutationInput<E>> {
  return useMutation({
    ...options,
    mutationFn: async (input) => {
      const reply = await request(endpoint, input ?? {});
      refresh(...refreshes);
      return reply;
    },
  });
}

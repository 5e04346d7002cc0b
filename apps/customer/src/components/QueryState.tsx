import { isRefusal } from '@hantar/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { retryFailed } from '../services/data/cache.ts';
import { useOnline } from '../services/server/connection.ts';
import { messageOf } from '../services/server/failures.ts';
import { Banner, EmptyState, Loading } from '../ui/index.ts';

interface QueryStateProps<Data> {
  /** The result of `useApi` or `usePagedApi`. */
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  /** Shown in place of a list, or a page of one, that has no items. */
  empty?: ReactElement;
  children: (data: Data) => ReactNode;
}

function hasNoItems(data: unknown): boolean {
  const items = data instanceof Object && 'items' in data ? data.items : data;
  return Array.isArray(items) && items.length === 0;
}

/** Renders a query's data, or else says why there is none and what to do about it. */
export function QueryState<Data>({ query, empty, children }: QueryStateProps<Data>): ReactElement {
  const online = useOnline();
  const { data, error } = query;
  const retry = {
    label: 'Try again',
    onPress: () => {
      void query.refetch();
      retryFailed();
    },
  };

  // What the server has deleted is not shown, even if a copy is cached.
  if (isRefusal(error, 'not_found')) {
    return <EmptyState icon={SearchX} title="Not found" message={error.message} />;
  }

  if (data !== undefined) {
    return (
      <>
        {error && online && (
          <Banner
            kind="error"
            title="Could not refresh"
            message={messageOf(error)}
            action={retry}
          />
        )}
        {empty && hasNoItems(data) ? empty : children(data)}
      </>
    );
  }

  if (!online) {
    return (
      <EmptyState
        icon={WifiOff}
        title="No connection"
        message="This will load by itself once you are back online."
      />
    );
  }

  if (!error) return <Loading />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="red"
      title="This did not load"
      message={messageOf(error)}
      action={retry}
    />
  );
}

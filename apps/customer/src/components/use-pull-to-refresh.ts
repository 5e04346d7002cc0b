import { useState } from 'react';
import { useOnline } from '../services/server/connection.ts';

/** The props for a Page or a list. The spinner answers a pull, never a refresh in the background. */
export function usePullToRefresh(...refetches: (() => Promise<unknown>)[]): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [pulled, setPulled] = useState(false);
  // Offline, a refetch waits for the network, and the spinner must not wait with it.
  const online = useOnline();

  function onRefresh(): void {
    setPulled(true);
    void Promise.all(refetches.map((refetch) => refetch())).finally(() => setPulled(false));
  }

  return { refreshing: pulled && online, onRefresh };
}

import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { StandbyProps } from './on-demand.tsx';
import { Page } from './Page.tsx';
import { QueryState } from './QueryState.tsx';
import { reloadPage, wasReloadedHere } from '../services/device/offline-page';
import { useOnline } from '../services/server/connection.ts';

const FAILURE = new Error('The screen’s code did not arrive.');

/**
 * Stands in for a screen whose code is on its way. A browser never asks twice for a module, and an
 * update may have removed it, so the way past a failure is to load the page again.
 */
export function AwaitedScreen({
  hasFailed,
  onBack,
}: StandbyProps & { onBack?: () => void }): ReactElement {
  const isTab = useNavigationState(({ type }) => type === 'tab');
  const isFocused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (hasFailed && isFocused && online && !wasReloadedHere()) void reloadPage();
  }, [hasFailed, isFocused, online]);

  return (
    <Page title="Hantar" root={isTab} onBack={onBack}>
      <QueryState
        query={{ data: undefined, error: hasFailed ? FAILURE : null, refetch: reloadPage }}
      >
        {() => null}
      </QueryState>
    </Page>
  );
}

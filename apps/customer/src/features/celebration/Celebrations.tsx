import { api, type Celebration } from '@hantar/core';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useMe } from '../../services/data/account.ts';
import { refresh } from '../../services/data/cache.ts';
import { useIsForeground } from '../../services/device/foreground.ts';
import { newId } from '../../services/device/ids.ts';
import { useApi } from '../../services/data/queries.ts';
import { useIsOverlayOpen } from '../../ui/index.ts';
import { CelebrationSheet } from './CelebrationSheet.tsx';

/** Whether someone is looking at the app, and is not in the middle of paying or of another sheet. */
function useIsGoodMoment(): boolean {
  const container = use(NavigationContainerRefContext);
  const isPaying = useSyncExternalStore(
    (onChange) => container?.addListener('state', onChange) ?? (() => undefined),
    () => container?.isReady() && container.getCurrentRoute()?.name === 'Payment',
  );
  const isCovered = useIsOverlayOpen();
  return useIsForeground() && !isPaying && !isCovered;
}

/** Shows each bonus once, on the first of the customer's devices that is ready for it. */
export function Celebrations(): ReactElement | null {
  const next = useApi(api.celebrations.next).data?.celebration;
  const isGoodMoment = useIsGoodMoment();
  const [current, setCurrent] = useState<Celebration>();
  const [lastId, setLastId] = useState<string>();
  if (!current && next && next.id !== lastId && isGoodMoment) {
    setCurrent(next);
    setLastId(next.id);
  }

  function finish(): void {
    setCurrent(undefined);
    refresh(api.celebrations.next);
  }

  return current ? <Claimed key={current.id} celebration={current} onDone={finish} /> : null;
}

interface ClaimedProps {
  celebration: Celebration;
  onDone: () => void;
}

function Claimed({ celebration, onDone }: ClaimedProps): ReactElement | null {
  const [key] = useState(newId);
  const me = useMe().data;
  const claim = useApi(
    api.celebrations.claim,
    { params: { id: celebration.id }, body: { key } },
    { staleTime: 'static' },
  );
  const isLost = claim.isError || claim.data?.granted === false;
  useEffect(() => {
    if (isLost) onDone();
  }, [isLost, onDone]);

  // The moment may pass while the claim is on its way.
  const isGoodMoment = useIsGoodMoment();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && isGoodMoment && claim.data?.granted && me) setOpen(true);

  if (!isOpen || !me) return null;
  return <CelebrationSheet celebration={celebration} me={me} onClose={onDone} />;
}

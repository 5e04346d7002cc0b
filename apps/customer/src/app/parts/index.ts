import { useEffect } from 'react';
import { Platform } from 'react-native';
import { AwaitedScreen } from '../../components/AwaitedScreen.tsx';
import { onDemand } from '../../components/on-demand.tsx';
// Its errand must be known at sign-in, whichever parts have loaded by then.
import '../../features/booking/start-booking.ts';
import { pickerSteps } from '../../features/places/picker/part.ts';
import { readsReleased } from '../../services/data/first-reads.ts';
import { keepPageOffline } from '../../services/device/offline-page';
import { useSession } from '../../services/session/session.ts';

export const signingIn = onDemand(() => import('./signing-in.ts'), AwaitedScreen);
export const booking = onDemand(() => import('./booking.ts'), AwaitedScreen);
export const orders = onDemand(() => import('./orders.ts'), AwaitedScreen);
export const account = onDemand(() => import('./account.ts'), AwaitedScreen);

/**
 * Once the first screen is up, loads what comes next. A customer gets every part, so that neither
 * a lost connection nor an update on the server takes a screen away from an open tab.
 */
export function useLoadAhead(): void {
  const restored = useSession((session) => session.restored);
  const signedIn = useSession((session) => session.userId !== null);
  useEffect(() => {
    if (Platform.OS !== 'web' || !restored) return;
    void (signedIn ? loadEverything() : signingIn.load());
  }, [restored, signedIn]);
}

async function loadEverything(): Promise<void> {
  // The first screen's data goes ahead of them.
  await readsReleased();
  await Promise.all([booking, pickerSteps, orders, account, signingIn].map((part) => part.load()));
  performance.mark('screens-loaded');
  // Only now, so that the worker copies the parts from the browser's cache.
  keepPageOffline();
}

import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../services/data/cache.ts';
import { useSession } from '../services/session/session.ts';
import { startServices } from '../services/start/start.ts';
import { LayerHost, ToastHost } from '../ui/index.ts';
import { CrashBoundary } from './CrashBoundary.tsx';
import { GestureRoot } from './GestureRoot';
import { Navigation } from './Navigation.tsx';
import { useLoadAhead } from './parts/index.ts';

// The splash stays until the navigator has its first screen.
void preventAutoHideAsync();

export function App(): ReactElement | null {
  const restored = useSession((session) => session.restored);
  useEffect(() => startServices(), []);
  useLoadAhead();
  if (!restored) return null;

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <LayerHost>
            <CrashBoundary>
              <Navigation />
            </CrashBoundary>
            <ToastHost />
          </LayerHost>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

import { NavigationContext } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { refreshEverything } from '../services/data/cache.ts';
import { reportCrash } from '../services/crash/index.ts';
import { Button, EmptyState, Screen, Stack } from '../ui/index.ts';

/** Keeps an error in one screen from taking the app down, reports it, and offers a way on. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={reportCrash}
      onReset={refreshEverything}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`. It is called as a function, not mounted as a component. */
export function guardScreen({ children }: { children: ReactNode }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  // Absent when the navigator itself has failed.
  const navigation = use(NavigationContext);
  useEffect(() => hideSplash(), []);

  return (
    <Screen>
      <Stack grow justify="center" gap="sm">
        <EmptyState
          icon={CircleAlert}
          tone="red"
          title="Something went wrong"
          message="This screen could not be shown. Your orders and payments are not affected."
        />
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
        {navigation?.canGoBack() && (
          <Button variant="outline" label="Go back" onPress={() => navigation.goBack()} />
        )}
      </Stack>
    </Screen>
  );
}

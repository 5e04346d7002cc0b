import { captureException, init, setUser } from '@sentry/react-native';
import { anonymised } from './anonymise.ts';

export function start(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold every URL, and a place search's URL holds an address.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    beforeSend: anonymised,
  });
}

export function identify(userId: string | null): void {
  setUser(userId === null ? null : { id: userId });
}

export function report(error: unknown): void {
  captureException(error);
}

import { captureException, init, setUser } from '@sentry/react-native';
import { anonymised } from './anonymise.ts';

/** They would hear again what `watch.web.ts` has reported. Phones have other handlers. */
const BROWSER_HANDLERS = ['GlobalHandlers', 'BrowserApiErrors'];

export function start(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold every URL, and a place search's URL holds an address.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => !BROWSER_HANDLERS.includes(name)),
    beforeSend: anonymised,
  });
}

export function identify(userId: string | null): void {
  setUser(userId === null ? null : { id: userId });
}

export function report(error: unknown, handled: boolean): void {
  captureException(error, { mechanism: { handled } });
}

import { useSession } from '../session/session.ts';
import { watchForCrashes } from './watch';

type Reporter = typeof import('./sentry.ts');

let reporter: Promise<Reporter | undefined> | undefined;

/** Sentry is heavy. The bundler drops it when the setting is absent, so the test stays inline. */
async function loadReporter(): Promise<Reporter | undefined> {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter ??= import('./sentry.ts')
      .then((sentry) => {
        sentry.start(dsn);
        sentry.identify(useSession.getState().userId);
        return sentry;
      })
      // The app works as well without it, and the next error tries again.
      .catch(() => (reporter = undefined));
  }
  return reporter;
}

function report(error: unknown, handled: boolean): void {
  void loadReporter().then((sentry) => sentry?.report(error, handled));
}

export function startCrashReports(): () => void {
  const stops = [
    watchForCrashes({ loadReporter, reportUncaught: (error) => report(error, false) }),
    useSession.subscribe(({ userId }) => {
      void reporter?.then((sentry) => sentry?.identify(userId));
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** For an error that was caught but should not have happened. Uncaught ones report themselves. */
export function reportCrash(error: unknown): void {
  report(error, true);
}

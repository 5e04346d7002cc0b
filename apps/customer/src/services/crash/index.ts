import { useSession } from '../session.ts';

let reporter: Promise<typeof import('./sentry.ts') | undefined> | undefined;

/** Sentry is heavy. The bundler drops it when the setting is absent, so the test stays inline. */
export function startCrashReports(): () => void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter ??= import('./sentry.ts').then(
      (sentry) => {
        sentry.start(dsn);
        sentry.identify(useSession.getState().userId);
        return sentry;
      },
      // The app works as well without it.
      () => undefined,
    );
  }
  return useSession.subscribe(({ userId }) => {
    void reporter?.then((sentry) => sentry?.identify(userId));
  });
}

/** For an error that was caught but should not have happened. Uncaught ones report themselves. */
export function reportCrash(error: unknown): void {
  void reporter?.then((sentry) => sentry?.report(error));
}

export interface CrashWatch {
  loadReporter: () => Promise<unknown>;
  reportUncaught: (error: unknown) => void;
}

/** Only Sentry's own handlers hear a native crash, so a phone starts them at once, and for good. */
export function watchForCrashes({ loadReporter }: CrashWatch): () => void {
  void loadReporter();
  return () => undefined;
}

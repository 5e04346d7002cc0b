import type { CrashWatch } from './watch.ts';

/** The page listens for itself, so that a visit without an error never downloads the reporter. */
export function watchForCrashes({ reportUncaught }: CrashWatch): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener(
    'error',
    ({ error }) => {
      // The browser's own notices, such as a late resize, and other origins' scripts bring none.
      if (error) reportUncaught(error);
    },
    { signal },
  );
  window.addEventListener('unhandledrejection', ({ reason }) => reportUncaught(reason), { signal });
  return () => listening.abort();
}

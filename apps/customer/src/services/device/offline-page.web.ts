/** Lets the page load without the server. Browsers allow that on HTTPS and on localhost only. */
export function keepPageOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch((error: unknown) => {
    console.warn('This page will need the network to load.', error);
  });
}

/** Whether this page came from reloading the address that it now shows. */
export function wasReloadedHere(): boolean {
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return load?.type === 'reload' && load.name === location.href;
}

/** Does nothing unless the server answers, since the browser's error page would replace the app. */
export async function reloadPage(): Promise<void> {
  const page = await fetch('/', { method: 'HEAD' }).catch(() => undefined);
  if (page?.ok) location.reload();
}

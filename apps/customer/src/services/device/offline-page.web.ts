/** Lets the page load without the server. Browsers allow that on HTTPS and on localhost only. */
export function keepPageOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch((error: unknown) => {
    console.warn('This page will need the network to load.', error);
  });
}

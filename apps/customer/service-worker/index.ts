// Keeps one whole release of the app, to load when the server cannot be reached. It keeps nothing
// of any user: the app does that, and erases it on sign-out.
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import './alerts.js';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE_FILES: PrecacheEntry[];

const PATIENCE_MS = 8000;
const GATEWAY_FAILURES = [502, 503, 504];

/** The server's page whenever it answers, so that a new release shows at once. */
async function openPage({ request }: { request: Request }): Promise<Response> {
  const live = fetch(request);
  const silence = new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([live, silence]).catch(() => undefined);
  if (response && !GATEWAY_FAILURES.includes(response.status)) return response;
  return (await matchPrecache('/index.html')) ?? live;
}

registerRoute(new NavigationRoute(openPage));
precacheAndRoute(RELEASE_FILES);

// Tabs of the last release hold their screens in memory, and need none of its files.
void self.skipWaiting();
// Where release 0.2.0 kept its copy.
self.addEventListener('activate', (event) => event.waitUntil(caches.delete('hantar-page')));

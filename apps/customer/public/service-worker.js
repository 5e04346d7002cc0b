// Keeps the app's page and its first scripts, to load when the server cannot be reached. It keeps
// nothing of any user: the app does that, and erases it on sign-out.

const CACHE = 'hantar-page';
const PAGE = '/';
/** Their names change with their contents. */
const ASSETS = '/_expo/';
const PATIENCE_MS = 8000;
const GATEWAY_FAILURES = [502, 503, 504];

/** Stores the page last, so that the stored one always has its scripts. */
async function savePage() {
  const page = await fetch(PAGE, { headers: { accept: 'text/html' } });
  if (!page.ok) return;
  const html = await page.clone().text();
  const cache = await caches.open(CACHE);
  if (html === (await (await cache.match(PAGE))?.text())) return;

  const assets = [...new Set(html.match(new RegExp(`${ASSETS}[^"]+`, 'g')))];
  await cache.addAll(assets);
  await cache.put(PAGE, page);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname !== PAGE && !assets.includes(pathname)) await cache.delete(request);
  }
}

function saved(request) {
  return caches.match(request, { cacheName: CACHE, ignoreVary: true });
}

/** The server's page whenever it answers, so that a new release shows at once. */
async function openPage(event) {
  const live = fetch(event.request);
  const silence = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([live, silence]).catch(() => undefined);
  if (!response || GATEWAY_FAILURES.includes(response.status)) return (await saved(PAGE)) ?? live;
  event.waitUntil(savePage());
  return response;
}

self.addEventListener('install', (event) => {
  event.waitUntil(savePage().then(() => self.skipWaiting()));
});

self.addEventListener('fetch', (event) => {
  const { method, mode, url } = event.request;
  if (method !== 'GET') return;
  if (mode === 'navigate') {
    event.respondWith(openPage(event));
  } else if (url.startsWith(self.location.origin + ASSETS)) {
    event.respondWith(saved(event.request).then((asset) => asset ?? fetch(event.request)));
  }
});

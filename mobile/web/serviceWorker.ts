import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

// Only the app's own files are kept here. Notes and attachments live in the library.
precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/(livez|readyz|info)/] }),
);

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
// A new version waits until the page has saved its work, or until every tab has closed.
self.addEventListener('message', (event) => {
  if (event.data === 'take-over') void self.skipWaiting();
});

/* eslint-env serviceworker */
// Serves the preview's file system from Cache Storage. It lives in the preview's
// root directory because a worker controls only pages under its own path.

self.addEventListener('install', event => {
  // Static routes keep API calls and modules out of the worker.
  event.waitUntil(
    event.addRoutes([
      {condition: {urlPattern: '/device-files/*'}, source: 'fetch-event'},
      {condition: {urlPattern: new URLPattern({})}, source: 'network'},
    ]),
  );
  self.skipWaiting();
});

// A first load and a forced reload both start without a controller.
self.addEventListener('message', event => {
  event.waitUntil(self.clients.claim());
});

self.addEventListener('fetch', event => {
  event.respondWith(
    caches
      .match(event.request.url)
      .then(response => response ?? new Response(null, {status: 404})),
  );
});

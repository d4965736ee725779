/* eslint-env serviceworker */
/* global URLPattern */
// Serves the preview's file system from Cache Storage. It lives in the preview's
// root directory because a worker controls only pages under its own path.

const PATH_PREFIX = '/device-files/';

self.addEventListener('install', event => {
  self.skipWaiting();
  // Where supported, static routes keep API calls and modules out of the worker.
  event.waitUntil(
    event.addRoutes?.([
      {condition: {urlPattern: `${PATH_PREFIX}*`}, source: 'fetch-event'},
      {condition: {urlPattern: new URLPattern({})}, source: 'network'},
    ]),
  );
});

// A first load and a forced reload both start without a controller.
self.addEventListener('message', event => {
  event.waitUntil(self.clients.claim());
});

self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith(PATH_PREFIX)) {
    event.respondWith(
      caches
        .match(event.request.url)
        .then(response => response ?? new Response(null, {status: 404})),
    );
  }
});

// Keeps the web app's own files, so that it starts with no signal. Data is kept by the app, never here.

import './notificationTaps';

declare const SHELL_FILES: string[];
declare const OPTIONAL_FILES: string[];
declare const BUILD_ID: string;

interface WorkerEvent {
  request: Request;
  data: unknown;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

// The worker's own types cannot be loaded beside the DOM's.
declare const self: {
  addEventListener(type: 'install' | 'activate' | 'fetch' | 'message', listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const CACHE = `lapwing-shell-${BUILD_ID}`;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(SHELL_FILES))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  // The build before this one stays, for pages that are still open on it.
  const outdated = caches.keys().then((names) => names.filter((name) => name !== CACHE).slice(0, -1));
  event.waitUntil(
    outdated.then((names) => Promise.all(names.map((name) => caches.delete(name)))).then(() => self.clients.claim()),
  );
});

/** One file at a time, which leaves a slow connection to the app, and goes on next time from where it broke off. */
async function storeOptionalFiles(): Promise<void> {
  const cache = await caches.open(CACHE);
  for (const file of OPTIONAL_FILES) {
    if (await cache.match(file, { ignoreVary: true })) continue;
    const fromLastBuild = await caches.match(file, { ignoreVary: true });
    await (fromLastBuild ? cache.put(file, fromLastBuild) : cache.add(file));
  }
}

// The map asks for this once it has been drawn.
self.addEventListener('message', (event) => {
  if (event.data === 'store-optional-files') event.waitUntil(storeOptionalFiles().catch(() => {}));
});

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (!pathname.startsWith('/app/')) return;
  // Safari plays a sound only from an answer to its range request, which the cache cannot give.
  if (event.request.destination === 'audio') return;
  const isScreen = event.request.destination === 'document';
  const cached = isScreen
    ? caches.match('/app/index.html', { cacheName: CACHE, ignoreVary: true })
    : caches.match(pathname, { ignoreVary: true });
  event.respondWith(cached.then((response) => response ?? fetch(event.request)));
});

// Serves the browser file system under /files/, so that its URIs load in images and audio as
// file URIs do on a phone. dev/standIns/fileDatabase.ts creates and writes the database.
/* global indexedDB, Response, self, URL */

function awaitRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function readBytes(path) {
  const database = await awaitRequest(indexedDB.open('files'));
  try {
    return await awaitRequest(database.transaction('contents').objectStore('contents').get(path));
  } finally {
    database.close();
  }
}

async function createResponse(path, rangeHeader) {
  const bytes = await readBytes(path);
  if (!bytes) return new Response(null, { status: 404 });

  // An audio element can seek only in a file that is served by ranges.
  const range = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '');
  if (!range) return new Response(bytes);
  const start = Number(range[1]);
  const end = Math.min(Number(range[2] || Infinity), bytes.length - 1);
  return new Response(bytes.subarray(start, end + 1), {
    status: 206,
    headers: {
      'Content-Length': String(end + 1 - start),
      'Content-Range': `bytes ${start}-${end}/${bytes.length}`,
    },
  });
}

self.addEventListener('install', () => self.skipWaiting());
// A page asks for control on its first visit and after a forced reload.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === self.location.origin && pathname.startsWith('/files/')) {
    const rangeHeader = event.request.headers.get('Range');
    event.respondWith(createResponse(decodeURIComponent(pathname), rangeHeader));
  }
});

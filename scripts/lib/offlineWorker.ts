// The service worker. It installs only once every file has arrived with its digest, so it holds one whole release.
import { addPlugins, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching'

export type Release = { page: string; files: PrecacheEntry[] }

// TypeScript's types for a worker cannot be loaded beside those for a page.
type WorkerEvent = {
  request: Request
  data?: { type?: string }
  respondWith(response: Response): void
  waitUntil(work: Promise<unknown>): void
}
declare const self: {
  clients: { claim(): Promise<void> }
  skipWaiting(): Promise<void>
  addEventListener(name: string, listener: (event: WorkerEvent) => void): void
}
declare const RELEASE: Release

const PAGE_ADDRESSES = ['./', 'index.html'].map((path) => new URL(path, location.href).href)

// The page is carried here, since the host's may be of another release, and no digest fits one that a host alters.
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url)
  if (PAGE_ADDRESSES.includes(origin + pathname))
    event.respondWith(new Response(RELEASE.page, { headers: { 'Content-Type': 'text/html; charset=utf-8' } }))
})

// The browser's cache may hold a wrong answer. Asking the host replaces that, and downloads no sound file twice.
addPlugins([{ requestWillFetch: async ({ request }) => new Request(request, { cache: 'no-cache' }) }])
precacheAndRoute(RELEASE.files, { ignoreURLParametersMatching: [/./] })

/** Release 1.1.0 kept the host's page unchecked. One that names no kept script cannot start, or ask for a takeover. */
async function replaceBrokenRelease() {
  const page = await caches.match('index.html', { ignoreSearch: true })
  if (!page) return
  const script = /_expo\/[\w/-]+\.js/.exec(await page.text())?.[0]
  if (!script || !(await caches.match(script))) void self.skipWaiting()
}

self.addEventListener('install', (event) => event.waitUntil(replaceBrokenRelease()))
self.addEventListener('message', ({ data }) => data?.type === 'SKIP_WAITING' && self.skipWaiting())
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()))
